import fc from 'fast-check';

import { buildClockIn, buildShift, buildVacationDay } from '../../../dev/testing/factories';
import { getAttendanceRate, getAttendanceTotals } from '../attendance';
import { FIRST_DAYS_OF_WEEK, addDaysToDate, expandRange, getDayRange, getWeekRange, isDateInRange } from '../dates';
import { CLOCK_IN_SLOTS } from '../recordSchemas';

const WEEK = getWeekRange('2027-03-06', 'saturday');
const NEXT_WEEK = getWeekRange('2027-03-13', 'saturday');
const NO_RECORDS = { shifts: [], clockIns: [], vacationDays: [] };

function getTotals(records, range = WEEK) {
    return getAttendanceTotals({ ...NO_RECORDS, ...records, ...range });
}

function getRate(records, today = '2027-03-20') {
    return getAttendanceRate({ ...NO_RECORDS, ...records, ...WEEK, today });
}

describe('a Night on the last day of a week, with both slots logged', () => {
    const records = {
        shifts: [buildShift({ date: '2027-03-12', type: 'night' })],
        clockIns: [
            buildClockIn({ date: '2027-03-12', slot: 'evening', time: '19:50' }),
            buildClockIn({ date: '2027-03-13', slot: 'morning', time: '08:05' }),
        ],
    };

    test('is 2 of 2 in its own week', () => {
        expect(getTotals(records)).toEqual({ loggedCount: 2, expectedCount: 2 });
    });

    test('is 0 of 0 in the next week', () => {
        expect(getTotals(records, NEXT_WEEK)).toEqual({ loggedCount: 0, expectedCount: 0 });
    });
});

describe('an 08:00–08:00 shift with both mornings logged', () => {
    const records = {
        shifts: [buildShift({ date: '2027-03-08', start: '08:00', end: '08:00' })],
        clockIns: [buildClockIn({ date: '2027-03-08' }), buildClockIn({ date: '2027-03-09' })],
    };

    test('is 2 of 2 on its start date', () => {
        expect(getTotals(records, getDayRange('2027-03-08'))).toEqual({ loggedCount: 2, expectedCount: 2 });
    });

    test('has no missed slot', () => {
        expect(getRate(records)).toMatchObject({ missedSlots: [], rate: 1 });
    });
});

describe('a Night followed by Day work, with the three slots logged', () => {
    const records = {
        shifts: [
            buildShift({ date: '2027-03-08', type: 'night' }),
            buildShift({ date: '2027-03-09', type: 'dayWork' }),
        ],
        clockIns: [
            buildClockIn({ date: '2027-03-08', slot: 'evening' }),
            buildClockIn({ date: '2027-03-09', slot: 'morning' }),
            buildClockIn({ date: '2027-03-09', slot: 'evening' }),
        ],
    };

    test('is 3 of 4', () => {
        expect(getTotals(records)).toEqual({ loggedCount: 3, expectedCount: 4 });
    });

    test('counts the shared morning towards the Day work', () => {
        expect(getTotals(records, getDayRange('2027-03-09')).loggedCount).toBe(2);
    });

    test('has three due slots and none missed', () => {
        expect(getRate(records)).toEqual({ loggedSlotCount: 3, dueSlotCount: 3, missedSlots: [], rate: 1 });
    });
});

describe('a past shift on a vacation day', () => {
    const records = { shifts: [buildShift()], vacationDays: [buildVacationDay()] };

    test('expects no clock-in', () => {
        expect(getTotals(records).expectedCount).toBe(0);
    });

    test('has no missed slot and no rate', () => {
        expect(getRate(records)).toMatchObject({ missedSlots: [], rate: null });
    });
});

test('expects 2 clock-ins for two shifts on one date', () => {
    const shifts = [buildShift({ type: 'dayWork' }), buildShift({ type: 'night' })];

    expect(getTotals({ shifts }).expectedCount).toBe(2);
});

test('counts a clock-in on a date without a shift', () => {
    expect(getTotals({ clockIns: [buildClockIn()] })).toEqual({ loggedCount: 1, expectedCount: 0 });
});

