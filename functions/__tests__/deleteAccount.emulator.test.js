import { randomUUID } from 'node:crypto';
import { WriteBatch } from 'firebase-admin/firestore';

import { createUser, getAdminAuth, readDocument, readUserDocuments, writeDocuments } from '../../dev/emulators/admin';
import { createClient, createSignedInClient } from '../../dev/emulators/clients';
import {
    closeConnections,
    createIntern,
    expectRefusal,
    getSignInReferences,
    writeGroup,
} from '../../dev/emulators/functionsFixtures';
import { buildSharedShiftDocument } from '../../dev/seed/serverDocuments';
import { buildClockIn, buildRotationBlock, buildShift, buildVacationDay } from '../../dev/testing/factories';
import { addDaysToDate } from '../../src/domain/dates';
import { deleteAccount } from '../src/account/deleteAccount';

const USER_COLLECTIONS = [
    'profiles',
    'shifts',
    'sharedShifts',
    'clockIns',
    'vacationDays',
    'rotationBlocks',
    'deviceTokens',
];

let intern;

/** Writes three documents per day, and three more. */
function writeHistory(userId, dayCount) {
    const dates = Array.from({ length: dayCount }, (_, index) => addDaysToDate('2027-03-01', index));
    const shifts = dates.map((date) => buildShift({ id: randomUUID(), userId, date }));
    return writeDocuments({
        shifts,
        sharedShifts: shifts.map(buildSharedShiftDocument),
        clockIns: dates.map((date) => buildClockIn({ userId, date })),
        vacationDays: [buildVacationDay({ userId, deleted: true })],
        rotationBlocks: [buildRotationBlock({ id: randomUUID(), userId })],
        deviceTokens: [{ id: `${userId}_installation-1`, userId, token: 'token-1', platform: 'ios', updatedAt: 1 }],
    });
}

async function countUserDocuments(userId) {
    const documentLists = await Promise.all(USER_COLLECTIONS.map((name) => readUserDocuments(name, userId)));
    return documentLists.flat().length;
}

/** Runs the handler in this process, where its second batch of deletions can be made to fail. */
async function runInterruptedDeletion(userId) {
    const { commit } = WriteBatch.prototype;
    const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function (...commitArguments) {
        // The marker's write is the first commit.
        const isInterrupted = commitSpy.mock.calls.length > 2;
        return isInterrupted ? Promise.reject(new Error('Connection lost')) : commit.apply(this, commitArguments);
    });
    await expect(deleteAccount.run({ auth: { uid: userId } })).rejects.toThrow('Connection lost');
    commitSpy.mockRestore();
}

const expectAuthUserDeleted = ({ id }) =>
    expect(getAdminAuth().getUser(id)).rejects.toMatchObject({ code: 'auth/user-not-found' });

beforeEach(async () => {
    intern = await createIntern();
});

afterAll(closeConnections);

test('deletes all of more than 2,000 records', async () => {
    await writeHistory(intern.id, 670);
    expect(await countUserDocuments(intern.id)).toBe(2014);

    await intern.call('deleteAccount');

    expect(await countUserDocuments(intern.id)).toBe(0);
});

test('finishes a deletion of more than 2,000 records that was interrupted', async () => {
    await writeHistory(intern.id, 670);
    await runInterruptedDeletion(intern.id);
    expect(await countUserDocuments(intern.id)).toBe(1513);

    await (await createSignedInClient(intern)).call('deleteAccount');

    expect(await countUserDocuments(intern.id)).toBe(0);
    await expectAuthUserDeleted(intern);
});

test('has written the marker when a deletion is interrupted', async () => {
    await writeHistory(intern.id, 1);

    await runInterruptedDeletion(intern.id);

    expect(await readDocument('deletedAccounts', intern.id)).toEqual({
        userId: intern.id,
        deletedAt: expect.anything(),
    });
});

test('deletes the Auth user', async () => {
    await intern.call('deleteAccount');

    await expectAuthUserDeleted(intern);
});

test('succeeds again for a token that outlives the account', async () => {
    await intern.call('deleteAccount');

    expect(await intern.call('deleteAccount')).toEqual({});
});

test('keeps another user’s records', async () => {
    const colleague = await createIntern();
    await writeHistory(colleague.id, 1);

    await intern.call('deleteAccount');

    expect(await countUserDocuments(colleague.id)).toBe(7);
});

test('hands the group to the member who joined first', async () => {
    const [firstMember, secondMember] = [{ id: `z-${intern.id}` }, { id: `0-${intern.id}` }];
    const group = await writeGroup([intern, firstMember, secondMember]);

    await intern.call('deleteAccount');

    const { ownerId, memberIds, memberProfiles } = await readDocument('groups', group.id);
    expect(ownerId).toBe(firstMember.id);
    expect(memberIds).toEqual({ [firstMember.id]: true, [secondMember.id]: true });
    expect(Object.keys(memberProfiles)).not.toContain(intern.id);
});

test('deletes a group that has no other member', async () => {
    const group = await writeGroup([intern]);

    await intern.call('deleteAccount');

    expect(await readDocument('groups', group.id)).toBeUndefined();
});

test('deletes the sign-in code and the rate limits of the address', async () => {
    await intern.call('requestCode', { email: intern.email });

    await intern.call('deleteAccount');

    const snapshots = await Promise.all(Object.values(getSignInReferences(intern.email)).map((ref) => ref.get()));
    expect(snapshots.map(({ exists }) => exists)).toEqual([false, false, false]);
});

test('keeps the rate limits of an address that the account never verified', async () => {
    const user = await createUser({ emailVerified: false });
    const client = await createSignedInClient(user);
    await client.call('requestCode', { email: user.email });

    await client.call('deleteAccount');

    expect((await getSignInReferences(user.email).dayLimit.get()).get('count')).toBe(1);
});

test('deletes the count of wrong invite codes', async () => {
    await expectRefusal(intern.call('joinGroup', { inviteCode: 'OOOOOO' }), 'wrongInviteCode');

    await intern.call('deleteAccount');

    expect(await readDocument('rateLimits', `wrongInviteCodes_${intern.id}`)).toBeUndefined();
});

test('refuses a signed-out caller', () => expectRefusal(createClient().call('deleteAccount'), 'unauthenticated'));
