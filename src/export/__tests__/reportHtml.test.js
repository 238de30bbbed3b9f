import { buildClockIn, buildShift, buildVacationDay } from '../../../dev/testing/factories';
import { toLocalDate } from '../../domain/dates';
import { setLanguage } from '../../i18n';
import { buildReportHtml } from '../reportHtml';

function buildReport(input) {
    const defaults = { shifts: [], clockIns: [], vacationDays: [], displayName: 'Salma', monthKey: '2027-03' };
    return buildReportHtml({ ...defaults, now: toLocalDate('2027-04-05'), ...input });
}

function listElements(source, tagName) {
    return source.match(new RegExp(`<${tagName}\\b.*?</${tagName}>`, 'gs')) ?? [];
}

function listTexts(source, tagName) {
    const removeTags = (element) => element.replace(/<[^>]*>/g, '');
    return listElements(source, tagName).map((element) => removeTags(element).replace(/\s+/g, ' ').trim());
}

function listRows(input) {
    const [tableBody] = listElements(buildReport(input), 'tbody');
    return listElements(tableBody, 'tr').map((row) => listTexts(row, 'td'));
}

afterEach(() => setLanguage('en'));

test('is marked as self-recorded', () => {
    expect(listTexts(buildReport(), 'header')).toEqual(['Attendance record Salma · March 2027 Self-recorded']);
});

test('has a row for each date of the month', () => {
    expect(listRows()).toHaveLength(31);
});

test('flags only the edited time', () => {
    const clockIns = [buildClockIn({ time: '07:52' }), buildClockIn({ slot: 'evening', time: '20:10', manual: true })];

    expect(listRows({ shifts: [buildShift()], clockIns })).toContainEqual([
        'Wed 10 Mar',
        'Day 08:00–20:00 · Surgery',
        '07:52',
        '20:10 Edited',
    ]);
});

test('marks a missed slot', () => {
    const rows = listRows({ shifts: [buildShift()], clockIns: [buildClockIn()] });

    expect(rows).toContainEqual(['Wed 10 Mar', expect.any(String), '08:00', 'Missed']);
});

test('marks a vacation day and its cancelled shift', () => {
    const rows = listRows({ shifts: [buildShift({ status: 'cancelled' })], vacationDays: [buildVacationDay()] });

    expect(rows).toContainEqual(['Wed 10 Mar', expect.stringMatching(/^Vacation ?Day 08:00–20:00 Cancelled$/), '', '']);
});

test("adds the next month's morning that closes the last Night", () => {
    const shifts = [buildShift({ date: '2027-03-31', type: 'night' })];

    const rows = listRows({ shifts, clockIns: [buildClockIn({ date: '2027-04-01', time: '08:05' })] });

    expect(rows.at(-1)).toEqual(['Thu 1 Apr', '', '08:05 end of Night shift', '']);
});

test("shows the month's figures without the adjacent days", () => {
    const report = buildReport({
        shifts: [buildShift(), buildShift({ date: '2027-04-01' })],
        clockIns: [buildClockIn(), buildClockIn({ date: '2027-02-28' })],
        vacationDays: [buildVacationDay({ date: '2027-03-20' }), buildVacationDay({ date: '2027-02-28' })],
    });

    expect(listTexts(report, 'dd')).toEqual(['1', '12 h', '1 of 2', '1', '50%', '1']);
});

test("escapes the user's name and department", () => {
    const report = buildReport({ displayName: '<i>A & B</i>', shifts: [buildShift({ department: '<img src="x">' })] });

    expect(listElements(report, 'bdi')).toEqual([
        '<bdi>&lt;i&gt;A &amp; B&lt;/i&gt;</bdi>',
        '<bdi>&lt;img src=&quot;x&quot;&gt;</bdi>',
    ]);
});

test('omits notes', () => {
    const report = buildReport({
        shifts: [buildShift({ note: 'Private' })],
        vacationDays: [buildVacationDay({ note: 'Private' })],
    });

    expect(report).not.toContain('Private');
});

test('is right to left in Arabic', () => {
    setLanguage('ar');

    const report = buildReport();

    expect(report).toContain('<html lang="ar" dir="rtl">');
    expect(listTexts(report, 'h1')).toEqual(['سجل الحضور']);
});
