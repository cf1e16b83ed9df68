import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import HitSurface from '../../../components/drums/HitSurface.js';
import AppText from '../../../components/shared/AppText.js';
import Icon from '../../../components/shared/Icon.js';
import { CORNER, FADES, PALETTE, withOpacity } from '../../../constants/palette.js';
import { useServices } from '../../../contexts/ServicesContext.js';

/** The editor's one key, which fills its parent. */
export default function AuditionPad({ caption, onHit }) {
  const { haptics } = useServices();

  function handleHit() {
    onHit();
    haptics.tap();
  }

  return (
    <HitSurface name="Audition" onHit={handleHit} style={styles.surface}>
      <LinearGradient colors={FADES.touchPad} style={styles.pad}>
        <Icon name="gesture-tap" size={28} color={PALETTE.purpleText} />
        {caption && (
          <AppText kind="label" color={PALETTE.text}>
            {caption}
          </AppText>
        )}
      </LinearGradient>
    </HitSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  pad: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: withOpacity(PALETTE.purpleText, 0.6),
  },
});
