// formatVersion1.json is what installed apps hold. A change of format adds a migration and a new fixture beside it.
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createTestBackend, installFakeClock, startDevice } from '../../../dev/testing/testDevice';
import { getInstallationId } from '../deviceStorage';
import { loadUserData } from '../userStorage';
import FIXTURE from './formatVersion1.json';

const ITEMS = Object.fromEntries(Object.entries(FIXTURE).map(([key, value]) => [key, JSON.stringify(value)]));

const getRecord = (path) => FIXTURE[`user-1/records/${path}`].record;
const startOffline = () => startDevice(createTestBackend(), { storage: createMemoryStorage(ITEMS), isOnline: false });

installFakeClock();

test('opens whole without a network', async () => {
    const device = await startOffline();

    expect(device.session.store.getState()).toMatchObject({
        status: 'ready',
        language: 'ar',
        user: FIXTURE['device/user'],
    });
    expect(device.getState()).toEqual({
        profile: getRecord('profiles/user-1'),
        rotationBlocks: [getRecord('rotationBlocks/block-1')],
        shifts: { '2027-03': [getRecord('shifts/shift-synced')], '2027-04': [getRecord('shifts/shift-pending')] },
        clockIns: { '2027-03': [getRecord('clockIns/user-1_2027-03-10_evening')] },
        vacationDays: { '2027-03': [getRecord('vacationDays/user-1_2027-03-20')] },
        preferences: FIXTURE['user-1/preferences'],
        lastSyncedAt: FIXTURE['user-1/lastSyncedAt'],
        group: FIXTURE['user-1/group'],
        colleagueShifts: { '2027-03-10': FIXTURE['user-1/colleagueShifts/2027-03-10'], '2027-03-11': [] },
        colleaguesUpdatedAt: FIXTURE['user-1/colleaguesUpdatedAt'],
        pendingCount: 2,
        syncErrors: {},
        isOffline: true,
        isProfileMissing: false,
        isAccountDeleted: false,
    });
});

test('is not rewritten by opening it', async () => {
    const device = await startOffline();

    expect(device.storage.getItems()).toEqual(ITEMS);
});

test('yields its cursors', async () => {
    const { cursors } = await loadUserData(createMemoryStorage(ITEMS), 'user-1');

    expect(cursors).toEqual({
        shifts: 1804672801000,
        clockIns: 1804672801001,
        vacationDays: 1804672801002,
        rotationBlocks: 1804672801003,
    });
});

test('yields its installation id', async () => {
    expect(await getInstallationId(createMemoryStorage(ITEMS), () => 'new-id')).toBe(FIXTURE['device/installationId']);
});
