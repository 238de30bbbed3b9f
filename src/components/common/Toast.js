import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTheme } from '@shopify/restyle';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { t } from '../../i18n';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from './Box';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

// The toast clears the Calendar's duty bar as well as the tab bar, so that "+" stays pressable.
const DUTY_BAR_CLEARANCE = 64;

export default function Toast({ message, isError, onUndoPress }) {
    const { spacing } = useTheme();
    const bottom = useTabBarInset() + DUTY_BAR_CLEARANCE;
    const foreground = isError ? 'surface' : 'onSelected';
    useAnnouncement(message);

    return (
        <Animated.View
            role="alert"
            entering={FadeInDown.duration(180)}
            style={{ position: 'absolute', start: spacing.l, end: spacing.l, bottom, pointerEvents: 'box-none' }}
        >
            <Box
                flexDirection="row"
                alignItems="center"
                gap="m"
                minHeight={52}
                paddingStart="l"
                paddingEnd={onUndoPress ? 'none' : 'l'}
                borderRadius="control"
                backgroundColor={isError ? 'danger' : 'selected'}
                style={{ pointerEvents: onUndoPress ? 'auto' : 'none' }}
            >
                <Icon icon={isError ? CircleAlert : CircleCheck} color={foreground} />
                <Text fontSize={14} color={foreground} flex={1} paddingVertical="m">
                    {message}
                </Text>
                {onUndoPress && (
                    <Touchable
                        label={t('common.undo')}
                        onPress={onUndoPress}
                        minHeight={MIN_TARGET_SIZE}
                        justifyContent="center"
                        paddingHorizontal="l"
                    >
                        <Text variant="control" color={foreground} textDecorationLine="underline">
                            {t('common.undo')}
                        </Text>
                    </Touchable>
                )}
            </Box>
        </Animated.View>
    );
}
