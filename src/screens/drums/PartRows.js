import range from 'lodash/range.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import SilentLane from '../../components/drums/SilentLane.js';
import StepNumbers from '../../components/drums/StepNumbers.js';
import AppText from '../../components/shared/AppText.js';
import Deferred from '../../components/shared/Deferred.js';
import Faceplate from '../../components/shared/Faceplate.js';
import { useIsNarrow } from '../../components/shared/windowShape.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { DRUM_PART_COUNT } from '../../constants/studio.js';
import { partName } from '../../model/drumParts.js';
import PartMuteSolo from './PartMuteSolo.js';
import PartPad from './PartPad.js';
import PartSteps from './PartSteps.js';
import { usePartValue, useSampleState } from './usePart.js';

const SILENT_LANES = {
  empty: { message: 'Capture a sound', icon: 'plus-circle', iconColor: PALETTE.teal },
  missing: { message: 'Sample missing', icon: 'alert-circle', iconColor: PALETTE.danger },
};

function SilentSteps({ row, sampleState, onSample }) {
  const steps = usePartValue(row, (part) => part.steps);
  const lane = SILENT_LANES[sampleState];
  return (
    <SilentLane
      {...lane}
      name={`${partName(row)}: ${lane.message}`}
      steps={steps}
      onPress={() => onSample(row)}
    />
  );
}

// Memoised, so that selecting a part renders no steps.
const Lane = memo(function Lane({ row, onSample }) {
  const sampleState = useSampleState(row);
  if (sampleState === 'ready') return <PartSteps row={row} />;
  return <SilentSteps row={row} sampleState={sampleState} onSample={onSample} />;
});

/** The six parts, each a pad and its steps. A phone has no room for mute and solo in the rows. */
export default memo(function PartRows({ isCompact, selectedRow, onSelect, onSample }) {
  const isNarrow = useIsNarrow();
  const rows = range(DRUM_PART_COUNT).map((row) => (
    <View key={row} style={isNarrow ? styles.stackedRow : styles.row}>
      <View style={isNarrow ? styles.headAbove : [styles.head, isCompact && styles.compactHead]}>
        <PartPad
          row={row}
          isCompact={isCompact}
          isSelected={row === selectedRow}
          onSelect={onSelect}
        />
        {!isCompact && <PartMuteSolo row={row} style={styles.muteSolo} />}
      </View>
      <Deferred placeStyle={styles.lane}>
        <Lane row={row} onSample={onSample} />
      </Deferred>
    </View>
  ));

  if (isCompact) return <View style={styles.compactRows}>{rows}</View>;
  return (
    <Faceplate style={styles.plate}>
      <View style={styles.ruler}>
        <View style={styles.head}>
          <AppText kind="heading" role="heading">
            Parts
          </AppText>
        </View>
        <StepNumbers />
      </View>
      {rows}
    </Faceplate>
  );
});

const styles = StyleSheet.create({
  plate: { flex: 1, gap: GAP.sm, padding: GAP.sm, paddingTop: 2 },
  compactRows: { flex: 1 },
  ruler: {
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: PALETTE.goldRule,
  },
  row: { flex: 1, flexDirection: 'row' },
  head: { width: 228, flexDirection: 'row', gap: GAP.sm, marginVertical: 2, marginRight: GAP.sm },
  lane: { flex: 1 },
  stackedRow: { flex: 1, paddingBottom: GAP.xs },
  headAbove: { flex: 0.8, margin: 2 },
  compactHead: { width: 98, marginRight: 2 },
  muteSolo: { alignItems: 'center' },
});
