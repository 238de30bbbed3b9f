import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `PushService` on the device's own APNs or FCM token. No vendor relays it. */
export function createPushService() {
    return {
        platform: Platform.OS,

        /** Resolves `null` when the device has no token, as on Android without google-services.json or Play services. */
        async register() {
            try {
                const devicePushToken = await Notifications.getDevicePushTokenAsync();
                return devicePushToken.data;
            } catch {
                return null;
            }
        },

        /** Calls `listener` for each remote message that arrives while the app is open. Returns an unsubscribe. */
        onReceive(listener) {
            const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
                if (request.trigger?.type === 'push') {
                    const { title, body, data } = request.content;
                    listener({ title, body, data });
                }
            });
            return () => subscription.remove();
        },
    };
}
