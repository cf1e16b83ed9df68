import { useState } from 'react';
import RoundButton from '../../components/shared/RoundButton.js';
import SoundCheckSheet from './SoundCheckSheet.js';

export default function SoundCheckButton({ tone }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        name="Sound check"
        icon="speedometer"
        tone={tone}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SoundCheckSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
