import { AppError } from '../../../src/domain/errors';
import { createObservable } from '../observable';

/** The state that the clients of one memory backend share. */
export function createServer(getNow) {
    const collections = new Map();
    const lastWrite = createObservable(null);
    const isHanging = createObservable(false);
    let lastId = 0;

    function getCollection(collection) {
        if (!collections.has(collection)) {
            collections.set(collection, new Map());
        }
        return collections.get(collection);
    }

    /** `data` of `null` deletes the document. */
    function write(collection, id, data) {
        if (data) {
            getCollection(collection).set(id, { ...data, id });
        } else {
            getCollection(collection).delete(id);
        }
        lastWrite.set({ collection, id });
    }

    /** Resolves when a request over `network` reaches the server. */
    async function receiveRequest(network) {
        if (!network.isOnline()) {
            throw new AppError('offline');
        }
        if (isHanging.get()) {
            await new Promise((resolve) => {
                const unsubscribe = isHanging.subscribe(() => {
                    unsubscribe();
                    resolve();
                });
            });
        }
    }

    const users = new Map();
    return {
        getNow,
        users,
        findUser: (email) => [...users.values()].find((user) => user.email === email.trim().toLowerCase()),
        createSerialNumber: () => ++lastId,
        codes: new Map(),
        calls: [],
        scriptedCallables: new Map(),
        readCount: 0,
        shouldRefuseWrite: () => false,
        isHanging,
        revocation: createObservable(null),
        read: (collection, id) => getCollection(collection).get(id) ?? null,
        list: (collection) => [...getCollection(collection).values()],
        write,
        subscribeToWrites: lastWrite.subscribe,
        receiveRequest,
    };
}
