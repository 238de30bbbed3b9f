import { connectEmulators } from '../emulators/connectEmulators';
import { PROJECT_ID } from '../emulators/constants';
import { getPorts } from '../ports';

export const EMULATOR_CONFIG = { apiKey: 'demo-api-key', projectId: PROJECT_ID, appId: 'demo-app-id' };

export function createEmulatorConnector(host, portOffset = process.env.EXPO_PUBLIC_PORT_OFFSET) {
    return (sdk) => connectEmulators(sdk, host, getPorts(portOffset));
}
