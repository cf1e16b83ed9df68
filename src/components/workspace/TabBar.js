import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTE, TOUCH_SIZE } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import Icon from '../shared/Icon.js';
import ProblemBanner from '../shared/ProblemBanner.js';
import Tappable from '../shared/Tappable.js';
import { useSafePadding } from '../shared/useSafePadding.js';
import { useIsNarrow } from '../shared/windowShape.js';

const Tab = memo(function Tab({ name, icon, isOn, isTight, onSelect }) {
  const color = isOn ? PALETTE.purpleText : PALETTE.textMuted;
  return (
    <Tappable
      role="tab"
      name={name}
      isOn={isOn}
      onPress={() => onSelect(name)}
      style={[styles.tab, !isTight && styles.roomyTab]}
    >
      {isOn && <View style={styles.marker} />}
      <Icon name={icon} color={color} />
      <AppText
        kind="strong"
        color={color}
        numberOfLines={1}
        style={isTight ? styles.tightName : styles.name}
      >
        {name}
      </AppText>
    </Tappable>
  );
});

/**
 * `tabs` are `{ name, icon }`, and `children` stand after them. The tabs close up to make room for
 * a `problem`, because a phone's panels have no height to give.
 */
export default function TabBar({ tabs, currentName, problem, onSelect, children }) {
  const { paddingLeft, paddingRight, paddingBottom } = useSafePadding();
  const isTight = useIsNarrow() || problem !== null;
  return (
    <View style={[styles.bar, { paddingLeft, paddingRight, paddingBottom }]}>
      <View style={styles.buttons}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ name, icon }) => (
            <Tab
              key={name}
              name={name}
              icon={icon}
              isOn={name === currentName}
              isTight={isTight}
              onSelect={onSelect}
            />
          ))}
        </View>
        {children}
      </View>
      {problem && <ProblemBanner {...problem} style={styles.problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: PALETTE.bar,
    borderTopWidth: 1,
    borderTopColor: PALETTE.border,
  },
  buttons: { flexGrow: 1, flexShrink: 1, flexBasis: 370, flexDirection: 'row' },
  problem: { flexGrow: 1, flexBasis: 270 },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  roomyTab: { flexDirection: 'row', gap: 6 },
  name: { fontSize: 13 },
  tightName: { fontSize: 10 },
  marker: {
    position: 'absolute',
    top: 0,
    left: '15%',
    right: '15%',
    height: 2,
    backgroundColor: PALETTE.purpleText,
  },
});
