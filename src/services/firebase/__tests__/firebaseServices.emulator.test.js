import { createUniqueEmail, createUser, getAdminAuth, readUserDocuments } from '../../../../dev/emulators/admin';
import {
    createEmulatorDevice,
    createUserWithProfile,
    startEmulatorDevice,
} from '../../../../dev/testing/emulatorDevice';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const PASSWORD = 'another-password';

const expectCode = (request, code) => expect(request).rejects.toMatchObject({ name: 'AppError', code });

let device;

beforeEach(() => {
    device = createEmulatorDevice();
});

describe('auth', () => {
    test('createAccount signs the new user in', async () => {
        const email = createUniqueEmail();
        const listener = jest.fn();
        device.auth.subscribe(listener);

        await device.auth.createAccount(email, PASSWORD);

        const { uid } = await getAdminAuth().getUserByEmail(email);
        await waitUntil(() => expect(listener).toHaveBeenLastCalledWith({ id: uid, email }));
    });

    test('createAccount rejects a registered address with emailInUse', async () => {
        const { email } = await createUser();

        await expectCode(device.auth.createAccount(email, PASSWORD), 'emailInUse');
    });

    test('signInWithPassword rejects a wrong password with wrongPassword', async () => {
        const { email } = await createUser();

        await expectCode(device.auth.signInWithPassword(email, PASSWORD), 'wrongPassword');
    });

    test('signInWithPassword gives an unknown address the same code', async () => {
        await expectCode(device.auth.signInWithPassword(createUniqueEmail(), PASSWORD), 'wrongPassword');
    });

    test('sendPasswordReset does not reveal an unknown address', async () => {
        await expect(device.auth.sendPasswordReset(createUniqueEmail())).resolves.toBeUndefined();
    });

    test('setPassword after signInWithToken sets a password that signs in', async () => {
        const { id, email } = await createUser();
        await device.auth.signInWithToken(await getAdminAuth().createCustomToken(id));

        await device.auth.setPassword(PASSWORD);

        await expect(createEmulatorDevice().auth.signInWithPassword(email, PASSWORD)).resolves.toBeUndefined();
    });

    test('a request without a network rejects with offline', async () => {
        device.network.setOnline(false);

        await expectCode(device.auth.signInWithPassword(createUniqueEmail(), PASSWORD), 'offline');
    });
});

describe('functions', () => {
    test("a refusal rejects with the server's code", async () => {
        await expectCode(
            device.functions.call('verifyCode', { email: createUniqueEmail(), code: '123456' }),
            'wrongCode',
        );
    });

    test('a failed fetch rejects with offline', async () => {
        const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

        await expectCode(device.functions.call('leaveGroup'), 'offline').finally(() => fetchSpy.mockRestore());
    });

    test('a crash of the function rejects with unexpected', async () => {
        const response = Response.json({ error: { status: 'INTERNAL', message: 'INTERNAL' } }, { status: 500 });
        const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);

        await expectCode(device.functions.call('leaveGroup'), 'unexpected').finally(() => fetchSpy.mockRestore());
    });
});

describe('device tokens', () => {
    let tokenKey;

    beforeEach(async () => {
        const user = await createUserWithProfile();
        await startEmulatorDevice(user, device);
        tokenKey = { userId: user.id, installationId: 'installation' };
        await device.database.saveDeviceToken({ ...tokenKey, token: 'token', platform: 'android' });
    });

    test('saveDeviceToken stores the token', async () => {
        expect(await readUserDocuments('deviceTokens', tokenKey.userId)).toMatchObject([
            { token: 'token', platform: 'android' },
        ]);
    });

    test('deleteDeviceToken removes it', async () => {
        await device.database.deleteDeviceToken(tokenKey);

        expect(await readUserDocuments('deviceTokens', tokenKey.userId)).toEqual([]);
    });
});
