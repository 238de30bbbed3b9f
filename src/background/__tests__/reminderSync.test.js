import { createFakeNotifications } from '../../../dev/standIns/notifications';
import { advanceClockTo, startBackgroundDevice } from '../../../dev/testing/backgroundDevice';
import { buildClockIn, buildProfile, buildShift } from '../../../dev/testing/factories';
import { advanceClock, createTestBackend } from '../../../dev/testing/testDevice';
import { addDaysToDate, toLocalDate, toTimeKey } from '../../domain/dates';
import { setLanguage } from '../../i18n';

const SHIFT = buildShift({ id: 'shift-a', date: '2027-03-10', reminderMin: 60, note: 'Bed 12' });
const OTHER_SHIFT = buildShift({ id: 'shift-b', date: '2027-03-11', reminderMin: 60 });

const startWithShifts = (shifts, options) => startBackgroundDevice(createTestBackend({ shifts }), options);
const listScheduled = (device) => device.notifications.store.getState().scheduled;
const listDelivered = (device) => device.notifications.store.getState().delivered;
const listTriggerTimes = (device) => listScheduled(device).map(({ triggerAt }) => toTimeKey(triggerAt));

beforeEach(() => jest.useFakeTimers({ now: toLocalDate('2027-03-10', '05:00') }));

afterEach(() => {
    jest.useRealTimers();
    setLanguage('en');
});

test('schedules the type, times and department, and not the note', async () => {
    const device = await startWithShifts([SHIFT]);

    expect(listScheduled(device)).toEqual([
        {
            id: 'shift:shift-a',
            channelId: 'shifts',
            title: 'Day shift in 1 hour',
            body: '08:00–20:00 · Surgery',
            data: { screen: 'DayDetail', date: '2027-03-10' },
            triggerAt: toLocalDate('2027-03-10', '07:00').getTime(),
        },
    ]);
});

test("writes the text in the app's language", async () => {
    setLanguage('ar');

    const device = await startWithShifts([SHIFT]);

    expect(listScheduled(device)[0].title).toBe('وردية النهار بعد ساعة');
});

test.each([
    ['06:59', 0],
    ['07:00', 1],
])('at %s has delivered %i notifications', async (time, expectedCount) => {
    const device = await startWithShifts([SHIFT]);

    await advanceClockTo('2027-03-10', time);

    expect(listDelivered(device)).toHaveLength(expectedCount);
});

test('reschedules an edited shift', async () => {
    const device = await startWithShifts([SHIFT]);

    await device.saveRecord('shifts', { ...SHIFT, start: '10:00' });

    expect(listTriggerTimes(device)).toEqual(['09:00']);
});

test('reschedules a shift that another phone edited', async () => {
    const backend = createTestBackend({ shifts: [SHIFT] });
    const device = await startBackgroundDevice(backend);
    const otherDevice = await startBackgroundDevice(backend);

    await otherDevice.saveRecord('shifts', { ...SHIFT, reminderMin: 30 });

    expect(listTriggerTimes(device)).toEqual(['07:30']);
});

test.each([{ deleted: true }, { status: 'cancelled' }, { reminderMin: null }])(
    'removes the reminder of a shift saved with %j',
    async (fields) => {
        const device = await startWithShifts([SHIFT]);

        await device.saveRecord('shifts', { ...SHIFT, ...fields });

        expect(listScheduled(device)).toEqual([]);
    },
);

test('schedules only the notification that changed', async () => {
    const device = await startWithShifts([SHIFT, OTHER_SHIFT]);
    const callCount = device.notifications.calls.length;

    await device.saveRecord('shifts', { ...OTHER_SHIFT, department: 'Emergency' });

    expect(device.notifications.calls.slice(callCount)).toEqual([{ method: 'schedule', ids: ['shift:shift-b'] }]);
});

test('ends on the last of several quick edits', async () => {
    const device = await startWithShifts([SHIFT]);

    await Promise.all(['09:00', '10:00', '11:00'].map((start) => device.saveRecord('shifts', { ...SHIFT, start })));

    expect(listTriggerTimes(device)).toEqual(['10:00']);
});

