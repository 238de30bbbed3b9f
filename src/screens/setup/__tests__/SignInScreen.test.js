import { screen } from '@testing-library/react-native';

import { getInput, press, typeText } from '../../../../dev/testing/interactions';
import { TEST_USER, renderApp } from '../../../../dev/testing/renderApp';

async function signIn({ email = TEST_USER.email, password = TEST_USER.password } = {}) {
    await typeText('E-mail', email);
    await typeText('Password', password);
    await press('Sign in');
}

test('opens the Calendar after a sign-in with the right password', async () => {
    await renderApp({ userId: null });

    await signIn();

    expect(screen.getByLabelText('Add shift')).toBeOnTheScreen();
});

test('ignores the case and the outer spaces of the address', async () => {
    await renderApp({ userId: null });

    await signIn({ email: ' Intern@Example.com ' });

    expect(screen.getByLabelText('Add shift')).toBeOnTheScreen();
});

test('reports a wrong password', async () => {
    await renderApp({ userId: null });

    await signIn({ password: 'another-password' });

    expect(screen.getByText('Wrong e-mail or password.')).toBeOnTheScreen();
});

test('reports a missing network and keeps the typed address', async () => {
    await renderApp({ userId: null, isOnline: false });

    await signIn();

    expect(screen.getByText(/^No network/)).toBeOnTheScreen();
    expect(getInput('E-mail')).toHaveDisplayValue(TEST_USER.email);
});

test('reports a malformed address', async () => {
    await renderApp({ userId: null });

    await signIn({ email: 'intern@example' });

    expect(screen.getByText('Enter an e-mail address, such as name@example.com.')).toBeOnTheScreen();
});

test('reports an empty password', async () => {
    await renderApp({ userId: null });

    await signIn({ password: '' });

    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('hides the password until Show password is pressed', async () => {
    await renderApp({ userId: null });
    expect(getInput('Password')).toHaveProp('secureTextEntry', true);

    await press('Show password');

    expect(getInput('Password')).toHaveProp('secureTextEntry', false);
});

test('clears the error when the sign-in method changes', async () => {
    await renderApp({ userId: null });
    await signIn({ password: 'another-password' });

    await press('E-mail code', 'radio');

    expect(screen.queryByText('Wrong e-mail or password.')).toBeNull();
});

test.each(['Create an account', 'Forgot password'])('carries the typed address to %s', async (buttonLabel) => {
    await renderApp({ userId: null });
    await typeText('E-mail', 'salma@example.com');

    await press(buttonLabel);

    expect(getInput('E-mail')).toHaveDisplayValue('salma@example.com');
});

test('carries an address typed on another screen back to Sign in', async () => {
    await renderApp({ userId: null });
    await press('Create an account');
    await typeText('E-mail', 'salma@example.com');

    await press('Back');

    expect(getInput('E-mail')).toHaveDisplayValue('salma@example.com');
});

test('reloads right to left when Arabic is chosen', async () => {
    const app = await renderApp({ userId: null });

    await press('العربية');

    expect(app.services.layoutDirection.calls).toEqual([['reloadWithDirection', true]]);
});

test('offers English on a phone in Arabic', async () => {
    const app = await renderApp({ userId: null, deviceLanguage: 'ar' });

    await press('English');

    expect(app.services.layoutDirection.calls).toEqual([['reloadWithDirection', false]]);
});
