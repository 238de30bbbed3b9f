import { isDeepEqual } from '../domain/collections';
import { planReminders } from '../domain/reminders';
import { createReconciler } from './reconciler';
import { buildNotification } from './reminderNotifications';
import { selectUpcomingRecords } from './upcomingRecords';

/** An inexact Android alarm can fire this late. */
const MAX_DELIVERY_DELAY_MS = 60 * 60_000;
const EMPTY_PLAN = { upcoming: [], overdue: [] };

/** `overdue` notifications are never scheduled, but one that the system has yet to deliver is not cancelled. */
function planNotifications({ profile, shifts, clockIns, vacationDays }, now) {
    const records = {
        shifts: selectUpcomingRecords(shifts, now),
        clockIns: selectUpcomingRecords(clockIns, now),
        vacationDays: selectUpcomingRecords(vacationDays, now),
        clockInRemindersEnabled: profile?.clockInRemindersEnabled,
    };
    const recentReminders = planReminders(records, new Date(now - MAX_DELIVERY_DELAY_MS));
    return {
        upcoming: planReminders(records, now).map(buildNotification),
        overdue: recentReminders.filter(({ triggerAt }) => triggerAt <= now).map(buildNotification),
    };
}

/** Keeps the phone's pending notifications equal to the plan for the signed-in user's records. */
export function createReminderSync(session, notifications) {
    // Empty at launch, so the first run schedules everything again: Android drops a force-stopped app's alarms
    // while expo-notifications still lists them.
    let scheduledById = new Map();
    let isScheduleStale = false;

    async function applyPlan({ upcoming, overdue }) {
        const pendingIds = await notifications.listScheduledIds();
        const isPending = (notification) =>
            pendingIds.includes(notification.id) && isDeepEqual(notification, scheduledById.get(notification.id));
        const keptById = new Map(
            [...upcoming, ...overdue.filter(isPending)].map((notification) => [notification.id, notification]),
        );
        const obsoleteIds = pendingIds.filter((id) => !keptById.has(id));
        const changedNotifications = upcoming.filter((notification) => isScheduleStale || !isPending(notification));

        // If a call below fails, what is pending is unknown, and the next run schedules everything.
        scheduledById = new Map();
        isScheduleStale = false;
        if (obsoleteIds.length > 0) {
            await notifications.cancel(obsoleteIds);
        }
        if (changedNotifications.length > 0) {
            await notifications.schedule(changedNotifications);
        }
        scheduledById = keptById;
    }

    const reconcile = createReconciler('reminders', async () => {
        const { status, userStore } = session.store.getState();
        if (status === 'signedOut') {
            await notifications.clear();
        } else if (userStore) {
            const isGranted = (await notifications.getPermission()) === 'granted';
            await applyPlan(isGranted ? planNotifications(userStore.store.getState(), new Date()) : EMPTY_PLAN);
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
