export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** Stands in for src/services/push.js. `token: null` is a phone that cannot get one. */
export function createFakePushService({ token = FAKE_PUSH_TOKEN, platform = 'android' } = {}) {
    const calls = [];
    const listeners = new Set();
    return {
        platform,
        async register() {
            calls.push({ method: 'register' });
            return token;
        },
        onReceive(listener) {
            calls.push({ method: 'onReceive' });
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        // The rest is for tests.
        calls,
        receive: (message) => listeners.forEach((listener) => listener(message)),
    };
}
