module.exports = {
    // The Firebase CLI contacts no real project whose id starts with `demo-`.
    PROJECT_ID: 'demo-wardiya',
    FUNCTIONS_REGION: 'europe-west1',
    LOOPBACK_HOST: '127.0.0.1',
};
