import { isActiveShift } from './shifts';

/** Returns the fields that colleagues may read, or `null` if `shift` has no shared copy. */
export function buildSharedShift(shift) {
    if (shift.deleted || !isActiveShift(shift)) {
        return null;
    }
    const { userId, date, type, start, end, endsNextDay, department } = shift;
    return { userId, date, type, start, end, endsNextDay, department };
}
