// An exported program: a zip of program.json and preview.wav.
import JSZip from 'jszip';
import { MEGABYTE } from '../../constants/mixdownLimits.js';
import { formatSize } from '../../utils/fileFacts.js';
import { readProgramJson, writeProgramJson } from './programJson.js';
import { plainForm } from './typedValues.js';

const PROGRAM_NAME = 'program.json';
const PREVIEW_NAME = 'preview.wav';
const MAX_ARCHIVE_BYTES = 2 * MEGABYTE;
const MAX_JSON_BYTES = 50_000;
const MAX_ENTRIES = 50;

/** Gives the zip in base64. A program that makes no sound has a `previewBase64` of null. */
export function packProgram(program, previewBase64) {
  const zip = new JSZip().file(PROGRAM_NAME, writeProgramJson(program));
  if (previewBase64 !== null) zip.file(PREVIEW_NAME, previewBase64, { base64: true });
  // Audio barely shrinks, and compressing it on an interpreter would take seconds.
  return zip.generateAsync({ type: 'base64', compression: 'STORE' });
}

function failAsDamaged(cause) {
  throw new Error('The zip file is damaged, or locked with a password.', { cause });
}

function readJson(bytes) {
  if (bytes.length > MAX_JSON_BYTES) {
    throw new Error(`Its program.json is larger than ${formatSize(MAX_JSON_BYTES)}.`);
  }
  return readProgramJson(bytes);
}

/** Counts what an entry really unpacks to, whatever its header says, and stops past `mostBytes`. */
function measureEntry(entry, mostBytes) {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    let bytes = 0;
    stream.on('data', (chunk) => {
      bytes += chunk.length;
      if (bytes <= mostBytes) return;
      stream.pause();
      resolve(bytes);
    });
    stream.on('end', () => resolve(bytes));
    stream.on('error', reject).resume();
  });
}

async function checkUnpackedSize(entries) {
  if (entries.length > MAX_ENTRIES) throw new Error(`It holds more than ${MAX_ENTRIES} files.`);
  let bytesLeft = MAX_ARCHIVE_BYTES;
  for (const entry of entries) {
    bytesLeft -= await measureEntry(entry, bytesLeft).catch(failAsDamaged);
    if (bytesLeft < 0) throw new Error(`It unpacks to more than ${formatSize(MAX_ARCHIVE_BYTES)}.`);
  }
}

// It may be in any folder. macOS adds a "._program.json" of its own, which does not match.
function findProgramPath(entries) {
  const paths = entries
    .map(({ name }) => name)
    .filter((path) => plainForm(path.split(/[/\\]/).pop()) === PROGRAM_NAME);
  if (paths.length === 0) throw new Error('It is not a Jackfield program: it has no program.json.');
  if (paths.length > 1) throw new Error('It has more than one program.json. Zip one at a time.');
  return paths[0];
}

async function unzipJson(bytes) {
  const zip = await JSZip.loadAsync(bytes).catch(failAsDamaged);
  const entries = zip.filter((_, entry) => !entry.dir);
  const path = findProgramPath(entries);
  await checkUnpackedSize(entries);
  // Verifying the checksums unpacks everything, so it waits until the size is known.
  const verified = await JSZip.loadAsync(bytes, { checkCRC32: true }).catch(failAsDamaged);
  return verified.file(path).async('uint8array');
}

// A byte order mark or a blank line may come first.
const opensWithBrace = (bytes) => bytes.subarray(0, 8).includes('{'.charCodeAt(0));

/** The program in a picked zip, or in its program.json alone. Throws with what is wrong. */
export async function unpackProgram({ name, size, readBytes }) {
  if (size > MAX_ARCHIVE_BYTES) {
    const limit = formatSize(MAX_ARCHIVE_BYTES);
    throw new Error(`It is ${formatSize(size)}, and a program file is under ${limit}.`);
  }
  const bytes = await readBytes();
  if (bytes.length === 0) throw new Error('The file is empty.');
  const isZip = String.fromCharCode(bytes[0], bytes[1]) === 'PK';
  if (isZip) return readJson(await unzipJson(bytes));
  // Android's picker may give a number for a name.
  if (opensWithBrace(bytes) || plainForm(name).endsWith('.json')) return readJson(bytes);
  throw new Error('It is not a Jackfield program, which is a zip file.');
}
