import { buildGroup } from '../../../dev/seed/serverDocuments';
import { buildProfile, buildShift } from '../../../dev/testing/factories';

/** Returns the documents of a group that the first of `userIds` owns. Each member has one shift on `date`. */
export function buildGroupWithShifts(userIds, { date, groupId = 'group-1', inviteCode = 'ABCDEF' }) {
    const members = userIds.map((id, index) => ({ id, displayName: `Intern ${index}`, joinedAt: index }));
    const group = buildGroup({ id: groupId, name: 'Unit 5', inviteCode, members });
    return {
        groups: [group],
        profiles: userIds.map((userId) => buildProfile({ userId, groupId })),
        shifts: userIds.map((userId) => buildShift({ id: `shift-of-${userId}`, userId, date })),
    };
}
