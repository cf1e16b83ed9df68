import { SEQUENCER_CHANNEL_COUNT } from '../../constants/studio.js';
import { parseDestination, sequencerCables, STEP_RANGES } from '../../model/destinations.js';
import { boxed } from '../dsp/boxed.js';
import { panGains } from '../mixing/pan.js';

/** The channel of a destination that no channel takes. */
export const NO_CHANNEL = -1;

export const KNOB_AT_REST = boxed({ volts: 0, value: null });

/** What applies while no pattern plays. */
export const NO_ROUTING = {
  noteChannel: NO_CHANNEL,
  volumeChannel: NO_CHANNEL,
  panChannel: NO_CHANNEL,
  controlIds: Array(SEQUENCER_CHANNEL_COUNT).fill(null),
  knobs: Array(SEQUENCER_CHANNEL_COUNT).fill([KNOB_AT_REST]),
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

function valueAt(position, { kind, target }, voice) {
  if (kind === 'param') return voice.prepareSetting(target, position);
  const value = STEP_RANGES[kind].toValue(position);
  return kind === 'pan' ? panGains(value) : value;
}

const knobsOf = ({ steps }, destination, voice) =>
  steps.map((position) =>
    boxed({ volts: STEP_RANGES.cv.toValue(position), value: valueAt(position, destination, voice) })
  );

/**
 * Where a pattern's channels go, worked out when it is edited so that playing it allocates nothing.
 *   controlIds  the control that each channel sets, or null
 *   knobs       by channel and step: the `volts` at the channel's jack, and the `value` for its
 *               destination, which is a note, a volume, pan gains or one of `voice`'s settings
 *   cableKey    the same for two patterns with the same control-voltage cables
 */
export function routingOf(pattern, voice) {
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
    knobs: pattern.channels.map((channel, at) => knobsOf(channel, destinations[at], voice)),
    cables,
    cableKey: cables.map(({ fromJack, toJack }) => `${fromJack}>${toJack}`).join(),
    hasNotes: noteChannel !== NO_CHANNEL && firesAnywhere(pattern.channels[noteChannel]),
  };
}
