const { initializeApp } = require('firebase-admin/app');
const { setGlobalOptions } = require('firebase-functions/options');

initializeApp();
// A function takes the global options that are set when it is defined, so this precedes the imports below.
setGlobalOptions({ region: 'europe-west1', maxInstances: 10 });
