import { useEffect, useState } from 'react';

import { useAction } from './useAction';
import { useServices } from './useServices';
import { useUserStore } from './useUserStore';

/**
 * Returns `permission`, which is `null` until it is read, and `changePermission`, which shows the system prompt while
 * the system still allows one and opens the system settings otherwise.
 */
export function useNotificationPermission() {
    const { notifications, appState } = useServices();
    const userStore = useUserStore();
    const [permission, setPermission] = useState(null);

    useEffect(() => {
        const refreshPermission = () => notifications.getPermission().then(setPermission);
        const unsubscribeFunctions = [
            notifications.subscribeToPermission(refreshPermission),
            appState.onForeground(refreshPermission),
        ];
        refreshPermission();
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    }, [notifications, appState]);

    const change = useAction(async () => {
        if (permission === 'undetermined') {
            await notifications.requestPermission();
            await userStore.setPreferences({ hasSeenReminderOffer: true });
        } else {
            await notifications.openSystemSettings();
        }
    });

    return { permission, changePermission: change.run };
}
