import { StyleSheet, View } from 'react-native';
import HitSurface from '../../components/drums/HitSurface.js';
import AppText from '../../components/shared/AppText.js';
import { BUTTON_TONES } from '../../components/shared/buttonTones.js';
import Icon from '../../components/shared/Icon.js';
import { GAP, PALETTE, PART_COLORS } from '../../constants/palette.js';
import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { partName, recipeOfPart } from '../../model/drumParts.js';
import { usePartValue, useSampleState } from './usePart.js';

function MuteOrSoloMark({ row }) {
  const [mute, solo] = usePartValue(row, (part) => [part.mute, part.solo]);
  if (mute) return <Icon name="alpha-m-box" size={16} color={PALETTE.danger} />;
  return solo && <Icon name="alpha-s-box" size={16} color={PALETTE.teal} />;
}

/** Names a part. A tap plays it and brings up its settings. */
export default function PartPad({ row, isCompact, isSelected, onSelect }) {
  const { sound, haptics } = useServices();
  const isEmpty = useSampleState(row) === 'empty';
  const soundName = useProjectValue((project) => recipeOfPart(project, row).program.name);
  const emptyName = isCompact ? partName(row) : 'Empty';
  const quietInk = isSelected ? PALETTE.text : PALETTE.textMuted;

  function handleHit() {
    sound.hitDrum(row);
    haptics.tap();
    onSelect(row);
  }

  return (
    <HitSurface
      name={`${partName(row)}: ${isEmpty ? 'empty' : soundName}`}
      aria-selected={isSelected}
      onHit={handleHit}
      style={[styles.pad, BUTTON_TONES[isSelected ? 'selected' : 'plain'].fill]}
    >
      <View style={[styles.stripe, !isEmpty && { backgroundColor: PART_COLORS[row] }]} />
      <View style={[styles.words, !isCompact && styles.roomyWords]}>
        {!isCompact && (
          <AppText kind="label" color={quietInk}>
            {partName(row)}
          </AppText>
        )}
        <AppText
          kind="strong"
          color={isEmpty ? quietInk : PALETTE.text}
          numberOfLines={2}
          style={isCompact && styles.compactName}
        >
          {isEmpty ? emptyName : soundName}
        </AppText>
      </View>
      {isCompact && <MuteOrSoloMark row={row} />}
    </HitSurface>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: 6,
    overflow: 'hidden',
  },
  stripe: { width: 5, alignSelf: 'stretch', backgroundColor: PALETTE.borderStrong },
  words: { flex: 1, paddingLeft: 6 },
  roomyWords: { paddingLeft: 12, gap: GAP.xs },
  compactName: { fontSize: 12, lineHeight: 14 },
});
