// Builds the browser preview into dev/dist, for the browser tests and the benchmark.
import { TEST_PLATFORM_URL } from '../test/browser/addresses.js';
import { runExpo } from './expo.js';

runExpo(['export', '-p', 'web', 'dev'], { EXPO_PUBLIC_PLATFORM_URL: TEST_PLATFORM_URL });
