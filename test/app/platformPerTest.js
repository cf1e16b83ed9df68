import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { startStandInPlatform } from '../platform/standInPlatform.js';
import { createTestParts } from './testParts.js';

export const LOGIN = { email: 'artist@example.com', password: 'any password' };

/** Starts the stand-in platform for each test, and hands it to `begin` with parts that reach it. */
export function platformPerTest(begin) {
  let platform;
  beforeEach(async () => {
    platform = await startStandInPlatform();
    await begin(platform, createTestParts({ platformUrl: platform.url }));
  });
  afterEach(() => platform.stop());
}

export const setConnected = (isConnected) =>
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

export const expectCall = (platform, route) =>
  waitFor(() => expect(platform.calls.at(-1).route).toBe(route), { timeout: 5000 });
