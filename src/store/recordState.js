// Derives the store's record fields from changes. A change is `{ collection, record, previousRecord }`.
import { sortByKey } from '../domain/collections';
import { getMonthKey } from '../domain/dates';
import { CLOCK_IN_SLOTS } from '../domain/recordSchemas';

export const EMPTY_RECORD_STATE = { profile: null, rotationBlocks: [], shifts: {}, clockIns: {}, vacationDays: {} };

// The id breaks ties, so that every device shows the same order.
const SORT_KEY_GETTERS = {
    shifts: (shift) => `${shift.date} ${shift.start} ${shift.id}`,
    clockIns: (clockIn) => `${clockIn.date} ${CLOCK_IN_SLOTS.indexOf(clockIn.slot)}`,
    vacationDays: (vacationDay) => vacationDay.date,
    rotationBlocks: (block) => `${block.startDate} ${block.id}`,
};

function replaceRecords(collection, records, changedIds, changedRecords) {
    return sortByKey(
        [...records.filter(({ id }) => !changedIds.has(id)), ...changedRecords.filter(({ deleted }) => !deleted)],
        SORT_KEY_GETTERS[collection],
    );
}

function updateMonthIndex(collection, monthIndex, changes) {
    const recordsByMonth = new Map();
    const getMonthRecords = ({ date }) => {
        const monthKey = getMonthKey(date);
        if (!recordsByMonth.has(monthKey)) {
            recordsByMonth.set(monthKey, []);
        }
        return recordsByMonth.get(monthKey);
    };
    for (const { record, previousRecord } of changes) {
        // A record whose date changed also leaves its previous month.
        getMonthRecords(previousRecord ?? record);
        getMonthRecords(record).push(record);
    }

    const changedIds = new Set(changes.map(({ record }) => record.id));
    const nextIndex = { ...monthIndex };
    for (const [monthKey, changedRecords] of recordsByMonth) {
        nextIndex[monthKey] = replaceRecords(collection, monthIndex[monthKey] ?? [], changedIds, changedRecords);
        if (nextIndex[monthKey].length === 0) {
            delete nextIndex[monthKey];
        }
    }
    return nextIndex;
}

/** Returns only the fields of `state` that `changes` replace. `changes` holds at most one change per record. */
export function applyRecordChanges(state, changes) {
    const fields = {};
    for (const collection of new Set(changes.map((change) => change.collection))) {
        const collectionChanges = changes.filter((change) => change.collection === collection);
        const records = collectionChanges.map(({ record }) => record);
        if (collection === 'profiles') {
            fields.profile = records[0].deleted ? null : records[0];
        } else if (collection === 'rotationBlocks') {
            const changedIds = new Set(records.map(({ id }) => id));
            fields.rotationBlocks = replaceRecords(collection, state.rotationBlocks, changedIds, records);
        } else {
            fields[collection] = updateMonthIndex(collection, state[collection], collectionChanges);
        }
    }
    return fields;
}
