import { parseRoster } from '../parseRoster';

// 1 March 2027 is a Monday.
function parseLines(...lines) {
    return parseRoster(
        lines.map((line) => line.split('|')),
        { monthKey: '2027-03' },
    );
}

function listShifts({ entries }) {
    return entries.map(({ name, date, type }) => `${name} ${date.slice(5)} ${type}`);
}

describe('people by days', () => {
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
});

describe('dates by shifts', () => {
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
});

describe('shift list', () => {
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
});

describe('message', () => {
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
        ['~2/3 night~', 'struckThrough'],
        ['2/3 ~night~', 'struckThrough'],
        ['2/3', 'missingLabel'],
        ['2-4 March night', 'severalDates'],
        ['2/3 - 4/3 night', 'severalDates'],
        ['2/3 to 4/3 night', 'severalDates'],
        ['31/4 night', 'impossibleDate'],
        ['Mon 2/3 night', 'weekdayMismatch'],
    ])('reports "%s" as %s', (line, reason) => {
        expect(parseLines(line)).toMatchObject({ entries: [], unparsedRows: [{ text: line, reason }] });
    });
});
