import { SEQUENCER_CHANNEL_COUNT } from '../../constants/studio.js';
import { parseDestination, sequencerCables } from '../../model/destinations.js';

/** The channel of a destination that no channel takes. */
export const NO_CHANNEL = -1;

/** What applies while no pattern plays. */
export const NO_ROUTING = {
  noteChannel: NO_CHANNEL,
  volumeChannel: NO_CHANNEL,
  panChannel: NO_CHANNEL,
  controlIds: Array(SEQUENCER_CHANNEL_COUNT).fill(null),
  cables: [],
  cableKey: '',
  hasNotes: false,
};

/** What a channel does at a step: 'off', 'on' or 'tie'. A null step is a rest. */
export function switchAt(channel, step) {
  if (step === null) return 'off';
  return channel.triggerSource === 'channel' ? 'on' : channel.switches[step];
}

const firesAnywhere = (channel) =>
  channel.steps.some((_, step) => switchAt(channel, step) !== 'off');

/**
 * Where a pattern's channels go, worked out when it is edited so that playing it allocates nothing.
 *   controlIds  the control that each channel sets, or null
 *   cableKey    the same for two patterns with the same control-voltage cables
 */
export function routingOf(pattern) {
  if (pattern === null) return NO_ROUTING;
  const destinations = pattern.channels.map(({ destination }) => parseDestination(destination));
  const channelOf = (wanted) => destinations.findIndex(({ kind }) => kind === wanted);
  const noteChannel = channelOf('note');
  const cables = sequencerCables(pattern);
  return {
    noteChannel,
    volumeChannel: channelOf('volume'),
    panChannel: channelOf('pan'),
    controlIds: destinations.map(({ kind, target }) => (kind === 'param' ? target : null)),
    cables,
    cableKey: cables.map(({ fromJack, toJack }) => `${fromJack}>${toJack}`).join(),
    hasNotes: noteChannel !== NO_CHANNEL && firesAnywhere(pattern.channels[noteChannel]),
  };
}
