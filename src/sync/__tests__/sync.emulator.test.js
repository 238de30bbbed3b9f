import {
    createUser,
    getAdminFirestore,
    readDocument,
    readUserDocuments,
    writeDocuments,
} from '../../../dev/emulators/admin';
import {
    createEmulatorDevice,
    createUserWithProfile,
    disconnectDevice,
    startEmulatorDevice,
    waitUntilPushed,
} from '../../../dev/testing/emulatorDevice';
import {
    buildClockIn,
    buildProfile,
    buildRotationBlock,
    buildShift,
    buildVacationDay,
} from '../../../dev/testing/factories';
import { listUserKeys } from '../../../dev/testing/testDevice';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { addDaysToDate } from '../../domain/dates';
import { AppError } from '../../domain/errors';

const BULK_TIMEOUT_MS = 180_000;

const buildNewShift = (fields) => buildShift({ id: crypto.randomUUID(), ...fields });
const waitForShifts = (device, shifts) => waitUntil(() => expect(device.listRecords('shifts')).toEqual(shifts));

let user;
let device;

beforeEach(async () => {
    user = await createUserWithProfile();
    device = await startEmulatorDevice(user);
});

test('a new account opens onboarding, and its profile reaches the server', async () => {
    const newUser = await createUser();
    const newDevice = await startEmulatorDevice(newUser);
    expect(newDevice.getStatus()).toBe('onboarding');

    const profile = await newDevice.saveRecord('profiles', buildProfile());
    await waitUntilPushed(newDevice);

    expect(await readDocument('profiles', newUser.id)).toMatchObject(profile);
});

test('every record type that is saved offline reaches a second device', async () => {
    const secondDevice = await startEmulatorDevice(user);
    await disconnectDevice(device);
    await device.getUserStore().saveRecords([
        { collection: 'shifts', record: buildNewShift({ note: 'و'.repeat(200) }) },
        { collection: 'clockIns', record: buildClockIn() },
        { collection: 'vacationDays', record: buildVacationDay() },
        { collection: 'rotationBlocks', record: buildRotationBlock({ id: undefined }) },
        { collection: 'profiles', record: buildProfile({ theme: 'dark' }) },
    ]);
    const { profile, rotationBlocks, shifts, clockIns, vacationDays } = device.getState();

    device.network.setOnline(true);

    await waitUntil(() =>
        expect(secondDevice.getState()).toMatchObject({ profile, rotationBlocks, shifts, clockIns, vacationDays }),
    );
});

test('isOffline ends when the network returns', async () => {
    await disconnectDevice(device);
    expect(device.getState().isOffline).toBe(true);

    device.network.setOnline(true);

    await waitUntil(() => expect(device.getState().isOffline).toBe(false));
});

test('a later delete wins over an offline edit, and removes the shared copy', async () => {
    const offlineDevice = await startEmulatorDevice(user);
    const shift = await device.saveRecord('shifts', buildNewShift());
    await waitForShifts(offlineDevice, [shift]);
    await disconnectDevice(offlineDevice);
    const edit = await offlineDevice.saveRecord('shifts', { ...shift, note: 'Edited offline' });
    await waitUntil(() => expect(Date.now()).toBeGreaterThan(edit.updatedAt));
    const tombstone = await device.saveRecord('shifts', { ...shift, deleted: true });
    await waitUntilPushed(device);

    offlineDevice.network.setOnline(true);

    await waitForShifts(offlineDevice, []);
    expect(await readDocument('shifts', shift.id)).toMatchObject(tombstone);
    expect(await readDocument('sharedShifts', shift.id)).toBeUndefined();
});

test('three devices that push the same slot at once end with its latest version', async () => {
    const devices = [device, await startEmulatorDevice(user), await startEmulatorDevice(user)];

    const versions = await Promise.all(
        devices.map((item, index) => item.saveRecord('clockIns', buildClockIn({ loggedAt: index }))),
    );

    await Promise.all(devices.map((item) => waitUntilPushed(item)));
    const [{ syncedAt, ...serverRecord }] = await readUserDocuments('clockIns', user.id);
    expect(serverRecord.updatedAt).toBe(Math.max(...versions.map(({ updatedAt }) => updatedAt)));
    await waitUntil(() => devices.forEach((item) => expect(item.listRecords('clockIns')).toEqual([serverRecord])));
});

