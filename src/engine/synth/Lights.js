import { JACKS, OUTPUT_JACK_IDS } from '../../constants/jacks.js';
import { HIGH_VOLTS } from './volts.js';

const TRIGGER_JACK_IDS = OUTPUT_JACK_IDS.filter((id) => JACKS[id].signal === 'trigger');

const LAMPS = [
  { jackId: 'lfoWaveOut', darkVolts: -HIGH_VOLTS / 2, litVolts: HIGH_VOLTS / 2 },
  { jackId: 'lfoPulseOut', darkVolts: 0, litVolts: HIGH_VOLTS },
  ...TRIGGER_JACK_IDS.map((jackId) => ({ jackId, darkVolts: HIGH_VOLTS, litVolts: 0 })),
];

// The narrowest pulse that the LFO's knobs can make lasts 24 frames.
const GLANCE_FRAMES = 24;

class Lamp {
  brightness = 0;

  constructor({ jackId, darkVolts, litVolts }, signal) {
    this.jackId = jackId;
    this.darkVolts = darkVolts;
    this.brightnessPerVolt = 1 / (litVolts - darkVolts);
    this.signal = signal;
  }

  /** A light does not make its module run: it stays dark while nothing else does. */
  watch() {
    const { signal } = this;
    if (!signal.isResting && !signal.slot.hasRendered) return;
    const count = signal.isSteady ? 1 : signal.slot.span.frames;
    for (let frame = 0; frame < count; frame += GLANCE_FRAMES) {
      const brightness = (signal.values[frame] - this.darkVolts) * this.brightnessPerVolt;
      if (brightness > this.brightness) this.brightness = brightness;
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
    for (let at = 0; at < lamps.length; at++) reading[lamps[at].jackId] = lamps[at].brightness;
    this.reset();
    return reading;
  }

  reset() {
    for (let at = 0; at < this.lamps.length; at++) this.lamps[at].brightness = 0;
  }
}
