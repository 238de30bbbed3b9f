import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import Box from './Box';
import Icon from './Icon';
import Text from './Text';

export default function FieldError({ message, ...props }) {
    useAnnouncement(message);
    if (!message) {
        return null;
    }
    return (
        <Box role="alert" flexDirection="row" alignItems="center" gap="s" {...props}>
            <Icon icon={CircleAlert} size={15} color="danger" />
            <Text variant="caption" color="danger" flex={1}>
                {message}
            </Text>
        </Box>
    );
}
