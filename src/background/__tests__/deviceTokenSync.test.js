import { createFakePushService, FAKE_PUSH_TOKEN } from '../../../dev/standIns/push';
import { startBackgroundDevice } from '../../../dev/testing/backgroundDevice';
import { buildShift, TEST_USER_ID } from '../../../dev/testing/factories';
import { advanceClock, createTestBackend, setOnline, TEST_PASSWORD } from '../../../dev/testing/testDevice';
import { toLocalDate } from '../../domain/dates';

let backend;

const listTokens = () => backend.getDocuments('deviceTokens').map(({ token }) => token);

beforeEach(() => {
    jest.useFakeTimers({ now: toLocalDate('2027-03-10', '05:00') });
    backend = createTestBackend({ shifts: [buildShift({ reminderMin: 60 })] });
});

afterEach(() => jest.useRealTimers());

test('saves the token with its user and platform', async () => {
    await startBackgroundDevice(backend);

    expect(backend.getDocuments('deviceTokens')).toMatchObject([
        { userId: TEST_USER_ID, token: FAKE_PUSH_TOKEN, platform: 'android' },
    ]);
});

test('does not save an unchanged token again', async () => {
    const device = await startBackgroundDevice(backend);
    jest.spyOn(device.database, 'saveDeviceToken');

    await device.resume();

    expect(device.database.saveDeviceToken).not.toHaveBeenCalled();
});

test('replaces a rotated token on foreground', async () => {
    const device = await startBackgroundDevice(backend);
    jest.spyOn(device.push, 'register').mockResolvedValue('rotated-token');

    await device.resume();

    expect(listTokens()).toEqual(['rotated-token']);
});

test('saves the token on reconnect after an offline start', async () => {
    const device = await startBackgroundDevice(backend, { isOnline: false });

    await setOnline(device, true);

    expect(listTokens()).toEqual([FAKE_PUSH_TOKEN]);
});

test('saves nothing for a phone without a token', async () => {
    await startBackgroundDevice(backend, { push: createFakePushService({ token: null }) });

    expect(listTokens()).toEqual([]);
});

test('schedules reminders while register is pending', async () => {
    const device = await startBackgroundDevice(backend, { push: { register: () => new Promise(() => {}) } });

    expect(await device.notifications.listScheduledIds()).toHaveLength(1);
});

test("deletes only this phone's token on sign-out", async () => {
    const device = await startBackgroundDevice(backend);
    await startBackgroundDevice(backend, { push: createFakePushService({ token: 'other-token' }) });

    await device.signOut();

    expect(listTokens()).toEqual(['other-token']);
});

test('does not save a token that arrives after sign-out', async () => {
    const register = () => new Promise((resolve) => setTimeout(resolve, 1000, 'late-token'));
    const device = await startBackgroundDevice(backend, { push: { register } });
    jest.spyOn(device.database, 'saveDeviceToken');

    await device.signOut();
    await advanceClock(1000);

    expect(device.database.saveDeviceToken).not.toHaveBeenCalled();
});

test('saves the token again at the next sign-in', async () => {
    const device = await startBackgroundDevice(backend);
    await device.signOut();

    await device.auth.signInWithPassword(backend.getUsers()[0].email, TEST_PASSWORD);
    await advanceClock();

    expect(listTokens()).toEqual([FAKE_PUSH_TOKEN]);
});
