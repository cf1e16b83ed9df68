import { networkInterfaces } from 'node:os';
import { startServer } from '../backend/src/server.js';
import { readSettings } from '../backend/src/settings.js';
import { withDevAddresses } from './startSettings.js';

const TEST_LOGIN = { email: 'dev@example.com', password: 'patch-cables', displayName: 'Dev' };

/** This computer on the local network. Expo's own variable overrides the choice for both. */
function lanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Wi-Fi is usually 192.168.x.x, while VPNs and containers take the other private ranges.
  const likeliest = addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? likeliest ?? 'localhost';
}

/**
 * Starts the backend in this process with the test login, and gives the address at which a device
 * on the same network reaches it. A failure's message is one line that names the setting.
 */
export async function startBackend({ appPorts }) {
  const settings = withDevAddresses(readSettings(process.env), { lanHost: lanAddress(), appPorts });
  const { publicUrl } = settings;
  const server = await startServer(settings);

  // On later runs the account exists, and the server's refusal changes nothing.
  await server.inject({ method: 'POST', url: '/auth/register', body: TEST_LOGIN });
  console.log(`Publishing at ${publicUrl}. Sign in as ${TEST_LOGIN.email}, ${TEST_LOGIN.password}`);
  return publicUrl;
}
