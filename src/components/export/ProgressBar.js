import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/palette.js';
import { formatPercent } from '../../utils/units.js';
import AppText from '../shared/AppText.js';
import PillButton from '../shared/PillButton.js';

const CancelButton = memo(PillButton);

export default function ProgressBar({ label, percent, onCancel }) {
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.gauge}
      >
        <View style={styles.caption}>
          <AppText kind="strong">{label}</AppText>
          <AppText kind="value">{formatPercent(percent)}</AppText>
        </View>
        <View style={styles.groove}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <CancelButton label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  gauge: { flex: 1, gap: GAP.sm },
  caption: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  groove: { height: 8, borderRadius: 4, backgroundColor: PALETTE.well, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: PALETTE.teal },
});
