import { seedStorage } from '../testing/seedStorage';
import { createStandIns } from './createStandIns';
import { createMemoryBackend } from './memoryBackend';
import { createMemoryStorage } from './memoryStorage';
import { createFakeNetwork } from './network';

/**
 * Builds a device and an in-memory backend from plain data, for screen tests and screenshots.
 *
 * @param users Accounts on the backend, as `{ id, email, password }`.
 * @param documents The backend's documents by collection.
 * @param userId The signed-in user, or `null`.
 * @param isSynced Whether the device already holds that user's documents.
 * @returns `{ backend, services, storageReady }`. Read the storage only after `storageReady` resolves.
 */
export function createScenario({
    users = [],
    documents = {},
    userId = null,
    isSynced = true,
    isOnline = true,
    isHanging = false,
    pendingRecords,
    preferences,
    ...standInOptions
}) {
    const backend = createMemoryBackend();
    users.forEach((user) => backend.addUser(user));
    // The documents predate the device's cursor, so a synced device pulls none of them.
    backend.seedDocuments(documents, { syncedAt: 1 });
    backend.setHanging(isHanging);

    const network = createFakeNetwork({ isOnline });
    const storage = createMemoryStorage();
    const user = users.find(({ id }) => id === userId);
    const storageReady =
        user && isSynced
            ? seedStorage(storage, { user, records: documents, pendingRecords, preferences, cursor: Date.now() })
            : Promise.resolve();

    const client = backend.createClient({ network, userId: userId ?? undefined });
    return { backend, storageReady, services: { ...createStandIns(standInOptions), ...client, network, storage } };
}
