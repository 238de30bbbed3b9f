import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen up from this call until `hide`. */
export function createSplashScreen() {
    preventAutoHideAsync();
    return { hide };
}
