import { randomUUID as createId } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { createMixdownService } from './exports/MixdownService.js';
import { createProgramService } from './programs/ProgramService.js';
import { createKitService } from './projects/KitService.js';
import { createProjectService } from './projects/ProjectService.js';
import { createSampleService } from './projects/SampleService.js';
import { createPublishingService } from './publishing/PublishingService.js';
import { createSettingsService } from './SettingsService.js';

/** Builds and starts everything that the screens use, from a device's parts or their stand-ins. */
export function createServices(parts) {
  const { sound, files, backButton } = parts;
  const settings = createSettingsService();
  const samples = createSampleService({ files, sound, createId });
  const kit = createKitService({ files, sound });
  const mixdowns = createMixdownService({ ...parts, kit, createId });
  const publishing = createPublishingService({ ...parts, records: mixdowns.records });
  const projects = createProjectService({ files, samples, mixdowns, createId });
  const programs = createProgramService({ ...parts, createId });
  const haptics = { tap: () => impactAsync(ImpactFeedbackStyle.Light) };

  parts.lockLandscape();
  projects.loadList();
  settings.subscribe(({ largeBuffer }) => sound.setLargeBuffer(largeBuffer));

  return {
    sound,
    settings,
    samples,
    kit,
    projects,
    programs,
    mixdowns,
    publishing,
    haptics,
    backButton,
    createId,
  };
}
