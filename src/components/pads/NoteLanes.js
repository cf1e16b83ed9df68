import { StyleSheet, View } from 'react-native';
import { PALETTE, withOpacity } from '../../constants/palette.js';
import { KEY_NAMES, noteName } from '../../utils/notes.js';
import AppText from '../shared/AppText.js';
import StepMarker from '../shared/StepMarker.js';
import { useIsCompact } from '../shared/windowShape.js';
import AxisCaption from './AxisCaption.js';

const MOST_LANES_WITH_OCTAVES = { phone: 13, tablet: 19 };

/** The performance pad's print: a named lane for each note. `playingLane` is a shared value. */
export default function NoteLanes({ notes, playingLane }) {
  const isCrowded = notes.length > MOST_LANES_WITH_OCTAVES[useIsCompact() ? 'phone' : 'tablet'];
  return (
    <View style={styles.lanes}>
      {notes.map((note, lane) => {
        const isKeyNote = (note - notes[0]) % 12 === 0;
        const keyName = KEY_NAMES[note % 12];
        return (
          <View key={note} style={[styles.lane, isKeyNote && styles.keyLane]}>
            <AppText
              kind="value"
              color={isKeyNote ? PALETTE.gold : PALETTE.textMuted}
              style={[styles.name, isCrowded && keyName.endsWith('#') && styles.raised]}
            >
              {isCrowded ? keyName : noteName(note)}
            </AppText>
          </View>
        );
      })}
      <StepMarker step={playingLane} columns={notes.length} style={styles.playing} />
      <AxisCaption axis="y" text="Velocity" />
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { flex: 1, flexDirection: 'row' },
  lane: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRightWidth: 1,
    borderRightColor: withOpacity(PALETTE.purpleText, 0.16),
  },
  keyLane: { backgroundColor: withOpacity(PALETTE.purpleText, 0.1) },
  name: { width: 30, marginBottom: 8, textAlign: 'center' },
  raised: { marginBottom: 24 },
  playing: { borderWidth: 0, borderRadius: 0, backgroundColor: withOpacity(PALETTE.teal, 0.2) },
});
