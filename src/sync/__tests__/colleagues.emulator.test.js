import { createUser, writeDocuments } from '../../../dev/emulators/admin';
import { buildSharedShiftDocument } from '../../../dev/seed/serverDocuments';
import {
    createEmulatorDevice,
    createUserWithProfile,
    startEmulatorDevice,
    waitUntilPushed,
} from '../../../dev/testing/emulatorDevice';
import { buildShift } from '../../../dev/testing/factories';
import { listUserKeys } from '../../../dev/testing/testDevice';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { getDayRange, toDateKey } from '../../domain/dates';
import { selectColleagueShifts } from '../../store/selectors';
import { buildGroupWithShifts } from './groupDocuments';

const TODAY = toDateKey(new Date());

const listColleagueShifts = (device) => selectColleagueShifts(device.getState(), getDayRange(TODAY));
const saveShift = (device, fields) =>
    device.saveRecord('shifts', buildShift({ id: undefined, date: TODAY, ...fields }));

function waitForOnDuty(device, onDutyDevices) {
    const expectedIds = onDutyDevices.map((item) => item.getUserStore().userId).sort();
    return waitUntil(() =>
        expect(
            listColleagueShifts(device)
                .map(({ userId }) => userId)
                .sort(),
        ).toEqual(expectedIds),
    );
}

/** Adds `getAnsweredColleagueCount()`, the size of the last colleague query that the server has answered. */
async function startMemberDevice() {
    const device = createEmulatorDevice();
    const { subscribeToSharedShifts } = device.database;
    let answeredColleagueCount = 0;
    jest.spyOn(device.database, 'subscribeToSharedShifts').mockImplementation((filter, onNext, onError) => {
        function handleSnapshot(snapshot) {
            answeredColleagueCount = snapshot.isFromCache ? answeredColleagueCount : filter.userIds.length;
            onNext(snapshot);
        }
        return subscribeToSharedShifts(filter, handleSnapshot, onError);
    });
    await startEmulatorDevice(await createUserWithProfile(), device);
    return { ...device, getAnsweredColleagueCount: () => answeredColleagueCount };
}

/** Resolves when each of `devices` shows them all as its group, and is listening to the others' shifts. */
function waitForMembers(devices) {
    return waitUntil(() =>
        devices.forEach((device) => {
            expect(device.getState().group.members).toHaveLength(devices.length);
            expect(device.getAnsweredColleagueCount()).toBe(devices.length - 1);
        }),
    );
}

/** Returns the devices of a new group's members, the owner's first. */
async function startGroup(memberCount) {
    const devices = [];
    while (devices.length < memberCount) {
        devices.push(await startMemberDevice());
    }
    await devices[0].functions.call('createGroup', { name: 'Unit 5' });
    const inviteCode = await waitUntil(() => devices[0].getState().group.inviteCode);
    for (let index = 1; index < memberCount; index++) {
        await devices[index].functions.call('joinGroup', { inviteCode });
        await waitForMembers(devices.slice(0, index + 1));
    }
    return devices;
}

test("a member sees a colleague's new shift without its note", async () => {
    const [owner, member] = await startGroup(2);

    const { note, reminderMin, status, updatedAt, deleted, ...sharedFields } = await saveShift(owner, {
        note: 'Private',
    });

    await waitUntil(() => expect(listColleagueShifts(member)).toEqual([sharedFields]));
});

test('a member can still edit their profile after the server set its groupId', async () => {
    const [owner] = await startGroup(1);

    await owner.saveRecord('profiles', { ...owner.getState().profile, theme: 'dark' });
    await waitUntilPushed(owner);

    expect(owner.getState().profile).toMatchObject({ theme: 'dark', groupId: owner.getState().group.id });
});

test("every member's shift appears in a group of 45", async () => {
    const user = await createUser();
    const userIds = [user.id, ...Array.from({ length: 44 }, () => crypto.randomUUID())];
    const { shifts, ...documents } = buildGroupWithShifts(userIds, { date: TODAY, groupId: crypto.randomUUID() });
    await writeDocuments({
        ...documents,
        sharedShifts: shifts.map(buildSharedShiftDocument),
    });

    const device = await startEmulatorDevice(user);

    await waitUntil(() => expect(listColleagueShifts(device)).toHaveLength(44));
});

test('a removed member loses the colleagues, cached ones too', async () => {
    const [owner, member] = await startGroup(2);
    const memberId = member.getUserStore().userId;
    await saveShift(owner);
    await waitForOnDuty(member, [owner]);

    await owner.functions.call('removeMember', { memberId });

    await waitForOnDuty(member, []);
    await waitUntil(() =>
        expect(listUserKeys(member, memberId).filter((key) => /\/(group|colleague)/.test(key))).toEqual([]),
    );
});

test('the remaining members stay live after a removal', async () => {
    const [owner, member, removedMember] = await startGroup(3);
    await saveShift(removedMember);
    await waitForOnDuty(member, [removedMember]);

    await owner.functions.call('removeMember', { memberId: removedMember.getUserStore().userId });
    await waitForMembers([owner, member]);
    await saveShift(owner);

    await waitForOnDuty(member, [owner]);
});

test("the owner's renameGroup reaches a member", async () => {
    const [owner, member] = await startGroup(2);

    await owner.database.renameGroup(owner.getState().group.id, 'Unit 6');

    await waitUntil(() => expect(member.getState().group.name).toBe('Unit 6'));
});

test("a member's renameGroup rejects with notGroupOwner", async () => {
    const [, member] = await startGroup(2);

    await expect(member.database.renameGroup(member.getState().group.id, 'Unit 6')).rejects.toMatchObject({
        code: 'notGroupOwner',
    });
});
