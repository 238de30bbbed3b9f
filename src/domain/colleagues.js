import { groupBy } from './collections';
import { SHIFT_TYPES, listShiftDates, sortShifts } from './shifts';

export function groupShiftsByUser(shifts) {
    return groupBy(shifts, (shift) => shift.userId);
}

/**
 * Groups the colleagues on duty on `date` into `[{ key, shift, names, isFromPreviousDay }]`, one entry for those who
 * share a type, times and department. Nights that end on `date` come first, then the date's own shifts by type.
 */
export function groupColleaguesOnDuty({ members, shifts, date }) {
    const namesById = new Map(members.map((member) => [member.id, member.displayName]));
    const dutyShifts = shifts.filter((shift) => namesById.has(shift.userId) && listShiftDates(shift).includes(date));

    const getDutyKey = ({ date, type, start, end, department }) => [date, type, start, end, department].join(' ');
    const entries = [...groupBy(sortShifts(dutyShifts), getDutyKey)].map(([key, sameShifts]) => ({
        key,
        shift: sameShifts[0],
        names: sameShifts.map((shift) => namesById.get(shift.userId)),
        isFromPreviousDay: sameShifts[0].date !== date,
    }));

    const getRank = (entry) => (entry.isFromPreviousDay ? -1 : SHIFT_TYPES.indexOf(entry.shift.type));
    return {
        entries: entries.sort((a, b) => getRank(a) - getRank(b)),
        colleagueCount: groupShiftsByUser(dutyShifts).size,
    };
}
