import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App.js';
import { createServices } from '../src/services/createServices.js';
import { createDeviceParts } from '../src/services/device/deviceParts.js';
import { createBrowserParts } from './standIns/browserParts.js';

const services = createServices(Platform.OS === 'web' ? createBrowserParts() : createDeviceParts());

registerRootComponent(() => <App services={services} />);
