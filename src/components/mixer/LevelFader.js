import { StyleSheet, View } from 'react-native';
import { LEVEL } from '../../constants/mixControls.js';
import { PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import TouchArea from '../shared/TouchArea.js';
import { useMeasuredSize } from '../shared/useMeasuredSize.js';
import { useVerticalDrag } from '../shared/useVerticalDrag.js';
import FaderCap from './FaderCap.js';
import FaderScale from './FaderScale.js';

const UNMEASURED_TRAVEL = 200;
const SHORT_READOUT_LETTERS = 6;
const CAP_SIZES = { long: { width: 40, height: 52 }, short: { width: 30, height: 24 } };

/** A fader for a gain. Its cap follows the finger from wherever the finger lands. */
export default function LevelFader({ name, level, isLong, onChange, style }) {
  const [slotSize, handleSlotLayout] = useMeasuredSize();
  const travel = slotSize?.height ?? UNMEASURED_TRAVEL;
  const position = LEVEL.range.toPosition(level);
  const { grip, valueText, touchProps } = useVerticalDrag({
    control: { ...LEVEL, name },
    position,
    travel,
    onChange: (newPosition, drag) => onChange(LEVEL.range.toValue(newPosition), drag),
  });

  const cap = isLong ? CAP_SIZES.long : CAP_SIZES.short;
  const color = grip ? PALETTE.teal : PALETTE.purpleText;
  const hasRoomForUnit = isLong || valueText.length <= SHORT_READOUT_LETTERS;
  const capPlace = { transform: [{ translateY: cap.height / 2 - position * travel }] };
  return (
    <TouchArea {...touchProps} style={[styles.fader, style]}>
      <AppText
        kind="value"
        color={grip === 'fine' && PALETTE.gold}
        numberOfLines={1}
        style={isLong && styles.readout}
      >
        {hasRoomForUnit ? valueText : valueText.replace(' dB', '')}
      </AppText>
      <View
        onLayout={handleSlotLayout}
        style={[styles.travel, { marginVertical: cap.height / 2 + 3 }]}
      >
        {slotSize && <FaderScale {...slotSize} capWidth={cap.width} hasNumbers={isLong} />}
        <View style={styles.slot}>
          <View style={[styles.fill, { height: position * travel, backgroundColor: color }]} />
        </View>
        <View style={[styles.cap, capPlace]}>
          <FaderCap {...cap} lineColor={grip ? PALETTE.teal : PALETTE.text} />
        </View>
      </View>
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  fader: { flex: 1, minWidth: TOUCH_SIZE, alignItems: 'center' },
  readout: {
    width: 76,
    paddingVertical: 3,
    textAlign: 'center',
    backgroundColor: PALETTE.well,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: PALETTE.border,
  },
  travel: { flex: 1, alignSelf: 'stretch', alignItems: 'center', pointerEvents: 'none' },
  slot: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 8,
    padding: 2,
    justifyContent: 'flex-end',
    backgroundColor: PALETTE.well,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: PALETTE.border,
  },
  fill: { borderRadius: 1 },
  cap: { position: 'absolute', bottom: 0 },
});
