import { getReactNativePersistence } from 'firebase/auth';

/** Returns the Auth persistence that keeps the session in `storage` across restarts. */
export function createAuthPersistence(storage) {
    return getReactNativePersistence(storage);
}
