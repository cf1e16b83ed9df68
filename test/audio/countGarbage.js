// Bounces a busy song with all three voices sounding and the scope on, and prints the bytes that
// a block allocates once the JIT has settled. Jest's sandbox changes what is allocated, so tests
// start this in a process of its own.
import { Session } from 'node:inspector/promises';
import { produce } from 'immer';
import sumBy from 'lodash/sumBy.js';
import { MIN_TEMPO } from '../../src/constants/studio.js';
import { BLOCK_FRAMES } from '../../src/engine/block.js';
import { Bounce } from '../../src/engine/Bounce.js';
import { BUSY_SONG } from './busySong.js';
import { SAMPLES } from './compose.js';

const WARM_UP_BLOCKS = 5000;
const COUNTED_BLOCKS = 2000;

const project = produce(BUSY_SONG, (draft) => {
  draft.arrangement.forEach((bar, index) => (bar.patternIndex = 1 + (index % 2)));
});
const samples = new Map(Object.entries(SAMPLES));
const bounce = new Bounce({ project, samples, kind: 'songBounce' });
bounce.engine.noteOn('keyboard', 60);
bounce.engine.noteOn('pad', 67);
bounce.engine.setProbe('signalOut');

const pcm = new Int16Array(2 * BLOCK_FRAMES);
function renderBlocks(count) {
  for (let block = 0; block < count; block++) bounce.render(pcm);
}

const bytesOf = ({ selfSize, children }) => selfSize + sumBy(children, bytesOf);
const renderingBytes = (call) =>
  call.callFrame.functionName === renderBlocks.name
    ? bytesOf(call)
    : sumBy(call.children, renderingBytes);

renderBlocks(WARM_UP_BLOCKS);
// Code that runs once a step is too cold for the JIT, and the interpreter boxes its numbers. At the
// slowest tempo that adds too little to hide an allocation in every block.
bounce.engine.setProject({ ...project, tempo: MIN_TEMPO });
renderBlocks(WARM_UP_BLOCKS);

const session = new Session();
session.connect();
await session.post('HeapProfiler.startSampling', {
  samplingInterval: 16,
  includeObjectsCollectedByMinorGC: true,
  includeObjectsCollectedByMajorGC: true,
});
renderBlocks(COUNTED_BLOCKS);
const { profile } = await session.post('HeapProfiler.stopSampling');
console.log(JSON.stringify({ bytesPerBlock: renderingBytes(profile.head) / COUNTED_BLOCKS }));
