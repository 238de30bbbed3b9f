import { isDeepEqual } from '../domain/collections';
import { planReminders } from '../domain/reminders';
import { createReconciler } from './reconciler';
import { buildNotification } from './reminderNotifications';
import { selectUpcomingRecords } from './upcomingRecords';

function planNotifications({ profile, shifts, clockIns, vacationDays }, now) {
    const records = {
        shifts: selectUpcomingRecords(shifts, now),
        clockIns: selectUpcomingRecords(clockIns, now),
        vacationDays: selectUpcomingRecords(vacationDays, now),
        clockInRemindersEnabled: profile?.clockInRemindersEnabled,
    };
    return planReminders(records, now).map(buildNotification);
}

/** Keeps the phone's pending notifications equal to the plan for the signed-in user's records. */
export function createReminderSync(session, notifications) {
    // Empty at launch, so the first run schedules everything again: Android drops a force-stopped app's alarms
    // while expo-notifications still lists them.
    let scheduledById = new Map();
    let isScheduleStale = false;

    async function applyPlan(plannedNotifications) {
        const pendingIds = await notifications.listScheduledIds();
        const plannedById = new Map(plannedNotifications.map((notification) => [notification.id, notification]));
        const previousById = isScheduleStale ? new Map() : scheduledById;
        const isUnchanged = (notification) =>
            pendingIds.includes(notification.id) && isDeepEqual(notification, previousById.get(notification.id));
        const obsoleteIds = pendingIds.filter((id) => !plannedById.has(id));
        const changedNotifications = plannedNotifications.filter((notification) => !isUnchanged(notification));

        // If a call below fails, what is pending is unknown, and the next run schedules everything.
        scheduledById = new Map();
        isScheduleStale = false;
        if (obsoleteIds.length > 0) {
            await notifications.cancel(obsoleteIds);
        }
        if (changedNotifications.length > 0) {
            await notifications.schedule(changedNotifications);
        }
        scheduledById = plannedById;
    }

    const reconcile = createReconciler('reminders', async () => {
        const { status, userStore } = session.store.getState();
        if (status === 'signedOut') {
            await notifications.clear();
        } else if (userStore) {
            const isGranted = (await notifications.getPermission()) === 'granted';
            await applyPlan(isGranted ? planNotifications(userStore.store.getState(), new Date()) : []);
        }
    });

    return {
        reconcile,
        /** An Android alarm keeps the precision that was allowed when it was set, so a new permission resets all. */
        rescheduleAll() {
            isScheduleStale = true;
            reconcile();
        },
    };
}
