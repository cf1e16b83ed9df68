import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ShelfRail from '../../components/programs/ShelfRail.js';
import AppText from '../../components/shared/AppText.js';
import ChoicePill from '../../components/shared/ChoicePill.js';
import Deferred from '../../components/shared/Deferred.js';
import Faceplate from '../../components/shared/Faceplate.js';
import Notice from '../../components/shared/Notice.js';
import PillButton from '../../components/shared/PillButton.js';
import { useIsCompact, useIsNarrow } from '../../components/shared/windowShape.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import ProgramActions from './ProgramActions.js';
import ProgramShelf from './ProgramShelf.js';
import { useLibrary } from './useLibrary.js';
import { OWN_SHELF, useShelves } from './useShelves.js';

const GRID_FROM_HEIGHT = 740;

function OwnShelfNotice({ isEmpty }) {
  const { programs } = useServices();
  const { error } = useLibrary();
  if (error) {
    return (
      <Notice
        title="Could not read your programs"
        message={error.message}
        onRetry={programs.load}
      />
    );
  }
  if (!isEmpty) return null;
  return (
    <View style={styles.empty}>
      <AppText kind="strong">No programs of your own yet</AppText>
      <AppText kind="muted">Shape a sound and tap Save, or import a file.</AppText>
    </View>
  );
}

/** Templates and user programs, in place of the synth's panels so that the keys stay playable. */
export default function ProgramBrowser({ onLoad, onClose }) {
  const isTall = useWindowDimensions().height >= GRID_FROM_HEIGHT;
  const isNarrow = useIsNarrow();
  const columns = useIsCompact() ? 2 : 3;
  const { shelf, entries, options, choose } = useShelves();
  const shelfChoice = { name: 'Category', options, value: shelf, onChange: choose };

  const openShelf = (
    <Deferred placeStyle={styles.fill}>
      <View key={`${shelf} ${isTall} ${columns}`} style={styles.fill}>
        {shelf === OWN_SHELF && <OwnShelfNotice isEmpty={entries.length === 0} />}
        {entries.length > 0 && (
          <ProgramShelf entries={entries} columns={isTall ? columns : undefined} onLoad={onLoad} />
        )}
      </View>
    </Deferred>
  );

  if (isNarrow || !isTall) {
    return (
      <Faceplate style={isNarrow ? styles.stack : styles.strip}>
        <View style={isNarrow ? styles.stackControls : styles.stripControls}>
          <ChoicePill {...shelfChoice} />
          <ProgramActions isTight onLoad={onLoad} />
        </View>
        {openShelf}
      </Faceplate>
    );
  }

  return (
    <Faceplate title="Programs" style={styles.fill}>
      <View style={styles.shelves}>
        <ShelfRail {...shelfChoice} />
        {openShelf}
      </View>
      <View style={styles.footer}>
        <ProgramActions onLoad={onLoad} />
        <PillButton label="Done" icon="check" tone="main" onPress={onClose} />
      </View>
    </Faceplate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: GAP.xs },
  stack: { flex: 1, paddingRight: GAP.sm },
  stackControls: { gap: GAP.xs, padding: GAP.sm, paddingRight: 0 },
  strip: { flex: 1, flexDirection: 'row', padding: GAP.xs },
  stripControls: {
    width: 226,
    justifyContent: 'space-evenly',
    paddingRight: 6,
    borderRightWidth: 1,
    borderRightColor: PALETTE.borderStrong,
  },
  shelves: { flex: 1, flexDirection: 'row', padding: GAP.sm, paddingBottom: 0 },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: GAP.sm,
    borderTopWidth: 1,
    borderTopColor: PALETTE.border,
  },
});
