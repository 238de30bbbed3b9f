import { listShifts, parseLines } from './parseLines';

test.each([
    'Tue 2/3 night',
    'Night: 2nd of March',
    '• *Tue 2 Mar* - Night 🌙',
    '3. Tue 2/3 N',
    'Tuesday (2/3), night shift',
    '2-3 night',
    'Night 2-3-2027',
    'Tue 2 N',
    '2 - N',
    'يوم التلات ٢/٣ نايت',
    '[27/02/2027, 21:15] Dr Hany: 2/3 night',
])('reads "%s"', (line) => {
    expect(listShifts(parseLines(line))).toEqual(['null 03-02 night']);
});

test('reads several shifts on one line', () => {
    expect(listShifts(parseLines('1/3 D, 2/3 N'))).toEqual(['null 03-01 day', 'null 03-02 night']);
});

test('puts day numbers in the month of the heading above them', () => {
    const roster = parseLines('March', '28 night', 'شهر ٤:', '2 night', '31/3 day');

    expect(listShifts(roster)).toEqual(['null 03-28 night', 'null 04-02 night', 'null 03-31 day']);
});

test('does not take a sentence with "may" for a heading', () => {
    expect(listShifts(parseLines('1 day', 'you may swap the next one', '2 night'))).toContain('null 03-02 night');
});

test('keeps the spelling of an unknown label', () => {
    expect(parseLines('2/3 - Labour Ward').entries).toMatchObject([{ type: null, label: 'Labour Ward' }]);
});

test.each([
    ['thanks everyone', 'missingDate'],
    ['3 interns are away', 'missingDate'],
    ['Night 8-8', 'missingDate'],
    ['• صباحي من ٨-٢', 'missingDate'],
    ['2. Day: 9-9', 'missingDate'],
    ['~2/3 night~', 'cancelled'],
    ['2/3 ~night~', 'cancelled'],
    ['2/3', 'missingLabel'],
    ['2-4 March night', 'severalDates'],
    ['نايت ٥/٧/١٢', 'severalDates'],
    ['2/3 - 4/3 night', 'severalDates'],
    ['2/3 to 4/3 night', 'severalDates'],
    ['31/4 night', 'impossibleDate'],
    ['Mon 2/3 night', 'weekdayMismatch'],
])('reports "%s" as %s', (line, reason) => {
    expect(parseLines(line)).toMatchObject({ entries: [], unparsedRows: [{ text: line, reason }] });
});
