import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SampleWave from '../../components/drums/SampleWave.js';
import AppText from '../../components/shared/AppText.js';
import { housing } from '../../components/shared/housing.js';
import { GAP, PALETTE, PART_COLORS } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { formatSeconds } from '../../utils/units.js';
import { usePartValue } from './usePart.js';

function Outline({ sampleUri, color }) {
  const { samples } = useServices();
  const [outline, setOutline] = useState(null);
  const [isUnreadable, setIsUnreadable] = useState(false);

  useEffect(() => {
    samples.readOutline(sampleUri).then(setOutline, () => setIsUnreadable(true));
  }, [samples, sampleUri]);

  if (isUnreadable) {
    return (
      <AppText kind="muted" style={styles.advice}>
        The sample’s file is gone, but its settings are kept. Tap Sample, then Capture.
      </AppText>
    );
  }
  if (!outline) return null;
  return (
    <>
      <SampleWave levels={outline.levels} color={color} />
      <AppText kind="value" style={styles.length}>
        {formatSeconds(outline.seconds)}
      </AppText>
    </>
  );
}

/** The waveform and length of a part's sample. */
export default function SampleDisplay({ row }) {
  const sampleUri = usePartValue(row, (part) => part.sampleUri);
  return (
    <View style={styles.glass}>
      <Outline key={sampleUri} sampleUri={sampleUri} color={PART_COLORS[row]} />
    </View>
  );
}

const styles = StyleSheet.create({
  glass: {
    ...housing(PALETTE.well),
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    padding: GAP.sm,
  },
  advice: { textAlign: 'center' },
  length: { position: 'absolute', top: GAP.xs, right: GAP.sm, backgroundColor: PALETTE.well },
});
