import { sliceLoops } from './loops.js';
import { Rack } from './Rack.js';
import { Signal } from './Signal.js';

/** A rack of modules that read all their inputs and log each render. */
function createLoggingRack() {
  const rack = new Rack();
  const log = [];
  const add = (name, ...inputs) => {
    const render = (frames) => {
      inputs.forEach((input) => input.read());
      log.push(`${name} ${frames}`);
    };
    return rack.add({ inputs, outputs: { signal: new Signal() }, render }).signal;
  };
  rack.block.moveTo(0, 16);
  return { rack, log, add };
}

test('a module runs once a block, before those that read it', () => {
  const { log, add } = createLoggingRack();
  const source = add('source');
  add('mixer', add('left', source), add('right', source)).read();
  expect(log).toEqual(['source 16', 'left 16', 'right 16', 'mixer 16']);
});

test('a module that nothing reads is not run', () => {
  const { log, add } = createLoggingRack();
  add('unused');
  add('used').read();
  expect(log).toEqual(['used 16']);
});

test('a module behind a level knob at zero is not run', () => {
  const { log, add } = createLoggingRack();
  add('muted').unlessMutedBy(Signal.constant(0)).read();
  expect(log).toEqual([]);
});

test('only the modules that hear a loop render in slices', () => {
  const { rack, log, add } = createLoggingRack();
  const delayed = add('delayed');
  const mixer = add('mixer', add('source'), delayed);
  delayed.slot.isDelayed = true;
  sliceLoops(rack);
  for (const start of [0, 8]) {
    rack.slice.moveTo(start, 8);
    mixer.read();
  }
  expect(log).toEqual(['source 16', 'delayed 8', 'mixer 8', 'delayed 8', 'mixer 8']);
});
