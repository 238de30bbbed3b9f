// A layout returns sections of assignments: `{ text, name, dateParts, label }` as written, or `{ text, reason }` for a
// row that it could not read. This module resolves their names, dates and labels.
import { addMonthsToMonthKey } from '../dates';
import { parseLabels } from './labels';
import { readDatesByShifts } from './layouts/datesByShifts';
import { readMessage } from './layouts/message';
import { readPeopleByDays } from './layouts/peopleByDays';
import { readHeaderlessShiftList, readShiftList } from './layouts/shiftList';
import { memoize } from './memoize';
import { getNameKey, removeTitles } from './names';
import { findMainMonth, findTitleMonth, isMonthFirstColumn, resolveDate } from './resolveDates';
import { cleanRows, formatRow } from './table';

const TABLE_LAYOUTS = [readPeopleByDays, readShiftList, readDatesByShifts, readHeaderlessShiftList];

function readSections(rows, monthKey) {
    for (const readLayout of TABLE_LAYOUTS) {
        const sections = readLayout(rows, monthKey);
        if (sections.some(({ assignments }) => assignments.some((assignment) => assignment.dateParts))) {
            return sections;
        }
    }
    return readMessage(rows, monthKey);
}

function resolveSection({ assignments }, { monthKey, resolveName, resolveLabels }) {
    const datePartsList = [...new Set(assignments.flatMap((assignment) => assignment.dateParts ?? []))];
    const isMonthFirst = isMonthFirstColumn(datePartsList, monthKey);
    const resolveDateParts = memoize((dateParts) =>
        dateParts ? resolveDate(dateParts, { monthKey, isMonthFirst }) : { reason: 'missingDate' },
    );
    const entries = [];
    const unparsedRows = [];

    for (const { text, reason, dateParts, label, name: writtenName } of assignments) {
        if (reason) {
            unparsedRows.push({ text, name: null, reason });
            continue;
        }
        const name = writtenName && resolveName(writtenName);
        const shifts = resolveLabels(label);
        const { date, ...problem } = resolveDateParts(dateParts);
        if (date) {
            entries.push(...shifts.map((shift) => ({ name, date, ...shift })));
        } else if (shifts.length > 0) {
            unparsedRows.push({ text, name, ...problem });
        }
    }
    return { entries, unparsedRows, isMonthFirst };
}

/**
 * Reads `rows` in whichever layout they have. `monthKey` completes the dates that lack a month or a year.
 *
 * Returns `{ entries, unparsedRows, names, titleMonthKey, isMonthFirst }`:
 * - `entries`: `[{ name, date, type, label, hours }]`. `name` is the person's first spelling, or `null` in a roster
 *   without names. `type` is `null` for an unknown `label`.
 * - `unparsedRows`: `[{ text, name, reason }]`, where `name` is `null` unless the row is one person's.
 */
export function parseRoster(rows, { monthKey }) {
    const sections = readSections(cleanRows(rows), monthKey);
    const titleMonthKeys = sections.map(({ titleRows }) =>
        findTitleMonth(titleRows.map(formatRow).join(' '), monthKey),
    );
    const distinctTitleMonthKeys = [...new Set(titleMonthKeys.filter(Boolean))];

    const namesByKey = new Map();
    const resolveName = memoize((writtenName) => {
        const key = getNameKey(writtenName);
        namesByKey.set(key, namesByKey.get(key) ?? removeTitles(writtenName).replace(/\n/g, ' '));
        return namesByKey.get(key);
    });
    const resolveLabels = memoize(parseLabels);

    // One `monthKey` cannot serve stacked tables of different months, so each then takes the month of its last title.
    let sectionMonthKey = monthKey;
    const results = sections.map((section, index) => {
        if (distinctTitleMonthKeys.length > 1) {
            sectionMonthKey = titleMonthKeys[index] ?? sectionMonthKey;
        }
        return resolveSection(section, { monthKey: sectionMonthKey, resolveName, resolveLabels });
    });

    return {
        entries: results.flatMap((result) => result.entries),
        unparsedRows: results.flatMap((result) => result.unparsedRows),
        names: [...namesByKey.values()],
        titleMonthKey: distinctTitleMonthKeys.length === 1 ? distinctTitleMonthKeys[0] : null,
        isMonthFirst: results.some((result) => result.isMonthFirst),
    };
}

function hasWeekdayMismatch(roster) {
    return roster.unparsedRows.some((row) => row.reason === 'weekdayMismatch');
}

/**
 * Returns the month to preset for a sheet: the one that its dates are in. Day numbers take the month in its title, its
 * name or `fileName`; else `monthKey`, or the next month when only that one fits their weekdays.
 */
export function detectRosterMonth({ name, rows }, { fileName, monthKey }) {
    const parseForMonth = memoize((candidate) => parseRoster(rows, { monthKey: candidate }));
    const namedMonthKey =
        parseForMonth(monthKey).titleMonthKey ??
        findTitleMonth(name ?? '', monthKey) ??
        findTitleMonth(fileName ?? '', monthKey);
    const candidates = namedMonthKey ? [namedMonthKey] : [monthKey, addMonthsToMonthKey(monthKey, 1)];
    const bestMonthKey = candidates.find((candidate) => !hasWeekdayMismatch(parseForMonth(candidate))) ?? candidates[0];
    const dates = new Set(parseForMonth(bestMonthKey).entries.map((entry) => entry.date));
    const mainMonthKey = findMainMonth(dates).monthKey ?? bestMonthKey;
    // Day numbers across a rollover (31, 1) all move with the preset month, so they cannot decide it.
    return parseForMonth(mainMonthKey).entries.some((entry) => dates.has(entry.date)) ? mainMonthKey : bestMonthKey;
}
