import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import { CORNER, PALETTE, withOpacity } from '../../constants/palette.js';
import { STEPS_PER_BAR, STEPS_PER_BEAT } from '../../constants/studio.js';
import StepMarker from '../shared/StepMarker.js';

const BEATS = chunk(range(STEPS_PER_BAR), STEPS_PER_BEAT);

/** A bar's steps in one, two or four `rows`, shaded by beat, with the `playingStep` framed. */
export default function StepGrid({ name, rows, playingStep, renderStep, style }) {
  return (
    <View style={[styles.grid, style]}>
      {chunk(BEATS, BEATS.length / rows).map((beats, row) => (
        <View key={row} style={styles.row}>
          {beats.map((steps, beat) => (
            <View key={beat} style={[styles.row, (row + beat) % 2 === 0 && styles.shaded]}>
              {steps.map(renderStep)}
            </View>
          ))}
        </View>
      ))}
      <StepMarker
        testID={`${name} playhead`}
        step={playingStep}
        columns={STEPS_PER_BAR / rows}
        rows={rows}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  shaded: { backgroundColor: withOpacity(PALETTE.text, 0.055), borderRadius: CORNER.card },
});
