import { act, screen } from '@testing-library/react-native';

import { buildShift } from '../../../../dev/testing/factories';
import { buildGroupDocuments, buildGroupOptions } from '../../../../dev/testing/groupFixtures';
import { advanceTime, press, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const OTHER_GROUP = buildGroupDocuments({
    id: 'group-2',
    name: 'ER Nights',
    inviteCode: 'ABC234',
    names: { mina: 'Mina' },
});

async function openGroup(options) {
    const app = await renderApp(options);
    app.backend.seedDocuments({ groups: [OTHER_GROUP.group], profiles: OTHER_GROUP.profiles });
    await press('Group');
    return app;
}

async function submitInviteCode(entryLabel, inviteCode) {
    await press(entryLabel);
    await typeText('Invite code', inviteCode);
    await press('Join group');
}

describe('without a group', () => {
    test('shows the empty text', async () => {
        await openGroup();

        expect(screen.getByText('Create or join a group to see colleagues')).toBeOnTheScreen();
    });

    test('creates a group and shows its invite code', async () => {
        const app = await openGroup();

        await press('Create a group');
        await typeText('Group name', ' Ward 9 ');
        await press('Create group');

        const group = app.backend.getDocuments('groups').find(({ name }) => name === 'Ward 9');
        expect(screen.getByText(group.inviteCode)).toBeOnTheScreen();
    });

    test.each([
        ['  ', 'Enter a name for the group.'],
        ['x'.repeat(31), 'Keep the name to 30 characters.'],
    ])('refuses the name "%s"', async (name, expectedMessage) => {
        await openGroup();

        await press('Create a group');
        await typeText('Group name', name);
        await press('Create group');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('joins with a code in lower case, outer spaces and Arabic-Indic digits', async () => {
        await openGroup();

        await submitInviteCode('Join with a code', ' abc٢٣٤ ');

        expect(screen.getByRole('heading', { name: 'ER Nights' })).toBeOnTheScreen();
    });

    test('asks for all six characters', async () => {
        await openGroup();

        await submitInviteCode('Join with a code', 'ABC');

        expect(screen.getByText('Enter all 6 characters of the code.')).toBeOnTheScreen();
    });

    test('says that joining needs a connection, and keeps the code', async () => {
        await openGroup({ isOnline: false });

        await submitInviteCode('Join with a code', 'ABC234');

        expect(screen.getByText(/^No network/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABC234');
    });
});

describe('a response that arrives after its screen was closed', () => {
    async function openShiftEditorAndRespond(app) {
        await press('Back');
        await press('Add shift');
        await act(async () => app.backend.setHanging(false));
        await advanceTime();
    }

    test('to joining leaves the current screen open', async () => {
        const app = await openGroup();
        app.backend.setHanging(true);
        await submitInviteCode('Join with a code', 'ABC234');
        await press('Close');

        await openShiftEditorAndRespond(app);

        expect(screen.getByLabelText('Save shift')).toBeOnTheScreen();
    });

    test('to creating leaves the current screen open', async () => {
        const app = await openGroup();
        app.backend.setHanging(true);
        await press('Create a group');
        await typeText('Group name', 'Ward 9');
        await press('Create group');
        await press('Close');
        await press('Discard');

        await openShiftEditorAndRespond(app);

        expect(screen.getByLabelText('Save shift')).toBeOnTheScreen();
    });
});

describe('as a member', () => {
    const memberOptions = buildGroupOptions({ ownerId: 'omar' });

    test("shows each member's duty now", async () => {
        await openGroup({ ...memberOptions, shifts: [buildShift({ userId: 'nour', type: 'dayWork' })] });

        expect(screen.getByRole('switch', { name: 'Nour, On duty until 14:00' })).toBeChecked();
    });

    test('has no Group settings', async () => {
        await openGroup(memberOptions);

        expect(screen.queryByLabelText('Group settings')).toBeNull();
    });

    test('changes group after confirming to leave', async () => {
        await openGroup(memberOptions);

        await submitInviteCode('Join another group', 'ABC234');
        await press('Leave and join');

        expect(screen.getByRole('heading', { name: 'ER Nights' })).toBeOnTheScreen();
    });

    test('stays in the group after a wrong code', async () => {
        await openGroup(memberOptions);

        await submitInviteCode('Join another group', 'ZZZZZZ');
        await press('Leave and join');
        expect(screen.getByText(/^No group has this code/)).toBeOnTheScreen();
        await press('Close');

        expect(screen.getByRole('heading', { name: 'Surgery Unit 2' })).toBeOnTheScreen();
    });

    test('says when the group has never been loaded on this phone', async () => {
        await openGroup({ ...memberOptions, isOnline: false });

        expect(screen.getByText('Your group is not on this phone yet')).toBeOnTheScreen();
    });
});

describe('as the owner', () => {
    test('shares the invite code', async () => {
        const app = await openGroup(buildGroupOptions());

        await press('Share');

        expect(app.services.sharing.calls).toEqual([
            ['shareText', 'Join “Surgery Unit 2” on Wardiya with the code K7M2QX'],
        ]);
    });

    test('names the next owner before leaving', async () => {
        await openGroup(buildGroupOptions());

        await press('Leave group');

        expect(screen.getByText(/^Omar becomes the owner/)).toBeOnTheScreen();
    });

    test('renames the group', async () => {
        await openGroup(buildGroupOptions());

        await press('Group settings');
        await press(/^Group name/);
        await typeText('Group name', 'Theatre team');
        await press('Save');

        expect(screen.getByLabelText('Group name, Theatre team')).toBeOnTheScreen();
    });

    test('replaces the invite code', async () => {
        await openGroup(buildGroupOptions());

        await press('Group settings');
        await press('Get a new code');
        await press('Replace code');

        expect(screen.queryByText('K7M2QX')).toBeNull();
    });

    test('removes a member', async () => {
        await openGroup(buildGroupOptions());

        await press('Group settings');
        await press('Remove Omar');
        await press('Remove member');

        expect(screen.getByText('Omar was removed')).toBeOnTheScreen();
        expect(screen.queryByText('Omar')).toBeNull();
    });
});
