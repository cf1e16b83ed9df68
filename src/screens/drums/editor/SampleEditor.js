import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DiscardQuestion from '../../../components/drums/DiscardQuestion.js';
import AppText from '../../../components/shared/AppText.js';
import Deferred from '../../../components/shared/Deferred.js';
import Overlay from '../../../components/shared/Overlay.js';
import PillButton from '../../../components/shared/PillButton.js';
import RoundButton from '../../../components/shared/RoundButton.js';
import SlidingWhenCramped from '../../../components/shared/SlidingWhenCramped.js';
import { useSafePadding } from '../../../components/shared/useSafePadding.js';
import { useIsCompact, useIsNarrow } from '../../../components/shared/windowShape.js';
import { GAP, PALETTE, PART_COLORS } from '../../../constants/palette.js';
import { createEditStore } from '../../../contexts/editStore.js';
import { useProjectValue } from '../../../contexts/OpenProjectContext.js';
import { partName, recipeOfPart } from '../../../model/drumParts.js';
import TransportButtons from '../../workspace/TransportButtons.js';
import UndoButtons from '../../workspace/UndoButtons.js';
import RecipeSynth from './RecipeSynth.js';
import { useCapture } from './useCapture.js';

/** Where a part's sound is made. It has its own undo, and changes the project only by a capture. */
export default function SampleEditor({ row, onClose }) {
  const gap = useIsCompact() ? GAP.xs : GAP.sm;
  const isNarrow = useIsNarrow();
  const safePadding = useSafePadding(gap);
  const partRecipe = useProjectValue((project) => recipeOfPart(project, row));
  const [recipeStore] = useState(() => createEditStore(partRecipe));
  const [isConfirming, setIsConfirming] = useState(false);
  const [forAllPatterns, setForAllPatterns] = useState(false);
  const { isCapturing, capture } = useCapture(row, onClose);

  function handleClose() {
    if (isCapturing) return;
    if (recipeStore.getState().present === partRecipe) onClose();
    else setIsConfirming(true);
  }

  const header = (
    <>
      <RoundButton name="Close editor" icon="close" onPress={handleClose} />
      <View style={[styles.stripe, { backgroundColor: PART_COLORS[row] }]} />
      <AppText kind="title" role="heading" numberOfLines={1} style={styles.title}>
        {partName(row)} sound
      </AppText>
      <TransportButtons />
      <UndoButtons store={recipeStore} />
      <PillButton
        role="switch"
        label="All patterns"
        icon={forAllPatterns ? 'checkbox-marked' : 'checkbox-blank-outline'}
        accessibilityHint="Replaces this part’s sound in every pattern"
        isOn={forAllPatterns}
        onPress={() => setForAllPatterns(!forAllPatterns)}
      />
      <PillButton
        label="Capture"
        icon="record-circle-outline"
        tone="main"
        isBusy={isCapturing}
        onPress={() => capture(recipeStore.getState().present, { forAllPatterns })}
      />
    </>
  );
  return (
    <Overlay onClose={handleClose}>
      <SlidingWhenCramped>
        <View style={[styles.page, safePadding, { gap }]}>
          <View style={[styles.header, { gap, paddingBottom: gap }, isNarrow && styles.wrapping]}>
            {isConfirming ? (
              <DiscardQuestion onKeep={() => setIsConfirming(false)} onDiscard={onClose} />
            ) : (
              header
            )}
          </View>
          <Deferred>
            <RecipeSynth recipeStore={recipeStore} />
          </Deferred>
        </View>
      </SlidingWhenCramped>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: PALETTE.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: PALETTE.goldRule,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
  stripe: { width: 5, height: 24, borderRadius: 2, marginLeft: GAP.xs },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 190, marginLeft: GAP.xs },
});
