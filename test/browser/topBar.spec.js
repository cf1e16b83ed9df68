import { button, control, expect, openProject, restart, test } from './app.js';

test('a knob turned by touch is still there after a restart', async ({ page, fingers }) => {
  await openProject(page);

  await fingers.turn(control(page, 'slider', 'Osc 1 level'), -80);
  await restart(page);

  await expect(control(page, 'slider', 'Osc 1 level')).toContainText('60%');
});

test('one undo takes back a whole drag', async ({ page, fingers }) => {
  await openProject(page, (project) => (project.swing = 60));
  await fingers.turn(control(page, 'slider', 'Swing'), -80);
  await expect(control(page, 'slider', 'Swing')).toContainText('20%');

  await button(page, 'Undo').tap();

  await expect(control(page, 'slider', 'Swing')).toContainText('60%');
});
