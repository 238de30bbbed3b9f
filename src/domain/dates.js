// A date is a local 'YYYY-MM-DD' key, a month key is 'YYYY-MM' and a time is 'HH:mm'. All three sort as strings.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfWeek } from 'date-fns/startOfWeek';

import { groupBy } from './collections';

export const DAYS_PER_WEEK = 7;
export const FIRST_DAYS_OF_WEEK = ['saturday', 'sunday', 'monday'];

const WEEKDAY_INDEXES = { sunday: 0, monday: 1, saturday: 6 };

export function toDateKey(instant) {
    return formatISO(instant, { representation: 'date' });
}

export function toTimeKey(instant) {
    return lightFormat(instant, 'HH:mm');
}

export function getMonthKey(date) {
    return date.slice(0, 7);
}

/** Returns the local `Date` of `time` on `date`. The default is noon because a summer-time change can skip 00:00. */
export function toLocalDate(date, time = '12:00') {
    const [year, month, day] = date.split('-').map(Number);
    const [hours, minutes] = time.split(':').map(Number);
    return new Date(year, month - 1, day, hours, minutes);
}

export function addDaysToDate(date, dayCount) {
    return toDateKey(addDays(toLocalDate(date), dayCount));
}

export function addMonthsToDate(date, monthCount) {
    return toDateKey(addMonths(toLocalDate(date), monthCount));
}

export function addMonthsToMonthKey(monthKey, monthCount) {
    return getMonthKey(addMonthsToDate(`${monthKey}-01`, monthCount));
}

/** Returns 0 for equal dates and a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
    return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/** A range includes both `startDate` and `endDate`. */
export function countDaysInRange({ startDate, endDate }) {
    return countDaysBetween(startDate, endDate) + 1;
}

export function listDatesInRange(range) {
    return Array.from({ length: Math.max(countDaysInRange(range), 0) }, (_, index) =>
        addDaysToDate(range.startDate, index),
    );
}

export function isDateInRange(date, { startDate, endDate }) {
    return startDate <= date && date <= endDate;
}

export function expandRange({ startDate, endDate }, dayCount) {
    return { startDate: addDaysToDate(startDate, -dayCount), endDate: addDaysToDate(endDate, dayCount) };
}

export function getDayRange(date) {
    return { startDate: date, endDate: date };
}

export function getWeekRange(date, firstDayOfWeek) {
    const startDate = toDateKey(startOfWeek(toLocalDate(date), { weekStartsOn: WEEKDAY_INDEXES[firstDayOfWeek] }));
    return { startDate, endDate: addDaysToDate(startDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(monthKey) {
    const startDate = `${monthKey}-01`;
    return { startDate, endDate: toDateKey(endOfMonth(toLocalDate(startDate))) };
}

/** Returns the month as rows of seven dates, with `null` in the cells that belong to an adjacent month. */
export function getMonthWeeks(monthKey, firstDayOfWeek) {
    const monthRange = getMonthRange(monthKey);
    const leadingCount = countDaysBetween(
        getWeekRange(monthRange.startDate, firstDayOfWeek).startDate,
        monthRange.startDate,
    );
    const cells = [...Array(leadingCount).fill(null), ...listDatesInRange(monthRange)];
    return Array.from({ length: Math.ceil(cells.length / DAYS_PER_WEEK) }, (_, rowIndex) =>
        Array.from(
            { length: DAYS_PER_WEEK },
            (_, columnIndex) => cells[rowIndex * DAYS_PER_WEEK + columnIndex] ?? null,
        ),
    );
}

export function groupByDate(records) {
    return groupBy(records, (record) => record.date);
}
