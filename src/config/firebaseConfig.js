// Expo inlines a setting only where the source spells out `process.env.EXPO_PUBLIC_…`.
function readSettings() {
    return {
        EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
        EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
        EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    };
}

/** Returns the options for Firebase's `initializeApp`. Throws an error that names each missing setting. */
export function readFirebaseConfig(settings = readSettings()) {
    const missingNames = Object.keys(settings).filter((name) => !settings[name]?.trim());
    if (missingNames.length > 0) {
        throw new Error(`Missing setting: ${missingNames.join(', ')}. See .env.example.`);
    }
    return {
        apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
        authDomain: settings.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
        projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    };
}
