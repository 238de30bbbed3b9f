import { t } from '../i18n';
import { formatDate, formatShiftType, formatTimeRange } from '../i18n/format';
import { cancelShift, deleteShift, restoreShift } from '../store/actions/shiftActions';
import { useDialog } from './useDialog';
import { useToast } from './useToast';
import { useUserStore } from './useUserStore';

/** Returns the cancel, restore and delete commands of a saved shift, each with its Undo toast. */
export function useShiftCommands(shift) {
    const userStore = useUserStore();
    const dialog = useDialog();
    const toast = useToast();

    async function runWithUndo(action, messageKey) {
        const { undo } = await action(userStore, shift);
        toast.show(t(messageKey), { undo });
    }

    /** Resolves whether the shift was deleted. */
    async function confirmAndDelete() {
        const isConfirmed = await dialog.confirm({
            title: t('shifts.deleteTitle', { type: formatShiftType(shift.type) }),
            message: t('shifts.dateAndTimes', { date: formatDate(shift.date), times: formatTimeRange(shift) }),
            confirmLabel: t('shifts.deleteShift'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await runWithUndo(deleteShift, 'shifts.deleted');
        }
        return Boolean(isConfirmed);
    }

    return {
        cancelWithUndo: () => runWithUndo(cancelShift, 'shifts.cancelledToast'),
        restoreWithUndo: () => runWithUndo(restoreShift, 'shifts.restored'),
        confirmAndDelete,
    };
}
