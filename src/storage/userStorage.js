import { buildKey, filterKeys, getCursorKey, getRecordKey, parseUserKey } from './keys';
import { ENTRY_SCHEMAS, SECTION_SCHEMAS } from './schemas';
import { ignoreStorageError, parseValue, readTexts, removeValues, writeValue, writeValues } from './values';

const SECTIONS_KEPT_ON_SIGN_OUT = ['preferences', 'invalid'];

async function readUserValues(storage, userId) {
    const keys = filterKeys(await storage.getAllKeys(), userId);
    return (await readTexts(storage, keys)).map(([key, text]) => {
        const { section, name } = parseUserKey(key);
        const schema = section === 'records' ? ENTRY_SCHEMAS[name] : SECTION_SCHEMAS[section];
        return { key, text, section, name, value: schema && parseValue(text, schema) };
    });
}

/** The cursor is removed first: without the invalid value, nothing else would show that a record is missing. */
async function setAsideInvalidRecord(storage, userId, { key, text, name: collection }) {
    await removeValues(storage, [getCursorKey(userId, collection)]);
    await writeValue(storage, buildKey(userId, 'invalid', key), text);
    await removeValues(storage, [key]);
}

/** Returns every stored value of the user. An entry is `{ collection, record, isPending }`. */
export async function loadUserData(storage, userId) {
    const data = {
        entries: [],
        cursors: {},
        preferences: {},
        lastSyncedAt: null,
        group: null,
        colleagueShifts: {},
        colleaguesUpdatedAt: null,
    };
    const invalidRecords = [];
    for (const item of await readUserValues(storage, userId)) {
        const { section, name, value } = item;
        if (value === undefined) {
            if (section === 'records') {
                invalidRecords.push(item);
            }
        } else if (section === 'records') {
            data.entries.push({ collection: name, ...value });
        } else if (name) {
            data[section][name] = value;
        } else {
            data[section] = value;
        }
    }
    for (const item of invalidRecords) {
        delete data.cursors[item.name];
        await setAsideInvalidRecord(storage, userId, item).catch(ignoreStorageError);
    }
    return data;
}

/** Returns the write operations on one user's values. Each rejects with `AppError('storageFailed')`. */
export function createUserStorage(storage, userId) {
    const getEntryKey = ({ collection, record }) => getRecordKey(userId, collection, record.id);
    const toPair = (entry) => [getEntryKey(entry), { record: entry.record, isPending: entry.isPending }];

    return {
        writeEntry: (entry) => writeValue(storage, ...toPair(entry)),
        writeEntries: (entries) => writeValues(storage, entries.map(toPair)),
        removeEntry: (entry) => removeValues(storage, [getEntryKey(entry)]),
        writeCursor: (collection, cursor) => writeValue(storage, getCursorKey(userId, collection), cursor),
        writePreferences: (preferences) => writeValue(storage, buildKey(userId, 'preferences'), preferences),
        writeLastSyncedAt: (instant) => writeValue(storage, buildKey(userId, 'lastSyncedAt'), instant),
    };
}

/** Keeps pending records and preferences. A cursor must never outlive its records, so the cursors are removed first. */
export async function removeSyncedData(storage, userId) {
    await removeValues(storage, filterKeys(await storage.getAllKeys(), userId, 'cursors'));
    const isKept = ({ section, value }) =>
        section === 'records' ? value?.isPending !== false : SECTIONS_KEPT_ON_SIGN_OUT.includes(section);
    const items = await readUserValues(storage, userId);
    await removeValues(
        storage,
        items.filter((item) => !isKept(item)).map(({ key }) => key),
    );
}

export async function removeAllUserData(storage, userId) {
    await removeValues(storage, filterKeys(await storage.getAllKeys(), userId));
}
