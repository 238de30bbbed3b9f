import {
    findClockIn,
    findEndedShift,
    getAttendanceRate,
    getAttendanceTotals,
    getSlotKey,
    groupActiveShiftsByDate,
} from '../domain/attendance';
import { addDaysToDate, getMonthRange, groupByDate, isDateInRange, listDatesInRange, toDateKey } from '../domain/dates';
import { CLOCK_IN_SLOTS } from '../domain/recordSchemas';
import { sortShifts } from '../domain/shifts';
import { getMonthlyStats } from '../domain/stats';

/**
 * Returns the month's figures, and a row `{ date, shifts, isVacation, slots }` for each of its dates. The records must
 * include the day before the month and the day after it.
 */
export function buildReportData({ shifts, clockIns, vacationDays, monthKey, now }) {
    const range = getMonthRange(monthKey);
    const attendanceInput = { shifts, clockIns, vacationDays, ...range, today: toDateKey(now) };
    const attendance = { ...getAttendanceTotals(attendanceInput), ...getAttendanceRate(attendanceInput) };
    const missedKeys = new Set(attendance.missedSlots.map(getSlotKey));
    const shiftsByDate = groupByDate(sortShifts(shifts));
    const activeShiftsByDate = groupActiveShiftsByDate(shifts);
    const vacationDates = vacationDays.map(({ date }) => date).filter((date) => isDateInRange(date, range));

    function buildSlot(date, slot) {
        const clockIn = findClockIn(clockIns, { date, slot });
        return {
            clockIn,
            endedShift: clockIn && findEndedShift(clockIn, activeShiftsByDate),
            isMissed: missedKeys.has(getSlotKey({ date, slot })),
        };
    }

    const rows = listDatesInRange(range).map((date) => ({
        date,
        shifts: shiftsByDate.get(date) ?? [],
        isVacation: vacationDates.includes(date),
        slots: CLOCK_IN_SLOTS.map((slot) => buildSlot(date, slot)),
    }));

    // The morning that closes the month's last night is in the month's figures, so it has a row too.
    const nextDate = addDaysToDate(range.endDate, 1);
    const closingSlot = buildSlot(nextDate, 'morning');
    if (closingSlot.endedShift || closingSlot.isMissed) {
        rows.push({ date: nextDate, shifts: [], isVacation: false, slots: [closingSlot, {}] });
    }

    return { stats: getMonthlyStats(shifts, monthKey, now), attendance, vacationDayCount: vacationDates.length, rows };
}
