import { RECORD_SCHEMAS } from '../domain/recordSchemas';
import { parseRemoteRecord } from './merge';

/** A commit can become visible after one with a later server timestamp, so each pull starts this far back. */
export const CURSOR_OVERLAP_MS = 5000;

const CURSOR_COLLECTIONS = Object.keys(RECORD_SCHEMAS).filter((collection) => collection !== 'profiles');

function mergeDocuments(repository, collection, documents) {
    const records = documents.map((document) => parseRemoteRecord(collection, document)).filter(Boolean);
    return repository.mergeRecords(collection, records, 'pull');
}

function pullCollection({ userId, database, repository, listen, initialCursors, saveCursor }, collection) {
    let cursor = initialCursors[collection] ?? 0;
    let latestSyncedAt = cursor;

    listen({
        subscribe(onSnapshot, onError) {
            const syncedSince = Math.max(cursor - CURSOR_OVERLAP_MS, 0);
            return database.subscribeToChanges(collection, { userId, syncedSince }, onSnapshot, onError);
        },
        async handleSnapshot({ documents, isFromCache }) {
            await mergeDocuments(repository, collection, documents);
            latestSyncedAt = documents.reduce((latest, { syncedAt }) => Math.max(latest, syncedAt), latestSyncedAt);
            // A snapshot from cache can lack older documents, which a moved cursor would skip for good.
            if (!isFromCache && latestSyncedAt > cursor) {
                await saveCursor(collection, latestSyncedAt);
                cursor = latestSyncedAt;
            }
        },
    });
}

/** The profile has no cursor because the server changes its `groupId` without a new `syncedAt`. */
function pullProfile({ userId, store, database, repository, listen, onResponse }) {
    listen({
        subscribe: (onSnapshot, onError) => database.subscribeToDocument('profiles', userId, onSnapshot, onError),
        async handleSnapshot({ document, isFromCache }) {
            if (!isFromCache && document) {
                await mergeDocuments(repository, 'profiles', [document]);
            } else if (!isFromCache) {
                store.setState({ isProfileMissing: true });
            }
            onResponse(!isFromCache);
        },
        handleError: () => onResponse(false),
    });
}

function watchDeletionMarker({ userId, store, database, listen }) {
    listen({
        subscribe: (onSnapshot, onError) => database.subscribeToDeletionMarker(userId, onSnapshot, onError),
        handleSnapshot({ hasMarker }) {
            if (hasMarker) {
                store.setState({ isAccountDeleted: true });
            }
        },
    });
}

/** Starts the listeners on the user's own documents. `onResponse(hasResponded)` follows the connection to the server. */
export function startPull(context) {
    watchDeletionMarker(context);
    CURSOR_COLLECTIONS.forEach((collection) => pullCollection(context, collection));
    pullProfile(context);
}
