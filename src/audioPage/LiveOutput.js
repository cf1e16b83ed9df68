import { FILE_SAMPLE_RATE } from '../constants/studio.js';

/** The audio context and the worklet in it. It can be opened again, with a new engine. */
export class LiveOutput {
  #workletUrl;
  #tellApp;
  #context = null;
  #node = null;
  #backlog = [];
  #isAsleep = false;

  constructor(workletUrl, tellApp) {
    this.#workletUrl = workletUrl;
    this.#tellApp = tellApp;
  }

  async open(hasLargeBuffer) {
    this.#close();
    let context = null;
    try {
      // The web view resamples for other hardware, so a recording is always at the files' rate.
      context = this.#context = new AudioContext({
        sampleRate: FILE_SAMPLE_RATE,
        latencyHint: hasLargeBuffer ? 'playback' : 'interactive',
      });
      context.onstatechange = () =>
        this.#tellApp({ type: 'outputState', isInterrupted: context.state === 'interrupted' });
      await context.audioWorklet.addModule(this.#workletUrl);
      if (context === this.#context) this.#connectWorklet(context);
    } catch (error) {
      if (context === this.#context) this.#fail(error.message);
    }
  }

  post(message) {
    if (this.#node) this.#node.port.postMessage(message);
    else if (this.#context) this.#backlog.push(message);
    if (this.#context?.state === 'suspended') this.reclaim();
  }

  /** Asks for the output back, even from whoever interrupted it. */
  reclaim() {
    // Not awaited, because a refused resume() never settles. The app notices a clock that stands.
    if (this.#node && !this.#isAsleep && this.#context.state !== 'running') this.#context.resume();
  }

  setAsleep(isAsleep) {
    this.#isAsleep = isAsleep;
    if (isAsleep) this.#context?.suspend();
    else this.reclaim();
  }

  #connectWorklet(context) {
    const node = new AudioWorkletNode(context, 'engine', {
      numberOfInputs: 0,
      outputChannelCount: [2],
    });
    node.port.onmessage = ({ data }) => {
      if (data.type === 'engineError') this.#fail(data.reason);
      else this.#tellApp(withOutputFacts(data, context));
    };
    node.onprocessorerror = () => this.#fail('The sound engine met an error');
    node.connect(context.destination);
    this.#node = node;
    for (const message of this.#backlog.splice(0)) this.post(message);
  }

  #fail(reason) {
    this.#close();
    this.#tellApp({ type: 'outputFailed', reason });
  }

  #close() {
    if (this.#node) this.#node.port.onmessage = null;
    this.#context?.close();
    this.#context = null;
    this.#node = null;
    this.#backlog = [];
  }
}

function withOutputFacts(message, context) {
  if (message.type !== 'heartbeat') return message;
  // Older versions of WebKit have no outputLatency.
  const outputLatencySeconds = context.baseLatency + (context.outputLatency ?? 0);
  return { ...message, sampleRate: context.sampleRate, outputLatencySeconds };
}
