import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Timestamp, collection, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { buildClockIn, buildProfile, buildRotationBlock, buildShift, buildVacationDay } from '../../testing/factories';
import { writeDocuments } from '../admin';
import { createRulesUser, getSignedOutDatabase, setUpRulesEnvironment, writeOwnRecord } from '../rulesEnvironment';

const RECORD_BUILDERS = {
    profiles: (userId) => buildProfile({ userId }),
    shifts: (userId) => buildShift({ id: randomUUID(), userId }),
    clockIns: (userId) => buildClockIn({ userId }),
    vacationDays: (userId) => buildVacationDay({ userId }),
    rotationBlocks: (userId) => buildRotationBlock({ id: randomUUID(), userId }),
};

setUpRulesEnvironment();

let owner;
let outsider;

beforeEach(() => {
    owner = createRulesUser();
    outsider = createRulesUser();
});

describe.each(Object.keys(RECORD_BUILDERS))('%s', (collectionName) => {
    let record;
    const writeAs = (user, fields) => writeOwnRecord(user.database, collectionName, { ...record, ...fields });
    const readWith = (database) => getDoc(doc(database, collectionName, record.id));

    beforeEach(() => {
        record = { ...RECORD_BUILDERS[collectionName](owner.id), updatedAt: 10 };
    });

    describe('before the record exists', () => {
        test('allows the owner to read the missing document', async () => {
            expect((await readWith(owner.database)).exists()).toBe(false);
        });

        test('allows the owner to create it', () => assertSucceeds(writeAs(owner)));

        test('denies creation by another user', () => assertFails(writeAs(outsider)));

        test('denies creation when signed out', () => assertFails(writeAs({ database: getSignedOutDatabase() })));

        test('denies an unknown field', () => assertFails(writeAs(owner, { role: 'admin' })));

        test('denies a missing field', async () => {
            delete record.deleted;

            await assertFails(writeAs(owner));
        });

        test('denies a syncedAt from the client clock', () =>
            assertFails(writeAs(owner, { syncedAt: Timestamp.fromMillis(1) })));

        test('denies a write by an account with a deletion marker', async () => {
            await writeDocuments({ deletedAccounts: [{ id: owner.id }] });

            await assertFails(writeAs(owner));
        });
    });

    describe('when the record exists', () => {
        beforeEach(() => writeDocuments({ [collectionName]: [record] }));

        test('allows the owner to read it', async () => {
            expect((await readWith(owner.database)).data()).toMatchObject(record);
        });

        test('denies a read by another user', () => assertFails(readWith(outsider.database)));

        test('denies a read when signed out', () => assertFails(readWith(getSignedOutDatabase())));

        test('denies an unfiltered query', () => assertFails(getDocs(collection(owner.database, collectionName))));

        test('allows an update with a later updatedAt', () => assertSucceeds(writeAs(owner, { updatedAt: 11 })));

        test.each([9, 10])('denies an update from updatedAt 10 to %i', (updatedAt) =>
            assertFails(writeAs(owner, { updatedAt })),
        );

        test('denies a takeover by another user', () =>
            assertFails(writeAs(outsider, { userId: outsider.id, updatedAt: 11 })));

        test('denies a transfer to another user', () =>
            assertFails(writeAs(owner, { userId: outsider.id, updatedAt: 11 })));

        test('denies deletion of the document', () =>
            assertFails(deleteDoc(doc(owner.database, collectionName, record.id))));
    });
});

describe.each(['shifts', 'clockIns', 'vacationDays', 'rotationBlocks'])('%s', (collectionName) => {
    let record;
    const pullOwnerRecords = (database) =>
        getDocs(
            query(
                collection(database, collectionName),
                where('userId', '==', owner.id),
                where('syncedAt', '>=', Timestamp.fromMillis(0)),
            ),
        );

    beforeEach(async () => {
        record = RECORD_BUILDERS[collectionName](owner.id);
        await writeDocuments({ [collectionName]: [record] });
    });

    test('allows the owner’s pull query', async () => {
        const snapshot = await pullOwnerRecords(owner.database);

        expect(snapshot.docs.map(({ id }) => id)).toEqual([record.id]);
    });

    test('denies the pull query to another user', () => assertFails(pullOwnerRecords(outsider.database)));

    test('allows a tombstone', () =>
        assertSucceeds(writeOwnRecord(owner.database, collectionName, { ...record, deleted: true, updatedAt: 2 })));
});

describe.each(['clockIns', 'vacationDays'])('%s ids', (collectionName) => {
    test('denies a read of another user’s missing document', () => {
        const { id } = RECORD_BUILDERS[collectionName](owner.id);

        return assertFails(getDoc(doc(outsider.database, collectionName, id)));
    });

    test('denies an id that does not match the date', () => {
        const record = { ...RECORD_BUILDERS[collectionName](owner.id), date: '2027-04-01' };

        return assertFails(writeOwnRecord(owner.database, collectionName, record));
    });

    test('denies an id with another user’s prefix', () => {
        const record = { ...RECORD_BUILDERS[collectionName](owner.id), userId: outsider.id };

        return assertFails(writeOwnRecord(outsider.database, collectionName, record));
    });
});

describe('profiles.groupId', () => {
    const writeProfile = (fields) =>
        writeOwnRecord(owner.database, 'profiles', buildProfile({ userId: owner.id, updatedAt: 2, ...fields }));

    test('denies a new profile with a groupId', () => assertFails(writeProfile({ groupId: 'group-1' })));

    test('allows an update that keeps the groupId', async () => {
        await writeDocuments({ profiles: [buildProfile({ userId: owner.id, groupId: 'group-1' })] });

        await assertSucceeds(writeProfile({ groupId: 'group-1' }));
    });

    test.each(['group-2', null])('denies a change of groupId to %s', async (groupId) => {
        await writeDocuments({ profiles: [buildProfile({ userId: owner.id, groupId: 'group-1' })] });

        await assertFails(writeProfile({ groupId }));
    });
});

test('denies a profile under another user’s id', () =>
    assertFails(writeOwnRecord(outsider.database, 'profiles', buildProfile({ id: owner.id, userId: outsider.id }))));
