import { useNavigation } from '@react-navigation/native';

import { getMonthKey } from '../domain/dates';
import { t } from '../i18n';
import { joinDetails } from '../i18n/format';
import { saveShifts } from '../store/actions/shiftActions';
import { useAction } from './useAction';
import { useDialog } from './useDialog';
import { useDiscardGuard } from './useDiscardGuard';
import { useReminderOffer } from './useReminderOffer';
import { useToast } from './useToast';
import { useUserStore } from './useUserStore';

/** Returns the two ways forward from Quick fill: `save`, and `openImport`, which first asks about unsaved shifts. */
export function useQuickFillCommands({ plan: { shifts, overlaps }, monthKey, resetDrafts }) {
    const navigation = useNavigation();
    const userStore = useUserStore();
    const dialog = useDialog();
    const toast = useToast();
    const offerReminders = useReminderOffer();
    const leaveScreen = useDiscardGuard(shifts.length > 0);

    async function saveAndNavigate(navigate) {
        const { undo } = await saveShifts(userStore, shifts);
        const message = joinDetails(
            t('quickFill.saved', { count: shifts.length }),
            overlaps.length > 0 && t('quickFill.skipped', { count: overlaps.length }),
        );
        navigate();
        if (shifts.some((shift) => shift.reminderMin !== null)) {
            await offerReminders();
        }
        // The toast follows the offer, whose dialog would otherwise cover Undo until it expires.
        toast.show(message, { undo });
    }

    function showFilledMonth() {
        const { date } = shifts.find((shift) => getMonthKey(shift.date) === monthKey) ?? shifts[0];
        leaveScreen(() => navigation.popTo('Tabs', { screen: 'Calendar', params: { date } }));
    }

    function showImport() {
        resetDrafts();
        navigation.navigate('ImportRoster', { monthKey });
    }

    async function confirmImport() {
        const choice = await dialog.choose({
            title: t('quickFill.unsavedTitle', { count: shifts.length }),
            options: [
                { value: 'save', title: t('quickFill.saveAndImport') },
                { value: 'discard', title: t('quickFill.discardAndImport'), color: 'danger' },
            ],
        });
        if (choice === 'save') {
            await saveAndNavigate(showImport);
        } else if (choice === 'discard') {
            showImport();
        }
    }

    return {
        save: useAction(() => saveAndNavigate(showFilledMonth)),
        openImport: useAction(shifts.length > 0 ? confirmImport : showImport),
    };
}
