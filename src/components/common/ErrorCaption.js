import Box from './Box';
import Icon from './Icon';
import Text from './Text';

export default function ErrorCaption({ icon, message, ...props }) {
    if (!message) {
        return null;
    }
    return (
        <Box flexDirection="row" alignItems="center" gap="s" {...props}>
            <Icon icon={icon} size={16} color="danger" />
            <Text variant="caption" color="danger" flex={1}>
                {message}
            </Text>
        </Box>
    );
}
