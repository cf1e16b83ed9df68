import { useStore } from 'zustand';
import RoundButton from '../../components/shared/RoundButton.js';
import { useServices } from '../../contexts/ServicesContext.js';

export default function TransportButtons() {
  const { sound, kit } = useServices();
  const isPlaying = useStore(sound.status, (status) => status.isPlaying);

  async function handlePlay() {
    await kit.whenLoaded();
    sound.play();
  }

  return (
    <>
      <RoundButton name="Play" icon="play" isOn={isPlaying} onPress={handlePlay} />
      <RoundButton name="Stop" icon="stop" onPress={() => sound.stop()} />
    </>
  );
}
