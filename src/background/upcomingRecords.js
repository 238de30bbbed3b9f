import { addDaysToDate, getMonthKey, toDateKey } from '../domain/dates';

/** Returns the records from yesterday on, because yesterday's night may be in progress. Earlier months are not read. */
export function selectUpcomingRecords(monthIndex, now) {
    const startDate = addDaysToDate(toDateKey(now), -1);
    return Object.keys(monthIndex)
        .filter((monthKey) => monthKey >= getMonthKey(startDate))
        .sort()
        .flatMap((monthKey) => monthIndex[monthKey])
        .filter((record) => record.date >= startDate);
}
