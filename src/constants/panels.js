// Where each control and jack is mounted.

const knobs = (title, ...controlIds) => ({ title, controlIds });
const filter = (title, id) =>
  knobs(title, `${id}Cutoff`, `${id}Peak`, `${id}LfoDepth`, `${id}EnvDepth`);

/**
 * The plates of the front panel, each one place wide for each control unless it gives its `places`.
 * `tempoSync` and `modKey` are the program's two switches.
 */
export const CONTROL_PLATES = {
  osc1: knobs('Oscillator 1', 'osc1Wave', 'osc1PulseWidth', 'osc1Octave', 'osc1Level'),
  drift: knobs('Both', 'drift'),
  osc2: knobs('Oscillator 2', 'osc2Wave', 'osc2Pitch', 'osc2Octave', 'osc2Level'),
  highpass: filter('High-pass', 'highpass'),
  circuit: knobs('Both', 'filterCircuit'),
  lowpass: filter('Low-pass', 'lowpass'),
  pitch: knobs('Pitch', 'glide', 'masterTune', 'pitchLfoDepth', 'pitchEnvDepth'),
  lfo: { ...knobs('LFO', 'lfoShape', 'lfoRate', 'tempoSync', 'modKey'), places: 5 },
  env1: knobs('Envelope 1', 'env1Delay', 'env1Attack', 'env1Release'),
  env2: knobs('Envelope 2', 'env2Attack', 'env2Decay', 'env2Sustain', 'env2Hold', 'env2Release'),
  amp: knobs('Amp', 'volume'),
  processor: knobs(
    'Signal processor',
    'processorGain',
    'processorLowCut',
    'processorHighCut',
    'processorPitchTrim',
    'processorThreshold'
  ),
};

/** The front panel in the order of its signal. The processor's knobs stay with its jacks. */
export const FRONT_PANEL_ROWS = [
  ['osc1', 'drift', 'osc2'],
  ['highpass', 'circuit', 'lowpass'],
  ['pitch', 'lfo'],
  ['env1', 'env2', 'amp'],
];

const jacks = (title, ...jackIds) => ({ title, jackIds });

const OSCILLATORS = jacks(
  'Oscillators',
  'modulationIn',
  'pitchModIn',
  'pulseWidthIn',
  'bothPitchIn',
  'osc2PitchIn',
  'osc1Out',
  'osc2Out'
);
const FILTERS = jacks('Filters', 'audioIn', 'highpassCutoffIn', 'lowpassCutoffIn');
const AMP = jacks('Amp', 'gainIn', 'signalOut', 'phonesOut');
const LFO = jacks('LFO', 'lfoRateIn', 'lfoWaveOut', 'lfoPulseOut');
const ENVELOPES = jacks(
  'Envelopes',
  'triggerIn',
  'env1TriggerIn',
  'env1Out',
  'env1InvertedOut',
  'env2InvertedOut'
);
const KEYBOARD = jacks(
  'Keyboard',
  'keyPitchOut',
  'keyTriggerOut',
  'velocityOut',
  'wheelOut',
  'buttonOut'
);
const HOLD = jacks('Sample & hold', 'holdSignalIn', 'holdClockIn', 'holdOut');
const MOD_AMP = jacks('Mod amp', 'modAmpIn', 'modAmpControlIn', 'modAmpOut');
const SOURCES = jacks('Sources', 'pinkOut', 'whiteOut', 'drumsOut');
const SEQUENCER = jacks(
  'Sequencer',
  'seq1Out',
  'seq2Out',
  'seq3Out',
  'seq1TriggerOut',
  'seq2TriggerOut',
  'seq3TriggerOut'
);
const PROCESSOR = jacks(
  'Signal processor',
  'processorIn',
  'processorAmpOut',
  'processorBandOut',
  'processorPitchOut',
  'processorEnvelopeOut',
  'processorTriggerOut'
);

/** A place as wide as one jack, with no plate, for a key to try the patch on. */
export const KEY_PLACE = { jackIds: [] };

/** The patch panel's plates in rows, for a space that is about as tall as it is wide. */
export const SQUARE_JACK_ROWS = [
  [OSCILLATORS, FILTERS],
  [ENVELOPES, KEYBOARD],
  [LFO, HOLD, MOD_AMP],
  [SEQUENCER, SOURCES],
  [PROCESSOR, AMP],
];

/** The same plates for a phone, where they also take the keyboard's room. */
export const WIDE_JACK_ROWS = [
  [OSCILLATORS, FILTERS, AMP, LFO],
  [ENVELOPES, HOLD, SOURCES, KEYBOARD],
  [SEQUENCER, MOD_AMP, PROCESSOR, KEY_PLACE],
];

/** And for a window with the shape of an upright phone. */
export const NARROW_JACK_ROWS = [
  [OSCILLATORS],
  [ENVELOPES, FILTERS],
  [KEYBOARD, AMP],
  [LFO, HOLD, MOD_AMP],
  [SEQUENCER, SOURCES],
  [PROCESSOR, KEY_PLACE],
];
