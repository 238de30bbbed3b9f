import {
    buildClockIn,
    buildProfile,
    buildRotationBlock,
    buildShift,
    buildVacationDay,
} from '../../../dev/testing/factories';
import {
    advanceClock,
    createTestBackend,
    installFakeClock,
    restartDevice,
    saveAndSync,
    setOnline,
    startDevice,
} from '../../../dev/testing/testDevice';
import { AppError } from '../../domain/errors';

const MARCH_SHIFT = buildShift({ id: 'march', date: '2027-03-10', note: 'Original' });
const APRIL_SHIFT = buildShift({ id: 'april', date: '2027-04-10' });

let backend;
let device;

const saveShifts = (...shifts) =>
    device.getUserStore().saveRecords(shifts.map((record) => ({ collection: 'shifts', record })));

installFakeClock();

beforeEach(async () => {
    backend = createTestBackend({ shifts: [MARCH_SHIFT, APRIL_SHIFT] });
    device = await startDevice(backend);
    await setOnline(device, false);
    device.storage.takeWrites();
});

describe('saveRecords', () => {
    test('fills the id, userId, updatedAt and deleted of a new record', async () => {
        const { id, userId, updatedAt, deleted, ...fields } = buildShift();

        const shift = await device.saveRecord('shifts', fields);

        expect(shift).toEqual({
            ...fields,
            id: expect.stringMatching(/^[0-9a-f-]{36}$/),
            userId,
            updatedAt: Date.now(),
            deleted: false,
        });
    });

    test.each([
        ['clockIns', buildClockIn({ id: undefined, slot: 'evening' }), 'user-1_2027-03-10_evening'],
        ['vacationDays', buildVacationDay({ id: undefined }), 'user-1_2027-03-10'],
    ])('derives the id in %s from the fields', async (collection, record, expectedId) => {
        expect((await device.saveRecord(collection, record)).id).toBe(expectedId);
    });

    test('empties the note of a tombstone', async () => {
        expect((await device.saveRecord('shifts', { ...MARCH_SHIFT, deleted: true })).note).toBe('');
    });

    test("ignores a profile's groupId", async () => {
        await device.saveRecord('profiles', buildProfile({ theme: 'dark', groupId: 'group-1' }));

        expect(device.getState().profile).toMatchObject({ theme: 'dark', groupId: null });
    });

    test('writes nothing if one of the records is invalid', async () => {
        await expect(saveShifts(buildShift(), buildShift({ note: 'x'.repeat(201) }))).rejects.toMatchObject({
            code: 'invalidArgument',
            details: { field: 'note' },
        });
        expect(device.storage.takeWrites()).toEqual([]);
    });

    test('writes only the record that changed', async () => {
        await saveShifts({ ...MARCH_SHIFT, note: 'Edited' }, APRIL_SHIFT);

        expect(device.storage.takeWrites().map(({ key }) => key)).toEqual(['user-1/records/shifts/march']);
    });

    test('stores the longest Arabic note and department in at most 1 KB, key included', async () => {
        device = await startDevice(backend, { userId: 'u'.repeat(28), isOnline: false });
        device.storage.takeWrites();

        await saveShifts(
            buildShift({ id: undefined, note: 'و'.repeat(200), department: 'ج'.repeat(40), reminderMin: 720 }),
        );

        const [{ key, value }] = device.storage.takeWrites();
        expect(Buffer.byteLength(key + value)).toBeLessThanOrEqual(1024);
    });

    test('runs a function of the state after the saves before it', async () => {
        const addIfEmpty = (state) => {
            if (state.shifts['2027-05']) {
                throw new AppError('shiftOverlap');
            }
            return [{ collection: 'shifts', record: buildShift({ date: '2027-05-01' }) }];
        };
        const { saveRecords } = device.getUserStore();

        const results = await Promise.allSettled([saveRecords(addIfEmpty), saveRecords(addIfEmpty)]);

        expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    });

    test('undo restores edited records and deletes new ones', async () => {
        const { undo } = await saveShifts({ ...MARCH_SHIFT, deleted: true }, buildShift({ id: 'new' }));

        await undo();

        expect(device.listRecords('shifts')).toMatchObject([{ id: 'march', note: 'Original' }, { id: 'april' }]);
    });
});

