import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import AppText from '../../../components/shared/AppText.js';
import Icon from '../../../components/shared/Icon.js';
import Tappable from '../../../components/shared/Tappable.js';
import { useMeasuredSize } from '../../../components/shared/useMeasuredSize.js';
import ScopeGlass from '../../../components/synth/ScopeGlass.js';
import { CORNER, PALETTE } from '../../../constants/palette.js';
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

/** Shows the signal at the last jack touched. A tap on it goes back to the synth's output. */
export default function LiveScope({ patcher, hasCaption, style }) {
  const probedJack = useStore(patcher.store, (state) => state.probedJack);
  const [size, handleLayout] = useMeasuredSize();
  const subject = probedJack ? jackName(probedJack) : 'Output';

  return (
    <Tappable
      name={`Scope: ${subject}`}
      accessibilityHint="Shows the synth’s output"
      onPress={() => patcher.store.setState({ probedJack: null })}
      style={[styles.scope, style]}
    >
      {hasCaption && (
        <View style={styles.caption}>
          <AppText kind="label" numberOfLines={1} style={styles.subject}>
            {subject}
          </AppText>
          {probedJack && <Icon name="close" size={12} color={PALETTE.textMuted} />}
        </View>
      )}
      <View testID="scope glass" onLayout={handleLayout} style={styles.glass}>
        {size && <Beam jackId={probedJack ?? 'signalOut'} size={size} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  scope: {
    backgroundColor: PALETTE.scopeGlass,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: PALETTE.border,
  },
  caption: { height: 16, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  subject: { flex: 1 },
  glass: { flex: 1 },
});