test('an edit during a push whose acknowledgement is lost reaches the server', async () => {
    const shift = buildNewShift({ note: 'First' });
    const { runTransaction } = device.database;
    jest.spyOn(device.database, 'runTransaction').mockImplementationOnce(async (update) => {
        await runTransaction(update);
        await device.saveRecord('shifts', { ...shift, note: 'Second' });
        throw new AppError('offline');
    });

    await device.saveRecord('shifts', shift);

    await waitUntil(async () => expect(await readDocument('shifts', shift.id)).toMatchObject({ note: 'Second' }));
});

test('a record that the rules refuse stays pending with its error', async () => {
    const otherUsersShift = buildNewShift({ userId: 'other-user' });
    await writeDocuments({ shifts: [otherUsersShift] });

    await device.saveRecord('shifts', otherUsersShift);

    await waitUntil(() =>
        expect(device.getState()).toMatchObject({
            pendingCount: 1,
            syncErrors: { [otherUsersShift.id]: 'syncRefused' },
        }),
    );
});

test(
    '1,000 pending records reach the server',
    async () => {
        // Each write makes the emulator resend a listener's whole result: 500,500 documents here. So nothing pulls.
        await device.session.stop();
        jest.spyOn(device.database, 'subscribeToChanges').mockReturnValue(() => {});
        await device.session.start();
        await disconnectDevice(device);
        await device.getUserStore().saveRecords(
            Array.from({ length: 1000 }, (_, index) => ({
                collection: 'clockIns',
                record: buildClockIn({ date: addDaysToDate('2025-01-01', index) }),
            })),
        );

        device.network.setOnline(true);
        await waitUntilPushed(device, BULK_TIMEOUT_MS);

        expect(await readUserDocuments('clockIns', user.id)).toHaveLength(1000);
    },
    BULK_TIMEOUT_MS,
);

test('opening a history of 500 shifts with nothing new pulls only the cursor overlap', async () => {
    const batch = getAdminFirestore().batch();
    for (let index = 0; index < 500; index++) {
        const shift = buildNewShift({ userId: user.id, syncedAt: new Date(Date.now() - (index + 1) * 60_000) });
        batch.set(getAdminFirestore().doc(`shifts/${shift.id}`), shift);
    }
    await batch.commit();
    await waitUntil(() => expect(device.listRecords('shifts')).toHaveLength(500));
    await device.session.stop();
    const restartedDevice = createEmulatorDevice(device.storage);
    const { subscribeToChanges } = restartedDevice.database;
    const snapshots = [];
    jest.spyOn(restartedDevice.database, 'subscribeToChanges').mockImplementation((collection, filter, _, onError) =>
        subscribeToChanges(collection, filter, (snapshot) => snapshots.push(snapshot), onError),
    );

    await startEmulatorDevice(user, restartedDevice);

    await waitUntil(() => expect(snapshots.filter(({ isFromCache }) => !isFromCache)).toHaveLength(4));
    expect(snapshots.flatMap(({ documents }) => documents)).toHaveLength(1);
});

test('signing out and in again returns the history', async () => {
    const shift = await device.saveRecord('shifts', buildNewShift());
    await waitUntilPushed(device);
    await device.session.signOut();

    await device.auth.signInWithPassword(user.email, user.password);

    await waitForShifts(device, [shift]);
});

test('a device sees a deletion marker that is committed among other writes', async () => {
    const userStore = device.getUserStore();
    const writeShift = () => writeDocuments({ shifts: [buildNewShift({ userId: user.id })] });

    await Promise.all([
        writeShift(),
        writeDocuments({ deletedAccounts: [{ id: user.id, userId: user.id }] }),
        writeShift(),
    ]);

    await waitUntil(() => expect(userStore.store.getState().isAccountDeleted).toBe(true));
});

test('after account deletion a second device signs out, uploads nothing and keeps nothing', async () => {
    const secondDevice = await startEmulatorDevice(user);
    await disconnectDevice(secondDevice);
    await secondDevice.saveRecord('shifts', buildNewShift());
    await device.session.deleteAccount();

    secondDevice.network.setOnline(true);

    await waitUntil(() => expect(secondDevice.getStatus()).toBe('signedOut'));
    await waitUntil(() => expect(listUserKeys(secondDevice, user.id)).toEqual([]));
    expect(await readUserDocuments('shifts', user.id)).toEqual([]);
});
