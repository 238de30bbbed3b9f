import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { createNotifications } from '../notifications';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const DATA = { screen: 'DayDetail', date: '2027-03-10' };
const RESPONSE = { notification: { request: { content: { data: DATA } } } };
const NOTIFICATION = {
    id: 'shift:1',
    channelId: 'shifts',
    title: 'Day shift in 1 hour',
    body: '08:00–20:00 · Surgery',
    data: DATA,
    triggerAt: 1_804_654_800_000,
};

let notifications;

beforeEach(() => {
    jest.clearAllMocks();
    Notifications.getLastNotificationResponse.mockReturnValue(null);
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    notifications = createNotifications();
});

test('does not prompt when it is created', () => {
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('shows a notification that fires in the foreground', async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test.each([
    ['granted', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['iOS before the prompt', 'undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['Android 13 before the prompt', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['refused for good', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['held but switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
])('maps the permission "%s" to %s', async (_, expectedPermission, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('creates the Android channels before it prompts', async () => {
    let channelsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
        channelsAtPrompt = [...Notifications.setNotificationChannelAsync.mock.calls];
        return { status: 'granted' };
    });

    await notifications.requestPermission();

    const importance = Notifications.AndroidImportance.HIGH;
    const androidChannels = [
        ['shifts', { name: 'Shift reminders', importance }],
        ['clockIns', { name: 'Clock-in reminders', importance }],
    ];
    expect(channelsAtPrompt).toEqual(Platform.select({ android: androidChannels, ios: [] }));
});

test('notifies permission listeners after a prompt', async () => {
    const listener = jest.fn();
    notifications.subscribeToPermission(listener);

    await notifications.requestPermission();

    expect(listener).toHaveBeenCalledTimes(1);
});

test('schedules with an identifier, a date trigger and a channel', async () => {
    await notifications.schedule([NOTIFICATION]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'shift:1',
        content: { title: 'Day shift in 1 hour', body: '08:00–20:00 · Surgery', data: DATA, sound: 'default' },
        trigger: { type: 'date', date: 1_804_654_800_000, channelId: 'shifts' },
    });
});

test('lists the identifiers of pending notifications', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'shift:1' }]);

    expect(await notifications.listScheduledIds()).toEqual(['shift:1']);
});

test('cancels each identifier', async () => {
    await notifications.cancel(['shift:1', 'shift:2']);

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['shift:1'], ['shift:2']]);
});

test('clears pending and delivered notifications', async () => {
    await notifications.clear();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports the data of a tapped notification', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

    expect(listener.mock.calls).toEqual([[DATA]]);
});

test('reports the tap that launched the app to the first subscriber only', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
        Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[DATA]]);
});

test("opens the app's system settings", () => {
    notifications.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
    [30, false],
    [31, Platform.OS === 'android'],
])('hasExactAlarmSetting at Platform.Version %i is %s', (version, expectedValue) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(createNotifications().hasExactAlarmSetting).toBe(expectedValue);
});

test('opens the exact-alarm setting', async () => {
    await notifications.openExactAlarmSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('notifies permission listeners on return from the exact-alarm setting', async () => {
    const listener = jest.fn();
    notifications.subscribeToPermission(listener);
    await notifications.openExactAlarmSettings();

    AppState.addEventListener.mock.lastCall[1]('active');

    expect(listener).toHaveBeenCalledTimes(1);
});
