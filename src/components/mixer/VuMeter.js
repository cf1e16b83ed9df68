import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import Light from '../shared/Light.js';
import VuFace from './VuFace.js';
import { FACE } from './vuGeometry.js';
import VuPointer from './VuPointer.js';

const SMALL_BELOW_HEIGHT = 120;
const LEFT_COLOR = PALETTE.teal;
const RIGHT_COLOR = PALETTE.purpleText;

/** Two needles on one scale. Their angles and the `overload` light are shared values. */
export default function VuMeter({ leftDegrees, rightDegrees, overload, height }) {
  const size = { height, width: (height * FACE.width) / FACE.height };
  return (
    <View accessible role="img" aria-label="VU meter, left and right" style={[styles.window, size]}>
      <VuFace isSmall={height < SMALL_BELOW_HEIGHT} />
      <AppText kind="heading" style={[styles.unit, { fontSize: height / 8 }]}>
        VU
      </AppText>
      <View style={[styles.corner, styles.legend]}>
        <AppText kind="label" color={LEFT_COLOR}>
          L
        </AppText>
        <AppText kind="label" color={RIGHT_COLOR}>
          R
        </AppText>
      </View>
      <View style={[styles.corner, styles.overload]}>
        <AppText kind="label">Over</AppText>
        <Light testID="Overload light" level={overload} color={PALETTE.record} />
      </View>
      <VuPointer testID="Right needle" degrees={rightDegrees} color={RIGHT_COLOR} />
      <VuPointer testID="Left needle" degrees={leftDegrees} color={LEFT_COLOR} isInFront />
      <View style={[StyleSheet.absoluteFill, styles.bezel]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    overflow: 'hidden',
    pointerEvents: 'box-only',
    backgroundColor: PALETTE.well,
    borderRadius: CORNER.card,
  },
  bezel: {
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: PALETTE.borderStrong,
    boxShadow: `inset 0 2px 10px ${PALETTE.scrim}`,
  },
  unit: { position: 'absolute', top: '55%', alignSelf: 'center', letterSpacing: 3 },
  corner: {
    position: 'absolute',
    top: '5%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
  },
  legend: { left: '3.5%' },
  overload: { right: '3.5%' },
});
