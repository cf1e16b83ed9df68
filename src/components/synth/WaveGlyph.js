import { Path } from 'react-native-svg';
import { PALETTE } from '../../constants/palette.js';

const WAVES = {
  triangle: 'M-16 0L-8 -10L8 10L16 0',
  saw: 'M-15 9L0 -9V9L15 -9V9',
  square: 'M-15 9V-9H0V9H15V-9',
  pulse: 'M-15 9H-9V-9H-1V9H15',
  noise: 'M-17 1L-13 -6L-9 8L-5 -11L-1 5L3 -4L7 11L12 -7L17 2',
  ring: 'M-16 0V-9H-6V9H0V-9H6V9H16V0',
};

// The LFO's peak slides from the start of its cycle to the end.
const lfoWave = (shape) => `M-15 9L${30 * shape - 15} -9L15 9`;

/** A wave for a knob's cap: an oscillator's by its name, or the LFO's by its shape from 0 to 1. */
export default function WaveGlyph({ wave }) {
  return (
    <Path
      d={WAVES[wave] ?? lfoWave(wave)}
      fill="none"
      stroke={PALETTE.teal}
      strokeWidth={3.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
