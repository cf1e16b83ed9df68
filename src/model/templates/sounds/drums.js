const STRUCK = { env2Attack: 0.0005, env2Sustain: 0, volume: 1 };
const PITCH_DROP = ['env1InvertedOut', 'pitchModIn'];
const SKIN = { ...STRUCK, osc1Wave: 'triangle', env1Release: 0.25, env2Release: 0.03 };
const HISS = { ...STRUCK, osc1Wave: 'noise' };

export const DRUMS = [
  {
    name: 'Punch kick',
    description: 'Envelope 1, upside down, drops a triangle onto the key’s pitch.',
    set: { ...SKIN, osc1Octave: 32, pitchEnvDepth: 3, env1Attack: 0.09, env2Decay: 0.5 },
    cables: [PITCH_DROP],
    hit: { note: 55, gateSeconds: 0.5 },
  },
  {
    name: 'Snare',
    description: 'A falling triangle is the skin, and white noise is the wires.',
    set: { ...SKIN, pitchEnvDepth: 1, env1Attack: 0.05, env2Decay: 0.25, volume: 0.4 },
    cables: [PITCH_DROP, ['whiteOut', 'audioIn']],
    hit: { note: 54, gateSeconds: 0.4 },
  },
  {
    name: 'Clap',
    description: 'Noise between both filters.',
    set: { ...HISS, highpassCutoff: 1000, highpassPeak: 0.5, lowpassCutoff: 4000 },
    hit: { note: 60, gateSeconds: 0.4 },
  },
  {
    name: 'Closed hat',
    description: 'A short burst of noise above the high-pass.',
    set: { ...HISS, highpassCutoff: 7000, env2Decay: 0.08 },
    hit: { note: 60, gateSeconds: 0.1 },
  },
  {
    name: 'Open hat',
    description: 'A long burst of noise above the high-pass.',
    set: { ...HISS, highpassCutoff: 7000, env2Decay: 0.5, env2Release: 0.5 },
    hit: { note: 60, gateSeconds: 0.1 },
  },
  {
    name: 'Low tom',
    description: 'A triangle sags onto the key’s pitch as it fades.',
    set: { ...SKIN, osc1Octave: 16, pitchEnvDepth: 0.7, env1Attack: 0.4, env2Decay: 0.6 },
    cables: [PITCH_DROP],
    hit: { note: 55, gateSeconds: 0.8 },
  },
];
