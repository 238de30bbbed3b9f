import { readFirebaseConfig } from '../firebaseConfig';

const SETTINGS = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'example.com',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

test('maps the settings to the options of initializeApp', () => {
    expect(readFirebaseConfig(SETTINGS)).toEqual({
        apiKey: 'key',
        authDomain: 'example.com',
        projectId: 'project',
        appId: 'app',
    });
});

test.each([undefined, '', ' '])('names a setting whose value is %j', (value) => {
    expect(() => readFirebaseConfig({ ...SETTINGS, EXPO_PUBLIC_FIREBASE_APP_ID: value })).toThrow(
        'Missing setting: EXPO_PUBLIC_FIREBASE_APP_ID.',
    );
});
