import fc from 'fast-check';

import { buildShift } from '../../../dev/testing/factories';
import { addDaysToDate, toLocalDate } from '../dates';
import { findOverlappingShift, getShiftInterval, getShiftMinutes, getShiftStatus, getWidgetState } from '../shifts';
import { getMonthlyStats } from '../stats';

const SUMMER_TIME_EVES = { 'Africa/Cairo': '2027-04-29', 'America/Los_Angeles': '2027-03-13' };

describe('getShiftInterval', () => {
    test('ends a shift whose end equals its start 24 hours later', () => {
        const interval = getShiftInterval(buildShift({ date: '2027-05-03', start: '08:00', end: '08:00' }));

        expect(interval).toEqual({ start: new Date(2027, 4, 3, 8), end: new Date(2027, 4, 4, 8) });
    });

    test('gives 11 hours to the night on which summer time starts', () => {
        expect(getShiftMinutes(buildShift({ type: 'night', date: SUMMER_TIME_EVES[process.env.TZ] }))).toBe(11 * 60);
    });
});

test('counts a night on 31 March in March alone', () => {
    const shifts = [buildShift({ type: 'night', date: '2027-03-31' })];
    const now = toLocalDate('2027-04-02');

    expect(getMonthlyStats(shifts, '2027-03', now).totalCount).toBe(1);
    expect(getMonthlyStats(shifts, '2027-04', now).totalCount).toBe(0);
});

test.each([
    ['scheduled', 'scheduled', '19:59'],
    ['completed', 'scheduled', '20:00'],
    ['cancelled', 'cancelled', '20:00'],
])('getShiftStatus returns %s for a Day shift stored as %s at %s', (expectedStatus, status, time) => {
    const shift = buildShift({ date: '2027-03-10', status });

    expect(getShiftStatus(shift, toLocalDate('2027-03-10', time))).toBe(expectedStatus);
});

describe('findOverlappingShift', () => {
    const night = buildShift({ type: 'night', date: '2027-05-03', start: '22:00', end: '08:00' });

    test('finds the night that runs into the morning', () => {
        expect(findOverlappingShift(buildShift({ date: '2027-05-04', start: '07:00', end: '12:00' }), [night])).toBe(
            night,
        );
    });

    test('allows a shift that starts as the night ends', () => {
        expect(findOverlappingShift(buildShift({ date: '2027-05-04', type: 'dayWork' }), [night])).toBeUndefined();
    });

    test('ignores a cancelled shift', () => {
        expect(findOverlappingShift(buildShift(), [buildShift({ status: 'cancelled' })])).toBeUndefined();
    });

    test('ignores the saved version of the same shift', () => {
        expect(findOverlappingShift({ ...night, end: '09:00' }, [night])).toBeUndefined();
    });

    test('compares two unsaved shifts with each other', () => {
        const drafts = [buildShift({ id: undefined }), buildShift({ id: undefined })];

        expect(findOverlappingShift(drafts[0], drafts)).toBe(drafts[1]);
    });

    test('is symmetric', () => {
        const timeArbitrary = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);
        const dateArbitrary = fc.nat(2).map((dayCount) => addDaysToDate('2027-04-28', dayCount));
        const shiftArbitrary = fc
            .record({ date: dateArbitrary, start: timeArbitrary, end: timeArbitrary })
            .map(buildShift);

        fc.assert(
            fc.property(shiftArbitrary, shiftArbitrary, (a, b) => {
                expect(Boolean(findOverlappingShift(a, [b]))).toBe(Boolean(findOverlappingShift(b, [a])));
            }),
        );
    });
});

describe('getWidgetState', () => {
    const dayWork = buildShift({ type: 'dayWork', date: '2027-03-14' });
    const night = buildShift({ type: 'night', date: '2027-03-14' });
    const laterDay = buildShift({ type: 'day', date: '2027-03-17' });

    test.each([
        ['2027-03-14', '06:00', dayWork, night],
        ['2027-03-14', '15:00', night, laterDay],
        ['2027-03-15', '02:00', night, laterDay],
        ['2027-03-15', '08:00', null, laterDay],
        ['2027-03-17', '21:00', laterDay, null],
        ['2027-03-18', '00:01', null, null],
    ])("selects today's and the next shift on %s at %s", (date, time, todayShift, nextShift) => {
        expect(getWidgetState([laterDay, night, dayWork], toLocalDate(date, time))).toEqual({ todayShift, nextShift });
    });

    test('ignores cancelled shifts', () => {
        const state = getWidgetState([{ ...night, status: 'cancelled' }], toLocalDate('2027-03-14'));

        expect(state).toEqual({ todayShift: null, nextShift: null });
    });
});
