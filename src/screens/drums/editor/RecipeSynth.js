import { memo } from 'react';
import { StyleSheet } from 'react-native';
import PillButton from '../../../components/shared/PillButton.js';
import { useProjectStore } from '../../../contexts/OpenProjectContext.js';
import { ProgramProvider } from '../../../contexts/ProgramContext.js';
import { recipeFor } from '../../../model/templates/drumRecipes.js';
import BrowsingWorkbench from '../../programs/BrowsingWorkbench.js';
import AuditionPad from './AuditionPad.js';
import HitStrip from './HitStrip.js';
import { useAudition } from './useAudition.js';

const programOf = (recipe) => recipe.program;

/** The whole synth, working on a drum's recipe and not on the project's sound. */
export default memo(function RecipeSynth({ recipeStore }) {
  const projectStore = useProjectStore();
  const audition = useAudition(recipeStore);

  function handleLoad(program) {
    recipeStore.getState().edit((recipe) => Object.assign(recipe, recipeFor(program)));
    audition();
  }

  const fromSynthButton = (
    <PillButton
      label="From Synth"
      accessibilityHint="Loads the sound of the Synth tab"
      onPress={() => handleLoad(projectStore.getState().present.program)}
      style={styles.fromSynth}
    />
  );
  return (
    <ProgramProvider store={recipeStore} findProgram={programOf}>
      <BrowsingWorkbench
        besidePill={fromSynthButton}
        playingStrip={<HitStrip recipeStore={recipeStore} onHit={audition} />}
        auditionKey={<AuditionPad onHit={audition} />}
        onLoad={handleLoad}
      />
    </ProgramProvider>
  );
});

const styles = StyleSheet.create({
  fromSynth: { paddingHorizontal: 10 },
});
