// Devices for tests of the data layer, which run the real session, store, storage and sync without React.
import { toLocalDate } from '../../src/domain/dates';
import { selectAllRecords } from '../../src/store/selectors';
import { createSession } from '../../src/store/session';
import { createFakeAppState } from '../standIns/appState';
import { createMemoryBackend } from '../standIns/memoryBackend';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createFakeNetwork } from '../standIns/network';
import { buildProfile, TEST_DATE, TEST_USER_ID } from './factories';

export const TEST_PASSWORD = 'correct-password';

let nextUuid = 1;

export function createTestUuid() {
    return `00000000-0000-4000-8000-${String(nextUuid++).padStart(12, '0')}`;
}

/** Gives each test of the calling file a fake clock, set to noon on `TEST_DATE`. */
export function installFakeClock() {
    beforeEach(() => jest.useFakeTimers({ now: toLocalDate(TEST_DATE) }));
    afterEach(() => jest.useRealTimers());
}

/** Resolves when every microtask has run. Needs fake timers, which it advances by `durationMs`. */
export function advanceClock(durationMs = 0) {
    return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a memory backend that holds the test user, their profile and `documents`. */
export function createTestBackend(documents = {}, seedOptions = undefined) {
    const backend = createMemoryBackend();
    backend.addUser({ id: TEST_USER_ID, password: TEST_PASSWORD });
    backend.seedDocuments({ profiles: [buildProfile()], ...documents }, seedOptions);
    return backend;
}

/** Wraps a session on `services` with shorthands. The session is not started. */
export function createDevice(services) {
    const session = createSession(services);
    const getUserStore = () => session.store.getState().userStore;
    const getState = () => getUserStore().store.getState();
    return {
        ...services,
        session,
        getUserStore,
        getState,
        getStatus: () => session.store.getState().status,
        listRecords: (collection) => selectAllRecords(getState()[collection]),
        async saveRecord(collection, record) {
            const { records } = await getUserStore().saveRecords([{ collection, record }]);
            return records[0];
        },
    };
}

/** Starts a device on the memory `backend`. Pass another device's `storage` to restart it. */
export async function startDevice(backend, options = {}) {
    const { userId = TEST_USER_ID, storage = createMemoryStorage(), isOnline = true } = options;
    const network = createFakeNetwork({ isOnline });
    const client = backend.createClient({ network, userId });
    const device = createDevice({
        ...client,
        storage,
        network,
        appState: createFakeAppState(),
        createUuid: createTestUuid,
    });
    device.session.start();
    await advanceClock();
    return device;
}

export async function restartDevice(backend, device, options) {
    await device.session.stop();
    return startDevice(backend, { storage: device.storage, ...options });
}

export async function setOnline(device, isOnline) {
    device.network.setOnline(isOnline);
    await advanceClock();
}

/** Saves `record`, then lets the push and the other devices' pulls finish. */
export async function saveAndSync(device, collection, record) {
    const savedRecord = await device.saveRecord(collection, record);
    await advanceClock();
    return savedRecord;
}

export function listUserKeys({ storage }, userId = TEST_USER_ID) {
    return Object.keys(storage.getItems()).filter((key) => key.startsWith(`${userId}/`));
}
