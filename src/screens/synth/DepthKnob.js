import { Circle, Path } from 'react-native-svg';
import RotaryControl from '../../components/shared/RotaryControl.js';
import { JACKS } from '../../constants/jacks.js';
import { PALETTE } from '../../constants/palette.js';
import { useProgramValue } from '../../contexts/ProgramContext.js';
import { colorOf } from '../../model/cables.js';
import { allCables, cableInto, inputScaledBy, isKnobAwaited } from '../../model/panel/wiring.js';
import { useControl } from './useControl.js';

const AWAITED_MARK = (
  <>
    <Circle r={46} fill={PALETTE.gold} fillOpacity={0.14} stroke={PALETTE.gold} strokeWidth={6} />
    <Path
      testID="awaited knob"
      d="M0 -13V2M0 13v0.1"
      stroke={PALETTE.gold}
      strokeWidth={7}
      strokeLinecap="round"
    />
  </>
);

/** A knob that scales an input. It takes the name and colour of a cable in that input. */
export default function DepthKnob({ id, ...look }) {
  const { control, ...knob } = useControl(id);
  const input = inputScaledBy(id);
  const cable = useProgramValue((program, pattern) =>
    cableInto(allCables(program, pattern), input)
  );
  const isAwaited = useProgramValue((program, pattern) => isKnobAwaited(id, program, pattern));
  if (!cable) return <RotaryControl control={control} {...knob} {...look} />;

  const source = JACKS[cable.fromJack].name;
  return (
    <RotaryControl
      control={{ ...control, label: source, name: `${control.name}, from ${source}` }}
      labelColor={isAwaited ? PALETTE.gold : PALETTE.text}
      {...knob}
      {...look}
    >
      {isAwaited ? AWAITED_MARK : <Circle r={10} fill={colorOf(cable)} />}
    </RotaryControl>
  );
}
