import { screen } from '@testing-library/react-native';

import { buildShift } from '../../../../dev/testing/factories';
import { press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openSettings(options) {
    const app = await renderApp(options);
    await press('Settings');
    return { ...app, notifications: app.services.notifications };
}

test.each([
    ['granted', 'Allowed'],
    ['denied', 'Off'],
    ['undetermined', 'Not set up'],
])('shows the permission %s as "%s"', async (permission, expectedText) => {
    await openSettings({ notifications: { permission } });

    expect(screen.getByLabelText(/^Notifications/)).toHaveTextContent(`Notifications${expectedText}`);
});

test.each(['granted', 'denied'])('opens the system settings when the permission is %s', async (permission) => {
    const { notifications } = await openSettings({ notifications: { permission } });

    await press(/^Notifications/);

    expect(notifications.calls).toEqual([{ method: 'openSystemSettings' }]);
});

test('prompts for an undetermined permission and shows the answer', async () => {
    await openSettings({ notifications: { permission: 'undetermined', promptResult: 'denied' } });

    await press(/^Notifications/);

    expect(screen.getByLabelText('Notifications, Off')).toBeOnTheScreen();
});

test('opens the exact-alarm setting', async () => {
    const { notifications } = await openSettings({ notifications: { hasExactAlarmSetting: true } });

    await press(/^On-time reminders/);

    expect(notifications.calls).toEqual([{ method: 'openExactAlarmSettings' }]);
});

test('hides the exact-alarm row on a phone without that setting', async () => {
    await openSettings({ notifications: { hasExactAlarmSetting: false } });

    expect(screen.queryByText('On-time reminders')).toBeNull();
});

test.each([
    ['2 h before', 120],
    ['Off', null],
])('saves the default reminder "%s"', async (label, expectedMinutes) => {
    const app = await openSettings();

    await press(/^Default reminder/);
    await press(label, 'radio');

    expect(app.listSyncedRecords('profiles')).toMatchObject([{ defaultReminderMin: expectedMinutes }]);
});

test('keeps the default reminder when the dialog is cancelled', async () => {
    await openSettings();

    await press(/^Default reminder/);
    await press('Cancel');

    expect(screen.getByLabelText('Default reminder, 1 h before')).toBeOnTheScreen();
});

test('schedules clock-in reminders when they are switched on', async () => {
    const { notifications } = await openSettings({ shifts: [buildShift({ date: '2027-03-11' })] });

    await press(/^Clock-in reminders/, 'switch');

    expect(notifications.store.getState().scheduled.map(({ title }) => title)).toEqual([
        'Log your morning clock-in',
        'Log your evening clock-in',
    ]);
});

test('removes clock-in reminders when they are switched off', async () => {
    const { notifications } = await openSettings({
        profile: { clockInRemindersEnabled: true },
        shifts: [buildShift({ date: '2027-03-11' })],
    });

    await press(/^Clock-in reminders/, 'switch');

    expect(notifications.store.getState().scheduled).toEqual([]);
});

test('offers the permission when clock-in reminders are switched on', async () => {
    await openSettings({ notifications: { permission: 'undetermined' } });

    await press(/^Clock-in reminders/, 'switch');

    expect(screen.getByLabelText('Turn on reminders')).toBeOnTheScreen();
});
