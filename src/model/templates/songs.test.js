import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import { captureKit } from '../../../dev/renderJob/startJob.js';
import { peakDb, rmsDb } from '../../../test/audio/measure.js';
import { renderBounce } from '../../../test/audio/rig.js';
import { createIdCounter } from '../../../test/blankProject.js';
import { projectFormat } from '../formats/projectFormat.js';
import { allDrumParts, sampleFolder } from '../samples.js';
import { songLength } from '../songLength.js';
import { projectFromTemplate, SONG_TEMPLATES } from './songs.js';

const LIMITER_KNEE_DB = -2;

const build = (template) =>
  projectFromTemplate(template, {
    name: 'Mine',
    createId: createIdCounter(),
    now: '2027-01-01T12:00:00.000Z',
  });

test('there are songs in at least six genres', () => {
  expect(uniq(SONG_TEMPLATES.map(({ genre }) => genre)).length).toBeGreaterThanOrEqual(6);
});

describe.each(SONG_TEMPLATES)('$name', (template) => {
  const project = build(template);
  const patterns = project.patterns.filter(Boolean);

  test('is stored and read back unchanged', () => {
    expect(projectFormat.read(projectFormat.write(project))).toEqual(project);
  });

  test('has at least four patterns', () => {
    expect(patterns.length).toBeGreaterThanOrEqual(4);
  });

  test('is at least 16 bars long', () => {
    expect(songLength(project.arrangement)).toBeGreaterThanOrEqual(16);
  });

  test('plays every one of its patterns', () => {
    expect(difference(Object.keys(template.patterns), template.arrangement.flat())).toEqual([]);
  });

  test('has six recipes, for samples in the project’s own folder', () => {
    const inFolder = expect.stringContaining(sampleFolder(project.id));

    expect(Object.keys(project.recipes)).toEqual(Array(6).fill(inFolder));
  });

  test('plays every one of its recipes', () => {
    const played = allDrumParts(project).filter(({ steps }) => steps.includes(true));

    expect(new Set(played.map(({ sampleUri }) => sampleUri))).toEqual(
      new Set(Object.keys(project.recipes))
    );
  });

  test('never gives two channels one destination', () => {
    const isDoubled = ({ channels }) =>
      uniq(channels.map(({ destination }) => destination)).length < channels.length;

    expect(patterns.filter(isDoubled)).toEqual([]);
  });

  test('has patterns that play at a healthy level, under the limiter', () => {
    const eachOnce = build({ ...template, arrangement: Object.keys(template.patterns) });

    const { left, right } = renderBounce(eachOnce, { samples: captureKit(eachOnce) });

    expect(rmsDb(left)).toBeGreaterThan(-22);
    expect(Math.max(peakDb(left), peakDb(right))).toBeLessThan(LIMITER_KNEE_DB);
  });
});
