import { addMonthsToMonthKey, getMonthKey, isDateInRange, listDatesInRange } from '../domain/dates';

/** Reads only the months that `range` touches. */
export function selectRecordsInRange(monthIndex, range) {
    const records = [];
    const lastMonthKey = getMonthKey(range.endDate);
    for (let key = getMonthKey(range.startDate); key <= lastMonthKey; key = addMonthsToMonthKey(key, 1)) {
        records.push(...(monthIndex[key] ?? []).filter((record) => isDateInRange(record.date, range)));
    }
    return records;
}

export function selectRecordsFrom(monthIndex, startDate) {
    return Object.keys(monthIndex)
        .filter((monthKey) => monthKey >= getMonthKey(startDate))
        .sort()
        .flatMap((monthKey) => monthIndex[monthKey].filter((record) => record.date >= startDate));
}

export function selectAllRecords(monthIndex) {
    return Object.keys(monthIndex)
        .sort()
        .flatMap((monthKey) => monthIndex[monthKey]);
}

/** Returns the stored version of a record, if any. Other months are read only if it has left the month of `date`. */
export function selectRecord(monthIndex, { id, date }) {
    const hasId = (record) => record.id === id;
    return monthIndex[getMonthKey(date)]?.find(hasId) ?? selectAllRecords(monthIndex).find(hasId);
}

/** Returns the other members' shifts that start in `range`, by date and start time. */
export function selectColleagueShifts(state, range) {
    return listDatesInRange(range).flatMap((date) => state.colleagueShifts[date] ?? []);
}

/** A loaded date has an array in `colleagueShifts`, which is empty when nobody is on duty. */
export function selectIsColleagueRangeLoaded(state, range) {
    return listDatesInRange(range).every((date) => date in state.colleagueShifts);
}
