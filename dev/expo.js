// Runs Expo's command line with the settings that every command here needs.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
const EXPO_CLI = [
  '--require',
  resolve('core-js/es/promise/with-resolvers'),
  resolve('expo/bin/cli'),
];

const SETTINGS = {
  EXPO_NO_TELEMETRY: '1',
  // The project has no TypeScript, and Expo's search for it crashes on Node 20.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Nothing here needs an Expo account, so nothing should wait for the internet.
  EXPO_OFFLINE: '1',
};

export function runExpo(args, moreSettings = {}) {
  const env = { ...SETTINGS, ...process.env, ...moreSettings };
  const expo = spawn(process.execPath, [...EXPO_CLI, ...args], { env, stdio: 'inherit' });
  expo.on('exit', (code) => process.exit(code ?? 1));
  process.on('SIGTERM', () => expo.kill());
}
