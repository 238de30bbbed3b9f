// Builders of the documents that are not own records. The `id` of each is its document id, not a stored field.
import { buildSharedShift } from '../../src/domain/sharedShifts';

/** `shift` must be neither cancelled nor deleted. */
export function buildSharedShiftDocument(shift) {
    return { id: shift.id, ...buildSharedShift(shift) };
}

/** `members` is `[{ id, displayName, joinedAt }]`, and the first of them owns the group. */
export function buildGroup({ id, name = 'OB-GYN Unit 4', inviteCode = 'K7M2QX', members }) {
    return {
        id,
        name,
        ownerId: members[0].id,
        inviteCode,
        memberIds: Object.fromEntries(members.map((member) => [member.id, true])),
        memberProfiles: Object.fromEntries(
            members.map(({ id: memberId, displayName = 'Intern', joinedAt = 1 }) => [
                memberId,
                { displayName, joinedAt },
            ]),
        ),
    };
}
