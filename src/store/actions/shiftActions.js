import { expandRange, getDayRange } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { findOverlappingShift, isOvernight } from '../../domain/shifts';
import { selectRecordsInRange } from '../selectors';

function toChange(shift) {
    return { collection: 'shifts', record: { ...shift, endsNextDay: isOvernight(shift) } };
}

/**
 * Saves new or edited `shifts` and deletes `replacedShifts`, as one batch with one `undo`. Rejects with the AppError
 * 'shiftOverlap', and saves nothing, if a shift overlaps a saved shift or another shift of the batch.
 */
export function saveShifts(userStore, shifts, { replacedShifts = [] } = {}) {
    const supersededIds = new Set([...shifts, ...replacedShifts].map((shift) => shift.id));

    return userStore.saveRecords((state) => {
        for (const shift of shifts) {
            const savedShifts = selectRecordsInRange(state.shifts, expandRange(getDayRange(shift.date), 1));
            const keptShifts = savedShifts.filter((savedShift) => !supersededIds.has(savedShift.id));
            const overlappingShift = findOverlappingShift(shift, [...keptShifts, ...shifts]);
            if (overlappingShift) {
                throw new AppError('shiftOverlap', { overlappingShift });
            }
        }
        return [...replacedShifts.map((shift) => ({ ...shift, deleted: true })), ...shifts].map(toChange);
    });
}

export function cancelShift(userStore, shift) {
    return saveShifts(userStore, [{ ...shift, status: 'cancelled' }]);
}

export function restoreShift(userStore, shift) {
    return saveShifts(userStore, [{ ...shift, status: 'scheduled' }]);
}

export function deleteShift(userStore, shift) {
    return saveShifts(userStore, [], { replacedShifts: [shift] });
}
