import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { useUserState } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import Box from './Box';
import Icon from './Icon';
import Text from './Text';

/** Shown on a row while the server refuses any of `recordIds`. */
export default function SyncError({ recordIds, ...props }) {
    const isRefused = useUserState((state) => recordIds.some((recordId) => state.syncErrors[recordId]));
    if (!isRefused) {
        return null;
    }
    return (
        <Box flexDirection="row" alignItems="center" gap="s" marginTop="xs" {...props}>
            <Icon icon={CloudAlert} size={16} color="danger" />
            <Text variant="caption" color="danger" flex={1}>
                {t('errors.syncRefused')}
            </Text>
        </Box>
    );
}
