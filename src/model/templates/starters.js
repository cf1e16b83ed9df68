import { editedPattern } from '../pattern.js';
import { createProject } from '../project.js';
import { songLength } from '../songLength.js';
import { projectFromTemplate, SONG_TEMPLATES } from './songs.js';

const BLANK = {
  title: 'Blank project',
  projectName: 'Untitled',
  genre: 'Your own',
  description: 'One plain saw, an empty patch panel and no steps yet.',
  build: createProject,
};

const starterOf = (template) => ({
  title: template.name,
  projectName: template.name,
  genre: template.genre,
  description: template.description,
  build: (identity) => projectFromTemplate(template, identity),
});

/** The ways to start a project, each with the tempo, length and first pattern that it gives. */
export function listStarters() {
  return [BLANK, ...SONG_TEMPLATES.map(starterOf)].map((starter) => {
    const preview = starter.build({ name: starter.title, createId: () => 'preview', now: null });
    const bars = songLength(preview.arrangement);
    return { ...starter, tempo: preview.tempo, bars, pattern: editedPattern(preview) };
  });
}
