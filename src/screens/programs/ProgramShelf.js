import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import ProgramCard from '../../components/programs/ProgramCard.js';
import { GAP } from '../../constants/palette.js';
import { useProgramReader, useProgramValue } from '../../contexts/ProgramContext.js';
import { colorOf } from '../../model/cables.js';
import { factsOf } from '../../model/userPrograms.js';
import DeleteProgramSheet from './DeleteProgramSheet.js';

const STRIP_PLACE_WIDTH = 184;
const GRID_PLACE_HEIGHT = 114;

function LoadableCard({ entry, isTight, onLoad }) {
  const isLoaded = useProgramValue(({ id }) => id === entry.id);
  return (
    <ProgramCard
      name={`Load ${entry.name}`}
      title={entry.name}
      line={entry.description}
      facts={factsOf(entry)}
      plugColors={entry.cables.map(colorOf)}
      isTight={isTight}
      isOn={isLoaded}
      onPress={() => onLoad(entry)}
    />
  );
}

function UnreadableCard({ entry, isTight }) {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <ProgramCard
        isUnreadable
        name={`Delete ${entry.name}`}
        title={entry.name}
        line={`${entry.problem} Tap to delete it.`}
        isTight={isTight}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteProgramSheet entry={entry} onClose={() => setIsDeleting(false)} />}
    </>
  );
}

/** One shelf's programs: a grid of `columns`, or without them one strip that scrolls sideways. */
export default function ProgramShelf({ entries, columns, onLoad }) {
  const read = useProgramReader();
  const listRef = useRef(null);
  const isStrip = columns === undefined;
  const length = isStrip ? STRIP_PLACE_WIDTH : GRID_PLACE_HEIGHT;
  const place = isStrip ? styles.stripPlace : [styles.gridPlace, { width: `${100 / columns}%` }];

  function scrollToLoaded() {
    const index = read((program) => entries.findIndex(({ id }) => id === program.id));
    const placesBefore = Math.max(0, Math.floor(index / (columns ?? 1)) - 1);
    listRef.current.scrollToOffset({ offset: placesBefore * length, animated: false });
  }

  function renderEntry({ item }) {
    const Card = item.problem ? UnreadableCard : LoadableCard;
    return (
      <View style={place}>
        <Card entry={item} isTight={isStrip} onLoad={onLoad} />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal={isStrip}
      numColumns={columns}
      data={entries}
      renderItem={renderEntry}
      getItemLayout={(_, index) => ({ index, length, offset: index * length })}
      onContentSizeChange={scrollToLoaded}
    />
  );
}

const styles = StyleSheet.create({
  gridPlace: { height: GRID_PLACE_HEIGHT, paddingLeft: GAP.sm, paddingBottom: GAP.sm },
  stripPlace: { width: STRIP_PLACE_WIDTH, paddingLeft: GAP.xs },
});
