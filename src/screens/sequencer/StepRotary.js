import { useShallow } from 'zustand/react/shallow';
import RotaryControl from '../../components/shared/RotaryControl.js';
import { PALETTE } from '../../constants/palette.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import {
  editedChannel,
  firesAt,
  restPosition,
  stepControl,
  stepName,
} from '../../model/sequencerChannel.js';
import { useHeldNote } from '../useHeldNote.js';

function selectKnob(project, row, step) {
  const channel = editedChannel(project, row);
  const { destination, steps } = channel;
  return {
    control: stepControl(destination, project.program.tempoSync),
    position: steps[step],
    rest: restPosition(destination, project.program),
    isNote: destination === 'note',
    isFiring: firesAt(channel, step),
  };
}

export default function StepRotary({ row, step, size, style }) {
  const { sound } = useServices();
  const edit = useProjectEdit();
  const heldNote = useHeldNote('keyboard');
  const { control, position, rest, isNote, isFiring } = useProjectValue(
    useShallow((project) => selectKnob(project, row, step))
  );

  function soundNoteAt(notePosition) {
    const isHeard = isNote && !sound.status.getState().isPlaying;
    if (isHeard) heldNote.hold(control.range.toValue(notePosition));
    else heldNote.release();
  }

  function handleChange(newPosition, drag) {
    // A screen reader turns the knob with no finger, so nothing would end its note.
    if (drag) soundNoteAt(newPosition);
    edit((project) => (editedChannel(project, row).steps[step] = newPosition), drag);
  }

  const { range, format } = control;
  return (
    <RotaryControl
      control={{ name: stepName(row, step), range, format, init: range.toValue(rest) }}
      position={position}
      onGrab={() => soundNoteAt(position)}
      onChange={handleChange}
      onRelease={heldNote.release}
      color={isNote && !isFiring ? PALETTE.textMuted : PALETTE.purpleText}
      size={size}
      style={style}
    />
  );
}
