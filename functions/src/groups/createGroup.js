const { onCall } = require('firebase-functions/https');
const z = require('zod');

const { getCollection, runTransaction } = require('../common/database');
const { createRefusal } = require('../common/refusals');
const { getCallerId, parseArguments } = require('../common/requests');
const { generateUniqueInviteCode } = require('./inviteCodes');
const { addMembership, readCallerMembership } = require('./membership');

const MAX_GROUP_NAME_LENGTH = 30;

const argumentsSchema = z.object({ name: z.string().trim().min(1).max(MAX_GROUP_NAME_LENGTH) });

exports.createGroup = onCall((request) => {
    const userId = getCallerId(request);
    const { name } = parseArguments(request, argumentsSchema);

    return runTransaction(async (transaction) => {
        const { profile, group } = await readCallerMembership(transaction, userId);
        if (group) {
            throw createRefusal('alreadyInGroup');
        }
        const inviteCode = await generateUniqueInviteCode(transaction);

        const groupReference = getCollection('groups').doc();
        transaction.create(groupReference, { name, ownerId: userId, inviteCode });
        addMembership(transaction, groupReference, profile);
        return { groupId: groupReference.id };
    });
});
