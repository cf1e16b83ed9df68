import { StyleSheet, View } from 'react-native';
import RoundButton from '../../components/shared/RoundButton.js';
import { useSafePadding } from '../../components/shared/useSafePadding.js';
import { useIsCompact, useIsNarrow } from '../../components/shared/windowShape.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { useProjectStore } from '../../contexts/OpenProjectContext.js';
import ExportButton from '../export/ExportButton.js';
import RecordButton from '../export/RecordButton.js';
import PatternControl from './PatternControl.js';
import ProjectName from './ProjectName.js';
import SwingControl from './SwingControl.js';
import TempoControl from './TempoControl.js';
import TransportButtons from './TransportButtons.js';
import UndoButtons from './UndoButtons.js';

export default function TopBar({ onClose }) {
  const store = useProjectStore();
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const gap = isCompact ? GAP.xs : GAP.sm;
  const { paddingLeft, paddingRight } = useSafePadding(gap);
  const row = [styles.row, { gap }];

  const transport = (
    <View style={isNarrow ? [styles.row, styles.spread] : row}>
      <TransportButtons />
      <RecordButton />
      <TempoControl />
      <SwingControl />
      <PatternControl />
    </View>
  );

  return (
    <View style={[styles.bar, { gap, paddingLeft, paddingRight, paddingVertical: gap / 2 }]}>
      <View style={row}>
        <View style={[row, styles.fill]}>
          <RoundButton
            name="Go back to projects"
            icon="chevron-left"
            iconColor={PALETTE.teal}
            onPress={onClose}
          />
          <ProjectName />
        </View>
        {!isNarrow && transport}
        <View style={[row, styles.end, !isCompact && styles.fill]}>
          <UndoButtons store={store} />
          <ExportButton />
        </View>
      </View>
      {isNarrow && transport}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: PALETTE.bar, borderBottomWidth: 1, borderBottomColor: PALETTE.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  end: { justifyContent: 'flex-end' },
});
