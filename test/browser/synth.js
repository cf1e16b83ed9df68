// Playing and patching the synth in a browser test, at tablet or phone size.
import { button, whenBuilt } from './app.js';
import { pointOn } from './fingers.js';
import { waitForSound } from './listen.js';

export const key = (page, noteName) => button(page, `Key ${noteName}`);

/** A phone shows one section at a time, and a tablet all of them. */
export async function showSection(page, name) {
  await whenBuilt(page);
  if (await page.getByRole('radiogroup', { name: 'Synth section' }).isVisible()) {
    await button(page, name).tap();
  }
}

/** Puts a finger on the front of a key, and gives the means to move and lift it. */
export async function holdKey(page, fingers, noteName = 'C3') {
  await waitForSound(page);
  return fingers.press(await pointOn(key(page, noteName), 0.5, 0.85));
}

export const socketOf = (page, jackName) => pointOn(button(page, jackName), 0.5, 0.67);

/** The middle of a cable, as it is drawn. */
export function middleOfCable(page, fromJack, toJack) {
  const cord = page.getByTestId(`cable ${fromJack} ${toJack}`);
  return cord.evaluate((path) => {
    const middle = path.getPointAtLength(path.getTotalLength() / 2);
    const { x, y } = middle.matrixTransform(path.getScreenCTM());
    return { x, y };
  });
}

/** Unlike Playwright's own tap, this leaves the other fingers down. */
export async function tapAlso(fingers, locator) {
  const finger = await fingers.press(await pointOn(locator));
  await finger.lift();
}
