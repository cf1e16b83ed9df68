import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Faceplate from '../../../components/shared/Faceplate.js';
import ValueRotary from '../../../components/shared/ValueRotary.js';
import { DRUM_NOTE } from '../../../constants/mixControls.js';
import { GAP } from '../../../constants/palette.js';
import { CAPTURE_SECONDS } from '../../../constants/studio.js';
import { logRange } from '../../../utils/ranges.js';
import { formatSeconds } from '../../../utils/units.js';
import TriggerButton from '../../synth/TriggerButton.js';
import WheelControl from '../../synth/WheelControl.js';
import AuditionPad from './AuditionPad.js';

const KNOBS = {
  note: { ...DRUM_NOTE, name: 'Sampled note' },
  gateSeconds: {
    name: 'Gate length',
    label: 'Gate',
    range: logRange(0.005, CAPTURE_SECONDS),
    format: formatSeconds,
    init: 0.25,
  },
};

function HitKnob({ recipeStore, field, onRelease }) {
  const value = useStore(recipeStore, ({ present }) => present[field]);
  const { edit } = recipeStore.getState();
  return (
    <ValueRotary
      control={KNOBS[field]}
      size={56}
      value={value}
      onChange={(turned, drag) => edit((recipe) => (recipe[field] = turned), drag)}
      onRelease={onRelease}
      style={styles.knob}
    />
  );
}

/** In the keyboard's place: the note that is sampled, how long it is held, and a pad to hear it. */
export default function HitStrip({ recipeStore, onHit }) {
  return (
    <View style={styles.strip}>
      <WheelControl />
      <Faceplate style={styles.knobs}>
        <TriggerButton />
        <HitKnob recipeStore={recipeStore} field="note" onRelease={onHit} />
        <HitKnob recipeStore={recipeStore} field="gateSeconds" onRelease={onHit} />
      </Faceplate>
      <AuditionPad caption="Tap to hear" onHit={onHit} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', gap: GAP.xs },
  knobs: { flexDirection: 'row', alignItems: 'center', paddingLeft: GAP.md },
  knob: { width: 88, alignSelf: 'stretch' },
});
