import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import SectionLabel from '../../components/common/SectionLabel';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import { findNextOwner } from '../../domain/groups';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useUserState, useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { isolateLeftToRight, joinList } from '../../i18n/format';
import { selectAllRecords } from '../../store/selectors';

const COLLECTION_ICONS = {
    shifts: CalendarDays,
    clockIns: Fingerprint,
    vacationDays: TreePalm,
    rotationBlocks: Stethoscope,
};

function selectRecordCounts({ shifts, clockIns, vacationDays, rotationBlocks }) {
    return {
        shifts: selectAllRecords(shifts).length,
        clockIns: selectAllRecords(clockIns).length,
        vacationDays: selectAllRecords(vacationDays).length,
        rotationBlocks: rotationBlocks.length,
    };
}

function formatGroupOutcome(group, userId) {
    const { name, ownerId } = group;
    if (ownerId !== userId) {
        return t('account.deletion.groupOutcomes.left', { group: name });
    }
    const nextOwner = findNextOwner(group);
    return nextOwner
        ? t('account.deletion.groupOutcomes.transferred', { group: name, owner: nextOwner.displayName })
        : t('account.deletion.groupOutcomes.deleted', { group: name });
}

export default function DeleteAccountScreen() {
    const session = useSession();
    const dialog = useDialog();
    const { userId } = useUserStore();
    const email = useSessionState((state) => state.user?.email);
    const recordCounts = useUserState(selectRecordCounts);
    const group = useUserState((state) => state.group);
    const isOffline = useUserState((state) => state.isOffline);
    const deletion = useAction(session.deleteAccount);

    const confirmation = useAction(async () => {
        const isConfirmed = await dialog.confirm({
            title: t('account.deletion.confirmTitle'),
            message: t('account.deletion.confirmMessage'),
            confirmLabel: t('account.deletion.confirm'),
            cancelLabel: t('account.deletion.cancel'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await deletion.run();
        }
    });

    const footer = (
        <>
            {isOffline && <Notice tone="warning" icon={CloudOff} message={t('account.deletion.offline')} />}
            <Button
                label={t(deletion.isRunning ? 'account.deletion.inProgress' : 'account.deletion.submit')}
                variant="danger"
                isLoading={deletion.isRunning}
                disabled={isOffline}
                onPress={confirmation.run}
            />
        </>
    );

    return (
        <StackScreen title={t('account.deletion.title')} footer={footer}>
            <Text color="textSecondary" paddingHorizontal="xs">
                {t('account.deletion.message', { email: isolateLeftToRight(email) })}
            </Text>
            <SectionLabel title={t('account.deletion.listTitle')} />
            <RowGroup>
                <Row icon={User} title={t('account.deletion.items.profile')} />
                {Object.entries(COLLECTION_ICONS).map(([collection, icon]) => {
                    const title = t(`account.deletion.items.${collection}`);
                    const value = String(recordCounts[collection]);
                    return (
                        <Row
                            key={collection}
                            accessible
                            aria-label={joinList([title, value])}
                            icon={icon}
                            title={title}
                            value={value}
                        />
                    );
                })}
                {group && (
                    <Row icon={Users} title={t('account.deletion.items.group')}>
                        <Text variant="caption">{formatGroupOutcome(group, userId)}</Text>
                    </Row>
                )}
            </RowGroup>
        </StackScreen>
    );
}