test('schedules the shifts beyond the soonest 60 on a later foreground', async () => {
    const shifts = Array.from({ length: 100 }, (_, index) =>
        buildShift({ id: `shift-${index + 1}`, date: addDaysToDate('2027-03-10', index), reminderMin: 60 }),
    );
    const device = await startWithShifts(shifts);
    jest.setSystemTime(toLocalDate('2027-03-15', '05:00'));

    await device.resume();

    expect(listScheduled(device)).toHaveLength(60);
    expect(listScheduled(device).at(-1).id).toBe('shift:shift-65');
});

test('keeps a reminder that is due and that the system has not delivered yet', async () => {
    const device = await startWithShifts([SHIFT]);
    jest.setSystemTime(toLocalDate('2027-03-10', '07:20'));

    await device.resume();

    expect(listTriggerTimes(device)).toEqual(['07:00']);
});

test('removes the reminder of a shift whose edit moves the trigger into the past', async () => {
    const device = await startWithShifts([SHIFT]);

    await device.saveRecord('shifts', { ...SHIFT, start: '05:30' });

    expect(listScheduled(device)).toEqual([]);
});

test('neither prompts nor schedules without permission', async () => {
    const notifications = createFakeNotifications({ permission: 'undetermined' });

    await startWithShifts([SHIFT], { notifications });

    expect(notifications.calls).toEqual([]);
});

test('schedules when permission is granted at the prompt', async () => {
    const notifications = createFakeNotifications({ permission: 'undetermined' });
    const device = await startWithShifts([SHIFT], { notifications });

    await notifications.requestPermission();
    await advanceClock();

    expect(listTriggerTimes(device)).toEqual(['07:00']);
});

test('schedules on foreground when permission was granted in system settings', async () => {
    const notifications = createFakeNotifications({ permission: 'denied' });
    const device = await startWithShifts([SHIFT], { notifications });
    notifications.store.setState({ permission: 'granted' });

    await device.resume();

    expect(listTriggerTimes(device)).toEqual(['07:00']);
});

test('sets an unchanged reminder again after a permission change', async () => {
    const device = await startWithShifts([SHIFT]);
    const callCount = device.notifications.calls.length;

    device.notifications.setPermission('granted');
    await advanceClock();

    expect(device.notifications.calls.slice(callCount)).toEqual([{ method: 'schedule', ids: ['shift:shift-a'] }]);
});

test('repeats a failed schedule call on the next foreground', async () => {
    const device = await startWithShifts([SHIFT]);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(device.notifications, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));
    await device.saveRecord('shifts', { ...SHIFT, start: '10:00' });

    await device.resume();

    expect(listTriggerTimes(device)).toEqual(['09:00']);
});

test('clears pending and delivered reminders on sign-out', async () => {
    const device = await startWithShifts([SHIFT, OTHER_SHIFT]);
    await advanceClockTo('2027-03-10', '07:00');

    await device.signOut();

    expect(device.notifications.store.getState()).toMatchObject({ scheduled: [], delivered: [] });
});

test('ignores edits after it is stopped', async () => {
    const device = await startWithShifts([SHIFT]);
    device.stopBackgroundSync();

    await device.saveRecord('shifts', { ...SHIFT, start: '10:00' });

    expect(listTriggerTimes(device)).toEqual(['07:00']);
});

describe('clock-in reminders', () => {
    async function startWithClockInReminders() {
        const device = await startWithShifts([{ ...SHIFT, reminderMin: null }]);
        await device.saveRecord('profiles', buildProfile({ clockInRemindersEnabled: true }));
        return device;
    }

    test("are scheduled at a shift's start and end once enabled", async () => {
        const device = await startWithClockInReminders();

        const sharedFields = { channelId: 'clockIns', data: { screen: 'Attendance' } };
        expect(listScheduled(device)).toMatchObject([
            { ...sharedFields, title: 'Log your morning clock-in', body: 'Day starts at 08:00 · Surgery' },
            { ...sharedFields, title: 'Log your evening clock-in', body: 'Day ends at 20:00 · Surgery' },
        ]);
    });

    test('are removed for a slot when it is logged', async () => {
        const device = await startWithClockInReminders();

        await device.saveRecord('clockIns', buildClockIn({ slot: 'morning', time: '05:00' }));

        expect(listTriggerTimes(device)).toEqual(['20:00']);
    });
});
