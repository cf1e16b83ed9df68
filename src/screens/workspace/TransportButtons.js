import { useEffect, useRef } from 'react';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';
import RoundButton from '../../components/shared/RoundButton.js';
import { useProjectStore } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { songLength } from '../../model/songLength.js';

export default function TransportButtons() {
  const { sound, kit } = useServices();
  const store = useProjectStore();
  const isPlaying = useStore(sound.status, (status) => status.isPlaying);

  // Play waits for the drum samples. Stop, or leaving the project meanwhile, calls it off.
  const isPlayWantedRef = useRef(false);
  useEffect(() => () => void (isPlayWantedRef.current = false), []);

  async function handlePlay() {
    const { mode, arrangement } = store.getState().present;
    if (mode === 'song' && songLength(arrangement) === 0) {
      toast('The song is empty. Arrange a bar, or switch to Pattern mode.', { id: 'emptySong' });
      return;
    }
    isPlayWantedRef.current = true;
    await kit.whenLoaded();
    if (isPlayWantedRef.current) sound.play();
  }

  function handleStop() {
    isPlayWantedRef.current = false;
    sound.stop();
  }

  return (
    <>
      <RoundButton name="Play" icon="play" isOn={isPlaying} onPress={handlePlay} />
      <RoundButton name="Stop" icon="stop" onPress={handleStop} />
    </>
  );
}
