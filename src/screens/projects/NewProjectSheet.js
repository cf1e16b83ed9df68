import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import StarterCard from '../../components/projects/StarterCard.js';
import Sheet from '../../components/shared/Sheet.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { listStarters } from '../../model/templates/starters.js';
import { useTask } from '../useTask.js';

export default memo(function NewProjectSheet({ onCreated, onClose }) {
  const { projects } = useServices();
  const { isBusy, run } = useTask();
  const [starters] = useState(listStarters);
  const [chosen, setChosen] = useState(null);

  function handleChoose(starter) {
    run('The project could not be created', async () => {
      setChosen(starter);
      onCreated(await projects.create(starter.projectName, starter.build));
    });
  }

  // The project opens as soon as it is made, so nothing else may be opened meanwhile.
  function handleClose() {
    if (!isBusy) onClose();
  }

  return (
    <Sheet title="New project" width={940} onClose={handleClose}>
      <View style={styles.cards}>
        {starters.map((starter) => (
          <StarterCard
            key={starter.title}
            starter={starter}
            isBusy={isBusy && starter === chosen}
            disabled={isBusy && starter !== chosen}
            onPress={() => handleChoose(starter)}
          />
        ))}
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
