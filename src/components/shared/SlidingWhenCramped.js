import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { NARROWEST_LANDSCAPE, useIsNarrow } from './windowShape.js';

/** In a window too small for any layout, the controls keep their size and slide sideways. */
export default function SlidingWhenCramped({ children }) {
  const { width } = useWindowDimensions();
  const hasLayout = useIsNarrow() || width >= NARROWEST_LANDSCAPE;
  if (hasLayout) return children;
  return (
    <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.sliding}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sliding: { width: NARROWEST_LANDSCAPE },
});
