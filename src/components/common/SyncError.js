import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { useSyncErrorText } from '../../hooks/useSyncErrorText';
import Box from './Box';
import Icon from './Icon';
import Text from './Text';

/** Shown on a row while the server refuses any of `recordIds`. */
export default function SyncError({ recordIds, ...props }) {
    const message = useSyncErrorText(recordIds);
    if (!message) {
        return null;
    }
    return (
        <Box flexDirection="row" alignItems="center" gap="s" marginTop="xs" {...props}>
            <Icon icon={CloudAlert} size={16} color="danger" />
            <Text variant="caption" color="danger" flex={1}>
                {message}
            </Text>
        </Box>
    );
}
