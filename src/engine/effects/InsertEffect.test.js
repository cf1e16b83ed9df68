import chunk from 'lodash/chunk.js';
import mapValues from 'lodash/mapValues.js';
import {
  createInsert,
  difference,
  noise,
  padded,
  play,
  roughness,
  silence,
} from '../../../test/audio/effects.js';
import { peak, peakDb, RATE, rmsDb, sine } from '../../../test/audio/measure.js';
import { EFFECT_TYPES, EFFECTS } from '../../constants/effects.js';
import { createBypassedSlot, createEffectSlot } from '../../model/effectSlot.js';
import { BLOCK_FRAMES, createBlock } from '../block.js';

/** A bright note that peaks near -9 dBFS, as the synth does. */
function note(rate = RATE) {
  const harmonics = Array.from({ length: 20 }, (_, at) =>
    sine(131 * (at + 1), 0.5, 0.2 / (at + 1), rate)
  );
  return harmonics.reduce((sum, harmonic) => sum.map((x, frame) => x + harmonic[frame]));
}

const NOTE = note();
const TONE = sine(223, 0.6, 0.25);
const CHANGE_FRAME = 13100;

/** How much rougher a tone gets when `change` is made under it than it is before or long after. */
function clickFrom(insert, change) {
  const before = play(insert, TONE).left;
  insert.reset();
  const start = play(insert, TONE.slice(0, CHANGE_FRAME)).left;
  change();
  const end = play(insert, TONE.slice(CHANGE_FRAME)).left;
  insert.reset();
  const after = play(insert, TONE).left;
  return roughness([...start, ...end]) - roughness(before) - roughness(after);
}

// Switching without a fade would measure about 0.25.
const INAUDIBLE_CLICK = 0.005;

function numbersIn(value) {
  if (typeof value === 'number') return [value];
  if (ArrayBuffer.isView(value)) return [...value.filter((x) => x !== 0)];
  return Object.values(value ?? {})
    .filter((part) => typeof part !== 'string')
    .flatMap(numbersIn);
}

