// The services with no screen, for tests of storing, exporting and publishing.
import { createFakeSoundService } from '../../dev/FakeSoundService.js';
import { createServices } from '../../src/services/createServices.js';
import { blankProject } from '../blankProject.js';
import { createTestParts } from './testParts.js';

export const PROJECT = blankProject();

export async function startServices(parts = createTestParts()) {
  const services = createServices(parts);
  const { mixdowns } = services;
  await mixdowns.whenLoaded();
  return {
    ...services,
    parts,
    fake: parts.sound.fake,
    exportedFiles: () => parts.files.list(`projects/${PROJECT.id}/exports`),
    bounce: (request) =>
      mixdowns.bouncer.bounce({ project: PROJECT, kind: 'patternBounce', ...request }),
    /** The next launch after a kill: what was stored is there, and nothing got to finish. */
    relaunch: () => startServices({ ...parts, sound: createFakeSoundService() }),
  };
}

/** Lets every promise that waits only on memory settle. */
export const settle = () => new Promise((resolve) => setTimeout(resolve));
