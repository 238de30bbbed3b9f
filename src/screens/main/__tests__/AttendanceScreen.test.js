import { screen } from '@testing-library/react-native';

import { buildClockIn, buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { advanceTime, doubleTap, openTab, pickValue, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { toLocalDate } from '../../../domain/dates';

const MORNING_BUTTON = /^Log morning clock-in/;

async function openAttendance(options) {
    const app = await renderApp(options);
    await openTab('Attendance');
    return app;
}

function getInstant(time, date = '2027-03-10') {
    return toLocalDate(date, time).getTime();
}

describe("today's card", () => {
    test.each([
        ['Day · 08:00–20:00 · Surgery', { shifts: [buildShift()] }],
        [
            'Night from yesterday · 20:00–08:00 · Surgery',
            { shifts: [buildShift({ date: '2027-03-09', type: 'night' })] },
        ],
        ['No shift today', { shifts: [buildShift({ status: 'cancelled' })] }],
    ])('shows "%s"', async (expectedText, records) => {
        await openAttendance(records);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('logs the current time in one press, with a haptic', async () => {
        const app = await openAttendance();

        await press('Log evening clock-in');

        expect(screen.getByLabelText('Log evening clock-in, Logged 12:00')).toBeOnTheScreen();
        expect(app.listSyncedRecords('clockIns')).toMatchObject([
            { date: '2027-03-10', slot: 'evening', manual: false },
        ]);
        expect(app.services.haptics.calls).toContainEqual(['playSuccess']);
    });

    test('replaces the clock-in when a second press is confirmed', async () => {
        const app = await openAttendance({ clockIns: [buildClockIn({ time: '07:52', manual: true })] });

        await press(MORNING_BUTTON);
        await press('Replace with the time now');

        expect(screen.getByLabelText('Morning · 12:00, Today')).toBeOnTheScreen();
        expect(app.listSyncedRecords('clockIns')).toMatchObject([{ slot: 'morning', manual: false }]);
    });

    test('replaces the same clock-in when midnight passes during the question', async () => {
        const now = toLocalDate('2027-03-10', '23:59');
        const app = await openAttendance({ now, clockIns: [buildClockIn({ slot: 'evening', time: '20:05' })] });
        await press(/^Log evening clock-in/);
        await advanceTime(60_000);

        await press('Replace with the time now');

        expect(app.listSyncedRecords('clockIns')).toMatchObject([{ date: '2027-03-10', slot: 'evening' }]);
    });

    test('keeps the clock-in when the replacement is declined', async () => {
        const app = await openAttendance({ clockIns: [buildClockIn({ time: '07:52' })] });

        await press(MORNING_BUTTON);
        expect(screen.getByText('You already logged it at 07:52.')).toBeOnTheScreen();
        await press('Cancel');

        expect(app.listSyncedRecords('clockIns')).toMatchObject([{ loggedAt: getInstant('07:52') }]);
    });

    test('syncs a clock-in logged offline after reconnecting', async () => {
        const app = await openAttendance({ isOnline: false });

        await press(MORNING_BUTTON);
        expect(app.listSyncedRecords('clockIns')).toEqual([]);
        await app.setOnline(true);

        expect(app.listSyncedRecords('clockIns')).toHaveLength(1);
    });

    test('shows an error and stays unlogged when storage fails', async () => {
        const app = await openAttendance();
        app.services.storage.failWrites(true);

        await press(MORNING_BUTTON);

        expect(screen.getByText(/^Not saved. Free some space/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Log morning clock-in')).toBeOnTheScreen();
    });

    test('clears its slots at midnight', async () => {
        await openAttendance({ now: getInstant('23:59'), clockIns: [buildClockIn()] });

        await advanceTime(60_000);

        expect(screen.getByText('Today, Thu 11 Mar')).toBeOnTheScreen();
        expect(screen.getByLabelText('Log morning clock-in')).toBeOnTheScreen();
    });
});

describe('editing the time', () => {
    async function editTime(time) {
        const app = await openAttendance({ clockIns: [buildClockIn({ time: '07:52' })] });
        await press(MORNING_BUTTON);
        await pickValue('Edit the time', time);
        return app;
    }

    test('marks the clock-in as edited', async () => {
        await editTime('07:30');

        expect(screen.getByLabelText('Morning · 07:30, Today, Edited')).toBeOnTheScreen();
    });

    test('does not mark an unchanged time as edited', async () => {
        await editTime('07:52');

        expect(screen.getByLabelText('Morning · 07:52, Today')).toBeOnTheScreen();
    });

    test('refuses a future time and names the cause', async () => {
        const app = await editTime('12:01');

        expect(screen.getByText(/A clock-in cannot be in the future/)).toBeOnTheScreen();
        expect(app.listSyncedRecords('clockIns')).toMatchObject([{ loggedAt: getInstant('07:52') }]);
    });

    test('opens the picker again at the refused time', async () => {
        await editTime('12:01');

        await press('Choose another time');

        expect(screen.getByDisplayValue('12:01')).toBeOnTheScreen();
    });
});

describe('totals', () => {
    const records = {
        shifts: ['2027-02-20', '2027-03-02', '2027-03-07', '2027-03-08', '2027-03-11'].map((date) =>
            buildShift({ date }),
        ),
        clockIns: ['2027-03-07', '2027-03-08'].flatMap((date) =>
            ['morning', 'evening'].map((slot) => buildClockIn({ date, slot })),
        ),
    };

    test('shows this week and this month against expected', async () => {
        await openAttendance(records);

        expect(screen.getByLabelText('This week, 4 of 6, None missed')).toHaveTextContent(/4 of 6/);
        expect(screen.getByLabelText('This month, 4 of 8, 2 missed')).toHaveTextContent(/4 of 8/);
    });

    test.each([
        ['Previous week', '27 Feb – 5 Mar, 0 of 2, 2 missed'],
        ['Previous month', 'Feb 2027, 0 of 2, 2 missed'],
    ])('"%s" shows "%s"', async (buttonLabel, expectedLabel) => {
        await openAttendance(records);

        await press(buttonLabel);

        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    });

    test("starts the week on the profile's first day", async () => {
        await openAttendance({ ...records, profile: { firstDayOfWeek: 'monday' } });

        expect(screen.getByLabelText('This week, 2 of 4, None missed')).toBeOnTheScreen();
    });

    test('expects nothing on a vacation day', async () => {
        await openAttendance({ ...records, vacationDays: [buildVacationDay({ date: '2027-03-11' })] });

        expect(screen.getByLabelText('This week, 4 of 4, None missed')).toBeOnTheScreen();
    });
});

describe('missed slots', () => {
    const shifts = [buildShift({ date: '2027-03-08', type: 'dayWork' })];

    test("logs a slot at the shift's time in one press", async () => {
        const app = await openAttendance({ shifts });

        await press('Log 14:00, Evening, Mon 8 Mar');

        expect(screen.getByLabelText('This week, 1 of 2, 1 missed')).toBeOnTheScreen();
        expect(app.listSyncedRecords('clockIns')).toMatchObject([
            { slot: 'evening', loggedAt: getInstant('14:00', '2027-03-08'), manual: true },
        ]);
    });

    test('logs one slot on a double tap', async () => {
        const app = await openAttendance({ shifts });

        await doubleTap('Log 14:00, Evening, Mon 8 Mar', 'Log 08:00, Morning, Mon 8 Mar');

        expect(app.listSyncedRecords('clockIns')).toMatchObject([{ slot: 'evening' }]);
    });

    test('logs a slot at a chosen time', async () => {
        await openAttendance({ shifts });

        await pickValue(/^Missed, Morning, Mon 8 Mar/, '08:20');

        expect(screen.getByLabelText('Morning · 08:20, Mon 8 Mar, Edited')).toBeOnTheScreen();
    });

    test('lists the latest two until expanded', async () => {
        await openAttendance({ shifts: [buildShift({ date: '2027-03-02' }), ...shifts] });
        expect(screen.getAllByLabelText(/^Missed, /)).toHaveLength(2);
        expect(screen.queryByText('Tue 2 Mar')).toBeNull();

        await press('Show all 4');

        expect(screen.getAllByLabelText(/^Missed, /)).toHaveLength(4);
    });
});
