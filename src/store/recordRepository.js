import { isDeepEqual } from '../domain/collections';
import { AppError } from '../domain/errors';
import { mergeRemoteRecord } from '../sync/merge';
import { applyRecordChanges } from './recordState';
import { buildNextVersion, buildUndoChange, resolveRecordId } from './recordVersions';

function getEntryId(collection, recordId) {
    return `${collection}/${recordId}`;
}

/**
 * Holds every entry (`{ collection, record, isPending }`) of one user, tombstones included, and is the only writer
 * of records to storage and to `store`. Saves and merges run through the serial queue `enqueue`, so each compares
 * `updatedAt` with the latest version.
 */
export function createRecordRepository({ userId, store, userStorage, initialEntries, enqueue, createUuid, getNow }) {
    const entries = new Map();
    const pendingEntries = new Map();
    const saveListeners = new Set();

    const getEntry = (collection, recordId) => entries.get(getEntryId(collection, recordId));

    function publishEntries(changedEntries) {
        if (changedEntries.length === 0) {
            return;
        }
        const state = store.getState();
        const changes = [];
        let { syncErrors } = state;
        for (const entry of changedEntries) {
            const { collection, record } = entry;
            const entryId = getEntryId(collection, record.id);
            const previousRecord = entries.get(entryId)?.record;
            entries.set(entryId, entry);
            if (record !== previousRecord) {
                changes.push({ collection, record, previousRecord });
            }
            if (entry.isPending) {
                pendingEntries.set(entryId, entry);
            } else {
                pendingEntries.delete(entryId);
                syncErrors = omitKey(syncErrors, record.id);
            }
        }
        store.setState({ ...applyRecordChanges(state, changes), pendingCount: pendingEntries.size, syncErrors });
    }

    /** An entry that cannot be rolled back is published instead, so that the store never disagrees with storage. */
    async function rollBackEntries(writtenEntries) {
        const remainingEntries = [];
        for (const entry of [...writtenEntries].reverse()) {
            const previousEntry = getEntry(entry.collection, entry.record.id);
            try {
                await (previousEntry ? userStorage.writeEntry(previousEntry) : userStorage.removeEntry(entry));
            } catch {
                remainingEntries.push(entry);
            }
        }
        publishEntries(remainingEntries);
    }

    async function writeEntriesInOrder(newEntries) {
        for (const [index, entry] of newEntries.entries()) {
            try {
                await userStorage.writeEntry(entry);
            } catch (error) {
                await rollBackEntries(newEntries.slice(0, index));
                throw error;
            }
        }
    }

    function buildVersion(change) {
        const { collection } = change;
        const id = resolveRecordId(change, userId, createUuid);
        const previousRecord = getEntry(collection, id)?.record;
        const record = buildNextVersion(collection, { ...change.record, id, userId }, previousRecord, getNow());
        return { collection, record, previousRecord };
    }

    /** Throws the AppError 'undoConflict' if a record has changed since `versions`, whose undo would overwrite it. */
    function buildUndoChanges(versions) {
        if (versions.some(({ collection, record }) => !isDeepEqual(getEntry(collection, record.id).record, record))) {
            throw new AppError('undoConflict');
        }
        return versions.map(buildUndoChange).reverse();
    }

    function saveRecords(changes) {
        return enqueue(async () => {
            const versions = (typeof changes === 'function' ? changes(store.getState()) : changes).map(buildVersion);
            // The last change to a record wins.
            const versionsById = new Map(versions.map((item) => [getEntryId(item.collection, item.record.id), item]));
            const newVersions = [...versionsById.values()].filter((item) => item.record !== item.previousRecord);
            const newEntries = newVersions.map(({ collection, record }) => ({ collection, record, isPending: true }));

            await writeEntriesInOrder(newEntries);
            publishEntries(newEntries);
            saveListeners.forEach((listener) => listener());
            return {
                records: versions.map(({ record }) => record),
                undo: () => saveRecords(() => buildUndoChanges(newVersions)),
            };
        });
    }

    /** `source` is `'pull'` for a listener's snapshot and `'push'` for the result of a transaction. */
    function mergeRecords(collection, remoteRecords, source) {
        return enqueue(async () => {
            const changedEntries = remoteRecords.flatMap((record) => {
                const localEntry = getEntry(collection, record.id);
                const entry = mergeRemoteRecord(localEntry, { collection, record, source });
                return entry === localEntry ? [] : [entry];
            });
            await userStorage.writeEntries(changedEntries);
            publishEntries(changedEntries);
        });
    }

    function setSyncError({ collection, record }, code) {
        const { syncErrors } = store.getState();
        if (getEntry(collection, record.id).isPending && syncErrors[record.id] !== code) {
            store.setState({ syncErrors: { ...syncErrors, [record.id]: code } });
        }
    }

    function subscribeToSaves(listener) {
        saveListeners.add(listener);
        return () => saveListeners.delete(listener);
    }

    publishEntries(initialEntries);
    const listPendingEntries = () => [...pendingEntries.values()];
    return { getEntry, listPendingEntries, saveRecords, mergeRecords, setSyncError, subscribeToSaves };
}

function omitKey(object, key) {
    if (!(key in object)) {
        return object;
    }
    const { [key]: omittedValue, ...rest } = object;
    return rest;
}
