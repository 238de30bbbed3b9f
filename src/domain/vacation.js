import { sortByKey } from './collections';
import { addDaysToDate, countDaysInRange, listDatesInRange } from './dates';
import { INTERNSHIP_YEARS, getInternshipYear } from './internship';
import { isActiveShift, listShiftDates } from './shifts';

export const MAX_VACATION_RANGE_DAYS = 90;

/** The year comes from the current `internshipStart`, because a record's stored `internshipYear` can be stale. */
export function countDaysInYear(days, internshipYear, internshipStart) {
    return days.filter(({ date }) => getInternshipYear(date, internshipStart) === internshipYear).length;
}

/** Nothing carries over between years, and `remainingCount` is negative beyond the allowance. */
export function getVacationBalance(profile, vacationDays, internshipYear) {
    const allowance = profile.vacationAllowance[`year${internshipYear}`];
    const usedCount = countDaysInYear(vacationDays, internshipYear, profile.internshipStart);
    return { allowance, usedCount, remainingCount: allowance - usedCount };
}

/** Returns `[{ startDate, endDate, note, days }]` in date order: one entry per run of consecutive days with one note. */
export function groupVacationEntries(vacationDays) {
    const entries = [];
    for (const day of sortByKey(vacationDays, ({ date }) => date)) {
        const lastEntry = entries.at(-1);
        if (lastEntry?.note === day.note && addDaysToDate(lastEntry.endDate, 1) === day.date) {
            lastEntry.endDate = day.date;
            lastEntry.days.push(day);
        } else {
            entries.push({ startDate: day.date, endDate: day.date, note: day.note, days: [day] });
        }
    }
    return entries;
}

/** Returns 'endsBeforeStart', 'beforeInternship' or 'tooLong', or `null` for a range that can be saved. */
export function getVacationRangeError(range, internshipStart) {
    if (range.endDate < range.startDate) {
        return 'endsBeforeStart';
    }
    if (range.startDate < internshipStart) {
        return 'beforeInternship';
    }
    return countDaysInRange(range) > MAX_VACATION_RANGE_DAYS ? 'tooLong' : null;
}

/** A cancelled shift is on no date. */
export function isShiftOnDates(shift, dates) {
    return isActiveShift(shift) && listShiftDates(shift).some((date) => dates.includes(date));
}

/**
 * Returns what saving `range` would do. `vacationDays` must exclude the entry that is being edited. `takenDays` are
 * the saved days in the range, `availableDates` the others, and `chargedDates` those not in `excludedDates`.
 * `balances` has the new balance of each year that is charged, with its `internshipYear` and `chargedCount`.
 */
export function previewVacation({ range, excludedDates = [], vacationDays, profile }) {
    const dates = listDatesInRange(range);
    const takenDays = vacationDays.filter((day) => dates.includes(day.date));
    const availableDates = dates.filter((date) => !takenDays.some((day) => day.date === date));
    const chargedDates = availableDates.filter((date) => !excludedDates.includes(date));
    const chargedDays = chargedDates.map((date) => ({ date }));
    const balances = INTERNSHIP_YEARS.map((internshipYear) => ({
        internshipYear,
        chargedCount: countDaysInYear(chargedDays, internshipYear, profile.internshipStart),
        ...getVacationBalance(profile, [...vacationDays, ...chargedDays], internshipYear),
    })).filter(({ chargedCount }) => chargedCount > 0);
    return { takenDays, availableDates, chargedDates, balances };
}
