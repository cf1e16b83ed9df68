import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import ChoicePill from '../../components/shared/ChoicePill.js';
import { housing } from '../../components/shared/housing.js';
import Icon from '../../components/shared/Icon.js';
import Tappable from '../../components/shared/Tappable.js';
import { useIsCompact, useIsNarrow } from '../../components/shared/windowShape.js';
import { GAP, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import { KEYBOARD_WIDTHS } from '../../constants/studio.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { layOutKeys } from '../../model/panel/keyLayout.js';
import OctaveShift from './OctaveShift.js';
import PlayableKeys from './PlayableKeys.js';
import TriggerButton from './TriggerButton.js';
import WheelControl from './WheelControl.js';

const WIDTH_OPTIONS = KEYBOARD_WIDTHS.map((value) => ({ value, label: `${value} keys` }));

function ProjectKeys() {
  const keyCount = useProjectValue((project) => project.keyboardWidth);
  const octave = useProjectValue((project) => project.keyboardOctave);
  const keys = useMemo(() => layOutKeys(keyCount), [keyCount]);
  return <PlayableKeys keys={keys} semitones={12 * octave} />;
}

function WidthChoice() {
  const keyCount = useProjectValue((project) => project.keyboardWidth);
  const edit = useProjectEdit();
  return (
    <ChoicePill
      name="Keyboard width"
      options={WIDTH_OPTIONS}
      value={keyCount}
      onChange={(chosen) => edit((project) => (project.keyboardWidth = chosen))}
      style={styles.widthPill}
    />
  );
}

function OctaveReadout({ label }) {
  const octave = useProjectValue((project) => project.keyboardOctave);
  return (
    <View style={styles.readout}>
      <AppText kind="label">{label}</AppText>
      <AppText kind="value">{octave > 0 ? `+${octave}` : octave}</AppText>
    </View>
  );
}

function OpenControls({ style }) {
  return (
    <View style={style}>
      <View style={styles.row}>
        <TriggerButton />
        <WidthChoice />
      </View>
      <OctaveShift style={styles.octaveRow}>
        <OctaveReadout label="Octave" />
      </OctaveShift>
    </View>
  );
}

// They open in line, not in a sheet, so that the button can be played along with the keys.
function FoldingControls() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <OctaveShift style={styles.octaveStack} />
      <Tappable
        name="Button and keyboard width"
        isOn={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.fold}
      >
        <OctaveReadout label="Oct" />
        <Icon
          name={isOpen ? 'chevron-left' : 'dots-horizontal'}
          color={isOpen ? PALETTE.purpleText : PALETTE.text}
        />
      </Tappable>
      {isOpen && (
        <View style={styles.column}>
          <TriggerButton />
          <WidthChoice />
        </View>
      )}
    </>
  );
}

/** The wheel, the button and the project's keyboard. */
export default function PlayingStrip() {
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();

  if (isNarrow) {
    return (
      <View style={styles.stack}>
        <ProjectKeys />
        <View style={styles.underKeys}>
          <WheelControl />
          <OpenControls style={styles.sideBySide} />
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.strip, { gap: isCompact ? GAP.xs : GAP.sm }]}>
      <WheelControl />
      {isCompact ? <FoldingControls /> : <OpenControls style={styles.column} />}
      <ProjectKeys />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1, gap: GAP.xs },
  underKeys: { height: 76, flexDirection: 'row' },
  sideBySide: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  column: { justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', gap: GAP.xs },
  octaveRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP.xs,
  },
  octaveStack: { flexDirection: 'column-reverse', justifyContent: 'space-evenly' },
  widthPill: { flexShrink: 1 },
  readout: { alignItems: 'center', gap: 2 },
  fold: { ...housing(), width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'space-evenly' },
});
