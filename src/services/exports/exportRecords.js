import AsyncStorage from '@react-native-async-storage/async-storage';
import attempt from 'lodash/attempt.js';
import omit from 'lodash/omit.js';
import omitBy from 'lodash/omitBy.js';
import { createStore } from 'zustand/vanilla';
import { exportFormat } from '../../model/formats/exportFormat.js';
import { keysStartingWith } from '../rowKeys.js';

const PREFIX = 'export:';

const projectPrefix = (projectId) => `${PREFIX}${projectId}:`;
const keyOf = ({ projectId, id }) => projectPrefix(projectId) + id;
const projectIdIn = (key) => key.split(':')[1];

/** Every AudioExport, each in an AsyncStorage row. A row that cannot be read is left as it is. */
export function createExportRecords() {
  const store = createStore(() => ({ byId: {}, problemByProjectId: {} }));
  const byId = () => store.getState().byId;

  function save(record) {
    store.setState({ byId: { ...byId(), [record.id]: record } });
    return AsyncStorage.setItem(keyOf(record), exportFormat.write(record));
  }

  function noteProblem(projectId, { message }) {
    const { problemByProjectId } = store.getState();
    store.setState({ problemByProjectId: { ...problemByProjectId, [projectId]: message } });
  }

  return {
    store,
    save,
    noteProblem,
    get: (id) => byId()[id],
    all: () => Object.values(byId()),

    /** Does nothing if the export was deleted meanwhile. */
    async update(id, changes) {
      if (id in byId()) await save({ ...byId()[id], ...changes });
    },

    async remove(record) {
      store.setState({ byId: omit(byId(), record.id) });
      await AsyncStorage.removeItem(keyOf(record));
    },

    async removeAllOf(projectId) {
      store.setState({ byId: omitBy(byId(), { projectId }) });
      for (const key of await keysStartingWith(projectPrefix(projectId))) {
        await AsyncStorage.removeItem(key);
      }
    },

    async load() {
      const loaded = {};
      for (const [key, text] of await AsyncStorage.multiGet(await keysStartingWith(PREFIX))) {
        const record = attempt(exportFormat.read, text);
        if (record instanceof Error) noteProblem(projectIdIn(key), record);
        else loaded[record.id] = record;
      }
      store.setState({ byId: loaded });
    },
  };
}
