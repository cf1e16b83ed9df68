import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../components/shared/useIsCompact.js';
import { GAP } from '../../constants/palette.js';
import SampleEditor from './editor/SampleEditor.js';
import PartRows from './PartRows.js';
import PartSettings from './PartSettings.js';

export default function DrumsScreen() {
  const isCompact = useIsCompact();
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
  // The limit keeps the steps in shape on a tablet that is held upright.
  compactScreen: { flex: 1, maxHeight: 560, gap: 2 },
});
