import { MIXER_STRIP_NAMES } from '../constants/studio.js';

/** The index of the master effect's return. The strips before it feed that effect. */
export const RETURN_STRIP = MIXER_STRIP_NAMES.length - 1;

/**
 * For each of a project's strips, whether it is heard. A solo silences every strip without one,
 * a mute outranks a solo, and a bypassed effect returns nothing.
 */
export function audibleStrips(mixer, master) {
  const hasSolo = mixer.some(({ solo }) => solo);
  return mixer.map(({ mute, solo }, strip) => {
    if (mute || (strip === RETURN_STRIP && master.effect.bypass)) return false;
    return solo || !hasSolo;
  });
}

/** The other strips then go unheard, but still feed the effect. */
export function isReturnSoloedAlone(mixer) {
  return mixer.every(({ solo }, strip) => solo === (strip === RETURN_STRIP));
}
