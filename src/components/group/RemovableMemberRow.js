import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useToast } from '../../hooks/useToast';
import { useUserStore } from '../../hooks/useUserStore';
import { t } from '../../i18n';
import { removeMember } from '../../store/actions/groupActions';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Row from '../common/Row';

export default function RemovableMemberRow({ member: { id, displayName: name } }) {
    const userStore = useUserStore();
    const dialog = useDialog();
    const toast = useToast();
    const removal = useAction(async () => {
        await removeMember(userStore, id);
        toast.show(t('group.removed', { name }));
    });

    async function handleRemovePress() {
        const isConfirmed = await dialog.confirm({
            title: t('group.removeTitle', { name }),
            message: t('group.removeMessage'),
            confirmLabel: t('group.removeConfirm'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await removal.run();
        }
    }

    const removeButton = (
        <Button
            variant="dangerText"
            isCompact
            maxFontSizeMultiplier={1.3}
            label={t('group.remove')}
            accessibilityLabel={t('group.removeMember', { name })}
            isLoading={removal.isRunning}
            onPress={handleRemovePress}
        />
    );
    return (
        <Row leading={<Avatar name={name} size={34} isSubtle />} title={name} trailing={removeButton} paddingEnd="xs" />
    );
}
