import clamp from 'lodash/clamp.js';
import floor from 'lodash/floor.js';
import groupBy from 'lodash/groupBy.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '../../constants/palette.js';
import PillButton from './PillButton.js';
import RuledHeading from './RuledHeading.js';
import Sheet from './Sheet.js';
import { useSafePadding } from './useSafePadding.js';

const MOST_COLUMNS = 4;
const LETTER_WIDTH = 7.3;
const SHEET_MARGINS = 48;

/** As many equal columns as hold the longest label, so that a long list can be read down. */
function columnsFor(options, room) {
  const letters = Math.max(...options.map(({ label }) => label.length));
  const fitting = Math.floor(room / (letters * LETTER_WIDTH + GAP.md));
  return clamp(fitting, 1, Math.min(options.length, MOST_COLUMNS));
}

/** One choice among many. `options` are `{ value, label }`, with an optional `group` or `disabled`. */
export default function ChoiceSheet({ title, options, value, onChange, onClose }) {
  const sheetWidth = options.length > 16 ? 820 : 660;
  const { paddingLeft, paddingRight } = useSafePadding();
  const windowWidth = useWindowDimensions().width - paddingLeft - paddingRight;
  const columns = columnsFor(options, Math.min(sheetWidth, windowWidth) - SHEET_MARGINS);
  // Rounded down, or three thirds could add up to more than the row and wrap.
  const cellSize = { width: `${floor(100 / columns, 1)}%` };

  function handleChoose(chosen) {
    onClose();
    onChange(chosen);
  }

  const groups = Object.entries(groupBy(options, ({ group = '' }) => group));
  return (
    <Sheet title={title} width={sheetWidth} onClose={onClose}>
      {groups.map(([group, members]) => (
        <View key={group} style={styles.group}>
          {group !== '' && <RuledHeading title={group} />}
          <View style={styles.options}>
            {members.map((option) => (
              <View key={option.value} style={[styles.cell, cellSize]}>
                <PillButton
                  role="radio"
                  label={option.label}
                  isOn={option.value === value}
                  disabled={option.disabled}
                  onPress={() => handleChoose(option.value)}
                  style={styles.option}
                />
              </View>
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: GAP.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP.xs },
  cell: { padding: GAP.xs },
  option: { paddingHorizontal: GAP.xs },
});
