// Bounces a busy song with all three voices sounding and the scope on, and prints the bytes that
// a step, a block, a report to the screens and a change of cables allocate once the JIT has settled.
// Jest's sandbox changes what is allocated, so tests start this in a process of its own.
import { Session } from 'node:inspector/promises';
import { produce } from 'immer';
import sumBy from 'lodash/sumBy.js';
import { FeedReporter } from '../../src/audioPage/FeedReporter.js';
import { FILE_SAMPLE_RATE, MIN_TEMPO } from '../../src/constants/studio.js';
import { BLOCK_FRAMES } from '../../src/engine/block.js';
import { Bounce } from '../../src/engine/Bounce.js';
import { framesPerStep } from '../../src/engine/sequencing/StepClock.js';
import { BUSY_SONG } from './busySong.js';
import { SAMPLES } from './compose.js';

const WARM_UP_BLOCKS = 5000;
const COUNTED_BLOCKS = 2000;
const CABLE_CHANGES = 5000;
// As many as are sent during the warm-up blocks.
const REPORTS = 400;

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

const SEQUENCER_CABLES = [[{ fromJack: 'seq2Out', toJack: 'audioIn' }], []];
function changeCables(count) {
  const { voice } = bounce.engine.ensemble.pad;
  for (let change = 0; change < count; change++) {
    voice.setCables(project.program.cables, SEQUENCER_CABLES[change % 2]);
  }
}

// A real port copies each report, which is the browser's work and is not counted.
const reporter = new FeedReporter(bounce.engine, FILE_SAMPLE_RATE, { postMessage() {} });
reporter.setWatched(['position', 'meter', 'lights', 'scope']);
function sendReports(count) {
  for (let report = 0; report < count; report++) reporter.advance(FILE_SAMPLE_RATE);
}

const bytesOf = ({ selfSize, children }) => selfSize + sumBy(children, bytesOf);

async function bytesEach(work, count) {
  const bytesInWork = (call) =>
    call.callFrame.functionName === work.name ? bytesOf(call) : sumBy(call.children, bytesInWork);
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.startSampling', {
    samplingInterval: 16,
    includeObjectsCollectedByMinorGC: true,
    includeObjectsCollectedByMajorGC: true,
  });
  work(count);
  const { profile } = await session.post('HeapProfiler.stopSampling');
  return bytesInWork(profile.head) / count;
}

renderBlocks(WARM_UP_BLOCKS);
const blocksPerStep = framesPerStep(project.tempo, FILE_SAMPLE_RATE) / BLOCK_FRAMES;
const bytesPerStep = blocksPerStep * (await bytesEach(renderBlocks, COUNTED_BLOCKS));

// Code that runs once a step is too cold for the JIT, and the interpreter boxes its numbers. At the
// slowest tempo that adds too little to hide an allocation in every block.
bounce.engine.setProject({ ...project, tempo: MIN_TEMPO });
renderBlocks(WARM_UP_BLOCKS);

const bytesPerBlock = await bytesEach(renderBlocks, COUNTED_BLOCKS);
changeCables(CABLE_CHANGES);
const bytesPerCableChange = await bytesEach(changeCables, CABLE_CHANGES);
sendReports(REPORTS);
const bytesPerReport = await bytesEach(sendReports, REPORTS);
console.log(JSON.stringify({ bytesPerStep, bytesPerBlock, bytesPerCableChange, bytesPerReport }));
