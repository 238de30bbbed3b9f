import { useTheme } from '@shopify/restyle';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { t } from '../../i18n';
import { formatHours, formatShiftType, joinList } from '../../i18n/format';
import { TONES } from '../../theme/palette';
import Box from '../common/Box';
import Icon from '../common/Icon';
import Text from '../common/Text';
import { SHIFT_ICONS } from '../shifts/shiftIcons';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const BAR_WIDTH = 78;
const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 4;
const MIN_BAR_HEIGHT_FOR_ICON = 34;
const MAX_BAR_RADIUS = 12;

/** One column of the chart, which a screen reader reads as one sentence. `ratio` is relative to the tallest bar. */
export default function ShiftTypeBar({ type, count, hours, ratio }) {
    const { colors } = useTheme();
    const { background, foreground } = TONES[type];
    const barHeight = Math.max(ratio * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
    const radius = Math.min(barHeight / 2, MAX_BAR_RADIUS);
    const animatedHeight = useAnimatedNumber(barHeight);
    const rectProps = useAnimatedProps(() => ({
        y: MAX_BAR_HEIGHT - animatedHeight.get(),
        height: animatedHeight.get(),
    }));
    const figureStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: MAX_BAR_HEIGHT - animatedHeight.get() }],
    }));
    const label = joinList([formatShiftType(type), t('stats.shiftCount', { count }), formatHours(hours)]);

    return (
        <Box accessible role="img" aria-label={label} flex={1} alignItems="center">
            <Animated.View style={figureStyle}>
                <Text variant="title">{count}</Text>
            </Animated.View>
            <Box alignItems="center" marginBottom="s">
                <Svg width={BAR_WIDTH} height={MAX_BAR_HEIGHT}>
                    <AnimatedRect
                        width={BAR_WIDTH}
                        rx={radius}
                        ry={radius}
                        fill={colors[background]}
                        animatedProps={rectProps}
                    />
                </Svg>
                {barHeight >= MIN_BAR_HEIGHT_FOR_ICON && (
                    <Box position="absolute" bottom={8}>
                        <Icon icon={SHIFT_ICONS[type]} size={18} color={foreground} />
                    </Box>
                )}
            </Box>
            <Text variant="control" textAlign="center">
                {formatShiftType(type)}
            </Text>
            <Text variant="caption">{formatHours(hours)}</Text>
        </Box>
    );
}
