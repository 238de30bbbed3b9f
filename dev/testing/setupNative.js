import 'react-native-gesture-handler/jestSetup';
import { Platform } from 'react-native';
import { version } from 'react-native/package.json';

// These are the libraries' own mocks of their native modules.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The preset reports version 1000, for which React Navigation would take the code path of old releases.
const [major, minor, patch] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });
