import { render } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import Deferred, { IsHiddenContext } from './Deferred.js';

function Part({ onRender, onMount }) {
  onRender?.();
  useLayoutEffect(() => void onMount(), [onMount]);
  return null;
}

test('a part is mounted before the next is rendered', async () => {
  const events = [];
  const part = (name) => (
    <Deferred>
      <Part
        onRender={() => events.push(`render ${name}`)}
        onMount={() => events.push(`mount ${name}`)}
      />
    </Deferred>
  );

  await render(
    <>
      {part('a')}
      {part('b')}
    </>
  );

  expect(events).toEqual(['render a', 'mount a', 'render b', 'mount b']);
});

/** The parts of a, b, c and d that get mounted, if a's mounting takes `leaver` away. */
async function mountedWithout(leaver) {
  const mounted = new Set();
  function Screen() {
    const [gone, setGone] = useState(null);
    const handleMount = (name) => {
      mounted.add(name);
      setGone(leaver);
    };
    return [...'abcd']
      .filter((name) => name !== gone)
      .map((name) => (
        <Deferred key={name}>
          <Part onMount={() => handleMount(name)} />
        </Deferred>
      ));
  }
  await render(<Screen />);
  return [...mounted].join('');
}

test('a part that goes when its turn has come does not hold up the next', async () => {
  expect(await mountedWithout('b')).toBe('acd');
});

test('a part that goes from the middle of the queue takes no other with it', async () => {
  expect(await mountedWithout('c')).toBe('abd');
});

test('a part of a hidden screen is built only once that is shown', async () => {
  const onMount = jest.fn();
  const screenThat = (isHidden) => (
    <IsHiddenContext value={isHidden}>
      <Deferred>
        <Part onMount={onMount} />
      </Deferred>
    </IsHiddenContext>
  );
  const { rerender } = await render(screenThat(true));
  expect(onMount).not.toHaveBeenCalled();

  await rerender(screenThat(false));

  expect(onMount).toHaveBeenCalled();
});
