import { buildClockIn, buildShift } from '../../../dev/testing/factories';
import {
    advanceClock,
    createTestBackend,
    installFakeClock,
    saveAndSync,
    setOnline,
    startDevice,
} from '../../../dev/testing/testDevice';

const SHIFT = buildShift();

let backend;
let deviceA;
let deviceB;

installFakeClock();

beforeEach(async () => {
    backend = createTestBackend({ shifts: [SHIFT] });
    deviceA = await startDevice(backend);
    deviceB = await startDevice(backend);
});

test('a later delete wins over an offline edit on both devices', async () => {
    await setOnline(deviceB, false);
    await deviceB.saveRecord('shifts', { ...SHIFT, note: 'Edited offline' });
    await advanceClock(60_000);
    await saveAndSync(deviceA, 'shifts', { ...SHIFT, deleted: true });

    await setOnline(deviceB, true);

    expect(deviceA.listRecords('shifts')).toEqual([]);
    expect(deviceB.listRecords('shifts')).toEqual([]);
});

test('a later offline edit wins over a delete on both devices', async () => {
    await setOnline(deviceB, false);
    await saveAndSync(deviceA, 'shifts', { ...SHIFT, deleted: true });
    await advanceClock(60_000);
    await deviceB.saveRecord('shifts', { ...SHIFT, note: 'Edited offline' });

    await setOnline(deviceB, true);

    expect(deviceA.listRecords('shifts')).toMatchObject([{ note: 'Edited offline' }]);
    expect(deviceB.listRecords('shifts')).toMatchObject([{ note: 'Edited offline' }]);
});

test('an edit on a slow clock wins over the version that it was made from', async () => {
    await saveAndSync(deviceA, 'shifts', { ...SHIFT, note: 'First' });
    jest.setSystemTime(Date.now() - 1000);

    await saveAndSync(deviceB, 'shifts', { ...SHIFT, note: 'Second' });

    expect(deviceA.listRecords('shifts')).toMatchObject([{ note: 'Second' }]);
});

test('a clock-in that is deleted and logged again is one synced record', async () => {
    const clockIn = await saveAndSync(deviceA, 'clockIns', buildClockIn({ time: '08:00' }));
    await saveAndSync(deviceA, 'clockIns', { ...clockIn, deleted: true });

    const loggedAgain = await saveAndSync(deviceA, 'clockIns', buildClockIn({ time: '08:10' }));

    expect(backend.getDocuments('clockIns')).toMatchObject([loggedAgain]);
    expect(deviceB.listRecords('clockIns')).toEqual([loggedAgain]);
});

test('the same slot logged on two offline devices is one record after sync', async () => {
    await setOnline(deviceA, false);
    await setOnline(deviceB, false);
    await deviceA.saveRecord('clockIns', buildClockIn({ time: '08:00' }));
    await advanceClock(60_000);
    const laterClockIn = await deviceB.saveRecord('clockIns', buildClockIn({ time: '08:01' }));

    await setOnline(deviceB, true);
    await setOnline(deviceA, true);

    expect(backend.getDocuments('clockIns')).toMatchObject([laterClockIn]);
    expect(deviceA.listRecords('clockIns')).toEqual([laterClockIn]);
});

test('overlapping shifts from two offline devices are both kept', async () => {
    await setOnline(deviceB, false);
    await saveAndSync(deviceA, 'shifts', buildShift({ date: '2027-03-20' }));
    await deviceB.saveRecord('shifts', buildShift({ date: '2027-03-20' }));

    await setOnline(deviceB, true);

    expect(deviceA.listRecords('shifts').map(({ date }) => date)).toEqual(['2027-03-10', '2027-03-20', '2027-03-20']);
});
