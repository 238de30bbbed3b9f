// The Admin SDK on the running emulators, for the seed and for Jest and Playwright tests.
const { randomUUID } = require('node:crypto');
const { deleteApp, getApps, initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { FieldValue, getFirestore } = require('firebase-admin/firestore');

const { PROJECT_ID } = require('./constants');

const TEST_PASSWORD = 'test-password';
const OWN_RECORD_COLLECTIONS = ['profiles', 'shifts', 'clockIns', 'vacationDays', 'rotationBlocks'];
const BATCH_SIZE = 500;

function getAdminApp() {
    // Without these variables the SDK would connect to Google.
    if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
        throw new Error('FIRESTORE_EMULATOR_HOST or FIREBASE_AUTH_EMULATOR_HOST is unset; use withEmulators.js');
    }
    return getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
}

function getAdminAuth() {
    return getAuth(getAdminApp());
}

function getAdminFirestore() {
    return getFirestore(getAdminApp());
}

async function closeAdminApp() {
    await Promise.all(getApps().map(deleteApp));
}

/** Tests never clear the emulators; unique users keep them independent. */
function createUniqueEmail(domain = 'example.com') {
    return `intern-${randomUUID()}@${domain}`;
}

/** Creates an Auth user without a profile. */
async function createUser({ id, email = createUniqueEmail(), password = TEST_PASSWORD, emailVerified = true } = {}) {
    const { uid } = await getAdminAuth().createUser({ uid: id, email, password, emailVerified });
    return { id: uid, email, password };
}

/** An own record stores its `id` and a `syncedAt`; any other document stores neither. */
function toStoredData(collectionName, { id, ...fields }) {
    const isOwnRecord = OWN_RECORD_COLLECTIONS.includes(collectionName);
    return isOwnRecord ? { id, ...fields, syncedAt: FieldValue.serverTimestamp() } : fields;
}

/** Writes `{ [collectionName]: [{ id, ...fields }] }`, bypassing the rules. */
async function writeDocuments(documentsByCollection) {
    const firestore = getAdminFirestore();
    for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
        for (let startIndex = 0; startIndex < documents.length; startIndex += BATCH_SIZE) {
            const batch = firestore.batch();
            for (const document of documents.slice(startIndex, startIndex + BATCH_SIZE)) {
                batch.set(
                    firestore.collection(collectionName).doc(document.id),
                    toStoredData(collectionName, document),
                );
            }
            await batch.commit();
        }
    }
}

/** Resolves to the document's data, or `undefined` when it does not exist. */
async function readDocument(collectionName, id) {
    const snapshot = await getAdminFirestore().collection(collectionName).doc(id).get();
    return snapshot.data();
}

async function readUserDocuments(collectionName, userId) {
    const snapshot = await getAdminFirestore().collection(collectionName).where('userId', '==', userId).get();
    return snapshot.docs.map((document) => document.data());
}

module.exports = {
    closeAdminApp,
    createUniqueEmail,
    createUser,
    getAdminAuth,
    getAdminFirestore,
    readDocument,
    readUserDocuments,
    writeDocuments,
};
