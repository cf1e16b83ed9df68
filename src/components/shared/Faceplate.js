import { StyleSheet, View } from 'react-native';
import { CORNER, FADES, PALETTE } from '../../constants/palette.js';
import { fading } from './fading.js';
import RuledHeading from './RuledHeading.js';

/** A plate of the chassis that controls are mounted on. `accessory` stands beside its title. */
export default function Faceplate({ title, accessory, style, children }) {
  return (
    <View style={[styles.plate, style]}>
      {title && (
        <RuledHeading title={title} style={styles.heading}>
          {accessory}
        </RuledHeading>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    ...fading(FADES.chassis),
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: PALETTE.border,
  },
  heading: { marginHorizontal: 6 },
});
