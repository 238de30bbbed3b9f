import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { createAppState } from './appState';
import { createAppearance } from './appearance';
import { createBackButton } from './backButton';
import { createFileService } from './files';
import { createFirebaseServices } from './firebase/firebaseServices';
import { createAuthPersistence } from './firebase/persistence';
import { createHaptics } from './haptics';
import { createLayoutDirection } from './layoutDirection';
import { createLocalization } from './localization';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPickers } from './pickers';
import { createPushService } from './push';
import { createSharing } from './sharing';
import { createSplashScreen } from './splashScreen';
import { installWebCrypto } from './webCrypto';
import { createWidget } from './widget';

/** Returns the real adapters. `configureSdk` receives the Firebase SDK instances before their first use. */
export function createDeviceServices({ firebaseConfig, configureSdk }) {
    installWebCrypto();
    const network = createNetwork();
    return {
        ...createFirebaseServices({
            config: firebaseConfig,
            persistence: createAuthPersistence(AsyncStorage),
            network,
            configureSdk,
        }),
        appInfo: { version: Constants.expoConfig.version },
        appState: createAppState(),
        appearance: createAppearance(),
        backButton: createBackButton(),
        createUuid: randomUUID,
        files: createFileService(),
        haptics: createHaptics(),
        layoutDirection: createLayoutDirection(),
        localization: createLocalization(),
        network,
        notifications: createNotifications(),
        pickers: createPickers(),
        push: createPushService(),
        sharing: createSharing(),
        splashScreen: createSplashScreen(),
        storage: AsyncStorage,
        widget: createWidget(),
    };
}
