import { screen } from '@testing-library/react-native';

import { buildShift, buildVacationDay, buildVacationDays } from '../../../../dev/testing/factories';
import { pickValue, press, pressDays, typeText } from '../../../../dev/testing/interactions';
import { listVacationDates, openVacationTab } from '../../../../dev/testing/vacationSteps';

test('shows the full allowance and the empty state without days off', async () => {
    await openVacationTab();

    expect(
        screen.getByLabelText('10 days remaining, Used 0, Allowance 10, 1 Mar 2027 – 29 Feb 2028'),
    ).toBeOnTheScreen();
    expect(screen.getByText('No days off in year 1')).toBeOnTheScreen();
});

test('opens on the year that contains today', async () => {
    await openVacationTab({ profile: { internshipStart: '2026-03-01' } });

    expect(screen.getByRole('radio', { name: 'Year 2' })).toBeChecked();
});

test('shows the balance of the other year', async () => {
    await openVacationTab({
        profile: { vacationAllowance: { year1: 10, year2: 30 } },
        vacationDays: [buildVacationDay()],
    });

    await press('Year 2', 'radio');

    expect(screen.getByLabelText(/^30 days remaining, Used 0, Allowance 30/)).toBeOnTheScreen();
});

test('lists consecutive days with one note as one entry', async () => {
    await openVacationTab({ vacationDays: buildVacationDays('2027-03-23', '2027-03-25', { note: 'Wedding' }) });

    expect(screen.getByLabelText('23–25 March, Wedding, 3 days')).toBeOnTheScreen();
});

test('lists a past day under Taken', async () => {
    await openVacationTab({ vacationDays: [buildVacationDay({ date: '2027-03-02' })] });

    expect(screen.getByText('Taken')).toBeOnTheScreen();
    expect(screen.queryByText('Upcoming')).not.toBeOnTheScreen();
});

test('shows how many days of an entry across both years belong to the visible one', async () => {
    await openVacationTab({ vacationDays: buildVacationDays('2028-02-28', '2028-03-02') });

    expect(screen.getByText('2 of 4 days')).toBeOnTheScreen();
});

test('shows a refused record under its row', async () => {
    const app = await openVacationTab();
    app.backend.refuseWrites(true);
    await press('Add days');
    await pressDays('2027-03-15');

    await press('Save 1 day');

    expect(screen.getByText('Saved on this phone, but the server did not accept it.')).toBeOnTheScreen();
});

describe('a saved entry', () => {
    async function openEntry(options) {
        const vacationDays = buildVacationDays('2027-03-23', '2027-03-25', { note: 'Wedding' });
        const app = await openVacationTab({ vacationDays, ...options });
        await press(/^23–25 March/);
        return app;
    }

    test('is moved to other dates', async () => {
        const app = await openEntry();
        await pickValue(/^First day/, '2027-03-25');
        await pickValue(/^Last day/, '2027-03-26');

        await press('Save 2 days');

        expect(listVacationDates(app)).toEqual(['2027-03-25', '2027-03-26']);
    });

    test('takes a new note without asking again about a kept shift', async () => {
        await openEntry({ shifts: [buildShift({ date: '2027-03-24' })] });
        await typeText('Note (optional)', 'Aswan');

        await press('Save 3 days');

        expect(screen.getByLabelText('23–25 March, Aswan, 3 days')).toBeOnTheScreen();
    });

    test('closes without a question when unchanged', async () => {
        await openEntry();

        await press('Close');

        expect(screen.getByLabelText(/^7 days remaining/)).toBeOnTheScreen();
    });

    test('is removed after a confirmation', async () => {
        const app = await openEntry();
        await press('Remove');

        await press('Remove vacation');

        expect(listVacationDates(app)).toEqual([]);
    });

    test('returns with its note after Undo', async () => {
        await openEntry();
        await press('Remove');
        await press('Remove vacation');

        await press('Undo');

        expect(screen.getByLabelText('23–25 March, Wedding, 3 days')).toBeOnTheScreen();
    });
});

test('opens Add days on the current month when the internship runs past 24 months', async () => {
    await openVacationTab({ profile: { internshipStart: '2025-03-01' } });

    await press('Add days');

    expect(screen.getByText('March 2027')).toBeOnTheScreen();
});
