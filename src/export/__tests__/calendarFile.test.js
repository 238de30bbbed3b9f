import ICAL from 'ical.js';

import { buildShift, buildVacationDay } from '../../../dev/testing/factories';
import { setLanguage } from '../../i18n';
import { buildCalendarFile } from '../calendarFile';

function buildFile(input) {
    return buildCalendarFile({ shifts: [], vacationDays: [], now: new Date('2027-03-10T10:00:00Z'), ...input });
}

function readEvents(input) {
    const calendar = new ICAL.Component(ICAL.parse(buildFile(input)));
    return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

function readIntervals(input) {
    return readEvents(input).map(({ startDate, endDate }) => [startDate.toString(), endDate.toString()]);
}

afterEach(() => setLanguage('en'));

test('ends a Night on the next morning', () => {
    const shifts = [buildShift({ date: '2027-03-31', type: 'night' })];

    expect(readIntervals({ shifts })).toEqual([['2027-03-31T18:00:00Z', '2027-04-01T06:00:00Z']]);
});

test.each([
    ['2027-04-29', ['2027-04-29T18:00:00Z', '2027-04-30T05:00:00Z']],
    ['2027-10-28', ['2027-10-28T17:00:00Z', '2027-10-29T06:00:00Z']],
])('applies the summer-time change during the Night of %s', (date, expectedInterval) => {
    expect(readIntervals({ shifts: [buildShift({ date, type: 'night' })] })).toEqual([expectedInterval]);
});

test('writes each run of vacation days as one all-day event with an exclusive end', () => {
    const vacationDays = ['2027-03-14', '2027-03-15', '2027-03-16', '2027-03-31'].map((date) =>
        buildVacationDay({ date }),
    );

    expect(readIntervals({ vacationDays })).toEqual([
        ['2027-03-14', '2027-03-17'],
        ['2027-03-31', '2027-04-01'],
    ]);
});

test('gives an edited shift the same UID and a higher SEQUENCE in a later export', () => {
    const shift = buildShift();

    const [firstEvent] = readEvents({ shifts: [shift] });
    const [laterEvent] = readEvents({
        shifts: [{ ...shift, date: '2027-03-12' }],
        now: new Date('2027-03-10T10:05:00Z'),
    });

    expect(laterEvent.uid).toBe(firstEvent.uid);
    expect(laterEvent.sequence).toBeGreaterThan(firstEvent.sequence);
});

test('omits cancelled shifts', () => {
    expect(readEvents({ shifts: [buildShift({ status: 'cancelled' })] })).toEqual([]);
});

test('omits notes', () => {
    const file = buildFile({
        shifts: [buildShift({ note: 'Private' })],
        vacationDays: [buildVacationDay({ note: 'Private' })],
    });

    expect(file).not.toContain('Private');
});

test('keeps a department with iCalendar syntax as text', () => {
    const department = 'ICU; 2, a\\b\nEND:VEVENT';

    const events = readEvents({ shifts: [buildShift({ department })] });

    expect(events.map(({ summary }) => summary)).toEqual([`Day shift · ${department}`]);
});

test('keeps an Arabic summary intact across folded lines', () => {
    setLanguage('ar');
    const department = 'رعاية جراحة القلب والصدر للأطفال';

    const [event] = readEvents({ shifts: [buildShift({ type: 'night', department })] });

    expect(event.summary).toBe(`وردية ليل · ${department}`);
});
