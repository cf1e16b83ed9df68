import { useProjectStore, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { ProgramProvider } from '../../contexts/ProgramContext.js';
import { HOME_NOTE } from '../../model/panel/keyLayout.js';
import { editedPattern } from '../../model/pattern.js';
import { loadProgram } from '../../model/program.js';
import BrowsingWorkbench from '../programs/BrowsingWorkbench.js';
import SaveButton from '../programs/SaveButton.js';
import AuditionKey from './AuditionKey.js';
import PlayingStrip from './PlayingStrip.js';
import SynthHint from './SynthHint.js';

const workingSound = (project) => project.program;

function HomeKey() {
  const octave = useProjectValue((project) => project.keyboardOctave);
  return <AuditionKey note={HOME_NOTE + 12 * octave} />;
}

export default function SynthScreen() {
  const store = useProjectStore();
  const handleLoad = (program) => store.getState().edit((project) => loadProgram(project, program));
  return (
    <ProgramProvider store={store} findProgram={workingSound} findPattern={editedPattern}>
      <BrowsingWorkbench
        besidePill={<SaveButton />}
        onLoad={handleLoad}
        playingStrip={<PlayingStrip />}
        auditionKey={<HomeKey />}
        hint={<SynthHint />}
      />
    </ProgramProvider>
  );
}
