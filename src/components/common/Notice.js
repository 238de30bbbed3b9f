import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinList } from '../../i18n/format';
import { TONES } from '../../theme/palette';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import Box from './Box';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICONS = { neutral: Info, info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };
const ANNOUNCED_TONES = ['success', 'warning', 'danger'];

/** `action` is `{ label, onPress }`. */
export default function Notice({
    tone = 'neutral',
    icon = ICONS[tone],
    isAnnounced = ANNOUNCED_TONES.includes(tone),
    title,
    message,
    action,
    maxFontSizeMultiplier,
    ...props
}) {
    const { background, foreground } = TONES[tone];
    useAnnouncement(isAnnounced ? joinList([title, message]) : null);

    return (
        <Box
            role={isAnnounced ? 'alert' : undefined}
            flexDirection="row"
            gap="m"
            padding="m"
            paddingBottom={action ? 'none' : 'm'}
            borderRadius="control"
            backgroundColor={background}
            {...props}
        >
            <Icon icon={icon} color={foreground} />
            <Box flex={1}>
                {Boolean(title) && (
                    <Text variant="control" color={foreground} maxFontSizeMultiplier={maxFontSizeMultiplier}>
                        {title}
                    </Text>
                )}
                {Boolean(message) && (
                    <Text fontSize={14} color={foreground} maxFontSizeMultiplier={maxFontSizeMultiplier}>
                        {message}
                    </Text>
                )}
                {action && (
                    <Touchable
                        label={action.label}
                        onPress={action.onPress}
                        minHeight={MIN_TARGET_SIZE}
                        justifyContent="center"
                    >
                        <Text
                            variant="control"
                            color={foreground}
                            textDecorationLine="underline"
                            maxFontSizeMultiplier={maxFontSizeMultiplier}
                        >
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </Box>
        </Box>
    );
}
