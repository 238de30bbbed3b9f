import { registerRootComponent } from 'expo';

import App from './App';
import { readFirebaseConfig } from './src/config/firebaseConfig';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices({ firebaseConfig: readFirebaseConfig() });

registerRootComponent(() => <App services={services} />);
