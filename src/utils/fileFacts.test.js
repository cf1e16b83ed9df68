import { formatFileFacts } from './fileFacts.js';

test.each([
  [2, 352_844, '2.0 s · 353 kB'],
  [8, 1_411_244, '8.0 s · 1.4 MB'],
  [59.97, 10_578_752, '1:00 · 10.6 MB'],
  [3600, 635_040_044, '60:00 · 635 MB'],
])('%d seconds in %d bytes read "%s"', (durationSec, sizeBytes, text) => {
  expect(formatFileFacts({ durationSec, sizeBytes })).toBe(text);
});
