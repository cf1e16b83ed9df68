import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact, useIsNarrow, useIsUpright } from '../../components/shared/windowShape.js';
import { GAP } from '../../constants/palette.js';
import SampleEditor from './editor/SampleEditor.js';
import PartRows from './PartRows.js';
import PartSettings from './PartSettings.js';

export default function DrumsScreen() {
  const isUpright = useIsUpright();
  const isNarrow = useIsNarrow();
  const isCompact = useIsCompact() && (isNarrow || !isUpright);
  const [row, setRow] = useState(0);
  const [isSampling, setIsSampling] = useState(false);

  const handleSample = useCallback((sampledRow) => {
    setRow(sampledRow);
    setIsSampling(true);
  }, []);

  return (
    <View style={isCompact ? styles.compactScreen : styles.screen}>
      <PartRows isCompact={isCompact} selectedRow={row} onSelect={setRow} onSample={handleSample} />
      <PartSettings key={row} row={row} isCompact={isCompact} onSample={handleSample} />
      {isSampling && <SampleEditor row={row} onClose={() => setIsSampling(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: GAP.sm },
  compactScreen: { flex: 1, gap: 2 },
});
