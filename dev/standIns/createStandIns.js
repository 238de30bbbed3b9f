import appConfig from '../../app.json';
import { createFakeAppState } from './appState';
import { createFakeFileService } from './files';
import { createFakeNotifications } from './notifications';
import { createFakePickers } from './pickers';
import { createFakePushService } from './push';
import { createFakeSharing } from './sharing';
import { createFakeWidget } from './widget';

/** Returns an adapter whose methods only append `[methodName, ...arguments]` to its `calls`. */
function createRecorder(methodNames) {
    const calls = [];
    const methods = methodNames.map((name) => [name, (...args) => void calls.push([name, ...args])]);
    return { calls, ...Object.fromEntries(methods) };
}

function createFakeBackButton() {
    const listeners = [];
    return {
        intercept(listener) {
            listeners.push(listener);
            return () => listeners.splice(listeners.indexOf(listener), 1);
        },
        /** Returns whether the press was intercepted. */
        press() {
            listeners.at(-1)?.();
            return listeners.length > 0;
        },
    };
}

/** Returns a stand-in for each device adapter, for Jest and the browser. Storage, network and Firebase are separate. */
export function createStandIns({ deviceLanguage = 'en', notifications } = {}) {
    return {
        appInfo: { version: appConfig.expo.version },
        appState: createFakeAppState(),
        appearance: createRecorder(['applyTheme']),
        backButton: createFakeBackButton(),
        createUuid: () => globalThis.crypto.randomUUID(),
        files: createFakeFileService(),
        haptics: createRecorder(['playSelection', 'playSuccess']),
        layoutDirection: { ...createRecorder(['reloadWithDirection']), isRightToLeft: () => deviceLanguage === 'ar' },
        localization: { getLanguages: () => [deviceLanguage] },
        notifications: createFakeNotifications(notifications),
        pickers: createFakePickers(),
        push: createFakePushService(),
        sharing: createFakeSharing(),
        splashScreen: createRecorder(['hide']),
        widget: createFakeWidget(),
    };
}
