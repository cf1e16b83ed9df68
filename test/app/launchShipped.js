// The app as index.js starts it. Files go to expo-file-system's own double of its native side.
import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';
import { HEARTBEAT, page } from '../sound/startSound.js';
import { TABLET } from './renderApp.js';

const ENTRY_IMPORTS = [
  'expo',
  '../../App.js',
  '../../src/services/createServices.js',
  '../../src/services/device/deviceParts.js',
];

/** Runs index.js afresh. What it imports stays loaded, so that a restart takes no seconds. */
function runEntryPoint() {
  for (const path of ENTRY_IMPORTS) {
    const loaded = require(path);
    jest.doMock(path, () => loaded);
  }
  jest.isolateModules(() => require('../../index.js'));
  return registerRootComponent.mock.lastCall[0];
}

export async function launch() {
  Dimensions.set({ window: { ...TABLET, scale: 2, fontScale: 1 } });
  const Root = runEntryPoint();
  await render(<Root />);
  await page.say({ type: 'ready' });
  await page.say(HEARTBEAT);
  const beat = { nativeEvent: { data: JSON.stringify(HEARTBEAT) } };
  setInterval(() => page.props().onMessage(beat), 500);
}

export async function restart() {
  await screen.unmount();
  await launch();
}

/** Waits for the app to ask the page for a capture or a bounce, and gives that request's id. */
export async function requestFor(type) {
  await waitFor(() => expect(page.received(type)).toHaveLength(1));
  const [{ id }] = page.received(type);
  page.forget();
  return id;
}
