import { AppError } from '../../src/domain/errors';
import { RECORD_SCHEMAS } from '../../src/domain/recordSchemas';
import { buildSharedShift } from '../../src/domain/sharedShifts';
import { createMemoryAuth } from './memoryBackend/auth';
import { createMemoryDatabase } from './memoryBackend/database';
import { createMemoryFunctions } from './memoryBackend/functions';
import { createServer } from './memoryBackend/server';
import { createFakeNetwork } from './network';

/**
 * An in-memory stand-in for Firebase Auth, Firestore and the callables. It uses no timers: everything settles in
 * microtasks. It checks ownership and membership only; the emulator tests cover the real rules and functions.
 */
export function createMemoryBackend({ getNow = () => Date.now() } = {}) {
    const server = createServer(getNow);

    function addUser({ id, email = `${id}@example.com`, password = null, isVerified = true }) {
        server.users.set(id, { id, email, password, isVerified });
    }

    /** A seeded shift also gets its `sharedShifts` copy. Open clients receive the documents as remote changes. */
    function seedDocuments(documentsByCollection, { syncedAt = getNow() } = {}) {
        for (const [collection, documents] of Object.entries(documentsByCollection)) {
            for (const document of documents) {
                server.write(
                    collection,
                    document.id,
                    RECORD_SCHEMAS[collection] ? { syncedAt, ...document } : document,
                );
                if (collection === 'shifts') {
                    server.write('sharedShifts', document.id, buildSharedShift(document));
                }
            }
        }
    }

    function createClient({ network = createFakeNetwork(), userId = null } = {}) {
        if (userId && !server.users.has(userId)) {
            addUser({ id: userId });
        }
        const { auth, currentUserId } = createMemoryAuth({ server, network, userId });
        const client = { server, network, getUserId: currentUserId.get };
        return { auth, database: createMemoryDatabase(client), functions: createMemoryFunctions(client) };
    }

    return {
        addUser,
        seedDocuments,
        createClient,
        getUsers: () => [...server.users.values()],
        getDocuments: server.list,
        getLatestCode: (email) => server.codes.get(email),
        /** Returns the `{ name, data }` of each callable call and password reset, oldest first. */
        getCalls: () => [...server.calls],
        getReadCount: () => server.readCount,
        /** `condition` is a boolean or a predicate of `(collection, document)`. */
        refuseWrites(condition = true) {
            server.shouldRefuseWrite = typeof condition === 'function' ? condition : () => condition;
        },
        /** While hanging, no request or listener is answered. They all resume afterwards. */
        setHanging: server.isHanging.set,
        /** `handler(data)` answers in place of the callable `name`, and may throw. `null` restores the default. */
        scriptCallable: (name, handler) => server.scriptedCallables.set(name, handler),
        /** Makes the callable `name` reject with `AppError(code)`, a class that a Playwright spec cannot pass to the page. */
        refuseCallable: (name, code) => server.scriptedCallables.set(name, () => Promise.reject(new AppError(code))),
        /** Signs the user out of every client, as Auth does after a password reset. */
        revokeSessions: (userId) => server.revocation.set({ userId }),
    };
}