describe('the indexes', () => {
    test("keep the other months' arrays after an edit", async () => {
        const aprilShifts = device.getState().shifts['2027-04'];

        await saveShifts({ ...MARCH_SHIFT, note: 'Edited' });

        expect(device.getState().shifts['2027-04']).toBe(aprilShifts);
    });

    test('move a shift whose date changes month', async () => {
        await saveShifts({ ...MARCH_SHIFT, date: '2027-04-01' });

        expect(Object.keys(device.getState().shifts)).toEqual(['2027-04']);
        expect(device.listRecords('shifts').map(({ id }) => id)).toEqual(['march', 'april']);
    });

    test('order a morning clock-in before an evening one', async () => {
        await device.saveRecord('clockIns', buildClockIn({ slot: 'evening' }));
        await device.saveRecord('clockIns', buildClockIn({ slot: 'morning' }));

        expect(device.listRecords('clockIns').map(({ slot }) => slot)).toEqual(['morning', 'evening']);
    });

    test('order rotation blocks by startDate', async () => {
        await device.saveRecord('rotationBlocks', buildRotationBlock({ startDate: '2027-05-01' }));
        await device.saveRecord('rotationBlocks', buildRotationBlock({ startDate: '2027-03-01' }));

        expect(device.getState().rotationBlocks.map(({ startDate }) => startDate)).toEqual([
            '2027-03-01',
            '2027-05-01',
        ]);
    });

    test('keep their identity through an acknowledgement and its echo', async () => {
        await saveAndSync(device, 'shifts', { ...MARCH_SHIFT, note: 'Edited' });
        const { shifts } = device.getState();

        await setOnline(device, true);

        expect(device.getState().pendingCount).toBe(0);
        expect(device.getState().shifts).toBe(shifts);
    });
});

describe('when storage is full', () => {
    test('a save rejects and leaves the store unchanged', async () => {
        device.storage.failWrites();

        await expect(saveShifts({ ...MARCH_SHIFT, note: 'Edited' })).rejects.toMatchObject({ code: 'storageFailed' });
        expect(device.listRecords('shifts')).toEqual([MARCH_SHIFT, APRIL_SHIFT]);
    });

    test('a save that fails midway is rolled back', async () => {
        const itemsBefore = device.storage.getItems();
        device.storage.failWrites((key) => key.endsWith('/last'));

        const save = saveShifts({ ...MARCH_SHIFT, note: 'Edited' }, buildShift(), buildShift({ id: 'last' }));

        await expect(save).rejects.toMatchObject({ code: 'storageFailed' });
        expect(device.storage.getItems()).toEqual(itemsBefore);
    });

    test('a record that cannot be rolled back appears in the store as it is stored', async () => {
        let writeCount = 0;
        device.storage.failWrites(() => ++writeCount > 1);

        await expect(saveShifts({ ...MARCH_SHIFT, note: 'Edited' }, buildShift())).rejects.toThrow(AppError);

        const restartedDevice = await restartDevice(backend, device, { isOnline: false });
        expect(device.listRecords('shifts')).toEqual(restartedDevice.listRecords('shifts'));
    });

    test('a pending record still reaches the server', async () => {
        await saveShifts({ ...MARCH_SHIFT, note: 'Edited' });
        device.storage.failWrites();

        await setOnline(device, true);

        expect(backend.getDocuments('shifts')[0].note).toBe('Edited');
    });
});

test('setPreferences merges fields that survive a restart', async () => {
    await device.getUserStore().setPreferences({ rosterName: 'Salma' });
    await device
        .getUserStore()
        .setPreferences(({ hiddenMemberIds = [] }) => ({ hiddenMemberIds: [...hiddenMemberIds, 'a'] }));

    device = await restartDevice(backend, device);
    await advanceClock();

    expect(device.getState().preferences).toEqual({ rosterName: 'Salma', hiddenMemberIds: ['a'] });
});
