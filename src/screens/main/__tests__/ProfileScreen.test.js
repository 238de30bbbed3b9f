import { act, screen } from '@testing-library/react-native';

import { buildRotationBlock } from '../../../../dev/testing/factories';
import { pickValue, press, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { listSyncedBlocks } from '../../../../dev/testing/rotationFixtures';

const MANUAL_BLOCK = buildRotationBlock({ department: 'Urology', source: 'manual' });

async function openProfile(options) {
    const app = await renderApp({ rotationBlocks: [MANUAL_BLOCK], ...options });
    await press('Settings');
    await press(/^Salma Hassan/);
    return app;
}

async function saveStartDate(date) {
    await pickValue(/^Start date/, date);
    await press('Save profile');
}

const getSyncedProfile = (app) => app.listSyncedRecords('profiles')[0];

test('shows the new name in Settings after a save', async () => {
    await openProfile();

    await typeText('Your name', 'Salma Adel');
    await press('Save profile');

    expect(screen.getByLabelText(/^Salma Adel, Kasr Aini/)).toBeOnTheScreen();
});

test('saves an allowance and keeps the other settings', async () => {
    const app = await openProfile({ profile: { theme: 'dark' } });

    await typeText('Year 2 vacation days', '15');
    await press('Save profile');

    expect(getSyncedProfile(app)).toMatchObject({ vacationAllowance: { year1: 10, year2: 15 }, theme: 'dark' });
});

test('saves nothing while an allowance is above 60', async () => {
    const app = await openProfile();

    await typeText('Year 1 vacation days', '61');
    await press('Save profile');

    expect(screen.getByText('Enter a whole number of days from 0 to 60.')).toBeOnTheScreen();
    expect(getSyncedProfile(app).vacationAllowance.year1).toBe(10);
});

test('says that manual blocks would be replaced when the programme changes', async () => {
    await openProfile();

    await press(/^Ain Shams/, 'radio');
    await press('Save profile');

    expect(screen.getByText(/1 rotation that you added or edited would be replaced\.$/)).toBeOnTheScreen();
});

test('rebuilds the blocks from the new start date', async () => {
    const app = await openProfile();
    await saveStartDate('2027-02-01');

    await press('Rebuild rotations');

    expect(listSyncedBlocks(app)).toHaveLength(10);
    expect(listSyncedBlocks(app)[0]).toMatchObject({ department: 'Internal Medicine', startDate: '2027-02-01' });
});

test('restores the profile and the blocks on Undo', async () => {
    const app = await openProfile();
    await saveStartDate('2027-02-01');
    await press('Rebuild rotations');

    await press('Undo');

    expect(getSyncedProfile(app).internshipStart).toBe('2027-03-01');
    expect(listSyncedBlocks(app)).toMatchObject([{ department: 'Urology' }]);
});

test('saves only the profile when the blocks are kept', async () => {
    const app = await openProfile();
    await saveStartDate('2026-02-01');

    await press('Keep my rotations');

    expect(getSyncedProfile(app)).toMatchObject({ internshipStart: '2026-02-01', currentYear: 2 });
    expect(listSyncedBlocks(app)).toMatchObject([{ department: 'Urology' }]);
});

test('returns to the form unsaved when the offer is dismissed', async () => {
    const app = await openProfile();
    await saveStartDate('2027-02-01');

    await act(async () => app.services.backButton.press());

    expect(screen.getByLabelText('Start date, 1 Feb 2027')).toBeOnTheScreen();
    expect(getSyncedProfile(app).internshipStart).toBe('2027-03-01');
});

test('keeps the blocks without asking for a programme that has no template', async () => {
    const app = await openProfile();

    await press(/^Other/, 'radio');
    await press('Save profile');

    expect(getSyncedProfile(app).programme).toBe('other');
    expect(listSyncedBlocks(app)).toHaveLength(1);
});

test('asks before discarding changes', async () => {
    await openProfile();
    await press('Increase Year 1 vacation days');

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the typed name when storage fails', async () => {
    const app = await openProfile();
    await typeText('Your name', 'Salma Adel');
    app.services.storage.failWrites(true);

    await press('Save profile');

    expect(screen.getByText('Not saved. Free some space on your phone and try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Salma Adel')).toBeOnTheScreen();
});
