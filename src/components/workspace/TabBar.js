import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import Icon from '../shared/Icon.js';
import Tappable from '../shared/Tappable.js';
import { useSafePadding } from '../shared/useSafePadding.js';

/** `tabs` are `{ name, icon }`. `children` stand after them. */
export default function TabBar({ tabs, currentName, onSelect, children }) {
  const { paddingLeft, paddingRight, paddingBottom } = useSafePadding();
  return (
    <View style={[styles.bar, { paddingLeft, paddingRight, paddingBottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon }) => {
          const isOn = name === currentName;
          const color = isOn ? PALETTE.purpleText : PALETTE.textMuted;
          return (
            <Tappable
              key={name}
              role="tab"
              name={name}
              isOn={isOn}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              {isOn && <View style={styles.marker} />}
              <Icon name={icon} color={color} />
              <AppText kind="strong" color={color} numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: PALETTE.bar,
    borderTopWidth: 1,
    borderTopColor: PALETTE.border,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    height: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  name: { fontSize: 13 },
  marker: {
    position: 'absolute',
    top: 0,
    left: GAP.lg,
    right: GAP.lg,
    height: 2,
    backgroundColor: PALETTE.purpleText,
  },
});
