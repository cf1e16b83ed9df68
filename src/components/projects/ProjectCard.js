import compact from 'lodash/compact.js';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, PALETTE } from '../../constants/palette.js';
import { formatDateTime } from '../../utils/dates.js';
import { formatCount } from '../../utils/units.js';
import AppText from '../shared/AppText.js';
import { housing } from '../shared/housing.js';
import Icon from '../shared/Icon.js';
import RoundButton from '../shared/RoundButton.js';
import Tappable from '../shared/Tappable.js';
import { useIsNarrow } from '../shared/windowShape.js';

const PROBLEMS = {
  damaged: 'Damaged, so it cannot be opened. It has been left as it is.',
  newer: 'Made by a newer Jackfield. Update the app to open it.',
};

function describeMusic({ tempo, bars, soundName }) {
  return compact([`${tempo} BPM`, bars > 0 && formatCount(bars, 'bar'), soundName]).join(' · ');
}

export default function ProjectCard({ summary, onOpen, onRename, onDuplicate, onDelete }) {
  const { name, problem } = summary;
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.card}>
      <Tappable name={`Open ${name}`} onPress={onOpen} style={styles.main}>
        {!isNarrow && (
          <View style={styles.badge}>
            <Icon
              name={problem ? 'alert-circle-outline' : 'sine-wave'}
              size={24}
              color={problem ? PALETTE.danger : PALETTE.purpleText}
            />
          </View>
        )}
        <View style={styles.words}>
          <AppText kind="strong" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText kind="muted">
            {problem ? PROBLEMS[problem] : `Modified ${formatDateTime(summary.updatedAt)}`}
          </AppText>
        </View>
        {!problem && !isNarrow && (
          <AppText kind="value" numberOfLines={1} style={styles.music}>
            {describeMusic(summary)}
          </AppText>
        )}
      </Tappable>
      {!problem && (
        <>
          <RoundButton name={`Rename ${name}`} icon="pencil-outline" onPress={onRename} />
          <RoundButton name={`Duplicate ${name}`} icon="content-copy" onPress={onDuplicate} />
        </>
      )}
      <RoundButton
        name={`Delete ${name}`}
        icon="trash-can-outline"
        iconColor={PALETTE.danger}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...housing(PALETTE.card),
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingRight: 12,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  badge: {
    width: 44,
    height: 44,
    borderRadius: CORNER.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PALETTE.recess,
  },
  words: { flex: 1, gap: 2 },
  name: { fontSize: 17 },
  music: { maxWidth: '35%', fontSize: 12 },
});
