// Hermes interprets, so what React draws again without need is time taken from the fingers.
import { screen } from '@testing-library/react-native';
import { turn } from './fingers.js';
import { redrawnBy } from './redraws.js';
import { openProject, press, startApp } from './renderApp.js';
import { storeProject } from './storedProjects.js';
import { dragOnPanel, openSynth, TABLET_JACKS } from './synth.js';

test('a hidden tab is not drawn again when what it shows is edited', async () => {
  await openProject({ tab: 'Song' });
  await press('Pads');

  const redrawn = await redrawnBy(() => turn(screen.getByLabelText('Swing'), 50));

  expect(redrawn).toContain('Swing');
  expect(redrawn).not.toContain('Song swing');
});

test('pads that hold no finger are not drawn again when their tab is left', async () => {
  await openProject({ tab: 'Pads' });

  expect(await redrawnBy(() => press('Synth'))).not.toContain('Performance pad');
});

test('a tap on one project draws no other project again', async () => {
  await storeProject({ id: 'a', name: 'Tapped' });
  await storeProject({ id: 'b', name: 'Other' });
  await startApp();
  await screen.findByLabelText('Open Other');

  expect(await redrawnBy(() => press('Rename Tapped'))).not.toContain('Open Other');
});

test('a plug that has snapped into a jack is not drawn again as the finger moves', async () => {
  const { pinkOut, triggerIn } = TABLET_JACKS.jacks;
  await openSynth();
  const finger = await dragOnPanel(pinkOut, triggerIn);

  expect(await redrawnBy(() => finger.moveTo(triggerIn.x + 3, triggerIn.y))).toEqual([]);
});

test('opening the drum editor does not draw the parts under it again', async () => {
  await openProject({ tab: 'Drums' });

  const redrawn = await redrawnBy(() => press('Sample'));

  expect(redrawn).toContain('Capture');
  expect(redrawn.filter((name) => name.startsWith('Part '))).toEqual([]);
});
