import { click, difference, roughness } from '../../../test/audio/effects.js';
import { onsets, peak, RATE, sine } from '../../../test/audio/measure.js';
import { createMixer, mixDown, rest, setMix } from '../../../test/audio/mixing.js';
import { RETURN_STRIP } from '../../model/audibleStrips.js';
import { createBypassedSlot, createEffectSlot } from '../../model/effectSlot.js';

const TONE = sine(223, 0.2, 0.25);
const steady = (value) => new Float64Array(64).fill(value);
const near = (numbers) => numbers.map((number) => expect.closeTo(number, 3));

describe('strips', () => {
  /** The left and right output, when strip 0 carries 0.1 and strip 5 carries 0.02. */
  function output(mix) {
    const { left, right } = mixDown(createMixer(mix), { 0: steady(0.1), 5: steady(0.02) });
    return [left[0], right[0]];
  }

  test.each([
    ['add up at unity', {}, [0.12, 0.12]],
    ['follow their level', { 0: { level: 1.25 } }, [0.145, 0.145]],
    ['pan hard left', { 0: { pan: -1 } }, [0.12, 0.02]],
    ['pan half right', { 0: { pan: 0.5 } }, [0.0907, 0.12]],
    ['fall silent when muted', { 0: { mute: true } }, [0.02, 0.02]],
    ['fall silent when another is soloed', { 0: { solo: true } }, [0.1, 0.1]],
  ])('%s', (_, strips, expected) => {
    expect(output({ strips })).toEqual(near(expected));
  });

  test('follow the master level together', () => {
    expect(output({ master: { level: 0.5 } })).toEqual(near([0.06, 0.06]));
  });

  test('pass -2 dBFS unchanged and undelayed', () => {
    const input = sine(223, 0.1, 0.794);
    expect(peak(difference(mixDown(createMixer(), { 3: input }).left, input))).toBe(0);
  });

  test('let nothing through after a mute between two sounds', () => {
    const mixer = createMixer();
    mixDown(mixer, { 1: TONE });
    setMix(mixer, { strips: { 1: { mute: true } } });
    rest(mixer, 0.005);
    expect(peak(mixDown(mixer, { 1: TONE }).left)).toBe(0);
  });
});

describe('the return of a delay', () => {
  const effect = createEffectSlot('shortDelay', { time: 0.1, depth: 0.5 });

  /** The dry click and its echo, as shares of the click that goes into strip 0. */
  function dryAndEcho(strips, master = { effect }) {
    const input = click(0.15).map((x) => x / 2);
    const { left } = mixDown(createMixer({ strips, master }), { 0: input });
    return [2 * left[0], 2 * left[0.1 * RATE]];
  }

  test.each([
    ['sounds beside the dry mix', {}, [1, 0.5]],
    ['follows its own level', { [RETURN_STRIP]: { level: 0.5 } }, [1, 0.25]],
    ['follows its own pan', { [RETURN_STRIP]: { pan: 1 } }, [1, 0]],
    ['is fed after the faders', { 0: { level: 0.5 } }, [0.5, 0.25]],
    ['leaves the dry mix when muted', { [RETURN_STRIP]: { mute: true } }, [1, 0]],
    ['leaves the dry mix when another strip is soloed', { 0: { solo: true } }, [1, 0]],
    ['plays alone when soloed alone', { [RETURN_STRIP]: { solo: true } }, [0, 0.5]],
    [
      'joins a strip soloed with it',
      { 0: { solo: true }, [RETURN_STRIP]: { solo: true } },
      [1, 0.5],
    ],
    [
      'is not fed by a muted strip when soloed',
      { 0: { mute: true }, [RETURN_STRIP]: { solo: true } },
      [0, 0],
    ],
  ])('%s', (_, strips, expected) => {
    expect(dryAndEcho(strips)).toEqual(near(expected));
  });

  test('leaves the dry mix when bypassed', () => {
    expect(dryAndEcho({}, { effect: { ...effect, bypass: true } })).toEqual([1, 0]);
  });

  test('follows the tempo', () => {
    const mixer = createMixer({
      master: { effect: createEffectSlot('syncDelay', { time: '1/4' }) },
    });
    mixer.setTempo(300);
    expect(onsets(mixDown(mixer, { 0: click(0.3) }).left)).toEqual([0, 0.2 * RATE]);
  });
});

describe('the return of an effect on the whole mix', () => {
  // Rounds the dry 0.45 to 0.5.
  const effect = createEffectSlot('decimator', { bits: 4 });

  test.each([
    ['replaces the dry mix at unity', {}, 0.5],
    ['lets the dry mix in below unity', { level: 0.25 }, 0.25 * 0.5 + 0.75 * 0.45],
    ['only gets louder above unity', { level: 1.25 }, 1.25 * 0.5],
    ['leaves the dry mix when muted', { mute: true }, 0.45],
    ['has no dry mix when soloed', { level: 0.25, solo: true }, 0.25 * 0.5],
  ])('%s', (_, changes, expected) => {
    const mixer = createMixer({ strips: { [RETURN_STRIP]: changes }, master: { effect } });
    expect(mixDown(mixer, { 0: steady(0.45) }).left[0]).toBeCloseTo(expected, 6);
  });
});

describe('under a tone', () => {
  const master = { effect: createEffectSlot('highpass') };

  test.each([
    ['a fader', { master, strips: { 0: { level: 0.1 } } }],
    ['a pan', { master, strips: { 0: { pan: 1 } } }],
    ['a mute', { master, strips: { 0: { mute: true } } }],
    ['a solo', { master, strips: { 1: { solo: true } } }],
    ['muting the return', { master, strips: { [RETURN_STRIP]: { mute: true } } }],
    ['soloing the return', { master, strips: { [RETURN_STRIP]: { solo: true } } }],
    ['the master level', { master: { ...master, level: 0 } }],
    ['bypass', { master: { effect: createBypassedSlot('highpass') } }],
    ['a new effect', { master: { effect: createEffectSlot('reverb2') } }],
  ])('%s does not click', (_, mix) => {
    const mixer = createMixer({ master, strips: { [RETURN_STRIP]: { level: 0.5 } } });
    const start = mixDown(mixer, { 0: TONE.slice(0, 4000) }).left;
    setMix(mixer, mix);
    const end = mixDown(mixer, { 0: TONE.slice(4000) }).left;
    expect(roughness([...start.slice(-100), ...end])).toBeLessThan(0.002);
  });
});

describe('silence', () => {
  const master = { effect: createEffectSlot('syncDelay', { time: '1/1' }) };

  test('comes within half a second of the last sound', () => {
    const mixer = createMixer();
    mixDown(mixer, { 0: TONE });
    rest(mixer, 0.5);
    expect(mixer.isSilent).toBe(true);
  });

  test('waits for the needles to fall', () => {
    const mixer = createMixer();
    mixDown(mixer, { 0: TONE });
    rest(mixer, 0.1);
    expect(mixer.isSilent).toBe(false);
  });

  test('waits for an echo that is still to come', () => {
    const mixer = createMixer({ master });
    mixDown(mixer, { 0: TONE });
    rest(mixer, 1.5);
    expect(mixer.isSilent).toBe(false);
  });

  test('follows a reset at once', () => {
    const mixer = createMixer({ master });
    mixDown(mixer, { 0: TONE });
    mixer.reset();
    expect(peak(rest(mixer, 2.5).left)).toBe(0);
  });
});
