import { getDepartmentOnDate } from '../rotations';
import { buildShiftDraft, findOverlappingShift, isActiveShift, listOverlappingShifts, sortShifts } from '../shifts';
import { isShiftOnDates } from '../vacation';
import { parseHours } from './hours';
import { getLabelKey } from './labels';
import { normalizeText } from './text';

/** The choice for a label that the user does not work, stored beside the shift types in `labelTypes`. */
export const NOT_A_SHIFT = 'notAShift';

/** Returns `[{ key, label, dates, type }]`, one for each unknown label. `type` is the user's choice, or `null`. */
export function listUnknownLabels(entries, labelTypes) {
    const labelsByKey = new Map();
    for (const { label, date } of entries.filter((entry) => entry.type === null)) {
        const key = getLabelKey(label);
        if (!labelsByKey.has(key)) {
            labelsByKey.set(key, { key, label, dates: [], type: getChosenType(label, labelTypes) });
        }
        labelsByKey.get(key).dates.push(date);
    }
    return [...labelsByKey.values()].map((group) => ({ ...group, dates: [...new Set(group.dates)].sort() }));
}

function getChosenType(label, labelTypes) {
    const key = getLabelKey(label);
    return Object.hasOwn(labelTypes, key) ? labelTypes[key] : null;
}

function getItemKey({ date, type, start, end }) {
    return `${date} ${type} ${start} ${end}`;
}

function buildItems({ entries, labelTypes, profile, rotationBlocks }) {
    const itemsByKey = new Map();
    for (const { date, type: knownType, label, hours: knownHours } of entries) {
        const type = knownType ?? getChosenType(label, labelTypes);
        if (type && type !== NOT_A_SHIFT) {
            // The chosen type decides hours that are ambiguous without one, as in "On call 10-8".
            const hours = knownHours ?? parseHours(normalizeText(label), type);
            const department = getDepartmentOnDate(rotationBlocks, date);
            const shift = { ...buildShiftDraft({ date, type, profile, department }), ...hours };
            itemsByKey.set(getItemKey(shift), { key: getItemKey(shift), shift, hasWrittenHours: Boolean(hours) });
        }
    }
    return sortShifts([...itemsByKey.values()].map((item) => item.shift)).map((shift) =>
        itemsByKey.get(getItemKey(shift)),
    );
}

/** Without hours in the roster, a saved shift whose times the user has edited is still the same shift. */
function isSameShift({ shift, hasWrittenHours }, savedShift) {
    const hasSameHours = savedShift.start === shift.start && savedShift.end === shift.end;
    return savedShift.date === shift.date && savedShift.type === shift.type && (hasSameHours || !hasWrittenHours);
}

function classifyItem(item, { savedShifts, vacationDates, newShifts }) {
    const sameShifts = savedShifts.filter((savedShift) => isSameShift(item, savedShift));
    if (sameShifts.some(isActiveShift)) {
        return { status: 'alreadyAdded' };
    }
    const replacedShifts = listOverlappingShifts(item.shift, savedShifts);
    if (replacedShifts.length > 0) {
        return { status: 'clash', replacedShifts };
    }
    if (sameShifts.length > 0) {
        return { status: 'cancelled' };
    }
    if (isShiftOnDates(item.shift, vacationDates)) {
        return { status: 'vacation' };
    }
    const otherShift = findOverlappingShift(item.shift, newShifts);
    return otherShift ? { status: 'rosterClash', otherShift } : { status: 'new' };
}

/**
 * Compares one person's `entries` with their records. Returns `[{ key, shift, status, replacedShifts }]` in date order.
 * `status` is `new`, `alreadyAdded`, `clash` (with `replacedShifts`), `rosterClash` (with `otherShift` of the same
 * roster), `cancelled` (the user cancelled this shift) or `vacation`.
 */
export function buildPreviewItems({ entries, labelTypes, profile, rotationBlocks, savedShifts, vacationDays }) {
    const vacationDates = vacationDays.map((vacationDay) => vacationDay.date);
    const newShifts = [];
    return buildItems({ entries, labelTypes, profile, rotationBlocks }).map((item) => {
        const classification = classifyItem(item, { savedShifts, vacationDates, newShifts });
        if (classification.status === 'new') {
            newShifts.push(item.shift);
        }
        return { key: item.key, shift: item.shift, replacedShifts: [], ...classification };
    });
}

/**
 * Returns the items to save. `overrides` is a `Map` from an item's key to the user's choice, oldest first; without one,
 * only a new shift is selected. Of two overlapping items, the one that the user selected last wins.
 */
export function listSelectedItems(items, overrides) {
    const addableItems = items.filter((item) => item.status !== 'alreadyAdded');
    const chosenItems = [...overrides]
        .filter(([, isSelected]) => isSelected)
        .flatMap(([key]) => addableItems.find((item) => item.key === key) ?? [])
        .reverse();
    const defaultItems = addableItems.filter((item) => item.status === 'new' && !overrides.has(item.key));

    const selectedShifts = [];
    for (const { shift } of [...chosenItems, ...defaultItems]) {
        if (!findOverlappingShift(shift, selectedShifts)) {
            selectedShifts.push(shift);
        }
    }
    return addableItems.filter((item) => selectedShifts.includes(item.shift));
}
