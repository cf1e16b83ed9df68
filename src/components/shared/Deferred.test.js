import { render } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import Deferred from './Deferred.js';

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

test('a part that goes before it is built does not hold up the next', async () => {
  const [onSecond, onThird] = [jest.fn(), jest.fn()];
  function Screen() {
    const [hasSecond, setHasSecond] = useState(true);
    const part = (onMount) => (
      <Deferred>
        <Part onMount={onMount} />
      </Deferred>
    );
    return (
      <>
        {part(() => setHasSecond(false))}
        {hasSecond && part(onSecond)}
        {part(onThird)}
      </>
    );
  }

  await render(<Screen />);

  expect(onSecond).not.toHaveBeenCalled();
  expect(onThird).toHaveBeenCalled();
});
