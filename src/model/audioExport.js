import { MAX_SONG_BYTES } from '../constants/mixdownLimits.js';
import { formatSize } from '../utils/fileFacts.js';
import { unusedName } from './names.js';
import { projectFolder } from './samples.js';
import { songLength } from './songLength.js';

const BEATS_PER_BAR = 4;

/** The record of a file that is about to be written. `takenNames` are the project's other exports. */
export function createAudioExport({ id, project, kind, takenNames, now }) {
  const suffix = {
    songBounce: '',
    patternBounce: ` - pattern ${project.currentPattern} loop`,
    liveRecording: ' - live take',
  }[kind];
  return {
    id,
    projectId: project.id,
    kind,
    name: unusedName(project.name, takenNames, suffix),
    fileUri: `${projectFolder(project.id)}/exports/${id}.wav`,
    isFinished: false,
    durationSec: 0,
    sizeBytes: 0,
    createdAt: now,
    songDetails: { title: project.name, description: '', visibility: 'private' },
    publishedDetails: null,
    publishState: 'none',
    remoteUrl: null,
    errorMessage: null,
  };
}

/** How long a bounce is without its tail. An empty song has no bars. */
export function bounceLength(project, kind) {
  const bars = kind === 'songBounce' ? songLength(project.arrangement) : 1;
  return { bars, seconds: (bars * BEATS_PER_BAR * 60) / project.tempo };
}

/** Why the platform would refuse this file, or null. */
export function sizeRefusal({ sizeBytes }) {
  if (sizeBytes <= MAX_SONG_BYTES) return null;
  const limit = formatSize(MAX_SONG_BYTES);
  return `A song can be up to ${limit}, and this one is larger. You can still save it to Files.`;
}

export const whereToFind = ({ name }) => `Find “${name}” under Export.`;

/** Someone who meant to make a song private must learn that it is still public. */
export function uploadFailure({ errorMessage, publishedDetails }) {
  if (!publishedDetails) return errorMessage;
  const { title, visibility } = publishedDetails;
  return `“${title.trim()}” is still online and ${visibility}. ${errorMessage}`;
}
