import HelpLine from '../../components/shared/HelpLine.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { editedChannel } from '../../model/sequencerChannel.js';

function describeTrigger({ channel, destination, triggerSource }) {
  const usesSwitches = triggerSource === 'step';
  if (destination === 'note') {
    return usesSwitches
      ? 'Switch a step on to play its note. A tie holds the note before.'
      : 'Every step plays. Choose the step trigger for rests and ties.';
  }
  return usesSwitches
    ? `Every knob applies. Trig ${channel} fires on the steps switched on.`
    : `Every knob applies, and Trig ${channel} fires on every step.`;
}

/** Says in a line what a channel's switches do. */
export default function ChannelHelp({ row, style }) {
  const help = useProjectValue((project) => describeTrigger(editedChannel(project, row)));
  return <HelpLine text={help} style={style} />;
}
