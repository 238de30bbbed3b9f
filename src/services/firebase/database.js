import {
    collection,
    deleteDoc,
    disableNetwork,
    doc,
    enableNetwork,
    onSnapshot,
    query,
    runTransaction,
    serverTimestamp,
    setDoc,
    Timestamp,
    where,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { AppError } from '../../domain/errors';
import { sendRequest, toAppError } from './requests';

const REQUEST_TIMEOUT_MS = 15_000;

// The SDK would retry an unreachable server with its own backoff; src/sync decides when to retry.
const TRANSACTION_OPTIONS = { maxAttempts: 1 };

const ERROR_CODES = {
    'permission-denied': 'syncRefused',
    'invalid-argument': 'syncRefused',
    unavailable: 'offline',
    'deadline-exceeded': 'offline',
    unauthenticated: 'unauthenticated',
    // Firestore passes on the error of a failed token refresh.
    'auth/network-request-failed': 'offline',
};

/** Returns the document's fields with its `id`, and with `syncedAt` in epoch milliseconds. */
function readDocument(snapshot) {
    if (!snapshot.exists()) {
        return null;
    }
    const data = snapshot.data();
    return { ...data, id: snapshot.id, ...(data.syncedAt && { syncedAt: data.syncedAt.toMillis() }) };
}

function subscribe(target, readSnapshot, onNext, onError) {
    return onSnapshot(
        target,
        // Without this option, a change of fromCache alone raises no snapshot.
        { includeMetadataChanges: true },
        (snapshot) => onNext({ ...readSnapshot(snapshot), isFromCache: snapshot.metadata.fromCache }),
        (error) => onError(toAppError(error, ERROR_CODES)),
    );
}

export function createDatabase(firestore, network) {
    const getReference = (collectionName, id) => doc(firestore, collectionName, id);
    const getTokenReference = (userId, installationId) => getReference('deviceTokens', `${userId}_${installationId}`);

    function send(request, errorCodes = ERROR_CODES) {
        return sendRequest(network, request, (error) => toAppError(error, errorCodes));
    }

    function sendWithTimeout(request, errorCodes) {
        const options = { milliseconds: REQUEST_TIMEOUT_MS, message: new AppError('offline') };
        return send(() => pTimeout(request(), options), errorCodes);
    }

    function wrapTransaction(transaction) {
        return {
            get: async (collectionName, id) => readDocument(await transaction.get(getReference(collectionName, id))),
            set: (collectionName, id, data) => transaction.set(getReference(collectionName, id), data),
            setRecord: (collectionName, record) =>
                transaction.set(getReference(collectionName, record.id), { ...record, syncedAt: serverTimestamp() }),
            delete: (collectionName, id) => transaction.delete(getReference(collectionName, id)),
        };
    }

    return {
        runTransaction(update) {
            const runUpdate = (transaction) => update(wrapTransaction(transaction));
            return send(() => runTransaction(firestore, runUpdate, TRANSACTION_OPTIONS));
        },

        subscribeToDocument(collectionName, id, onNext, onError) {
            const readSnapshot = (snapshot) => ({ document: readDocument(snapshot) });
            return subscribe(getReference(collectionName, id), readSnapshot, onNext, onError);
        },

        /**
         * A query, not a document listener: the SDK dates a missing document by the stream's latest snapshot, and
         * discards its creation as outdated if a later commit was delivered first, as happens on the emulator.
         */
        subscribeToDeletionMarker(userId, onNext, onError) {
            const markerQuery = query(collection(firestore, 'deletedAccounts'), where('userId', '==', userId));
            return subscribe(markerQuery, (snapshot) => ({ hasMarker: !snapshot.empty }), onNext, onError);
        },

        /** Each snapshot holds only the documents that were added or modified since the previous one. */
        subscribeToChanges(collectionName, { userId, syncedSince }, onNext, onError) {
            const changesQuery = query(
                collection(firestore, collectionName),
                where('userId', '==', userId),
                where('syncedAt', '>=', Timestamp.fromMillis(syncedSince)),
            );
            const readSnapshot = (snapshot) => ({
                documents: snapshot
                    .docChanges()
                    .filter((change) => change.type !== 'removed')
                    .map((change) => readDocument(change.doc)),
            });
            return subscribe(changesQuery, readSnapshot, onNext, onError);
        },

        /** Each snapshot holds every matching document. */
        subscribeToSharedShifts({ userIds, startDate, endDate }, onNext, onError) {
            const shiftsQuery = query(
                collection(firestore, 'sharedShifts'),
                where('userId', 'in', userIds),
                where('date', '>=', startDate),
                where('date', '<=', endDate),
            );
            const readSnapshot = (snapshot) => ({ documents: snapshot.docs.map(readDocument) });
            return subscribe(shiftsQuery, readSnapshot, onNext, onError);
        },

        /** Restarts the listeners' stream at once. Each listener raises a snapshot from cache, then the server's. */
        async reconnect() {
            await disableNetwork(firestore);
            await enableNetwork(firestore);
        },

        /** A transaction, because the SDK would queue an `updateDoc` offline and apply it after the reported failure. */
        async renameGroup(groupId, name) {
            const rename = async (transaction) => transaction.update(getReference('groups', groupId), { name });
            await sendWithTimeout(() => runTransaction(firestore, rename, TRANSACTION_OPTIONS), {
                ...ERROR_CODES,
                'permission-denied': 'notGroupOwner',
            });
        },

        saveDeviceToken({ userId, installationId, token, platform }) {
            const document = { userId, token, platform, updatedAt: Date.now() };
            return sendWithTimeout(() => setDoc(getTokenReference(userId, installationId), document));
        },

        deleteDeviceToken({ userId, installationId }) {
            return sendWithTimeout(() => deleteDoc(getTokenReference(userId, installationId)));
        },
    };
}
