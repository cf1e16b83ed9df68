import { firstDifference } from '../../../test/audio/hear.js';
import { peak, peakDb } from '../../../test/audio/measure.js';
import { createVoice, loadPatch } from '../../../test/audio/playVoice.js';
import { firingTimes } from '../../../test/audio/voltages.js';
import { OUTPUT_JACK_IDS } from '../../constants/jacks.js';

describe('velocity', () => {
  function strike(velocity, options) {
    const { voice, record } = createVoice();
    voice.noteOn(60, velocity);
    return record(0.1, options);
  }

  test.each([
    [0, -24],
    [0.5, -12],
  ])('of %f plays %i dB down, from the very start', (velocity, levelDb) => {
    expect(peakDb(strike(velocity)) - peakDb(strike(1))).toBeCloseTo(levelDb);
  });

  test('comes out of its jack as 0 to 5 V', () => {
    expect(strike(0.5, { jack: 'velocityOut' })[0]).toBe(2.5);
  });
});

test('a note after silence starts on a setting made with it', () => {
  const { voice, record, turn } = createVoice();
  record(0.01);
  turn('volume', 0);
  voice.noteOn(60, 1);
  expect(peak(record(0.05))).toBe(0);
});

describe.each([1, 2, 3])('sequencer channel %i', (number) => {
  test('sets its voltage at once', () => {
    const { voice, record } = createVoice();
    voice.setSequencerVolts(number - 1, 3.5);
    expect(record(0.01, { jack: `seq${number}Out` })[0]).toBe(3.5);
  });

  test('fires its trigger at once', () => {
    const { voice, record } = createVoice();
    voice.setSequencerTrigger(number - 1, true);
    expect(firingTimes(record(0.01, { jack: `seq${number}TriggerOut` }))).toEqual([0]);
  });
});

describe('isSilent', () => {
  function restingVoice(template) {
    const rig = createVoice(template);
    rig.record(0.01);
    return rig;
  }

  function isSilentAfterNote(set, seconds) {
    const { voice, record } = createVoice({ set });
    voice.noteOn(60, 1);
    record(0.1);
    voice.noteOff();
    record(seconds);
    return voice.isSilent;
  }

  test('is true once a note has died away', () => {
    expect(isSilentAfterNote({}, 0.5)).toBe(true);
  });

  test.each([
    ['envelope 2 releases', { env2Release: 2 }],
    ['envelope 2 holds at no sustain', { env2Hold: 2, env2Sustain: 0, env2Decay: 0.01 }],
    ['envelope 1 releases', { env1Release: 2 }],
  ])('is false while %s', (_, set) => {
    expect(isSilentAfterNote(set, 0.5)).toBe(false);
  });

  test.each([
    ['a key', [], ({ voice }) => voice.noteOn(60, 1)],
    ['the button', [['buttonOut', 'triggerIn']], ({ voice }) => voice.setButton(true)],
    ['the wheel', [['wheelOut', 'gainIn']], ({ turn }) => turn('wheel', 3)],
    ['a step', [['seq2Out', 'gainIn']], ({ voice }) => voice.setSequencerVolts(1, 3)],
    ['a cable', [], ({ voice }) => loadPatch(voice, { cables: [['buttonOut', 'gainIn']] })],
  ])('turns false as soon as %s could open the amplifier', (_, cables, act) => {
    const rig = restingVoice({ cables });
    expect(rig.voice.isSilent).toBe(true);
    act(rig);
    expect(rig.voice.isSilent).toBe(false);
  });

  test('is false while a cable could fire the envelope by itself', () => {
    const { voice } = restingVoice({ cables: [['processorTriggerOut', 'triggerIn']] });
    expect(voice.isSilent).toBe(false);
  });

  test('is false for a drone that has just been reset', () => {
    const { voice } = restingVoice({ set: { wheel: 5 }, cables: [['wheelOut', 'gainIn']] });
    voice.reset();
    expect(voice.isSilent).toBe(false);
  });
});

describe('lights', () => {
  test('a trigger’s light stays lit until it has been taken once', () => {
    const { voice, record } = createVoice();
    voice.setButton(true);
    record(0.003);
    voice.setButton(false);
    record(0.03);
    expect(voice.takeLights()).toMatchObject({ buttonOut: 1, keyTriggerOut: 0 });
    record(0.03);
    expect(voice.takeLights().buttonOut).toBe(0);
  });

  test('the LFO’s lights follow it with no cable in place', () => {
    const { voice, record } = createVoice({ set: { lfoRate: 1 } });
    record(0.74);
    voice.takeLights();
    record(0.01);
    expect(voice.takeLights()).toMatchObject({ lfoWaveOut: expect.closeTo(0.5), lfoPulseOut: 1 });
  });

  test('the processor’s light works before its trigger is cabled', () => {
    const { voice, record } = createVoice({ cables: [['whiteOut', 'processorIn']] });
    record(0.03);
    expect(voice.takeLights().processorTriggerOut).toBe(1);
  });
});

describe('a module that is not heard at first', () => {
  const UNHEARD = [
    ['pinkOut', 'holdSignalIn'],
    ['lfoPulseOut', 'holdClockIn'],
    ['osc2Out', 'modAmpIn'],
  ];
  const HEARD = {
    set: { osc2Level: 1, drift: 1, lowpassCutoff: 900, lowpassEnvDepth: 2, highpassEnvDepth: 2 },
    cables: [
      ...UNHEARD,
      ['holdOut', 'lowpassCutoffIn'],
      ['modAmpOut', 'audioIn'],
      ['osc1Out', 'highpassCutoffIn'],
    ],
  };

  function soundAfterProbing(jack) {
    const { voice, record } = createVoice({ cables: UNHEARD });
    voice.noteOn(60, 1);
    record(0.12, { jack });
    loadPatch(voice, HEARD);
    return record(0.02);
  }

  test('sounds the same whichever jack was probed meanwhile', () => {
    const unprobed = soundAfterProbing('signalOut');
    const changesSound = (jack) => firstDifference(soundAfterProbing(jack), unprobed) !== null;
    expect(OUTPUT_JACK_IDS.filter(changesSound)).toEqual([]);
  });

  test('gives new noise each time it is let in', () => {
    const { voice, record } = createVoice();
    function burst() {
      voice.setCables([]);
      record(0.02);
      voice.setCables([{ fromJack: 'whiteOut', toJack: 'audioIn' }]);
      return record(0.01, { jack: 'whiteOut' });
    }
    expect(firstDifference(burst(), burst())).toBe(0);
  });
});

test('a glide goes on while no oscillator is heard', () => {
  const { voice, record } = createVoice({ set: { osc1Wave: 'noise', glide: 0.05 } });
  voice.noteOn(48, 1);
  voice.noteOn(60, 1);
  record(0.2);
  expect(record(0.01, { jack: 'keyPitchOut' })[0]).toBeCloseTo(2);
});
