import range from 'lodash/range.js';
import { StyleSheet } from 'react-native';
import PillButton from '../../components/shared/PillButton.js';
import { DRUM_PART_COUNT } from '../../constants/studio.js';
import { useProjectStore } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { isPartEmpty, placeSample } from '../../model/drumParts.js';
import { STARTING_RECIPES } from '../../model/templates/drumRecipes.js';
import Hint from '../Hint.js';
import { useTask } from '../useTask.js';

/** What an empty part offers beside Sample: a drum for every empty part at once. */
export default function EmptyPartOffer() {
  const { samples } = useServices();
  const store = useProjectStore();
  const { isBusy, run } = useTask();

  async function captureKit() {
    const { present, edit } = store.getState();
    const captures = [];
    for (const row of range(DRUM_PART_COUNT).filter((one) => isPartEmpty(present, one))) {
      const recipe = STARTING_RECIPES[row];
      captures.push({ row, recipe, sampleUri: await samples.capture(present, recipe) });
    }
    // The pattern or its parts may have changed meanwhile, and no sound is to be replaced.
    edit((project) => {
      for (const capture of captures) {
        if (isPartEmpty(project, capture.row)) placeSample(project, capture);
      }
    });
  }

  return (
    <>
      <PillButton
        label="Starter kit"
        icon="auto-fix"
        accessibilityHint="Captures a drum for every empty part"
        isBusy={isBusy}
        onPress={() => run('Could not capture the kit', captureKit)}
      />
      <Hint
        id="capturing"
        text="Each drum is one captured note of the synth. Tap Sample to make one, or Starter kit for a set."
        style={styles.hint}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 300, alignSelf: 'stretch' },
});
