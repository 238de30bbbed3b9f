import { buildShift, TEST_DATE, TEST_USER_ID } from '../../../dev/testing/factories';
import {
    advanceClock,
    createTestBackend,
    installFakeClock,
    listUserKeys,
    restartDevice,
    saveAndSync,
    setOnline,
    startDevice,
} from '../../../dev/testing/testDevice';
import { getDayRange } from '../../domain/dates';
import { selectColleagueShifts, selectIsColleagueRangeLoaded } from '../../store/selectors';
import { buildGroupWithShifts } from './groupDocuments';

const MAY_WEEK = { startDate: '2027-05-01', endDate: '2027-05-07' };

let backend;
let device;
let owner;

async function startGroup(userIds) {
    backend = createTestBackend(buildGroupWithShifts(userIds, { date: TEST_DATE }));
    owner = await startDevice(backend, { userId: userIds[0] });
    device = await startDevice(backend);
}

const listOnDuty = (date = TEST_DATE) =>
    selectColleagueShifts(device.getState(), getDayRange(date)).map(({ userId }) => userId);
const isLoaded = (range) => selectIsColleagueRangeLoaded(device.getState(), range);
const listCacheKeys = () => listUserKeys(device).filter((key) => /\/(group|colleague)/.test(key));

async function callAsOwner(name, data) {
    await owner.functions.call(name, data);
    await advanceClock();
}

installFakeClock();

beforeEach(() => startGroup(['owner', TEST_USER_ID, 'colleague']));

test('lists the members in joining order', () => {
    expect(device.getState().group.members.map(({ id }) => id)).toEqual(['owner', TEST_USER_ID, 'colleague']);
});

test("loads the other members' shifts and not the user's own", () => {
    expect(listOnDuty()).toEqual(['colleague', 'owner']);
});

test('always loads this week, the next and the day before them', () => {
    const dates = Object.keys(device.getState().colleagueShifts);

    expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-03-05', '2027-03-19', 15]);
});

test('moves the loaded weeks when the app resumes a week later', async () => {
    await advanceClock(7 * 24 * 3_600_000);

    device.appState.resume();
    await advanceClock();

    expect(isLoaded(getDayRange('2027-03-26'))).toBe(true);
});

test("shows a colleague's new shift", async () => {
    await saveAndSync(owner, 'shifts', buildShift({ date: '2027-03-11' }));

    expect(listOnDuty('2027-03-11')).toEqual(['owner']);
});

test("keeps the other dates' arrays when a colleague adds a shift", async () => {
    const previousShifts = device.getState().colleagueShifts[TEST_DATE];

    await saveAndSync(owner, 'shifts', buildShift({ date: '2027-03-11' }));

    expect(device.getState().colleagueShifts[TEST_DATE]).toBe(previousShifts);
});

test('stores only the changed date when a colleague adds a shift', async () => {
    device.storage.takeWrites();

    await saveAndSync(owner, 'shifts', buildShift({ date: '2027-03-11' }));

    expect(device.storage.takeWrites().map(({ key }) => key)).toEqual(['user-1/colleagueShifts/2027-03-11']);
});

test('watchColleagues loads its range and the day before', async () => {
    backend.seedDocuments({ shifts: [buildShift({ userId: 'owner', date: '2027-04-30', type: 'night' })] });

    device.getUserStore().watchColleagues(MAY_WEEK);
    await advanceClock();

    expect(isLoaded(MAY_WEEK)).toBe(true);
    expect(listOnDuty('2027-04-30')).toEqual(['owner']);
});

test('a range is no longer updated after its watch ends', async () => {
    const stopWatching = device.getUserStore().watchColleagues(MAY_WEEK);
    await advanceClock();

    stopWatching();
    await saveAndSync(owner, 'shifts', buildShift({ date: '2027-05-03' }));

    expect(listOnDuty('2027-05-03')).toEqual([]);
});

test('a range first watched offline is not reported as loaded', async () => {
    await setOnline(device, false);

    device.getUserStore().watchColleagues(MAY_WEEK);
    await advanceClock();

    expect(isLoaded(MAY_WEEK)).toBe(false);
});

test('shows the cached shifts and their time after a restart without a network', async () => {
    const updatedAt = Date.now();
    await advanceClock(60_000);

    device = await restartDevice(backend, device, { isOnline: false });

    expect(listOnDuty()).toEqual(['colleague', 'owner']);
    expect(device.getState().colleaguesUpdatedAt).toBe(updatedAt);
});

test('shows every member of a group of 45', async () => {
    await startGroup([...Array.from({ length: 44 }, (_, index) => `member-${index}`), TEST_USER_ID]);

    expect(new Set(listOnDuty()).size).toBe(44);
});

test('a group of one has loaded dates without shifts', async () => {
    await startGroup([TEST_USER_ID]);

    expect(isLoaded(getDayRange(TEST_DATE))).toBe(true);
    expect(listOnDuty()).toEqual([]);
});

describe('when another member is removed', () => {
    beforeEach(() => callAsOwner('removeMember', { memberId: 'colleague' }));

    test('their shifts leave the store and the cache', async () => {
        expect(listOnDuty()).toEqual(['owner']);
        expect(await device.storage.getItem(`user-1/colleagueShifts/${TEST_DATE}`)).not.toContain('colleague');
    });

    test('the remaining members stay live', async () => {
        await saveAndSync(owner, 'shifts', buildShift({ date: '2027-03-11' }));

        expect(listOnDuty('2027-03-11')).toEqual(['owner']);
    });
});

test('a removed member loses the group and its cache', async () => {
    await callAsOwner('removeMember', { memberId: TEST_USER_ID });

    expect(device.getState()).toMatchObject({ group: null, profile: { groupId: null } });
    expect(listOnDuty()).toEqual([]);
    expect(listCacheKeys()).toEqual([]);
});

test('a member removed while the app was closed loses the cache at the next start', async () => {
    await device.session.stop();
    await callAsOwner('removeMember', { memberId: TEST_USER_ID });

    device = await startDevice(backend, { storage: device.storage });

    expect(listCacheKeys()).toEqual([]);
});

test("changing group replaces the colleagues with the new group's", async () => {
    backend.seedDocuments(
        buildGroupWithShifts(['other'], { date: TEST_DATE, groupId: 'group-2', inviteCode: 'GHJKLM' }),
    );

    await device.functions.call('joinGroup', { inviteCode: 'GHJKLM' });
    await advanceClock();

    expect(listOnDuty()).toEqual(['other']);
});
