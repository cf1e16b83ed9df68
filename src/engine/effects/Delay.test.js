import { click, createInsert, play, silence } from '../../../test/audio/effects.js';
import { between, onsets, peak, RATE } from '../../../test/audio/measure.js';

describe('short delay', () => {
  test.each([44100, 48000])('repeats at its time at %d Hz', (rate) => {
    const { left } = play(createInsert('shortDelay', { time: 0.1 }, rate), click(0.35, rate));
    expect(onsets(left).map((frame) => frame / rate)).toEqual([0, 0.1, 0.2, 0.3]);
  });

  test('plays the first echo at the level of its depth', () => {
    const { left } = play(createInsert('shortDelay', { time: 0.1, depth: 0.3 }), click(0.2));
    expect(left[0.1 * RATE]).toBeCloseTo(0.3);
  });

  test('repeats more often at a greater depth', () => {
    const [few, many] = [0.2, 0.9].map(
      (depth) => onsets(play(createInsert('shortDelay', { depth }), click(1.5)).left).length
    );
    expect(many).toBeGreaterThan(few + 3);
  });
});

describe('sync delay', () => {
  test.each([
    ['1/4', 120, 0.5],
    ['1/8.', 120, 0.375],
    ['1/8T', 100, 0.2],
    ['1/64', 300, 0.0125],
    ['1/1', 20, 12],
  ])('echoes a %s note at %d BPM after %d s', (time, bpm, seconds) => {
    const insert = createInsert('syncDelay', { time });
    insert.setTempo(bpm);
    const { left } = play(insert, click(seconds * 1.1));
    expect(onsets(left)).toEqual([0, Math.round(seconds * RATE)]);
  });

  test('is not silent while an echo is still to come', () => {
    const insert = createInsert('syncDelay', { time: '1/1' });
    play(insert, click(1.9));
    expect(insert.isSilent).toBe(false);
  });

  test('moves an echo that is on its way when the tempo changes', () => {
    const insert = createInsert('syncDelay', { time: '1/4' });
    play(insert, click(0.1));
    insert.setTempo(60);
    expect(onsets(play(insert, silence(1)).left)).toEqual([0.9 * RATE]);
  });

  test('does not dig up finished echoes when its time is turned up', () => {
    const insert = createInsert('syncDelay', { time: '1/16' });
    insert.setTempo(300);
    play(insert, click(0.7));
    insert.setTempo(20);
    expect(peak(between(play(insert, click(0.7)).left, 0.01, 0.7))).toBeLessThan(1e-6);
  });
});
