// Bundles the app that ships for iOS and Android, which catches imports that only a browser accepts.
import { runExpo } from './expo.js';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

runExpo(['export', '-p', 'ios', '-p', 'android', ...bytecode]);
