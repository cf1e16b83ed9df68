import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useIsCompact } from '../../components/shared/useIsCompact.js';
import { GAP, TOUCH_SIZE } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import Hint from '../Hint.js';

// A phone has no room to spare, so each hint lies over something that it does not talk about.
const HINTS = [
  {
    id: 'playing',
    text: 'Play the keys to hear the synth. Slide along them to run one note into the next.',
    placeOnPhone: 'overPlates',
  },
  {
    id: 'knobs',
    text: 'Drag a knob up or down. Slide aside for fine steps, or tap it twice to reset it.',
    placeOnPhone: 'overKeys',
  },
  {
    id: 'patching',
    text: 'On the patch panel, drag from a square jack to a round one. Hold a jack to see what it does.',
    placeOnPhone: 'overKeys',
  },
];

/** The first of the synth's hints that has not been dismissed. */
export default function SynthHint() {
  const { settings } = useServices();
  const isCompact = useIsCompact();
  const hint = useStore(settings, ({ dismissedHints }) =>
    HINTS.find(({ id }) => !dismissedHints.includes(id))
  );
  if (!hint) return null;

  const place = isCompact ? styles[hint.placeOnPhone] : styles.overHelpLine;
  return <Hint id={hint.id} text={hint.text} style={place} />;
}

const floating = { position: 'absolute', right: 0, width: 400 };

const styles = StyleSheet.create({
  overPlates: { ...floating, top: TOUCH_SIZE + GAP.xs },
  overKeys: { ...floating, bottom: TOUCH_SIZE },
  overHelpLine: { position: 'absolute', bottom: 0, width: '100%' },
});
