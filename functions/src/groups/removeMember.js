const { onCall } = require('firebase-functions/https');
const z = require('zod');

const { runTransaction } = require('../common/database');
const { createRefusal } = require('../common/refusals');
const { getCallerId, parseArguments } = require('../common/requests');
const { generateUniqueInviteCode } = require('./inviteCodes');
const { isMember, readOwnedGroup, removeMembership } = require('./membership');

const argumentsSchema = z.object({ memberId: z.string().min(1) });

exports.removeMember = onCall((request) => {
    const userId = getCallerId(request);
    const { memberId } = parseArguments(request, argumentsSchema);
    if (memberId === userId) {
        throw createRefusal('invalidArgument');
    }

    return runTransaction(async (transaction) => {
        const group = await readOwnedGroup(transaction, userId);
        if (!isMember(group, memberId)) {
            throw createRefusal('notGroupMember');
        }
        // The removed member knows the current code and could join again with it.
        const inviteCode = await generateUniqueInviteCode(transaction);

        removeMembership(transaction, group, memberId);
        transaction.update(group.ref, { inviteCode });
        return { inviteCode };
    });
});