describe.each(EFFECT_TYPES)('%s', (type) => {
  const { knobs } = EFFECTS[type];
  const [firstKnob, secondKnob] = Object.keys(knobs);

  const slotWith = (positions) => {
    const slot = createEffectSlot(type);
    return { ...slot, params: { ...slot.params, ...positions } };
  };

  test('changes the sound plainly at its defaults', () => {
    const { left } = play(createInsert(type), NOTE);
    expect(rmsDb(difference(left, NOTE))).toBeGreaterThan(rmsDb(NOTE) - 14);
  });

  test('keeps a note within 6 dB of its level at its defaults', () => {
    const { left } = play(createInsert(type), NOTE);
    expect(Math.abs(peakDb(left) - peakDb(NOTE))).toBeLessThan(6);
  });

  test.each([
    [0, 0],
    [0, 1],
    [1, 0],
    [1, 1],
  ])('stays bounded under full-scale noise with its knobs at %d and %d', (first, second) => {
    const insert = createInsert(type);
    insert.setSlot(slotWith({ [firstKnob]: first, [secondKnob]: second }));
    expect(peak(play(insert, noise(0.5, 1)).left)).toBeLessThan(12);
  });

  test('gives the same sound at any block length', () => {
    const input = padded(NOTE, 0.7);
    const [whole, odd] = [BLOCK_FRAMES, 37].map(
      (frames) => play(createInsert(type), input, frames).right
    );
    expect(peakDb(difference(whole, odd))).toBeLessThan(-100);
  });

  test('is as loud at 48 kHz', () => {
    const usual = play(createInsert(type), NOTE).left;
    const fast = play(createInsert(type, {}, 48000), note(48000)).left;
    expect(rmsDb(fast)).toBeCloseTo(rmsDb(usual), 0);
  });

  test('sounds as new after a reset', () => {
    const used = createInsert(type);
    used.setSlot(slotWith(mapValues(knobs, () => 0.9)));
    play(used, noise(0.7, 1));
    used.setSlot(createEffectSlot(type));
    used.reset();
    const fresh = createInsert(type);
    expect(peak(difference(play(used, TONE).left, play(fresh, TONE).left))).toBe(0);
  });

  test('falls to true silence after a note', () => {
    const insert = createInsert(type);
    const { left } = play(insert, padded(NOTE, 6));
    expect([insert.isSilent, left.at(-1)]).toEqual([true, 0]);
  });

  test('holds no denormal number when one side falls silent', () => {
    const insert = createInsert(type);
    play(insert, NOTE);
    for (let frame = 0; frame < 4 * RATE; frame += BLOCK_FRAMES) {
      insert.process(NOTE.slice(0, BLOCK_FRAMES), createBlock(), BLOCK_FRAMES);
    }
    const isDenormal = (x) => x !== 0 && Math.abs(x) < 1e-37;
    expect(numbersIn(insert.rack.effect).filter(isDenormal)).toEqual([]);
  });

  test('leaves the sound untouched when bypassed', () => {
    const insert = createInsert(type);
    insert.setSlot(createBypassedSlot(type));
    expect(peak(difference(play(insert, NOTE).left, NOTE))).toBe(0);
  });

  test.each([
    ['it is bypassed', createEffectSlot(type), createBypassedSlot(type)],
    ['it is switched on', createBypassedSlot(type), createEffectSlot(type)],
    ['it replaces another effect', createEffectSlot('highpass'), createEffectSlot(type)],
    ...[firstKnob, secondKnob].flatMap((id) => [
      [`${id} jumps up`, slotWith({ [id]: 0.1 }), slotWith({ [id]: 0.9 })],
      [`${id} jumps down`, slotWith({ [id]: 0.9 }), slotWith({ [id]: 0.1 })],
    ]),
  ])('does not click when %s', (_, from, to) => {
    const insert = createInsert(type);
    insert.setSlot(from);
    expect(clickFrom(insert, () => insert.setSlot(to))).toBeLessThan(INAUDIBLE_CLICK);
  });

  test('does not click when the tempo changes', () => {
    const insert = createInsert(type);
    expect(clickFrom(insert, () => insert.setTempo(287))).toBeLessThan(INAUDIBLE_CLICK);
  });
});

test('an effect chosen under a note takes over within 50 ms', () => {
  const insert = createInsert('lowpass');
  play(insert, TONE.slice(0, CHANGE_FRAME));
  insert.setSlot(createEffectSlot('highpass', { cutoff: 10000 }));
  const { left } = play(insert, TONE.slice(CHANGE_FRAME));
  expect(peakDb(left.slice(0.05 * RATE))).toBeLessThan(-60);
});

test.each([
  [
    'flicking through effects',
    (turn) => createEffectSlot(['highpass', 'reverb2', 'lowpass'][turn % 3]),
  ],
  ['dragging a delay time', (turn) => createEffectSlot('shortDelay', { time: 0.003 * (turn + 1) })],
])('%s faster than the fade does not click', (_, slotAt) => {
  const insert = createInsert('lowpass');
  const output = chunk(TONE, 500).flatMap((piece, turn) => {
    insert.setSlot(slotAt(turn));
    return [...play(insert, Float64Array.from(piece)).left];
  });
  expect(roughness(output.slice(CHANGE_FRAME))).toBeLessThan(INAUDIBLE_CLICK);
});

test('an effect chosen in a silence has the whole of the next note', () => {
  const insert = createInsert('lowpass');
  play(insert, padded(NOTE, 0.7));
  insert.setSlot(createEffectSlot('tube'));
  expect(peak(difference(play(insert, NOTE).left, play(createInsert('tube'), NOTE).left))).toBe(0);
});

test('a tail that bypass cut off does not come back', () => {
  const insert = createInsert('reverb1');
  play(insert, NOTE);
  insert.setSlot(createBypassedSlot('reverb1'));
  play(insert, NOTE);
  insert.setSlot(createEffectSlot('reverb1'));
  expect(peakDb(play(insert, silence(0.5)).left)).toBeLessThan(-120);
});
