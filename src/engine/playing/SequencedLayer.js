import { CENTRE } from '../mixing/pan.js';
import { NO_CHANNEL } from '../sequencing/routing.js';
import { Layer } from './Layer.js';

/** The layer that the sequencer's notes, volume and pan drive. */
export class SequencedLayer extends Layer {
  /** It never sleeps between a pattern's notes, or its LFO would stand still in every rest. */
  get isAwake() {
    return super.isAwake || (this.gate.isFree && this.settings.routing.hasNotes);
  }

  follow(routing, steps) {
    const { noteChannel, volumeChannel, panChannel } = routing;
    if (noteChannel !== this.settings.routing.noteChannel) this.noteOff();
    super.follow(routing, steps);
    const { knobs } = this.settings;
    this.placement.moveTo(
      volumeChannel === NO_CHANNEL ? 1 : knobs[volumeChannel].value,
      panChannel === NO_CHANNEL ? CENTRE : knobs[panChannel].value
    );
  }
}
