import { buildShift } from '../../../dev/testing/factories';
import {
    advanceClock,
    createTestBackend,
    installFakeClock,
    restartDevice,
    saveAndSync,
    startDevice,
} from '../../../dev/testing/testDevice';
import { restoreTimeZone, setTimeZone } from '../../../dev/testing/timeZone';

installFakeClock();

beforeEach(() => setTimeZone('Pacific/Kiritimati', 14));

afterEach(restoreTimeZone);

test('a pending shift keeps its date and times when it syncs in another time zone', async () => {
    const backend = createTestBackend();
    let device = await startDevice(backend, { isOnline: false });
    const shift = await device.saveRecord('shifts', buildShift({ date: '2027-04-01', start: '00:30' }));

    setTimeZone('Pacific/Honolulu', -10);
    device = await restartDevice(backend, device);

    expect(device.getState().shifts).toEqual({ '2027-04': [shift] });
    expect(backend.getDocuments('shifts')).toMatchObject([{ date: '2027-04-01', start: '00:30' }]);
});

test('the later edit wins although its local time is a day earlier', async () => {
    const shift = buildShift();
    const backend = createTestBackend({ shifts: [shift] });
    const offlineDevice = await startDevice(backend, { isOnline: false });
    await offlineDevice.saveRecord('shifts', { ...shift, note: 'Earlier' });
    await advanceClock(60_000);

    setTimeZone('Pacific/Honolulu', -10);
    await saveAndSync(await startDevice(backend), 'shifts', { ...shift, note: 'Later' });
    const reconnectedDevice = await restartDevice(backend, offlineDevice);

    expect(reconnectedDevice.listRecords('shifts')).toMatchObject([{ note: 'Later' }]);
});
