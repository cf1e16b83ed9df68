import Svg, { Path } from 'react-native-svg';
import { PALETTE } from '../../constants/palette.js';
import { envelopeTrace } from '../../model/panel/traces.js';

const SIZE = { width: 56, height: 11 };

/** An envelope's outline, small enough to stand beside a heading. */
export default function EnvelopeSketch({ stages }) {
  return (
    <Svg width={SIZE.width + 2} height={SIZE.height + 2}>
      <Path
        d={envelopeTrace(stages, SIZE)}
        transform="translate(1 1)"
        fill={PALETTE.teal}
        fillOpacity={0.15}
        stroke={PALETTE.teal}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
