// The functions that take a range also need the shifts and clock-ins of the day before it and the day after it.
import { addDaysToDate, groupByDate, isDateInRange, toTimeKey } from './dates';
import { getShiftEndDate, isActiveShift, isOvernight, sortShifts } from './shifts';

const EXPECTED_CLOCK_INS_PER_DATE = 2;

function startsBeforeNoon(shift) {
    return shift.start < '12:00';
}

export function getSlotKey({ date, slot }) {
    return `${date} ${slot}`;
}

export function getClockInTime(clockIn) {
    return toTimeKey(clockIn.loggedAt);
}

export function findClockIn(clockIns, { date, slot }) {
    return clockIns.find((clockIn) => clockIn.date === date && clockIn.slot === slot);
}

export function groupActiveShiftsByDate(shifts) {
    return groupByDate(sortShifts(shifts.filter(isActiveShift)));
}

export function getOpeningSlot(shift) {
    return { date: shift.date, slot: startsBeforeNoon(shift) ? 'morning' : 'evening' };
}

export function getClosingSlot(shift) {
    return { date: getShiftEndDate(shift), slot: isOvernight(shift) ? 'morning' : 'evening' };
}

/** Returns the previous date's overnight shift that a morning clock-in ends, unless it also opens a shift of its own date. */
export function findEndedShift(clockIn, shiftsByDate) {
    if (clockIn.slot !== 'morning' || shiftsByDate.get(clockIn.date)?.some(startsBeforeNoon)) {
        return undefined;
    }
    return shiftsByDate.get(addDaysToDate(clockIn.date, -1))?.find(isOvernight);
}

/** Returns the date that `clockIn` counts towards in totals and calendar ticks. */
export function getAttendanceDate(clockIn, shiftsByDate) {
    return findEndedShift(clockIn, shiftsByDate)?.date ?? clockIn.date;
}

function listDutyDays({ shifts, vacationDays, startDate, endDate }) {
    const vacationDates = new Set(vacationDays.map((vacationDay) => vacationDay.date));
    return [...groupActiveShiftsByDate(shifts)]
        .filter(([date]) => isDateInRange(date, { startDate, endDate }) && !vacationDates.has(date))
        .map(([, dayShifts]) => dayShifts);
}

export function getAttendanceTotals({ shifts, clockIns, vacationDays, startDate, endDate }) {
    const shiftsByDate = groupActiveShiftsByDate(shifts);
    const isInRange = (clockIn) => isDateInRange(getAttendanceDate(clockIn, shiftsByDate), { startDate, endDate });
    return {
        loggedCount: clockIns.filter(isInRange).length,
        expectedCount: EXPECTED_CLOCK_INS_PER_DATE * listDutyDays({ shifts, vacationDays, startDate, endDate }).length,
    };
}

/**
 * Compares the opening and closing slots of the range's duty days with the clock-ins. A slot that closes one shift and
 * opens the next counts once. Each missed slot is `{ date, slot, time }`, where `time` is the shift's start or end.
 * `rate` is `null` while no slot is logged or missed.
 */
export function getAttendanceRate({ shifts, clockIns, vacationDays, startDate, endDate, today }) {
    const slots = listDutyDays({ shifts, vacationDays, startDate, endDate }).flatMap((dayShifts) => [
        { ...getOpeningSlot(dayShifts[0]), time: dayShifts[0].start },
        { ...getClosingSlot(dayShifts.at(-1)), time: dayShifts.at(-1).end },
    ]);
    const uniqueSlots = [...new Map(slots.map((slot) => [getSlotKey(slot), slot])).values()];
    const loggedKeys = new Set(clockIns.map(getSlotKey));

    const loggedSlotCount = uniqueSlots.filter((slot) => loggedKeys.has(getSlotKey(slot))).length;
    const missedSlots = uniqueSlots.filter((slot) => slot.date < today && !loggedKeys.has(getSlotKey(slot)));
    const dueSlotCount = loggedSlotCount + missedSlots.length;
    return { loggedSlotCount, dueSlotCount, missedSlots, rate: dueSlotCount ? loggedSlotCount / dueSlotCount : null };
}
