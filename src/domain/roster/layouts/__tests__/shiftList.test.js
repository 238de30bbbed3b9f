import { listShifts, parseLines } from './parseLines';

test('does not take the name ليلى for the label of a night', () => {
    const roster = parseLines('الاسم|التاريخ|الوردية', 'ليلى|1/3|نهار');

    expect(listShifts(roster)).toEqual(['ليلى 03-01 day']);
});

test('reads the columns in any order', () => {
    const roster = parseLines('SHIFT|Notes|DATE|Intern name', 'Night|swap|2/3/2027|Mona', 'Off||3/3/2027|Mona');

    expect(listShifts(roster)).toEqual(['Mona 03-02 night']);
});

test('reads lists that are side by side', () => {
    const roster = parseLines('Name|Date|Shift|Name|Date|Shift', 'Mona|1/3|D|Ali|16/3|N');

    expect(listShifts(roster)).toEqual(['Mona 03-01 day', 'Ali 03-16 night']);
});

test('gives a null name when there is no name column', () => {
    expect(listShifts(parseLines('Date|Shift|Department', '2/3|Night|ER'))).toEqual(['null 03-02 night']);
});

test('finds a name column with an unknown header', () => {
    expect(listShifts(parseLines('Who|Date|Shift', 'Mona|2/3|N'))).toEqual(['Mona 03-02 night']);
});

test('takes the hours from start and end columns', () => {
    const roster = parseLines('Name|Date|Shift|Start|End', 'Mona|2/3|On call|21:00|09:00');

    expect(roster.entries).toMatchObject([{ type: 'night', hours: { start: '21:00', end: '09:00' } }]);
});

test('reads rows that were copied without their header', () => {
    expect(listShifts(parseLines('Mona|1/3|D', 'Ali|2/3|N'))).toEqual(['Mona 03-01 day', 'Ali 03-02 night']);
});

test('reports a row without a name', () => {
    expect(parseLines('Name|Date|Shift', '|1/3|Day').unparsedRows).toMatchObject([{ reason: 'missingName' }]);
});

test('reports a row without a date under its name', () => {
    expect(parseLines('Name|Date|Shift', 'Ali|1/3|D', 'Mona|soon|N').unparsedRows).toEqual([
        { text: 'Mona, soon, N', name: 'Mona', reason: 'missingDate' },
    ]);
});

test.each(['Cancelled', 'ملغى', 'ملغاة'])('reports a row whose status is "%s"', (status) => {
    const roster = parseLines('Name|Date|Shift|Status', `Mona|2/3|Night|${status}`);

    expect(roster).toMatchObject({ entries: [], unparsedRows: [{ reason: 'cancelled' }] });
});

test('reads a second numbered shift column', () => {
    const roster = parseLines('Name|Date|Shift 1|Shift 2', 'Mona|2/3|DW|N', 'Ali|3/3|D|');

    expect(listShifts(roster)).toEqual(['Mona 03-02 dayWork', 'Mona 03-02 night', 'Ali 03-03 day']);
});
