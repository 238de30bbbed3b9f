import { getAttendanceDate, groupActiveShiftsByDate } from './attendance';
import { groupByDate, listDatesInRange } from './dates';
import { groupBy } from './collections';
import { findOverlappingShift } from './shifts';

/**
 * Returns a `Map` from each date of `range` to `{ shifts, isVacation, clockInCount, hasOverlap }`, without cancelled
 * shifts. The records must include the day before the range and the day after it.
 */
export function buildDaySummaries({ shifts, clockIns, vacationDays }, range) {
    const shiftsByDate = groupActiveShiftsByDate(shifts);
    const vacationDaysByDate = groupByDate(vacationDays);
    const clockInsByDate = groupBy(clockIns, (clockIn) => getAttendanceDate(clockIn, shiftsByDate));

    return new Map(
        listDatesInRange(range).map((date) => {
            const dayShifts = shiftsByDate.get(date) ?? [];
            const summary = {
                shifts: dayShifts,
                isVacation: vacationDaysByDate.has(date),
                clockInCount: clockInsByDate.get(date)?.length ?? 0,
                hasOverlap: dayShifts.some((shift) => findOverlappingShift(shift, shifts)),
            };
            return [date, summary];
        }),
    );
}
