import { createFakeSoundService } from '../../dev/FakeSoundService.js';
import { createKeyValueFiles } from '../../dev/standIns/keyValueFiles.js';

const PLENTY_OF_BYTES = 10e9;

function createMemoryFiles() {
  const entries = new Map();
  return {
    ...createKeyValueFiles({
      get: (key) => entries.get(key),
      set: (key, value) => entries.set(key, value),
      del: (key) => entries.delete(key),
      keys: () => [...entries.keys()],
    }),
    freeBytes: async () => PLENTY_OF_BYTES,
    uriOf: async (path) => `memory://${path}`,
  };
}

function createMemorySecureStore() {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
}

/** A device's parts, kept in memory, with the fake sound service. */
export function createTestParts(overrides = {}) {
  return {
    sound: createFakeSoundService(),
    files: createMemoryFiles(),
    handover: { saveToFiles: jest.fn(async () => 'saved'), pickFile: jest.fn(async () => null) },
    secureStore: createMemorySecureStore(),
    backButton: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
    lockLandscape: jest.fn(),
    platformUrl: undefined,
    ...overrides,
  };
}
