import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTheme } from '@shopify/restyle';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from './Box';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICONS = { success: CircleCheck, info: Info, error: CircleAlert };

/** `kind` is 'success', 'info' or 'error'. */
export default function Toast({ message, kind, bottomOffset, onUndoPress, onDismiss }) {
    const { spacing } = useTheme();
    const isError = kind === 'error';
    const foreground = isError ? 'surface' : 'onSelected';
    useAnnouncement(message);

    return (
        <Animated.View
            role="alert"
            entering={FadeInDown.duration(180)}
            style={{ position: 'absolute', start: spacing.l, end: spacing.l, bottom: bottomOffset }}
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
            >
                <Icon icon={ICONS[kind]} color={foreground} />
                <Text
                    fontSize={14}
                    color={foreground}
                    flex={1}
                    paddingVertical="m"
                    maxFontSizeMultiplier={1.4}
                    onPress={onDismiss}
                >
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
                        <Text
                            variant="control"
                            color={foreground}
                            textDecorationLine="underline"
                            maxFontSizeMultiplier={1.4}
                        >
                            {t('common.undo')}
                        </Text>
                    </Touchable>
                )}
            </Box>
        </Animated.View>
    );
}
