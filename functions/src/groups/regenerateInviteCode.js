const { onCall } = require('firebase-functions/https');

const { runTransaction } = require('../common/database');
const { getCallerId } = require('../common/requests');
const { generateUniqueInviteCode } = require('./inviteCodes');
const { readOwnedGroup } = require('./membership');

exports.regenerateInviteCode = onCall((request) => {
    const userId = getCallerId(request);

    return runTransaction(async (transaction) => {
        const group = await readOwnedGroup(transaction, userId);
        const inviteCode = await generateUniqueInviteCode(transaction);
        transaction.update(group.ref, { inviteCode });
        return { inviteCode };
    });
});
