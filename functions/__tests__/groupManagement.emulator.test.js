import { createUser, getAdminFirestore, readDocument, writeDocuments } from '../../dev/emulators/admin';
import { createClient, createSignedInClient } from '../../dev/emulators/clients';
import { closeConnections, createIntern, expectRefusal, writeGroup } from '../../dev/emulators/functionsFixtures';
import { waitUntil } from '../../dev/testing/waitUntil';

const INVITE_CODE_PATTERN = /^[A-HJ-NP-Z2-9]{6}$/;

let owner;
let member;

const readGroupId = async ({ id }) => (await readDocument('profiles', id)).groupId;

beforeEach(async () => {
    [owner, member] = await Promise.all([createIntern(), createIntern()]);
});

afterAll(closeConnections);

describe.each([
    ['createGroup', { name: 'Unit 4' }],
    ['joinGroup', { inviteCode: 'ABCDEF' }],
    ['leaveGroup', undefined],
    ['removeMember', { memberId: 'user-2' }],
    ['regenerateInviteCode', undefined],
])('the caller of %s', (functionName, data) => {
    test('is refused when signed out', () => expectRefusal(createClient().call(functionName, data), 'unauthenticated'));

    test('is refused with a deletion marker', async () => {
        await writeDocuments({ deletedAccounts: [{ id: owner.id }] });

        await expectRefusal(owner.call(functionName, data), 'accountDeleted');
    });

    test('is refused without a profile', async () => {
        const client = await createSignedInClient(await createUser());

        await expectRefusal(client.call(functionName, data), 'profileMissing');
    });
});

describe('createGroup', () => {
    test('makes the caller the owner and only member', async () => {
        const { groupId } = await owner.call('createGroup', { name: ' Unit 4 ' });

        expect(await readDocument('groups', groupId)).toEqual({
            name: 'Unit 4',
            ownerId: owner.id,
            inviteCode: expect.stringMatching(INVITE_CODE_PATTERN),
            memberIds: { [owner.id]: true },
            memberProfiles: { [owner.id]: { displayName: 'Salma Hassan', joinedAt: expect.any(Number) } },
        });
        expect(await readGroupId(owner)).toBe(groupId);
    });

    test.each(['و', '😀'])('accepts a name of 30 "%s"', async (character) => {
        const { groupId } = await owner.call('createGroup', { name: character.repeat(30) });

        expect((await readDocument('groups', groupId)).name).toBe(character.repeat(30));
    });

    test.each([' ', 'a'.repeat(31), 4, null])('refuses the name %j', (name) =>
        expectRefusal(owner.call('createGroup', { name }), 'invalidArgument'),
    );

    test('refuses a caller who is in a group', async () => {
        await writeGroup([owner, member]);

        await expectRefusal(member.call('createGroup', { name: 'Unit 5' }), 'alreadyInGroup');
    });
});

describe('leaveGroup', () => {
    test('removes the caller from the group and clears their groupId', async () => {
        const { id, ...group } = await writeGroup([owner, member]);

        await member.call('leaveGroup');

        expect(await readDocument('groups', id)).toEqual({
            ...group,
            memberIds: { [owner.id]: true },
            memberProfiles: { [owner.id]: group.memberProfiles[owner.id] },
        });
        expect(await readGroupId(member)).toBeNull();
    });

    test('hands the owner’s group to the member who joined first', async () => {
        const group = await writeGroup([owner, { id: `z-${member.id}` }, { id: `0-${member.id}` }]);

        await owner.call('leaveGroup');

        expect((await readDocument('groups', group.id)).ownerId).toBe(`z-${member.id}`);
    });

    test('deletes the group with its last member', async () => {
        const group = await writeGroup([owner]);

        await owner.call('leaveGroup');

        expect(await readDocument('groups', group.id)).toBeUndefined();
    });

    test('succeeds for a caller who is in no group', async () => {
        expect(await owner.call('leaveGroup')).toEqual({});
    });
});

describe('in a group of two', () => {
    let group;

    beforeEach(async () => {
        group = await writeGroup([owner, member]);
    });

    test('removeMember removes the member and clears their groupId', async () => {
        await owner.call('removeMember', { memberId: member.id });

        expect((await readDocument('groups', group.id)).memberIds).toEqual({ [owner.id]: true });
        expect(await readGroupId(member)).toBeNull();
    });

    test('removeMember invalidates the old invite code', async () => {
        await owner.call('removeMember', { memberId: member.id });

        await expectRefusal(member.call('joinGroup', { inviteCode: group.inviteCode }), 'wrongInviteCode');
    });

    test('removeMember refuses a caller who is not the owner', () =>
        expectRefusal(member.call('removeMember', { memberId: owner.id }), 'notGroupOwner'));

    test('removeMember refuses the owner’s own id', () =>
        expectRefusal(owner.call('removeMember', { memberId: owner.id }), 'invalidArgument'));

    test.each(['user-2', 'constructor', 'a/b'])('removeMember refuses the non-member %j', (memberId) =>
        expectRefusal(owner.call('removeMember', { memberId }), 'notGroupMember'),
    );

    test('removeMember refuses a call without memberId', () =>
        expectRefusal(owner.call('removeMember', {}), 'invalidArgument'));

    test('regenerateInviteCode replaces the code', async () => {
        const { inviteCode } = await owner.call('regenerateInviteCode');

        expect(inviteCode).toMatch(INVITE_CODE_PATTERN);
        expect(inviteCode).not.toBe(group.inviteCode);
        expect((await readDocument('groups', group.id)).inviteCode).toBe(inviteCode);
    });

    test('regenerateInviteCode refuses a caller who is not the owner', () =>
        expectRefusal(member.call('regenerateInviteCode'), 'notGroupOwner'));

    test('updateMemberName copies a changed displayName to the group', async () => {
        await getAdminFirestore().doc(`profiles/${member.id}`).update({ displayName: 'Dr Omar' });

        await waitUntil(async () => {
            const { memberProfiles } = await readDocument('groups', group.id);
            expect(memberProfiles[member.id]).toEqual({ displayName: 'Dr Omar', joinedAt: 2 });
        });
    });
});
