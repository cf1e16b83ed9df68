import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Tappable from '../../../components/shared/Tappable.js';
import { useIsNarrow } from '../../../components/shared/windowShape.js';
import PatchHelpDisplay from '../../../components/synth/PatchHelpDisplay.js';
import { GAP, PALETTE, TOUCH_SIZE } from '../../../constants/palette.js';
import JackBoard from './JackBoard.js';
import LiveScope from './LiveScope.js';
import { usePatcher } from './usePatcher.js';
import { usePatchHelp } from './usePatchHelp.js';

function HelpWhileTouched({ patcher }) {
  const isShown = useStore(patcher.store, ({ held, isBeingRead }) => held !== null || isBeingRead);
  const probedJack = useStore(patcher.store, (state) => state.probedJack);
  const help = usePatchHelp(patcher);
  const isNarrow = useIsNarrow();
  if (!isShown) return null;
  return (
    <Tappable
      name="Hide the jack’s help"
      onPress={patcher.letGo}
      style={[styles.overToolbar, isNarrow && styles.overTwoRows]}
    >
      <PatchHelpDisplay {...help} />
      <LiveScope
        probedJack={probedJack}
        hasCaption={false}
        style={isNarrow ? styles.fill : styles.scope}
      />
    </Tappable>
  );
}

/**
 * The patch panel of a phone. Its help line and scope cover the toolbar while it is touched, and
 * after a tap for long enough to be read.
 */
export default function CompactPatchPanel({ rows, auditionKey }) {
  const patcher = usePatcher();
  return (
    <View style={styles.fill}>
      <JackBoard rows={rows} patcher={patcher} auditionKey={auditionKey} />
      <HelpWhileTouched patcher={patcher} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overToolbar: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: TOUCH_SIZE + 2 * GAP.xs,
    paddingVertical: GAP.xs,
    flexDirection: 'row',
    gap: GAP.xs,
    backgroundColor: PALETTE.page,
  },
  overTwoRows: { height: 2 * TOUCH_SIZE + 3 * GAP.xs, flexDirection: 'column' },
  scope: { width: 150 },
});
