import ValueRotary from '../../components/shared/ValueRotary.js';
import { PAN } from '../../constants/mixControls.js';
import { useStripSetting } from './useStripSetting.js';

export default function StripPan({ strip, name, label = PAN.label, ...knobProps }) {
  const [pan, setPan] = useStripSetting(strip, 'pan');
  const control = { ...PAN, name: `${name} pan`, label };
  return <ValueRotary control={control} value={pan} onChange={setPan} {...knobProps} />;
}
