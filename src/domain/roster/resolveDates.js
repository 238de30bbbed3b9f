import { isExists } from 'date-fns/isExists';

import { addMonthsToMonthKey, getMonthKey, toLocalDate } from '../dates';
import { parseMonthName } from './calendarWords';
import { listWords, normalizeText } from './text';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
// Two dates such as 1/2 and 1/3 are plausible in both orders.
const MIN_MONTH_FIRST_DATE_COUNT = 3;
// "شهر 4", "4/2027" and "2027/4". The last two must not be part of a full date.
const MONTH_NUMBER_PATTERNS = [
    /شهر ?\(?(0?[1-9]|1[0-2])(?!\d)/g,
    /(?<![\d/.-] ?)\b(0?[1-9]|1[0-2]) ?[/-] ?20\d\d(?!\d)/g,
    /\b20\d\d[/-](0?[1-9]|1[0-2])(?!\d| ?[/-] ?\d)/g,
];

function formatMonthKey(year, month) {
    return `${year}-${String(month).padStart(2, '0')}`;
}

/** Returns the year that puts `month` closest to `monthKey`, so "2 Jan" in a December roster is next year's. */
function getNearestYear(month, monthKey) {
    const [referenceYear, referenceMonth] = monthKey.split('-').map(Number);
    return referenceYear + Math.round((referenceMonth - month) / 12);
}

/** Returns `{ date }`, or `{ reason }` when the parts are impossible or contradict their weekday. */
export function resolveDate(dateParts, { monthKey, isMonthFirst }) {
    const isSwapped = isMonthFirst && dateParts.isOrderAmbiguous;
    const day = isSwapped ? dateParts.month : dateParts.day;
    const writtenMonth = isSwapped ? dateParts.day : dateParts.month;
    const defaultMonthKey = dateParts.monthOffset ? addMonthsToMonthKey(monthKey, dateParts.monthOffset) : monthKey;
    const month = writtenMonth ?? Number(defaultMonthKey.slice(5));
    const year = dateParts.year ?? getNearestYear(month, defaultMonthKey);

    if (year < MIN_YEAR || year > MAX_YEAR || !isExists(year, month - 1, day)) {
        return { reason: 'impossibleDate' };
    }
    const date = `${formatMonthKey(year, month)}-${String(day).padStart(2, '0')}`;
    if (dateParts.weekday !== null && dateParts.weekday !== toLocalDate(date).getDay()) {
        return { reason: 'weekdayMismatch', conflictingDate: date };
    }
    return { date };
}

/** Returns `{ monthKey, dateCount }` for the month that holds most of the distinct `dates`. */
export function findMainMonth(dates) {
    const dateCounts = new Map();
    let mainMonth = { monthKey: null, dateCount: 0 };
    for (const date of new Set(dates)) {
        const monthKey = getMonthKey(date);
        const dateCount = (dateCounts.get(monthKey) ?? 0) + 1;
        dateCounts.set(monthKey, dateCount);
        if (dateCount > mainMonth.dateCount) {
            mainMonth = { monthKey, dateCount };
        }
    }
    return mainMonth;
}

/**
 * Numeric dates are day first, unless the column only makes sense month first: that order puts more of its dates
 * in one month, and the evidence is more than one mistyped date could produce.
 */
export function isMonthFirstColumn(datePartsList, monthKey) {
    const ambiguousParts = datePartsList.filter((dateParts) => dateParts.isOrderAmbiguous);
    const [dayFirst, monthFirst] = [false, true].map((isMonthFirst) =>
        findMainMonth(ambiguousParts.flatMap((parts) => resolveDate(parts, { monthKey, isMonthFirst }).date ?? [])),
    );
    return (
        monthFirst.dateCount > dayFirst.dateCount &&
        (ambiguousParts.some((dateParts) => dateParts.month > 12) ||
            monthFirst.dateCount >= MIN_MONTH_FIRST_DATE_COUNT ||
            (monthFirst.dateCount > 1 && monthFirst.monthKey === monthKey))
    );
}

function listMonthNumbers(title) {
    const text = normalizeText(title);
    return MONTH_NUMBER_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)].map(([, month]) => Number(month)));
}

/** Returns the month that `title` names, or `null` when it names none or several. `monthKey` supplies the year. */
export function findTitleMonth(title, monthKey) {
    const words = listWords(title);
    const namedMonths = words.map(parseMonthName).filter(Boolean);
    const months = [...new Set(namedMonths.length > 0 ? namedMonths : listMonthNumbers(title))];
    if (months.length !== 1) {
        return null;
    }
    const year = words.find((word) => /^20\d\d$/.test(word)) ?? getNearestYear(months[0], monthKey);
    return formatMonthKey(year, months[0]);
}
