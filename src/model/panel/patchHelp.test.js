import { patchedProgram, patternSending } from '../../../test/patchedProgram.js';
import { explainJack, explainTouch } from './patchHelp.js';
import { wiringOf } from './wiring.js';

const wired = (cables, pattern = null) => wiringOf(patchedProgram(cables), pattern);

describe('a jack', () => {
  test('that is an empty input says what it does and what it gets', () => {
    expect(explainJack(wired(), 'lowpassCutoffIn')).toEqual({
      title: 'Lo-pass input',
      summary: 'Moves the low-pass cutoff.',
      detail: 'Without a cable it gets envelope 2.',
    });
  });

  test('that is an empty output says what it feeds inside', () => {
    expect(explainJack(wired(), 'keyTriggerOut').detail).toMatch('feeds both envelopes');
  });

  test('that is a patched input names its source and what that replaced', () => {
    const { detail } = explainJack(wired([['lfoPulseOut', 'triggerIn']]), 'triggerIn');

    expect(detail).toBe('Fed by LFO pulse. Without a cable it gets the key trigger.');
  });

  test('that is a patched output lists where its cables go', () => {
    const wiring = wired([
      ['wheelOut', 'gainIn'],
      ['wheelOut', 'lfoRateIn'],
    ]);

    expect(explainJack(wiring, 'wheelOut').detail).toBe('Patched to Amp gain and LFO rate.');
  });

  test('that the sequencer feeds says where to change that', () => {
    const wiring = wired([], patternSending('cv:gainIn'));

    expect(explainJack(wiring, 'gainIn').detail).toMatch('Sequencer tab');
  });

  test('whose depth knobs are at zero says where they are', () => {
    const { detail } = explainJack(wired([['holdOut', 'modulationIn']]), 'modulationIn');

    expect(detail).toBe('No effect yet: turn up its depth knob in Pitch, High-pass or Low-pass.');
  });
});

describe('a cable into pulse width', () => {
  const helpWith = (set) =>
    explainJack(
      wiringOf(patchedProgram([['lfoWaveOut', 'pulseWidthIn']], set), null),
      'pulseWidthIn'
    );

  test('asks for the pulse wave', () => {
    expect(helpWith({ osc1Wave: 'saw' }).detail).toMatch('Oscillator 1 to Pulse');
  });

  test.each([{ osc1Wave: 'pulse' }, { osc2Wave: 'ring' }])('needs no warning with %o', (set) => {
    expect(helpWith(set).isWarning).toBeUndefined();
  });
});

describe('a plug over an input', () => {
  const over = (wiring, targetJack) =>
    explainTouch(wiring, { lead: { fixedJack: 'pinkOut' }, targetJack });

  test('names the cable that it would replace', () => {
    expect(over(wired([['wheelOut', 'gainIn']]), 'gainIn').detail).toMatch(
      'replace the cable from Wheel'
    );
  });

  test('warns that the depth knob is at zero', () => {
    expect(over(wired(), 'pitchModIn').detail).toMatch('No effect yet');
  });

  test('warns that the sequencer has that input', () => {
    const wiring = wired([], patternSending('cv:gainIn'));

    expect(over(wiring, 'gainIn').detail).toMatch('The sequencer takes this input');
  });
});

describe('with no finger down', () => {
  test('the last jack touched stays explained', () => {
    expect(explainTouch(wired(), { probedJack: 'pinkOut' }).title).toBe('Pink output');
  });

  test('a cable that can do nothing comes before the last jack touched', () => {
    const help = explainTouch(wired([['holdOut', 'pitchModIn']]), { probedJack: 'pinkOut' });

    expect(help).toMatchObject({ title: 'S&H → Pitch mod', isWarning: true });
  });
});
