import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { t } from '../i18n';

/** Separate Android channels let the user silence one kind of reminder and keep the other. */
const CHANNEL_IDS = ['shifts', 'clockIns'];
const EXACT_ALARM_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';
const EXACT_ALARM_MIN_API_LEVEL = 31;

/**
 * Android 13 reports `status: 'denied'` before the first prompt, so 'undetermined' here means that the system can
 * still prompt. It also reports `granted: true` when the permission is held but notifications are switched off.
 */
function toPermission({ status, granted, canAskAgain }) {
    if (status === 'granted') {
        return 'granted';
    }
    return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Creates the channels, or renames them in the current language. */
async function configureChannels() {
    if (Platform.OS !== 'android') {
        return;
    }
    for (const channelId of CHANNEL_IDS) {
        await Notifications.setNotificationChannelAsync(channelId, {
            name: t(`reminders.channels.${channelId}`),
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
}

/** Local notifications. A permission is 'granted', 'denied' or 'undetermined'. */
export function createNotifications() {
    const permissionListeners = new Set();
    const emitPermissionChange = () => permissionListeners.forEach((listener) => listener());

    // Without a handler, a notification that fires while the app is open is discarded.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    return {
        hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL,

        async getPermission() {
            return toPermission(await Notifications.getPermissionsAsync());
        },

        async requestPermission() {
            // Android 13 shows no prompt until a channel exists.
            await configureChannels();
            const response = await Notifications.requestPermissionsAsync({
                ios: { allowAlert: true, allowSound: true },
            });
            emitPermissionChange();
            return toPermission(response);
        },

        /** Reports changes that start in the app. Any other change shows in `getPermission` on the next foreground. */
        subscribeToPermission(listener) {
            permissionListeners.add(listener);
            return () => permissionListeners.delete(listener);
        },

        openSystemSettings: () => Linking.openSettings(),

        /** The exact-alarm permission cannot be read, so a return from its setting counts as a change. */
        async openExactAlarmSettings() {
            await Linking.sendIntent(EXACT_ALARM_ACTION);
            const subscription = AppState.addEventListener('change', (appState) => {
                if (appState === 'active') {
                    subscription.remove();
                    emitPermissionChange();
                }
            });
        },

        async listScheduledIds() {
            const requests = await Notifications.getAllScheduledNotificationsAsync();
            return requests.map((request) => request.identifier);
        },

        /** Each notification replaces the pending one that has its `id`. */
        async schedule(notifications) {
            await configureChannels();
            for (const { id, channelId, title, body, data, triggerAt } of notifications) {
                await Notifications.scheduleNotificationAsync({
                    identifier: id,
                    content: { title, body, data, sound: 'default' },
                    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId },
                });
            }
        },

        async cancel(ids) {
            await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
        },

        /** Removes pending and delivered notifications, and a tap that has not been handled. */
        async clear() {
            Notifications.clearLastNotificationResponse();
            await Notifications.cancelAllScheduledNotificationsAsync();
            await Notifications.dismissAllNotificationsAsync();
        },

        /** Calls `listener` once with the `data` of each tapped notification, including one that launched the app. */
        subscribeToTaps(listener) {
            function handleResponse(response) {
                Notifications.clearLastNotificationResponse();
                listener(response.notification.request.content.data);
            }
            const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
            const launchResponse = Notifications.getLastNotificationResponse();
            if (launchResponse) {
                handleResponse(launchResponse);
            }
            return () => subscription.remove();
        },
    };
}
