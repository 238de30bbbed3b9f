import { isOvernight } from '../shifts';

const PERIOD = '[ap]\\.?m\\.?|صباحا|مساءا?|ظهرا|عصرا|ليلا|ص|م|ظ';
const CLOCK = `(\\d{1,2})(?:[:.]([0-5]\\d)(?::00)?)?(?: ?(${PERIOD})(?![a-z\\u0621-\\u064a]))?`;
// A space alone separates two times only after "am" or "pm", as in "8am 8pm".
const SEPARATOR = '(?: ?(?:-|to|till|until|الي|حتي|ل) ?|(?<=[mصم]) )';
const RANGE_PATTERN = new RegExp(`(?:from |من )?(?<!\\d)${CLOCK}${SEPARATOR}${CLOCK}(?!\\d)`);

const MAX_DAY_WORK_HOURS = 8;
// "Day 8-9" ends at 21:00, because a Day lasts longer than this.
const MIN_DAY_HOURS = 2;

function formatTime(hour, minutes = '00') {
    return `${String(hour % 24).padStart(2, '0')}:${minutes}`;
}

function toHourOfDay(hour, isAfterNoon) {
    return hour > 12 ? hour : (hour % 12) + (isAfterNoon ? 12 : 0);
}

/** "ليلا" (at night) spans midnight: 10 is 22:00, while 12 is 00:00 and 2 is 02:00. */
function isAfterNoonPeriod(period, hour) {
    return period === 'ليلا' ? hour >= 6 && hour < 12 : !/^[aص]/.test(period);
}

/** Returns `null` without a `period`. */
function readHourWithPeriod(hourText, period) {
    const hour = Number(hourText);
    return period ? toHourOfDay(hour, isAfterNoonPeriod(period, hour)) : null;
}

/** Returns the start and end hours on the 24-hour clock, or `null` when neither the digits nor `type` decide them. */
function inferHours(startText, endText, type) {
    const [start, end] = [Number(startText), Number(endText)];
    if (start === 0 || start > 12 || end > 12) {
        return [start, end];
    }
    if (type === 'night') {
        return start === 12 ? null : [toHourOfDay(start, true), toHourOfDay(end, false)];
    }
    if (type) {
        const minHours = type === 'day' ? MIN_DAY_HOURS : 0;
        return start < 6 ? null : [start, toHourOfDay(end, end - start <= minHours || end === 12)];
    }
    // Zero-padded equal hours (08:00-08:00) are a 24-hour duty, while 8-8 could be a day or a night.
    return startText.startsWith('0') && startText === endText ? [start, end] : null;
}

/** Returns `null` also when the one period that is written contradicts the inferred hours, as in "Day 8pm-8". */
function resolveHours([, startText, , startPeriod, endText, , endPeriod], type) {
    const writtenHours = [readHourWithPeriod(startText, startPeriod), readHourWithPeriod(endText, endPeriod)];
    if (startPeriod && endPeriod) {
        return writtenHours;
    }
    const hours = inferHours(startText, endText, type);
    return hours?.every((hour, index) => hour === (writtenHours[index] ?? hour)) ? hours : null;
}

/** Returns `normalizedText` without its first range of hours. */
export function removeHours(normalizedText) {
    return normalizedText.replace(RANGE_PATTERN, ' ');
}

/**
 * Returns the first range of hours in `normalizedText` as `{ start, end }`, or `null` when there is none or it is
 * ambiguous. The shift's `type`, when known, decides a 12-hour range without "am" and "pm".
 */
export function parseHours(normalizedText, type = null) {
    const match = RANGE_PATTERN.exec(normalizedText);
    const hours = match && resolveHours(match, type);
    if (!hours || hours.some((hour) => hour > 24)) {
        return null;
    }
    return { start: formatTime(hours[0], match[2]), end: formatTime(hours[1], match[5]) };
}

/** Returns `null` for hours that fit no type, such as a 24-hour or an afternoon duty. */
export function getTypeOfHours(hours) {
    const [startHour, endHour] = [hours.start, hours.end].map((time) => Number(time.slice(0, 2)));
    if (isOvernight(hours)) {
        return startHour >= 16 && hours.start !== hours.end ? 'night' : null;
    }
    if (startHour < 6 || startHour >= 12) {
        return null;
    }
    return endHour - startHour <= MAX_DAY_WORK_HOURS ? 'dayWork' : 'day';
}
