import RotaryControl from './RotaryControl.js';

/** A knob for a value that is stored in its own units, such as pan or swing. */
export default function ValueRotary({ control, value, onChange, ...props }) {
  const { range } = control;
  return (
    <RotaryControl
      control={control}
      position={range.toPosition(value)}
      onChange={(position, drag) => onChange(range.toValue(position), drag)}
      {...props}
    />
  );
}
