import AsyncStorage from '@react-native-async-storage/async-storage';
import attempt from 'lodash/attempt.js';
import omit from 'lodash/omit.js';
import { createStore } from 'zustand/vanilla';
import { exportFormat } from '../../model/formats/exportFormat.js';

const PREFIX = 'export:';

const projectPrefix = (projectId) => `${PREFIX}${projectId}:`;
const keyOf = ({ projectId, id }) => projectPrefix(projectId) + id;
const projectIdIn = (key) => key.split(':')[1];

const keysStartingWith = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Every AudioExport, each in an AsyncStorage row. A row that cannot be read is left as it is. */
export function createExportRecords() {
  const store = createStore(() => ({ byId: {}, problemByProjectId: {} }));
  const byId = () => store.getState().byId;

  function save(record) {
    store.setState({ byId: { ...byId(), [record.id]: record } });
    return AsyncStorage.setItem(keyOf(record), exportFormat.write(record));
  }

  return {
    store,
    save,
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
      const kept = Object.entries(byId()).filter(([, record]) => record.projectId !== projectId);
      store.setState({ byId: Object.fromEntries(kept) });
      for (const key of await keysStartingWith(projectPrefix(projectId))) {
        await AsyncStorage.removeItem(key);
      }
    },

    async load() {
      const loaded = { byId: {}, problemByProjectId: {} };
      for (const [key, text] of await AsyncStorage.multiGet(await keysStartingWith(PREFIX))) {
        const record = attempt(exportFormat.read, text);
        if (record instanceof Error) loaded.problemByProjectId[projectIdIn(key)] = record.message;
        else loaded.byId[record.id] = record;
      }
      store.setState(loaded);
    },
  };
}
