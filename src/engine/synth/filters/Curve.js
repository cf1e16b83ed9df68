const SEGMENTS = 8192;

/**
 * A costly function, stored as short straight segments from `-reach` to `reach`. One look-up gives
 * both things that Newton's method needs, the value and the slope. The end segments run on for ever.
 */
export class Curve {
  constructor(valueAt, reach) {
    this.segmentsPerUnit = SEGMENTS / (2 * reach);
    this.slopes = new Float64Array(SEGMENTS);
    this.intercepts = new Float64Array(SEGMENTS);

    let startValue = valueAt(-reach);
    for (let segment = 0; segment < SEGMENTS; segment++) {
      const end = (segment + 1 - SEGMENTS / 2) / this.segmentsPerUnit;
      const endValue = valueAt(end);
      this.slopes[segment] = (endValue - startValue) * this.segmentsPerUnit;
      this.intercepts[segment] = endValue - this.slopes[segment] * end;
      startValue = endValue;
    }
  }

  /** The value at `x` is `intercepts[segment] + slopes[segment] * x`. */
  segmentAt(x) {
    const segment = (x * this.segmentsPerUnit + SEGMENTS / 2) | 0;
    return Math.max(0, Math.min(segment, SEGMENTS - 1));
  }
}
