import fc from 'fast-check';

import { addDaysToDate } from '../dates';
import { getDefaultInternshipStart, getInternshipYear, getInternshipYearRange, moveStartToYear } from '../internship';

const dateArbitrary = fc.integer({ min: 0, max: 3000 }).map((dayCount) => addDaysToDate('2024-01-01', dayCount));

test.each([
    ['2027-02-28', 1],
    ['2027-03-01', 1],
    ['2028-02-29', 1],
    ['2028-03-01', 2],
    ['2030-01-01', 2],
])('puts %s in year %i of an internship that starts on 2027-03-01', (date, expectedYear) => {
    expect(getInternshipYear(date, '2027-03-01')).toBe(expectedYear);
});

test('includes the leap day in the range of its year', () => {
    expect(getInternshipYearRange(1, '2027-03-01')).toEqual({ startDate: '2027-03-01', endDate: '2028-02-29' });
});

test('starts year 2 on the day after year 1 ends', () => {
    fc.assert(
        fc.property(dateArbitrary, (start) => {
            expect(getInternshipYearRange(2, start).startDate).toBe(
                addDaysToDate(getInternshipYearRange(1, start).endDate, 1),
            );
        }),
    );
});

test.each([
    ['2027-02-28', '2026-03-01'],
    ['2027-03-01', '2027-03-01'],
    ['2027-12-31', '2027-03-01'],
])('presets the start date on %s to %s', (today, expectedStart) => {
    expect(getDefaultInternshipStart(today)).toBe(expectedStart);
});

describe('moveStartToYear', () => {
    test.each([
        ['2027-03-01', 2, '2026-03-01'],
        ['2026-03-01', 1, '2027-03-01'],
        ['2027-03-01', 1, '2027-03-01'],
        ['2024-03-01', 1, '2027-03-01'],
        ['2027-09-01', 2, '2025-09-01'],
    ])('moves %s for year %i to %s', (start, year, expectedStart) => {
        expect(moveStartToYear(start, year, '2027-03-10')).toBe(expectedStart);
    });

    test('always puts today in the requested year', () => {
        fc.assert(
            fc.property(dateArbitrary, dateArbitrary, fc.constantFrom(1, 2), (start, today, year) => {
                expect(getInternshipYear(today, moveStartToYear(start, year, today))).toBe(year);
            }),
        );
    });
});
