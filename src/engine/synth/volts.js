import { noteToHertz } from '../../utils/notes.js';

/** The top of envelopes, clocks and sequencer voltages, and where a trigger rests. */
export const HIGH_VOLTS = 5;

/** The most that an op-amp can put out, either way. */
export const RAIL_VOLTS = 13;

/** The peak of the saw and the triangle. */
export const OSCILLATOR_VOLTS = 0.9;

/** Pitch is in proportion to voltage, and 1 V plays C3 at 8 feet. */
export const HERTZ_PER_VOLT = noteToHertz(48);

/** Trigger and clock inputs switch at 1.4 V, with a gap so that a slow edge switches only once. */
export const LOGIC_LOW_VOLTS = 1.2;
export const LOGIC_HIGH_VOLTS = 1.6;
