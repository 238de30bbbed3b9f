import { screen } from '@testing-library/react-native';

import appConfig from '../../../../app.json';
import { buildShift } from '../../../../dev/testing/factories';
import { advanceTime, press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { DARK_COLORS } from '../../../theme/palette';

async function openSettings(options) {
    const app = await renderApp(options);
    await press('Settings');
    return app;
}

function openWithPendingShifts(shiftCount) {
    const shifts = Array.from({ length: shiftCount }, (_, index) => buildShift({ date: `2027-03-1${index}` }));
    return openSettings({ isOnline: false, pendingRecords: { shifts } });
}

async function openWithRefusedProfile() {
    const app = await openSettings();
    app.backend.refuseWrites(true);
    await press('Dark', 'radio');
    return app;
}

test('derives the year on the profile row from the start date', async () => {
    await openSettings({ profile: { internshipStart: '2026-03-01', currentYear: 1 } });

    expect(screen.getByLabelText('Salma Hassan, Kasr Aini · Year 2')).toBeOnTheScreen();
});

test('shows the version', async () => {
    await openSettings();

    expect(screen.getByText(`Wardiya ${appConfig.expo.version}`)).toBeOnTheScreen();
});

test('opens the privacy page', async () => {
    await openSettings();

    await press('Privacy');

    expect(screen.getByText('What your group sees')).toBeOnTheScreen();
});

describe('preferences', () => {
    test('applies the dark theme without leaving Settings', async () => {
        await openSettings();

        await press('Dark', 'radio');

        expect(screen.getByText('Week starts on')).toHaveStyle({ color: DARK_COLORS.textPrimary });
    });

    test('keeps the theme after an offline restart', async () => {
        const app = await openSettings({ isOnline: false });
        await press('Dark', 'radio');

        await app.restart();
        await press('Settings');

        expect(screen.getByLabelText('Dark')).toBeChecked();
    });

    test('reports a failed storage write and keeps the saved theme', async () => {
        const app = await openSettings();
        app.services.storage.failWrites();

        await press('Dark', 'radio');

        expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
        expect(screen.getByLabelText('System')).toBeChecked();
    });

    test('saves the first day of the week', async () => {
        const app = await openSettings();

        await press('Week starts on, Saturday');
        await press('Monday', 'radio');

        expect(app.listSyncedRecords('profiles')).toMatchObject([{ firstDayOfWeek: 'monday' }]);
    });

    test('keeps the first day of the week when its dialog is cancelled', async () => {
        await openSettings();

        await press('Week starts on, Saturday');
        await press('Cancel');

        expect(screen.getByLabelText('Week starts on, Saturday')).toBeOnTheScreen();
    });

    test('reloads right to left when Arabic is chosen', async () => {
        const app = await openSettings();

        await press('Language, Same as phone');
        await press('العربية', 'radio');

        expect(app.services.layoutDirection.calls).toEqual([['reloadWithDirection', true]]);
    });
});

describe('sync state', () => {
    test('shows the time of the last sync', async () => {
        await openSettings();

        expect(screen.getByText('Last synced: Today, 12:00')).toBeOnTheScreen();
    });

    test('counts the pending changes while offline', async () => {
        await openWithPendingShifts(2);

        expect(screen.getByText('2 changes are waiting to sync.')).toBeOnTheScreen();
    });

    test('reports a missing network on a retry', async () => {
        await openWithPendingShifts(1);

        await press('Try again');

        expect(screen.getByText(/^No network/)).toBeOnTheScreen();
    });

    test('becomes synced when the network returns', async () => {
        const app = await openWithPendingShifts(2);

        await app.setOnline(true);

        expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    });

    test('counts a refused change as refused only', async () => {
        await openWithRefusedProfile();

        expect(screen.getByText(/^The server did not accept 1 change/)).toBeOnTheScreen();
        expect(screen.queryByText(/waiting to sync/)).toBeNull();
    });

    test('pushes a refused change again on a retry', async () => {
        const app = await openWithRefusedProfile();
        app.backend.refuseWrites(false);

        await press('Try again');

        expect(app.listSyncedRecords('profiles')).toMatchObject([{ theme: 'dark' }]);
    });
});

describe('signing out', () => {
    test('returns to Sign in after the confirmation', async () => {
        await openSettings();

        await press('Sign out');
        await press('Sign out');
        await advanceTime();

        expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
    });

    test('stays in Settings when cancelled', async () => {
        await openSettings();

        await press('Sign out');
        await press('Cancel');

        expect(screen.getByText('Signed in as intern@example.com')).toBeOnTheScreen();
    });

    test('names the number of unsynced changes', async () => {
        await openWithPendingShifts(3);

        await press('Sign out');

        expect(screen.getByText(/^3 changes have not synced yet/)).toBeOnTheScreen();
    });
});
