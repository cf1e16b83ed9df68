import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import AppText from '../../../components/shared/AppText.js';
import { housing } from '../../../components/shared/housing.js';
import Icon from '../../../components/shared/Icon.js';
import Tappable from '../../../components/shared/Tappable.js';
import { useMeasuredSize } from '../../../components/shared/useMeasuredSize.js';
import ScopeGlass from '../../../components/synth/ScopeGlass.js';
import { PALETTE } from '../../../constants/palette.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useSoundFeed } from '../../../contexts/useSoundFeed.js';
import { jackName } from '../../../model/panel/patchHelp.js';
import { scopeTrace } from '../../../model/panel/traces.js';

const NO_SIGNAL = { points: [0, 0], seconds: 1 };

function Beam({ jackId, size }) {
  const { sound } = useServices();
  const trace = useSharedValue(scopeTrace(NO_SIGNAL, size));

  useFocusEffect(useCallback(() => void sound.setProbe(jackId), [sound, jackId]));
  useSoundFeed(
    'scope',
    useCallback((reading) => trace.set(scopeTrace(reading ?? NO_SIGNAL, size)), [trace, size])
  );
  return <ScopeGlass size={size} trace={trace} />;
}

/** Shows the signal at `probedJack`, or the synth's output. With `onUnprobe`, a tap calls that. */
export default function LiveScope({ probedJack, hasCaption = true, onUnprobe, style }) {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={[styles.scope, style]}>
      {hasCaption && (
        <AppText kind="label" numberOfLines={1} style={styles.caption}>
          {probedJack ? jackName(probedJack) : 'Synth output'}
        </AppText>
      )}
      <View testID="scope glass" onLayout={handleLayout} style={styles.glass}>
        {size && <Beam jackId={probedJack ?? 'signalOut'} size={size} />}
      </View>
      {probedJack && onUnprobe && (
        <Tappable name="Show the output on the scope" onPress={onUnprobe} style={styles.unprobe}>
          <Icon name="close" size={12} color={PALETTE.textMuted} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scope: housing(PALETTE.scopeGlass),
  caption: { lineHeight: 18, paddingLeft: 6, paddingRight: 16 },
  glass: { flex: 1 },
  unprobe: { position: 'absolute', inset: 0, alignItems: 'flex-end', padding: 3 },
});
