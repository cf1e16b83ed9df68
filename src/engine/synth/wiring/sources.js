// The voltages that come from outside the circuit: hands, sequencer and drums.
import range from 'lodash/range.js';
import { SEQUENCER_CHANNEL_COUNT } from '../../../constants/studio.js';
import { DrumBus } from '../modules/DrumBus.js';
import { Glide } from '../modules/Glide.js';

export function wireKeyboard({ rack, panel, bay }) {
  const keyboard = {
    glide: new Glide(panel),
    key: panel.addSwitch(),
    velocityVolts: panel.addKnob(),
    velocityGain: panel.addKnob(),
    button: panel.addSwitch(),
  };
  bay.addOutputs({
    keyPitchOut: rack.add(keyboard.glide).pitch,
    keyTriggerOut: keyboard.key.outputs.signal,
    velocityOut: keyboard.velocityVolts.outputs.signal,
    buttonOut: keyboard.button.outputs.signal,
    wheelOut: panel.smoothed('wheel'),
  });
  return keyboard;
}

export function wireSequencer({ panel, bay }) {
  return range(1, SEQUENCER_CHANNEL_COUNT + 1).map((number) => {
    // A step may set a pitch, so its voltage arrives in one frame.
    const channel = { volts: panel.addKnob(1 / panel.sampleRate), trigger: panel.addSwitch() };
    bay.addOutputs({
      [`seq${number}Out`]: channel.volts.outputs.signal,
      [`seq${number}TriggerOut`]: channel.trigger.outputs.signal,
    });
    return channel;
  });
}

export function wireDrums({ rack, bay }) {
  const drumBus = new DrumBus();
  bay.addOutputs({ drumsOut: rack.add(drumBus).signal });
  return drumBus;
}
