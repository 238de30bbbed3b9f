import { indexWords, removeArticle } from './text';

const MONTH_INDEXES = indexWords([
    'jan january يناير',
    'feb february فبراير',
    'mar march مارس',
    'apr april أبريل',
    'may مايو',
    'jun june يونيو يونية',
    'jul july يوليو يولية',
    'aug august أغسطس',
    'sep sept september سبتمبر',
    'oct october أكتوبر',
    'nov november نوفمبر',
    'dec december ديسمبر',
]);

// In the order of `Date.prototype.getDay`, with the Egyptian colloquial spellings.
const WEEKDAY_INDEXES = indexWords([
    'sun sunday الأحد الحد',
    'mon monday الاثنين الاتنين',
    'tue tues tuesday الثلاثاء التلات التلاتاء',
    'wed weds wednesday الأربعاء الأربع',
    'thu thur thurs thursday الخميس',
    'fri friday الجمعة',
    'sat saturday السبت',
]);

/** A regular expression source that matches any normalized month name, longest first. */
export const MONTH_NAME_SOURCE = [...MONTH_INDEXES.keys()].sort((a, b) => b.length - a.length).join('|');

/** Returns 1–12 for a normalized month name, else `null`. */
export function parseMonthName(word) {
    return MONTH_INDEXES.has(word) ? MONTH_INDEXES.get(word) + 1 : null;
}

/** Returns 0 (Sunday) to 6 for a normalized weekday name, else `null`. */
export function parseWeekdayName(word) {
    return WEEKDAY_INDEXES.get(removeArticle(word)) ?? null;
}
