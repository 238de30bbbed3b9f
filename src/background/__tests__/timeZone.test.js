import { startBackgroundDevice } from '../../../dev/testing/backgroundDevice';
import { buildShift } from '../../../dev/testing/factories';
import { advanceClock, createTestBackend, installFakeClock } from '../../../dev/testing/testDevice';
import { restoreTimeZone, setTimeZone } from '../../../dev/testing/timeZone';

installFakeClock();

afterEach(restoreTimeZone);

test('moves a reminder to the same local time within a minute of a time zone change', async () => {
    const shift = buildShift({ date: '2027-03-15', start: '08:00', reminderMin: 60 });
    const device = await startBackgroundDevice(createTestBackend({ shifts: [shift] }));

    setTimeZone('Asia/Dubai', 4);
    await advanceClock(60_000);

    expect(device.notifications.store.getState().scheduled).toMatchObject([
        { triggerAt: Date.parse('2027-03-15T07:00:00+04:00') },
    ]);
});
