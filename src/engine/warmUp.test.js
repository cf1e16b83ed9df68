import { EFFECT_TYPES } from '../constants/effects.js';
import { EffectRack } from './effects/EffectRack.js';
import { SampleReader } from './playing/SampleReader.js';
import { warmUp } from './warmUp.js';

afterEach(() => jest.restoreAllMocks());

test('warming up runs every effect', () => {
  const types = new Set();
  const { renderWet } = EffectRack.prototype;
  jest.spyOn(EffectRack.prototype, 'renderWet').mockImplementation(function (...args) {
    types.add(this.playingType);
    renderWet.apply(this, args);
  });
  warmUp(44100);
  expect(types).toEqual(new Set(EFFECT_TYPES));
});

test('warming up plays sequenced drums', () => {
  const interpolate = jest.spyOn(SampleReader.prototype, 'interpolate');
  warmUp(48000);
  expect(interpolate.mock.calls.length).toBeGreaterThan(100);
});
