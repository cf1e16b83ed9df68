import PlayableKeys from './PlayableKeys.js';

const ONE_KEY = [{ note: 0, isBlack: false, left: 0, width: 1 }];

/** One key that fills its parent, for trying a sound where there is no keyboard. */
export default function AuditionKey({ note }) {
  return <PlayableKeys keys={ONE_KEY} semitones={note} />;
}
