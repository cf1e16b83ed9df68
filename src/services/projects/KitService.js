import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import { createStore } from 'zustand/vanilla';
import { WAV_HEADER_BYTES } from '../../utils/wav.js';

/** Keeps the engine's samples in step with the open project, and knows which are missing. */
export function createKitService({ files, sound }) {
  const status = createStore(() => ({ missingUris: [] }));
  const wantedBy = { project: [], bounce: [] };
  let loadedUris = [];
  let lastChange = Promise.resolve();

  function setMissing(sampleUri, isMissing) {
    const others = status.getState().missingUris.filter((other) => other !== sampleUri);
    status.setState({ missingUris: isMissing ? [...others, sampleUri] : others });
  }

  async function readSample(sampleUri) {
    const holdsSound = (await files.size(sampleUri)) > WAV_HEADER_BYTES;
    return holdsSound ? files.readBase64(sampleUri) : null;
  }

  async function load(sampleUri) {
    // To the musician, a file that cannot be read is as missing as one that is gone.
    const wavBase64 = await readSample(sampleUri).catch(() => null);
    sound.setSample(sampleUri, wavBase64);
    setMissing(sampleUri, wavBase64 === null);
  }

  function want(user, sampleUris) {
    wantedBy[user] = [...sampleUris];
    const wantedUris = union(wantedBy.project, wantedBy.bounce);
    const added = difference(wantedUris, loadedUris);
    const dropped = difference(loadedUris, wantedUris);
    if (added.length === 0 && dropped.length === 0) return;
    loadedUris = wantedUris;
    lastChange = lastChange.then(() => {
      for (const sampleUri of dropped) sound.setSample(sampleUri, null);
      return Promise.all(added.map(load));
    });
  }

  return {
    status,

    /** Resolves when the engine has been sent every sample that exists. */
    whenLoaded: () => lastChange,

    setSamples: (sampleUris) => want('project', sampleUris),

    /** These stay in the engine even if their project is closed before its bounce starts. */
    setBounceSamples: (sampleUris) => want('bounce', sampleUris),
  };
}
