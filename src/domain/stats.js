import { getMonthKey } from './dates';
import { SHIFT_TYPES, getShiftMinutes, getShiftStatus, isActiveShift } from './shifts';

function sumHours(shifts) {
    return shifts.reduce((minutes, shift) => minutes + getShiftMinutes(shift), 0) / 60;
}

/** A shift counts in the month of its start date. A shift in progress counts as upcoming. */
export function getMonthlyStats(shifts, monthKey, now) {
    const monthShifts = shifts.filter((shift) => getMonthKey(shift.date) === monthKey && isActiveShift(shift));
    const countByStatus = (status) => monthShifts.filter((shift) => getShiftStatus(shift, now) === status).length;
    const mapTypes = (getValue) =>
        Object.fromEntries(
            SHIFT_TYPES.map((type) => [type, getValue(monthShifts.filter((shift) => shift.type === type))]),
        );

    return {
        totalCount: monthShifts.length,
        completedCount: countByStatus('completed'),
        upcomingCount: countByStatus('scheduled'),
        totalHours: sumHours(monthShifts),
        countByType: mapTypes((typeShifts) => typeShifts.length),
        hoursByType: mapTypes(sumHours),
    };
}
