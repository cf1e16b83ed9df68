import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

const NARROWEST_LAYOUT = 640;

/** A system may force a narrow window. The controls then keep their size, and slide sideways. */
export default function SlidingWhenNarrow({ children }) {
  const { width } = useWindowDimensions();
  if (width >= NARROWEST_LAYOUT) return children;
  return (
    <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.sliding}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sliding: { width: NARROWEST_LAYOUT },
});
