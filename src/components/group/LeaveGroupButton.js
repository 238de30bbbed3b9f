import { findNextOwner } from '../../domain/groups';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { leaveGroup } from '../../store/actions/groupActions';
import Button from '../common/Button';

function formatConsequence(group, userId) {
    if (group.ownerId !== userId) {
        return t('group.leaveMessage');
    }
    const nextOwner = findNextOwner(group);
    return nextOwner ? t('group.leaveOwnerMessage', { name: nextOwner.displayName }) : t('group.leaveAloneMessage');
}

export default function LeaveGroupButton({ group }) {
    const userStore = useUserStore();
    const dialog = useDialog();
    const leave = useAction(() => leaveGroup(userStore));

    async function handlePress() {
        const isConfirmed = await dialog.confirm({
            title: t('group.leaveTitle', { name: group.name }),
            message: formatConsequence(group, userStore.userId),
            confirmLabel: t('group.leave'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await leave.run();
        }
    }

    return <Button variant="dangerText" label={t('group.leave')} isLoading={leave.isRunning} onPress={handlePress} />;
}
