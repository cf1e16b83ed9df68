import { useState } from 'react';
import PillButton from '../../components/shared/PillButton.js';
import RoundButton from '../../components/shared/RoundButton.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import ExportSheet from './ExportSheet.js';

export default function ExportButton() {
  const [isOpen, setIsOpen] = useState(false);
  const isCompact = useIsCompact();
  const button = { icon: 'export-variant', tone: 'main', onPress: () => setIsOpen(true) };
  return (
    <>
      {isCompact ? (
        <RoundButton name="Export" {...button} />
      ) : (
        <PillButton label="Export" {...button} />
      )}
      {isOpen && <ExportSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
