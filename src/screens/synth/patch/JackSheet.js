import find from 'lodash/find.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/shared/AppText.js';
import PillButton from '../../../components/shared/PillButton.js';
import Sheet from '../../../components/shared/Sheet.js';
import { JACKS } from '../../../constants/jacks.js';
import { GAP } from '../../../constants/palette.js';
import { useProgramEdit, useProgramValue } from '../../../contexts/ProgramContext.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { endsOf, isInput, matesOf, plugCable, removeCable } from '../../../model/cables.js';
import { explainJack } from '../../../model/panel/patchHelp.js';
import { useWiring } from './useWiring.js';

function CableSwitch({ jackId, mateId }) {
  const { createId } = useServices();
  const ends = endsOf(jackId, mateId);
  const cable = useProgramValue(({ cables }) => find(cables, ends));
  const edit = useProgramEdit();

  function handlePress() {
    if (cable) edit((program) => removeCable(program, cable.id));
    else edit((program) => plugCable(program, { id: createId(), ...ends }));
  }

  return (
    <PillButton
      role="switch"
      name={`Cable ${isInput(mateId) ? 'to' : 'from'} ${JACKS[mateId].name}`}
      label={JACKS[mateId].name}
      isOn={cable !== undefined}
      onPress={handlePress}
    />
  );
}

/** Patching without a drag, for a screen reader: a switch for each cable that a jack could have. */
export default function JackSheet({ jackId, onClose }) {
  const { title, summary, detail } = explainJack(useWiring(), jackId);
  return (
    <Sheet title={title} width={820} onClose={onClose}>
      <AppText aria-live="polite">{`${summary} ${detail}`}</AppText>
      <View style={styles.switches}>
        {matesOf(jackId).map((mateId) => (
          <CableSwitch key={mateId} jackId={jackId} mateId={mateId} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  switches: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
});
