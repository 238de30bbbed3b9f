import { addDaysToDate, toDateKey } from '../domain/dates';
import { selectRecordsFrom } from '../store/selectors';

/** Returns the records from yesterday on, because yesterday's night may be in progress. */
export function selectUpcomingRecords(monthIndex, now) {
    return selectRecordsFrom(monthIndex, addDaysToDate(toDateKey(now), -1));
}
