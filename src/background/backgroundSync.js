import { toDateKey } from '../domain/dates';
import { createDeviceTokenSync } from './deviceTokenSync';
import { createReminderSync } from './reminderSync';
import { createWidgetSync } from './widgetSync';

const CLOCK_POLL_INTERVAL_MS = 60_000;

function hasScheduleChanged(state, previousState) {
    return ['profile', 'shifts', 'clockIns', 'vacationDays'].some((key) => state[key] !== previousState[key]);
}

/** Calls `listener` when the signed-in user's own records change, whoever is signed in. */
function subscribeToRecords(session, listener) {
    const subscribeToUserStore = ({ userStore }) =>
        userStore?.store.subscribe((state, previousState) => hasScheduleChanged(state, previousState) && listener());

    let unsubscribeFromUserStore = subscribeToUserStore(session.store.getState());
    const unsubscribeFromSession = session.store.subscribe((sessionState) => {
        unsubscribeFromUserStore?.();
        unsubscribeFromUserStore = subscribeToUserStore(sessionState);
    });
    return () => {
        unsubscribeFromSession();
        unsubscribeFromUserStore?.();
    };
}

/** Calls `listener` when the date or the time zone changes with the app open. React Native has no event for either. */
function subscribeToClock(listener) {
    const getClockKey = () => `${toDateKey(new Date())} ${new Date().getTimezoneOffset()}`;
    let clockKey = getClockKey();
    const interval = setInterval(() => {
        if (getClockKey() !== clockKey) {
            clockKey = getClockKey();
            listener();
        }
    }, CLOCK_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
}

/**
 * Keeps what the phone does while the app is closed (reminders, the widget, the push token) in step with the session
 * and its records. Call it once the language is set, because it writes translated text. Returns a stop function.
 */
export function startBackgroundSync({ session, services }) {
    const reminderSync = createReminderSync(session, services.notifications);
    const widgetSync = createWidgetSync(session, services.widget);
    const deviceTokenSync = createDeviceTokenSync(session, services);

    function reconcileSchedule() {
        reminderSync.reconcile();
        widgetSync.reconcile();
    }

    function reconcileAll() {
        reconcileSchedule();
        deviceTokenSync.reconcile();
    }

    const unsubscribeFunctions = [
        session.store.subscribe(reconcileAll),
        session.addSignOutTask(deviceTokenSync.deleteToken),
        session.addSignOutTask(services.sharing.deleteExports),
        subscribeToRecords(session, reconcileSchedule),
        subscribeToClock(reconcileSchedule),
        services.appState.onForeground(reconcileAll),
        services.network.subscribe(deviceTokenSync.reconcile),
        services.notifications.subscribeToPermission(reminderSync.rescheduleAll),
    ];
    reconcileAll();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
