import { createFakeNetwork } from './network';

/** Follows the browser's offline mode, which NetInfo's web version does not report in Chromium. */
export function createBrowserNetwork() {
    const network = createFakeNetwork({ isOnline: window.navigator.onLine });
    window.addEventListener('online', () => network.setOnline(true));
    window.addEventListener('offline', () => network.setOnline(false));
    return network;
}
