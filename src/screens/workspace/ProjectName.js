import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import NameSheet from '../../components/shared/NameSheet.js';
import Tappable from '../../components/shared/Tappable.js';
import { useIsCompact } from '../../components/shared/windowShape.js';
import { TOUCH_SIZE } from '../../constants/palette.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';

/** The open project's name, which its exports take too. A tap renames it. */
export default function ProjectName() {
  const name = useProjectValue((project) => project.name);
  const edit = useProjectEdit();
  const isCompact = useIsCompact();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <Tappable name={`Rename ${name}`} onPress={() => setIsRenaming(true)} style={styles.button}>
        <AppText
          kind="strong"
          numberOfLines={isCompact ? 2 : 1}
          style={isCompact ? styles.compactName : styles.name}
        >
          {name}
        </AppText>
      </Tappable>
      {isRenaming && (
        <NameSheet
          title="Rename project"
          initialName={name}
          submitLabel="Rename"
          onSubmit={(newName) => edit((project) => (project.name = newName))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minWidth: TOUCH_SIZE, height: TOUCH_SIZE, justifyContent: 'center' },
  name: { fontSize: 17 },
  compactName: { fontSize: 13 },
});
