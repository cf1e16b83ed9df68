import { DRONE } from '../../test/audio/compose.js';
import { noteHeard } from '../../test/audio/hear.js';
import { between, onsets, peak, peakDb, RATE } from '../../test/audio/measure.js';
import { fromPcm, renderNote } from '../../test/audio/rig.js';
import { programFromTemplate } from '../model/program.js';
import { captureDrum } from './capture.js';

function capture(template, { note = 60, gateSeconds = 0.2, tempo = 120 } = {}) {
  const pcm = captureDrum({ program: programFromTemplate(template), note, gateSeconds }, tempo);
  return pcm && fromPcm(pcm).left;
}

test('a capture plays the recipe’s note', () => {
  expect(noteHeard(capture({}, { note: 67 }))).toBe(67);
});

test('a capture starts with its attack', () => {
  expect(onsets(capture({}))[0]).toBeLessThan(0.002 * RATE);
});

test('the gate is timed more finely than a block', () => {
  const framesFor = (gateSeconds) =>
    capture({ set: { env2Release: 0.005 } }, { note: 108, gateSeconds }).findLastIndex(
      (x) => Math.abs(x) > 0.05
    );
  expect(Math.abs(framesFor(0.051) - framesFor(0.05) - 44)).toBeLessThan(12);
});

test('only what is below −60 dB is trimmed from the end', () => {
  const template = { set: { env2Release: 0.5 } };
  const captured = capture(template);
  const whole = renderNote(programFromTemplate(template), { holdSeconds: 0.2 }).left;
  expect(peakDb(whole.slice(captured.length))).toBeLessThan(-60);
  expect(peakDb(whole.slice(captured.length - 1))).toBeGreaterThanOrEqual(-60);
});

test('a sound that outlasts 2 s is faded out there', () => {
  const captured = capture(DRONE);
  expect(captured.length / RATE).toBeCloseTo(2, 2);
  expect(peak(captured.slice(-20))).toBeLessThan(0.01);
});

test('a silent sound gives no sample', () => {
  expect(capture({ set: { volume: 0 } })).toBeNull();
});

test('the insert effect is baked in, at the project’s tempo', () => {
  const echoing = { effect: { type: 'syncDelay', time: '1/4' } };
  const [hit, echo] = onsets(capture(echoing, { gateSeconds: 0.02, tempo: 100 }));
  expect((echo - hit) / RATE).toBeCloseTo(0.6, 2);
});

test('a singing filter is at full strength from the start', () => {
  const captured = capture({ set: { osc1Level: 0, lowpassCutoff: 55, lowpassPeak: 1 } });
  expect(peak(between(captured, 0, 0.02))).toBeGreaterThan(0.7 * peak(captured));
});

test('a synced LFO starts its cycle with the capture', () => {
  const repeater = { lfoSync: '1/8', cables: [['lfoPulseOut', 'triggerIn']] };
  const [first, second] = onsets(capture(repeater, { tempo: 100 }));
  expect([first / RATE, second / RATE]).toEqual([expect.closeTo(0), expect.closeTo(0.3)]);
});
