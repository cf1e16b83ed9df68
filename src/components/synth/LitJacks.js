import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../constants/palette.js';
import { isInput, matesOf } from '../../model/cables.js';

/** Lights the jacks that can take a cable from `fixedJack`, and shades the rest. */
export default memo(function LitJacks({ layout, fixedJack }) {
  const mates = matesOf(fixedJack);
  const radius = layout.socketRadius + 1;
  const others = Object.entries(layout.jacks).filter(([id]) => id !== fixedJack);

  return others.map(([id, { x, y }]) => {
    const frame = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
    const borderRadius = isInput(id) ? radius : 0.45 * radius;
    const look = mates.includes(id) ? 'lit' : 'shaded';
    return (
      <View key={id} testID={`${look} ${id}`} style={[styles[look], frame, { borderRadius }]} />
    );
  });
});

const cover = { position: 'absolute', pointerEvents: 'none' };

const styles = StyleSheet.create({
  lit: {
    ...cover,
    borderWidth: 2.5,
    borderColor: PALETTE.purpleText,
    boxShadow: `0 0 10px ${PALETTE.purpleText}`,
  },
  shaded: { ...cover, backgroundColor: PALETTE.scrim },
});
