// A row per shift, with columns for the date, the shift and optionally the name and the hours.
import { parseDateCell, parseDateCells } from '../dateParts';
import { isShiftLabel, parseLabels } from '../labels';
import { splitNames } from '../names';
import {
    countMatches,
    findBestColumn,
    findDateColumn,
    findNameColumn,
    findWeekdayColumn,
    formatRow,
    getHeaderRole,
    splitAdjacentTables,
    splitSections,
} from '../table';
import { hasLetter, normalizeText } from '../text';

const CANCELLED_PATTERN = /^(cancell?ed|ملغي|ملغيه|ملغاه|اتلغت)$/;

/** The cells under "Night shift" are names. "Day" alone may head a column of weekdays. */
function isShiftTypeHeading(cell) {
    const shifts = parseLabels(cell);
    return shifts.length === 1 && shifts[0].type !== null && getHeaderRole(cell) !== 'day';
}

function isHeader(row) {
    const roles = row.map(getHeaderRole);
    const hasDate = roles.includes('date') || roles.includes('day');
    const hasShift = roles.includes('shift') || (roles.includes('start') && roles.includes('end'));
    return hasDate && hasShift && !row.some(parseDateCell) && !row.some(isShiftTypeHeading);
}

/** "Salma Hassan, Omar Farid" is two people, while "Hassan, Salma" is one. */
function listNames(cell) {
    const names = splitNames(cell);
    return names.length > 1 && names.every((name) => name.includes(' ')) ? names : [cell];
}

function findColumns(section) {
    const roles = section.header.map(getHeaderRole);
    const date = findDateColumn(section);
    const weekday = findWeekdayColumn(section.rows);
    const [start, end, hours] = ['start', 'end', 'hours'].map((role) => roles.indexOf(role));
    const knownLabel = findBestColumn(
        section.rows,
        (cell, index) => index !== date && index !== hours && roles[index] !== 'name' && isShiftLabel(cell),
    );
    const label = knownLabel === -1 ? roles.indexOf('shift') : knownLabel;
    // Only numbered headings ("Shift 2") count, since "Type" and "Code" can describe the same shift twice.
    const otherLabels = [...roles.keys()].filter(
        (index) => roles[index] === 'shift' && index !== label && /\d/.test(normalizeText(section.header[index])),
    );
    const name = findNameColumn(section, (index) => ![date, weekday, label].includes(index));
    // Under "Date, Duty" the cells are names, which is the dates-by-shifts layout.
    const hasLabels = knownLabel !== -1 || roles.includes('name') || start !== -1;
    return hasLabels && date !== -1 ? { date, weekday, label, otherLabels, name, start, end, hours } : null;
}

function readRow(row, columns) {
    const text = formatRow(row);
    const dateParts = parseDateCells(row[columns.date], row[columns.weekday]);
    const hours = row[columns.start] && row[columns.end] ? `${row[columns.start]}-${row[columns.end]}` : '';
    const label = [row[columns.label], hours || row[columns.hours]].filter(Boolean).join(' ');
    const nameCell = row[columns.name] ?? '';
    if (!dateParts && !label) {
        return [{ text, reason: 'missingDate' }];
    }
    if (row.some((cell) => CANCELLED_PATTERN.test(normalizeText(cell)))) {
        return [{ text, dateParts, reason: 'cancelled' }];
    }
    if (columns.name !== -1 && !hasLetter(nameCell)) {
        return [{ text, dateParts, reason: 'missingName' }];
    }
    const names = columns.name === -1 ? [null] : listNames(nameCell);
    const otherLabels = columns.otherLabels.map((index) => row[index] ?? '').filter(isShiftLabel);
    return names.flatMap((name) =>
        [label, ...otherLabels].map((rowLabel) => ({ text, name, dateParts, label: rowLabel })),
    );
}

/** Rows that are copied without their header are a list when most have a name before the label. */
function listHeaderlessSections(rows) {
    const section = { titleRows: [], header: [], rows };
    const columns = findColumns(section);
    const isComplete = (row) =>
        row[columns.name] && parseDateCells(row[columns.date]) && isShiftLabel(row[columns.label] ?? '');
    return columns && columns.name < columns.label && countMatches(rows, isComplete) * 2 > rows.length ? [section] : [];
}

function readSections(sections) {
    return sections.map((section) => {
        const columns = findColumns(section);
        return {
            titleRows: section.titleRows,
            assignments: section.rows.flatMap((row) =>
                columns ? readRow(row, columns) : [{ text: formatRow(row), reason: 'missingDate' }],
            ),
        };
    });
}

export function readShiftList(rows, monthKey) {
    return readSections(splitSections(rows, isHeader, monthKey).flatMap(splitAdjacentTables));
}

export function readHeaderlessShiftList(rows) {
    return readSections(listHeaderlessSections(rows));
}
