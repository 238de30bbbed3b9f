import { act, screen } from '@testing-library/react-native';

import { press, typeText } from '../../../../dev/testing/interactions';
import { buildWorkbook } from '../../../../dev/testing/rosterFiles';
import {
    chooseFile,
    importFile,
    listSavedShifts,
    openImport,
    reopenImport,
} from '../../../../dev/testing/rosterImport';

const GRID = 'Name,1,2,3\nDr. salma hassan,D,N,off\nOmar Farid,N,,DW';
const ARABIC_GRID = 'الاسم,1,2,3\nسلمى حسن,نهار,,\nعمر فريد,,سهر,';
const TEXT_LABEL = 'Or paste a message or a table';

function buildSheet(label) {
    return [
        ['Name', 1, 2, 3],
        ['Salma Hassan', label],
    ];
}

describe('source', () => {
    test('stays on the first step when the picker is cancelled', async () => {
        await openImport();

        await press('Choose a file');

        expect(screen.getByText('Your month from one file')).toBeOnTheScreen();
        expect(screen.queryByText('That file was not imported')).toBeNull();
    });

    test.each([
        ['roster.pdf', '%PDF', /^A PDF cannot be imported/],
        ['roster.csv', Uint8Array.of(0xe3, 0xe4), /not UTF-8/],
    ])('says what to do instead of %s', async (fileName, content, message) => {
        await chooseFile(await openImport(), content, fileName);

        expect(screen.getByText(message)).toBeOnTheScreen();
    });

    test('imports typed text', async () => {
        const app = await openImport();

        await typeText(TEXT_LABEL, 'Mon 15/3 night');
        await press('Find my shifts');
        await press('Add 1 shift');

        expect(listSavedShifts(app)).toEqual(['03-15 night']);
    });

    test('keeps pasted text for correction', async () => {
        const app = await openImport();
        app.services.files.setClipboardText('15/3 night');

        await press('Paste from clipboard');
        await press('Pasted text, Change');

        expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('15/3 night');
    });

    test('explains an empty clipboard', async () => {
        await openImport();

        await press('Paste from clipboard');

        expect(screen.getByText(/^There is no text to paste/)).toBeOnTheScreen();
    });

    test('asks before discarding typed text', async () => {
        await openImport();
        await typeText(TEXT_LABEL, '15/3 night');

        await press('Close');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('returns from the preview on the back button', async () => {
        const app = await importFile(GRID);

        await act(async () => app.services.backButton.press());

        expect(screen.getByLabelText('Choose a file')).toBeOnTheScreen();
    });

    test('explains a file without shifts', async () => {
        await importFile('Item,Price\nGloves,ten');

        expect(screen.getByText('No shifts found')).toBeOnTheScreen();
    });
});

describe('name', () => {
    test('saves only the shifts of the profile name', async () => {
        const app = await importFile(GRID);

        await press('Add 2 shifts');

        expect(listSavedShifts(app)).toEqual(['03-01 day', '03-02 night']);
    });

    test('asks once, and remembers the answer after a restart', async () => {
        const app = await importFile(ARABIC_GRID);
        await press('سلمى حسن', 'radio');

        await app.restart();
        await reopenImport();
        await chooseFile(app, ARABIC_GRID.replace('سلمى', 'د. سلمي'));

        expect(screen.getByLabelText('Your name in it, سلمي حسن')).toBeOnTheScreen();
    });

    test('changes a name that was found', async () => {
        const app = await importFile(GRID);

        await press(/^Your name in it/);
        await press('Omar Farid', 'radio');
        await press('Add 2 shifts');

        expect(listSavedShifts(app)).toEqual(['03-01 night', '03-03 dayWork']);
    });

    test('searches a long list of names', async () => {
        await importFile(['Name,1,2,3', ...[...'ABCDEFGHIJ'].map((letter) => `Intern ${letter},D,,`)].join('\n'));

        await typeText('Search names', 'intern j');

        expect(screen.getAllByLabelText(/^Intern/).map((row) => row.props['accessibilityLabel'])).toEqual(['Intern J']);
    });

    test('adds the shifts of a similar name once it is ticked', async () => {
        const app = await importFile('Date,Night\n1/3,Salma Hassan\n2/3,Salma H.');

        await press(/^Salma H\., A name like yours/, 'checkbox');
        await press('Add 2 shifts');

        expect(listSavedShifts(app)).toEqual(['03-01 night', '03-02 night']);
    });
});

describe('sheet', () => {
    const WORKBOOK = buildWorkbook({ March: buildSheet('D'), April: buildSheet('N') });

    test('asks when several sheets have shifts', async () => {
        const app = await openImport();
        await chooseFile(app, WORKBOOK, 'roster.xlsx');

        await press('April, April 2027 · 1 shift in all');
        await press('Add 1 shift');

        expect(listSavedShifts(app)).toEqual(['04-01 night']);
    });

    test('changes the sheet from the preview', async () => {
        await chooseFile(await openImport(), WORKBOOK, 'roster.xlsx');
        await press(/^April/);

        await press('Sheet, April');
        await press(/^March/, 'radio');

        expect(screen.getByLabelText('Mon 1 Mar, Day, 08:00–20:00')).toBeChecked();
    });

    test('opens the only sheet that has shifts', async () => {
        const workbook = buildWorkbook({ Notes: [['Read me']], Rota: buildSheet('D') });

        await chooseFile(await openImport(), workbook, 'roster.xlsx');

        expect(screen.getByLabelText('Sheet, Rota')).toBeOnTheScreen();
    });
});

describe('month', () => {
    test('opens the Calendar at the month of the title', async () => {
        await importFile(`Surgery, April 2027\n${GRID}`);

        await press('Add 2 shifts');

        expect(screen.getByLabelText('Friday 2 April, Night')).toBeOnTheScreen();
    });

    test('moves day numbers to the chosen month', async () => {
        const app = await importFile(GRID);

        await press('Month, March 2027');
        await press('May 2027', 'radio');
        await press('Add 2 shifts');

        expect(listSavedShifts(app)).toEqual(['05-01 day', '05-02 night']);
    });

    test('warns when the chosen month differs from the title', async () => {
        await importFile(`April 2027\n${GRID}`);

        await press('Month, April 2027');
        await press('May 2027', 'radio');

        expect(screen.getByText(/^The roster’s title says April 2027/)).toBeOnTheScreen();
    });

    test('says that dates were read month first', async () => {
        await importFile('3/14 D\n3/15 N');

        expect(screen.getByText(/only make sense month first/)).toBeOnTheScreen();
    });

    test('shows the year of a date in another year', async () => {
        await importFile('1/3/2027 D\n2/3/2027 D\n3/3/2026 N');

        expect(screen.getByText('3 Mar 2026')).toBeOnTheScreen();
    });
});
