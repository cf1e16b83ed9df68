import AxisCaption from '../../components/pads/AxisCaption.js';
import PadGraticule from '../../components/pads/PadGraticule.js';
import { PALETTE } from '../../constants/palette.js';
import { useProjectStore } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { padControlsAt } from '../../model/pads.js';
import { formatShare } from '../../utils/units.js';
import SelfReleasingPad from './SelfReleasingPad.js';
import { usePadTarget } from './usePadTarget.js';

const SCREEN_READER_COLUMNS = 11;

export default function ParameterPad() {
  const { sound } = useServices();
  const store = useProjectStore();
  const xName = usePadTarget('x').name;
  const yName = usePadTarget('y').name;
  return (
    <SelfReleasingPad
      name="Parameter pad"
      columns={SCREEN_READER_COLUMNS}
      describe={({ x, y }) => `${xName} ${formatShare(x)}, ${yName} ${formatShare(y)}`}
      color={PALETTE.gold}
      onMove={(place) => sound.setPadControls(padControlsAt(store.getState().present.pads, place))}
      onLift={() => sound.setPadControls(null)}
    >
      <PadGraticule />
      <AxisCaption axis="x" text={xName} />
      <AxisCaption axis="y" text={yName} />
    </SelfReleasingPad>
  );
}
