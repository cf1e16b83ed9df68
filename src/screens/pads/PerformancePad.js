import { useSharedValue } from 'react-native-reanimated';
import NoteLanes from '../../components/pads/NoteLanes.js';
import { PALETTE } from '../../constants/palette.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { laneAt, padNotes } from '../../model/pads.js';
import { noteName } from '../../utils/notes.js';
import { formatShare } from '../../utils/units.js';
import { useHeldNote } from '../useHeldNote.js';
import SelfReleasingPad from './SelfReleasingPad.js';

export default function PerformancePad() {
  const key = useProjectValue((project) => project.pads.key);
  const scale = useProjectValue((project) => project.pads.scale);
  const heldNote = useHeldNote('pad');
  const playingLane = useSharedValue(null);
  const notes = padNotes(key, scale);

  function handleMove({ x, y }) {
    const lane = laneAt(x, notes.length);
    heldNote.hold(notes[lane], y);
    playingLane.set(lane);
  }

  function handleLift() {
    heldNote.release();
    playingLane.set(null);
  }

  const describe = ({ x, y }) =>
    `${noteName(notes[laneAt(x, notes.length)])}, velocity ${formatShare(y)}`;

  return (
    <SelfReleasingPad
      name="Performance pad"
      columns={notes.length}
      describe={describe}
      color={PALETTE.teal}
      onMove={handleMove}
      onLift={handleLift}
    >
      <NoteLanes notes={notes} playingLane={playingLane} />
    </SelfReleasingPad>
  );
}
