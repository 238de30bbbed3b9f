// Pure updates of the store's colleague fields. `colleagueShifts` maps each loaded date to its shifts.
import { isDeepEqual, sortByKey } from '../domain/collections';
import { groupByDate, listDatesInRange } from '../domain/dates';
import { colleagueShiftSchema } from '../storage/schemas';

export const EMPTY_COLLEAGUE_STATE = { group: null, colleagueShifts: {}, colleaguesUpdatedAt: null };

/** Converts a `groups` document to the store's `group`, with the members in joining order. */
export function parseGroupDocument({ id, name, ownerId, inviteCode, memberIds, memberProfiles }) {
    const members = Object.keys(memberIds)
        .sort()
        .map((memberId) => ({ id: memberId, ...memberProfiles[memberId] }));
    return { id, name, ownerId, inviteCode, members: sortByKey(members, (member) => member.joinedAt) };
}

export function removeFormerMembers(colleagueShifts, group) {
    const memberIds = new Set(group.members.map(({ id }) => id));
    const isMemberShift = (shift) => memberIds.has(shift.userId);
    return Object.fromEntries(
        Object.entries(colleagueShifts).map(([date, shifts]) => [
            date,
            shifts.every(isMemberShift) ? shifts : shifts.filter(isMemberShift),
        ]),
    );
}

/** Unchanged shifts keep their identity, and so does the array of a date on which nothing changed. */
function reconcileShifts(previousShifts, documents) {
    const previousById = new Map(previousShifts?.map((shift) => [shift.id, shift]));
    const shifts = documents
        .map((document) => {
            const previousShift = previousById.get(document.id);
            return isDeepEqual(previousShift, document) ? previousShift : colleagueShiftSchema.safeParse(document).data;
        })
        .filter(Boolean);
    const sortedShifts = sortByKey(shifts, (shift) => `${shift.start} ${shift.id}`);
    return isDeepEqual(previousShifts, sortedShifts) ? previousShifts : sortedShifts;
}

/** Replaces every date of `range` with its `documents`. Returns `colleagueShifts` itself if nothing changes. */
export function replaceRangeShifts(colleagueShifts, range, documents) {
    const documentsByDate = groupByDate(documents);
    const changedPairs = listDatesInRange(range)
        .map((date) => [date, reconcileShifts(colleagueShifts[date], documentsByDate.get(date) ?? [])])
        .filter(([date, shifts]) => shifts !== colleagueShifts[date]);
    return changedPairs.length > 0 ? { ...colleagueShifts, ...Object.fromEntries(changedPairs) } : colleagueShifts;
}

export function pickRangeShifts(colleagueShifts, range) {
    const loadedDates = listDatesInRange(range).filter((date) => date in colleagueShifts);
    return Object.fromEntries(loadedDates.map((date) => [date, colleagueShifts[date]]));
}
