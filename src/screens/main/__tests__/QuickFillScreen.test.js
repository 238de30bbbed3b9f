import { screen } from '@testing-library/react-native';

import { buildRotationBlock, buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { press, pressDays } from '../../../../dev/testing/interactions';
import { listShiftSummaries, openQuickFill } from '../../../../dev/testing/quickFillSteps';
import { t } from '../../../i18n';

test('disables Save until a day is pressed', async () => {
    await openQuickFill();

    expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('writes nothing before Save', async () => {
    const app = await openQuickFill();

    await pressDays('2027-03-15');

    expect(screen.getByLabelText('Monday 15 March, Day, New: Day')).toBeSelected();
    expect(app.listSyncedRecords('shifts')).toEqual([]);
});

test('saves each day with the type that was picked for it', async () => {
    const app = await openQuickFill();
    await pressDays('2027-03-15');
    await press('Night', 'radio');
    await pressDays('2027-03-16');

    await press('Save 2 shifts');

    expect(listShiftSummaries(app)).toEqual(['2027-03-15 day', '2027-03-16 night']);
});

test('saves the department of the rotation and the default times and reminder', async () => {
    const app = await openQuickFill({ rotationBlocks: [buildRotationBlock({ department: 'Pediatrics' })] });
    await pressDays('2027-03-15');

    await press('Save 1 shift');

    expect(app.listSyncedRecords('shifts')).toMatchObject([
        { department: 'Pediatrics', start: '08:00', end: '20:00', reminderMin: 60 },
    ]);
});

test('clears a day on the second press', async () => {
    await openQuickFill();

    await pressDays('2027-03-15', '2027-03-15');

    expect(screen.getByLabelText('Monday 15 March')).not.toBeSelected();
});

test('reverts only the last step', async () => {
    await openQuickFill();
    await pressDays('2027-03-15', '2027-03-16');

    await press('Undo the last step');

    expect(screen.getByLabelText('Monday 15 March, Day, New: Day')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday 16 March')).toBeOnTheScreen();
});

test('does not clear a saved shift, and says where to change it', async () => {
    await openQuickFill({ shifts: [buildShift({ date: '2027-03-15' })] });

    await pressDays('2027-03-15');

    expect(screen.getByLabelText('Monday 15 March, Day, Saved')).not.toBeSelected();
    expect(screen.getByText('Already saved. To change it, open the day in the Calendar.')).toBeOnTheScreen();
});

test('opens the Calendar on the filled month', async () => {
    await openQuickFill();
    await press('Next month');
    await pressDays('2027-04-05');

    await press('Save 1 shift');

    expect(screen.getByLabelText('Monday 5 April, Day')).toBeOnTheScreen();
});

test('removes the whole batch with one Undo', async () => {
    const app = await openQuickFill();
    await pressDays('2027-03-15', '2027-03-16');
    await press('Save 2 shifts');

    await press('Undo');

    expect(app.listSyncedRecords('shifts')).toEqual([]);
});

test('offers reminders after the first save', async () => {
    await openQuickFill({ notifications: { permission: 'undetermined' } });
    await pressDays('2027-03-15');

    await press('Save 1 shift');

    expect(screen.getByText(t('reminders.offer.title'))).toBeOnTheScreen();
});

test('keeps the days when storage fails', async () => {
    const app = await openQuickFill();
    await pressDays('2027-03-15');
    app.services.storage.failWrites(true);

    await press('Save 1 shift');

    expect(screen.getByText('Not saved. Free some space on your phone and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save 1 shift')).toBeEnabled();
});

test('asks before closing with unsaved days', async () => {
    await openQuickFill();
    await pressDays('2027-03-15');

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a day that overlaps a saved shift', () => {
    const options = { shifts: [buildShift({ date: '2027-03-15', type: 'dayWork' })] };

    test('is flagged on its cell and explained', async () => {
        await openQuickFill(options);

        await pressDays('2027-03-15');

        expect(screen.getByLabelText(/^Monday 15 March.*Clashes and will not be saved/)).toBeOnTheScreen();
        expect(
            screen.getByText('Day on Mon 15 Mar clashes with your Day work shift on Mon 15 Mar, 08:00–14:00.'),
        ).toBeOnTheScreen();
    });

    test('is left out of the save', async () => {
        const app = await openQuickFill(options);
        await pressDays('2027-03-15', '2027-03-16');

        await press('Save 1 shift');

        expect(listShiftSummaries(app)).toEqual(['2027-03-15 dayWork', '2027-03-16 day']);
        expect(screen.getByText('1 shift saved · 1 clash left out')).toBeOnTheScreen();
    });

    test('is cleared from the notice', async () => {
        await openQuickFill(options);
        await pressDays('2027-03-15');

        await press('Clear the clashing days');

        expect(screen.getByLabelText('Monday 15 March, Day work, Saved')).toBeOnTheScreen();
    });
});

test('flags a shift on a vacation day and still counts it', async () => {
    await openQuickFill({ vacationDays: [buildVacationDay({ date: '2027-03-15' })] });

    await pressDays('2027-03-15');

    expect(screen.getByLabelText(/^Monday 15 March.*Falls on a vacation day/)).toBeOnTheScreen();
    expect(screen.getByText('1 shift falls on your vacation.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save 1 shift')).toBeEnabled();
});

describe('Import with unsaved days', () => {
    async function pressImport() {
        const app = await openQuickFill();
        await pressDays('2027-03-15');
        await press('Import');
        return app;
    }

    test('saves them when asked to', async () => {
        const app = await pressImport();

        await press('Save, then import');

        expect(listShiftSummaries(app)).toEqual(['2027-03-15 day']);
    });

    test('leaves without saving when they are discarded', async () => {
        const app = await pressImport();

        await press('Discard, then import');

        expect(screen.queryByLabelText('Repeat')).not.toBeOnTheScreen();
        expect(listShiftSummaries(app)).toEqual([]);
    });

    test('keeps them when the dialog is cancelled', async () => {
        await pressImport();

        await press('Cancel');

        expect(screen.getByLabelText('Save 1 shift')).toBeOnTheScreen();
    });
});
