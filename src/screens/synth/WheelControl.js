import Wheel from '../../components/synth/Wheel.js';
import { CONTROLS } from '../../constants/controls.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useControl } from './useControl.js';
import { useUnpatchedNotice } from './useUnpatchedNotice.js';

const CENTRE = 0.5;
const DETENT_REACH = 0.04;

export default function WheelControl() {
  const { haptics } = useServices();
  const { position, onChange } = useControl('wheel');
  const noticeIfUnpatched = useUnpatchedNotice('wheelOut');

  // Only a finger is caught: a screen reader's steps are too small to climb out of the detent.
  function handleChange(wanted, finger) {
    const isCaught = finger !== undefined && Math.abs(wanted - CENTRE) < DETENT_REACH;
    onChange(isCaught ? CENTRE : wanted, finger);
    if (isCaught && position !== CENTRE) haptics.tap();
  }

  return (
    <Wheel
      control={CONTROLS.wheel}
      position={position}
      onChange={handleChange}
      onRelease={noticeIfUnpatched}
    />
  );
}
