import { screen } from '@testing-library/react-native';

import { getInput, press, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function requestResetLink(options) {
    const app = await renderApp({ userId: null, ...options });
    await press('Forgot password');
    await typeText('E-mail', 'salma@example.com');
    await press('Send reset link');
    return app;
}

test('requests the link for the typed address', async () => {
    const app = await requestResetLink();

    expect(app.backend.getCalls()).toEqual([{ name: 'sendPasswordReset', data: { email: 'salma@example.com' } }]);
});

test('confirms without revealing whether the address has an account', async () => {
    await requestResetLink();

    expect(screen.getByText(/^If salma@example.com has an account/)).toBeOnTheScreen();
});

test('returns to the filled form to correct the address', async () => {
    await requestResetLink();

    await press('Use another e-mail');

    expect(getInput('E-mail')).toHaveDisplayValue('salma@example.com');
});

test('reports a missing network instead of confirming', async () => {
    await requestResetLink({ isOnline: false });

    expect(screen.getByText(/^No network/)).toBeOnTheScreen();
    expect(screen.queryByText('Check your e-mail')).toBeNull();
});
