import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createAuth } from './auth';
import { createDatabase } from './database';
import { createFunctions } from './functions';

const FUNCTIONS_REGION = 'europe-west1';

/**
 * `configureSdk({ auth, firestore, functions })` receives the SDK instances before their first request.
 * `appName` is needed only to run several clients in one process.
 */
export function createFirebaseServices({ config, persistence, network, configureSdk, appName }) {
    const app = initializeApp(config, appName);
    const auth = initializeAuth(app, { persistence });
    const firestore = getFirestore(app);
    const functions = getFunctions(app, FUNCTIONS_REGION);
    configureSdk?.({ auth, firestore, functions });

    return {
        auth: createAuth(auth, network),
        database: createDatabase(firestore, network),
        functions: createFunctions(functions, network),
    };
}
