import { StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import Faceplate from '../../components/shared/Faceplate.js';
import { useIsCompact } from '../../components/shared/useIsCompact.js';
import { GAP } from '../../constants/palette.js';
import { channelName } from './controlNames.js';
import ChannelHelp from './ChannelHelp.js';
import ChannelSettings from './ChannelSettings.js';
import ChannelSteps from './ChannelSteps.js';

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
      <ChannelSteps row={row} style={styles.steps} />
    </Faceplate>
  );
}

const styles = StyleSheet.create({
  plate: { flex: 1 },
  settings: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm, padding: 6 },
  destination: { width: 228, flexShrink: 1 },
  pill: { minWidth: 148 },
  help: { flex: 1, textAlign: 'right' },
  steps: { margin: 6, marginTop: 0 },
});
