import { createRelay } from './createRelay.js';

function relayed(...messages) {
  const told = [];
  const relay = createRelay((message) => told.push(message));
  for (const message of messages) relay(message);
  return told;
}

const report = (readings, hasNewWatchers) => ({ type: 'readings', readings, hasNewWatchers });

test('only the readings that changed reach the app', () => {
  const told = relayed(
    report({ position: { step: 0 }, meter: { left: 1 }, scope: null }),
    report({ position: { step: 0 }, meter: { left: 0.5 }, scope: null })
  );

  expect(told[1].readings).toEqual({ meter: { left: 0.5 } });
});

test('a change too small to see is not sent', () => {
  const told = relayed(report({ meter: { left: 2e-6 } }), report({ meter: { left: 1e-6 } }));

  expect(told).toHaveLength(1);
});

test('a new watcher gets a reading that has not changed', () => {
  const told = relayed(report({ meter: { left: 1 } }), report({ meter: { left: 1 } }, true));

  expect(told).toHaveLength(2);
});

test("a scope's points arrive as a plain list", () => {
  const [{ readings }] = relayed(report({ scope: { points: Float32Array.of(0.1, -2) } }));

  expect(readings.scope.points).toEqual([0.1, -2]);
});

test('recorded audio arrives as base64 of just its own samples', () => {
  const pcm = Int16Array.from({ length: 20000 }, (_, at) => at - 10000).subarray(0, 15000);

  const [message] = relayed({ type: 'recorded', pcm });

  const pcmBase64 = Buffer.from(pcm.buffer, 0, pcm.byteLength).toString('base64');
  expect(message).toEqual({ type: 'recorded', pcmBase64 });
});
