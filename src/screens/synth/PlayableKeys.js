import Keybed from '../../components/synth/Keybed.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { markHintFollowed } from './synthHints.js';
import { useFingerHolds } from './useFingerHolds.js';

/** Keys from layOutKeys that play the keyboard voice, moved by `semitones`. */
export default function PlayableKeys({ keys, semitones }) {
  const { sound, haptics, settings } = useServices();
  const { held, press, release, strike } = useFingerHolds({
    onStart(note) {
      sound.noteOn('keyboard', note);
      haptics.tap();
    },
    onEnd(note) {
      sound.noteOff('keyboard', note);
      markHintFollowed(settings, 'playing');
    },
  });

  return (
    <Keybed
      keys={keys}
      semitones={semitones}
      heldNotes={held}
      onPress={press}
      onRelease={release}
      onStrike={strike}
    />
  );
}
