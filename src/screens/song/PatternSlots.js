import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import PatternSlotKey from '../../components/song/PatternSlotKey.js';
import { PATTERN_COUNT } from '../../constants/studio.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { selectPattern } from '../../model/pattern.js';

const INDEXES = range(1, PATTERN_COUNT + 1);

function PatternSlot({ index, onChosen }) {
  const { createId } = useServices();
  const edit = useProjectEdit();
  const pattern = useProjectValue((project) => project.patterns[index - 1]);
  const isEdited = useProjectValue((project) => project.currentPattern === index);

  function handlePress() {
    edit((project) => selectPattern(project, index, createId()));
    onChosen?.();
  }

  return (
    <PatternSlotKey index={index} pattern={pattern} isEdited={isEdited} onPress={handlePress} />
  );
}

/** The 16 slots, of which a tap chooses the one to edit. `children` lie over them. */
export default function PatternSlots({ columns, onChosen, style, children }) {
  return (
    <View role="radiogroup" aria-label="Patterns" style={style}>
      {chunk(INDEXES, columns).map((indexes, row) => (
        <View key={row} style={styles.row}>
          {indexes.map((index) => (
            <PatternSlot key={index} index={index} onChosen={onChosen} />
          ))}
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
});
