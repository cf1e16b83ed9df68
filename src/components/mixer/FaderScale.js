import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { LEVEL } from '../../constants/mixControls.js';
import { PALETTE } from '../../constants/palette.js';
import { MONOSPACE } from '../shared/AppText.js';

const MARKS_DB = [-3, -6, -12, -18, -24, -40, -Infinity];
const OVERHANG = 8;

const markText = (decibels) => (decibels === -Infinity ? '∞' : String(Math.abs(decibels)));

/** The decibel marks on both sides of a fader's slot. Unity is gold. */
export default memo(function FaderScale({ width, height, capWidth, hasNumbers }) {
  const reach = capWidth / 2 + 3;
  const yOf = (decibels) => height * (1 - LEVEL.range.toPosition(10 ** (decibels / 20)));
  const ticksAt = (decibels) => `M ${-reach} ${yOf(decibels)} H -9 M 9 ${yOf(decibels)} H ${reach}`;
  const fullHeight = height + 2 * OVERHANG;
  return (
    <Svg
      width={width}
      height={fullHeight}
      viewBox={`${-width / 2} ${-OVERHANG} ${width} ${fullHeight}`}
      style={styles.scale}
    >
      <Path d={MARKS_DB.map(ticksAt).join(' ')} stroke={PALETTE.borderStrong} />
      <Path d={ticksAt(0)} stroke={PALETTE.gold} />
      {hasNumbers &&
        [0, ...MARKS_DB].map((decibels) => (
          <Text
            key={decibels}
            x={-reach - 5}
            y={yOf(decibels) + 3.5}
            textAnchor="end"
            fontFamily={MONOSPACE}
            fontSize={decibels === -Infinity ? 15 : 10}
            fill={decibels === 0 ? PALETTE.gold : PALETTE.textMuted}
          >
            {markText(decibels)}
          </Text>
        ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  scale: { position: 'absolute', top: -OVERHANG },
});
