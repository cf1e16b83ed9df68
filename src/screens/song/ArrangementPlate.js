import { StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import Deferred from '../../components/shared/Deferred.js';
import Faceplate from '../../components/shared/Faceplate.js';
import { useMeasuredSize } from '../../components/shared/useMeasuredSize.js';
import { useIsShort } from '../../components/shared/windowShape.js';
import { GAP } from '../../constants/palette.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { songLength } from '../../model/songLength.js';
import { formatCount } from '../../utils/units.js';
import BarList from './BarList.js';

function describeSong({ arrangement, mode }, isShort) {
  const bars = songLength(arrangement);
  if (bars === 0 && mode === 'song') return 'Arrange at least one bar';
  if (bars === 0) return isShort ? 'Tap or drag to place a pattern' : 'No bars yet';
  const length = formatCount(bars, 'bar');
  return mode === 'song' ? length : `${length} · plays in Song mode`;
}

function SongLength() {
  const isShort = useIsShort();
  const description = useProjectValue((project) => describeSong(project, isShort));
  return <AppText kind="value">{description}</AppText>;
}

export default function ArrangementPlate({ isErasing }) {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <Faceplate title="Arrangement" accessory={<SongLength />} style={styles.plate}>
      <View testID="Arrangement" onLayout={handleLayout} style={styles.bars}>
        {size && (
          <Deferred>
            <BarList {...size} isErasing={isErasing} />
          </Deferred>
        )}
      </View>
    </Faceplate>
  );
}

const styles = StyleSheet.create({
  plate: { flex: 1 },
  bars: { flex: 1, margin: GAP.xs },
});
