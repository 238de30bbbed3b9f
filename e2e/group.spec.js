import { readDocument } from '../dev/emulators/admin';
import { addShift, getControl, getTodayCell, press, typeText } from './support/controls';
import { createIntern, expect, test } from './support/emulatorTest';

async function createGroup(page, user) {
    await press(page, 'Group');
    await press(page, 'Create a group');
    await typeText(page, 'Group name', 'Ward 9');
    await press(page, 'Create group');
    await getControl(page, 'Ward 9', 'heading').waitFor();
    await press(page, 'Back');
    const { groupId } = await readDocument('profiles', user.id);
    return (await readDocument('groups', groupId)).inviteCode;
}

async function joinGroup(page, inviteCode) {
    await press(page, 'Group');
    await press(page, 'Join with a code');
    await typeText(page, 'Invite code', inviteCode);
    await press(page, 'Join group');
    await getControl(page, 'Ward 9', 'heading').waitFor();
    await press(page, 'Back');
}

test("a member's Day detail lists a colleague's new shift, without its note", async ({ openDevice }) => {
    const owner = await createIntern({ profile: { displayName: 'Omar Fathy' } });
    const ownerPage = await openDevice({ user: owner });
    const memberPage = await openDevice({ user: await createIntern() });
    await joinGroup(memberPage, await createGroup(ownerPage, owner));
    await getTodayCell(memberPage).click();
    await expect(memberPage.getByText('No colleagues have a shift on this day.')).toBeVisible();

    await addShift(ownerPage, 'night', { note: 'Private handover note' });

    await expect(memberPage.getByText('Omar Fathy', { exact: true })).toBeVisible({ timeout: 10_000 });
    await expect(memberPage.getByText('Private handover note')).toHaveCount(0);
});
