import { TONES } from '../../theme/palette';
import Box from './Box';
import Icon from './Icon';
import Text from './Text';

export default function Badge({ label, tone = 'neutral', icon, ...props }) {
    const { background, foreground } = TONES[tone];
    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="xs"
            paddingHorizontal="m"
            paddingVertical="xs"
            borderRadius="control"
            backgroundColor={background}
            {...props}
        >
            {icon && <Icon icon={icon} size={14} color={foreground} />}
            <Text
                variant="label"
                color={foreground}
                textTransform="none"
                letterSpacing={0}
                flexShrink={1}
                maxFontSizeMultiplier={1.5}
            >
                {label}
            </Text>
        </Box>
    );
}
