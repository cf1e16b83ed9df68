import { CONTROLS, SYNCED_LFO_RATE } from '../constants/controls.js';

/** A control of the synth as it now reads: tempo sync turns the LFO rate into note values. */
export const synthControl = (id, tempoSync) =>
  id === 'lfoRate' && tempoSync ? SYNCED_LFO_RATE : CONTROLS[id];
