import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { CORNER, FADES, PALETTE } from '../../constants/palette.js';
import RuledHeading from './RuledHeading.js';

/** A plate of the chassis that controls are mounted on. `accessory` stands beside its title. */
export default function Faceplate({ title, accessory, style, children }) {
  return (
    <LinearGradient colors={FADES.chassis} style={[styles.plate, style]}>
      {title && (
        <RuledHeading title={title} style={styles.heading}>
          {accessory}
        </RuledHeading>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: CORNER.card, borderWidth: 1, borderColor: PALETTE.border },
  heading: { marginHorizontal: 6 },
});
