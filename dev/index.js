// The dev entry: the release App on the emulators. Each platform's module is loaded only on that platform, because
// the native adapters throw at import in a browser.
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

const { createRootComponent } = Platform.OS === 'web' ? require('./entries/browser') : require('./entries/device');

registerRootComponent(createRootComponent());
