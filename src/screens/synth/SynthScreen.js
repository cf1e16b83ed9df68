import { useProjectValue } from '../../contexts/OpenProjectContext.js';
import { ProgramProvider } from '../../contexts/ProgramContext.js';
import { HOME_NOTE } from '../../model/panel/keyLayout.js';
import { loadProgram } from '../../model/program.js';
import BrowsingWorkbench from '../programs/BrowsingWorkbench.js';
import SaveButton from '../programs/SaveButton.js';
import PlayableKeys from './PlayableKeys.js';
import PlayingStrip from './PlayingStrip.js';
import SynthHint from './SynthHint.js';
import { soundingPattern, useSoundingProject } from './useSoundingProject.js';

const ONE_KEY = [{ note: HOME_NOTE, isBlack: false, left: 0, width: 1 }];

const workingSound = (project) => project.program;

/** One key that fills its parent, for trying a patch where there is no room for the keyboard. */
function HomeKey() {
  const octave = useProjectValue((project) => project.keyboardOctave);
  return <PlayableKeys keys={ONE_KEY} semitones={12 * octave} />;
}

export default function SynthScreen() {
  const store = useSoundingProject();
  const handleLoad = (program) => store.getState().edit((project) => loadProgram(project, program));
  return (
    <ProgramProvider store={store} findProgram={workingSound} findPattern={soundingPattern}>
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
