// npm run render -- job.json out.wav   renders a job (see renderJob/parseJob.js) with the app's engine
// npm run render -- --list             prints the sounds and songs that a job can name
import { closeSync, openSync, readFileSync, writeSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEditedJson } from '../src/model/programFile/editedJson.js';
import { BYTES_PER_FRAME, wavHeader } from '../src/utils/wav.js';
import { JobError } from './renderJob/checks.js';
import { parseJob, TEMPLATE_NAMES } from './renderJob/parseJob.js';
import { startJob } from './renderJob/startJob.js';

const USAGE = 'Usage: npm run render -- job.json out.wav, or npm run render -- --list';
const CHUNK_FRAMES = 16384;

// npm runs scripts in the project's root, and keeps the folder it was run from in INIT_CWD.
const fromUsersFolder = (path) => resolve(process.env.INIT_CWD ?? '.', path);

function readJson(path) {
  const bytes = readFileSync(path);
  try {
    return parseEditedJson(bytes);
  } catch ({ cause }) {
    throw new JobError(`${path} is not JSON: ${bytes.length > 0 ? cause.message : 'it is empty'}`);
  }
}

function writeWav(path, rendering) {
  const file = openSync(path, 'w');
  const pcm = new Int16Array(2 * CHUNK_FRAMES);
  writeSync(file, wavHeader(rendering.frames * BYTES_PER_FRAME));
  for (let frames = rendering.render(pcm); frames > 0; frames = rendering.render(pcm)) {
    writeSync(file, pcm, 0, frames * BYTES_PER_FRAME);
  }
  closeSync(file);
}

function run(args) {
  if (args.length === 1 && args[0] === '--list') {
    console.log(JSON.stringify(TEMPLATE_NAMES));
    return;
  }
  if (args.length !== 2) throw new JobError(USAGE);
  const [jobPath, wavPath] = args.map(fromUsersFolder);
  if (jobPath === wavPath) throw new JobError('The WAV file would overwrite the job');
  writeWav(wavPath, startJob(parseJob(readJson(jobPath))));
}

try {
  run(process.argv.slice(2));
} catch (error) {
  const isFileError = error.syscall !== undefined;
  if (!(error instanceof JobError) && !isFileError) throw error;
  console.error(error.message.replace(/\s+/g, ' '));
  process.exitCode = 1;
}
