// Plays the project on standard input as the audio thread would, and prints the bytes that it
// allocates once the JIT has settled. garbage.js starts it, with the flags that it needs.
import { json } from 'node:stream/consumers';
import { getHeapSpaceStatistics, setFlagsFromString } from 'node:v8';
import { startLiveSong } from './liveSong.js';

const youngBytes = () =>
  getHeapSpaceStatistics().find((space) => space.space_name === 'new_space').space_used_size;

function growthDuring(work) {
  globalThis.gc({ type: 'minor' });
  const before = youngBytes();
  work();
  return youngBytes() - before;
}

const { project, leadInSeconds, seconds } = await json(process.stdin);
const play = startLiveSong(project);
const playFor = (length) => growthDuring(() => play(length));

playFor(leadInSeconds);
// The compilers allocate too, so they stop here. Whatever they have not reached stays slow code.
setFlagsFromString('--no-sparkplug --no-turbofan');
const bytesOfCounting = playFor(0);
console.log(playFor(seconds) - bytesOfCounting);
