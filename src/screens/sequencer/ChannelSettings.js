import pick from 'lodash/pick.js';
import { toast } from 'sonner-native';
import { useShallow } from 'zustand/react/shallow';
import ChoicePill from '../../components/shared/ChoicePill.js';
import StepOrderPills from '../../components/shared/StepOrderPills.js';
import {
  useProjectEdit,
  useProjectStore,
  useProjectValue,
} from '../../contexts/OpenProjectContext.js';
import { DESTINATIONS, parseDestination } from '../../model/destinations.js';
import { explainIdleDestination } from '../../model/panel/patchHelp.js';
import { editedPattern } from '../../model/pattern.js';
import {
  channelName,
  destinationName,
  editedChannel,
  setDestination,
} from '../../model/sequencerChannel.js';

const GROUPS = { param: 'Synth parameter', cv: 'Control voltage to a jack' };

const DESTINATION_OPTIONS = DESTINATIONS.map((value) => ({
  value,
  label: destinationName(value),
  group: GROUPS[parseDestination(value).kind] ?? 'Sequencer voice',
}));

const TRIGGER_OPTIONS = [
  { value: 'channel', label: 'Channel trigger', group: 'Fires on every step' },
  { value: 'step', label: 'Step trigger', group: 'Fires on the steps switched on' },
];

const selectDestinations = (project) =>
  editedPattern(project).channels.map(({ destination }) => destination);

/** A channel's four choosers, for the parent to lay out in a row. */
export default function ChannelSettings({ row, pillStyle, destinationStyle }) {
  const store = useProjectStore();
  const edit = useProjectEdit();
  const destinations = useProjectValue(useShallow(selectDestinations));
  const { triggerSource, ...stepOrder } = useProjectValue(
    useShallow((project) => pick(editedChannel(project, row), 'stepCount', 'mode', 'triggerSource'))
  );

  const name = channelName(row);
  const isTaken = (value) => value !== destinations[row] && destinations.includes(value);
  const handleChange = (change) =>
    edit((project) => Object.assign(editedChannel(project, row), change));

  function handleDestination(destination) {
    edit((project) => setDestination(project, row, destination));
    const project = store.getState().present;
    const warning = explainIdleDestination(project.program, editedPattern(project), destination);
    if (warning) toast.warning(warning, { description: 'That knob is on the Synth tab.' });
  }

  return (
    <>
      <ChoicePill
        name={`${name} destination`}
        options={DESTINATION_OPTIONS.map((each) => ({ ...each, disabled: isTaken(each.value) }))}
        value={destinations[row]}
        tone="selected"
        onChange={handleDestination}
        style={destinationStyle}
      />
      <StepOrderPills name={name} {...stepOrder} onChange={handleChange} pillStyle={pillStyle} />
      <ChoicePill
        name={`${name} trigger source`}
        options={TRIGGER_OPTIONS}
        value={triggerSource}
        onChange={(chosen) => handleChange({ triggerSource: chosen })}
        style={pillStyle}
      />
    </>
  );
}
