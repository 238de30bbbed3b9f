import { screen } from '@testing-library/react-native';

import { buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { pickValue, press, pressDays, typeText } from '../../../../dev/testing/interactions';
import { listVacationDates, openVacationTab } from '../../../../dev/testing/vacationSteps';

async function openEditor(options) {
    const app = await openVacationTab(options);
    await press('Add days');
    return app;
}

async function selectThreeDays(options) {
    const app = await openEditor(options);
    await pressDays('2027-03-15', '2027-03-17');
    return app;
}

async function pickRange(startDate, endDate) {
    await pickValue(/^First day/, startDate);
    await pickValue(/^Last day/, endDate);
}

test('shows 7 days remaining after a three-day range is saved offline', async () => {
    const app = await selectThreeDays();
    await app.setOnline(false);

    await press('Save 3 days');

    expect(screen.getByLabelText(/^7 days remaining, Used 3, Allowance 10/)).toBeOnTheScreen();
});

test('does not save an unticked date', async () => {
    const app = await selectThreeDays();
    await press('Tue 16 Mar', 'checkbox');

    await press('Save 2 days');

    expect(listVacationDates(app)).toEqual(['2027-03-15', '2027-03-17']);
});

test('asks for a date when all are unticked', async () => {
    await openEditor();
    await pressDays('2027-03-15');

    await press('Mon 15 Mar', 'checkbox');

    expect(screen.getByText('Tick at least one day.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('previews two days in each year across the year end', async () => {
    await openEditor();

    await pickRange('2028-02-28', '2028-03-02');

    expect(screen.getByLabelText('Year 1 · 2 days, New balance 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Year 2 · 2 days, New balance 8')).toBeOnTheScreen();
});

test('returns to the year of the saved days', async () => {
    await openEditor();
    await pickValue(/^First day/, '2028-04-03');

    await press('Save 1 day');

    expect(screen.getByRole('radio', { name: 'Year 2' })).toBeChecked();
});

test('names a taken date and does not charge it twice', async () => {
    await selectThreeDays({ vacationDays: [buildVacationDay({ date: '2027-03-16' })] });

    expect(screen.getByText('Already taken, and not counted twice: 16 Mar.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Year 1 · 2 days, New balance 7')).toBeOnTheScreen();
});

test('asks before closing with a range selected', async () => {
    await selectThreeDays();

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('refuses a note over 200 characters', async () => {
    const app = await selectThreeDays();
    await typeText('Note (optional)', 'a'.repeat(201));

    await press('Save 3 days');

    expect(screen.getByText('Keep the note to 200 characters.')).toBeOnTheScreen();
    expect(listVacationDates(app)).toEqual([]);
});

test.each([
    ['2027-02-27', '2027-03-02', 'Your internship starts on 1 Mar 2027. Choose days from then on.'],
    ['2027-03-15', '2027-03-14', 'The last day is before the first day. Change one of them.'],
    ['2027-03-01', '2027-05-30', 'This is longer than 90 days. Choose a shorter range.'],
])('refuses %s to %s and keeps the note', async (startDate, endDate, expectedMessage) => {
    await openEditor();
    await typeText('Note (optional)', 'Aswan');

    await pickRange(startDate, endDate);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Aswan');
});

describe('12 days with an allowance of 10', () => {
    beforeEach(async () => {
        await openEditor();
        await pressDays('2027-03-15', '2027-03-26');
    });

    test('are warned about', () => {
        expect(
            screen.getByText('This is 2 days over your allowance for year 1. You can still save.'),
        ).toBeOnTheScreen();
    });

    test('leave a bold balance with a minus sign', async () => {
        await press('Save 12 days');

        expect(screen.getByText('\u22122')).toHaveStyle({ fontFamily: 'Newsreader_700Bold' });
    });
});

describe('shifts on the days', () => {
    const shifts = [buildShift({ date: '2027-03-14', type: 'night' }), buildShift({ date: '2027-03-16' })];

    async function pressSave() {
        const app = await selectThreeDays({ shifts });
        await press('Save 3 days');
        return app;
    }

    function listCancelledDates(app) {
        const cancelledShifts = app.listSyncedRecords('shifts').filter((shift) => shift.status === 'cancelled');
        return cancelledShifts.map((shift) => shift.date).sort();
    }

    test('include the night that runs into the first day', async () => {
        await selectThreeDays({ shifts });

        expect(screen.getByText(/^Night shift on Sun 14 Mar, 20:00–08:00/)).toBeOnTheScreen();
    });

    test('are cancelled in the same save', async () => {
        const app = await pressSave();

        await press('Save and cancel 2 shifts');

        expect(listCancelledDates(app)).toEqual(['2027-03-14', '2027-03-16']);
        expect(listVacationDates(app)).toHaveLength(3);
    });

    test('are cancelled only when ticked', async () => {
        const app = await pressSave();
        await press(/^Sun 14 Mar, Night/, 'checkbox');

        await press('Save and cancel 1 shift');

        expect(listCancelledDates(app)).toEqual(['2027-03-16']);
    });

    test('can be kept', async () => {
        const app = await pressSave();

        await press('Save and keep my shifts');

        expect(listCancelledDates(app)).toEqual([]);
        expect(listVacationDates(app)).toHaveLength(3);
    });

    test('are restored by the Undo that removes the days', async () => {
        const app = await pressSave();
        await press('Save and cancel 2 shifts');

        await press('Undo');

        expect(listCancelledDates(app)).toEqual([]);
        expect(listVacationDates(app)).toEqual([]);
    });

    test('leave the days unsaved when the user keeps editing', async () => {
        const app = await pressSave();

        await press('Keep editing');

        expect(screen.getByLabelText('Save 3 days')).toBeOnTheScreen();
        expect(listVacationDates(app)).toEqual([]);
    });
});
