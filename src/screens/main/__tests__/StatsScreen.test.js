import { screen } from '@testing-library/react-native';

import { buildClockIn, buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { advanceTime, openTab, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { toLocalDate } from '../../../domain/dates';
import { t } from '../../../i18n';

const SHIFTS = [
    buildShift({ date: '2027-02-28', type: 'dayWork' }),
    buildShift({ date: '2027-03-02' }),
    buildShift({ date: '2027-03-04' }),
    buildShift({ date: '2027-03-15', type: 'night' }),
    buildShift({ date: '2027-03-18', type: 'dayWork', status: 'cancelled' }),
];

async function openStats(options = { shifts: SHIFTS }) {
    const app = await renderApp(options);
    await openTab(t('common.tabs.Stats'));
    return app;
}

test('shows the total, hours, completed and upcoming', async () => {
    await openStats();

    expect(screen.getByLabelText('Total shifts, 3, 36 h')).toHaveTextContent('3Total shifts · 36 h');
    expect(screen.getByLabelText('Completed, 2')).toHaveTextContent('2Completed');
    expect(screen.getByLabelText('Upcoming, 1')).toHaveTextContent('1Upcoming');
});

test('gives each bar a figure, a label and a spoken sentence', async () => {
    await openStats();

    expect(screen.getByLabelText('Day, 2 shifts, 24 h')).toHaveTextContent('2Day24 h');
    expect(screen.getByLabelText('Night, 1 shift, 12 h')).toHaveTextContent('1Night12 h');
    expect(screen.getByLabelText('Day work, 0 shifts, 0 h')).toHaveTextContent('0Day work0 h');
});

test('uses the Arabic dual form for two shifts', async () => {
    await openStats({ shifts: SHIFTS, deviceLanguage: 'ar' });

    expect(screen.getByLabelText('نهار، ورديتان، 24 س')).toBeOnTheScreen();
});

test('counts a shift as completed when its end passes', async () => {
    await openStats({ now: toLocalDate('2027-03-10', '19:59'), shifts: [buildShift()] });
    expect(screen.getByLabelText('Completed, 0')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByLabelText('Completed, 1')).toBeOnTheScreen();
});

test('steps to another month and returns through its name', async () => {
    await openStats();

    await press('Previous month');
    expect(screen.getByLabelText('Total shifts, 1, 6 h')).toBeOnTheScreen();
    await press('February 2027, Back to this month');

    expect(screen.getByLabelText('Total shifts, 3, 36 h')).toBeOnTheScreen();
});

test('shows the empty state when every shift is cancelled', async () => {
    await openStats({ shifts: [buildShift({ status: 'cancelled' })] });

    expect(screen.getByText('No shifts this month')).toBeOnTheScreen();
});

describe('attendance rate', () => {
    test('names the one missed slot', async () => {
        await openStats({ shifts: [SHIFTS[1]], clockIns: [buildClockIn({ date: '2027-03-02' })] });

        expect(
            screen.getByLabelText('Attendance rate, 50%, 1 of 2 clock-ins due so far, Missed Tue 2 Mar, evening'),
        ).toBeOnTheScreen();
    });

    test('counts several missed slots', async () => {
        await openStats();

        expect(screen.getByLabelText('Attendance rate, 0%, 0 of 4 clock-ins due so far, 4 missed')).toBeOnTheScreen();
    });

    test('has no percentage while nothing is due', async () => {
        await openStats({ shifts: [buildShift()] });

        expect(screen.getByLabelText('Attendance rate, No clock-ins are due yet')).toBeOnTheScreen();
    });
});

describe('export', () => {
    test.each([
        [
            /^Attendance record/,
            'sharePdf',
            { fileName: 'wardiya-2027-02.pdf', html: expect.stringContaining('Sun 28 Feb') },
        ],
        [
            /^Calendar file/,
            'shareCalendar',
            { fileName: 'wardiya-2027-02.ics', content: expect.stringContaining('DTSTART:20270228') },
        ],
        [
            /^Text for a chat/,
            'shareText',
            'Salma Hassan: shifts in February 2027\n\nSun 28 Feb · Day work · 08:00–14:00 · Surgery',
        ],
    ])('%s passes the displayed month to %s', async (optionLabel, methodName, expectedArgument) => {
        const app = await openStats();
        await press('Previous month');

        await press('Export');
        await press(optionLabel);

        expect(app.services.sharing.calls).toEqual([[methodName, expectedArgument]]);
    });

    test('offers no chat text for a month of only vacation', async () => {
        await openStats({ vacationDays: [buildVacationDay()] });

        await press('Export');

        expect(screen.getByText('Calendar file (.ics)')).toBeOnTheScreen();
        expect(screen.queryByText('Text for a chat')).toBeNull();
    });

    test('says when the month has nothing to export', async () => {
        await openStats({});

        await press('Export');

        expect(screen.getByText('Nothing to export in March 2027')).toBeOnTheScreen();
    });

    test('shows an error when sharing fails', async () => {
        const app = await openStats();
        app.services.sharing.setFailing(true);

        await press('Export');
        await press(/^Attendance record/);

        expect(screen.getByText(/^That could not be shared/)).toBeOnTheScreen();
    });
});
