import { act, configure, screen } from '@testing-library/react-native';
import { LOGIN } from './platformPerTest.js';
import { openProject, PHONE, pressEach } from './renderApp.js';

// These screens wait for real requests.
configure({ asyncUtilTimeout: 10_000 });

export const SIGN_IN = 'Sign in to the audio platform';

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** Opens the Export sheet with one bounce in its list, and gives the app's services. */
export async function startWithExport(parts, { isSignedIn = true } = {}) {
  const { services } = await openProject({ parts, size: PHONE });
  if (isSignedIn) await act(() => services.publishing.account.signIn(LOGIN));
  await pressEach('Export', 'Bounce pattern');
  await screen.findByLabelText('Publish');
  return services;
}
