import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { toast } from 'sonner-native';
import App from '../../App.js';
import { createServices } from '../../src/services/createServices.js';
import { writeProject } from '../../src/services/projects/projectRows.js';
import { blankProject } from '../blankProject.js';
import { stopClock } from './clock.js';
import { tap } from './fingers.js';
import { createTestParts } from './testParts.js';

export const TABLET = { width: 1180, height: 820 };
export const PHONE = { width: 844, height: 390 };
export const UPRIGHT_TABLET = { width: 820, height: 1180 };
export const UPRIGHT_PHONE = { width: 390, height: 844 };

beforeEach(() => {
  stopClock();
  // Toasts are kept outside React, so the last test's would show again.
  toast.dismiss();
});
afterEach(() => jest.useRealTimers());

/** Presses the control that a screen reader calls `name`, once it is there. */
export const press = async (name) => tap(await screen.findByLabelText(name));

export async function pressEach(...names) {
  for (const name of names) await press(name);
}

export const typeInto = async (name, text) =>
  fireEvent.changeText(await screen.findByLabelText(name), text);

/** Starts the app on whatever is in storage. `fake` is what the sound service has been told. */
export async function startApp({ size = TABLET, parts = createTestParts() } = {}) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  const services = createServices(parts);
  await render(<App services={services} />);
  return { services, parts, fake: parts.sound.fake };
}

/** Starts the app and opens a project, blank but for `edit`, on the named `tab`. */
export async function openProject({ edit, tab, ...options } = {}) {
  const project = blankProject(edit);
  await writeProject(project);
  const app = await startApp(options);
  await press(`Open ${project.name}`);
  await screen.findByLabelText('Play');
  if (tab) await press(tab);
  return app;
}
