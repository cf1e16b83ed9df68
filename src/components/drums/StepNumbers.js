import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../constants/palette.js';
import { STEPS_PER_BAR, STEPS_PER_BEAT } from '../../constants/studio.js';
import AppText from '../shared/AppText.js';

/** The numbers over the steps, with the first of each beat in gold. */
export default function StepNumbers() {
  return (
    <View aria-hidden style={styles.ruler}>
      {range(STEPS_PER_BAR).map((step) => (
        <AppText
          key={step}
          kind="label"
          style={[styles.number, step % STEPS_PER_BEAT === 0 && styles.beat]}
        >
          {step + 1}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { flex: 1, flexDirection: 'row' },
  number: { flex: 1, textAlign: 'center' },
  beat: { color: PALETTE.gold },
});
