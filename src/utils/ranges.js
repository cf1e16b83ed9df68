// A range maps a control's stored position, 0 to 1, to a value in real units and back.
//   min, max     the lowest and highest value
//   choices      every value, for a control that clicks from one to the next
//   isCentred    the control rests in the middle and fills from there

function describeRange(toValue, toPosition) {
  const ends = [toValue(0), toValue(1)];
  const [min, max] = [Math.min(...ends), Math.max(...ends)];
  return { min, max, isCentred: min === -max, toValue, toPosition };
}

export function linearRange(from, to) {
  return describeRange(
    (position) => from + position * (to - from),
    (value) => Math.abs((value - from) / (to - from))
  );
}

/** Equal turns give equal ratios, as frequencies and times need. */
export function logRange(min, max) {
  return {
    min,
    max,
    isCentred: false,
    toValue: (position) => min * (max / min) ** position,
    toPosition: (value) => Math.log(value / min) / Math.log(max / min),
  };
}

/** From zero up, with fine steps near zero. */
export function taperedRange(max, power) {
  return describeRange(
    (position) => max * position ** power,
    (value) => (value / max) ** (1 / power)
  );
}

/** From -max to max, with fine steps near the centre. */
export function centredRange(max, power) {
  const signedPower = (x, exponent) => Math.sign(x) * Math.abs(x) ** exponent;
  return describeRange(
    (position) => max * signedPower(2 * position - 1, power),
    (value) => (signedPower(value / max, 1 / power) + 1) / 2
  );
}

export function choiceRange(choices) {
  const last = choices.length - 1;
  return {
    choices,
    isCentred: false,
    toValue: (position) => choices[Math.round(position * last)],
    toPosition: (value) => choices.indexOf(value) / last,
  };
}

export function wholeNumberRange(min, max) {
  const numbers = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return { ...choiceRange(numbers), min, max };
}
