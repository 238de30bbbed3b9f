// A row per person and a column per day, with labels in the cells. Rows headed by a shift hold names instead.
import { parseDateCell, parseDateCells } from '../dateParts';
import { isShiftLabel } from '../labels';
import { addMonthOffsets } from '../monthOffsets';
import { hasMostlyLabels, removeTitles, splitNames } from '../names';
import { findNameColumn, findWeekdayRow, formatRow, getHeaderRole, splitSections } from '../table';
import { hasLetter } from '../text';

const MIN_STEP_RATIO = 0.6;

/** Returns 1 when `dateParts` follows `previousParts` on a date axis, -1 when it precedes them, and otherwise 0. */
function getStepDirection(dateParts, previousParts) {
    const dayStep = dateParts.day - previousParts.day;
    if (dayStep === 0) {
        // In a month-first date, `month` holds the day.
        return Math.sign(dateParts.month - previousParts.month);
    }
    const isSameMonth = dateParts.month !== null && dateParts.month === previousParts.month;
    return Math.abs(dayStep) === 1 || isSameMonth ? Math.sign(dayStep) : 0;
}

function isSameDate(dateParts, otherParts) {
    return dateParts.day === otherParts?.day && dateParts.month === otherParts.month;
}

/** The dates must mostly follow each other in one direction, which tells a header from a row of totals or of hours. */
function isHeader(row) {
    const writtenDates = row.map(parseDateCell).filter(Boolean);
    const dates = writtenDates.filter((dateParts, index) => !isSameDate(dateParts, writtenDates[index - 1]));
    const isNameHeading = (cell) => getHeaderRole(cell) === 'name' && getHeaderRole(removeTitles(cell)) === 'name';
    if (dates.length < (row.some(isNameHeading) ? 2 : 3)) {
        return false;
    }
    const netStepCount = dates
        .slice(1)
        .reduce((sum, dateParts, index) => sum + getStepDirection(dateParts, dates[index]), 0);
    return Math.abs(netStepCount) >= (dates.length - 1) * MIN_STEP_RATIO;
}

function readRow(row, { header, dates, nameIndex, isSinglePerson }) {
    const heading = row[nameIndex] ?? '';
    if (!hasLetter(heading) && !isSinglePerson) {
        return [{ text: formatRow(row), reason: 'missingName' }];
    }
    const hasNamesInCells = isShiftLabel(heading) && !hasMostlyLabels(row.filter((_, index) => dates[index]));
    return row.flatMap((cell, index) => {
        const dateParts = dates[index];
        // A shift under an unreadable header is reported; other columns, such as totals, are not days.
        if (index === nameIndex || (!dateParts && !(cell && isShiftLabel(cell)))) {
            return [];
        }
        const text = formatRow([heading, header[index], cell]);
        return hasNamesInCells
            ? splitNames(cell).map((name) => ({ text, name, dateParts, label: heading }))
            : [{ text, name: heading || null, dateParts, label: cell }];
    });
}

function readDateAxis(section) {
    const weekdayRow = findWeekdayRow(section);
    return section.header.map((cell, index) => parseDateCells(cell, weekdayRow?.[index]));
}

function readAssignments(section, dates) {
    const { header } = section;
    const weekdayRow = findWeekdayRow(section);
    const rows = section.rows.filter((row) => row !== weekdayRow);
    const namedIndex = findNameColumn({ header, rows }, (index) => !dates[index]);
    // The corner cell may say "Day" or "Shift", which findNameColumn does not take for names.
    const nameIndex = namedIndex === -1 && !dates[0] ? 0 : namedIndex;
    const isSinglePerson = rows.length === 1;
    return rows.flatMap((row) => readRow(row, { header, dates, nameIndex, isSinglePerson }));
}

export function readPeopleByDays(rows, monthKey) {
    const sections = splitSections(rows, isHeader, monthKey);
    const axes = addMonthOffsets(sections.map(readDateAxis));
    return sections.map((section, index) => ({
        titleRows: section.titleRows,
        assignments: readAssignments(section, axes[index]),
    }));
}
