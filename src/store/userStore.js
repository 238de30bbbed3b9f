import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../domain/errors';
import { createColleagueCacheWriter } from '../storage/colleagueCache';
import { createUserStorage, loadUserData } from '../storage/userStorage';
import { createSyncEngine } from '../sync/syncEngine';
import { createRecordRepository } from './recordRepository';
import { EMPTY_RECORD_STATE } from './recordState';

/**
 * Loads a user's data from storage. Nothing touches the network until `startSync` is called.
 * `getNow` returns the device's time in epoch milliseconds.
 */
export async function openUserStore(userId, services, getNow = () => Date.now()) {
    const { entries, cursors, ...storedState } = await loadUserData(services.storage, userId);
    const userStorage = createUserStorage(services.storage, userId);
    const writeColleagueCache = createColleagueCacheWriter(services.storage, userId, storedState);
    const store = createStore(() => ({
        ...EMPTY_RECORD_STATE,
        ...storedState,
        pendingCount: 0,
        syncErrors: {},
        isOffline: !services.network.isOnline(),
        // These two are true only when the server has said so.
        isProfileMissing: false,
        isAccountDeleted: false,
    }));

    const queue = pLimit(1);
    let isClosed = false;

    // Every write passes through here, so none can follow `close` and restore data that sign-out removed.
    function enqueue(task) {
        return isClosed ? Promise.reject(new AppError('unauthenticated')) : queue(task);
    }

    const repository = createRecordRepository({
        userId,
        store,
        userStorage,
        initialEntries: entries,
        enqueue,
        createUuid: services.createUuid,
        getNow,
    });
    const syncEngine = createSyncEngine({
        userId,
        store,
        services,
        repository,
        getNow,
        initialCursors: cursors,
        saveCursor: (collection, cursor) => enqueue(() => userStorage.writeCursor(collection, cursor)),
        saveLastSyncedAt: (instant) => enqueue(() => userStorage.writeLastSyncedAt(instant)),
        saveColleagueCache: (cache) => enqueue(() => writeColleagueCache(cache)),
    });

    /** Merges `fields`, an object or a function of the current preferences, into the preferences. */
    function setPreferences(fields) {
        return enqueue(async () => {
            const current = store.getState().preferences;
            const preferences = { ...current, ...(typeof fields === 'function' ? fields(current) : fields) };
            await userStorage.writePreferences(preferences);
            store.setState({ preferences });
        });
    }

    /** Stops sync and resolves when the queued writes have finished. */
    function close() {
        isClosed = true;
        syncEngine.stop();
        return queue(() => {});
    }

    return {
        userId,
        store,
        services,
        saveRecords: repository.saveRecords,
        setPreferences,
        watchColleagues: syncEngine.watchColleagues,
        startSync: syncEngine.start,
        retrySync: syncEngine.retry,
        close,
    };
}
