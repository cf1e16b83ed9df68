import range from 'lodash/range.js';
import { SEQUENCE_MODES, STEPS_PER_BAR } from '../../constants/studio.js';
import { formatCount } from '../../utils/units.js';
import ChoicePill from './ChoicePill.js';

const COUNT_OPTIONS = range(1, STEPS_PER_BAR + 1).map((value) => ({
  value,
  label: formatCount(value, 'step'),
}));
const MODE_OPTIONS = Object.entries(SEQUENCE_MODES).map(([value, label]) => ({ value, label }));

/**
 * The step count and sequence mode of the row called `name`, as two pills for the parent to lay
 * out. `onChange` gets `{ stepCount }` or `{ mode }`.
 */
export default function StepOrderPills({ name, stepCount, mode, onChange, pillStyle }) {
  return (
    <>
      <ChoicePill
        name={`${name} step count`}
        options={COUNT_OPTIONS}
        value={stepCount}
        onChange={(chosen) => onChange({ stepCount: chosen })}
        style={pillStyle}
      />
      <ChoicePill
        name={`${name} mode`}
        options={MODE_OPTIONS}
        value={mode}
        onChange={(chosen) => onChange({ mode: chosen })}
        style={pillStyle}
      />
    </>
  );
}
