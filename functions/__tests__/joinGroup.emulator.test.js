import { randomUUID } from 'node:crypto';

import { getAdminFirestore, readDocument } from '../../dev/emulators/admin';
import {
    closeConnections,
    createIntern,
    expectRefusal,
    expireDocument,
    writeGroup,
} from '../../dev/emulators/functionsFixtures';

// No generated code has an O.
const UNUSED_INVITE_CODE = 'OOOOOO';

let intern;
let group;

const buildMembers = (count) => Array.from({ length: count }, () => ({ id: randomUUID() }));
const joinGroup = (user, { inviteCode }) => user.call('joinGroup', { inviteCode });
const readMemberIds = async ({ id }) => Object.keys((await readDocument('groups', id)).memberIds);
const readGroupId = async ({ id }) => (await readDocument('profiles', id)).groupId;

async function submitWrongCodes(count) {
    for (let index = 0; index < count; index++) {
        await expectRefusal(joinGroup(intern, { inviteCode: UNUSED_INVITE_CODE }), 'wrongInviteCode');
    }
}

beforeEach(async () => {
    intern = await createIntern({ displayName: 'Omar Fathy' });
    group = await writeGroup(buildMembers(1));
});

afterAll(closeConnections);

test('adds the caller with their name', async () => {
    expect(await joinGroup(intern, group)).toEqual({ groupId: group.id });

    expect(await readDocument('groups', group.id)).toMatchObject({
        ownerId: group.ownerId,
        memberIds: { [group.ownerId]: true, [intern.id]: true },
        memberProfiles: { [intern.id]: { displayName: 'Omar Fathy', joinedAt: expect.any(Number) } },
    });
});

test('sets the profile’s groupId and leaves its updatedAt', async () => {
    await joinGroup(intern, group);

    expect(await readDocument('profiles', intern.id)).toMatchObject({ groupId: group.id, updatedAt: 1 });
});

test('ignores the case and outer spaces of the code', async () => {
    const inviteCode = ` ${group.inviteCode.toLowerCase()} `;

    expect(await joinGroup(intern, { inviteCode })).toEqual({ groupId: group.id });
});

test('changes nothing when the caller is already a member', async () => {
    const { id, ...ownGroup } = await writeGroup([intern]);

    await joinGroup(intern, ownGroup);

    expect(await readDocument('groups', id)).toEqual(ownGroup);
});

test('moves the caller out of their current group', async () => {
    const [colleague] = buildMembers(1);
    const previousGroup = await writeGroup([intern, colleague]);

    await joinGroup(intern, group);

    expect(await readMemberIds(previousGroup)).toEqual([colleague.id]);
    expect(await readGroupId(intern)).toBe(group.id);
});

test('leaves the caller in their group after a wrong code', async () => {
    const currentGroup = await writeGroup([intern]);

    await submitWrongCodes(1);

    expect(await readMemberIds(currentGroup)).toEqual([intern.id]);
    expect(await readGroupId(intern)).toBe(currentGroup.id);
});

test('refuses even the right code after ten wrong ones', async () => {
    await submitWrongCodes(10);

    await expectRefusal(joinGroup(intern, group), 'tooManyRequests');
});

test('accepts the right code once the limit’s window has passed', async () => {
    await submitWrongCodes(10);
    await expireDocument(getAdminFirestore().doc(`rateLimits/wrongInviteCodes_${intern.id}`));

    expect(await joinGroup(intern, group)).toEqual({ groupId: group.id });
});

test('admits both of two users who join at once', async () => {
    const otherIntern = await createIntern();

    await Promise.all([joinGroup(intern, group), joinGroup(otherIntern, group)]);

    expect((await readMemberIds(group)).sort()).toEqual([group.ownerId, intern.id, otherIntern.id].sort());
});

test('leaves a user who joins two groups at once in exactly one', async () => {
    const otherGroup = await writeGroup(buildMembers(1));

    await Promise.all([joinGroup(intern, group), joinGroup(intern, otherGroup)]);

    const joinedGroups = await getAdminFirestore()
        .collection('groups')
        .where(`memberIds.${intern.id}`, '==', true)
        .get();
    expect(joinedGroups.docs.map(({ id }) => id)).toEqual([await readGroupId(intern)]);
});

test('refuses a group of 120 and leaves the caller in their own', async () => {
    const currentGroup = await writeGroup([intern]);
    const fullGroup = await writeGroup(buildMembers(120));

    await expectRefusal(joinGroup(intern, fullGroup), 'groupFull');

    expect(await readGroupId(intern)).toBe(currentGroup.id);
});

test('admits one of two users who join a group of 119 at once', async () => {
    const otherIntern = await createIntern();
    const largeGroup = await writeGroup(buildMembers(119));

    const results = await Promise.allSettled([joinGroup(intern, largeGroup), joinGroup(otherIntern, largeGroup)]);

    expect(results.map(({ reason }) => reason?.details.code ?? 'joined').sort()).toEqual(['groupFull', 'joined']);
    expect(await readMemberIds(largeGroup)).toHaveLength(120);
});

test.each([
    ['ABC', 'wrongInviteCode'],
    [123456, 'invalidArgument'],
])('refuses the code %j as %s', (inviteCode, code) => expectRefusal(joinGroup(intern, { inviteCode }), code));
