import { t } from '../i18n';
import { useDialog } from './useDialog';
import { useServices } from './useServices';
import { useUserStore } from './useUserStore';

/**
 * Returns an async function to call after a reminder is set. The first time, it explains reminders before the system
 * prompt, because iOS shows that prompt only once. It still works after its screen has closed.
 */
export function useReminderOffer() {
    const { notifications } = useServices();
    const userStore = useUserStore();
    const dialog = useDialog();

    return async function offerReminders() {
        const permission = await notifications.getPermission();
        if (permission !== 'undetermined' || userStore.store.getState().preferences.hasSeenReminderOffer) {
            return;
        }
        const isAccepted = await dialog.confirm({
            title: t('reminders.offer.title'),
            message: t('reminders.offer.message'),
            confirmLabel: t('reminders.offer.accept'),
            cancelLabel: t('reminders.offer.decline'),
        });
        if (isAccepted) {
            await notifications.requestPermission();
        }
        await userStore.setPreferences({ hasSeenReminderOffer: true });
    };
}
