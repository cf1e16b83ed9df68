import { View } from 'react-native';
import { toast } from 'sonner-native';
import ToolKey from '../../components/shared/ToolKey.js';
import {
  useProjectEdit,
  useProjectStore,
  useProjectValue,
} from '../../contexts/OpenProjectContext.js';
import { editedPattern } from '../../model/pattern.js';
import {
  clearPattern,
  copyPattern,
  holdsSomething,
  pastePattern,
} from '../../model/patternSlots.js';

/** Copy, paste and clear, for the pattern being edited. */
export default function PatternActions({ copied, onCopy, style }) {
  const store = useProjectStore();
  const edit = useProjectEdit();
  const isFilled = useProjectValue((project) => holdsSomething(editedPattern(project)));

  function handleCopy() {
    const project = store.getState().present;
    onCopy(copyPattern(project));
    toast(`Pattern ${project.currentPattern} copied. Choose a slot and paste.`);
  }

  return (
    <View style={style}>
      <ToolKey name="Copy pattern" label="Copy" icon="content-copy" onPress={handleCopy} />
      <ToolKey
        name="Paste pattern"
        label="Paste"
        icon="content-paste"
        disabled={copied === null}
        onPress={() => edit((project) => pastePattern(project, copied))}
      />
      <ToolKey
        name="Clear pattern"
        label="Clear"
        icon="trash-can-outline"
        disabled={!isFilled}
        onPress={() => edit(clearPattern)}
      />
    </View>
  );
}
