import HelpLine from '../../components/shared/HelpLine.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';

export default function BrushHelp({ isErasing }) {
  const currentPattern = useProjectValue((project) => project.currentPattern);
  const result = isErasing ? 'erase bars' : `place pattern ${currentPattern}`;
  return <HelpLine text={`Tap, or drag along a row, to ${result}. Swipe up to scroll.`} />;
}
