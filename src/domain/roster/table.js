// A row is an array of cleaned strings. A section is `{ titleRows, header, rows }`: one table of a sheet.
import { parseDateCell, parseWeekdayCell } from './dateParts';
import { memoize } from './memoize';
import { findTitleMonth } from './resolveDates';
import { cleanText, hasLetter, listWords, removeArticle } from './text';

// A header takes the first role that one of its words has, so "Shift date" is a date and "Shift name" a shift.
const HEADER_WORDS = Object.entries({
    date: 'date dates تاريخ',
    start: 'start from بداية من',
    end: 'end to نهاية إلى',
    hours: 'time hours وقت ساعات ميعاد موعد',
    other: 'note notes comment comments remarks department unit ward phone mobile id total ملاحظات قسم وحدة رقم إجمالي',
    shift: 'shift duty type code وردية شيفت نبطشية نوبتجية نوع فترة',
    name: 'name names intern interns doctor dr staff officer employee اسم أسماء طبيب دكتور',
    day: 'day weekday يوم',
}).map(([role, words]) => ({ role, words: new Set(listWords(words)) }));

function formatCell(value) {
    if (!(value instanceof Date)) {
        return cleanText(String(value ?? ''));
    }
    // A spreadsheet's date is in UTC, and a time of day is a date in 1899.
    const isoText = value.toJSON() ?? '';
    return value.getUTCFullYear() < 1905 ? isoText.slice(11, 16) : isoText.slice(0, 10);
}

/** Converts a library's rows to rows of strings, and drops those without a letter or a digit. */
export function cleanRows(rows) {
    return rows
        .map((row) => Array.from(row, formatCell))
        .filter((row) => row.some((cell) => listWords(cell).length > 0));
}

export function formatRow(row) {
    return row.filter(Boolean).join(', ');
}

export function countMatches(items, predicate) {
    return items.filter(predicate).length;
}

/** Returns a key of `HEADER_WORDS`, or `null`. */
export const getHeaderRole = memoize((cell) => {
    const cellWords = listWords(cell).map(removeArticle);
    return HEADER_WORDS.find(({ words }) => cellWords.some((word) => words.has(word)))?.role ?? null;
});

/** Returns the index of the column whose cells have the highest positive total of `scoreCell`, or -1. */
export function findBestColumn(rows, scoreCell) {
    const scores = [];
    for (const row of rows) {
        row.forEach((cell, index) => {
            scores[index] = (scores[index] ?? 0) + (cell ? Number(scoreCell(cell, index)) : 0);
        });
    }
    return scores.reduce((bestIndex, score, index) => (score > (scores[bestIndex] ?? 0) ? index : bestIndex), -1);
}

/** Full dates outweigh day numbers, and day numbers under a date header outweigh a column of serial numbers. */
export function findDateColumn({ header, rows }) {
    const roles = header.map(getHeaderRole);
    return findBestColumn(rows, (cell, index) => {
        const dateParts = parseDateCell(cell);
        if (!dateParts) {
            return 0;
        }
        return (dateParts.month === null ? 1 : 2) * (roles[index] === 'date' || roles[index] === 'day' ? 3 : 1);
    });
}

export function findWeekdayColumn(rows) {
    const index = findBestColumn(rows, (cell) => parseWeekdayCell(cell) !== null);
    const cells = rows.map((row) => row[index]).filter(Boolean);
    return countMatches(cells, (cell) => parseWeekdayCell(cell) !== null) * 2 > cells.length ? index : -1;
}

/** Returns the column that `header` calls a name, else the column with most distinct text that `isCandidate` allows. */
export function findNameColumn({ header, rows }, isCandidate) {
    const roles = header.map(getHeaderRole);
    if (roles.includes('name')) {
        return roles.indexOf('name');
    }
    const seenCells = new Set();
    return findBestColumn(rows, (cell, index) => {
        const key = `${index} ${cell}`;
        const isNewName = isCandidate(index) && !roles[index] && hasLetter(cell) && !seenCells.has(key);
        seenCells.add(key);
        return isNewName;
    });
}

function isMonthTitle(row, monthKey) {
    return countMatches(row, Boolean) === 1 && findTitleMonth(formatRow(row), monthKey) !== null;
}

function isWeekdayRow(row) {
    return countMatches(row, (cell) => cell && parseWeekdayCell(cell) !== null) * 2 > countMatches(row, Boolean);
}

/** Starts a section at each row that `isHeader` accepts, so that tables stacked in one sheet are read separately. */
export function splitSections(rows, isHeader, monthKey) {
    const sections = [];
    let currentRows = [];
    for (const row of rows) {
        if (isHeader(row)) {
            const isBodyRow = (bodyRow) => !isMonthTitle(bodyRow, monthKey) && !isWeekdayRow(bodyRow);
            const titleIndex = sections.length === 0 ? 0 : currentRows.findLastIndex(isBodyRow) + 1;
            const titleRows = currentRows.splice(titleIndex);
            currentRows = [];
            sections.push({ titleRows, header: row, rows: currentRows });
        } else {
            currentRows.push(row);
        }
    }
    return sections;
}

/** Returns one section for each table of `section` that repeats the first one's headings beside it. */
export function splitAdjacentTables(section) {
    const { titleRows, header, rows } = section;
    const dateHeading = header[findDateColumn(section)];
    const dateIndexes = [...header.keys()].filter(
        (index) => dateHeading && header[index] === dateHeading && rows.some((row) => parseDateCell(row[index] ?? '')),
    );
    const firstIndex = header.findIndex(Boolean);
    const startIndexes = dateIndexes
        .map((dateIndex) => firstIndex + dateIndex - dateIndexes[0])
        .filter((startIndex) => header[startIndex] === header[firstIndex]);
    if (startIndexes.length < 2) {
        return [section];
    }
    return startIndexes.map((startIndex, tableIndex) => {
        const sliceRow = (row) => row.slice(startIndex, startIndexes[tableIndex + 1]);
        return { titleRows, header: sliceRow(header), rows: rows.map(sliceRow).filter((row) => row.some(Boolean)) };
    });
}

/** Returns the row of weekday names directly below or above the section's header, or `undefined`. */
export function findWeekdayRow({ titleRows, rows }) {
    return [rows[0], titleRows.at(-1)].find((row) => row && isWeekdayRow(row));
}
