import { act, screen } from '@testing-library/react-native';

import { advanceTime, press, typeText } from '../../../../dev/testing/interactions';
import { TEST_USER, renderApp } from '../../../../dev/testing/renderApp';
import { CONNECTION_TIMEOUT_MS } from '../../../sync/syncEngine';

/** Starts a device that knows its user but holds none of their records, while the backend does not answer. */
function renderWithHangingBackend() {
    return renderApp({ isHanging: true, documents: {} });
}

async function signInWithUnreadableStorage() {
    const app = await renderApp({ userId: null });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const getAllKeys = jest.spyOn(app.services.storage, 'getAllKeys').mockRejectedValue(new Error('Read failed'));
    await typeText('E-mail', TEST_USER.email);
    await typeText('Password', TEST_USER.password);
    await press('Sign in');
    return { restoreStorage: () => getAllKeys.mockRestore() };
}

test('shows progress while the server has not answered', async () => {
    await renderWithHangingBackend();

    expect(screen.getByText('Opening your account')).toBeOnTheScreen();
});

test('shows the retry state after the connection timeout', async () => {
    await renderWithHangingBackend();

    await advanceTime(CONNECTION_TIMEOUT_MS);

    expect(screen.getByText('Can’t reach your account')).toBeOnTheScreen();
});

test('checks again when Try again is pressed', async () => {
    await renderWithHangingBackend();
    await advanceTime(CONNECTION_TIMEOUT_MS);

    await press('Try again');

    expect(screen.getByText('Opening your account')).toBeOnTheScreen();
});

test('leaves the retry state when the server answers late', async () => {
    const app = await renderWithHangingBackend();
    await advanceTime(CONNECTION_TIMEOUT_MS);

    await act(async () => app.backend.setHanging(false));
    await advanceTime();

    expect(screen.queryByText('Can’t reach your account')).toBeNull();
});

test('signs out from the retry state', async () => {
    await renderApp({ isOnline: false, documents: {} });

    await press('Sign out');

    expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
});

test('names the storage as the cause when it cannot be read', async () => {
    await signInWithUnreadableStorage();

    expect(screen.getByText('Can’t open your records')).toBeOnTheScreen();
});

test('opens the Calendar on a retry after the storage recovers', async () => {
    const { restoreStorage } = await signInWithUnreadableStorage();
    restoreStorage();

    await press('Try again');

    expect(screen.getByLabelText('Add shift')).toBeOnTheScreen();
});
