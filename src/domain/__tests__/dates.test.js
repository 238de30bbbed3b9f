import fc from 'fast-check';

import {
    FIRST_DAYS_OF_WEEK,
    addDaysToDate,
    addMonthsToMonthKey,
    countDaysBetween,
    getMonthRange,
    getMonthWeeks,
    getWeekRange,
    listDatesInRange,
} from '../dates';
import { toWesternDigits } from '../digits';

test('puts Friday 5 and Saturday 6 March in two weeks when weeks start on Saturday', () => {
    expect(getWeekRange('2027-03-05', 'saturday')).toEqual({ startDate: '2027-02-27', endDate: '2027-03-05' });
    expect(getWeekRange('2027-03-06', 'saturday')).toEqual({ startDate: '2027-03-06', endDate: '2027-03-12' });
});

test.each(['2027-03-05', '2027-03-06'])('puts %s in the week of 1 March when weeks start on Monday', (date) => {
    expect(getWeekRange(date, 'monday')).toEqual({ startDate: '2027-03-01', endDate: '2027-03-07' });
});

test('lists each date of April once, although 30 April has no 00:00 in Cairo', () => {
    const dayNumbers = getMonthWeeks('2027-04', 'saturday')
        .flat()
        .filter(Boolean)
        .map((date) => Number(date.slice(8)));

    expect(dayNumbers).toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
});

test('places the first of the month under its weekday', () => {
    expect(getMonthWeeks('2027-01', 'saturday')[0]).toEqual([null, null, null, null, null, null, '2027-01-01']);
});

test('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
});

test('lists no dates for a range that ends before it starts', () => {
    expect(listDatesInRange({ startDate: '2027-03-05', endDate: '2027-03-01' })).toEqual([]);
});

test('countDaysBetween inverts addDaysToDate', () => {
    fc.assert(
        fc.property(fc.integer({ min: -2000, max: 2000 }), (dayCount) => {
            expect(countDaysBetween('2027-04-30', addDaysToDate('2027-04-30', dayCount))).toBe(dayCount);
        }),
    );
});

test('every month grid holds exactly the dates of its month', () => {
    fc.assert(
        fc.property(fc.nat(120), fc.constantFrom(...FIRST_DAYS_OF_WEEK), (monthCount, firstDayOfWeek) => {
            const monthKey = addMonthsToMonthKey('2024-01', monthCount);

            const dates = getMonthWeeks(monthKey, firstDayOfWeek).flat().filter(Boolean);

            expect(dates).toEqual(listDatesInRange(getMonthRange(monthKey)));
        }),
    );
});

test('reads both sets of Arabic-Indic digits', () => {
    expect(toWesternDigits('٠١٢٣٤٥٦٧٨٩ ۰۱۹')).toBe('0123456789 019');
});
