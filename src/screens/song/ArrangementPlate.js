import { StyleSheet, View } from 'react-native';
import Faceplate from '../../components/shared/Faceplate.js';
import { useMeasuredSize } from '../../components/shared/useMeasuredSize.js';
import { GAP } from '../../constants/palette.js';
import BarList from './BarList.js';
import SongLength from './SongLength.js';

export default function ArrangementPlate({ isErasing }) {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <Faceplate title="Arrangement" accessory={<SongLength />} style={styles.plate}>
      <View testID="Arrangement" onLayout={handleLayout} style={styles.bars}>
        {size && <BarList {...size} isErasing={isErasing} />}
      </View>
    </Faceplate>
  );
}

const styles = StyleSheet.create({
  plate: { flex: 1 },
  bars: { flex: 1, margin: GAP.xs },
});
