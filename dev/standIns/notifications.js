import { createStore } from 'zustand/vanilla';

/** setTimeout overflows above 2^31 - 1 ms, about 25 days, and then fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * Stands in for src/services/notifications.js. It delivers on timers, so a controlled clock drives it.
 * `store` holds `{ permission, scheduled, delivered }`, and `promptResult` is the answer to the system prompt.
 */
export function createFakeNotifications({
    permission = 'granted',
    promptResult = 'granted',
    hasExactAlarmSetting = false,
} = {}) {
    const store = createStore(() => ({ permission, scheduled: [], delivered: [] }));
    const calls = [];
    const permissionListeners = new Set();
    const tapListeners = new Set();
    let unhandledTap = null;
    let timer;

    function deliverDueNotifications() {
        const { scheduled, delivered, permission: currentPermission } = store.getState();
        const dueNotifications = scheduled.filter(({ triggerAt }) => triggerAt <= Date.now());
        if (currentPermission === 'granted') {
            store.setState({ delivered: [...delivered, ...dueNotifications] });
        }
        setScheduled(scheduled.filter((notification) => !dueNotifications.includes(notification)));
    }

    function setScheduled(notifications) {
        const scheduled = [...notifications].sort((a, b) => a.triggerAt - b.triggerAt);
        store.setState({ scheduled });
        clearTimeout(timer);
        if (scheduled.length > 0) {
            timer = setTimeout(deliverDueNotifications, Math.min(scheduled[0].triggerAt - Date.now(), MAX_TIMEOUT_MS));
            // A pending reminder must not keep a Jest worker alive.
            timer.unref?.();
        }
    }

    function listScheduledExcept(ids) {
        return store.getState().scheduled.filter(({ id }) => !ids.includes(id));
    }

    function setPermission(nextPermission) {
        store.setState({ permission: nextPermission });
        permissionListeners.forEach((listener) => listener());
    }

    function dismiss(notification) {
        store.setState(({ delivered }) => ({ delivered: delivered.filter((other) => other !== notification) }));
    }

    return {
        hasExactAlarmSetting,
        getPermission: async () => store.getState().permission,
        async requestPermission() {
            calls.push({ method: 'requestPermission' });
            if (store.getState().permission === 'undetermined') {
                setPermission(promptResult);
            }
            return store.getState().permission;
        },
        subscribeToPermission(listener) {
            permissionListeners.add(listener);
            return () => permissionListeners.delete(listener);
        },
        async openSystemSettings() {
            calls.push({ method: 'openSystemSettings' });
        },
        async openExactAlarmSettings() {
            calls.push({ method: 'openExactAlarmSettings' });
        },
        listScheduledIds: async () => store.getState().scheduled.map(({ id }) => id),
        async schedule(notifications) {
            const ids = notifications.map(({ id }) => id);
            calls.push({ method: 'schedule', ids });
            setScheduled([...listScheduledExcept(ids), ...notifications]);
        },
        async cancel(ids) {
            calls.push({ method: 'cancel', ids });
            setScheduled(listScheduledExcept(ids));
        },
        async clear() {
            unhandledTap = null;
            setScheduled([]);
            store.setState({ delivered: [] });
        },
        subscribeToTaps(listener) {
            tapListeners.add(listener);
            if (unhandledTap) {
                const { data } = unhandledTap;
                unhandledTap = null;
                listener(data);
            }
            return () => tapListeners.delete(listener);
        },

        // The rest is for tests and the preview.
        store,
        calls,
        setPermission,
        dismiss,
        /** A tap with no listener waits for the first one, as on a cold start. */
        tap(notification) {
            dismiss(notification);
            unhandledTap = tapListeners.size === 0 ? notification : null;
            tapListeners.forEach((listener) => listener(notification.data));
        },
    };
}
