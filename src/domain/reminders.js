import { subMinutes } from 'date-fns/subMinutes';

import { getClosingSlot, getOpeningSlot, getSlotKey } from './attendance';
import { getShiftInterval, isActiveShift } from './shifts';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_REMINDER_COUNT = 60;

function takeSoonestReminders(reminders, now) {
    return reminders
        .filter((reminder) => reminder.triggerAt > now)
        .sort((a, b) => a.triggerAt - b.triggerAt)
        .slice(0, MAX_REMINDER_COUNT);
}

export function planShiftReminders(shifts, now) {
    const reminders = shifts
        .filter((shift) => isActiveShift(shift) && shift.reminderMin !== null)
        .map((shift) => ({
            kind: 'shift',
            shiftId: shift.id,
            shift,
            triggerAt: subMinutes(getShiftInterval(shift).start, shift.reminderMin),
        }));
    return takeSoonestReminders(reminders, now);
}

function listClockInReminders(shift) {
    const { start, end } = getShiftInterval(shift);
    return [
        { kind: 'shiftStart', shiftId: shift.id, shift, triggerAt: start, ...getOpeningSlot(shift) },
        { kind: 'shiftEnd', shiftId: shift.id, shift, triggerAt: end, ...getClosingSlot(shift) },
    ];
}

/** Plans one reminder at each shift's start and end, unless that slot is logged or the shift is on a vacation day. */
export function planClockInReminders({ shifts, clockIns, vacationDays }, now) {
    const loggedSlotKeys = new Set(clockIns.map(getSlotKey));
    const vacationDates = new Set(vacationDays.map((vacationDay) => vacationDay.date));

    const reminders = shifts
        .filter((shift) => isActiveShift(shift) && !vacationDates.has(shift.date))
        .flatMap(listClockInReminders)
        .filter((reminder) => !loggedSlotKeys.has(getSlotKey(reminder)));
    // Back-to-back shifts share a slot and an instant, and need one fingerprint.
    const uniqueReminders = new Map(
        reminders.map((reminder) => [`${reminder.slot} ${reminder.triggerAt.getTime()}`, reminder]),
    );
    return takeSoonestReminders([...uniqueReminders.values()], now);
}

/** Returns the soonest MAX_REMINDER_COUNT reminders of both kinds together. */
export function planReminders({ shifts, clockIns, vacationDays, clockInRemindersEnabled }, now) {
    const clockInReminders = clockInRemindersEnabled
        ? planClockInReminders({ shifts, clockIns, vacationDays }, now)
        : [];
    return takeSoonestReminders([...planShiftReminders(shifts, now), ...clockInReminders], now);
}
