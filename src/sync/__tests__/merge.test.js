import { buildProfile, buildShift } from '../../../dev/testing/factories';
import { mergeRemoteRecord, parseRemoteRecord } from '../merge';

const LOCAL_SHIFT = buildShift({ note: 'Local', updatedAt: 10 });
const PENDING_ENTRY = { collection: 'shifts', record: LOCAL_SHIFT, isPending: true };

function mergeShift(localEntry, fields) {
    return mergeRemoteRecord(localEntry, {
        collection: 'shifts',
        record: { ...LOCAL_SHIFT, ...fields },
        source: 'pull',
    });
}

function mergeProfile(localFields, remoteFields, source) {
    const localEntry = { collection: 'profiles', record: buildProfile(localFields), isPending: true };
    return mergeRemoteRecord(localEntry, { collection: 'profiles', record: buildProfile(remoteFields), source });
}

test('adopts a record that the device does not have', () => {
    expect(mergeShift(undefined, { note: 'Remote' })).toMatchObject({ record: { note: 'Remote' }, isPending: false });
});

test('replaces a pending record with a later remote one', () => {
    const entry = mergeShift(PENDING_ENTRY, { note: 'Remote', updatedAt: 11 });

    expect(entry).toMatchObject({ record: { note: 'Remote' }, isPending: false });
});

test('keeps a pending record that is later than the remote one', () => {
    expect(mergeShift(PENDING_ENTRY, { note: 'Remote', updatedAt: 9 })).toBe(PENDING_ENTRY);
});

test("adopts the server's copy on a tie", () => {
    expect(mergeShift(PENDING_ENTRY, { note: 'Remote' })).toMatchObject({
        record: { note: 'Remote' },
        isPending: false,
    });
});

test('keeps the identity of an acknowledged record', () => {
    expect(mergeShift(PENDING_ENTRY, {}).record).toBe(LOCAL_SHIFT);
});

test('returns the same entry for an echo of a synced record', () => {
    const syncedEntry = { ...PENDING_ENTRY, isPending: false };

    expect(mergeShift(syncedEntry, {})).toBe(syncedEntry);
});

test('adopts a pulled groupId into a later pending profile', () => {
    const entry = mergeProfile({ theme: 'dark', updatedAt: 10 }, { groupId: 'group-1', updatedAt: 5 }, 'pull');

    expect(entry).toMatchObject({ record: { theme: 'dark', groupId: 'group-1' }, isPending: true });
});

test('ignores the groupId in the result of a push', () => {
    const entry = mergeProfile({ groupId: 'group-1' }, { groupId: null }, 'push');

    expect(entry).toMatchObject({ record: { groupId: 'group-1' }, isPending: false });
});

test('parseRemoteRecord drops syncedAt', () => {
    expect(parseRemoteRecord('shifts', { ...LOCAL_SHIFT, syncedAt: 5 })).toEqual(LOCAL_SHIFT);
});
