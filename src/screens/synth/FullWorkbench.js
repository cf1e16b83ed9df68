import { StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import Deferred from '../../components/shared/Deferred.js';
import { useKnobSize } from '../../components/synth/useKnobSize.js';
import { GAP } from '../../constants/palette.js';
import { FRONT_PANEL_ROWS } from '../../constants/panels.js';
import InsertEffectControls from './InsertEffectControls.js';
import FullPatchPanel from './patch/FullPatchPanel.js';
import PlateRow from './PlateRow.js';

/** The whole instrument at once, for a tablet. SynthWorkbench explains the props. */
export default function FullWorkbench({ toolbarStart, playingStrip, cover, hint }) {
  const knobSize = useKnobSize({ ofWidth: 0.048, ofHeight: 0.07 });

  return (
    <View style={styles.workbench}>
      <View style={styles.toolbar}>
        <View style={styles.toolbarStart}>{toolbarStart}</View>
        <AppText kind="heading">Insert</AppText>
        <InsertEffectControls />
      </View>
      <View style={styles.body}>
        {cover || (
          <View style={styles.panels}>
            <View style={styles.frontPanel}>
              {FRONT_PANEL_ROWS.map((plateIds) => (
                <Deferred key={plateIds[0]} placeStyle={styles.plateRow}>
                  <PlateRow plateIds={plateIds} knobSize={knobSize} />
                </Deferred>
              ))}
            </View>
            <View style={styles.patchPanel}>
              <Deferred>
                <FullPatchPanel knobSize={knobSize} hint={hint} />
              </Deferred>
            </View>
          </View>
        )}
      </View>
      <View style={styles.strip}>
        <Deferred>{playingStrip}</Deferred>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  workbench: { flex: 1, gap: GAP.sm },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  toolbarStart: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  // The panels need their height first, and the keys grow with what a larger window adds.
  body: { flexGrow: 2, flexShrink: 1, flexBasis: 470 },
  strip: { flexGrow: 1, flexBasis: 94 },
  panels: { flex: 1, flexDirection: 'row', gap: GAP.sm },
  frontPanel: { flex: 11, gap: GAP.xs },
  plateRow: { flex: 1 },
  patchPanel: { flex: 9 },
});
