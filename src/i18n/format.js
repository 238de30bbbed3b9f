import { format } from 'date-fns/format';
import { arEG } from 'date-fns/locale/ar-EG';
import { enUS } from 'date-fns/locale/en-US';

import { countDaysBetween, getMonthKey, toLocalDate } from '../domain/dates';
import { AppError } from '../domain/errors';
import { getLanguage, getTranslations, hasTranslation, isRightToLeft, t } from './index';

const LOCALES = { en: enUS, ar: arEG };

/** date-fns patterns by language and style. Arabic abbreviates neither month names nor weekdays in a sentence. */
const DATE_PATTERNS = {
    en: {
        weekday: 'EEE',
        weekdayLong: 'EEEE',
        dayMonth: 'd MMM',
        dayMonthLong: 'd MMMM',
        dayMonthYear: 'd MMM yyyy',
        short: 'EEE d MMM',
        long: 'EEEE d MMMM',
        month: 'MMMM',
        monthYear: 'MMMM yyyy',
        monthYearShort: 'MMM yyyy',
    },
    ar: {
        weekday: 'EEE',
        weekdayLong: 'EEEE',
        dayMonth: 'd MMMM',
        dayMonthLong: 'd MMMM',
        dayMonthYear: 'd MMMM yyyy',
        short: 'EEEE d MMMM',
        long: 'EEEE d MMMM',
        month: 'MMMM',
        monthYear: 'MMMM yyyy',
        monthYearShort: 'MMMM yyyy',
    },
};

const RELATIVE_DATE_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

export function formatDate(date, style = 'short') {
    const language = getLanguage();
    return format(toLocalDate(date), DATE_PATTERNS[language][style], { locale: LOCALES[language] });
}

/** Formats a date for a sentence, with no-break spaces so that it does not wrap across lines. */
export function formatInlineDate(date, style) {
    return formatDate(date, style).replace(/ /g, '\u00a0');
}

export function formatMonth(monthKey, style = 'monthYear') {
    return formatDate(`${monthKey}-01`, style);
}

/** Returns "Yesterday", "Today" or "Tomorrow", or else the short date. */
export function formatRelativeDate(date, today) {
    const key = RELATIVE_DATE_KEYS[countDaysBetween(today, date)];
    return key ? t(key) : formatDate(date);
}

/** Returns "9–15 Jan" within one month and "30 Jan – 5 Feb" across months. */
export function formatDateRange({ startDate, endDate }, style = 'dayMonth') {
    if (startDate === endDate) {
        return formatDate(startDate, style);
    }
    if (getMonthKey(startDate) === getMonthKey(endDate)) {
        return `${Number(startDate.slice(8))}–${formatDate(endDate, style)}`;
    }
    return `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
}

/** Keeps `text` in left-to-right order inside a right-to-left sentence, with the Unicode isolates LRI and PDI. */
export function isolateLeftToRight(text) {
    return isRightToLeft() ? `\u2066${text}\u2069` : text;
}

/** Lets users' `text` keep its own direction in the right-to-left interface, with the Unicode isolates FSI and PDI. */
export function isolateText(text) {
    return isRightToLeft() ? `\u2068${text}\u2069` : text;
}

export function formatTimeRange({ start, end }) {
    return isolateLeftToRight(`${start}–${end}`);
}

export function formatHours(hours) {
    return t('common.hours', { hours: Math.round(hours * 10) / 10 });
}

export function formatPercentage(ratio) {
    return isolateLeftToRight(`${Math.round(ratio * 100)}%`);
}

export function formatShiftType(type) {
    return t(`common.shiftTypes.${type}`);
}

/** A template's department is stored under its English name. Any other name is the user's own text. */
export function formatDepartment(department) {
    const names = getTranslations('departments');
    return Object.hasOwn(names, department) ? names[department] : department;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
    return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty items with the language's comma. */
export function joinList(items) {
    return items.filter(Boolean).join(t('common.listSeparator'));
}

export function formatShiftReference(shift) {
    const values = {
        type: formatShiftType(shift.type),
        date: formatInlineDate(shift.date),
        times: formatTimeRange(shift),
    };
    return t('common.shiftReference', values);
}

/** Maps any thrown value to a sentence for the user. An AppError's code is a key under `errors`. */
export function formatError(error) {
    if (!(error instanceof AppError) || !hasTranslation(`errors.${error.code}`, error.details)) {
        return t('errors.unexpected');
    }
    const { overlappingShift } = error.details;
    return t(`errors.${error.code}`, {
        ...error.details,
        overlappingShift: overlappingShift && formatShiftReference(overlappingShift),
    });
}
