import LevelFader from '../../components/mixer/LevelFader.js';
import { useStripSetting } from './useStripSetting.js';

export default function StripLevel({ strip, name, ...faderProps }) {
  const [level, setLevel] = useStripSetting(strip, 'level');
  return <LevelFader name={`${name} level`} level={level} onChange={setLevel} {...faderProps} />;
}
