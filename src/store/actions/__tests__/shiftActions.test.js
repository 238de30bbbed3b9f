import { buildShift } from '../../../../dev/testing/factories';
import { createTestBackend, installFakeClock, startDevice } from '../../../../dev/testing/testDevice';
import { cancelShift, saveShifts, updateShift } from '../shiftActions';

installFakeClock();

const startWithShifts = (...shifts) => startDevice(createTestBackend({ shifts }));

describe('saveShifts', () => {
    const NIGHT = buildShift({ type: 'night', date: '2027-05-03', start: '22:00' });

    test('rejects a shift that overlaps the night before, and names that night', async () => {
        const device = await startWithShifts(NIGHT);
        const shift = buildShift({ date: '2027-05-04', start: '07:00', end: '12:00' });

        await expect(saveShifts(device.getUserStore(), [shift])).rejects.toMatchObject({
            code: 'shiftOverlap',
            details: { overlappingShift: { id: NIGHT.id } },
        });
    });

    test('saves a shift that starts as the night before ends', async () => {
        const device = await startWithShifts(NIGHT);

        await saveShifts(device.getUserStore(), [buildShift({ type: 'dayWork', date: '2027-05-04' })]);

        expect(device.listRecords('shifts').map(({ type }) => type)).toEqual(['night', 'dayWork']);
    });

    test('saves none of a batch in which two shifts overlap', async () => {
        const device = await startWithShifts();
        const shifts = [buildShift({ date: '2027-03-01' }), buildShift(), buildShift({ type: 'dayWork' })];

        await expect(saveShifts(device.getUserStore(), shifts)).rejects.toMatchObject({ code: 'shiftOverlap' });

        expect(device.listRecords('shifts')).toEqual([]);
    });
});

describe('updateShift', () => {
    const SHIFT = buildShift();

    test.each([
        ['cancelled', { status: 'cancelled' }],
        ['moved to another month', { date: '2027-06-01' }],
    ])('keeps a shift %s after it was read', async (_, laterFields) => {
        const device = await startWithShifts(SHIFT);
        await device.saveRecord('shifts', { ...SHIFT, ...laterFields });

        await updateShift(device.getUserStore(), SHIFT, { note: 'Ward 4' });

        expect(device.listRecords('shifts')).toMatchObject([{ ...laterFields, note: 'Ward 4' }]);
    });

    test('restores a shift that was deleted after it was read', async () => {
        const device = await startWithShifts(SHIFT);
        await device.saveRecord('shifts', { ...SHIFT, deleted: true });

        await updateShift(device.getUserStore(), SHIFT, { note: 'Ward 4' });

        expect(device.listRecords('shifts')).toMatchObject([{ id: SHIFT.id, note: 'Ward 4' }]);
    });
});

test('cancelShift keeps a note that was edited after the shift was read', async () => {
    const shift = buildShift();
    const device = await startWithShifts(shift);
    await device.saveRecord('shifts', { ...shift, note: 'Ward 4' });

    await cancelShift(device.getUserStore(), shift);

    expect(device.listRecords('shifts')).toMatchObject([{ note: 'Ward 4', status: 'cancelled' }]);
});
