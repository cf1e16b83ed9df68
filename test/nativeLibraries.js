// The native libraries' own Jest doubles, for every test that runs under a platform preset.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-audio', () => jest.requireActual('./sound/expoAudioDouble.js'));
// Jest has no XMLHttpRequest, so calls to the stand-in platform go out through Node.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

// A real modal reports that it has appeared, and React Native's double does not.
jest.requireActual('react-native').Modal.prototype.componentDidMount = function () {
  this.props.onShow?.();
};

beforeEach(() => jest.requireMock('@react-native-async-storage/async-storage').clear());
