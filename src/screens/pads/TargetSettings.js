import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import RoundButton from '../../components/shared/RoundButton.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import { GAP } from '../../constants/palette.js';
import AxisSettings from './AxisSettings.js';

/** Both axes of the parameter pad. A phone folds their limits away, to leave room for the pad. */
export default function TargetSettings() {
  const isCompact = useIsCompact();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const showsLimits = isUnfolded || !isCompact;
  return (
    <View style={[styles.row, { gap: isCompact ? GAP.xs : GAP.sm }]}>
      <AxisSettings axis="x" showsLimits={showsLimits} />
      <AxisSettings axis="y" showsLimits={showsLimits} />
      {isCompact && (
        <RoundButton
          role="switch"
          name="Show min and max"
          icon="arrow-expand-horizontal"
          isOn={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