test('keeps a morning clock-in on its own date after a cancelled Night', () => {
    const shifts = [buildShift({ date: '2027-03-12', type: 'night', status: 'cancelled' })];
    const clockIns = [buildClockIn({ date: '2027-03-13' })];

    expect(getTotals({ shifts, clockIns })).toEqual({ loggedCount: 0, expectedCount: 0 });
    expect(getTotals({ shifts, clockIns }, NEXT_WEEK).loggedCount).toBe(1);
});

test("does not count today's unlogged slot as missed", () => {
    const records = { shifts: [buildShift()], clockIns: [buildClockIn({ slot: 'morning' })] };

    expect(getRate(records, '2027-03-10')).toMatchObject({ missedSlots: [], rate: 1 });
});

test("lists a past Night's closing slot as missed, with the shift's end time", () => {
    const records = { shifts: [buildShift({ type: 'night' })], clockIns: [buildClockIn({ slot: 'evening' })] };

    expect(getRate(records)).toMatchObject({
        missedSlots: [{ date: '2027-03-11', slot: 'morning', time: '08:00' }],
        rate: 0.5,
    });
});

test('leaves a clock-in outside the due slots out of the rate', () => {
    const records = { shifts: [buildShift()], clockIns: [buildClockIn({ date: '2027-03-07' })] };

    expect(getRate(records).rate).toBe(0);
});

describe('properties', () => {
    // The dates span the summer-time change of 30 April.
    const dateArbitrary = fc.integer({ min: 0, max: 40 }).map((dayCount) => addDaysToDate('2027-04-08', dayCount));
    const timeArbitrary = fc.constantFrom('00:00', '08:00', '12:00', '14:00', '20:00');
    const statusArbitrary = fc.constantFrom('scheduled', 'scheduled', 'cancelled');
    const shiftFields = { date: dateArbitrary, start: timeArbitrary, end: timeArbitrary, status: statusArbitrary };
    const clockInFields = { date: dateArbitrary, slot: fc.constantFrom(...CLOCK_IN_SLOTS) };
    const recordsArbitrary = fc.record({
        shifts: fc.array(fc.record(shiftFields).map(buildShift), { maxLength: 40, size: 'max' }),
        clockIns: fc.uniqueArray(fc.record(clockInFields).map(buildClockIn), {
            selector: ({ id }) => id,
            maxLength: 60,
            size: 'max',
        }),
        vacationDays: fc.uniqueArray(dateArbitrary).map((dates) => dates.map((date) => buildVacationDay({ date }))),
    });

    /** Keeps what a screen selects for `range`: its records and those of one day on each side. */
    function selectAroundRange(records, range) {
        const isSelected = ({ date }) => isDateInRange(date, expandRange(range, 1));
        return Object.fromEntries(Object.entries(records).map(([name, list]) => [name, list.filter(isSelected)]));
    }

    test("the weeks of a range add up to the range's totals", () => {
        fc.assert(
            fc.property(recordsArbitrary, fc.constantFrom(...FIRST_DAYS_OF_WEEK), (records, firstDayOfWeek) => {
                const dates = ['2027-04-14', '2027-04-21', '2027-04-28', '2027-05-05'];
                const weeks = dates.map((date) => getWeekRange(date, firstDayOfWeek));
                const weekTotals = weeks.map((week) => getTotals(selectAroundRange(records, week), week));
                const sumField = (field) => weekTotals.reduce((sum, totals) => sum + totals[field], 0);

                expect(getTotals(records, { startDate: weeks[0].startDate, endDate: weeks.at(-1).endDate })).toEqual({
                    loggedCount: sumField('loggedCount'),
                    expectedCount: sumField('expectedCount'),
                });
            }),
        );
    });

    test('a range that holds every record counts each clock-in once', () => {
        fc.assert(
            fc.property(recordsArbitrary, (records) => {
                const totals = getTotals(records, { startDate: '2027-04-01', endDate: '2027-05-31' });

                expect(totals.loggedCount).toBe(records.clockIns.length);
            }),
        );
    });
});
