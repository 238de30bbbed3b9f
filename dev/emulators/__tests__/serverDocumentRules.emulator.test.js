import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { buildGroup } from '../../seed/serverDocuments';
import { writeDocuments } from '../admin';
import { createRulesUser, getSignedOutDatabase, setUpRulesEnvironment } from '../rulesEnvironment';

setUpRulesEnvironment();

let owner;
let otherUser;

beforeEach(() => {
    owner = createRulesUser();
    otherUser = createRulesUser();
});

const writeDeletionMarker = (user) => writeDocuments({ deletedAccounts: [{ id: user.id, userId: user.id }] });

describe('groups', () => {
    let member;
    let group;
    const getGroupReference = ({ database }) => doc(database, 'groups', group.id);

    beforeEach(() => {
        member = createRulesUser();
        group = buildGroup({ id: randomUUID(), members: [owner, member] });
        return writeDocuments({ groups: [group] });
    });

    test('allows a member to read the group', async () => {
        expect((await getDoc(getGroupReference(member))).get('name')).toBe(group.name);
    });

    test('denies a read by an outsider', () => assertFails(getDoc(getGroupReference(otherUser))));

    test('denies a read when signed out', () => assertFails(getDoc(doc(getSignedOutDatabase(), 'groups', group.id))));

    test('denies a read by a removed member', async () => {
        await writeDocuments({ groups: [buildGroup({ id: group.id, members: [owner] })] });

        await assertFails(getDoc(getGroupReference(member)));
    });

    test('denies a query by invite code', () =>
        assertFails(getDocs(query(collection(owner.database, 'groups'), where('inviteCode', '==', group.inviteCode)))));

    test.each(['Unit 5', 'و'.repeat(30), '😀'.repeat(30)])('allows the owner to rename it "%s"', (name) =>
        assertSucceeds(updateDoc(getGroupReference(owner), { name })),
    );

    test.each(['', ' ', 'a'.repeat(31), 5])('denies the name %j', (name) =>
        assertFails(updateDoc(getGroupReference(owner), { name })),
    );

    test('denies a rename by a member', () => assertFails(updateDoc(getGroupReference(member), { name: 'Unit 5' })));

    test('denies a rename by an owner with a deletion marker', async () => {
        await writeDeletionMarker(owner);

        await assertFails(updateDoc(getGroupReference(owner), { name: 'Unit 5' }));
    });

    test.each([{ ownerId: 'user-2' }, { inviteCode: 'AAAAAA' }, { 'memberIds.user-2': true }, { memberProfiles: {} }])(
        'denies the owner the change %j',
        (fields) => assertFails(updateDoc(getGroupReference(owner), fields)),
    );

    test('denies an outsider’s own membership', () =>
        assertFails(updateDoc(getGroupReference(otherUser), { [`memberIds.${otherUser.id}`]: true })));

    test('denies creation', () => {
        const { id, ...data } = group;

        return assertFails(setDoc(doc(owner.database, 'groups', randomUUID()), data));
    });

    test('denies deletion', () => assertFails(deleteDoc(getGroupReference(owner))));
});

describe('deviceTokens', () => {
    const getTokenReference = ({ database }) => doc(database, 'deviceTokens', `${owner.id}_installation-1`);
    const writeToken = (user, fields) =>
        setDoc(getTokenReference(user), {
            userId: user.id,
            token: 'token-1',
            platform: 'ios',
            updatedAt: 1,
            ...fields,
        });
    const queryOwnerTokens = ({ database }) =>
        getDocs(query(collection(database, 'deviceTokens'), where('userId', '==', owner.id)));

    test('allows the owner to replace and read a token', async () => {
        await writeToken(owner);
        await writeToken(owner, { token: 'token-2' });

        expect((await getDoc(getTokenReference(owner))).get('token')).toBe('token-2');
    });

    test('allows the owner’s query', () => assertSucceeds(queryOwnerTokens(owner)));

    test('allows the owner to delete a token', async () => {
        await writeToken(owner);

        await assertSucceeds(deleteDoc(getTokenReference(owner)));
    });

    test('allows the owner to delete a missing token', () => assertSucceeds(deleteDoc(getTokenReference(owner))));

    test.each([
        ['read', () => getDoc(getTokenReference(otherUser))],
        ['query', () => queryOwnerTokens(otherUser)],
        ['write', () => writeToken(otherUser)],
        ['deletion', () => deleteDoc(getTokenReference(otherUser))],
    ])('denies another user’s %s', async (_, runOperation) => {
        await writeToken(owner);

        await assertFails(runOperation());
    });

    test.each([{ userId: 'user-2' }, { token: '' }, { platform: 'web' }, { updatedAt: 'now' }, { model: 'Pixel' }])(
        'denies %j',
        (fields) => assertFails(writeToken(owner, fields)),
    );

    test('denies a write by an account with a deletion marker', async () => {
        await writeDeletionMarker(owner);

        await assertFails(writeToken(owner));
    });
});

describe('deletedAccounts', () => {
    const getMarkerReference = ({ database }) => doc(database, 'deletedAccounts', owner.id);
    const queryMarker = ({ database }) =>
        getDocs(query(collection(database, 'deletedAccounts'), where('userId', '==', owner.id)));

    test('allows the user that it names to read a marker', async () => {
        await writeDeletionMarker(owner);

        expect((await queryMarker(owner)).size).toBe(1);
    });

    test('denies a read by another user', () => assertFails(getDoc(getMarkerReference(otherUser))));

    test('denies a query by another user', () => assertFails(queryMarker(otherUser)));

    test('denies a query without the filter', () =>
        assertFails(getDocs(collection(owner.database, 'deletedAccounts'))));

    test('denies creation', () => assertFails(setDoc(getMarkerReference(owner), {})));

    test('denies deletion', async () => {
        await writeDeletionMarker(owner);

        await assertFails(deleteDoc(getMarkerReference(owner)));
    });
});

describe.each(['signInCodes', 'rateLimits', 'unknownCollection'])('%s', (collectionName) => {
    test('denies a read', () => assertFails(getDoc(doc(owner.database, collectionName, owner.id))));

    test('denies a write', () =>
        assertFails(setDoc(doc(owner.database, collectionName, owner.id), { userId: owner.id })));
});
