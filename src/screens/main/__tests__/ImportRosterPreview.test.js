import { screen } from '@testing-library/react-native';

import { buildShift, buildVacationDay } from '../../../../dev/testing/factories';
import { press } from '../../../../dev/testing/interactions';
import { chooseFile, importFile, listSavedShifts, reopenImport } from '../../../../dev/testing/rosterImport';

const MESSAGE = '10/3 D\n11/3 N';

describe('saving', () => {
    test('leaves out an unticked shift', async () => {
        const app = await importFile(MESSAGE);

        await press(/^Wed 10 Mar/, 'checkbox');
        await press('Add 1 shift');

        expect(listSavedShifts(app)).toEqual(['03-11 night']);
    });

    test('disables saving when nothing is ticked', async () => {
        await importFile('10/3 D');

        await press(/^Wed 10 Mar/, 'checkbox');

        expect(screen.getByLabelText('No shifts ticked')).toBeDisabled();
    });

    test('takes the whole batch back with one Undo', async () => {
        const app = await importFile(MESSAGE);
        await press('Add 2 shifts');

        await press('Undo');

        expect(listSavedShifts(app)).toEqual([]);
    });

    test('offers nothing to add on a second import', async () => {
        const app = await importFile(MESSAGE);
        await press('Add 2 shifts');

        await reopenImport();
        await chooseFile(app, MESSAGE);

        expect(screen.getByLabelText('Already added: 2')).toBeOnTheScreen();
        expect(screen.queryByLabelText(/^Add \d/)).toBeNull();
    });

    test('keeps the preview when the save fails', async () => {
        const app = await importFile(MESSAGE);
        app.services.storage.failWrites(true);

        await press('Add 2 shifts');

        expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Add 2 shifts')).toBeOnTheScreen();
    });

    test('imports offline', async () => {
        await importFile(MESSAGE, { isOnline: false });

        await press('Add 2 shifts');

        expect(screen.getByLabelText('Thursday 11 March, Night')).toBeOnTheScreen();
    });

    test('imports in Arabic', async () => {
        const app = await importFile('١٠/٣ نهاري\n١١/٣ سهر', { deviceLanguage: 'ar' });

        await press('إضافة ورديتين');

        expect(listSavedShifts(app)).toEqual(['03-10 day', '03-11 night']);
    });
});

describe('clashes', () => {
    const CLASH_LABEL = /^Wed 10 Mar · Day, Clashes with your Day work .* Tick to replace it/;
    const importOverDayWork = () => importFile(MESSAGE, { shifts: [buildShift({ type: 'dayWork' })] });

    test('skips a clash that is not ticked', async () => {
        const app = await importOverDayWork();

        await press('Add 1 shift');

        expect(listSavedShifts(app)).toEqual(['03-10 dayWork', '03-11 night']);
    });

    test('replaces the saved shift when the clash is ticked', async () => {
        const app = await importOverDayWork();

        await press(CLASH_LABEL, 'checkbox');
        await press('Add 2 shifts');

        expect(listSavedShifts(app)).toEqual(['03-10 day', '03-11 night']);
    });

    test('restores the replaced shift on Undo', async () => {
        const app = await importOverDayWork();
        await press(CLASH_LABEL, 'checkbox');
        await press('Add 2 shifts');

        await press('Undo');

        expect(listSavedShifts(app)).toEqual(['03-10 dayWork']);
    });

    test('shows the new times when the roster changes those of a saved shift', async () => {
        await importFile('10/3 Day 09:00-21:00', { shifts: [buildShift()] });

        expect(screen.getByText('Wed 10 Mar · Day · 09:00–21:00')).toBeOnTheScreen();
    });

    test('saves one of two overlapping shifts of the roster', async () => {
        const app = await importFile('10/3 D\n10/3 DW');

        await press(/Overlaps Day .* in this roster/, 'checkbox');
        await press('Add 1 shift');

        expect(listSavedShifts(app)).toEqual(['03-10 dayWork']);
    });

    test('leaves a shift on a vacation day unticked', async () => {
        await importFile(MESSAGE, { vacationDays: [buildVacationDay()] });

        expect(screen.getByLabelText(/Falls on your vacation/)).not.toBeChecked();
    });
});

describe('unknown labels', () => {
    const LABELLED_MESSAGE = '10/3 ER\n12/3 er';

    test('asks once for all days of a label', async () => {
        const app = await importFile(LABELLED_MESSAGE);

        await press('Wed 10 Mar, Fri 12 Mar, The roster says “ER”, Choose type');
        await press('Night', 'radio');
        await press('Add 2 shifts');

        expect(listSavedShifts(app)).toEqual(['03-10 night', '03-12 night']);
    });

    test('remembers "Not a shift" after a restart', async () => {
        const app = await importFile(LABELLED_MESSAGE);
        await press(/Choose type$/);
        await press('Not a shift', 'radio');

        await app.restart();
        await reopenImport();
        await chooseFile(app, '20/3 ER');

        expect(screen.getByLabelText('Sat 20 Mar, The roster says “ER”, Not a shift')).toBeOnTheScreen();
    });

    test('changes a remembered label', async () => {
        const app = await importFile('10/3 ER', { preferences: { rosterLabelTypes: { er: 'night' } } });

        await press(/The roster says “ER”, Night$/);
        await press('Day work', 'radio');
        await press('Add 1 shift');

        expect(listSavedShifts(app)).toEqual(['03-10 dayWork']);
    });
});

describe('unread lines', () => {
    test('names the true weekday of a contradicted date', async () => {
        await importFile(`${MESSAGE}\nMon 12/3 D`);

        expect(screen.getByText('The weekday does not match: 12 Mar 2027 is a Friday.')).toBeOnTheScreen();
    });

    test('omits the unread rows of other people', async () => {
        await importFile('Name,Date,Shift\nSalma Hassan,10/3,D\nOmar Farid,32/3,N');

        expect(screen.getByLabelText('Need a look: 0')).toBeOnTheScreen();
    });

    test('keeps an impossible date visible among greetings', async () => {
        await importFile(`one\ntwo\nthree\nfour\n${MESSAGE}\n32/3 N`);

        expect(screen.getByText('This date does not exist.')).toBeOnTheScreen();
    });

    test('expands a long list', async () => {
        await importFile(`${MESSAGE}\none\ntwo\nthree\nfour\nfive`);

        await press('Show all 5');

        expect(screen.getByText('five')).toBeOnTheScreen();
    });
});
