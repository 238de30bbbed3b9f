// Devices that run the real Firebase adapters against the emulators. Importing this file registers their cleanup.
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { disableNetwork, setLogLevel } from 'firebase/firestore';

import { closeAdminApp, createUser, writeDocuments } from '../emulators/admin';
import { connectEmulators } from '../emulators/connectEmulators';
import { LOOPBACK_HOST, PROJECT_ID } from '../emulators/constants';
import { getPorts } from '../ports';
import { createFakeAppState } from '../standIns/appState';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { createFakeNetwork } from '../standIns/network';
import { buildProfile } from './factories';
import { createDevice } from './testDevice';
import { waitUntil } from './waitUntil';
import { createFirebaseServices } from '../../src/services/firebase/firebaseServices';

const cleanupTasks = [];

// The SDK logs each refused request, and these tests provoke some.
setLogLevel('silent');

afterEach(() => Promise.all(cleanupTasks.splice(0).map((task) => task())));
afterAll(closeAdminApp);

export async function createUserWithProfile() {
    const user = await createUser();
    await writeDocuments({ profiles: [buildProfile({ userId: user.id })] });
    return user;
}

/** Returns a signed-out device whose session has not started. `sdk` holds the SDK instances behind its adapters. */
export function createEmulatorDevice(storage = createMemoryStorage()) {
    const network = createFakeNetwork();
    let sdk;
    const firebaseServices = createFirebaseServices({
        config: { apiKey: 'emulator', projectId: PROJECT_ID },
        persistence: inMemoryPersistence,
        network,
        appName: crypto.randomUUID(),
        configureSdk(instances) {
            sdk = instances;
            connectEmulators(sdk, LOOPBACK_HOST, getPorts(process.env.WARDIYA_PORT_OFFSET));
        },
    });
    const createUuid = () => crypto.randomUUID();
    const device = createDevice({ ...firebaseServices, storage, network, appState: createFakeAppState(), createUuid });
    cleanupTasks.push(async () => {
        await device.session.stop();
        await deleteApp(sdk.auth.app);
    });
    return { ...device, sdk };
}

/** Resolves when `user` is signed in on `device` and the server has answered. */
export async function startEmulatorDevice(user, device = createEmulatorDevice()) {
    await device.auth.signInWithPassword(user.email, user.password);
    await device.session.start();
    await waitUntil(() => expect(device.getState().lastSyncedAt).not.toBeNull());
    return device;
}

export function waitUntilPushed(device, timeoutMs) {
    return waitUntil(() => expect(device.getState().pendingCount).toBe(0), timeoutMs);
}

/** Cuts the SDK's stream too. Only the app's own `database.reconnect` restores it. */
export async function disconnectDevice(device) {
    device.network.setOnline(false);
    await disableNetwork(device.sdk.firestore);
}
