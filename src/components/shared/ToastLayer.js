import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeInUp, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { create } from 'zustand';
import { CORNER, PALETTE } from '../../constants/palette.js';
import { useIsNarrow } from './windowShape.js';

const BELOW_TOP_BAR = 56;
const BELOW_STACKED_TOP_BAR = 104;
const ANIMATION = { enter: FadeInUp.duration(150), exit: FadeOut.duration(150) };

const useLayers = create(() => ({ ids: [] }));

/** Shows toasts. A sheet covers the app's layer, so each brings its own and the newest shows them. */
export default function ToastLayer() {
  const id = useId();
  const isNarrow = useIsNarrow();
  const isNewest = useLayers(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!isNewest) return null;
  return (
    // A toast that was fading out would keep its closed sheet over the screen.
    <LayoutAnimationConfig skipExiting>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.layer]}>
        <View style={styles.column}>
          <Toaster
            theme="dark"
            offset={isNarrow ? BELOW_STACKED_TOP_BAR : BELOW_TOP_BAR}
            visibleToasts={2}
            animation={ANIMATION}
            toastOptions={toastStyles}
            // That overlay hides the whole app from VoiceOver for as long as a toast shows.
            fullWindowOverlay={false}
          />
        </View>
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', pointerEvents: 'box-none' },
  // A toast takes the touches across the whole width that it is given.
  column: { flex: 1, width: '100%', maxWidth: 460, pointerEvents: 'box-none' },
});

const toastStyles = StyleSheet.create({
  style: {
    backgroundColor: PALETTE.card,
    borderColor: PALETTE.purpleText,
    borderWidth: 1,
    borderRadius: CORNER.card,
  },
  titleStyle: { color: PALETTE.text },
  descriptionStyle: { color: PALETTE.textMuted },
});
