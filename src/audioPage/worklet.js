import { Engine } from '../engine/Engine.js';
import { warmUp } from '../engine/warmUp.js';
import { LiveSession } from './LiveSession.js';

// Until the JIT has compiled them, the first blocks take several times their budget.
warmUp(sampleRate);

function createLiveEngine() {
  const engine = new Engine(sampleRate);
  engine.buildEveryEffect();
  return engine;
}

class EngineProcessor extends AudioWorkletProcessor {
  #session = new LiveSession(createLiveEngine(), sampleRate, this.port);

  constructor() {
    super();
    this.port.onmessage = ({ data }) => this.#session.receive(data);
  }

  process(inputs, outputs) {
    this.#session.render(outputs[0][0], outputs[0][1]);
    return true;
  }
}

registerProcessor('engine', EngineProcessor);
