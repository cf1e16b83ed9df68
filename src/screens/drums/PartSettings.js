import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Faceplate from '../../components/shared/Faceplate.js';
import PillButton from '../../components/shared/PillButton.js';
import StepOrderPills from '../../components/shared/StepOrderPills.js';
import ValueRotary from '../../components/shared/ValueRotary.js';
import { useIsNarrow } from '../../components/shared/windowShape.js';
import { DRUM_NOTE, DRUM_VOLUME, PAN } from '../../constants/mixControls.js';
import { GAP } from '../../constants/palette.js';
import { partName } from '../../model/drumParts.js';
import EmptyPartOffer from './EmptyPartOffer.js';
import PartMuteSolo from './PartMuteSolo.js';
import SampleDisplay from './SampleDisplay.js';
import { useHitWhileStopped, usePartChange, usePartValue, useSampleState } from './usePart.js';

const KNOBS = { note: DRUM_NOTE, volume: DRUM_VOLUME, pan: PAN };

function PartKnob({ row, field, ...knobProps }) {
  const value = usePartValue(row, (part) => part[field]);
  const change = usePartChange(row);
  return (
    <ValueRotary
      {...knobProps}
      control={{ ...KNOBS[field], name: `${partName(row)} ${field}` }}
      value={value}
      onChange={(turned, drag) => change({ [field]: turned }, drag)}
      onRelease={useHitWhileStopped(row)}
    />
  );
}

const PartKnobs = (props) =>
  Object.keys(KNOBS).map((field) => <PartKnob key={field} field={field} {...props} />);

function PartStepOrder({ row, pillStyle }) {
  const order = usePartValue(row, ({ stepCount, mode }) => ({ stepCount, mode }));
  const change = usePartChange(row);
  return <StepOrderPills name={partName(row)} {...order} onChange={change} pillStyle={pillStyle} />;
}

/** The selected part's sample, knobs and step order: a plate on a tablet, one line on a phone. */
export default memo(function PartSettings({ row, isCompact, onSample }) {
  const isNarrow = useIsNarrow();
  const sampleState = useSampleState(row);
  const isEmpty = sampleState === 'empty';
  const sampleButton = (
    <PillButton
      label="Sample"
      icon={isCompact ? undefined : 'waveform'}
      tone={sampleState === 'ready' ? 'plain' : 'main'}
      onPress={() => onSample(row)}
      style={isCompact && styles.compactSample}
    />
  );

  if (isCompact) {
    return (
      <View style={[styles.line, isNarrow && styles.wrapping]}>
        {sampleButton}
        {isEmpty ? (
          <EmptyPartOffer />
        ) : (
          <>
            <PartKnobs row={row} isTextBeside size={36} style={styles.compactKnob} />
            <PartStepOrder row={row} pillStyle={styles.compactPill} />
            <PartMuteSolo row={row} />
          </>
        )}
      </View>
    );
  }

  return (
    <View style={styles.plates}>
      <Faceplate title={`${partName(row)} sound`} style={[styles.plate, styles.soundPlate]}>
        <View style={styles.controls}>
          {sampleButton}
          {isEmpty ? <EmptyPartOffer /> : <SampleDisplay row={row} />}
        </View>
      </Faceplate>
      <View style={styles.pair}>
        <Faceplate title="Playback" style={styles.plate}>
          <View style={styles.controls}>
            <PartKnobs row={row} size={62} style={styles.knob} />
          </View>
        </Faceplate>
        <Faceplate title="Steps" style={styles.plate}>
          <View style={styles.order}>
            <PartStepOrder row={row} />
          </View>
        </Faceplate>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  plates: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  pair: { flexGrow: 1, flexDirection: 'row', gap: GAP.sm },
  plate: { height: 132, flexGrow: 1 },
  // It takes nearly all the spare width, or a line of its own on an upright tablet.
  soundPlate: { flexGrow: 100, flexBasis: 540 },
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.sm, padding: GAP.sm },
  knob: { width: 72, flexGrow: 1 },
  order: { minWidth: 164, gap: GAP.xs, padding: GAP.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
  wrapping: { flexWrap: 'wrap' },
  compactSample: { flexGrow: 1, flexBasis: 66, maxWidth: 98, paddingHorizontal: 0 },
  compactKnob: { flexGrow: 1, flexShrink: 1, flexBasis: 86 },
  compactPill: { flexGrow: 1, paddingLeft: GAP.sm, paddingRight: 2 },
});
