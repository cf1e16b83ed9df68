// Hears what the audio page sends to the speakers. Times are counted on the audio clock, so a busy
// machine makes a test slower and never drops a sample.

/** Call before the page loads. It notes, for the functions below, what feeds the speakers. */
export function tapAudio(page) {
  return page.addInitScript(() => {
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (target, ...rest) {
      if (target instanceof AudioDestinationNode) top.speakerFeed = { node: this, frame: window };
      return connect.call(this, target, ...rest);
    };
  });
}

export function waitForSound(page) {
  const isClockMoving = () => {
    const context = window.speakerFeed?.node.context;
    return context?.state === 'running' && context.currentTime > 0;
  };
  return page.waitForFunction(isClockMoving, null, { polling: 50 });
}

// Runs in the browser.
async function connectEar() {
  const { node, frame } = window.speakerFeed;
  const name = `ear-${crypto.randomUUID()}`;
  const source = `registerProcessor('${name}', class extends AudioWorkletProcessor {
    process([channels]) {
      if (channels.length > 0) this.port.postMessage(channels);
      return true;
    }
  })`;
  const url = frame.URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
  await node.context.audioWorklet.addModule(url);
  const ear = new frame.AudioWorkletNode(node.context, name, { numberOfOutputs: 0 });
  const blocks = [];
  const nextBlock = () =>
    new Promise((resolve) => ear.port.addEventListener('message', resolve, { once: true }));
  ear.port.onmessage = ({ data }) => blocks.push(data);
  node.connect(ear);
  await nextBlock();

  return async (moreSeconds) => {
    const { sampleRate } = node.context;
    const blockFrames = blocks[0][0].length;
    const blockCount = blocks.length + Math.ceil((moreSeconds * sampleRate) / blockFrames);
    while (blocks.length < blockCount) await nextBlock();
    node.disconnect(ear);
    const [left, right] = [0, 1].map((side) => {
      const samples = new Float32Array(blocks.length * blockFrames);
      blocks.forEach((channels, index) => samples.set(channels[side], index * blockFrames));
      return samples;
    });
    return { left, right, rate: sampleRate };
  };
}

/** Resolves once it hears. `stop(moreSeconds)` hears that much more, and gives all that it heard. */
export async function startListening(page) {
  await waitForSound(page);
  const finish = await page.evaluateHandle(connectEar);
  return {
    stop: (moreSeconds = 0) => finish.evaluate((run, seconds) => run(seconds), moreSeconds),
  };
}

/** The next `seconds` of sound, as `{ left, right, rate }`. */
export async function listen(page, seconds) {
  const { stop } = await startListening(page);
  return stop(seconds);
}

/** For expect.poll: listens for a moment, and gives `measure(samples, rate)`. */
export const heard = (page, measure) => async () => {
  const { left, rate } = await listen(page, 0.4);
  return measure(left, rate);
};
