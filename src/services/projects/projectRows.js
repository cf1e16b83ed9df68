// Each project is one AsyncStorage row, with a small summary row beside it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import attempt from 'lodash/attempt.js';
import { projectFormat, summaryFormat } from '../../model/formats/projectFormat.js';
import { nameIn } from '../../model/formats/storedFormat.js';
import { songLength } from '../../model/songLength.js';
import { keysStartingWith } from '../rowKeys.js';

const PROJECT_PREFIX = 'project:';

const projectKey = (id) => `${PROJECT_PREFIX}${id}`;
const summaryKey = (id) => `projectSummary:${id}`;

export function summarize({ id, name, updatedAt, tempo, program, arrangement }) {
  return { id, name, updatedAt, tempo, soundName: program.name, bars: songLength(arrangement) };
}

/** The platform replaces a row whole or not at all, so a failed write leaves the last good one. */
export function writeProject(project) {
  return AsyncStorage.multiSet([
    [projectKey(project.id), projectFormat.write(project)],
    [summaryKey(project.id), summaryFormat.write(summarize(project))],
  ]);
}

export async function readProject(id) {
  return projectFormat.read(await AsyncStorage.getItem(projectKey(id)));
}

export function removeProject(id) {
  return AsyncStorage.multiRemove([projectKey(id), summaryKey(id)]);
}

async function summarizeFromProjectRow(id) {
  const text = await AsyncStorage.getItem(projectKey(id));
  const project = attempt(projectFormat.read, text);
  if (!(project instanceof Error)) return summarize(project);
  return { id, name: nameIn(text) ?? 'Unnamed project', problem: project.reason };
}

/** One for each project. One that cannot be read has only `id`, `name` and `problem`. */
export async function readSummaries() {
  const keys = await keysStartingWith(PROJECT_PREFIX);
  const ids = keys.map((key) => key.slice(PROJECT_PREFIX.length));
  const texts = new Map(await AsyncStorage.multiGet(ids.map(summaryKey)));
  const summaries = ids.map((id) => {
    const summary = attempt(summaryFormat.read, texts.get(summaryKey(id)));
    return summary instanceof Error ? summarizeFromProjectRow(id) : summary;
  });
  return Promise.all(summaries);
}
