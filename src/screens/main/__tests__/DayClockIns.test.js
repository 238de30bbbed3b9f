import { screen } from '@testing-library/react-native';

import { buildClockIn, buildShift } from '../../../../dev/testing/factories';
import { pickValue, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const YESTERDAY = '2027-03-09';

async function openDay(dayLabel, options) {
    const app = await renderApp(options);
    await press(new RegExp(`^${dayLabel}`));
    return app;
}

test("logs today's slot at the current time", async () => {
    await openDay('Wednesday 10 March');

    await press('Morning clock-in, Log');

    expect(screen.getByLabelText('Morning clock-in, 12:00')).toBeOnTheScreen();
});

test('asks for the time on a past date', async () => {
    const app = await openDay('Tuesday 9 March');

    await pickValue('Evening clock-in, Log', '20:15');

    expect(screen.getByLabelText('Evening clock-in, 20:15, Edited')).toBeOnTheScreen();
    expect(app.listSyncedRecords('clockIns')).toMatchObject([{ date: YESTERDAY, slot: 'evening', manual: true }]);
});

test("opens the picker of a missed slot at the end of the previous date's Night", async () => {
    await openDay('Tuesday 9 March', { shifts: [buildShift({ date: '2027-03-08', type: 'night', end: '09:00' })] });

    await press('Morning clock-in, Missed, Tap to log it');

    expect(screen.getByDisplayValue('09:00')).toBeOnTheScreen();
});

test('edits the time of a logged slot', async () => {
    await openDay('Tuesday 9 March', { clockIns: [buildClockIn({ date: YESTERDAY })] });

    await press('Morning clock-in, 08:00');
    await pickValue('Edit the time', '07:45');

    expect(screen.getByLabelText('Morning clock-in, 07:45, Edited')).toBeOnTheScreen();
});

test('deletes a logged slot', async () => {
    const app = await openDay('Tuesday 9 March', { clockIns: [buildClockIn({ date: YESTERDAY })] });

    await press('Morning clock-in, 08:00');
    await press('Delete clock-in');

    expect(app.listSyncedRecords('clockIns')).toEqual([]);
});

test('offers no slot on a future date, and says why', async () => {
    await openDay('Thursday 11 March');

    expect(screen.getByText('You can log clock-ins once this day comes.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Morning clock-in/)).toBeNull();
});
