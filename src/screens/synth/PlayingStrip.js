import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChoicePill from '../../components/shared/ChoicePill.js';
import RoundButton from '../../components/shared/RoundButton.js';
import { useIsCompact } from '../../components/shared/useIsCompact.js';
import { GAP } from '../../constants/palette.js';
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
    />
  );
}

function OpenControls() {
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        <TriggerButton />
        <WidthChoice />
      </View>
      <OctaveShift />
    </View>
  );
}

// They open in line, not in a sheet, so that the button can be played along with the keys.
function FoldingControls() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <OctaveShift isStacked />
      <RoundButton
        name="Button and keyboard width"
        icon={isOpen ? 'chevron-left' : 'dots-vertical'}
        isOn={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.fold}
      />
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
  return (
    <View style={[styles.strip, { gap: isCompact ? GAP.xs : GAP.sm }]}>
      <WheelControl />
      {isCompact ? <FoldingControls /> : <OpenControls />}
      <ProjectKeys />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row' },
  column: { justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', gap: GAP.xs },
  fold: { alignSelf: 'center' },
});
