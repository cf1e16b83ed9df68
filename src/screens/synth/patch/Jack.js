import { memo } from 'react';
import { useStore } from 'zustand';
import JackLabel from '../../../components/synth/JackLabel.js';
import { JACKS } from '../../../constants/jacks.js';
import JackLight from '../JackLight.js';

const LFO_OUTPUTS = ['lfoWaveOut', 'lfoPulseOut'];

export default memo(function Jack({ patcher, ...labelProps }) {
  const { jackId } = labelProps;
  const isProbed = useStore(patcher.store, ({ probedJack }) => probedJack === jackId);
  const hasLight = JACKS[jackId].signal === 'trigger' || LFO_OUTPUTS.includes(jackId);
  const light = hasLight && <JackLight jackId={jackId} />;
  return <JackLabel {...labelProps} isProbed={isProbed} light={light} />;
});
