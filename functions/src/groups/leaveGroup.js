const { onCall } = require('firebase-functions/https');

const { runTransaction } = require('../common/database');
const { getCallerId } = require('../common/requests');
const { readCallerMembership, removeMembership } = require('./membership');

/** Succeeds for a caller who is in no group, so that a retry after a lost response is not an error. */
exports.leaveGroup = onCall((request) => {
    const userId = getCallerId(request);

    return runTransaction(async (transaction) => {
        const { group } = await readCallerMembership(transaction, userId);
        if (group) {
            removeMembership(transaction, group, userId);
        }
        return {};
    });
});
