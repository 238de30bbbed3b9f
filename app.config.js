// Android issues a push token only with google-services.json, which differs per Firebase project and is not in git.
module.exports = ({ config }) => ({
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
});
