import { buildShift } from '../../../dev/testing/factories';
import {
    advanceClock,
    createTestBackend,
    installFakeClock,
    saveAndSync,
    startDevice,
} from '../../../dev/testing/testDevice';
import { updateProfile } from '../actions/profileActions';
import { cancelShift, deleteShift, saveShifts } from '../actions/shiftActions';

const SHIFT = buildShift({ note: 'Original' });

let backend;
let device;

installFakeClock();

beforeEach(async () => {
    backend = createTestBackend({ shifts: [SHIFT] });
    device = await startDevice(backend);
});

test('reverts a save that the server has acknowledged', async () => {
    const { undo } = await deleteShift(device.getUserStore(), SHIFT);
    await advanceClock();

    await undo();

    expect(device.listRecords('shifts')).toMatchObject([{ note: 'Original' }]);
});

test('does not overwrite a later edit from another device', async () => {
    const otherDevice = await startDevice(backend);
    const { records, undo } = await cancelShift(device.getUserStore(), SHIFT);
    await advanceClock();
    await saveAndSync(otherDevice, 'shifts', { ...records[0], note: 'Swapped with Omar' });

    await expect(undo()).rejects.toMatchObject({ code: 'undoConflict' });

    expect(device.listRecords('shifts')).toMatchObject([{ note: 'Swapped with Omar' }]);
});

test('does not overwrite a later edit on the same device', async () => {
    const { undo } = await updateProfile(device.getUserStore(), { programme: 'ainShams' });
    await updateProfile(device.getUserStore(), { theme: 'dark' });

    await expect(undo()).rejects.toMatchObject({ code: 'undoConflict' });

    expect(device.getState().profile.theme).toBe('dark');
});

test('reverts none of a batch when one of its records has changed', async () => {
    const shifts = [buildShift({ date: '2027-03-11' }), buildShift({ date: '2027-03-12' })];
    const { records, undo } = await saveShifts(device.getUserStore(), shifts);
    await device.saveRecord('shifts', { ...records[0], note: 'Edited' });

    await expect(undo()).rejects.toMatchObject({ code: 'undoConflict' });

    expect(device.listRecords('shifts').map(({ date }) => date)).toEqual(['2027-03-10', '2027-03-11', '2027-03-12']);
});
