import { access, constants, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../errors.js';
import { isSongId } from '../inputs.js';

const INCOMING = '.incoming';

const isIncoming = (name) => name.endsWith(INCOMING) && isSongId(path.basename(name, INCOMING));

export const audioFileName = (songId) => `${songId}.wav`;

/** The folder of audio files, cleared of uploads that a crash cut short. */
export async function openMediaFolder(folder) {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
    for (const name of (await readdir(folder)).filter(isIncoming))
      await rm(path.join(folder, name));
  } catch (error) {
    throw new StartupError(`Cannot write to MEDIA_DIR: ${error.message}.`);
  }

  const incomingPath = (songId) => path.join(folder, songId + INCOMING);
  const audioPath = (songId) => path.join(folder, audioFileName(songId));
  return {
    folder,
    incomingPath,
    keepIncoming: (songId) => rename(incomingPath(songId), audioPath(songId)),
    discardIncoming: (songId) => rm(incomingPath(songId), { force: true }),
    remove: (songId) => rm(audioPath(songId), { force: true }),
  };
}
