import { t } from '../../i18n';
import { formatDate, formatMonth, joinDetails, joinList } from '../../i18n/format';

const MAX_LISTED_DATE_COUNT = 3;

export function formatSheetSummary({ monthKey, entryCount }) {
    return entryCount > 0
        ? joinDetails(formatMonth(monthKey), t('roster.shiftCount', { count: entryCount }))
        : t('roster.noShiftsFound');
}

/** Adds the year outside that of `monthKey`, so that a mistyped year in the roster is visible. */
export function formatRosterDate(date, monthKey) {
    return formatDate(date, date.slice(0, 4) === monthKey.slice(0, 4) ? 'short' : 'dayMonthYear');
}

export function formatRosterDates(dates, monthKey) {
    if (dates.length > MAX_LISTED_DATE_COUNT) {
        return t('roster.datesFrom', { count: dates.length, date: formatRosterDate(dates[0], monthKey) });
    }
    return joinList(dates.map((date) => formatRosterDate(date, monthKey)));
}
