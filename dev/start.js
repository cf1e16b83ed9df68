import { parseArgs } from 'node:util';
import range from 'lodash/range.js';
import { runExpo } from './expo.js';
import { startBackend } from './startBackend.js';

const EXPO_PORT = '8081';
// Expo moves on to the next port when its own is taken.
const PORTS_TO_ALLOW = 5;

async function startPublishing() {
  if (process.env.DATABASE_URL?.trim()) {
    const options = { port: { type: 'string', short: 'p', default: EXPO_PORT } };
    const firstPort = Number(parseArgs({ options, strict: false }).values.port);
    const appPorts = range(firstPort, firstPort + PORTS_TO_ALLOW);
    return { EXPO_PUBLIC_PLATFORM_URL: await startBackend({ appPorts }) };
  }
  if (!process.env.EXPO_PUBLIC_PLATFORM_URL) {
    console.log('Publishing is off. Set DATABASE_URL to a PostgreSQL database to turn it on.');
  }
  return {};
}

try {
  runExpo(['start', ...process.argv.slice(2), 'dev'], await startPublishing());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
