// One person's shifts in a chat message: a date and a label on each line.
import { extractDateParts } from '../dateParts';
import { removeHours } from '../hours';
import { isShiftLabel, parseLabels } from '../labels';
import { findTitleMonth } from '../resolveDates';
import { formatRow } from '../table';
import { listWords, normalizeText } from '../text';

const MAX_LINE_LENGTH = 300;
const MAX_HEADING_WORD_COUNT = 4;
// WhatsApp prefixes each copied or exported message with when it was sent and by whom. That date is not a shift.
const SENDER_PATTERN = /^(?:\[[^\]]*:[^\]]*\]|[\d/.]+,? \d{1,2}:\d\d(?: ?[ap]m)? -) [^:]{1,40}: /i;
// WhatsApp copies struck-through text as ~text~.
const STRIKE_THROUGH_PATTERN = /~\S(?:[^~]*\S)?~/;
const LIST_NUMBER_PATTERN = /^\d{1,2}[.)-] (?=.*\d)/;

function trimPunctuation(text) {
    return text.replace(/^[-\s,،;:.|*_~•>=()"]+|[-\s,،;:.|*_~•>="]+$/g, '');
}

/** Returns `normalizedLabel` in the spelling that it has in `line`, for display. */
function restoreSpelling(normalizedLabel, line) {
    const words = line.split(' ');
    const wordCount = normalizedLabel.split(' ').length;
    const candidates = words.map((_, index) => trimPunctuation(words.slice(index, index + wordCount).join(' ')));
    return candidates.find((candidate) => normalizeText(candidate) === normalizedLabel) ?? normalizedLabel;
}

function extractLineDate(line) {
    const withoutListNumber = extractDateParts(normalizeText(line).replace(LIST_NUMBER_PATTERN, ''));
    const isComplete = withoutListNumber?.dateParts.month || Number.isInteger(withoutListNumber?.dateParts.weekday);
    return isComplete ? withoutListNumber : extractDateParts(line);
}

/** In "Night 8-8" the numbers after the label may be its hours, so they are not taken for 8 August. */
function isLabelWithHours(line) {
    const text = trimPunctuation(normalizeText(line).replace(LIST_NUMBER_PATTERN, ''));
    if (/^\d/.test(text) || removeHours(text) === text) {
        return false;
    }
    const [shift] = parseLabels(text);
    return Boolean(shift?.type && shift.hours) && !extractDateParts(removeHours(text));
}

/** "Night 5/7/12" is three days of the month rather than a date in 2012. */
function isDayList(text, { year }, monthKey) {
    const isYearAbbreviated = year !== null && !normalizeText(text).includes(String(year));
    return isYearAbbreviated && Math.abs(year - Number(monthKey.slice(0, 4))) > 1;
}

function readShift(text, monthKey) {
    const extracted = extractLineDate(text);
    if (!extracted || isLabelWithHours(text)) {
        return { text, reason: 'missingDate' };
    }
    if (STRIKE_THROUGH_PATTERN.test(text)) {
        return { text, reason: 'cancelled' };
    }
    const { dateParts } = extracted;
    const label = trimPunctuation(extracted.remainder.replace(/\( *\)/g, ' ').replace(/ +/g, ' '));
    // A number at the start of a sentence ("3 interns are away") is not a day of the month.
    if (dateParts.month === null && dateParts.weekday === null && !isShiftLabel(label)) {
        return { text, reason: 'missingDate' };
    }
    if (listWords(label).length === 0) {
        return { text, reason: 'missingLabel' };
    }
    if (/(^|[^a-z])\d/.test(removeHours(label)) || isDayList(text, dateParts, monthKey)) {
        return { text, reason: 'severalDates' };
    }
    return { text, name: null, dateParts, label: restoreSpelling(label, text) };
}

function readLine(line, monthKey) {
    if (line.length > MAX_LINE_LENGTH) {
        return [{ text: line, reason: 'severalDates' }];
    }
    const shifts = line.split(/[,،;]/).map((part) => readShift(part.trim(), monthKey));
    return shifts.every((shift) => shift.dateParts) ? shifts : [readShift(line, monthKey)];
}

/** A heading between the shifts, such as "April:", gives its month to the day numbers below it. */
function applyMonthHeadings(assignments, monthKey) {
    let headingMonthKey = null;
    return assignments.map((assignment) => {
        const { text, reason, dateParts } = assignment;
        if (reason === 'missingDate' && listWords(text).length <= MAX_HEADING_WORD_COUNT) {
            headingMonthKey = findTitleMonth(text, monthKey) ?? headingMonthKey;
        }
        if (!headingMonthKey || dateParts?.month !== null) {
            return assignment;
        }
        const [year, month] = headingMonthKey.split('-').map(Number);
        return { ...assignment, dateParts: { ...dateParts, month, year } };
    });
}

export function readMessage(rows, monthKey) {
    const assignments = rows
        .flatMap((row) => formatRow(row).split('\n'))
        .flatMap((line) => readLine(line.replace(SENDER_PATTERN, ''), monthKey));
    const firstShiftIndex = Math.max(
        assignments.findIndex((assignment) => assignment.dateParts),
        0,
    );
    const titleLines = assignments.slice(0, firstShiftIndex);
    const bodyLines = applyMonthHeadings(assignments.slice(firstShiftIndex), monthKey);
    return [{ titleRows: titleLines.map(({ text }) => [text]), assignments: [...titleLines, ...bodyLines] }];
}
