import { buildProfile, buildShift } from '../../../dev/testing/factories';

/** Returns the documents of a group that the first of `userIds` owns. Each member has one shift on `date`. */
export function buildGroupDocuments(userIds, { date, groupId = 'group-1', inviteCode = 'ABCDEF' }) {
    const mapMembers = (getValue) =>
        Object.fromEntries(userIds.map((userId, index) => [userId, getValue(userId, index)]));
    const group = {
        id: groupId,
        name: 'Unit 5',
        ownerId: userIds[0],
        inviteCode,
        memberIds: mapMembers(() => true),
        memberProfiles: mapMembers((userId, index) => ({ displayName: `Intern ${index}`, joinedAt: index })),
    };
    return {
        groups: [group],
        profiles: userIds.map((userId) => buildProfile({ userId, groupId })),
        shifts: userIds.map((userId) => buildShift({ id: `shift-of-${userId}`, userId, date })),
    };
}
