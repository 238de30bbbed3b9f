import Constants from 'expo-constants';

import App from '../../App';
import { createDeviceServices } from '../../src/services/deviceServices';
import { createFakePushService } from '../standIns/push';
import { EMULATOR_CONFIG, createEmulatorConnector } from './emulatorOptions';

/** A development build uses the real adapters, and finds the emulators on the machine that serves its bundle. */
export function createRootComponent() {
    const [host] = Constants.expoConfig.hostUri.split(':');
    const services = {
        ...createDeviceServices({ firebaseConfig: EMULATOR_CONFIG, configureSdk: createEmulatorConnector(host) }),
        push: createFakePushService(),
    };
    return function DeviceRoot() {
        return <App services={services} />;
    };
}
