// Spectral measurements of steady tones. Levels are in dB, 0 dB = a sine of peak 1.
import { readFileSync } from 'node:fs';

// Seven-term Blackman-Harris window: side lobes near -180 dB, main lobe 7 bins each side.
const WINDOW_TERMS = [
  0.27105140069342, -0.43329793923448, 0.21812299954311, -0.06592544638803, 0.01081174209837,
  -0.00077658482522, 0.00001388721735,
];
const LOBE_BINS = 7;
const MIN_SAMPLES = 256;

const SAMPLE_READERS = {
  pcm16: (bytes, at) => bytes.readInt16LE(at) / 2 ** 15,
  pcm24: (bytes, at) => bytes.readIntLE(at, 3) / 2 ** 23,
  float32: (bytes, at) => bytes.readFloatLE(at),
};

/**
 * Reads a 16-bit, 24-bit or 32-bit float WAV file. `samples` is the first channel.
 * @returns {{ rate: number, channels: Float32Array[], samples: Float32Array }}
 */
export function readWav(path) {
  const bytes = readFileSync(path);
  const tag = (at) => bytes.toString('latin1', at, at + 4);
  if (tag(0) !== 'RIFF' || tag(8) !== 'WAVE') throw new Error(`${path} is not a WAV file`);

  const chunks = new Map();
  for (let at = 12; at + 8 <= bytes.length;) {
    const size = bytes.readUInt32LE(at + 4);
    chunks.set(tag(at), bytes.subarray(at + 8, at + 8 + size));
    at += 8 + size + (size % 2);
  }
  const format = chunks.get('fmt ');
  const data = chunks.get('data');
  if (!format || !data) throw new Error(`${path} lacks a format or data chunk`);

  const isExtensible = format.readUInt16LE(0) === 0xfffe;
  const code = format.readUInt16LE(isExtensible ? 24 : 0);
  const channelCount = format.readUInt16LE(2);
  const bits = format.readUInt16LE(14);
  const read = SAMPLE_READERS[`${{ 1: 'pcm', 3: 'float' }[code]}${bits}`];
  if (!read) throw new Error(`${path}: unsupported WAV encoding (format ${code}, ${bits} bits)`);

  const width = bits / 8;
  const length = Math.floor(data.length / (width * channelCount));
  const channels = Array.from({ length: channelCount }, (_, channel) =>
    Float32Array.from({ length }, (_, frame) =>
      read(data, (frame * channelCount + channel) * width)
    )
  );
  return { rate: format.readUInt32LE(4), channels, samples: channels[0] };
}

/**
 * Windowed spectrum of the last power-of-two run of `samples`, so that onsets are left out.
 * @returns {{ binHz: number, db: Float64Array }}
 */
export function spectrum(samples, rate) {
  if (samples.length < MIN_SAMPLES) throw new RangeError(`need at least ${MIN_SAMPLES} samples`);
  const size = 2 ** Math.floor(Math.log2(samples.length));
  const start = samples.length - size;
  const re = new Float64Array(size);
  const im = new Float64Array(size);
  for (let i = 0; i < size; i++) {
    if (!Number.isFinite(samples[start + i]))
      throw new RangeError(`sample ${start + i} is not finite`);
    const angle = (2 * Math.PI * i) / size;
    re[i] =
      samples[start + i] * WINDOW_TERMS.reduce((sum, a, k) => sum + a * Math.cos(k * angle), 0);
  }
  fft(re, im);
  const scale = 2 / (size * WINDOW_TERMS[0]);
  const db = Float64Array.from(
    { length: size / 2 + 1 },
    (_, bin) => 20 * Math.log10(Math.max(Math.hypot(re[bin], im[bin]) * scale, 1e-15))
  );
  return { binHz: rate / size, db };
}

/**
 * The strongest partial within a semitone of `nearHz`.
 * @returns {{ hz: number, db: number }}
 */
export function fundamental(samples, rate, nearHz) {
  return partialNear(spectrum(samples, rate), nearHz);
}

/**
 * The strongest partial that is not a harmonic of the fundamental near `f0`, with `db` relative
 * to that fundamental (-60 is 60 dB below it). Aliases within 7 bins of a harmonic cannot be
 * seen, so avoid pitches that divide the sample rate. Noise and modulation count as aliases.
 * @returns {{ hz: number, db: number }}
 */
export function worstAlias(samples, rate, f0, { lowHz = 20, highHz = 18000 } = {}) {
  const bins = spectrum(samples, rate);
  const root = partialNear(bins, f0);
  const guardHz = LOBE_BINS * bins.binHz;
  if (root.hz < 4 * guardHz)
    throw new RangeError(`too few samples to see between harmonics of ${f0} Hz`);
  const isInharmonic = (hz) => Math.abs(hz - Math.round(hz / root.hz) * root.hz) > guardHz;
  const alias = strongestPeak(bins, (hz) => hz >= lowHz && hz <= highHz && isInharmonic(hz));
  return alias ? { hz: alias.hz, db: alias.db - root.db } : { hz: NaN, db: -Infinity };
}

function partialNear(bins, nearHz) {
  const reachHz = Math.max(nearHz * (2 ** (1 / 12) - 1), bins.binHz);
  const peak = strongestPeak(bins, (hz) => Math.abs(hz - nearHz) <= reachHz);
  if (!peak) throw new Error(`no partial near ${nearHz} Hz`);
  return peak;
}

// Each local maximum is refined by a parabola through its three bins.
function strongestPeak({ binHz, db }, accepts) {
  let best = null;
  for (let bin = 1; bin < db.length - 1; bin++) {
    const [left, centre, right] = db.subarray(bin - 1, bin + 2);
    if (centre <= left || centre < right) continue;
    const shift = (0.5 * (left - right)) / (left - 2 * centre + right);
    const peak = { hz: (bin + shift) * binHz, db: centre - 0.25 * (left - right) * shift };
    if (accepts(peak.hz) && (!best || peak.db > best.db)) best = peak;
  }
  return best;
}

// In-place radix-2 transform.
function fft(re, im) {
  const size = re.length;
  for (let i = 1, j = 0; i < size; i++) {
    let bit = size >> 1;
    for (; j & bit; bit >>= 1) j ^= bit;
    j ^= bit;
    if (i < j) [re[i], re[j], im[i], im[j]] = [re[j], re[i], im[j], im[i]];
  }
  for (let half = 1; half < size; half *= 2) {
    for (let k = 0; k < half; k++) {
      const cos = Math.cos((Math.PI * k) / half);
      const sin = -Math.sin((Math.PI * k) / half);
      for (let a = k; a < size; a += 2 * half) {
        const b = a + half;
        const turnedRe = re[b] * cos - im[b] * sin;
        const turnedIm = re[b] * sin + im[b] * cos;
        re[b] = re[a] - turnedRe;
        im[b] = im[a] - turnedIm;
        re[a] += turnedRe;
        im[a] += turnedIm;
      }
    }
  }
}
