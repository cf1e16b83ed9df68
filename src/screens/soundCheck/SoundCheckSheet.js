import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/shared/AppText.js';
import Icon from '../../components/shared/Icon.js';
import PillButton from '../../components/shared/PillButton.js';
import Sheet from '../../components/shared/Sheet.js';
import Readout from '../../components/soundCheck/Readout.js';
import { GAP, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { formatHertz, formatSeconds, formatShare } from '../../utils/units.js';

// Above this share of the time, one slow block is likely to be heard as a click.
const HEAVY_LOAD = 0.7;

// WebKit ignores Web Audio's latencyHint, so on iOS the switch would do nothing.
const CAN_CHOOSE_BUFFER = Platform.OS !== 'ios';

const STATES = {
  starting: { title: 'Sound is starting', icon: 'timer-sand', color: PALETTE.gold },
  running: { title: 'Sound is running', icon: 'check-circle', color: PALETTE.teal },
  failed: { title: 'Sound could not start', icon: 'alert-circle', color: PALETTE.danger },
};

export default function SoundCheckSheet({ onClose }) {
  const { sound, settings } = useServices();
  const { state, failure } = useStore(sound.status);
  const largeBuffer = useStore(settings, (values) => values.largeBuffer);
  const [latestHealth, setLatestHealth] = useState({});
  const health = state === 'running' ? latestHealth : {};
  const isHeavy = health.load > HEAVY_LOAD;
  const { title, icon, color } = STATES[state];

  useEffect(() => sound.watch('health', setLatestHealth), [sound]);

  return (
    <Sheet title="Sound check" onClose={onClose}>
      <View style={styles.row}>
        <Icon name={icon} size={28} color={color} />
        <View style={styles.words} aria-live="polite">
          <AppText kind="strong">{title}</AppText>
          {failure !== null && <AppText kind="muted">{failure}</AppText>}
          {isHeavy && (
            <AppText kind="muted">This device can barely keep up, and may crackle.</AppText>
          )}
        </View>
        <PillButton
          label={state === 'failed' ? 'Retry' : 'Restart'}
          tone={state === 'failed' ? 'main' : 'plain'}
          onPress={sound.retry}
          style={styles.button}
        />
      </View>

      <View style={styles.readouts}>
        <Readout label="Sample rate" value={health.sampleRate} format={formatHertz} />
        <Readout
          label="Output latency"
          value={health.outputLatencySeconds}
          format={formatSeconds}
        />
        <Readout label="Round trip" value={health.roundTripSeconds} format={formatSeconds} />
        <Readout label="Load" value={health.load} format={formatShare} isAlarming={isHeavy} />
      </View>

      {CAN_CHOOSE_BUFFER && (
        <View style={styles.row}>
          <View style={styles.words}>
            <AppText kind="strong">Larger buffer</AppText>
            <AppText kind="muted">
              Turn this on if you hear crackles. Keys will answer a little later. Changing it stops
              playback.
            </AppText>
          </View>
          <PillButton
            name="Larger buffer"
            label={largeBuffer ? 'On' : 'Off'}
            role="switch"
            isOn={largeBuffer}
            onPress={() => settings.setState({ largeBuffer: !largeBuffer })}
            style={styles.button}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  words: { flex: 1, gap: 2 },
  button: { minWidth: 92 },
  readouts: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
});
