import fc from 'fast-check';

import { toDateKey, toLocalDate } from '../../dates';
import { detectRosterMonth, parseRoster } from '../parseRoster';

function parseDateColumn(cells, monthKey = '2027-03') {
    return parseRoster([['Name', 'Date', 'Shift'], ...cells.map((cell) => ['Mona', cell, 'D'])], { monthKey });
}

function listDates(cells, monthKey) {
    return parseDateColumn(cells, monthKey).entries.map((entry) => entry.date);
}

describe('date spellings', () => {
    test.each([
        '4/3',
        '04/03/2027',
        '4-3-27',
        '4.3.2027',
        '4\\3',
        '2027-03-04',
        '2027/3/4',
        '2027-03-04 00:00:00',
        '2027-03-04T00:00:00.000Z',
        '4/3/2027 12:00:00 AM',
        '4-Mar-27',
        '4 March 2027',
        'Thursday, March 4, 2027',
        'Mar. 4th',
        'الخميس ٤ مارس ٢٠٢٧',
        '\u200f٤\u200f/٣\u200f/٢٠٢٧',
        '۴/۳',
        4,
        new Date(Date.UTC(2027, 2, 4)),
    ])('reads %p as 4 March', (cell) => {
        expect(listDates([cell])).toEqual(['2027-03-04']);
    });

    test('puts a January date of a December roster in the next year', () => {
        expect(listDates(['31/12', '1/1'], '2027-12')).toEqual(['2027-12-31', '2028-01-01']);
    });

    test('reports a day number that the month does not have', () => {
        expect(parseDateColumn(['30'], '2027-02').unparsedRows).toMatchObject([{ reason: 'impossibleDate' }]);
    });
});

describe('day and month order', () => {
    test('reads a column month first when a date is impossible day first', () => {
        expect(parseDateColumn(['3/1/2027', '3/14/2027'])).toMatchObject({
            entries: [{ date: '2027-03-01' }, { date: '2027-03-14' }],
            isMonthFirst: true,
        });
    });

    test('reads a column month first when only that order keeps it in one month', () => {
        expect(listDates(['3/1', '3/2', '3/4'])).toEqual(['2027-03-01', '2027-03-02', '2027-03-04']);
    });

    test('reports one month-first date in a day-first column', () => {
        expect(parseDateColumn(['1/3', '2/3', '3/14'])).toMatchObject({
            entries: [{ date: '2027-03-01' }, { date: '2027-03-02' }],
            unparsedRows: [{ reason: 'impossibleDate' }],
        });
    });

    test('keeps two dates day first when both orders are plausible', () => {
        expect(listDates(['1/3', '1/4'])).toEqual(['2027-03-01', '2027-04-01']);
    });
});

describe('detectRosterMonth', () => {
    const GRID = [
        ['Name', '1', '2', '3'],
        ['Mona', 'D', 'N', ''],
    ];
    const detectMonth = (rows, { name = null, fileName = 'rota.csv' } = {}) =>
        detectRosterMonth({ name, rows }, { fileName, monthKey: '2027-03' });

    test('prefers the title', () => {
        expect(detectMonth([['Interns, May 2028'], ...GRID], { fileName: 'june.csv' })).toBe('2028-05');
    });

    test.each([
        ['جدول نبطشيات شهر ٤', '2027-04'],
        ['نبطشيات لشهر (4) 2028', '2028-04'],
        ['Roster 04/2027', '2027-04'],
        ['جدول ٢٠٢٧/٤', '2027-04'],
        ['Printed 28/2/2027', '2027-03'],
        ['دفعة 2026/2027', '2027-03'],
    ])('reads the title "%s" as %s', (title, monthKey) => {
        expect(detectMonth([[title], ...GRID])).toBe(monthKey);
    });

    test('uses the sheet name', () => {
        expect(detectMonth(GRID, { name: 'ابريل' })).toBe('2027-04');
    });

    test('uses the file name', () => {
        expect(detectMonth(GRID, { fileName: 'surgery_june.csv' })).toBe('2027-06');
    });

    test('uses the month of the written dates', () => {
        expect(detectMonth([['30/4 D'], ['1/5 N'], ['2/5 D']])).toBe('2027-05');
    });

    test('keeps the month of the title when most shifts are before a rollover', () => {
        const rows = [['April 2027'], ['Name', '30', '31', '1', '2', '3'], ['Mona', 'D', 'N', '', 'D', '']];

        expect(detectMonth(rows)).toBe('2027-04');
    });

    test('uses the next month when only its weekdays fit', () => {
        expect(detectMonth([['', 'Thu', 'Fri', 'Sat'], ...GRID])).toBe('2027-04');
    });

    test('falls back to monthKey', () => {
        expect(detectMonth(GRID)).toBe('2027-03');
    });
});

describe('properties', () => {
    const numberArbitrary = fc.integer({ min: 0, max: 33 });
    const tokenArbitrary = fc.oneof(
        fc.constantFrom('', 'Name', 'Date', 'Shift', 'Day', 'N', 'Mona', 'Mon', 'Feb', 'سهر', '8-20', 'constructor'),
        numberArbitrary.map(String),
        fc.tuple(numberArbitrary, fc.constantFrom('/', '-', '.', ' '), numberArbitrary).map((parts) => parts.join('')),
        fc.tuple(numberArbitrary, numberArbitrary, fc.nat(3000)).map((parts) => parts.join('/')),
        fc.string({ unit: 'binary' }),
    );
    const cellArbitrary = fc.oneof(
        { weight: 6, arbitrary: tokenArbitrary },
        { weight: 3, arbitrary: fc.array(tokenArbitrary, { maxLength: 3 }).map((tokens) => tokens.join(' ')) },
        { weight: 1, arbitrary: fc.oneof(fc.constant(null), fc.double(), fc.boolean(), fc.date()) },
    );
    const headerArbitrary = fc.constantFrom(
        [],
        ['Name', 'Date', 'Shift'],
        ['Date', 'Day', 'Night'],
        ['Name', '28', '29', '30', '31', '1'],
    );
    const rowsArbitrary = fc
        .tuple(headerArbitrary, fc.array(fc.array(cellArbitrary, { maxLength: 6 })))
        .map(([header, rows]) => [header, ...rows]);

    test('parseRoster never throws', () => {
        fc.assert(
            fc.property(rowsArbitrary, (rows) => {
                expect(() => parseRoster(rows, { monthKey: '2027-02' })).not.toThrow();
            }),
            { numRuns: 1000 },
        );
    });

    test('parseRoster never returns an impossible date', () => {
        fc.assert(
            fc.property(rowsArbitrary, (rows) => {
                const dates = parseRoster(rows, { monthKey: '2027-02' }).entries.map((entry) => entry.date);

                expect(dates.map((date) => toDateKey(toLocalDate(date)))).toEqual(dates);
            }),
            { numRuns: 1000 },
        );
    });
});
