/**
 * Returns the selection that follows a press on `date`: `{ startDate, endDate, isComplete }`. The first press selects
 * one day and the second sets the end. A press before the start, or after both ends are set, starts a new selection.
 */
export function extendRangeSelection(selection, date) {
    if (selection && !selection.isComplete && date >= selection.startDate) {
        return { startDate: selection.startDate, endDate: date, isComplete: true };
    }
    return { startDate: date, endDate: date, isComplete: false };
}
