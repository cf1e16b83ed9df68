import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** A drawing that lies over its parent. What moves has its own, so the rest is not drawn again. */
export default function PanelLayer({ size, children }) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={size.width} height={size.height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
