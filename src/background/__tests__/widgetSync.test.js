import { advanceClockTo, startBackgroundDevice } from '../../../dev/testing/backgroundDevice';
import { buildShift } from '../../../dev/testing/factories';
import { advanceClock, createTestBackend } from '../../../dev/testing/testDevice';
import { toLocalDate } from '../../domain/dates';

const NIGHT_SHIFT = buildShift({ date: '2027-03-31', type: 'night' });

const startWithShifts = (shifts) => startBackgroundDevice(createTestBackend({ shifts }));

beforeEach(() => jest.useFakeTimers({ now: toLocalDate('2027-04-01', '02:00') }));

afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
});

test("shows the previous month's last night while it is in progress", async () => {
    const device = await startWithShifts([NIGHT_SHIFT]);

    expect(device.widget.getContent().today.card.title).toBe('Night');
});

test('shows a shift when it is saved', async () => {
    const device = await startWithShifts([]);

    await device.saveRecord('shifts', buildShift({ date: '2027-04-01', type: 'dayWork' }));

    expect(device.widget.getContent().today.card.title).toBe('Day work');
});

test('shows "Off today" when the shift is deleted', async () => {
    const device = await startWithShifts([NIGHT_SHIFT]);

    await device.saveRecord('shifts', { ...NIGHT_SHIFT, deleted: true });

    expect(device.widget.getContent().today.emptyText).toBe('Off today');
});

test('does not update the widget for an edit that it does not show', async () => {
    const device = await startWithShifts([NIGHT_SHIFT]);
    jest.spyOn(device.widget, 'update');

    await device.saveRecord('shifts', { ...NIGHT_SHIFT, note: 'Bed 12' });

    expect(device.widget.update).not.toHaveBeenCalled();
});

test('extends the covered dates at midnight with the app open', async () => {
    const device = await startWithShifts([]);

    await advanceClockTo('2027-04-02', '00:01');

    expect(device.widget.store.getState().snapshot.endDate).toBe('2027-05-02');
});

test('updates the widget within a minute of a time zone change', async () => {
    const device = await startWithShifts([NIGHT_SHIFT]);
    jest.spyOn(device.widget, 'update');

    jest.spyOn(Object.getPrototypeOf(new Date()), 'getTimezoneOffset').mockReturnValue(-330);
    await advanceClock(60_000);

    expect(device.widget.update).toHaveBeenCalledTimes(1);
});

test('holds only the sign-in message after sign-out', async () => {
    const device = await startWithShifts([NIGHT_SHIFT]);

    await device.signOut();

    expect(device.widget.store.getState().snapshot).toEqual({ isRightToLeft: false, message: 'Sign in in the app' });
});
