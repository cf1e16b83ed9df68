import mapValues from 'lodash/mapValues.js';
import { StyleSheet, View } from 'react-native';
import Faceplate from '../../components/shared/Faceplate.js';
import EnvelopeSketch from '../../components/synth/EnvelopeSketch.js';
import { GAP } from '../../constants/palette.js';
import { CONTROL_PLATES } from '../../constants/panels.js';
import { useProgramValue } from '../../contexts/ProgramContext.js';
import JackLight from './JackLight.js';
import PanelControl from './PanelControl.js';

/** Each prop is a stage of the envelope, and gives the id of its knob. */
function Envelope(knobIds) {
  const stages = useProgramValue(({ params }) => mapValues(knobIds, (id) => params[id]));
  return <EnvelopeSketch stages={stages} />;
}

const ACCESSORIES = {
  lfo: <JackLight jackId="lfoWaveOut" />,
  env1: <Envelope delay="env1Delay" attack="env1Attack" release="env1Release" />,
  env2: (
    <Envelope
      attack="env2Attack"
      decay="env2Decay"
      sustain="env2Sustain"
      hold="env2Hold"
      release="env2Release"
    />
  ),
};

// A plate takes in the gaps that it spans, so that plates line up from row to row.
const spanning = (places) => ({ flexGrow: places, flexBasis: places * 2 * GAP.xs - GAP.xs });

/** Plates of the front panel side by side, by their ids in CONTROL_PLATES, then `children`. */
export default function PlateRow({ plateIds, knobSize, children }) {
  return (
    <View style={styles.row}>
      {plateIds.map((plateId) => {
        const { title, controlIds, places = controlIds.length } = CONTROL_PLATES[plateId];
        return (
          <Faceplate
            key={plateId}
            title={title}
            accessory={ACCESSORIES[plateId]}
            style={spanning(places)}
          >
            <View style={styles.controls}>
              {controlIds.map((id) => (
                <PanelControl key={id} id={id} size={knobSize} style={styles.control} />
              ))}
            </View>
          </Faceplate>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: GAP.xs },
  controls: { flex: 1, flexDirection: 'row' },
  control: { flex: 1 },
});
