import groupBy from 'lodash/groupBy.js';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/palette.js';
import PillButton from './PillButton.js';
import RuledHeading from './RuledHeading.js';
import Sheet from './Sheet.js';

/** One choice among many. `options` are `{ value, label }`, with an optional `group` or `disabled`. */
export default function ChoiceSheet({ title, options, value, onChange, onClose }) {
  function handleChoose(chosen) {
    onClose();
    onChange(chosen);
  }

  const groups = Object.entries(groupBy(options, ({ group = '' }) => group));
  return (
    <Sheet title={title} width={options.length > 16 ? 820 : 600} onClose={onClose}>
      {groups.map(([group, members]) => (
        <View key={group} style={styles.group}>
          {group !== '' && <RuledHeading title={group} />}
          <View style={styles.options}>
            {members.map((option) => (
              <PillButton
                key={option.value}
                role="radio"
                label={option.label}
                isOn={option.value === value}
                disabled={option.disabled}
                onPress={() => handleChoose(option.value)}
                style={styles.option}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: GAP.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  option: { minWidth: 63 },
});
