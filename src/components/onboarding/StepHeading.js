import Box from '../common/Box';
import Text from '../common/Text';

export default function StepHeading({ title, message }) {
    return (
        <Box gap="xs" paddingHorizontal="xs">
            <Text variant="display" role="heading">
                {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
        </Box>
    );
}
