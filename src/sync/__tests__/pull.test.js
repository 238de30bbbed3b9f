import { buildProfile, buildShift } from '../../../dev/testing/factories';
import {
    advanceClock,
    createTestBackend,
    installFakeClock,
    restartDevice,
    startDevice,
} from '../../../dev/testing/testDevice';
import { addDaysToDate } from '../../domain/dates';
import { INITIAL_RETRY_DELAY_MS } from '../backoff';
import { CURSOR_OVERLAP_MS } from '../pull';
import { CONNECTION_TIMEOUT_MS, RECONNECT_DELAY_MS } from '../syncEngine';

const CURSOR_KEY = 'user-1/cursors/shifts';

function buildHistory(count) {
    return Array.from({ length: count }, (_, index) =>
        buildShift({ date: addDaysToDate('2025-01-01', index), syncedAt: Date.now() - (count - index) * 60_000 }),
    );
}

installFakeClock();

test('publishes a snapshot of 2,000 records to the store once', async () => {
    const backend = createTestBackend();
    const device = await startDevice(backend);
    const listener = jest.fn();
    device.getUserStore().store.subscribe(listener);

    backend.seedDocuments({ shifts: buildHistory(2000) });
    await advanceClock();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(device.listRecords('shifts')).toHaveLength(2000);
});

test('reads only the profile and the overlap when it opens with nothing new', async () => {
    const backend = createTestBackend({ shifts: buildHistory(500) });
    const device = await startDevice(backend);
    const initialReadCount = backend.getReadCount();

    await restartDevice(backend, device);

    expect(backend.getReadCount() - initialReadCount).toBe(2);
});

test('pulls a record whose syncedAt is within the overlap before the cursor', async () => {
    const backend = createTestBackend({ shifts: [buildShift()] });
    const device = await startDevice(backend);
    await device.session.stop();
    backend.seedDocuments({ shifts: [buildShift()] }, { syncedAt: Date.now() - CURSOR_OVERLAP_MS });

    const restartedDevice = await startDevice(backend, { storage: device.storage });

    expect(restartedDevice.listRecords('shifts')).toHaveLength(2);
});

test('skips a document that it cannot read, and keeps the others', async () => {
    const backend = createTestBackend({ shifts: [{ ...buildShift(), type: 'unknown' }, buildShift({ id: 'valid' })] });

    const device = await startDevice(backend);

    expect(device.listRecords('shifts')).toMatchObject([{ id: 'valid' }]);
});

test('adopts a groupId that the server wrote without a new updatedAt', async () => {
    const backend = createTestBackend();
    const device = await startDevice(backend);

    backend.seedDocuments({ profiles: [buildProfile({ groupId: 'group-1' })] });
    await advanceClock();

    expect(device.getState().profile.groupId).toBe('group-1');
});

test('does not move the cursor for a snapshot from cache', async () => {
    const backend = createTestBackend();
    const device = await startDevice(backend);
    await device.session.stop();
    const subscribeToChanges = jest.spyOn(device.database, 'subscribeToChanges').mockReturnValue(() => {});
    await device.session.start();
    const [, , onSnapshot] = subscribeToChanges.mock.calls.find(([collection]) => collection === 'shifts');

    onSnapshot({ documents: [buildShift({ syncedAt: Date.now() })], isFromCache: true });
    await advanceClock();

    expect(device.listRecords('shifts')).toHaveLength(1);
    expect(await device.storage.getItem(CURSOR_KEY)).toBeNull();
});

describe('when storage refuses a pulled record', () => {
    let device;

    beforeEach(async () => {
        const backend = createTestBackend();
        device = await startDevice(backend);
        device.storage.failWrites((key) => key.endsWith('/first'));
        backend.seedDocuments({ shifts: [buildShift({ id: 'first' })] });
        await advanceClock(60_000);
        backend.seedDocuments({ shifts: [buildShift({ id: 'second' })] });
        await advanceClock();
    });

    test('a later record does not move the cursor past it', async () => {
        expect(await device.storage.getItem(CURSOR_KEY)).toBeNull();
    });

    test('the device does not report itself as synced', async () => {
        const { lastSyncedAt } = device.getState();

        device.appState.setActive(false);

        expect(device.getState().lastSyncedAt).toBe(lastSyncedAt);
    });

    test('it arrives once storage has space again', async () => {
        device.storage.failWrites(false);

        await advanceClock(INITIAL_RETRY_DELAY_MS * 10);

        expect(device.listRecords('shifts')).toMatchObject([{ id: 'first' }, { id: 'second' }]);
    });

    test('the device reports itself as synced once it has arrived', async () => {
        const recoveryStartedAt = Date.now();
        device.storage.failWrites(false);

        await advanceClock(INITIAL_RETRY_DELAY_MS * 10);

        expect(device.getState().lastSyncedAt).toBeGreaterThan(recoveryStartedAt);
    });
});

test('restarts the connection when the server stays unresponsive', async () => {
    const backend = createTestBackend();
    const previousDevice = await startDevice(backend);
    backend.setHanging(true);
    const device = await restartDevice(backend, previousDevice);
    const reconnect = jest.spyOn(device.database, 'reconnect');

    await advanceClock(CONNECTION_TIMEOUT_MS + RECONNECT_DELAY_MS);

    expect(reconnect).toHaveBeenCalledTimes(1);
});
