// A device for the convergence test. Its store, storage and sync are the real code, but each storage write,
// request and snapshot waits in `steps` until the test runs it or fails it.
import { createFakeAppState } from '../../../dev/standIns/appState';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createFakeNetwork } from '../../../dev/standIns/network';
import { TEST_USER_ID } from '../../../dev/testing/factories';
import { createTestUuid } from '../../../dev/testing/testDevice';
import { AppError } from '../../domain/errors';
import { openUserStore } from '../../store/userStore';

function createSteppedStorage(storage, waitForStep, isProcessAlive) {
    async function setItem(key, value) {
        await waitForStep(new Error('Storage is full'));
        if (!isProcessAlive()) {
            throw new Error('The process ended before the write');
        }
        await storage.setItem(key, value);
    }

    async function multiSet(pairs) {
        for (const [key, value] of pairs) {
            await setItem(key, value);
        }
    }

    return { ...storage, setItem, multiSet };
}

function createSteppedDatabase(database, waitForStep) {
    const waitForNetworkStep = () => waitForStep(new AppError('offline'));

    async function runTransaction(update) {
        await waitForNetworkStep();
        const result = await database.runTransaction(async (transaction) => {
            const updateResult = await update(transaction);
            await waitForNetworkStep();
            return updateResult;
        });
        // The server has committed, so failing this step loses the acknowledgement.
        await waitForNetworkStep();
        return result;
    }

    // Like the SDK's, a listener delivers its snapshots in order and none after an error.
    const delaySnapshots = (subscribe) => (collection, target, onSnapshot, onError) => {
        let tail = Promise.resolve();
        const enqueueSnapshot = (snapshot) => {
            tail = tail.then(waitForNetworkStep).then(() => onSnapshot(snapshot));
            tail.catch(onError);
        };
        return subscribe(collection, target, enqueueSnapshot, onError);
    };

    return {
        ...database,
        runTransaction,
        subscribeToChanges: delaySnapshots(database.subscribeToChanges),
        subscribeToDocument: delaySnapshots(database.subscribeToDocument),
    };
}

export async function createSimulatedDevice({ backend, clockOffsetMs, initialItems }) {
    const storage = createMemoryStorage(initialItems);
    const network = createFakeNetwork();
    const { database } = backend.createClient({ network, userId: TEST_USER_ID });
    const steps = [];
    const device = { storage, network, steps, userStore: null, restart };
    let currentProcessId = 0;

    function waitForStep(error) {
        return new Promise((resolve, reject) => steps.push({ run: resolve, fail: () => reject(error) }));
    }

    /** Ends the process wherever it is: its storage writes are lost, but its requests may still reach the server. */
    async function restart() {
        const processId = ++currentProcessId;
        device.userStore?.close();
        const services = {
            storage: createSteppedStorage(storage, waitForStep, () => processId === currentProcessId),
            database: createSteppedDatabase(database, waitForStep),
            network,
            appState: createFakeAppState(),
            createUuid: createTestUuid,
        };
        device.userStore = await openUserStore(TEST_USER_ID, services, () => Date.now() + clockOffsetMs);
        device.userStore.startSync();
    }

    await restart();
    return device;
}
