import { Signal } from '../patching/Signal.js';
import { HIGH_VOLTS } from '../volts.js';

/** A contact that pulls a trigger jack down to 0 V while it is closed. */
export class TriggerSwitch {
  inputs = {};
  outputs = { signal: Signal.constant(HIGH_VOLTS) };
  isClosed = false;
  hasOpened = false;

  set(isClosed) {
    if (isClosed === this.isClosed) return;
    this.isClosed = isClosed;
    if (!isClosed) this.hasOpened = true;
    this.outputs.signal.isResting = false;
  }

  forgetOpening() {
    this.hasOpened = false;
  }

  render() {
    const { signal } = this.outputs;
    signal.values[0] = this.isClosed ? 0 : HIGH_VOLTS;
    signal.finish(true);
    // Opened and closed again between two blocks: it stays open for a frame, so that it fires anew.
    if (this.isClosed && this.hasOpened) {
      signal.values[0] = HIGH_VOLTS;
      signal.finish(false);
    }
    signal.isResting = signal.isSteady;
    this.hasOpened = false;
  }
}
