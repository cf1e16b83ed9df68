import { Signal } from '../patching/Signal.js';

/** An oscillator's wave switch. It fades from wave to wave, and reads only those that sound. */
export class WaveSelector {
  outputs = { wave: new Signal(2) };
  blend = this.outputs.wave.values;

  /** `waves` holds a signal for each of the control's choices. */
  constructor(panel, waves, controlId) {
    this.inputs = waves;
    this.choices = Object.entries(waves).map(([name, wave]) => ({
      wave,
      level: panel.smoothed(controlId, (chosen) => (chosen === name ? 1 : 0)),
    }));
  }

  render(frames) {
    const { choices } = this;
    for (let at = 0; at < choices.length; at++) {
      const { wave, level } = choices[at];
      if (level.isSteady && level.values[0] === 1) {
        this.outputs.wave.passOn(wave);
        return;
      }
    }
    this.blend.fill(0);
    for (let at = 0; at < choices.length; at++) this.addToBlend(choices[at], frames);
    this.outputs.wave.values = this.blend;
    this.outputs.wave.finish(false);
  }

  addToBlend({ wave, level }, frames) {
    const volts = wave.unlessMutedBy(level).read();
    const levels = level.read();
    for (let at = 0; at < 2 * frames; at++) this.blend[at] += levels[at >> 1] * volts[at];
  }
}
