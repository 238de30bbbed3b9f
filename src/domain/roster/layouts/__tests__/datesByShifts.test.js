import { listShifts, parseLines } from './parseLines';

test('reads columns of people when one is ليلى, whose name is spelt like the label of a night', () => {
    const roster = parseLines('التاريخ|ليلى|منى', '1/3|نهار|سهر', '2/3|راحة|نهار');

    expect(listShifts(roster)).toEqual(['ليلى 03-01 day', 'منى 03-01 night', 'منى 03-02 day']);
});

test('reads Arabic headers, dates and lists of names', () => {
    const roster = parseLines(
        'اليوم|نبطشية (8 ص - 8 م)|سهر',
        'الإثنين ٠١-٠٣-٢٠٢٧|منى عادل، علي نبيل|هدى',
        'الثلاثاء 02-03-2027||د/ مني عادل\nهدى',
    );

    expect(listShifts(roster)).toEqual([
        'منى عادل 03-01 day',
        'علي نبيل 03-01 day',
        'هدى 03-01 night',
        'منى عادل 03-02 night',
        'هدى 03-02 night',
    ]);
});

test('keeps a crossed-out name apart from its person', () => {
    const roster = parseLines('Date|Night', '1/3|Mona ❌', '2/3|Mona');

    expect(listShifts(roster)).toEqual(['Mona ❌ 03-01 night', 'Mona 03-02 night']);
});

test('tells a weekday column headed "Day" from the Day shift', () => {
    const roster = parseLines('Day|Date|Day|Night|Notes', 'Mon|1|Mona|Ali|Holiday');

    expect(listShifts(roster)).toEqual(['Mona 03-01 day', 'Ali 03-01 night']);
});

test('checks the date against a separate weekday column', () => {
    const roster = parseLines('Weekday|Date|Night', 'Sun|1/3|Mona');

    expect(roster.unparsedRows).toMatchObject([{ name: 'Mona', reason: 'weekdayMismatch' }]);
});

test('gives tables that are side by side their own dates', () => {
    const roster = parseLines('Date|Day|Night||Date|Day|Night', '1/3|Mona|||16/3||Mona', '2/3||Ali');

    expect(listShifts(roster)).toEqual(['Mona 03-01 day', 'Ali 03-02 night', 'Mona 03-16 night']);
});

test('reads headers that are only hours', () => {
    const roster = parseLines('Date|8-14|8-20|20-8', '1/3|Mona|Ali|Hoda');

    expect(listShifts(roster)).toEqual(['Mona 03-01 dayWork', 'Ali 03-01 day', 'Hoda 03-01 night']);
});

test('continues merged header and date cells', () => {
    const roster = parseLines('Date|Night|', '1/3|Mona|Ali', '|Hoda|', '2/3||');

    expect(listShifts(roster)).toEqual(['Mona 03-01 night', 'Ali 03-01 night', 'Hoda 03-01 night']);
});

test('reports a row whose date is missing from the sequence', () => {
    const roster = parseLines('Date|Night', '1/3|Mona', '|Ali', '3/3|Hoda');

    expect(roster.unparsedRows).toEqual([{ text: 'Ali', name: null, reason: 'missingDate' }]);
});

test('reads names under headers that contain the word "shift" when one is ليلى', () => {
    const roster = parseLines('التاريخ|نبطشية نهار|نبطشية ليل', '1/3|ليلى|علي', '2/3|منى|هدى');

    expect(listShifts(roster)).toEqual(['ليلى 03-01 day', 'علي 03-01 night', 'منى 03-02 day', 'هدى 03-02 night']);
});

test('reads names under headers that contain the word "shift" beside a column of doctors', () => {
    const roster = parseLines('Date|Day shift|Night shift|Senior doctor', '1/3|Mona|Ali|Hany');

    expect(listShifts(roster)).toEqual(['Mona 03-01 day', 'Ali 03-01 night', 'Hany 03-01 null']);
});

test('reads names under a header that contains the word "shift"', () => {
    expect(listShifts(parseLines('Date|Night shift', '1/3|Mona'))).toEqual(['Mona 03-01 night']);
});

test('reads labels from the cells when the columns are people', () => {
    const roster = parseLines('Date|Mona|Ali', '1/3|D|off', '2/3||N');

    expect(listShifts(roster)).toEqual(['Mona 03-01 day', 'Ali 03-02 night']);
});

test('continues the day numbers of weekly tables into the next month', () => {
    const roster = parseLines('Date|Night', '29|Mona', '30|Ali', 'Date|Night', '31|Mona', '1|Ali', '2|Nour');

    expect(listShifts(roster).slice(2)).toEqual(['Mona 03-31 night', 'Ali 04-01 night', 'Nour 04-02 night']);
});
