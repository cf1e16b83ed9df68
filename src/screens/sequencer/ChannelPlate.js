import { StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import Deferred from '../../components/shared/Deferred.js';
import Faceplate from '../../components/shared/Faceplate.js';
import HelpLine from '../../components/shared/HelpLine.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import { GAP } from '../../constants/palette.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { channelName, editedChannel } from '../../model/sequencerChannel.js';
import ChannelSettings from './ChannelSettings.js';
import ChannelSteps from './ChannelSteps.js';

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
function ChannelHelp({ row, style }) {
  const help = useProjectValue((project) => describeTrigger(editedChannel(project, row)));
  return <HelpLine text={help} style={style} />;
}

export default function ChannelPlate({ row }) {
  const isCompact = useIsCompact();
  const jacks = (
    <AppText kind="label">
      Jacks: CV {row + 1} · Trig {row + 1}
    </AppText>
  );
  return (
    <Faceplate title={channelName(row)} accessory={jacks} style={styles.plate}>
      <View style={styles.settings}>
        <ChannelSettings row={row} pillStyle={styles.pill} destinationStyle={styles.destination} />
        {!isCompact && <ChannelHelp row={row} style={styles.help} />}
      </View>
      <Deferred>
        <ChannelSteps row={row} style={styles.steps} />
      </Deferred>
    </Faceplate>
  );
}

const styles = StyleSheet.create({
  plate: { flex: 1 },
  settings: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm, padding: 6 },
  destination: { width: 228, flexShrink: 1 },
  pill: { minWidth: 148 },
  help: { flex: 1 },
  steps: { margin: 6, marginTop: 0 },
});
