// Clients of the `firebase` package on the running emulators, for tests of the rules and the functions.
const { randomUUID } = require('node:crypto');
const { deleteApp, initializeApp } = require('firebase/app');
const { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } = require('firebase/auth');
const { connectFunctionsEmulator, getFunctions, httpsCallable } = require('firebase/functions');

const { getPorts } = require('../ports');
const { FUNCTIONS_REGION, LOOPBACK_HOST, PROJECT_ID } = require('./constants');

const openApps = [];

/** Returns a signed-out client. `call(name, data)` resolves to the function's result. */
function createClient() {
    const ports = getPorts(process.env.WARDIYA_PORT_OFFSET);
    const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator-api-key' }, randomUUID());
    openApps.push(app);

    const auth = initializeAuth(app);
    connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
    const functions = getFunctions(app, FUNCTIONS_REGION);
    connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);

    return { auth, call: async (name, data) => (await httpsCallable(functions, name)(data)).data };
}

async function createSignedInClient({ email, password }) {
    const client = createClient();
    await signInWithEmailAndPassword(client.auth, email, password);
    return client;
}

async function closeClients() {
    await Promise.all(openApps.splice(0).map(deleteApp));
}

module.exports = { closeClients, createClient, createSignedInClient };
