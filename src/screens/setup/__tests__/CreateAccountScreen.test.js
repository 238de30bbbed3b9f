import { screen } from '@testing-library/react-native';

import { getInput, press, typeText } from '../../../../dev/testing/interactions';
import { TEST_USER, renderApp } from '../../../../dev/testing/renderApp';

async function createAccount({ email = 'new@example.com', password = 'long-password', ...options } = {}) {
    const app = await renderApp({ userId: null, ...options });
    await press('Create an account');
    await typeText('E-mail', email);
    await typeText('Password', password);
    await press('Create account');
    return app;
}

test('creates the account and leaves the sign-in screens', async () => {
    const app = await createAccount();

    expect(app.backend.getUsers().at(-1)).toMatchObject({ email: 'new@example.com', password: 'long-password' });
    expect(screen.queryByLabelText('Create account')).toBeNull();
});

test('refuses a password of seven characters', async () => {
    const app = await createAccount({ password: '1234567' });

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(app.backend.getUsers()).toHaveLength(1);
});

test('leads back to Sign in when the address has an account', async () => {
    await createAccount({ email: TEST_USER.email });

    await press('Back to sign in');

    expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
});

test('reports a missing network and keeps the typed password', async () => {
    await createAccount({ isOnline: false });

    expect(screen.getByText(/^No network/)).toBeOnTheScreen();
    expect(getInput('Password')).toHaveDisplayValue('long-password');
});

test('opens the privacy page before an account exists', async () => {
    await renderApp({ userId: null });
    await press('Create an account');

    await press('Privacy');

    expect(screen.getByText('What is stored')).toBeOnTheScreen();
});
