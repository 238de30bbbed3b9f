import { isDateInRange, toDateKey } from '../../../src/domain/dates';
import { RECORD_SCHEMAS } from '../../../src/domain/recordSchemas';
import { findOverlappingShift } from '../../../src/domain/shifts';
import { TEST_LOGINS } from '../../testLogins';
import { buildSeedData } from '../buildSeedData';

describe.each([new Date(2027, 0, 13, 9, 41), new Date(2027, 3, 30, 1, 5), new Date(2028, 1, 29, 23, 59)])(
    'at %s',
    (now) => {
        const today = toDateKey(now);
        const { users, documents } = buildSeedData(now);
        const listRecords = (collectionName, { id } = TEST_LOGINS.intern) =>
            documents[collectionName].filter(({ userId }) => userId === id);

        test.each(Object.keys(RECORD_SCHEMAS))('builds valid %s with unique ids', (collectionName) => {
            const records = documents[collectionName];

            expect(records.map((record) => RECORD_SCHEMAS[collectionName].parse(record))).toEqual(records);
            expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
        });

        test('gives the intern a Day shift in OB-GYN today', () => {
            expect(listRecords('shifts').filter(({ date }) => date === today)).toMatchObject([
                { type: 'day', department: 'OB-GYN' },
            ]);
        });

        test('puts today in one rotation', () => {
            expect(listRecords('rotationBlocks').filter((block) => isDateInRange(today, block))).toHaveLength(1);
        });

        test('has no overlapping shifts', () => {
            const shifts = listRecords('shifts');

            expect(shifts.filter((shift) => findOverlappingShift(shift, shifts))).toEqual([]);
        });

        test('has no clock-in in the future', () => {
            expect(documents.clockIns.filter(({ loggedAt }) => loggedAt > now.getTime())).toEqual([]);
        });

        test('has one edited clock-in', () => {
            expect(documents.clockIns.filter(({ manual }) => manual)).toHaveLength(1);
        });

        test('makes the intern the owner of a group of eight', () => {
            expect(documents.groups[0].ownerId).toBe(TEST_LOGINS.intern.id);
            expect(Object.keys(documents.groups[0].memberIds)).toHaveLength(8);
        });

        test('has one account without a profile', () => {
            const usersWithoutProfile = users.filter((user) => listRecords('profiles', user).length === 0);

            expect(usersWithoutProfile.map(({ email }) => email)).toEqual([TEST_LOGINS.newUser.email]);
        });
    },
);
