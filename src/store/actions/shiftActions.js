import { pickChangedFields } from '../../domain/collections';
import { expandRange, getDayRange } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { findOverlappingShift, isOvernight } from '../../domain/shifts';
import { selectRecord, selectRecordsInRange } from '../selectors';

function toChange(shift) {
    return { collection: 'shifts', record: { ...shift, endsNextDay: isOvernight(shift) } };
}

/** Throws the AppError 'shiftOverlap' if one of `shifts` overlaps a saved shift or another of `shifts`. */
function buildShiftChanges(state, shifts, replacedShifts = []) {
    const supersededIds = new Set([...shifts, ...replacedShifts].map((shift) => shift.id));
    for (const shift of shifts) {
        const savedShifts = selectRecordsInRange(state.shifts, expandRange(getDayRange(shift.date), 1));
        const keptShifts = savedShifts.filter((savedShift) => !supersededIds.has(savedShift.id));
        const overlappingShift = findOverlappingShift(shift, [...keptShifts, ...shifts]);
        if (overlappingShift) {
            throw new AppError('shiftOverlap', { overlappingShift });
        }
    }
    return [...replacedShifts.map((shift) => ({ ...shift, deleted: true })), ...shifts].map(toChange);
}

/** Saves `shifts` and deletes `replacedShifts`, as one batch with one `undo`. An overlap saves nothing. */
export function saveShifts(userStore, shifts, { replacedShifts = [] } = {}) {
    return userStore.saveRecords((state) => buildShiftChanges(state, shifts, replacedShifts));
}

/**
 * Sets `fields` on the stored version of `shift`, which a sync may have edited since `shift` was read. If the sync
 * deleted it, this later edit wins and restores it.
 */
export function updateShift(userStore, shift, fields) {
    return userStore.saveRecords((state) => {
        const storedShift = selectRecord(state.shifts, shift) ?? shift;
        return buildShiftChanges(state, [{ ...storedShift, ...fields }]);
    });
}

/** Saves the `values` that differ from `initialShift`, so that an open editor does not revert a synced edit. */
export function saveShiftEdit(userStore, initialShift, values) {
    const changedFields = pickChangedFields(values, initialShift);
    // A start from one edit and an end from another could make a shift that nobody entered.
    const hours = { type: values.type, start: values.start, end: values.end };
    const hasHoursChanged = Object.keys(hours).some((name) => name in changedFields);
    return updateShift(userStore, initialShift, { ...changedFields, ...(hasHoursChanged && hours) });
}

export function cancelShift(userStore, shift) {
    return updateShift(userStore, shift, { status: 'cancelled' });
}

export function restoreShift(userStore, shift) {
    return updateShift(userStore, shift, { status: 'scheduled' });
}

export function deleteShift(userStore, shift) {
    return saveShifts(userStore, [], { replacedShifts: [shift] });
}
