import { useTheme } from '@shopify/restyle';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { isRightToLeft } from '../../i18n';
import Box from '../common/Box';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 84;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A decorative ring around `children`. It fills from the top, in the reading direction, to `ratio` (0–1). */
export default function ProgressRing({ ratio, children }) {
    const { colors } = useTheme();
    const animatedRatio = useAnimatedNumber(ratio);
    const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - animatedRatio.get()) }));
    const transform = [{ scaleX: isRightToLeft() ? -1 : 1 }, { rotate: '-90deg' }];

    return (
        <Box aria-hidden width={SIZE} height={SIZE} alignItems="center" justifyContent="center">
            <View style={[StyleSheet.absoluteFill, { transform }]}>
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...CIRCLE_PROPS} stroke={colors.surfaceInset} />
                    {ratio > 0 && (
                        <AnimatedCircle
                            {...CIRCLE_PROPS}
                            stroke={colors.success}
                            strokeLinecap="round"
                            strokeDasharray={CIRCUMFERENCE}
                            animatedProps={arcProps}
                        />
                    )}
                </Svg>
            </View>
            {children}
        </Box>
    );
}
