import { buildProfile, buildShift } from '../../../dev/testing/factories';
import {
    advanceClock,
    createTestBackend,
    installFakeClock,
    restartDevice,
    saveAndSync,
    setOnline,
    startDevice,
} from '../../../dev/testing/testDevice';
import { addDaysToDate } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { INITIAL_RETRY_DELAY_MS } from '../backoff';
import { PUSH_CONCURRENCY, PUSH_TIMEOUT_MS } from '../push';

const WEEK_MS = 7 * 24 * 3_600_000;

let backend;
let device;

function buildShiftChanges(count) {
    return Array.from({ length: count }, (_, index) => ({
        collection: 'shifts',
        record: buildShift({ date: addDaysToDate('2027-03-01', index) }),
    }));
}

installFakeClock();

beforeEach(async () => {
    backend = createTestBackend();
    device = await startDevice(backend);
});

test('uploads a saved record', async () => {
    const shift = await saveAndSync(device, 'shifts', buildShift());

    expect(backend.getDocuments('shifts')).toEqual([{ ...shift, syncedAt: Date.now() }]);
    expect(device.getState().pendingCount).toBe(0);
});

test('shares a shift without its note', async () => {
    await saveAndSync(device, 'shifts', buildShift({ id: 'shift', type: 'night', note: 'Private' }));

    expect(backend.getDocuments('sharedShifts')).toEqual([
        {
            id: 'shift',
            userId: 'user-1',
            date: '2027-03-10',
            type: 'night',
            start: '20:00',
            end: '08:00',
            endsNextDay: true,
            department: 'Surgery',
        },
    ]);
});

test.each([{ status: 'cancelled' }, { deleted: true }])(
    'removes the shared copy of a shift with %j',
    async (fields) => {
        const shift = await saveAndSync(device, 'shifts', buildShift());

        await saveAndSync(device, 'shifts', { ...shift, ...fields });

        expect(backend.getDocuments('sharedShifts')).toEqual([]);
    },
);

test("keeps the server's groupId when it uploads a profile", async () => {
    await setOnline(device, false);
    await device.saveRecord('profiles', buildProfile({ theme: 'dark' }));
    backend.seedDocuments({ profiles: [buildProfile({ groupId: 'group-1' })] });

    await setOnline(device, true);

    expect(backend.getDocuments('profiles')).toMatchObject([{ theme: 'dark', groupId: 'group-1' }]);
});

test('uploads an edit that was made during the push of the same record', async () => {
    backend.setHanging(true);
    const shift = await saveAndSync(device, 'shifts', buildShift({ note: 'First' }));
    await saveAndSync(device, 'shifts', { ...shift, note: 'Second' });

    backend.setHanging(false);
    await advanceClock();

    expect(backend.getDocuments('shifts')).toMatchObject([{ note: 'Second' }]);
    expect(device.listRecords('shifts')).toMatchObject([{ note: 'Second' }]);
});

test('uploads 1,000 pending records after a week offline and a restart', async () => {
    await setOnline(device, false);
    await device.getUserStore().saveRecords(buildShiftChanges(1000));
    await advanceClock(WEEK_MS);

    device = await restartDevice(backend, device);

    expect(backend.getDocuments('shifts')).toHaveLength(1000);
    expect(device.getState().pendingCount).toBe(0);
});

test('runs at most PUSH_CONCURRENCY transactions at once', async () => {
    const runTransaction = jest.spyOn(device.database, 'runTransaction');
    backend.setHanging(true);

    await device.getUserStore().saveRecords(buildShiftChanges(20));
    await advanceClock();

    expect(runTransaction).toHaveBeenCalledTimes(PUSH_CONCURRENCY);
});

test('doubles the retry delay after each failure', async () => {
    const runTransaction = jest.spyOn(device.database, 'runTransaction').mockRejectedValue(new AppError('offline'));
    await saveAndSync(device, 'shifts', buildShift());

    await advanceClock(INITIAL_RETRY_DELAY_MS * (1 + 2 + 4));

    expect(runTransaction).toHaveBeenCalledTimes(4);
});

describe('a refused record', () => {
    beforeEach(async () => {
        backend.refuseWrites((collection, document) => document.id === 'refused');
        await saveAndSync(device, 'shifts', buildShift({ id: 'refused' }));
    });

    test('stays pending with its error', () => {
        expect(device.getState()).toMatchObject({
            pendingCount: 1,
            syncErrors: { refused: 'syncRefused' },
            isOffline: false,
        });
    });

    test('does not block other records', async () => {
        await saveAndSync(device, 'shifts', buildShift({ id: 'accepted' }));

        expect(backend.getDocuments('shifts')).toMatchObject([{ id: 'accepted' }]);
    });

    test('loses its error when a later sync succeeds', async () => {
        backend.refuseWrites(false);

        device.appState.resume();
        await advanceClock();

        expect(device.getState().syncErrors).toEqual({});
        expect(backend.getDocuments('shifts')).toHaveLength(1);
    });
});

describe('isOffline', () => {
    test('is true without a network', async () => {
        await setOnline(device, false);

        expect(device.getState().isOffline).toBe(true);
    });

    test('becomes true when a push times out', async () => {
        backend.setHanging(true);
        await device.saveRecord('shifts', buildShift());

        await advanceClock(PUSH_TIMEOUT_MS);

        expect(device.getState().isOffline).toBe(true);
    });

    test('stays true while the network is back but the server does not answer', async () => {
        await setOnline(device, false);
        backend.setHanging(true);

        await setOnline(device, true);

        expect(device.getState().isOffline).toBe(true);
    });

    test('becomes false when the server answers again', async () => {
        backend.setHanging(true);
        await device.saveRecord('shifts', buildShift());
        await advanceClock(PUSH_TIMEOUT_MS);

        backend.setHanging(false);
        await advanceClock(INITIAL_RETRY_DELAY_MS);

        expect(device.getState()).toMatchObject({ isOffline: false, pendingCount: 0 });
    });
});

test('lastSyncedAt survives a restart without a network', async () => {
    await advanceClock(60_000);
    const syncedAt = Date.now();
    device.appState.setActive(false);
    await advanceClock(60_000);

    device = await restartDevice(backend, device, { isOnline: false });

    expect(device.getState().lastSyncedAt).toBe(syncedAt);
});
