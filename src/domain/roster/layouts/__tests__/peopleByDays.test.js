import { listShifts, parseLines } from './parseLines';

test('reads the labels below a title and a weekday row', () => {
    const roster = parseLines('Surgery interns', '', 'Name|1|2|3', '|Mon|Tue|Wed', 'Mona|D|off|n', 'Ali|-|DW|');

    expect(listShifts(roster)).toEqual(['Mona 03-01 day', 'Mona 03-03 night', 'Ali 03-02 dayWork']);
    expect(roster.unparsedRows).toEqual([]);
});

test('keeps an unknown label with a null type', () => {
    expect(parseLines('Name|1|2|3', 'Mona||ICU|').entries).toEqual([
        { name: 'Mona', date: '2027-03-02', type: null, label: 'ICU', hours: null },
    ]);
});

test('finds the names beside serial numbers and totals', () => {
    const roster = parseLines('#||1|2|3|Total', '1|Mona|D|||1', '2|Ali||N||1', '|Total|1|1|0|2');

    expect(listShifts(roster).slice(0, 2)).toEqual(['Mona 03-01 day', 'Ali 03-02 night']);
});

test.each(['Mona|8-2|8-2|8-2|8-2', 'Mona|8-20|20-8|8-20|8-14', 'Dr Mona|8-2|8-8||', 'Total|3|2|3|2'])(
    'does not take the row "%s" for a header',
    (line) => {
        expect(listShifts(parseLines('Name|1|2|3|4', line, 'Ali|D|||'))).toContain('Ali 03-01 day');
    },
);

test('reads a header that repeats each date', () => {
    expect(listShifts(parseLines('Name|1/3|1/3|2/3|2/3', 'Mona|D|||N'))).toEqual([
        'Mona 03-01 day',
        'Mona 03-02 night',
    ]);
});

test('reads columns in reverse order', () => {
    expect(listShifts(parseLines('٣|٢|١|الاسم', 'سهر|راحة||منى'))).toEqual(['منى 03-03 night']);
});

test('puts the days before a rollover in the previous month', () => {
    const roster = parseLines('Name|27|28|1|2|3', 'Mona|D|||N|');

    expect(listShifts(roster)).toEqual(['Mona 02-27 day', 'Mona 03-02 night']);
});

test('reports a shift whose weekday contradicts its date', () => {
    const roster = parseLines('|Mon|Fri|Wed', 'Name|1|2|3', 'Mona|D|N|');

    expect(roster.unparsedRows).toEqual([
        { text: 'Mona, 2, N', name: 'Mona', reason: 'weekdayMismatch', conflictingDate: '2027-03-02' },
    ]);
});

test('reports a row without a name', () => {
    expect(parseLines('Name|1|2|3', 'Mona|D||', '|N||').unparsedRows).toMatchObject([{ reason: 'missingName' }]);
});

test('reports a shift under an unreadable day', () => {
    const roster = parseLines('Name|1|2|3|4?5', 'Mona||||N');

    expect(roster.unparsedRows).toMatchObject([{ name: 'Mona', reason: 'missingDate' }]);
});

test('gives stacked tables the months of their titles', () => {
    const roster = parseLines('March 2027', 'Name|1|2|3', 'Mona|D||', 'April 2027', 'Name|1|2|3', 'Mona|N||');

    expect(listShifts(roster)).toEqual(['Mona 03-01 day', 'Mona 04-01 night']);
});

test('reads the row of ليلى, whose name is spelt like the label of a night', () => {
    const roster = parseLines('الاسم|1|2|3', 'ليلى|نهار|راحة|سهر', 'منى||نهار|');

    expect(listShifts(roster)).toEqual(['ليلى 03-01 day', 'ليلى 03-03 night', 'منى 03-02 day']);
});

test('reads names from the cells when the rows are shifts', () => {
    const roster = parseLines('Shift|1/3|2/3|3/3', 'Day|Mona, Ali||', 'Night||Mona|');

    expect(listShifts(roster)).toEqual(['Mona 03-01 day', 'Ali 03-01 day', 'Mona 03-02 night']);
});

test('continues the day numbers of weekly tables into the next month', () => {
    const roster = parseLines('Name|24|25|26|27|28|29', 'Mona|D', 'Name|30|31|1|2|3|4', 'Mona|N||D');

    expect(listShifts(roster)).toEqual(['Mona 03-24 day', 'Mona 03-30 night', 'Mona 04-01 day']);
});

test('keeps two tables of the same days in one month', () => {
    const roster = parseLines('Name|1|2|3|28', 'Mona|D', 'Name|1|2|3|28', 'Ali|N');

    expect(listShifts(roster)).toEqual(['Mona 03-01 day', 'Ali 03-01 night']);
});
