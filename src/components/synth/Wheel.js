import { LinearGradient } from 'expo-linear-gradient';
import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FADES, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import { housing } from '../shared/housing.js';
import TouchArea from '../shared/TouchArea.js';
import { useVerticalDrag } from '../shared/useVerticalDrag.js';

const TRAVEL_POINTS = 120;
const SWEEP_RADIANS = 2;
const RIB_RADIANS = 0.2;
const RIB_ANGLES = range(-12, 13).map((rib) => rib * RIB_RADIANS);

// The wheel is seen edge on, in a picture that is two units tall and wide.
const lineAt = (angle) => `M-1 ${-Math.sin(angle).toFixed(3)}H1`;

/** A wheel with no spring. It takes what useVerticalDrag takes. */
export default function Wheel(props) {
  const { grip, valueText, touchProps } = useVerticalDrag({ ...props, travel: TRAVEL_POINTS });
  const turn = (props.position - 0.5) * SWEEP_RADIANS;
  const ribs = RIB_ANGLES.map((angle) => angle + turn).filter((angle) => Math.cos(angle) > 0);
  const showsValue = grip !== null || turn !== 0;

  return (
    <TouchArea {...touchProps} style={styles.housing}>
      <AppText kind={showsValue ? 'value' : 'label'} numberOfLines={1} style={styles.print}>
        {showsValue ? valueText : props.control.label}
      </AppText>
      <View style={styles.slot}>
        <View style={styles.centreMark} />
        <LinearGradient colors={FADES.wheel} style={styles.wheel}>
          <Svg viewBox="-1 -1 2 2" preserveAspectRatio="none" style={styles.ribs}>
            <Path d={ribs.map(lineAt).join('')} stroke={PALETTE.well} strokeWidth={0.03} />
            <Path
              d={lineAt(turn)}
              stroke={grip ? PALETTE.teal : PALETTE.purpleText}
              strokeWidth={0.09}
            />
          </Svg>
        </LinearGradient>
      </View>
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  housing: { ...housing(), width: TOUCH_SIZE, paddingBottom: 5 },
  print: { fontSize: 9, lineHeight: 18, textAlign: 'center' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  centreMark: { position: 'absolute', width: 38, height: 1, backgroundColor: PALETTE.textMuted },
  wheel: { flex: 1, width: 28, borderRadius: 4, borderWidth: 2, borderColor: PALETTE.shadow },
  ribs: { position: 'absolute', width: '100%', height: '100%' },
});
