// A draft is the `{ date, type }` of a shift that has been tapped in Quick fill and not yet saved.
import { sortByKey } from './collections';
import { addDaysToDate, groupByDate, isDateInRange, listDatesInRange } from './dates';
import { getDepartmentOnDate } from './rotations';
import { buildShiftDraft, findOverlappingShift, isActiveShift, sortShifts } from './shifts';
import { isShiftOnDates } from './vacation';

export const MAX_REPEAT_DAYS = 366;

export function isDraftSaved({ date, type }, savedShifts) {
    return savedShifts.some((shift) => shift.date === date && shift.type === type && isActiveShift(shift));
}

/** Removes the draft of `type` on `date` if there is one, and otherwise makes it that date's only draft. */
export function toggleDraft(drafts, { date, type }) {
    const existingDraft = drafts.find((draft) => draft.date === date && draft.type === type);
    if (existingDraft) {
        return drafts.filter((draft) => draft !== existingDraft);
    }
    return [...drafts.filter((draft) => draft.date !== date), { date, type }];
}

/** Returns the range from the first of `drafts` to the last, or `null` when there are none. */
export function getDraftRange(drafts) {
    const sortedDrafts = sortByKey(drafts, ({ date }) => date);
    return drafts.length > 0 ? { startDate: sortedDrafts[0].date, endDate: sortedDrafts.at(-1).date } : null;
}

/** Returns one array of shift types per date of `range`, which is empty on a day off. `shifts` may include drafts. */
export function getPattern(shifts, range) {
    const shiftsByDate = groupByDate(shifts.filter(isActiveShift));
    return listDatesInRange(range).map((date) => [...new Set(shiftsByDate.get(date)?.map((shift) => shift.type))]);
}

/** Continues `pattern` from the day after `patternEndDate` to `untilDate`, replacing the drafts on those dates. */
export function repeatPattern(drafts, { pattern, patternEndDate, untilDate }) {
    const targetRange = { startDate: addDaysToDate(patternEndDate, 1), endDate: untilDate };
    const repeatedDrafts = listDatesInRange(targetRange).flatMap((date, index) =>
        pattern[index % pattern.length].map((type) => ({ date, type })),
    );
    return [...drafts.filter((draft) => !isDateInRange(draft.date, targetRange)), ...repeatedDrafts];
}

/**
 * Turns `drafts` into shifts, without those that are already saved. `shifts` can be saved, and `vacationShifts` are
 * those of them on a vacation day. `overlaps` is `[{ shift, overlappingShift }]` for the rest: of two drafts that
 * overlap each other, the earlier is kept. `savedShifts` and `vacationDays` must cover one day around the drafts.
 */
export function planQuickFill({ drafts, savedShifts, vacationDays, profile, rotationBlocks }) {
    const draftShifts = drafts
        .filter((draft) => !isDraftSaved(draft, savedShifts))
        .map(({ date, type }) =>
            buildShiftDraft({ date, type, profile, department: getDepartmentOnDate(rotationBlocks, date) }),
        );
    const shifts = [];
    const overlaps = [];
    for (const shift of sortShifts(draftShifts)) {
        const overlappingShift = findOverlappingShift(shift, [...savedShifts, ...shifts]);
        if (overlappingShift) {
            overlaps.push({ shift, overlappingShift });
        } else {
            shifts.push(shift);
        }
    }
    const vacationDates = vacationDays.map((day) => day.date);
    return { shifts, overlaps, vacationShifts: shifts.filter((shift) => isShiftOnDates(shift, vacationDates)) };
}
