import RotaryControl from '../../components/shared/RotaryControl.js';
import SlideSwitch from '../../components/synth/SlideSwitch.js';
import WaveGlyph from '../../components/synth/WaveGlyph.js';
import { useProgramEdit, useProgramValue } from '../../contexts/ProgramContext.js';
import { inputScaledBy } from '../../model/panel/wiring.js';
import DepthKnob from './DepthKnob.js';
import { useControl } from './useControl.js';

const SWITCHES = {
  tempoSync: { name: 'Tempo sync', label: 'Tempo sync' },
  modKey: { name: 'Modulation key', label: 'Mod key' },
};

function PlainKnob({ id, ...look }) {
  return <RotaryControl {...useControl(id)} {...look} />;
}

function WaveKnob({ id, ...look }) {
  const knob = useControl(id);
  return (
    <RotaryControl {...knob} {...look}>
      <WaveGlyph wave={knob.control.range.toValue(knob.position)} />
    </RotaryControl>
  );
}

function CircuitSwitch({ id, ...look }) {
  const { control, position, onChange } = useControl(id);
  const circuit = control.range.toValue(position);
  return (
    <SlideSwitch
      name="Late filter circuit"
      label={control.label}
      valueText={control.format(circuit)}
      isOn={circuit === 'late'}
      onPress={() => onChange(control.range.toPosition(circuit === 'late' ? 'early' : 'late'))}
      {...look}
    />
  );
}

function ProgramSwitch({ id, ...look }) {
  const isOn = useProgramValue((program) => program[id]);
  const edit = useProgramEdit();
  return (
    <SlideSwitch
      {...SWITCHES[id]}
      valueText={isOn ? 'On' : 'Off'}
      isOn={isOn}
      onPress={() => edit((program) => (program[id] = !isOn))}
      {...look}
    />
  );
}

const SPECIAL_CONTROLS = {
  osc1Wave: WaveKnob,
  osc2Wave: WaveKnob,
  lfoShape: WaveKnob,
  filterCircuit: CircuitSwitch,
  tempoSync: ProgramSwitch,
  modKey: ProgramSwitch,
};

/** The knob or switch for one of CONTROL_PLATES' ids. It also takes `size` and `style`. */
export default function PanelControl(props) {
  const Control = SPECIAL_CONTROLS[props.id] ?? (inputScaledBy(props.id) ? DepthKnob : PlainKnob);
  return <Control {...props} />;
}
