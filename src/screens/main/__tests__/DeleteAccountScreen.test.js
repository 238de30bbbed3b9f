import { screen } from '@testing-library/react-native';

import { buildGroup } from '../../../../dev/seed/serverDocuments';
import { TEST_USER_ID, buildShift } from '../../../../dev/testing/factories';
import { press } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { AppError } from '../../../domain/errors';

const USER = { id: TEST_USER_ID, displayName: 'Salma', joinedAt: 1 };
const OMAR = { id: 'user-2', displayName: 'Omar', joinedAt: 2 };
const NOUR = { id: 'user-3', displayName: 'Nour', joinedAt: 3 };

async function openDeleteAccount(options) {
    const app = await renderApp(options);
    await press('Settings');
    await press('Delete account');
    return app;
}

async function confirmDeletion() {
    await press('Delete my account');
    await press('Delete for good');
}

test('counts the records that will be deleted', async () => {
    await openDeleteAccount({ shifts: [buildShift({ date: '2027-02-10' }), buildShift({ date: '2027-03-10' })] });

    expect(screen.getByLabelText('Shifts and their notes, 2')).toBeOnTheScreen();
});

test.each([
    ['an owner with members', [USER, NOUR, OMAR], 'Unit 4 passes to Omar.'],
    ['an owner alone', [USER], 'Unit 4 is deleted, as you are its only member.'],
    ['a member', [OMAR, USER], 'You leave Unit 4.'],
])('states the outcome for the group of %s', async (_, members, expectedText) => {
    const group = buildGroup({ id: 'group-1', name: 'Unit 4', members });

    await openDeleteAccount({ profile: { groupId: group.id }, groups: [group] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('returns to Sign in after deleting the account', async () => {
    const app = await openDeleteAccount();

    await confirmDeletion();

    expect(app.backend.getUsers()).toEqual([]);
    expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
});

test('leaves nothing of the user in the storage', async () => {
    const app = await openDeleteAccount({ shifts: [buildShift()] });

    await confirmDeletion();

    expect(JSON.stringify(app.services.storage.getItems())).not.toContain(TEST_USER_ID);
});

test('calls nothing when the confirmation is declined', async () => {
    const app = await openDeleteAccount();

    await press('Delete my account');
    await press('Keep my account');

    expect(app.backend.getCalls()).toEqual([]);
});

test('states that it needs a connection while offline', async () => {
    await openDeleteAccount({ isOnline: false });

    expect(screen.getByText('Deleting your account needs a connection.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Delete my account')).toBeDisabled();
});

test('shows progress while the server works', async () => {
    const app = await openDeleteAccount();
    app.backend.setHanging(true);

    await confirmDeletion();

    expect(screen.getByLabelText('Deleting your account')).toBeBusy();
});

test('reports a server failure and stays signed in', async () => {
    const app = await openDeleteAccount();
    app.backend.scriptCallable('deleteAccount', () => {
        throw new AppError('unexpected');
    });

    await confirmDeletion();

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Delete my account')).toBeEnabled();
});

test('deletes the exported files from the phone', async () => {
    const app = await openDeleteAccount();

    await confirmDeletion();

    expect(app.services.sharing.calls).toEqual([['deleteExports', undefined]]);
});
