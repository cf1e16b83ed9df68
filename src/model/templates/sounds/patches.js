// Cables and envelopes that several sounds share.

/** Envelope 1 fades the LFO in. */
export const DELAYED_VIBRATO = [
  ['lfoWaveOut', 'modAmpIn'],
  ['modAmpOut', 'modulationIn'],
];

/** A new random voltage at `holdOut` on each LFO cycle. It needs the LFO's shape at 0. */
export const RANDOM_STEPS = [
  ['pinkOut', 'holdSignalIn'],
  ['lfoPulseOut', 'holdClockIn'],
];

/** The wheel holds the amplifier open with no key down. */
export const HELD_OPEN = [['wheelOut', 'gainIn']];

/** The pitch starts high and falls onto the key's, over envelope 1's attack. */
export const PITCH_DROP = [['env1InvertedOut', 'pitchModIn']];

/** An output joins the oscillators, after the processor's gain and its two cuts. */
export const throughProcessor = (jackId) => [
  [jackId, 'processorIn'],
  ['processorBandOut', 'audioIn'],
];

/** Envelope 2 for a hit that rings out however briefly its key is down. */
export const ringsFor = (seconds) => ({
  attack: 0.0005,
  decay: seconds,
  sustain: 0,
  release: seconds,
});

/** The same, but cut when the key lifts, before envelope 1 can be heard sweeping back. */
export const thumpsFor = (seconds) => ({ ...ringsFor(seconds), release: 0.03 });
