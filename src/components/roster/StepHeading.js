import { useAnnouncement } from '../../hooks/useAnnouncement';
import Box from '../common/Box';
import Text from '../common/Text';

/** The question of a step. It is announced because the steps replace each other without a navigation. */
export default function StepHeading({ title, message }) {
    useAnnouncement(title);
    return (
        <Box gap="xs" marginTop="s" paddingHorizontal="xs">
            <Text variant="title" role="heading">
                {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
        </Box>
    );
}
