// Every jack of the patch panel, by its stored id.
//   name           stands alone; `label` stands under a section's heading
//   help           what it does or carries, in one line
//   normal         what an input gets, or an output feeds, without a cable
//   depthControls  the knobs that scale an input; a cable does nothing while all are at zero
//   signal         what an output carries: 'audio', 'voltage' or 'trigger'

const input = (name, label, help, normal, depthControls = []) => ({
  direction: 'input',
  name,
  label,
  help,
  normal,
  depthControls,
});

const outputOf =
  (signal) =>
  (name, label, help, normal = 'nothing') => ({
    direction: 'output',
    name,
    label,
    help,
    normal,
    signal,
  });
const audio = outputOf('audio');
const voltage = outputOf('voltage');
const trigger = outputOf('trigger');

const INPUTS = {
  modulationIn: input('All mod', 'All mod', 'Feeds all three LFO depth knobs.', 'the LFO wave', [
    'pitchLfoDepth',
    'highpassLfoDepth',
    'lowpassLfoDepth',
  ]),
  pitchModIn: input('Pitch mod', 'Pitch', 'Bends both oscillators.', 'envelope 1', [
    'pitchEnvDepth',
  ]),
  pulseWidthIn: input('Pulse width', 'Width', 'Narrows the pulse of oscillator 1.', 'nothing'),
  bothPitchIn: input(
    'Osc 1+2 key',
    'Key 1+2',
    'Sets the note of both oscillators.',
    'the key’s pitch'
  ),
  osc2PitchIn: input('Osc 2 key', 'Key 2', 'Sets the note of oscillator 2.', 'the same as Key 1+2'),
  audioIn: input('Filter audio', 'Audio', 'Mixes a sound in with the oscillators.', 'nothing'),
  highpassCutoffIn: input('Hi-pass', 'Hi-pass', 'Moves the high-pass cutoff.', 'envelope 2', [
    'highpassEnvDepth',
  ]),
  lowpassCutoffIn: input('Lo-pass', 'Lo-pass', 'Moves the low-pass cutoff.', 'envelope 2', [
    'lowpassEnvDepth',
  ]),
  gainIn: input('Amp gain', 'Gain', 'Opens the amplifier, on top of envelope 2.', 'nothing'),
  triggerIn: input('Env trigger', 'Trig', 'Fires both envelopes.', 'the key trigger'),
  env1TriggerIn: input('Env 1 trigger', 'Trig 1', 'Fires envelope 1 alone.', 'the same as Trig'),
  lfoRateIn: input('LFO rate', 'Rate', 'Doubles the LFO rate with each volt.', 'nothing'),
  holdSignalIn: input('S&H signal', 'In', 'Takes the voltage to be held.', 'nothing'),
  holdClockIn: input('S&H clock', 'Clock', 'Follows while high, holds while low.', 'a high level'),
  modAmpIn: input('Mod amp', 'In', 'Takes the signal to be faded in and out.', 'nothing'),
  modAmpControlIn: input('Mod amp control', 'Control', 'Opens the mod amp.', 'envelope 1'),
  processorIn: input('Processor', 'In', 'Takes a sound to boost, filter and follow.', 'nothing'),
};

const OUTPUTS = {
  osc1Out: audio('Osc 1', 'Osc 1', 'Oscillator 1, before its level knob.', 'the filters'),
  osc2Out: audio('Osc 2', 'Osc 2', 'Oscillator 2, before its level knob.', 'the filters'),
  signalOut: audio(
    'Signal',
    'Signal',
    'The synth’s sound, after the volume knob.',
    'the insert effect'
  ),
  phonesOut: audio('Phones', 'Phones', 'The synth’s sound, inverted and much louder.'),
  lfoWaveOut: voltage(
    'LFO wave',
    'Wave',
    'The LFO’s slope, from −2.5 to 2.5 V.',
    'the three LFO depth knobs'
  ),
  lfoPulseOut: voltage('LFO pulse', 'Pulse', 'The LFO as an on-off clock, 0 or 5 V.'),
  env1Out: voltage(
    'Env 1',
    'Env 1',
    'Envelope 1: rises to 5 V while a note is held.',
    'the pitch’s depth knob and the mod amp'
  ),
  env1InvertedOut: voltage('Env 1 inv', 'Inv 1', 'Envelope 1 upside down: falls from 5 V.'),
  env2InvertedOut: voltage('Env 2 inv', 'Inv 2', 'Envelope 2 upside down, 0 V while it sustains.'),
  keyPitchOut: voltage(
    'Key pitch',
    'Pitch',
    'The note as a voltage that doubles each octave.',
    'both oscillators'
  ),
  keyTriggerOut: trigger(
    'Key trig',
    'Trig',
    'Drops from 5 V to 0 while a note is held.',
    'both envelopes'
  ),
  velocityOut: voltage('Velocity', 'Velocity', 'How hard the pad plays; 5 V from keys and steps.'),
  wheelOut: voltage('Wheel', 'Wheel', 'The wheel beside the keys, from −5 to 5 V.'),
  buttonOut: trigger('Button', 'Button', 'Drops from 5 V to 0 while the button is held.'),
  holdOut: voltage('S&H', 'Out', 'The held voltage: steps, when it has a clock.'),
  modAmpOut: voltage('Mod amp', 'Out', 'The mod amp’s input, as loud as its control says.'),
  whiteOut: audio('White', 'White', 'White noise: a bright hiss.'),
  pinkOut: audio('Pink', 'Pink', 'Pink noise: a dark rumble, good for random voltages.'),
  drumsOut: audio('Drums', 'Drums', 'The six drum parts, before the mixer.'),
  processorAmpOut: audio('Proc amp', 'Amp', 'The processor’s input, after its gain.'),
  processorBandOut: audio('Proc band', 'Band', 'The processor’s input, after both cuts.'),
  processorPitchOut: voltage('Proc pitch', 'Pitch', 'The pitch that the processor hears.'),
  processorEnvelopeOut: voltage('Proc env', 'Env', 'The loudness that the processor hears.'),
  processorTriggerOut: trigger('Proc trig', 'Trig', 'Fires while the sound is over the threshold.'),
  seq1Out: voltage('Seq CV 1', 'CV 1', 'The current knob of sequencer channel 1, 0 to 5 V.'),
  seq2Out: voltage('Seq CV 2', 'CV 2', 'The current knob of sequencer channel 2, 0 to 5 V.'),
  seq3Out: voltage('Seq CV 3', 'CV 3', 'The current knob of sequencer channel 3, 0 to 5 V.'),
  seq1TriggerOut: trigger('Seq trig 1', 'Trig 1', 'Fires with sequencer channel 1.'),
  seq2TriggerOut: trigger('Seq trig 2', 'Trig 2', 'Fires with sequencer channel 2.'),
  seq3TriggerOut: trigger('Seq trig 3', 'Trig 3', 'Fires with sequencer channel 3.'),
};

export const JACKS = { ...INPUTS, ...OUTPUTS };
export const INPUT_JACK_IDS = Object.keys(INPUTS);
export const OUTPUT_JACK_IDS = Object.keys(OUTPUTS);
