import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
    collection,
    collectionGroup,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    serverTimestamp,
    setDoc,
    where,
    writeBatch,
} from 'firebase/firestore';

import { buildGroup, buildSharedShiftDocument } from '../../seed/serverDocuments';
import { TEST_DATE, buildProfile, buildShift, buildVacationDay } from '../../testing/factories';
import { readDocument, writeDocuments } from '../admin';
import { createRulesUser, getSignedOutDatabase, setUpRulesEnvironment } from '../rulesEnvironment';

setUpRulesEnvironment();

let author;
let colleague;
let groupId;
let shift;

function writeGroup(members, id = groupId) {
    return writeDocuments({
        groups: [buildGroup({ id, members })],
        profiles: members.map((member) => buildProfile({ userId: member.id, groupId: id })),
    });
}

function querySharedShifts(database, userIds) {
    return getDocs(
        query(
            collection(database, 'sharedShifts'),
            where('userId', 'in', userIds),
            where('date', '>=', TEST_DATE),
            where('date', '<=', TEST_DATE),
        ),
    );
}

function buildCopyData(fields) {
    const { id, ...data } = buildSharedShiftDocument(shift);
    return { ...data, ...fields };
}

/** Writes `shift` with `shiftFields` and its copy atomically, as a push does. A null `copyData` deletes the copy. */
function pushShift({ database }, { shiftFields, copyData }) {
    const batch = writeBatch(database);
    const copyReference = doc(database, 'sharedShifts', shift.id);
    batch.set(doc(database, 'shifts', shift.id), { ...shift, ...shiftFields, syncedAt: serverTimestamp() });
    return (copyData ? batch.set(copyReference, copyData) : batch.delete(copyReference)).commit();
}

beforeEach(async () => {
    author = createRulesUser();
    colleague = createRulesUser();
    groupId = randomUUID();
    shift = buildShift({ id: randomUUID(), userId: author.id, note: 'Private note' });
    await writeGroup([author, colleague]);
});

describe('a new shift', () => {
    test('allows its copy in the same write', () => assertSucceeds(pushShift(author, { copyData: buildCopyData() })));

    test.each([{ note: 'Private note' }, { type: 'night' }, { userId: 'another-user' }])(
        'denies a copy with %j',
        (fields) => assertFails(pushShift(author, { copyData: buildCopyData(fields) })),
    );

    describe.each([{ status: 'cancelled' }, { deleted: true }])('with %j', (shiftFields) => {
        test('denies a copy', () => assertFails(pushShift(author, { shiftFields, copyData: buildCopyData() })));

        test('allows deletion of the missing copy', () =>
            assertSucceeds(pushShift(author, { shiftFields, copyData: null })));
    });

    test('denies a copy without the shift', () =>
        assertFails(setDoc(doc(author.database, 'sharedShifts', shift.id), buildCopyData())));
});

describe('an existing shift', () => {
    beforeEach(() => writeDocuments({ shifts: [shift], sharedShifts: [buildSharedShiftDocument(shift)] }));

    test('allows the author to update both documents', () => {
        const shiftFields = { end: '14:00', updatedAt: 2 };

        return assertSucceeds(pushShift(author, { shiftFields, copyData: buildCopyData({ end: '14:00' }) }));
    });

    test('allows the author to delete the copy', async () => {
        await pushShift(author, { shiftFields: { status: 'cancelled', updatedAt: 2 }, copyData: null });

        expect(await readDocument('sharedShifts', shift.id)).toBeUndefined();
    });

    test('denies a colleague’s write of the copy', () =>
        assertFails(setDoc(doc(colleague.database, 'sharedShifts', shift.id), buildCopyData())));

    test('denies a colleague’s deletion of the copy', () =>
        assertFails(deleteDoc(doc(colleague.database, 'sharedShifts', shift.id))));

    test('denies a write of the copy by an account with a deletion marker', async () => {
        await writeDocuments({ deletedAccounts: [{ id: author.id }] });

        await assertFails(setDoc(doc(author.database, 'sharedShifts', shift.id), buildCopyData()));
    });

    test('gives a colleague the shared fields and no others', async () => {
        const snapshot = await querySharedShifts(colleague.database, [author.id]);

        expect(snapshot.docs.map((document) => document.data())).toEqual([
            {
                userId: author.id,
                date: TEST_DATE,
                type: 'day',
                start: '08:00',
                end: '20:00',
                endsNextDay: false,
                department: 'Surgery',
            },
        ]);
    });

    test('allows an author without a group to read the copy', async () => {
        await writeDocuments({ profiles: [buildProfile({ userId: author.id })] });

        await assertSucceeds(getDoc(doc(author.database, 'sharedShifts', shift.id)));
    });

    // The emulator allows 20 lookups, so this fails if the rule makes one per author.
    test('allows a query for 30 authors', async () => {
        const authors = [author, ...Array.from({ length: 29 }, () => ({ id: randomUUID() }))];
        await writeDocuments({ groups: [buildGroup({ id: groupId, members: [...authors, colleague] })] });

        const snapshot = await querySharedShifts(
            colleague.database,
            authors.map(({ id }) => id),
        );

        expect(snapshot.size).toBe(1);
    });

    test('denies a query that names one non-member', () =>
        assertFails(querySharedShifts(colleague.database, [author.id, randomUUID()])));

    test('denies an unfiltered query', () => assertFails(getDocs(collection(colleague.database, 'sharedShifts'))));

    test('denies a signed-out client', () => assertFails(querySharedShifts(getSignedOutDatabase(), [author.id])));

    test('denies a user without a group', () =>
        assertFails(querySharedShifts(createRulesUser().database, [author.id])));

    test('denies a member of another group', async () => {
        const outsider = createRulesUser();
        await writeGroup([outsider], randomUUID());

        await assertFails(querySharedShifts(outsider.database, [author.id]));
    });

    test('denies a removed member, even while their profile names the group', async () => {
        await writeGroup([author]);

        await assertFails(querySharedShifts(colleague.database, [author.id]));
    });

    test('denies the remaining members once the author has left', async () => {
        await writeGroup([colleague]);

        await assertFails(querySharedShifts(colleague.database, [author.id]));
    });

    describe.each(['shifts', 'vacationDays'])('a note in %s', (collectionName) => {
        test.each([
            ['document id', (database, { id }) => getDoc(doc(database, collectionName, id))],
            [
                'userId query',
                (database) => getDocs(query(collection(database, collectionName), where('userId', '==', author.id))),
            ],
            [
                'query that also names the colleague',
                (database) =>
                    getDocs(
                        query(collection(database, collectionName), where('userId', 'in', [author.id, colleague.id])),
                    ),
            ],
            [
                'note query',
                (database, { note }) => getDocs(query(collection(database, collectionName), where('note', '==', note))),
            ],
            ['collection group query', (database) => getDocs(collectionGroup(database, collectionName))],
        ])('is denied to a colleague by %s', async (_, readNote) => {
            const vacationDay = buildVacationDay({ userId: author.id, note: 'Private note' });
            await writeDocuments({ vacationDays: [vacationDay] });

            await assertFails(readNote(colleague.database, collectionName === 'shifts' ? shift : vacationDay));
        });
    });
});
