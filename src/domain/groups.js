import * as z from 'zod';

export const MAX_GROUP_NAME_LENGTH = 30;

export const groupNameSchema = z.object({
    name: z.string().trim().min(1, 'group.nameRequired').max(MAX_GROUP_NAME_LENGTH, 'group.nameLength'),
});

/** Returns the member who takes over when the owner leaves. `group.members` is in joining order. */
export function findNextOwner(group) {
    return group.members.find((member) => member.id !== group.ownerId);
}
