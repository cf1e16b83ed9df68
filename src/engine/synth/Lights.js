import times from 'lodash/times.js';
import { JACKS, OUTPUT_JACK_IDS } from '../../constants/jacks.js';
import { boxed } from '../dsp/boxed.js';
import { HIGH_VOLTS } from './volts.js';

const TRIGGER_JACK_IDS = OUTPUT_JACK_IDS.filter((id) => JACKS[id].signal === 'trigger');

const LAMPS = [
  { jackId: 'lfoWaveOut', darkVolts: -HIGH_VOLTS / 2, litVolts: HIGH_VOLTS / 2 },
  { jackId: 'lfoPulseOut', darkVolts: 0, litVolts: HIGH_VOLTS },
  ...TRIGGER_JACK_IDS.map((jackId) => ({ jackId, darkVolts: HIGH_VOLTS, litVolts: 0 })),
];

// The narrowest pulse that the LFO's knobs can make lasts 24 frames.
const GLANCE_FRAMES = 24;

// A lamp counts its level in whole numbers, so that taking a reading makes no new fraction.
const FULL_LEVEL = 250;
const BRIGHTNESSES = boxed(times(FULL_LEVEL + 1, (level) => level / FULL_LEVEL));

class Lamp {
  level = 0;

  constructor({ jackId, darkVolts, litVolts }, signal) {
    this.jackId = jackId;
    this.darkVolts = darkVolts;
    this.levelsPerVolt = FULL_LEVEL / (litVolts - darkVolts);
    this.signal = signal;
  }

  /** A light does not make its module run: it stays dark while nothing else does. */
  watch() {
    const { signal } = this;
    if (!signal.isResting && !signal.slot.hasRendered) return;
    const count = signal.isSteady ? 1 : signal.slot.span.frames;
    for (let frame = 0; frame < count; frame += GLANCE_FRAMES) {
      const level = Math.round((signal.values[frame] - this.darkVolts) * this.levelsPerVolt);
      if (level > this.level) this.level = level;
    }
  }
}

/** The lights beside the LFO and trigger outputs. Each keeps its brightest until it is taken. */
export class Lights {
  constructor(signalsByJackId) {
    this.lamps = LAMPS.map((lamp) => new Lamp(lamp, signalsByJackId[lamp.jackId]));
    this.reading = Object.fromEntries(LAMPS.map(({ jackId }) => [jackId, 0]));
  }

  watch() {
    for (let at = 0; at < this.lamps.length; at++) this.lamps[at].watch();
  }

  take() {
    const { lamps, reading } = this;
    for (let at = 0; at < lamps.length; at++)
      reading[lamps[at].jackId] = BRIGHTNESSES[lamps[at].level];
    this.reset();
    return reading;
  }

  reset() {
    for (let at = 0; at < this.lamps.length; at++) this.lamps[at].level = 0;
  }
}
