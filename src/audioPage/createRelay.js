import { toBase64 } from './toBase64.js';

// Finer than any display shows. Rounding shortens the message, and lets a fading value come to rest.
const STEPS_PER_UNIT = 10000;

function plainAndRounded(key, value) {
  if (ArrayBuffer.isView(value)) return Array.from(value);
  return typeof value === 'number' ? Math.round(value * STEPS_PER_UNIT) / STEPS_PER_UNIT : value;
}

/** Passes the worklet's messages to the app: audio as base64, and readings only when they change. */
export function createRelay(tellApp) {
  const toldJsonByFeed = new Map();

  function relayReadings({ type, readings, hasNewWatchers }) {
    if (hasNewWatchers) toldJsonByFeed.clear();
    const changed = Object.entries(readings)
      .filter(([, value]) => value !== null)
      .map(([feed, value]) => [feed, JSON.stringify(value, plainAndRounded)])
      .filter(([feed, json]) => json !== toldJsonByFeed.get(feed));
    if (changed.length === 0) return;

    const news = {};
    for (const [feed, json] of changed) {
      toldJsonByFeed.set(feed, json);
      news[feed] = JSON.parse(json);
    }
    tellApp({ type, readings: news });
  }

  return ({ pcm, ...message }) => {
    if (message.type === 'readings') relayReadings(message);
    else if (pcm) tellApp({ ...message, pcmBase64: toBase64(pcm) });
    else tellApp(message);
  };
}
