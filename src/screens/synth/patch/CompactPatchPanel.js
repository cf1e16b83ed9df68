import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import PatchHelpDisplay from '../../../components/synth/PatchHelpDisplay.js';
import { GAP, PALETTE, TOUCH_SIZE } from '../../../constants/palette.js';
import { WIDE_JACK_ROWS } from '../../../constants/panels.js';
import JackBoard from './JackBoard.js';
import LiveScope from './LiveScope.js';
import { usePatcher } from './usePatcher.js';
import { usePatchHelp } from './usePatchHelp.js';

function HelpWhileTouched({ patcher }) {
  const isTouched = useStore(patcher.store, ({ held }) => held !== null);
  const probedJack = useStore(patcher.store, (state) => state.probedJack);
  const help = usePatchHelp(patcher);
  if (!isTouched) return null;
  return (
    <View style={styles.overToolbar}>
      <PatchHelpDisplay {...help} />
      <LiveScope probedJack={probedJack} hasCaption={false} style={styles.scope} />
    </View>
  );
}

/** The patch panel of a phone. Its help line and scope cover the toolbar while it is touched. */
export default function CompactPatchPanel({ auditionKey }) {
  const patcher = usePatcher();
  return (
    <View style={styles.panel}>
      <JackBoard rows={WIDE_JACK_ROWS} patcher={patcher} auditionKey={auditionKey} />
      <HelpWhileTouched patcher={patcher} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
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
  scope: { width: 150 },
});
