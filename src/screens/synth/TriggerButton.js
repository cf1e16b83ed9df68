import PushButton from '../../components/synth/PushButton.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useFingerHolds } from './useFingerHolds.js';
import { useUnpatchedNotice } from './useUnpatchedNotice.js';

export default function TriggerButton() {
  const { sound, haptics } = useServices();
  const noticeIfUnpatched = useUnpatchedNotice('buttonOut');
  const { held, press, release, strike } = useFingerHolds({
    onStart() {
      sound.setButton(true);
      haptics.tap();
      noticeIfUnpatched();
    },
    onEnd: () => sound.setButton(false),
  });

  return (
    <PushButton
      isDown={held.length > 0}
      onPress={(finger) => press(finger, 'button')}
      onRelease={release}
      onStrike={() => strike('button')}
    />
  );
}
