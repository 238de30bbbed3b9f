// Date parts are a date as written: `{ day, month, year, weekday, isOrderAmbiguous }`, with `null` for an absent part.
// They may be impossible (31/2). resolveDates.js validates and completes them.
import { MONTH_NAME_SOURCE, parseMonthName, parseWeekdayName } from './calendarWords';
import { memoize } from './memoize';
import { listWords, normalizeText } from './text';

const MAX_DATE_CELL_LENGTH = 60;
const WORD_PATTERN = /[a-z\u0621-\u064a]+/g;

const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const MONTH_NAME = `(${MONTH_NAME_SOURCE})(?![a-z\\u0621-\\u064a])`;
// A two-digit year must be attached (1-Feb-27); after a space it could be an hour (1 Feb 20-8).
const YEAR_AFTER_NAME = '(?:[,.]? ?[-/]?(20\\d\\d)|[-/](\\d\\d))?';
// An exported date often ends with a time of day, such as "00:00:00" or "12:00 AM".
const TIME_SUFFIX_PATTERN = /[ T]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[AP]M|Z)?$/i;

function createDatePattern(source) {
    return new RegExp(`(?<![\\d:])${source}(?![\\d:]\\d|\\d)`);
}

function createNumericFormat(separator) {
    return {
        pattern: createDatePattern(
            `(\\d{1,2})${separator}(\\d{1,2})(?:${separator}(\\d{4}|\\d\\d))?(?!${separator}\\d)`,
        ),
        readMatch: ([, day, month, year]) => ({ day, month, year, isOrderAmbiguous: true }),
    };
}

// The most specific format is first: in "2 Feb 8-2" and "2/2 8-2", "8-2" is the hours.
const DATE_FORMATS = [
    {
        pattern: createDatePattern('(\\d{4}) ?[-/.] ?(\\d{1,2}) ?[-/.] ?(\\d{1,2})'),
        readMatch: ([, year, month, day]) => ({ day, month, year }),
    },
    {
        pattern: createDatePattern(`${DAY}(?: of |\\.? ?[-/]? ?)${MONTH_NAME}${YEAR_AFTER_NAME}`),
        readMatch: ([, day, name, year, shortYear]) => ({ day, month: parseMonthName(name), year: year ?? shortYear }),
    },
    {
        pattern: createDatePattern(`(?<![a-z])${MONTH_NAME}\\.?[ -]?${DAY}${YEAR_AFTER_NAME}`),
        readMatch: ([, name, day, year, shortYear]) => ({ day, month: parseMonthName(name), year: year ?? shortYear }),
    },
    createNumericFormat(' ?[/\\\\] ?'),
    createNumericFormat('-'),
    createNumericFormat('\\.'),
];

const DAY_ONLY_FORMAT = { pattern: new RegExp(`^[ ,(-]*${DAY}(?![\\d/]|[:.-]\\d)`), readMatch: ([, day]) => ({ day }) };

function extractWeekday(text) {
    const match = [...text.matchAll(WORD_PATTERN)].find(([word]) => parseWeekdayName(word) !== null);
    return match
        ? { weekday: parseWeekdayName(match[0]), remainder: removeMatch(text, match) }
        : { weekday: null, remainder: text };
}

function removeMatch(text, match) {
    return `${text.slice(0, match.index)} ${text.slice(match.index + match[0].length)}`;
}

function toFullYear(yearText) {
    return Number(yearText.length === 2 ? `20${yearText}` : yearText);
}

/** Returns the first date in `text` and the normalized text around it as `{ dateParts, remainder }`, or `null`. */
export function extractDateParts(text) {
    const { weekday, remainder } = extractWeekday(normalizeText(text).replace(/(^| )يوم /, ' '));
    const format = [...DATE_FORMATS, DAY_ONLY_FORMAT].find(({ pattern }) => pattern.test(remainder));
    if (!format) {
        return null;
    }
    const match = format.pattern.exec(remainder);
    const { day, month, year, isOrderAmbiguous = false } = format.readMatch(match);
    return {
        dateParts: {
            day: Number(day),
            month: month ? Number(month) : null,
            year: year ? toFullYear(year) : null,
            weekday,
            isOrderAmbiguous,
        },
        remainder: removeMatch(remainder, match),
    };
}

/** Returns the date parts of a cell that holds a date and nothing else, or `null`. */
export const parseDateCell = memoize((cell) => {
    if (cell.length > MAX_DATE_CELL_LENGTH || !/[\d\u0660-\u0669\u06f0-\u06f9]/.test(cell)) {
        return null;
    }
    const extracted = extractDateParts(cell.replace(TIME_SUFFIX_PATTERN, ''));
    return extracted && listWords(extracted.remainder).length === 0 ? extracted.dateParts : null;
});

/** Returns 0 (Sunday) to 6 for a cell that holds a weekday name and nothing else, or `null`. */
export function parseWeekdayCell(cell) {
    const words = listWords(cell);
    return words.length === 1 ? parseWeekdayName(words[0]) : null;
}

/** Returns the date parts of `dateCell`, with the weekday of `weekdayCell` when `dateCell` names none. */
export function parseDateCells(dateCell = '', weekdayCell = '') {
    const dateParts = parseDateCell(dateCell);
    const weekday = parseWeekdayCell(weekdayCell);
    return dateParts?.weekday === null && weekday !== null ? { ...dateParts, weekday } : dateParts;
}
