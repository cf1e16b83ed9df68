// The voltages that come from outside the circuit: hands, sequencer and drums.
import range from 'lodash/range.js';
import { SEQUENCER_CHANNEL_COUNT } from '../../../constants/studio.js';
import { Glide } from '../modules/Glide.js';
import { Signal } from '../patching/Signal.js';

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
    keyTriggerOut: keyboard.key.signal,
    velocityOut: keyboard.velocityVolts.signal,
    buttonOut: keyboard.button.signal,
    wheelOut: panel.smoothed('wheel'),
  });
  return keyboard;
}

export function wireSequencer({ panel, bay }) {
  return range(1, SEQUENCER_CHANNEL_COUNT + 1).map((number) => {
    // A step may set a pitch, so its voltage must not slide.
    const channel = { volts: panel.addKnob(0), trigger: panel.addSwitch() };
    bay.addOutputs({
      [`seq${number}Out`]: channel.volts.signal,
      [`seq${number}TriggerOut`]: channel.trigger.signal,
    });
    return channel;
  });
}

export function wireDrums({ bay }) {
  const drumsOut = new Signal();
  drumsOut.finish(false);
  bay.addOutputs({ drumsOut });
  return drumsOut;
}
