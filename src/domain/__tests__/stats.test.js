import fc from 'fast-check';

import { buildShift } from '../../../dev/testing/factories';
import { addDaysToDate, toLocalDate } from '../dates';
import { SHIFT_TYPES } from '../shifts';
import { getMonthlyStats } from '../stats';

const NOW = toLocalDate('2027-03-10', '12:00');

test('excludes a cancelled shift from the total, the breakdown and the hours', () => {
    const shifts = [
        buildShift({ date: '2027-03-01' }),
        buildShift({ date: '2027-03-02' }),
        buildShift({ date: '2027-03-03', type: 'night' }),
        buildShift({ date: '2027-03-05', type: 'dayWork', status: 'cancelled' }),
    ];

    expect(getMonthlyStats(shifts, '2027-03', NOW)).toMatchObject({
        totalCount: 3,
        totalHours: 36,
        countByType: { day: 2, night: 1, dayWork: 0 },
        hoursByType: { day: 24, night: 12, dayWork: 0 },
    });
});

test('counts a Night on 31 March in March alone', () => {
    const shifts = [buildShift({ date: '2027-03-31', type: 'night' })];

    expect(getMonthlyStats(shifts, '2027-03', NOW).totalCount).toBe(1);
    expect(getMonthlyStats(shifts, '2027-04', NOW).totalCount).toBe(0);
});

test.each([
    ['11:59', { completedCount: 0, upcomingCount: 1 }],
    ['12:00', { completedCount: 1, upcomingCount: 0 }],
])('counts a shift that ends at 12:00 at %s as %j', (time, expectedCounts) => {
    const stats = getMonthlyStats([buildShift({ end: '12:00' })], '2027-03', toLocalDate('2027-03-10', time));

    expect(stats).toMatchObject(expectedCounts);
});

describe('properties', () => {
    const dateArbitrary = fc.integer({ min: 0, max: 40 }).map((dayCount) => addDaysToDate('2027-03-27', dayCount));
    const shiftArbitrary = fc.record({
        date: dateArbitrary,
        type: fc.constantFrom(...SHIFT_TYPES),
        status: fc.constantFrom('scheduled', 'completed', 'cancelled'),
    });
    const statsArbitrary = fc
        .tuple(fc.array(shiftArbitrary.map(buildShift), { maxLength: 40, size: 'max' }), dateArbitrary)
        .map(([shifts, today]) => getMonthlyStats(shifts, '2027-04', toLocalDate(today)));

    test('completedCount plus upcomingCount equals totalCount', () => {
        fc.assert(
            fc.property(statsArbitrary, ({ completedCount, upcomingCount, totalCount }) => {
                expect(completedCount + upcomingCount).toBe(totalCount);
            }),
        );
    });

    test('the counts by type add up to totalCount', () => {
        fc.assert(
            fc.property(statsArbitrary, ({ countByType: { day, night, dayWork }, totalCount }) => {
                expect(day + night + dayWork).toBe(totalCount);
            }),
        );
    });
});
