const MOVE_STEPS = 8;

/** A point of an element, from its top left corner (0, 0) to its bottom right (1, 1). */
export async function pointOn(locator, across = 0.5, down = 0.5) {
  await locator.waitFor();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + across * width, y: y + down * height };
}

/** Real touches, several at once. */
export async function createFingers(page) {
  const devTools = await page.context().newCDPSession(page);
  const touches = new Map();
  let nextId = 0;

  const send = (type, touchPoints = [...touches.values()]) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function moveTo(id, to) {
    const from = touches.get(id);
    for (let step = 1; step <= MOVE_STEPS; step++) {
      const along = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / MOVE_STEPS;
      touches.set(id, { id, x: along('x'), y: along('y') });
      await send('touchMove');
    }
  }

  async function lift(id) {
    const lifted = touches.get(id);
    touches.delete(id);
    await send('touchEnd', [lifted]);
  }

  /** Puts a finger down, and gives the means to move and lift it. */
  async function press(point) {
    const id = nextId++;
    touches.set(id, { id, ...point });
    await send('touchStart');
    return {
      moveTo: (to) => moveTo(id, to),
      moveBy: (x, y) => moveTo(id, { x: touches.get(id).x + x, y: touches.get(id).y + y }),
      lift: () => lift(id),
    };
  }

  async function drag(from, to) {
    const finger = await press(from);
    await finger.moveTo(to);
    await finger.lift();
  }

  return {
    press,
    drag,

    /** Drags a knob or fader up by `points`, or down if that is negative. */
    async turn(locator, points) {
      const { x, y } = await pointOn(locator);
      await drag({ x, y }, { x, y: y - points });
    },

    /** What the system does to every finger when it takes the screen. */
    async cancelAll() {
      touches.clear();
      await send('touchCancel');
    },
  };
}
