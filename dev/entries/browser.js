// This import comes first because it sets I18nManager.isRTL, which libraries read as they load.
import { createBrowserLayoutDirection } from '../standIns/browserLayoutDirection';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { use } from 'react';
import { View } from 'react-native';

import App from '../../App';
import { createAppState } from '../../src/services/appState';
import { createFirebaseServices } from '../../src/services/firebase/firebaseServices';
import { createLocalization } from '../../src/services/localization';
import HomeScreenPanel from '../preview/HomeScreenPanel';
import { createBrowserFileService } from '../standIns/browserFiles';
import { createBrowserNetwork } from '../standIns/browserNetwork';
import { createBrowserSharing } from '../standIns/browserSharing';
import { createScenario } from '../standIns/createScenario';
import { createStandIns } from '../standIns/createStandIns';
import { EMULATOR_CONFIG, createEmulatorConnector } from './emulatorOptions';

const PAGE_STYLE = { flex: 1, flexDirection: 'row' };
const PHONE_STYLE = { flex: 1, maxWidth: 430, marginHorizontal: 'auto', overflow: 'hidden' };

function createEmulatorServices({ portOffset, notifications }) {
    const network = createBrowserNetwork();
    return {
        ...createStandIns({ notifications }),
        ...createFirebaseServices({
            config: EMULATOR_CONFIG,
            persistence: browserLocalPersistence,
            network,
            configureSdk: createEmulatorConnector(window.location.hostname, portOffset),
        }),
        appState: createAppState(),
        network,
        storage: AsyncStorage,
    };
}

/**
 * Playwright sets `window.wardiyaOptions` before the page loads, and reaches the stand-ins through `window.wardiya`.
 * With a `scenario` option the app runs on the in-memory backend, which can hang or refuse on demand.
 */
export function createRootComponent() {
    const { scenario, ...options } = window.wardiyaOptions ?? {};
    const setup = scenario ? createScenario(scenario) : { services: createEmulatorServices(options) };
    const services = {
        ...setup.services,
        files: createBrowserFileService(),
        layoutDirection: createBrowserLayoutDirection(),
        localization: createLocalization(),
        sharing: createBrowserSharing(),
    };
    window.wardiya = { backend: setup.backend, services };

    return function BrowserRoot() {
        if (setup.storageReady) {
            use(setup.storageReady);
        }
        return (
            <View style={PAGE_STYLE}>
                <View dir={services.layoutDirection.isRightToLeft() ? 'rtl' : 'ltr'} style={PHONE_STYLE}>
                    <App services={services} />
                </View>
                <HomeScreenPanel services={services} hasEdgeTab={!scenario} />
            </View>
        );
    };
}
