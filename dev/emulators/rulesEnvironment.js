import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { closeAdminApp } from './admin';
import { PROJECT_ID } from './constants';

let testEnvironment;

/** Registers the Jest hooks that `createRulesUser` and `getSignedOutDatabase` need. */
export function setUpRulesEnvironment() {
    beforeAll(async () => {
        // The SDK logs every denied write, and these tests expect many.
        setLogLevel('silent');
        testEnvironment = await initializeTestEnvironment({ projectId: PROJECT_ID });
    });

    afterAll(async () => {
        await testEnvironment.cleanup();
        await closeAdminApp();
    });
}

/** Returns a new user id and a Firestore client that the rules see as that user. */
export function createRulesUser() {
    const id = randomUUID();
    return { id, database: testEnvironment.authenticatedContext(id).firestore() };
}

export function getSignedOutDatabase() {
    return testEnvironment.unauthenticatedContext().firestore();
}

export function writeOwnRecord(database, collectionName, record) {
    return setDoc(doc(database, collectionName, record.id), { syncedAt: serverTimestamp(), ...record });
}
