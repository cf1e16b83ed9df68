import DrumsScreen from '../drums/DrumsScreen.js';
import MixerScreen from '../mixer/MixerScreen.js';
import PadsScreen from '../pads/PadsScreen.js';
import SequencerScreen from '../sequencer/SequencerScreen.js';
import SongScreen from '../song/SongScreen.js';
import SynthScreen from '../synth/SynthScreen.js';

export const TABS = [
  { name: 'Synth', icon: 'piano', Screen: SynthScreen },
  { name: 'Sequencer', icon: 'stairs', Screen: SequencerScreen },
  { name: 'Drums', icon: 'dots-grid', Screen: DrumsScreen },
  { name: 'Mixer', icon: 'tune-vertical', Screen: MixerScreen },
  { name: 'Song', icon: 'playlist-music', Screen: SongScreen },
  { name: 'Pads', icon: 'gesture-tap', Screen: PadsScreen },
];
