import { createFakeSoundService } from '../../dev/FakeSoundService.js';
import { createKeyValueFiles } from '../../dev/standIns/keyValueFiles.js';

const PLENTY_OF_BYTES = 10e9;

const BASE64 = {
  encode: (bytes) => Buffer.from(bytes).toString('base64'),
  decode: (text) => new Uint8Array(Buffer.from(text, 'base64')),
};

function createMemoryFiles() {
  const entries = new Map();
  const store = {
    get: (key) => entries.get(key),
    setMany: (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    del: (key) => entries.delete(key),
    keys: () => [...entries.keys()],
  };
  return {
    ...createKeyValueFiles(store, BASE64),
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
