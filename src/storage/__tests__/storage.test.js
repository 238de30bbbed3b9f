import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { buildShift } from '../../../dev/testing/factories';
import {
    advanceClock,
    createTestBackend,
    createTestUuid,
    installFakeClock,
    listUserKeys,
    restartDevice,
    setOnline,
    startDevice,
} from '../../../dev/testing/testDevice';
import { getInstallationId } from '../deviceStorage';
import { migrateStorage } from '../migrations';
import { loadUserData } from '../userStorage';

const CORRUPT_KEY = 'user-1/records/shifts/corrupt';

installFakeClock();

describe.each([
    ['is not JSON', '{"record":{"id":"corr'],
    ['fails its schema', JSON.stringify({ record: buildShift({ date: '2027-02-30' }), isPending: false })],
])('a stored record that %s', (_, text) => {
    let backend;
    let device;

    beforeEach(async () => {
        backend = createTestBackend({
            shifts: [buildShift({ id: 'corrupt', syncedAt: 1 }), buildShift({ id: 'intact' })],
        });
        device = await startDevice(backend);
        await device.storage.setItem(CORRUPT_KEY, text);
        device = await restartDevice(backend, device, { isOnline: false });
    });

    test('does not hide the others', () => {
        expect(device.listRecords('shifts')).toMatchObject([{ id: 'intact' }]);
    });

    test('is set aside, not deleted', async () => {
        expect(await device.storage.getItem(`user-1/invalid/${CORRUPT_KEY}`)).toBe(JSON.stringify(text));
        expect(listUserKeys(device)).not.toContain(CORRUPT_KEY);
    });

    test('is pulled again on reconnection', async () => {
        await setOnline(device, true);

        expect(device.listRecords('shifts')).toMatchObject([{ id: 'corrupt' }, { id: 'intact' }]);
    });

    test('is pulled again after another restart', async () => {
        device = await restartDevice(backend, device);
        await advanceClock();

        expect(device.listRecords('shifts')).toHaveLength(2);
    });
});

test('an invalid record stays where it is if storage is too full to set it aside', async () => {
    const storage = createMemoryStorage({ [CORRUPT_KEY]: '{' });
    storage.failWrites();

    await loadUserData(storage, 'user-1');

    expect(storage.getItems()).toEqual({ [CORRUPT_KEY]: '{' });
});

test('an invalid cursor or preference falls back to its default', async () => {
    const storage = createMemoryStorage({ 'user-1/cursors/shifts': '"soon"', 'user-1/preferences': '[' });

    const { cursors, preferences } = await loadUserData(storage, 'user-1');

    expect([cursors, preferences]).toEqual([{}, {}]);
});

test("loadUserData ignores a user whose id starts with the requested user's", async () => {
    const storage = createMemoryStorage({ 'user-10/preferences': '{"rosterName":"Omar"}' });

    expect((await loadUserData(storage, 'user-1')).preferences).toEqual({});
});

test('getInstallationId returns the id that its first call created', async () => {
    const storage = createMemoryStorage();
    const firstId = await getInstallationId(storage, createTestUuid);

    expect(await getInstallationId(storage, createTestUuid)).toBe(firstId);
});

describe('migrateStorage', () => {
    test('runs only the migrations after the stored version', async () => {
        const storage = createMemoryStorage({ 'device/formatVersion': '2' });
        const migrations = [2, 3].map((version) => () => storage.setItem(`version${version}`, 'done'));

        await migrateStorage(storage, migrations);

        expect(storage.getItems()).toEqual({ 'device/formatVersion': '3', version3: 'done' });
    });

    test('keeps the version when a migration fails', async () => {
        const storage = createMemoryStorage({ 'device/formatVersion': '1' });

        await expect(migrateStorage(storage, [() => Promise.reject(new Error('Interrupted'))])).rejects.toThrow(
            'Interrupted',
        );
        expect(await storage.getItem('device/formatVersion')).toBe('1');
    });

    test('refuses the format of a newer app', async () => {
        await expect(migrateStorage(createMemoryStorage({ 'device/formatVersion': '9' }))).rejects.toThrow(
            'formatVersion must be at most 1; received 9',
        );
    });
});
