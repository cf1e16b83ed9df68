import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Faceplate from '../../components/shared/Faceplate.js';
import { useIsNarrow } from '../../components/shared/windowShape.js';
import { useKnobSize } from '../../components/synth/useKnobSize.js';
import { GAP } from '../../constants/palette.js';
import { FRONT_PANEL_ROWS, NARROW_JACK_ROWS, WIDE_JACK_ROWS } from '../../constants/panels.js';
import InsertEffectControls from './InsertEffectControls.js';
import CompactPatchPanel from './patch/CompactPatchPanel.js';
import FullPatchPanel from './patch/FullPatchPanel.js';
import LiveScope from './patch/LiveScope.js';
import PlateRow from './PlateRow.js';
import SectionPills from './SectionPills.js';

const PHONE = {
  knobShares: { ofWidth: 0.085, ofHeight: 0.148 },
  sections: {
    Osc: [['osc1', 'drift', 'osc2']],
    Filters: [['highpass', 'circuit', 'lowpass']],
    Env: [['env1', 'env2']],
    Mod: [['pitch', 'lfo']],
    Amp: [['amp', 'processor']],
    Patch: [],
    Effect: [],
  },
  scopeBeside: 'amp',
  effectSection: 'Effect',
  jackRows: WIDE_JACK_ROWS,
  bodyToStrip: 1,
};

const NARROW = {
  ...PHONE,
  knobShares: { ofWidth: 0.14, ofHeight: 0.06 },
  sections: {
    Osc: [['osc1'], ['osc2'], ['pitch', 'drift']],
    Filters: [['highpass'], ['lowpass'], ['circuit', 'amp']],
    Mod: [['lfo'], ['env1'], ['env2']],
    Patch: [],
    Effect: [['processor']],
  },
  jackRows: NARROW_JACK_ROWS,
  bodyToStrip: 1.75,
};

// A tablet that is upright or shares its screen has the height for a whole panel over the keys.
const TALL = {
  knobShares: { ofWidth: 0.085, ofHeight: 0.065 },
  sections: { Panel: FRONT_PANEL_ROWS, Patch: [] },
  effectSection: 'Panel',
  bodyToStrip: 4.5,
};
const TALL_FROM_HEIGHT = 820;

function useLayout() {
  const { height } = useWindowDimensions();
  if (useIsNarrow()) return NARROW;
  return height < TALL_FROM_HEIGHT ? PHONE : TALL;
}

function Section({ name, layout, auditionKey }) {
  const knobSize = useKnobSize(layout.knobShares);
  if (name === 'Patch' && layout === TALL) return <FullPatchPanel knobSize={knobSize} />;
  if (name === 'Patch') {
    return <CompactPatchPanel rows={layout.jackRows} auditionKey={auditionKey} />;
  }
  return (
    <>
      {layout.sections[name].map((plateIds) => (
        <PlateRow key={plateIds[0]} plateIds={plateIds} knobSize={knobSize}>
          {plateIds.includes(layout.scopeBeside) && <LiveScope style={styles.scope} />}
        </PlateRow>
      ))}
      {name === layout.effectSection && (
        <Faceplate title="Insert effect" style={styles.effectPlate}>
          <InsertEffectControls
            knobSize={knobSize}
            isStacked={layout === NARROW}
            style={styles.effect}
          />
        </Faceplate>
      )}
    </>
  );
}

/** The instrument one section at a time, for a phone. SynthWorkbench explains the props. */
export default function CompactWorkbench(props) {
  const { toolbarStart, playingStrip, auditionKey, cover, onUncover, hint } = props;
  const layout = useLayout();
  const [chosen, setChosen] = useState(null);
  const section = chosen in layout.sections ? chosen : Object.keys(layout.sections)[0];
  const jacksTakeStrip = layout !== TALL && section === 'Patch' && !cover;

  function handleChoose(name) {
    setChosen(name);
    if (cover) onUncover();
  }

  return (
    <View style={styles.workbench}>
      <View style={layout === NARROW ? styles.stackedToolbar : styles.toolbar}>
        <View style={[styles.toolbarStart, layout !== NARROW && styles.besidePills]}>
          {toolbarStart}
        </View>
        <SectionPills
          sections={layout.sections}
          current={cover ? null : section}
          onChoose={handleChoose}
        />
      </View>
      <View style={[styles.body, { flex: layout.bodyToStrip }]}>
        {cover || <Section name={section} layout={layout} auditionKey={auditionKey} />}
      </View>
      {!jacksTakeStrip && (
        <View style={styles.strip}>
          {playingStrip}
          {!cover && hint}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  workbench: { flex: 1, gap: GAP.xs },
  toolbar: { flexDirection: 'row', gap: GAP.sm },
  stackedToolbar: { gap: GAP.xs },
  besidePills: { width: '34%' },
  toolbarStart: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
  body: { minHeight: 110, gap: GAP.xs },
  strip: { flex: 1 },
  scope: { flex: 3 },
  effectPlate: { flex: 1 },
  effect: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center', paddingHorizontal: GAP.sm },
});
