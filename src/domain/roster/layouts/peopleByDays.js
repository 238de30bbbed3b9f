// A row per person and a column per day, with labels in the cells. Rows headed by a shift hold names instead.
import { parseDateCell, parseDateCells } from '../dateParts';
import { isShiftLabel } from '../labels';
import { hasMostlyLabels, splitNames } from '../names';
import { addMonthOffsets } from '../resolveDates';
import { countMatches, findNameColumn, findWeekdayRow, formatRow, getHeaderRole, splitSections } from '../table';
import { hasLetter } from '../text';

const MIN_STEP_RATIO = 0.6;

function isNextOnAxis(dateParts, previousParts) {
    const isConsecutive = Math.abs(dateParts.day - previousParts.day) === 1;
    // In a month-first date, `day` holds the month.
    const isSameMonth = dateParts.month === previousParts.month || dateParts.day === previousParts.day;
    return isConsecutive || (dateParts.month !== null && isSameMonth);
}

/** The dates must mostly follow each other, which tells a header from a row of totals or of hours. */
function isHeader(row) {
    const dates = row.map(parseDateCell).filter(Boolean);
    if (dates.length < (row.some((cell) => getHeaderRole(cell) === 'name') ? 2 : 3)) {
        return false;
    }
    const stepCount = countMatches(dates.slice(1), (dateParts, index) => isNextOnAxis(dateParts, dates[index]));
    return stepCount >= (dates.length - 1) * MIN_STEP_RATIO;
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

function readAssignments(section) {
    const { header } = section;
    const weekdayRow = findWeekdayRow(section);
    const rows = section.rows.filter((row) => row !== weekdayRow);
    const dates = addMonthOffsets(header.map((cell, index) => parseDateCells(cell, weekdayRow?.[index])));
    const namedIndex = findNameColumn({ header, rows }, (index) => !dates[index]);
    // The corner cell may say "Day" or "Shift", which findNameColumn does not take for names.
    const nameIndex = namedIndex === -1 && !dates[0] ? 0 : namedIndex;
    const isSinglePerson = rows.length === 1;
    return rows.flatMap((row) => readRow(row, { header, dates, nameIndex, isSinglePerson }));
}

export function readPeopleByDays(rows, monthKey) {
    return splitSections(rows, isHeader, monthKey).map((section) => ({
        titleRows: section.titleRows,
        assignments: readAssignments(section),
    }));
}
