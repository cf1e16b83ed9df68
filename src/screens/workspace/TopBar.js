import { StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import Icon from '../../components/shared/Icon.js';
import Tappable from '../../components/shared/Tappable.js';
import { useIsCompact } from '../../components/shared/useIsCompact.js';
import { useSafePadding } from '../../components/shared/useSafePadding.js';
import { GAP, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import { useProjectStore, useProjectValue } from '../../contexts/OpenProjectContext.js';
import ExportButton from '../export/ExportButton.js';
import RecordButton from '../export/RecordButton.js';
import PatternControl from './PatternControl.js';
import SwingControl from './SwingControl.js';
import TempoControl from './TempoControl.js';
import TransportButtons from './TransportButtons.js';
import UndoButtons from './UndoButtons.js';

export default function TopBar({ onClose }) {
  const store = useProjectStore();
  const name = useProjectValue((project) => project.name);
  const isCompact = useIsCompact();
  const gap = isCompact ? GAP.xs : GAP.sm;
  const { paddingLeft, paddingRight } = useSafePadding(gap);

  return (
    <View style={[styles.bar, { gap, paddingLeft, paddingRight, paddingVertical: gap / 2 }]}>
      <Tappable name={`${name}: back to projects`} onPress={onClose} style={styles.back}>
        <Icon name="chevron-left" size={28} color={PALETTE.teal} />
        <AppText
          kind="strong"
          numberOfLines={isCompact ? 2 : 1}
          style={[styles.name, isCompact && styles.compactName]}
        >
          {name}
        </AppText>
      </Tappable>
      <TransportButtons />
      <RecordButton />
      <TempoControl />
      <SwingControl />
      <PatternControl />
      <View style={[styles.end, { gap }, !isCompact && styles.balanced]}>
        <UndoButtons store={store} />
        <ExportButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: PALETTE.bar,
    borderBottomWidth: 1,
    borderBottomColor: PALETTE.border,
  },
  back: { flex: 1, height: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1, fontSize: 17 },
  compactName: { fontSize: 13 },
  end: { flexDirection: 'row', justifyContent: 'flex-end' },
  balanced: { flex: 1 },
});
