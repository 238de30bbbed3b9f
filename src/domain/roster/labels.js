import { getTypeOfHours, parseHours, removeHours } from './hours';
import { memoize } from './memoize';
import { listWords, normalizeText, removeArticle } from './text';

const OFF = 'off';
const LABELS_BY_MEANING = {
    day: ['D', 'Day', 'Days', 'Long day', 'نهار', 'نهاري', 'نهارية', 'داي'],
    night: ['N', 'Night', 'Nights', 'ليل', 'ليلي', 'ليلية', 'سهر', 'سهرة', 'نايت'],
    dayWork: ['DW', 'Day work', 'Morning', 'صباحي', 'صباحية', 'عمل', 'عمل يومي', 'داي ورك'],
    [OFF]: ['Off', 'Day off', 'X', 'Rest', 'راحة', 'إجازة', 'أوف'],
};
// These words mean a duty of any type, so they add nothing to "Night shift" and leave "On call" undecided.
const DUTY_WORDS = new Set(listWords('shift duty on call oncall نبطشية نبطشي نوبتجية نوباتجية وردية شيفت شفت'));
// A cross beside a label or a name may mean that the shift was given away.
export const CROSS_MARK_PATTERN = /[❌❎✖✗✘🚫⛔]/u;

function listLabelWords(text) {
    return listWords(text).map(removeArticle);
}

const MEANINGS = new Map(
    Object.entries(LABELS_BY_MEANING).flatMap(([meaning, labels]) =>
        labels.map((label) => [listLabelWords(label).join(''), meaning]),
    ),
);

/** Returns the key under which the user's choice for `label` is remembered. */
export function getLabelKey(label) {
    return listLabelWords(label).join(' ') || label;
}

function parseSingleLabel(label) {
    const text = normalizeText(label);
    const textWithoutHours = removeHours(text);
    const hasHours = textWithoutHours !== text;
    const specificWords = listLabelWords(textWithoutHours).filter((word) => !DUTY_WORDS.has(word));
    const meaning = MEANINGS.get(specificWords.join(''));
    if (meaning === OFF || /^[-_.×/ ]*$/.test(text)) {
        return { isOff: true, isRecognized: false };
    }

    const hours = parseHours(text, meaning);
    if (CROSS_MARK_PATTERN.test(text)) {
        return { label, type: null, hours, isRecognized: Boolean(meaning) };
    }
    const typeOfHours = hours && getTypeOfHours(hours);
    if (meaning) {
        const isContradicted = hasHours && (!hours || (meaning === 'night') !== (typeOfHours === 'night'));
        return { label, type: isContradicted ? null : meaning, hours, isRecognized: true };
    }
    const isAnyDuty = specificWords.length === 0 && listWords(text).length > 0;
    return { label, type: isAnyDuty ? typeOfHours : null, hours, isRecognized: isAnyDuty };
}

/** In "Night, 9pm-9am" the hours belong to the label beside them and are not a second shift. */
function hasDetachedHours(parts) {
    const isOnlyHours = ({ label }) => listWords(removeHours(normalizeText(label))).length === 0;
    return parts.some((part) => !part.hours) && parts.some(isOnlyHours);
}

/**
 * Returns the shifts that a cell's `text` names as `[{ label, type, hours }]`: none for a day off and two for "D+N".
 * `type` is `null` when the label is unknown or contradicts its hours; `hours` is `null` unless they are written.
 */
export function parseLabels(text) {
    const parts = text.split(/[+&/,،\n]/).map((part) => parseSingleLabel(part.trim()));
    const shifts =
        parts.length === 1 || (parts.every((part) => part.type) && !hasDetachedHours(parts))
            ? parts
            : [parseSingleLabel(text)];
    return shifts.filter((shift) => !shift.isOff).map(({ label, type, hours }) => ({ label, type, hours }));
}

/** Returns whether `text` names a duty, even one of undecided type such as "On call". */
export const isShiftLabel = memoize((text) => parseSingleLabel(text).isRecognized);
