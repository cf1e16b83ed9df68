import { registerRootComponent } from 'expo';
import { LogBox, Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../App.js';
import { createServices } from '../src/services/createServices.js';
import { createDeviceParts } from '../src/services/device/deviceParts.js';
import { createBrowserParts } from './standIns/browserParts.js';

// sonner-native causes this harmless warning, which would cover the tab bar at the first toast.
LogBox.ignoreLogs(['[Reanimated] Dependencies should only be used on the web']);

// A device does this by default. Without it a browser goes on painting hidden tabs.
enableScreens();

const services = createServices(Platform.OS === 'web' ? createBrowserParts() : createDeviceParts());

registerRootComponent(() => <App services={services} />);
