// A jump or a corner in a wave has harmonics without end, and sampling folds them back as false
// tones. These tables hold the difference between such an edge and the same edge seen through a
// steep low-pass. Adding that difference to the plain wave removes the false tones (Brandt,
// "Hard Sync Without Aliasing", 2001; Esqueda and others, "Rounding Corners with BLAMP", 2016).

/** An edge starts to show this long before it happens, so a wave is played this much late. */
export const EDGE_LEAD_FRAMES = 24;

/** A row has two taps a frame. Row n is for an edge n / ROWS_PER_FRAME into its frame. */
export const ROW_TAPS = 4 * EDGE_LEAD_FRAMES + 2;
export const ROWS_PER_FRAME = 128;

// 16.8 kHz at 44.1 kHz. The filters' diodes would fold anything much higher back into hearing.
const CUTOFF_CYCLES_PER_FRAME = 0.381;
const NUTTALL_WINDOW = [0.355768, 0.487396, 0.144232, 0.012604];
const CENTRE = EDGE_LEAD_FRAMES * ROWS_PER_FRAME;

function lowpassImpulseAt(frames) {
  const angle = 2 * Math.PI * CUTOFF_CYCLES_PER_FRAME * frames;
  const windowAngle = (Math.PI * frames) / EDGE_LEAD_FRAMES;
  const taper = NUTTALL_WINDOW.reduce((sum, term, k) => sum + term * Math.cos(k * windowAngle), 0);
  return angle === 0 ? taper : (taper * Math.sin(angle)) / angle;
}

function integrate(points) {
  let sum = 0;
  return points.map((point) => {
    sum += point;
    return (sum - point / 2) / ROWS_PER_FRAME;
  });
}

/** A wave is drawn as one straight line a frame, so its plain edge shows from the next frame. */
function tabulate(smoothEdge, plainEdgeAt) {
  return Float64Array.from({ length: (ROWS_PER_FRAME + 2) * ROW_TAPS }, (_, index) => {
    const frames = (index % ROW_TAPS) / 2 - EDGE_LEAD_FRAMES;
    const sinceEdge = frames - Math.floor(index / ROW_TAPS) / ROWS_PER_FRAME;
    if (Math.abs(sinceEdge) >= EDGE_LEAD_FRAMES) return 0;
    const plain = frames >= 1 ? plainEdgeAt(sinceEdge) : 0;
    return smoothEdge[CENTRE + sinceEdge * ROWS_PER_FRAME] - plain;
  });
}

const impulse = Float64Array.from({ length: 2 * CENTRE + 1 }, (_, point) =>
  lowpassImpulseAt((point - CENTRE) / ROWS_PER_FRAME)
);
const smoothJump = integrate(impulse).map((height, _, heights) => height / heights[2 * CENTRE]);

/** For a jump up by 1. */
export const JUMP_TABLE = tabulate(smoothJump, () => 1);

/** For a slope that grows by 1 a frame. */
export const CORNER_TABLE = tabulate(integrate(smoothJump), (frames) => frames);
