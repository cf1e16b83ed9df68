import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { housing } from '../../../components/shared/housing.js';
import PatchHelpDisplay from '../../../components/synth/PatchHelpDisplay.js';
import { CORNER, GAP, PALETTE, TOUCH_SIZE } from '../../../constants/palette.js';
import { CONTROL_PLATES, SQUARE_JACK_ROWS } from '../../../constants/panels.js';
import { GENERAL_HELP } from '../../../model/panel/patchHelp.js';
import PanelControl from '../PanelControl.js';
import JackBoard from './JackBoard.js';
import LiveScope from './LiveScope.js';
import { usePatcher } from './usePatcher.js';
import { usePatchHelp } from './usePatchHelp.js';

function Help({ patcher, hint }) {
  const help = usePatchHelp(patcher);
  return (
    <View style={styles.help}>
      <PatchHelpDisplay {...(help ?? GENERAL_HELP)} />
      {!help && hint}
    </View>
  );
}

function ProbedScope({ patcher }) {
  const probedJack = useStore(patcher.store, (state) => state.probedJack);
  return <LiveScope probedJack={probedJack} onUnprobe={patcher.unprobe} style={styles.scope} />;
}

/** The patch panel with its help line, processor knobs and scope. A `hint` borrows the help line. */
export default function FullPatchPanel({ knobSize, hint }) {
  const patcher = usePatcher();
  return (
    <View style={styles.panel}>
      <Help patcher={patcher} hint={hint} />
      <View style={styles.jacks}>
        <JackBoard rows={SQUARE_JACK_ROWS} patcher={patcher} />
      </View>
      <View style={styles.shelf}>
        <View style={styles.processorKnobs}>
          {CONTROL_PLATES.processor.controlIds.map((id) => (
            <PanelControl key={id} id={id} size={0.8 * knobSize} style={styles.knob} />
          ))}
        </View>
        <ProbedScope patcher={patcher} />
      </View>
    </View>
  );
}

const TUCK = CORNER.card + GAP.xs;

const styles = StyleSheet.create({
  panel: { flex: 1, gap: GAP.xs },
  help: { height: TOUCH_SIZE + 2 },
  jacks: { flex: 1, zIndex: 1 },
  shelf: { flexDirection: 'row', gap: GAP.xs },
  // Tucked under the processor's plate, which has six of its row's nine jacks.
  processorKnobs: {
    ...housing(PALETTE.well),
    flexGrow: 6,
    flexBasis: 5 * GAP.xs,
    flexDirection: 'row',
    marginTop: -TUCK,
    paddingTop: TUCK + 1,
    paddingBottom: GAP.xs,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  knob: { flex: 1 },
  scope: { flexGrow: 3, flexBasis: 2 * GAP.xs },
});
