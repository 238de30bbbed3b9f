import { isDateInRange } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { createObservable } from '../observable';

function copyDocument(document) {
    return JSON.parse(JSON.stringify(document));
}

/** Has the interface of src/services/firebase/database.js. */
export function createMemoryDatabase({ server, network, getUserId }) {
    const reconnectCount = createObservable(0);

    function assertWritable(collection, document) {
        const isOwner = document.userId === getUserId() && !server.read('deletedAccounts', getUserId());
        if (!isOwner || server.shouldRefuseWrite(collection, document)) {
            throw new AppError('syncRefused');
        }
    }

    async function runTransaction(update) {
        const reads = [];
        const writes = [];
        const set = (collection, id, data) => writes.push({ collection, id, data });
        const result = await update({
            async get(collection, id) {
                await server.receiveRequest(network);
                const document = server.read(collection, id);
                if (document && document.userId !== getUserId()) {
                    throw new AppError('syncRefused');
                }
                server.readCount += 1;
                reads.push({ collection, id, document });
                return copyDocument(document);
            },
            set,
            setRecord: (collection, record) => writes.push({ collection, id: record.id, data: record, isRecord: true }),
            delete: (collection, id) => set(collection, id, null),
        });
        await server.receiveRequest(network);
        if (reads.some(({ collection, id, document }) => server.read(collection, id) !== document)) {
            throw new AppError('unexpected', { reason: 'A document changed during the transaction' });
        }
        writes.filter(({ data }) => data).forEach(({ collection, data }) => assertWritable(collection, data));
        for (const { collection, id, data, isRecord } of writes) {
            server.write(collection, id, isRecord ? { ...data, syncedAt: server.getNow() } : data);
        }
        return result;
    }

    /** Calls `onNext(changedDocuments, isFromCache)` after the matching documents or the connection change. */
    function listen({ collection, isMatch, isAllowed }, onNext, onError) {
        const matchedIds = new Set();
        const changedIds = new Set(server.list(collection).map(({ id }) => id));
        let wasFromCache = null;
        let isScheduled = false;
        let isActive = true;

        function takeChangedDocuments() {
            const documents = [...changedIds].map((id) => server.read(collection, id)).filter((d) => d && isMatch(d));
            const removedCount = [...changedIds].filter((id) => matchedIds.delete(id)).length;
            documents.forEach(({ id }) => matchedIds.add(id));
            changedIds.clear();
            server.readCount += documents.length;
            return { documents, hasChanged: documents.length + removedCount > 0 };
        }

        function deliverSnapshot() {
            isScheduled = false;
            const isFromCache = !network.isOnline();
            if (!isActive || (server.isHanging.get() && !isFromCache)) {
                return;
            }
            if (!isFromCache && !isAllowed()) {
                unsubscribe();
                onError(new AppError('syncRefused'));
                return;
            }
            const { documents, hasChanged } = isFromCache ? { documents: [] } : takeChangedDocuments();
            if (hasChanged || isFromCache !== wasFromCache) {
                wasFromCache = isFromCache;
                const readMatches = () => (isFromCache ? [] : [...matchedIds].map((id) => server.read(collection, id)));
                onNext({ changedDocuments: documents, readMatches, isFromCache });
            }
        }

        function scheduleSnapshot() {
            if (!isScheduled) {
                isScheduled = true;
                Promise.resolve().then(deliverSnapshot);
            }
        }

        const unsubscribeFunctions = [
            network.subscribe(scheduleSnapshot),
            server.isHanging.subscribe(scheduleSnapshot),
            reconnectCount.subscribe(() => {
                wasFromCache = null;
                scheduleSnapshot();
            }),
            server.subscribeToWrites((write) => {
                if (write.collection === collection) {
                    changedIds.add(write.id);
                }
                scheduleSnapshot();
            }),
        ];

        function unsubscribe() {
            isActive = false;
            unsubscribeFunctions.forEach((unsubscribeFunction) => unsubscribeFunction());
        }

        scheduleSnapshot();
        return unsubscribe;
    }

    function areInOwnGroup(userIds) {
        return server.list('groups').some(({ memberIds }) => [getUserId(), ...userIds].every((id) => memberIds[id]));
    }

    return {
        runTransaction,
        reconnect: async () => reconnectCount.set(reconnectCount.get() + 1),

        subscribeToDocument(collection, id, onNext, onError) {
            const isAllowed = () =>
                collection === 'groups' ? server.read(collection, id)?.memberIds[getUserId()] : id === getUserId();
            return listen(
                { collection, isMatch: (document) => document.id === id, isAllowed },
                ({ readMatches, isFromCache }) =>
                    onNext({ document: copyDocument(readMatches()[0] ?? null), isFromCache }),
                onError,
            );
        },

        subscribeToDeletionMarker(userId, onNext, onError) {
            const isMatch = (document) => document.userId === userId;
            return listen(
                { collection: 'deletedAccounts', isMatch, isAllowed: () => userId === getUserId() },
                ({ readMatches, isFromCache }) => onNext({ hasMarker: readMatches().length > 0, isFromCache }),
                onError,
            );
        },

        subscribeToChanges(collection, { userId, syncedSince }, onNext, onError) {
            const isMatch = (document) => document.userId === userId && document.syncedAt >= syncedSince;
            return listen(
                { collection, isMatch, isAllowed: () => userId === getUserId() },
                ({ changedDocuments, isFromCache }) =>
                    onNext({ documents: copyDocument(changedDocuments), isFromCache }),
                onError,
            );
        },

        subscribeToSharedShifts({ userIds, ...range }, onNext, onError) {
            if (userIds.length === 0 || userIds.length > 30) {
                throw new RangeError(`userIds must hold 1 to 30 values; received ${userIds.length}`);
            }
            const isMatch = (document) => userIds.includes(document.userId) && isDateInRange(document.date, range);
            return listen(
                { collection: 'sharedShifts', isMatch, isAllowed: () => areInOwnGroup(userIds) },
                ({ readMatches, isFromCache }) => onNext({ documents: copyDocument(readMatches()), isFromCache }),
                onError,
            );
        },

        async renameGroup(groupId, name) {
            await server.receiveRequest(network);
            const group = server.read('groups', groupId);
            if (group?.ownerId !== getUserId() || server.shouldRefuseWrite('groups', group)) {
                throw new AppError('notGroupOwner');
            }
            server.write('groups', groupId, { ...group, name });
        },

        async saveDeviceToken({ userId, installationId, token, platform }) {
            await server.receiveRequest(network);
            const document = { userId, token, platform, updatedAt: server.getNow() };
            assertWritable('deviceTokens', document);
            server.write('deviceTokens', `${userId}_${installationId}`, document);
        },

        async deleteDeviceToken({ userId, installationId }) {
            await server.receiveRequest(network);
            assertWritable('deviceTokens', { userId });
            server.write('deviceTokens', `${userId}_${installationId}`, null);
        },
    };
}
