import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import ProgramCard from '../../components/programs/ProgramCard.js';
import { GAP } from '../../constants/palette.js';
import { useProgramValue } from '../../contexts/ProgramContext.js';
import { colorOf } from '../../model/cables.js';
import DeleteProgramSheet from './DeleteProgramSheet.js';

const STRIP_CARD_WIDTH = 172;

const stripCardLayout = (_, index) => ({
  index,
  length: STRIP_CARD_WIDTH,
  offset: index * STRIP_CARD_WIDTH,
});

function LoadableCard({ entry, onLoad, style }) {
  const { id, name, category, description, isTemplate, cables } = entry;
  const isLoaded = useProgramValue((program) => program.id === id);
  return (
    <ProgramCard
      name={`Load ${name}`}
      title={name}
      line={isTemplate ? description : `${category}. ${description}`}
      plugColors={cables.map(colorOf)}
      isOn={isLoaded}
      onPress={() => onLoad(entry)}
      style={style}
    />
  );
}

function UnreadableCard({ entry, style }) {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <ProgramCard
        isUnreadable
        name={`Delete ${entry.name}`}
        title={entry.name}
        line={`${entry.problem} Tap to delete it.`}
        onPress={() => setIsDeleting(true)}
        style={style}
      />
      {isDeleting && <DeleteProgramSheet entry={entry} onClose={() => setIsDeleting(false)} />}
    </>
  );
}

/** One shelf's programs: a grid of `columns`, or without them one strip that scrolls sideways. */
export default function ProgramShelf({ entries, columns, onLoad }) {
  const loadedIndex = useProgramValue((program) =>
    entries.findIndex(({ id }) => id === program.id)
  );
  const layout = columns
    ? { numColumns: columns }
    : {
        horizontal: true,
        getItemLayout: stripCardLayout,
        initialScrollIndex: Math.max(0, loadedIndex - 1),
      };

  function renderEntry({ item }) {
    const Card = item.problem ? UnreadableCard : LoadableCard;
    return (
      <View
        style={columns ? [styles.gridPlace, { width: `${100 / columns}%` }] : styles.stripPlace}
      >
        <Card entry={item} onLoad={onLoad} style={columns ? styles.gridCard : styles.stripCard} />
      </View>
    );
  }

  return <FlatList {...layout} data={entries} renderItem={renderEntry} />;
}

const styles = StyleSheet.create({
  gridPlace: { paddingLeft: GAP.sm, paddingBottom: GAP.sm },
  gridCard: { flexGrow: 1, minHeight: 76, paddingHorizontal: 12, paddingVertical: 10 },
  stripPlace: { width: STRIP_CARD_WIDTH, paddingLeft: GAP.xs },
  stripCard: { flex: 1, padding: GAP.sm },
});
