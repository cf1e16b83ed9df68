import { decibelsToGain } from '../../dsp/conversions.js';
import { OpAmp } from '../modules/OpAmp.js';
import { NO_VOLTS } from '../patching/Signal.js';
import { CutFilter } from '../processor/CutFilter.js';
import { EnvelopeFollower } from '../processor/EnvelopeFollower.js';
import { PitchFollower } from '../processor/PitchFollower.js';

/** The signal processor: gain, low cut and high cut, then followers of loudness and pitch. */
export function wireProcessor({ rack, panel, bay }) {
  const input = bay.addInput('processorIn', NO_VOLTS);
  const gain = panel.smoothed('processorGain', decibelsToGain);
  const boosted = rack.add(new OpAmp({ signal: input, gain })).signal;
  const cut = (signal, options) => rack.add(new CutFilter(panel, { signal }, options)).signal;
  const thinned = cut(boosted, { controlId: 'processorLowCut', keeps: 'above' });
  const band = cut(thinned, { controlId: 'processorHighCut', keeps: 'below' });
  const { envelope, trigger } = rack.add(new EnvelopeFollower(panel, { signal: band }));
  bay.addOutputs({
    processorAmpOut: boosted,
    processorBandOut: band,
    processorPitchOut: rack.add(new PitchFollower(panel, { signal: band })).pitch,
    processorEnvelopeOut: envelope,
    processorTriggerOut: trigger,
  });
}
