// Plays the synth on its own, with no engine around it.
import { BLOCK_FRAMES, createBlock } from '../../src/engine/block.js';
import { Voice } from '../../src/engine/synth/Voice.js';
import { CONTROLS } from '../../src/constants/controls.js';
import { programFromTemplate } from '../../src/model/program.js';
import { RATE } from './measure.js';

const setControl = (voice, id, position) => voice.applySetting(voice.prepareSetting(id, position));

/** Sets the voice to a template (`set`, `cables`, `lfoSync`, `modKey`), as an edit would. */
export function loadPatch(voice, template) {
  const { params, cables, modKey, tempoSync } = programFromTemplate(template);
  for (const [id, position] of Object.entries(params)) setControl(voice, id, position);
  voice.setCables(cables);
  voice.setModKey(modKey);
  voice.setTempoSync(tempoSync);
}

/** A voice at rest with a template loaded, and a way to record it. */
export function createVoice(template = {}, { rate = RATE, seed = 1 } = {}) {
  const voice = new Voice(rate, seed);
  loadPatch(voice, template);
  voice.setTempo(120);
  voice.reset();

  /** The next `seconds` of the output, or of the volts at `jack`. */
  function record(seconds, { jack, drums = [], blockFrames = BLOCK_FRAMES } = {}) {
    const samples = new Float64Array(Math.round(seconds * rate));
    const [output, drumBlock] = [createBlock(), createBlock()];
    voice.setProbe(jack ?? 'signalOut');
    for (let start = 0; start < samples.length; start += blockFrames) {
      const frames = Math.min(blockFrames, samples.length - start);
      drumBlock.fill(0).set(drums.slice(start, start + frames));
      voice.render(output, drumBlock, frames);
      samples.set((jack ? voice.probeSignal : output).subarray(0, frames), start);
    }
    return samples;
  }

  const turn = (id, value) => setControl(voice, id, CONTROLS[id].range.toPosition(value));

  return { voice, record, turn };
}

/** Records one held note of a template. */
export function playNote(template, { note = 57, seconds = 1, jack, drums, ...options } = {}) {
  const { voice, record } = createVoice(template, options);
  voice.noteOn(note, 1);
  return record(seconds, { jack, drums });
}
