import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Services never unsubscribe, so those of an earlier launch would go on hearing. */
export const forgetAppStateListeners = () => void AppState.addEventListener.mockClear();

beforeEach(forgetAppStateListeners);

export const setAppState = (state) =>
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
