import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { toBase64 } from './toBase64.js';

// Finer than any display shows. Rounding shortens the message, and lets a fading value come to rest.
const STEPS_PER_UNIT = 10000;

function plainAndRounded(value) {
  if (typeof value === 'number') return Math.round(value * STEPS_PER_UNIT) / STEPS_PER_UNIT;
  if (typeof value !== 'object' || value === null) return value;
  return 'length' in value ? Array.from(value, plainAndRounded) : mapValues(value, plainAndRounded);
}

/** Passes the worklet's messages to the app: audio as base64, and readings only when they change. */
export function createRelay(tellApp) {
  let told = {};

  function relayReadings({ type, readings, hasNewWatchers }) {
    if (hasNewWatchers) told = {};
    const isNews = (value, feed) => value !== null && !isEqual(value, told[feed]);
    const news = pickBy(plainAndRounded(readings), isNews);
    Object.assign(told, news);
    if (Object.keys(news).length > 0) tellApp({ type, readings: news });
  }

  return ({ pcm, ...message }) => {
    if (message.type === 'readings') relayReadings(message);
    else if (pcm) tellApp({ ...message, pcmBase64: toBase64(pcm) });
    else tellApp(message);
  };
}
