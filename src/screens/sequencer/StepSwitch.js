import StepSwitchKey from '../../components/sequencer/StepSwitchKey.js';
import { useProjectEdit, useProjectValue } from '../../contexts/OpenProjectContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { advanceSwitch, editedChannel, stepName } from '../../model/sequencerChannel.js';

export default function StepSwitch({ row, step }) {
  const { haptics } = useServices();
  const edit = useProjectEdit();
  const setting = useProjectValue((project) => editedChannel(project, row).switches[step]);
  const triggerSource = useProjectValue((project) => editedChannel(project, row).triggerSource);

  function handlePress() {
    edit((project) => advanceSwitch(editedChannel(project, row), step));
    haptics.tap();
  }

  return (
    <StepSwitchKey
      name={`${stepName(row, step)} switch`}
      number={step + 1}
      setting={setting}
      isDimmed={triggerSource === 'channel'}
      onPress={handlePress}
    />
  );
}
