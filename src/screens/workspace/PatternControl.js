import debounce from 'lodash/debounce.js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/shared/AppText.js';
import Sheet from '../../components/shared/Sheet.js';
import { useIsNarrow } from '../../components/shared/windowShape.js';
import PatternButton from '../../components/workspace/PatternButton.js';
import { PATTERN_COUNT } from '../../constants/studio.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import PatternSlots from '../song/PatternSlots.js';
import PlayModeSwitch from '../song/PlayModeSwitch.js';

const SLOT_HEIGHT = 72;

const WHAT_PLAYS = {
  pattern: 'Play loops the pattern that you edit.',
  song: 'Play follows the song, so you hear the pattern that you edit only on its bars.',
};

/** The number of the pattern that plays, or null. */
function usePlayingPattern() {
  const { sound } = useServices();
  const isPlaying = useStore(sound.status, (status) => status.isPlaying);
  const [index, setIndex] = useState(null);

  useEffect(() => {
    if (!isPlaying) return undefined;
    // React Native ranks a web view's message as urgent as a tap, so state set in its handler would
    // make a tab that is being built in slices start again. State set from a timer waits its turn.
    const setIndexSoon = debounce(setIndex);
    const unwatch = sound.watch('position', ({ patternIndex }) => setIndexSoon(patternIndex));
    return () => {
      unwatch();
      setIndexSoon.cancel();
      setIndex(null);
    };
  }, [sound, isPlaying]);

  return index;
}

function PatternSheet({ mode, onClose }) {
  const columns = useIsNarrow() ? 4 : 8;
  const height = (PATTERN_COUNT / columns) * SLOT_HEIGHT;
  return (
    <Sheet title="Switch pattern" width={640} onClose={onClose}>
      <PatternSlots columns={columns} onChosen={onClose} style={{ height }} />
      <PlayModeSwitch pillStyle={styles.mode} />
      <AppText kind="muted">{WHAT_PLAYS[mode]}</AppText>
    </Sheet>
  );
}

export default function PatternControl() {
  const currentPattern = useProjectValue((project) => project.currentPattern);
  const mode = useProjectValue((project) => project.mode);
  const playingPattern = usePlayingPattern();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PatternButton
        index={currentPattern}
        playingIndex={playingPattern}
        mode={mode}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PatternSheet mode={mode} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  mode: { flex: 1 },
});
