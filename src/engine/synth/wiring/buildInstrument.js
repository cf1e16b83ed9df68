import { Panel } from '../panel/Panel.js';
import { PatchBay } from '../patching/PatchBay.js';
import { Rack } from '../patching/Rack.js';
import { wireAmplifier, wireFilters } from './audioPath.js';
import {
  watchEnvelopeFrames,
  wireEnvelope1,
  wireEnvelope2,
  wireLfo,
  wireModulationAmplifier,
  wireNoise,
  wireTrackAndHold,
} from './modulators.js';
import { wireOscillators } from './oscillators.js';
import { wireProcessor } from './processor.js';
import { wireDrums, wireKeyboard, wireSequencer } from './sources.js';

const SEEDS_PER_VOICE = 16;

/** Makes every module and wires them together, each after those that feed it without a cable. */
export function buildInstrument(sampleRate, seed) {
  const rack = new Rack();
  const panel = new Panel(rack, sampleRate);
  const bay = new PatchBay(rack, sampleRate);
  let lastSeed = seed * SEEDS_PER_VOICE;
  const parts = { rack, panel, bay, sampleRate, nextSeed: () => ++lastSeed };

  const keyboard = wireKeyboard(parts);
  const channels = wireSequencer(parts);
  const drumBus = wireDrums(parts);
  const envelope2 = wireEnvelope2(parts);
  const envelope1 = wireEnvelope1(parts);
  const lfo = wireLfo(parts);
  wireNoise(parts);
  wireTrackAndHold(parts);
  wireModulationAmplifier(parts);
  wireProcessor(parts);
  const filtered = wireFilters(parts, wireOscillators(parts, envelope1), envelope2);
  const { amplifier, outputStage } = wireAmplifier(parts, filtered, envelope2);

  return {
    rack,
    panel,
    bay,
    keyboard,
    channels,
    drumBus,
    lfo,
    envelope1,
    envelope2,
    envelopeFrames: watchEnvelopeFrames(parts),
    amplifier,
    outputStage,
  };
}
