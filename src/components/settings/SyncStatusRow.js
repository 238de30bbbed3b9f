import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { toDateKey, toTimeKey } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useUserState, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { formatRelativeDate } from '../../i18n/format';
import Button from '../common/Button';
import Row from '../common/Row';
import Text from '../common/Text';

const STATUS_ICONS = { refused: CloudAlert, offline: CloudOff, pending: CloudUpload, synced: CloudCheck };

function getSyncStatus({ refusedCount, isOffline, pendingCount, lastSyncedAt }) {
    if (refusedCount > 0) {
        return 'refused';
    }
    if (isOffline) {
        return 'offline';
    }
    return pendingCount > 0 || lastSyncedAt === null ? 'pending' : 'synced';
}

function formatLastSync(lastSyncedAt, today) {
    if (lastSyncedAt === null) {
        return t('settings.sync.never');
    }
    const instant = new Date(lastSyncedAt);
    return t('settings.sync.last', { date: formatRelativeDate(toDateKey(instant), today), time: toTimeKey(instant) });
}

export default function SyncStatusRow() {
    const { network } = useServices();
    const userStore = useUserStore();
    const toast = useToast();
    const today = useToday();
    const syncState = useUserState(({ syncErrors, isOffline, pendingCount, lastSyncedAt }) => ({
        refusedCount: Object.keys(syncErrors).length,
        isOffline,
        pendingCount,
        lastSyncedAt,
    }));
    const { refusedCount, pendingCount, lastSyncedAt } = syncState;
    const status = getSyncStatus(syncState);
    // The store's pendingCount includes the refused records.
    const queuedCount = pendingCount - refusedCount;

    function handleRetryPress() {
        userStore.retrySync();
        toast.showInfo(t(network.isOnline() ? 'settings.sync.retrying' : 'errors.offline'));
    }

    return (
        <Row
            icon={STATUS_ICONS[status]}
            color={status === 'refused' ? 'danger' : 'textPrimary'}
            title={t(`settings.sync.statuses.${status}`)}
            subtitle={formatLastSync(lastSyncedAt, today)}
            alignItems={status === 'synced' ? 'center' : 'flex-start'}
            paddingVertical="m"
        >
            {queuedCount > 0 && <Text variant="caption">{t('settings.sync.pending', { count: queuedCount })}</Text>}
            {refusedCount > 0 && (
                <Text variant="caption" color="danger">
                    {t('settings.sync.refused', { count: refusedCount })}
                </Text>
            )}
            {(status === 'refused' || status === 'offline') && (
                <Button
                    label={t('common.retry')}
                    variant="secondary"
                    isCompact
                    alignSelf="flex-start"
                    marginTop="s"
                    onPress={handleRetryPress}
                />
            )}
        </Row>
    );
}
