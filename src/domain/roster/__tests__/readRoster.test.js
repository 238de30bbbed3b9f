import fc from 'fast-check';

import { buildWorkbook, encodeText } from '../../../../dev/testing/rosterFiles';
import { AppError } from '../../errors';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from '../limits';
import { readRosterRows, readRosterSheets } from '../readRoster';

// Hermes has no Worker, so any use of one must fail here too.
jest.mock('worker_threads', () => ({}));

const ROWS = [
    ['Name', 'Date', 'Shift'],
    ['منى', '1/3', 'Day'],
];

test.each([
    ['commas', 'Name,Date,Shift\nمنى,1/3,Day'],
    ['semicolons and a byte-order mark', '\ufeffName;Date;Shift\nمنى;1/3;Day'],
    ['tabs', 'Name\tDate\tShift\nمنى\t1/3\tDay'],
    ['mixed line ends and empty rows', 'Name,Date,Shift\r\n\r\n,,\nمنى,1/3,Day\r'],
    ['quotes and spaces', '"Name","Date","Shift"\n منى ,1/3,\u00a0Day'],
])('reads text with %s', async (_, text) => {
    expect(await readRosterRows(encodeText(text), 'rota.csv')).toEqual(ROWS);
});

test('converts the numbers, dates and times of a workbook to text', async () => {
    const bytes = buildWorkbook({ March: [[7, new Date('2027-03-01T00:00Z'), new Date('1899-12-30T20:00Z')]] });

    expect(await readRosterRows(bytes, 'ROTA.XLSX')).toEqual([['7', '2027-03-01', '20:00']]);
});

test('lists the non-empty sheets of a workbook', async () => {
    const bytes = buildWorkbook({ Notes: [['Read me']], Blank: [], March: ROWS });

    expect(await readRosterSheets(bytes, 'rota.xlsx')).toEqual([
        { name: 'Notes', rows: [['Read me']] },
        { name: 'March', rows: ROWS },
    ]);
});

test('readRosterRows takes the sheet with most cells', async () => {
    expect(await readRosterRows(buildWorkbook({ Notes: [['Read me']], March: ROWS }), 'rota.xlsx')).toEqual(ROWS);
});

test('reads a sheet of over 512 KB without a Worker', async () => {
    const bytes = buildWorkbook({ March: Array(4000).fill(ROWS[1]) });

    expect(await readRosterRows(bytes, 'rota.xlsx')).toHaveLength(4000);
});

test.each([
    ['rota.pdf', 'rosterIsPdf', () => encodeText('%PDF-1.7')],
    ['IMG_1.JPG', 'rosterIsPhoto', () => new Uint8Array(MAX_FILE_BYTES + 1)],
    ['rota.xls', 'rosterIsLegacyWorkbook', () => Uint8Array.of(0xd0, 0xcf)],
    ['rota.docx', 'rosterUnsupported', () => encodeText('PK')],
    ['empty.csv', 'rosterEmpty', () => encodeText(' \n,,\n')],
    ['empty.xlsx', 'rosterEmpty', () => new Uint8Array()],
    ['windows-1256.csv', 'rosterNotUtf8', () => Uint8Array.of(0xe3, 0xe4, 0xec)],
    ['utf-16.txt', 'rosterNotUtf8', () => Uint8Array.of(0xff, 0xfe, 0x44, 0)],
    ['truncated.xlsx', 'rosterWorkbookUnreadable', () => buildWorkbook({ March: ROWS }).slice(0, 200)],
    ['large.csv', 'rosterTooLarge', () => new Uint8Array(MAX_FILE_BYTES + 1)],
    ['packed.xlsx', 'rosterTooLarge', () => buildWorkbook({}, { 'a.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) })],
    ['long.csv', 'rosterTooManyRows', () => encodeText('1/3,D\n'.repeat(MAX_ROW_COUNT + 1))],
    ['long.xlsx', 'rosterTooManyRows', () => buildWorkbook({ March: Array(MAX_ROW_COUNT + 1).fill(['D']) })],
])('refuses %s with %s', async (fileName, code, buildBytes) => {
    await expect(readRosterRows(buildBytes(), fileName)).rejects.toMatchObject({ code });
});

test('accepts exactly MAX_ROW_COUNT rows', async () => {
    expect(await readRosterRows(encodeText('1/3,D\n'.repeat(MAX_ROW_COUNT)), 'rota.csv')).toHaveLength(MAX_ROW_COUNT);
});

test('rejects arbitrary bytes only with an AppError', async () => {
    await fc.assert(
        fc.asyncProperty(fc.uint8Array(), fc.constantFrom('a.csv', 'a.xlsx'), async (bytes, fileName) => {
            const result = await readRosterRows(bytes, fileName).catch((error) => error);

            expect(Array.isArray(result) || result instanceof AppError).toBe(true);
        }),
    );
});
