import { STEP_RANGES } from '../../model/destinations.js';
import { NO_CHANNEL } from '../sequencing/routing.js';
import { Layer } from './Layer.js';

/** The layer that the sequencer's notes, volume and pan drive. */
export class SequencedLayer extends Layer {
  /** It never sleeps between a pattern's notes, or its LFO would stand still in every rest. */
  get isAwake() {
    return super.isAwake || (this.gate.isFree && this.settings.routing.hasNotes);
  }

  follow(routing, knobs) {
    const { noteChannel, volumeChannel, panChannel } = routing;
    if (noteChannel !== this.settings.routing.noteChannel) this.noteOff();
    super.follow(routing, knobs);
    this.placement.moveTo(
      volumeChannel === NO_CHANNEL ? 1 : STEP_RANGES.volume.toValue(knobs[volumeChannel]),
      panChannel === NO_CHANNEL ? 0 : STEP_RANGES.pan.toValue(knobs[panChannel])
    );
  }
}
