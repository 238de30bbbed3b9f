import { setTimeout } from 'node:timers/promises';
import { signInWithCustomToken } from 'firebase/auth';

import { createUniqueEmail, createUser, getAdminAuth } from '../../dev/emulators/admin';
import { createClient, createSignedInClient } from '../../dev/emulators/clients';
import {
    closeConnections,
    expectRefusal,
    expireDocument,
    getSignInReferences,
} from '../../dev/emulators/functionsFixtures';
import { readLatestCode } from '../../dev/emulators/mailbox';

let client;
let email;
let code;

const verifyCode = (fields) => client.call('verifyCode', { email, code, ...fields });
const getWrongCode = (index) => String((Number(code) + index + 1) % 1_000_000).padStart(6, '0');

async function signInWithCode() {
    const { token, isPasswordRemoved } = await verifyCode();
    const { user } = await signInWithCustomToken(client.auth, token);
    return { user, isPasswordRemoved };
}

async function submitWrongCodes(count) {
    for (let index = 0; index < count; index++) {
        await expectRefusal(verifyCode({ code: getWrongCode(index) }), 'wrongCode');
    }
}

beforeEach(async () => {
    client = createClient();
    email = createUniqueEmail();
    await client.call('requestCode', { email, language: 'en' });
    code = await readLatestCode(email);
});

afterAll(closeConnections);

test('creates a verified account for a new address', async () => {
    expect(await signInWithCode()).toMatchObject({ user: { email, emailVerified: true }, isPasswordRemoved: false });
});

test('ignores the case and outer spaces of the address', async () => {
    expect(await verifyCode({ email: ` ${email.toUpperCase()} ` })).toHaveProperty('token');
});

test('keeps the password of a verified account', async () => {
    const account = await createUser({ email });

    expect(await signInWithCode()).toMatchObject({ user: { uid: account.id }, isPasswordRemoved: false });
    expect((await createSignedInClient(account)).auth.currentUser.uid).toBe(account.id);
});

describe('a never-verified account', () => {
    let account;

    beforeEach(async () => {
        account = await createUser({ email, emailVerified: false });
    });

    test('becomes verified and keeps its id', async () => {
        expect((await signInWithCode()).user).toMatchObject({ uid: account.id, email, emailVerified: true });
    });

    test('loses its password', async () => {
        expect((await signInWithCode()).isPasswordRemoved).toBe(true);
        await expect(createSignedInClient(account)).rejects.toMatchObject({ code: 'auth/wrong-password' });
    });

    test('loses its other sessions', async () => {
        const otherClient = await createSignedInClient(account);
        const idToken = await otherClient.auth.currentUser.getIdToken();
        // Auth records sign-in and revocation times in whole seconds.
        await setTimeout(1000);

        await signInWithCode();

        await expect(getAdminAuth().verifyIdToken(idToken, true)).rejects.toMatchObject({
            code: 'auth/id-token-revoked',
        });
    });
});

test('refuses an expired code', async () => {
    await expireDocument(getSignInReferences(email).code);

    await expectRefusal(verifyCode(), 'wrongCode');
});

test('refuses a reused code', async () => {
    await verifyCode();

    await expectRefusal(verifyCode(), 'wrongCode');
});

test('refuses a code that a newer one has replaced', async () => {
    await expireDocument(getSignInReferences(email).minuteLimit);
    await client.call('requestCode', { email, language: 'en' });

    await expectRefusal(verifyCode(), 'wrongCode');
});

test('refuses the code for another address', () =>
    expectRefusal(verifyCode({ email: createUniqueEmail() }), 'wrongCode'));

test('accepts the right code after four failures', async () => {
    await submitWrongCodes(4);

    expect(await verifyCode()).toHaveProperty('token');
});

test('refuses the right code after five failures', async () => {
    await submitWrongCodes(5);

    await expectRefusal(verifyCode(), 'wrongCode');
});

test('compares five of 20 parallel wrong guesses', async () => {
    const guesses = Array.from({ length: 20 }, (_, index) => verifyCode({ code: getWrongCode(index) }));

    await Promise.all(guesses.map((guess) => expectRefusal(guess, 'wrongCode')));

    expect((await getSignInReferences(email).code.get()).get('failureCount')).toBe(5);
}, 180_000);

test.each([
    [{ code: '123' }, 'wrongCode'],
    [{ code: 123456 }, 'invalidArgument'],
    [{ email: 'salma' }, 'invalidEmail'],
])('refuses %j as %s', (fields, refusalCode) => expectRefusal(verifyCode(fields), refusalCode));
