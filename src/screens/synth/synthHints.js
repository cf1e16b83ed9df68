const HINTS = [
  { id: 'playing', text: 'Play the keys. Slide along them to run one note into the next.' },
  {
    id: 'knobs',
    text: 'Drag a knob up or down. Slide aside for fine steps, or tap it twice to reset it.',
  },
  {
    id: 'patching',
    text: 'On the patch panel, drag from a square jack to a round one. Tap a jack to see what it does.',
  },
];

/** The first of the synth's hints that has not been dismissed, if any. */
export const currentHint = ({ dismissedHints }) =>
  HINTS.find(({ id }) => !dismissedHints.includes(id));

/** Doing what the hint says dismisses it. One that has not had its turn is kept. */
export function markHintFollowed(settings, id) {
  const state = settings.getState();
  if (currentHint(state)?.id === id) state.dismissHint(id);
}
