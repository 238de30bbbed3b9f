import * as Notifications from 'expo-notifications';

import { createPushService } from '../push';

jest.mock('expo-notifications', () => ({
    addNotificationReceivedListener: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
}));

const CONTENT = { title: 'Title', body: 'Body', data: { key: 'value' } };

function receiveNotification(triggerType) {
    const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;
    listener({ request: { content: CONTENT, trigger: { type: triggerType } } });
}

test("register resolves the device's own token", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'device-token' });

    expect(await createPushService().register()).toBe('device-token');
});

test('register resolves null when the device has no token', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

    expect(await createPushService().register()).toBeNull();
});

test('onReceive reports a remote message', () => {
    const listener = jest.fn();
    createPushService().onReceive(listener);

    receiveNotification('push');

    expect(listener.mock.calls).toEqual([[CONTENT]]);
});

test('onReceive ignores a local reminder', () => {
    const listener = jest.fn();
    createPushService().onReceive(listener);

    receiveNotification('date');

    expect(listener).not.toHaveBeenCalled();
});
