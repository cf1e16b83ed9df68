import { registerRootComponent } from 'expo';
import App from './App.js';
import { createServices } from './src/services/createServices.js';
import { createDeviceParts } from './src/services/device/deviceParts.js';

const services = createServices(createDeviceParts());

registerRootComponent(() => <App services={services} />);
