import { NavigationContainer } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { createFakeSoundService } from '../../dev/FakeSoundService.js';
import { ServicesProvider } from '../../src/contexts/ServicesContext.js';
import { useFeedValue } from '../../src/contexts/useSoundFeed.js';

// Off a device, Reanimated drops a repeated value itself, which would hide the count.
const mockSharedValue = { set: jest.fn() };
jest.mock('react-native-reanimated', () => ({ useSharedValue: () => mockSharedValue }));

const selectBar = ({ bar }) => bar;

test('only a changed value is sent to the UI thread', async () => {
  const sound = createFakeSoundService();
  const wrapper = ({ children }) => (
    <ServicesProvider services={{ sound }}>
      <NavigationContainer>{children}</NavigationContainer>
    </ServicesProvider>
  );
  await renderHook(() => useFeedValue('position', selectBar), { wrapper });

  for (const bar of [1, 1, 2, 2, 1]) sound.fake.emit('position', { bar });

  expect(mockSharedValue.set.mock.calls).toEqual([[1], [2], [1]]);
});
