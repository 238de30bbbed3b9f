const { onCall } = require('firebase-functions/https');
const z = require('zod');

const { runTransaction } = require('../common/database');
const { checkRateLimit } = require('../common/rateLimits');
const { createRefusal } = require('../common/refusals');
const { getCallerId, parseArguments } = require('../common/requests');
const { INVITE_CODE_LENGTH, findGroupByInviteCode } = require('./inviteCodes');
const { addMembership, listMemberIds, readCallerMembership, removeMembership } = require('./membership');

const MAX_MEMBER_COUNT = 120;

const argumentsSchema = z.object({
    inviteCode: z.string().trim().toUpperCase().length(INVITE_CODE_LENGTH, 'wrongInviteCode'),
});

/** Resolves to the group's id, or to null for a wrong code: throwing would roll back the count of wrong codes. */
async function joinByInviteCode(transaction, userId, inviteCode) {
    const { profile, group: currentGroup } = await readCallerMembership(transaction, userId);
    const countWrongCode = await checkRateLimit(transaction, 'wrongInviteCodes', userId);
    const group = await findGroupByInviteCode(transaction, inviteCode);
    if (!group) {
        countWrongCode();
        return null;
    }
    if (group.id === currentGroup?.id) {
        return group.id;
    }
    if (listMemberIds(group).length >= MAX_MEMBER_COUNT) {
        throw createRefusal('groupFull');
    }

    if (currentGroup) {
        removeMembership(transaction, currentGroup, userId);
    }
    addMembership(transaction, group.ref, profile);
    return group.id;
}

exports.joinGroup = onCall(async (request) => {
    const userId = getCallerId(request);
    const { inviteCode } = parseArguments(request, argumentsSchema);

    const groupId = await runTransaction((transaction) => joinByInviteCode(transaction, userId, inviteCode));
    if (!groupId) {
        throw createRefusal('wrongInviteCode');
    }
    return { groupId };
});
