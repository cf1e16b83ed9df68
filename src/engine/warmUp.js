import { EFFECT_TYPES } from '../constants/effects.js';
import { DRUM_ROOT_NOTE, MAX_TEMPO, STEP_SWITCHES } from '../constants/studio.js';
import { createEffectSlot } from '../model/effectSlot.js';
import { programFromTemplate } from '../model/program.js';
import { BLOCK_FRAMES } from './block.js';
import { Engine } from './Engine.js';
import { scratchProject } from './offline.js';

const SAMPLE_URI = 'saw';

// Between them, every wave and module, both filter circuits, a high whistle and a feedback loop.
const PATCHES = [
  { set: { osc2Level: 1, lowpassCutoff: 800, lowpassEnvDepth: 2, env2Sustain: 0.5 } },
  {
    set: {
      osc1Wave: 'pulse',
      osc1PulseWidth: 0.5,
      osc2Wave: 'ring',
      osc2Level: 1,
      filterCircuit: 'late',
      glide: 0.1,
    },
    cables: [
      ['lfoWaveOut', 'modAmpIn'],
      ['modAmpOut', 'pulseWidthIn'],
      ['phonesOut', 'audioIn'],
    ],
  },
  {
    set: {
      osc1Wave: 'triangle',
      osc2Wave: 'square',
      osc2Level: 1,
      highpassEnvDepth: 2,
      filterCircuit: 'late',
      drift: 1,
    },
    cables: [
      ['pinkOut', 'holdSignalIn'],
      ['lfoPulseOut', 'holdClockIn'],
      ['holdOut', 'highpassCutoffIn'],
    ],
    lfoSync: '1/16',
  },
  {
    set: {
      osc1Wave: 'noise',
      osc2Wave: 'pulse',
      osc2Level: 1,
      lowpassCutoff: 9000,
      lowpassPeak: 1,
      pitchLfoDepth: 1,
    },
    cables: [
      ['drumsOut', 'processorIn'],
      ['processorPitchOut', 'osc2PitchIn'],
      ['processorTriggerOut', 'env1TriggerIn'],
    ],
  },
];

function busyProject() {
  const project = scratchProject({ tempo: MAX_TEMPO - 0.5, swing: 30 });
  const [{ channels, parts }] = project.patterns;
  channels[0].switches = channels[0].switches.map((_, step) => STEP_SWITCHES[(step + 1) % 3]);
  channels[1].destination = 'param:highpassPeak';
  // The first two parts rest, so that the JIT sees that as well.
  parts.slice(2).forEach((part, index) => {
    part.steps.fill(true);
    part.sampleUri = SAMPLE_URI;
    part.note = DRUM_ROOT_NOTE + (index % 2);
  });
  return project;
}

/** Renders a second of every kind of sound and throws it away, so that the JIT has seen it all. */
export function warmUp(sampleRate) {
  const engine = new Engine(sampleRate);
  const project = busyProject();
  const left = new Float32Array(BLOCK_FRAMES);
  const right = new Float32Array(BLOCK_FRAMES);
  const blocksPerEffect = sampleRate / BLOCK_FRAMES / EFFECT_TYPES.length;
  engine.setSample(
    SAMPLE_URI,
    Int16Array.from({ length: 8000 }, (_, at) => (at % 400) * 20)
  );
  engine.setProbe('signalOut');

  EFFECT_TYPES.forEach((type, index) => {
    const program = programFromTemplate({ ...PATCHES[index % PATCHES.length], effect: { type } });
    engine.setProject({
      ...project,
      program,
      master: { level: 1, effect: createEffectSlot(type) },
    });
    if (!engine.isPlaying) engine.playBarsOffline(Infinity);
    engine.noteOn('keyboard', DRUM_ROOT_NOTE + index);
    for (let block = 0; block < blocksPerEffect; block++) engine.render(left, right, BLOCK_FRAMES);
    engine.readScope();
    engine.releaseAll();
  });
}
