const { FieldPath } = require('firebase-admin/firestore');
const { onDocumentUpdated } = require('firebase-functions/firestore');

const { runTransaction } = require('../common/database');
const { readMembership } = require('./membership');

exports.updateMemberName = onDocumentUpdated('profiles/{userId}', async ({ data, params: { userId } }) => {
    if (data.before.get('displayName') === data.after.get('displayName')) {
        return;
    }
    // Events can arrive out of order, so the name comes from the current profile and not from the event.
    await runTransaction(async (transaction) => {
        const { profile, group } = await readMembership(transaction, userId);
        if (group) {
            const namePath = new FieldPath('memberProfiles', userId, 'displayName');
            transaction.update(group.ref, namePath, profile.get('displayName'));
        }
    });
});
