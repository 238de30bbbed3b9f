import { buildProfile, buildShift, TEST_USER_ID } from '../../../dev/testing/factories';
import {
    advanceClock,
    createTestBackend,
    installFakeClock,
    listUserKeys,
    restartDevice,
    saveAndSync,
    setOnline,
    startDevice,
    TEST_PASSWORD,
} from '../../../dev/testing/testDevice';
import { AppError } from '../../domain/errors';
import { SIGN_OUT_TASK_TIMEOUT_MS } from '../session';

const OTHER_USER_ID = 'user-2';
const PENDING_KEY = 'user-1/records/shifts/pending';

let backend;
let device;

const listShiftIds = () => device.listRecords('shifts').map(({ id }) => id);

async function signIn(userId) {
    await device.auth.signInWithPassword(`${userId}@example.com`, TEST_PASSWORD);
    await advanceClock();
}

async function savePendingShift() {
    await setOnline(device, false);
    await device.saveRecord('shifts', buildShift({ id: 'pending' }));
}

installFakeClock();

beforeEach(async () => {
    backend = createTestBackend({ shifts: [buildShift({ id: 'synced' })] });
    backend.addUser({ id: OTHER_USER_ID, password: TEST_PASSWORD });
    backend.seedDocuments({ profiles: [buildProfile({ userId: OTHER_USER_ID })] });
    device = await startDevice(backend);
});

describe('signOut', () => {
    test('leaves only the pending records on the device', async () => {
        await savePendingShift();

        await device.session.signOut();

        expect(listUserKeys(device)).toEqual([PENDING_KEY]);
    });

    test('removes the cursors before the records', async () => {
        const multiRemove = jest.spyOn(device.storage, 'multiRemove');

        await device.session.signOut();

        const removedKeys = multiRemove.mock.calls.flat(2).filter((key) => key.includes('/shifts'));
        expect(removedKeys).toEqual(['user-1/cursors/shifts', 'user-1/records/shifts/synced']);
    });

    test('then signing in again returns the whole history', async () => {
        await savePendingShift();
        await device.session.signOut();
        await setOnline(device, true);

        await signIn(TEST_USER_ID);

        expect(listShiftIds()).toEqual(['pending', 'synced']);
        expect(backend.getDocuments('shifts')).toHaveLength(2);
    });

    test('then another account neither sees nor uploads the pending records', async () => {
        await savePendingShift();
        await device.session.signOut();
        await setOnline(device, true);

        await signIn(OTHER_USER_ID);

        expect(listShiftIds()).toEqual([]);
        expect(backend.getDocuments('shifts')).toHaveLength(1);
    });

    test('runs its tasks while the user is still authenticated', async () => {
        const tokenKey = { userId: TEST_USER_ID, installationId: 'installation' };
        await device.database.saveDeviceToken({ ...tokenKey, token: 'token', platform: 'ios' });
        device.session.addSignOutTask(() => device.database.deleteDeviceToken(tokenKey));

        await device.session.signOut();

        expect(backend.getDocuments('deviceTokens')).toEqual([]);
    });

    test.each([
        ['hangs', () => new Promise(() => {})],
        ['rejects', () => Promise.reject(new AppError('offline'))],
    ])('completes when a task %s', async (_, task) => {
        device.session.addSignOutTask(task);

        device.session.signOut();
        await advanceClock(SIGN_OUT_TASK_TIMEOUT_MS);

        expect(device.getStatus()).toBe('signedOut');
    });

    test('makes a later save on the closed store reject', async () => {
        const { saveRecords } = device.getUserStore();
        await device.session.signOut();

        await expect(saveRecords([{ collection: 'shifts', record: buildShift() }])).rejects.toMatchObject({
            code: 'unauthenticated',
        });
    });
});

test('switching accounts during a push keeps the record pending for its owner alone', async () => {
    let resumePush;
    const { runTransaction } = device.database;
    jest.spyOn(device.database, 'runTransaction').mockImplementationOnce(async (update) => {
        await new Promise((resolve) => (resumePush = resolve));
        return runTransaction(update);
    });
    await saveAndSync(device, 'shifts', buildShift({ id: 'pending' }));
    await device.session.signOut();
    await signIn(OTHER_USER_ID);

    resumePush();
    await advanceClock();

    expect(listUserKeys(device)).toEqual([PENDING_KEY]);
    expect(listShiftIds()).toEqual([]);
    expect(device.getState().syncErrors).toEqual({});
});

describe('a revoked session', () => {
    beforeEach(savePendingShift);

    test('signs out and keeps the pending records', async () => {
        backend.revokeSessions(TEST_USER_ID);
        await advanceClock();

        expect(device.getStatus()).toBe('signedOut');
        expect(listUserKeys(device)).toEqual([PENDING_KEY]);
    });

    test('found at a cold start uploads the pending records after the next sign-in', async () => {
        device = await restartDevice(backend, device, { userId: null });
        expect(device.getStatus()).toBe('signedOut');

        await signIn(TEST_USER_ID);

        expect(backend.getDocuments('shifts').map(({ id }) => id)).toEqual(['synced', 'pending']);
    });
});

describe('deleteAccount', () => {
    test('leaves nothing of the user on the device', async () => {
        await device.getUserStore().setPreferences({ rosterName: 'Salma' });

        await device.session.deleteAccount();

        expect(device.getStatus()).toBe('signedOut');
        expect(device.storage.getItems()).toEqual({ 'device/formatVersion': '1' });
    });

    test('calls the server once although the device also sees the marker', async () => {
        await device.session.deleteAccount();
        await advanceClock();

        expect(backend.getCalls()).toEqual([{ name: 'deleteAccount', data: {} }]);
    });

    test('rejects without a network and keeps the data', async () => {
        await setOnline(device, false);

        await expect(device.session.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
        expect(listShiftIds()).toEqual(['synced']);
    });

    test('calls again when the server fails after writing the marker', async () => {
        backend.scriptCallable('deleteAccount', async () => {
            backend.scriptCallable('deleteAccount', null);
            backend.seedDocuments({ deletedAccounts: [{ id: TEST_USER_ID, userId: TEST_USER_ID }] });
            await advanceClock();
            throw new AppError('unexpected');
        });

        await device.session.deleteAccount();

        expect(backend.getDocuments('shifts')).toEqual([]);
    });

    test('makes a second device sign out, upload nothing and keep nothing', async () => {
        await savePendingShift();
        await (await startDevice(backend)).session.deleteAccount();

        await setOnline(device, true);

        expect(device.getStatus()).toBe('signedOut');
        expect(backend.getDocuments('shifts')).toEqual([]);
        expect(listUserKeys(device)).toEqual([]);
    });
});
