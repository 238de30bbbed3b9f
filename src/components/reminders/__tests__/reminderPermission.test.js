import { act, screen } from '@testing-library/react-native';

import { advanceTime, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const OFFER_TITLE = 'Get a reminder before each shift?';
const OFF_NOTICE = 'Reminders off — enable in Settings';

async function openEditor(notificationOptions) {
    const { services } = await renderApp({ notifications: notificationOptions });
    await press('Add shift');
    return services;
}

async function saveNightShift() {
    await press('Night', 'radio');
    await press('Save shift');
}

describe('the offer', () => {
    test('does not appear at launch', async () => {
        await renderApp({ notifications: { permission: 'undetermined' } });

        expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    });

    test('precedes the system prompt after the first shift with a reminder', async () => {
        const { notifications } = await openEditor({ permission: 'undetermined' });

        await saveNightShift();

        expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
        expect(notifications.calls).toEqual([]);
    });

    test("schedules that shift's reminder when accepted", async () => {
        const { notifications } = await openEditor({ permission: 'undetermined' });
        await saveNightShift();

        await press('Turn on reminders');

        expect(notifications.store.getState().scheduled).toMatchObject([{ title: 'Night shift in 1 hour' }]);
    });

    test('shows no system prompt when declined', async () => {
        const { notifications } = await openEditor({ permission: 'undetermined' });
        await saveNightShift();

        await press('Not now');

        expect(notifications.calls).toEqual([]);
    });

    test('is not repeated', async () => {
        await openEditor({ permission: 'undetermined' });
        await saveNightShift();
        await press('Not now');

        await press('Add shift');
        await press('Day work', 'radio');
        await press('Save shift');

        expect(screen.queryByText('New shift')).toBeNull();
        expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    });

    test.each(['granted', 'denied'])('does not appear when the permission is %s', async (permission) => {
        await openEditor({ permission });

        await saveNightShift();

        expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    });
});

describe("the editor's notice", () => {
    test.each(['granted', 'undetermined'])('is absent when the permission is %s', async (permission) => {
        await openEditor({ permission });

        expect(screen.queryByText(OFF_NOTICE)).toBeNull();
    });

    test('appears when the permission is denied', async () => {
        await openEditor({ permission: 'denied' });

        expect(screen.getByText(OFF_NOTICE)).toBeOnTheScreen();
    });

    test('opens the system settings', async () => {
        const { notifications } = await openEditor({ permission: 'denied' });

        await press('Open phone settings');

        expect(notifications.calls).toEqual([{ method: 'openSystemSettings' }]);
    });

    test('disappears on return from the system settings with the permission granted', async () => {
        const { notifications, appState } = await openEditor({ permission: 'denied' });
        notifications.store.setState({ permission: 'granted' });

        await act(async () => appState.resume());
        await advanceTime();

        expect(screen.queryByText(OFF_NOTICE)).toBeNull();
    });

    test('shows the system prompt after a declined offer', async () => {
        const { notifications } = await openEditor({ permission: 'undetermined' });
        await saveNightShift();
        await press('Not now');
        await press('Add shift');

        await press('Turn on reminders');

        expect(notifications.store.getState().permission).toBe('granted');
    });
});
