// The fixed sizes and choices of a project.

export const STEPS_PER_BAR = 16;
export const STEPS_PER_BEAT = 4;
export const PATTERN_COUNT = 16;
export const SONG_BARS = 256;
export const SEQUENCER_CHANNEL_COUNT = 3;
export const DRUM_PART_COUNT = 6;
export const MIN_TEMPO = 20;
export const MAX_TEMPO = 300;
export const MAX_LEVEL = 1.25;
export const MAX_NAME_LENGTH = 60;
export const KEYBOARD_WIDTHS = [22, 26, 29];
export const MAX_OCTAVE_SHIFT = 3;
export const CABLE_COLOR_COUNT = 6;

/** The rate of every WAV file that the app writes. */
export const FILE_SAMPLE_RATE = 44100;

/** The note at which a drum part plays its sample as it was captured. */
export const DRUM_ROOT_NOTE = 60;
export const CAPTURE_SECONDS = 2;

export const SEQUENCE_MODES = {
  forward: 'Forward',
  backward: 'Backward',
  pingPong: 'Ping-pong',
  random: 'Random',
  forwardSkipAlternate: 'Skip alternate',
  oneShot: 'One-shot',
};

export const STEP_SWITCHES = ['off', 'on', 'tie'];
export const TRIGGER_SOURCES = ['channel', 'step'];

export const MIXER_STRIP_NAMES = [
  'Synth',
  'Drums 1–2',
  'Drums 3–4',
  'Drums 5–6',
  'Sequencer',
  'Pad',
  'Return',
];
