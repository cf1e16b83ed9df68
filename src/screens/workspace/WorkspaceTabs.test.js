import { screen } from '@testing-library/react-native';
import { touch } from '../../../test/app/fingers.js';
import { openProject, PHONE, press } from '../../../test/app/renderApp.js';

test('changing tab ends a note whose finger never lifts', async () => {
  const { fake } = await openProject({ tab: 'Sequencer', size: PHONE });
  await touch(screen.getByLabelText('Channel 1 step 1'));
  expect(fake.notes.keyboard).toHaveLength(1);

  await press('Pads');

  expect(fake.notes.keyboard).toEqual([]);
});
