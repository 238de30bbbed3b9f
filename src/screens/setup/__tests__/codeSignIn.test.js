import { screen } from '@testing-library/react-native';

import { advanceTime, getInput, press, typeText } from '../../../../dev/testing/interactions';
import { TEST_USER, renderApp } from '../../../../dev/testing/renderApp';
import { AppError } from '../../../domain/errors';

const WRONG_CODE = '000000';

async function openCodeMethod({ email = TEST_USER.email, ...options } = {}) {
    const app = await renderApp({ userId: null, ...options });
    await typeText('E-mail', email);
    await press('E-mail code', 'radio');
    return app;
}

async function requestCode(options) {
    const app = await openCodeMethod(options);
    await press('Send code');
    return app;
}

async function enterCode(code) {
    await typeText('6-digit code', code);
    await advanceTime();
}

async function signInToUnverifiedAccount() {
    const app = await requestCode({ users: [{ ...TEST_USER, isVerified: false }] });
    await enterCode(app.backend.getLatestCode(TEST_USER.email));
    return app;
}

function refuseCodeRequests(app, retryAfterSeconds) {
    app.backend.scriptCallable('requestCode', () => {
        throw new AppError('tooManyRequests', { retryAfterSeconds });
    });
}

test('signs in as soon as the sixth digit is entered', async () => {
    const app = await requestCode();

    await enterCode(app.backend.getLatestCode(TEST_USER.email));

    expect(screen.getByLabelText('Add shift')).toBeOnTheScreen();
});

test('requests the e-mail in the language of the app', async () => {
    const app = await renderApp({ userId: null, deviceLanguage: 'ar' });
    await typeText('البريد الإلكتروني', TEST_USER.email);
    await press('رمز بالبريد', 'radio');

    await press('إرسال الرمز');

    expect(app.backend.getCalls()).toEqual([{ name: 'requestCode', data: { email: TEST_USER.email, language: 'ar' } }]);
});

test('requests no code for a malformed address', async () => {
    const app = await requestCode({ email: 'intern' });

    expect(app.backend.getCalls()).toEqual([]);
});

test('reports a wrong code', async () => {
    await requestCode();

    await enterCode(WRONG_CODE);

    expect(screen.getByText('Wrong code. Check the latest e-mail, or resend.')).toBeOnTheScreen();
});

test('spends no attempt on a digit typed after a complete code', async () => {
    const app = await requestCode();
    await enterCode(WRONG_CODE);

    await enterCode(`${WRONG_CODE}1`);

    expect(app.backend.getCalls().filter(({ name }) => name === 'verifyCode')).toHaveLength(1);
});

test('disables Sign in while the code is incomplete', async () => {
    await requestCode();

    await enterCode('123');

    expect(screen.getByLabelText('Sign in')).toBeDisabled();
});

test('reports a missing network and keeps the typed address', async () => {
    await requestCode({ isOnline: false });

    expect(screen.getByText(/^No network/)).toBeOnTheScreen();
    expect(getInput('E-mail')).toHaveDisplayValue(TEST_USER.email);
});

test('submits the same code again after the network returns', async () => {
    const app = await requestCode();
    await app.setOnline(false);
    await enterCode(app.backend.getLatestCode(TEST_USER.email));
    await app.setOnline(true);

    await press('Sign in');

    expect(screen.getByLabelText('Add shift')).toBeOnTheScreen();
});

test('counts down to the next request', async () => {
    await requestCode();

    await advanceTime(18_000);

    expect(screen.getByText('Resend in 0:42')).toBeOnTheScreen();
});

test('sends another code after the countdown', async () => {
    const app = await requestCode();
    await advanceTime(60_000);

    await press('Resend code');

    expect(app.backend.getCalls().map(({ name }) => name)).toEqual(['requestCode', 'requestCode']);
});

test('reports too many requests with the delay that the server names', async () => {
    const app = await openCodeMethod();
    refuseCodeRequests(app, 2 * 3600 + 65);

    await press('Send code');

    expect(screen.getByText(/^Too many tries/)).toBeOnTheScreen();
    expect(screen.getByText('Resend in 2:01:05')).toBeOnTheScreen();
});

test('accepts an earlier code while new requests are refused', async () => {
    const app = await openCodeMethod();
    await app.services.functions.call('requestCode', { email: TEST_USER.email });
    refuseCodeRequests(app, 30);
    await press('Send code');

    await enterCode(app.backend.getLatestCode(TEST_USER.email));

    expect(screen.getByLabelText('Add shift')).toBeOnTheScreen();
});

test('offers a new code when the address changes', async () => {
    await requestCode();

    await typeText('E-mail', 'another@example.com');

    expect(screen.getByLabelText('Send code')).toBeOnTheScreen();
});

describe('on a never-verified account', () => {
    test('explains that the password was removed', async () => {
        await signInToUnverifiedAccount();

        expect(screen.getByText(/set before this address was confirmed, so we removed it/)).toBeOnTheScreen();
    });

    test('saves a new password', async () => {
        const app = await signInToUnverifiedAccount();

        await typeText('Password', 'new-password');
        await press('Set a password');

        expect(app.backend.getUsers()).toMatchObject([{ password: 'new-password' }]);
        expect(screen.getByText('Password saved')).toBeOnTheScreen();
    });

    test('keeps the new password in its field when saving fails', async () => {
        const app = await signInToUnverifiedAccount();
        await app.setOnline(false);

        await typeText('Password', 'new-password');
        await press('Set a password');

        expect(screen.getByText(/^No network/)).toBeOnTheScreen();
        expect(getInput('Password')).toHaveDisplayValue('new-password');
    });

    test('opens the Calendar when the offer is declined', async () => {
        await signInToUnverifiedAccount();

        await press('Not now');

        expect(screen.getByLabelText('Add shift')).toBeOnTheScreen();
    });
});
