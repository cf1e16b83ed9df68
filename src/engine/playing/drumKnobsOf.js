import { DRUM_ROOT_NOTE, FILE_SAMPLE_RATE } from '../../constants/studio.js';
import { isPartHeard } from '../../model/pattern.js';
import { boxed } from '../dsp/boxed.js';
import { semitonesToRatio } from '../dsp/conversions.js';
import { panGains } from '../mixing/pan.js';

/** How each of a pattern's parts sounds, worked out when it is edited so that a hit allocates nothing. */
export const drumKnobsOf = (pattern, sampleRate) =>
  pattern.parts.map(({ sampleUri, note, volume, pan }, partIndex) =>
    boxed({
      sampleUri,
      speed: (FILE_SAMPLE_RATE / sampleRate) * semitonesToRatio(note - DRUM_ROOT_NOTE),
      volume: isPartHeard(pattern, partIndex) ? volume : 0,
      pan: panGains(pan),
    })
  );
