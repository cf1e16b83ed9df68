import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const COMMON = ['model', 'constants', 'utils'];

// What each folder of src/ may import, besides itself and the common folders.
const LAYERS = {
  screens: ['components', 'contexts'],
  components: [],
  contexts: [],
  services: ['audioPage/page.generated.js'],
  audioPage: ['engine'],
  engine: [],
  model: [],
  constants: [],
  utils: [],
};

const layerZones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, ...allowed, ...COMMON])],
  })),
  { target: './App.js', from: './src', except: ['screens', 'contexts', 'components'] },
  { target: './index.js', from: './src', except: ['services'] },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './backend'] },
  { target: './backend', from: ['./src', './dev', './test'] },
];

// Node and browsers have these, so they pass every test and then throw on a device.
const message = 'Hermes, which runs the app on a device, does not have this.';
const members = (object, properties) =>
  properties.map((property) => ({ object, property, message }));
const HERMES_LACKS = {
  globals: [
    'Atomics',
    'Buffer',
    'crypto',
    'document',
    'Float16Array',
    'localStorage',
    'SharedArrayBuffer',
    'Temporal',
    'WebAssembly',
    'Worker',
  ].map((name) => ({ name, message })),
  properties: [
    ...members(undefined, [
      'toSorted',
      'toBase64',
      'toHex',
      'transfer',
      'getOrInsert',
      'formatRange',
    ]),
    ...members('Array', ['fromAsync']),
    ...members('Intl', [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ]),
    ...members('Math', ['f16round', 'sumPrecise']),
    ...members('Uint8Array', ['fromBase64', 'fromHex']),
  ],
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.generated.js', 'test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'no-empty': 'error',
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['**/*.test.js'],
    rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['**/*.test.js', 'src/audioPage/**'],
    rules: {
      'no-restricted-globals': ['error', ...HERMES_LACKS.globals],
      'no-restricted-properties': ['error', ...HERMES_LACKS.properties],
    },
  },
  {
    // The same code must give the same samples live, in a bounce and in a test.
    files: [...COMMON, 'engine'].map((folder) => `src/${folder}/**`),
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo/*'] }],
      'no-restricted-globals': [
        'error',
        'window',
        'performance',
        'setTimeout',
        ...HERMES_LACKS.globals,
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random' },
        { object: 'Date', property: 'now' },
        ...HERMES_LACKS.properties,
      ],
    },
  },
  {
    files: ['{backend,dev,plugins,scripts,test}/**', '*.config.{js,cjs}', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
]);
