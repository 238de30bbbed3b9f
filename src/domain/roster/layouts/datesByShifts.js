// A row per date and a column per shift, with names in the cells. Columns headed by a person hold labels instead.
import { parseDateCell, parseDateCells } from '../dateParts';
import { isShiftLabel } from '../labels';
import { addMonthOffsets } from '../monthOffsets';
import { hasMostlyLabels, splitNames } from '../names';
import {
    findDateColumn,
    findWeekdayColumn,
    formatRow,
    getHeaderRole,
    splitAdjacentTables,
    splitSections,
} from '../table';
import { hasLetter } from '../text';

function isHeader(row) {
    const cells = row.filter(Boolean);
    const roles = cells.map(getHeaderRole);
    if (cells.length < 2) {
        return false;
    }
    if (roles.includes('date')) {
        // "8-20" beside "Date" is the hours of a shift, while "Date, 28/1/2027" is a note above the table.
        return cells.every((cell) => isShiftLabel(cell) || !parseDateCell(cell));
    }
    return !cells.some(parseDateCell) && (roles.includes('day') || cells.every(isShiftLabel));
}

/** A header cell that is merged across columns has its text in the first of them only. */
function listHeadings(header, columnCount) {
    let heading = '';
    return Array.from({ length: columnCount }, (_, index) => (heading = header[index] || heading));
}

/**
 * A date cell that is merged across rows has its text in the first of them only. An empty cell continues the date
 * above it unless a day is missing there, in which case the row's date is unknown.
 */
function fillMergedDates(dates, isEmptyCell) {
    const filledDates = [...dates];
    let startIndex = -1;
    for (let index = 0; index <= dates.length; index += 1) {
        if (index < dates.length && isEmptyCell(index)) {
            continue;
        }
        const [startDate, nextDate] = [dates[startIndex], dates[index]];
        if (startDate && !(nextDate?.day > startDate.day + 1)) {
            filledDates.fill(startDate, startIndex, index);
        }
        startIndex = index;
    }
    return filledDates;
}

function readDateAxis(section) {
    const [dateIndex, weekdayIndex] = [findDateColumn(section), findWeekdayColumn(section.rows)];
    return section.rows.map((row) => parseDateCells(row[dateIndex], row[weekdayIndex]));
}

function readAssignments(section, axis) {
    const { header, rows } = section;
    const dateIndex = findDateColumn(section);
    if (dateIndex === -1) {
        return rows.map((row) => ({ text: formatRow(row), reason: 'missingDate' }));
    }
    const weekdayIndex = findWeekdayColumn(rows);
    const dates = fillMergedDates(axis, (index) => !rows[index][dateIndex] && !rows[index][weekdayIndex]);
    const columns = listHeadings(header, Math.max(...rows.map((row) => row.length)))
        .map((heading, index) => ({ heading, index }))
        .filter(({ heading, index }) => heading && index !== dateIndex && index !== weekdayIndex)
        .filter(({ heading }) => !/^(notes?|comments?|remarks|ملاحظات)$/i.test(heading));
    const cells = rows.flatMap((row) => columns.map(({ index }) => row[index])).filter(Boolean);
    const hasShiftHeading = columns.some(({ heading }) => isShiftLabel(heading));
    const hasLabelsInCells = hasShiftHeading ? hasMostlyLabels(cells) : cells.some(isShiftLabel);

    return rows.flatMap((row, rowIndex) => {
        const dateParts = dates[rowIndex];
        const text = formatRow(row);
        if (!dateParts) {
            return [{ text, reason: 'missingDate' }];
        }
        return columns.flatMap(({ heading, index }) => {
            const cell = row[index] ?? '';
            if (hasLabelsInCells) {
                return hasLetter(heading) ? [{ text, name: heading, dateParts, label: cell }] : [];
            }
            return splitNames(cell).map((name) => ({ text, name, dateParts, label: heading }));
        });
    });
}

export function readDatesByShifts(rows, monthKey) {
    const sections = splitSections(rows, isHeader, monthKey).flatMap(splitAdjacentTables);
    const axes = addMonthOffsets(sections.map(readDateAxis));
    return sections.map((section, index) => ({
        titleRows: section.titleRows,
        assignments: readAssignments(section, axes[index]),
    }));
}
