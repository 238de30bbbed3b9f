import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { buildProfile, buildShift } from '../../../dev/testing/factories';
import {
    advanceClock,
    createTestBackend,
    installFakeClock,
    restartDevice,
    saveAndSync,
    setOnline,
    startDevice,
    TEST_PASSWORD,
} from '../../../dev/testing/testDevice';
import { CONNECTION_TIMEOUT_MS } from '../../sync/syncEngine';

let backend;

installFakeClock();

beforeEach(() => {
    backend = createTestBackend({ shifts: [buildShift()] });
});

test('is signedOut without a user', async () => {
    const device = await startDevice(backend, { userId: null });

    expect(device.session.store.getState()).toEqual({
        status: 'signedOut',
        user: null,
        userStore: null,
        language: 'system',
    });
});

test('becomes ready after a sign-in to an account with a profile', async () => {
    const device = await startDevice(backend, { userId: null });

    await device.auth.signInWithPassword('user-1@example.com', TEST_PASSWORD);
    await advanceClock();

    expect(device.session.store.getState()).toMatchObject({
        status: 'ready',
        user: { id: 'user-1', email: 'user-1@example.com' },
    });
});

test('opens the stored records while Auth and Firestore do not answer', async () => {
    let device = await startDevice(backend);
    backend.setHanging(true);

    device = await restartDevice(backend, device);

    expect(device.getStatus()).toBe('ready');
    expect(device.listRecords('shifts')).toHaveLength(1);
});

test('keeps the same user store when Auth confirms the remembered user', async () => {
    let device = await startDevice(backend);
    backend.setHanging(true);
    device = await restartDevice(backend, device);
    const userStore = device.getUserStore();

    backend.setHanging(false);
    await advanceClock();

    expect(device.getUserStore()).toBe(userStore);
});

test('restores the language after a restart', async () => {
    let device = await startDevice(backend, { userId: null });
    await device.session.setLanguage('ar');

    device = await restartDevice(backend, device, { userId: null });

    expect(device.session.store.getState().language).toBe('ar');
});

test('leaves no timer after stop', async () => {
    const device = await startDevice(backend);
    device.storage.failWrites();
    backend.seedDocuments({ shifts: [buildShift()] });
    await advanceClock();

    await device.session.stop();

    expect(jest.getTimerCount()).toBe(0);
});

describe('the first sign-in on a device', () => {
    test('opens onboarding when the server has no profile', async () => {
        const device = await startDevice(backend, { userId: 'new-user' });

        expect(device.getStatus()).toBe('onboarding');
    });

    test('stays in onboarding when the network drops', async () => {
        const device = await startDevice(backend, { userId: 'new-user' });

        await setOnline(device, false);

        expect(device.getStatus()).toBe('onboarding');
    });

    test('becomes ready when the profile is saved', async () => {
        const device = await startDevice(backend, { userId: 'new-user' });

        await saveAndSync(device, 'profiles', buildProfile());

        expect(device.getStatus()).toBe('ready');
    });

    test('does not take an offline result for a missing profile', async () => {
        const device = await startDevice(backend, { isOnline: false });

        expect(device.getStatus()).toBe('profileUnavailable');
    });

    describe('when the server does not answer', () => {
        let device;

        beforeEach(async () => {
            device = await startDevice(backend, { isOnline: false });
            backend.setHanging(true);
            await setOnline(device, true);
            await advanceClock(CONNECTION_TIMEOUT_MS);
        });

        test('times out', () => {
            expect(device.getStatus()).toBe('profileUnavailable');
        });

        test('checks again on retryProfileCheck', async () => {
            await device.session.retryProfileCheck();

            expect(device.getStatus()).toBe('checkingProfile');
        });

        test('becomes ready on a late answer', async () => {
            backend.setHanging(false);
            await advanceClock();

            expect(device.getStatus()).toBe('ready');
        });
    });
});

test('retryProfileCheck opens an account whose storage could not be read at first', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const storage = createMemoryStorage();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('The database is locked'));
    const device = await startDevice(backend, { storage });
    expect(device.getStatus()).toBe('profileUnavailable');

    await device.session.retryProfileCheck();
    await advanceClock();

    expect(device.getStatus()).toBe('ready');
});
