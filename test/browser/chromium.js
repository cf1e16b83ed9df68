import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const onPath = USUAL_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  const path = process.env.CHROMIUM_PATH ?? onPath;
  if (!path) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH to its executable.');
  return path;
}

export const launchOptions = {
  executablePath: findChromium(),
  // The device's web view may play without a touch, so this browser may too.
  args: ['--autoplay-policy=no-user-gesture-required'],
};
