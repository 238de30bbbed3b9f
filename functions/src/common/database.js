const { getFirestore } = require('firebase-admin/firestore');

// The default of 5 is too few when a whole unit joins one group at the same moment.
const MAX_TRANSACTION_ATTEMPTS = 10;

function getCollection(collectionName) {
    return getFirestore().collection(collectionName);
}

function getDocumentReference(collectionName, id) {
    return getCollection(collectionName).doc(id);
}

function runTransaction(updateFunction) {
    return getFirestore().runTransaction(updateFunction, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
}

module.exports = { getCollection, getDocumentReference, runTransaction };
