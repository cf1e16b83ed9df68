// Note lengths that a rate or a delay can lock to, longest first. A beat is a quarter note.

const withDottedAndTriplet = (division) => [
  { label: `1/${division}.`, beats: 6 / division },
  { label: `1/${division}`, beats: 4 / division },
  { label: `1/${division}T`, beats: 8 / (3 * division) },
];

const NOTE_VALUES = [
  { label: '4 bars', beats: 16 },
  { label: '2 bars', beats: 8 },
  ...[1, 2, 4, 8, 16, 32, 64].flatMap(withDottedAndTriplet),
].sort((a, b) => b.beats - a.beats);

/** 4 bars to 1/32, slowest first. */
export const LFO_NOTE_VALUES = NOTE_VALUES.filter(({ beats }) => beats >= 4 / 32);

/** 1/64 to 1/1, shortest first. */
export const DELAY_NOTE_VALUES = NOTE_VALUES.filter(
  ({ beats }) => beats >= 4 / 64 && beats <= 4
).reverse();
