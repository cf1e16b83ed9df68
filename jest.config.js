const NEEDS_REACT_NATIVE = '{src/components,src/contexts,src/screens,src/services,test/app}';

const PUBLISHED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'immer',
  'react-error-boundary',
  'sonner-native',
  'standard-navigation',
];

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/${NEEDS_REACT_NATIVE}/**/*.test.js`],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/nativeLibraries.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${PUBLISHED_AS_SOURCE.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  testTimeout: 60000,
  // Each screen test file loads the whole app, and a process that runs them all passes 2 GB.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev}/**/*.test.js', `!**/${NEEDS_REACT_NATIVE}/**`],
      // Looking Math up through Jest's sandbox makes rendering audio many times slower.
      sandboxInjectedGlobals: ['Math'],
    },
    onPlatform('ios'),
    onPlatform('android'),
  ],
};
