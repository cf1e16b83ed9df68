import SynthScreen from '../synth/SynthScreen.js';

export const TABS = [{ name: 'Synth', icon: 'piano', Screen: SynthScreen }];
