const { getAuth } = require('firebase-admin/auth');
const { FieldValue, getFirestore } = require('firebase-admin/firestore');
const { onCall } = require('firebase-functions/https');

const { readMembership, removeMembership } = require('../groups/membership');
const { ignoreMissingUser } = require('../common/authUsers');
const { getCollection, getDocumentReference, runTransaction } = require('../common/database');
const { resetRateLimit } = require('../common/rateLimits');
const { getCallerId } = require('../common/requests');
const { codeHmacKey, deleteSignInData } = require('../signIn/signInCodes');

const USER_COLLECTIONS = ['sharedShifts', 'shifts', 'clockIns', 'vacationDays', 'rotationBlocks', 'deviceTokens'];
const BATCH_SIZE = 500;

function deleteProfileAndMembership(userId) {
    return runTransaction(async (transaction) => {
        const { profile, group } = await readMembership(transaction, userId);
        if (group) {
            removeMembership(transaction, group, userId);
        }
        transaction.delete(profile.ref);
    });
}

async function deleteUserDocuments(collectionName, userId) {
    const pageQuery = getCollection(collectionName).where('userId', '==', userId).select().limit(BATCH_SIZE);
    let page = await pageQuery.get();
    while (!page.empty) {
        const batch = getFirestore().batch();
        page.forEach((document) => batch.delete(document.ref));
        await batch.commit();
        page = await pageQuery.get();
    }
}

async function deleteAuthUser(userId) {
    const user = await ignoreMissingUser(getAuth().getUser(userId));
    // Otherwise registering and deleting an account would reset the code limits of another person's address.
    if (user?.emailVerified) {
        await deleteSignInData(user.email);
    }
    await ignoreMissingUser(getAuth().deleteUser(userId));
}

/**
 * Every step is idempotent. The marker is written first, which stops other devices from uploading, and the Auth user
 * is deleted last, so that the user can still call again after a failure.
 */
exports.deleteAccount = onCall({ secrets: [codeHmacKey], timeoutSeconds: 300 }, async (request) => {
    const userId = getCallerId(request);

    await getDocumentReference('deletedAccounts', userId).set({ userId, deletedAt: FieldValue.serverTimestamp() });
    await deleteProfileAndMembership(userId);
    for (const collectionName of USER_COLLECTIONS) {
        await deleteUserDocuments(collectionName, userId);
    }
    await resetRateLimit('wrongInviteCodes', userId);
    await deleteAuthUser(userId);
    return {};
});
