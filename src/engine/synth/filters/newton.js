// How both circuits are solved.
//
// In each step, the volts at two nodes are unknown: `mid`, on the first capacitor, and `end`, on the
// second. A capacitor's voltage is what it `held` from the last step plus a share of its present
// current (the trapezoidal rule), and that current depends on both nodes in turn. Newton's method
// breaks the circle: guess both nodes, see by what `error` each capacitor disagrees, and `fix` both
// as if every part followed a straight line near the guess. A small fix settles the step. After a
// large one, as at the edge of a saw, the solver tries again from there.
//
// The end node is guessed as `endRise`, its height above the capacitor's foot, which moves smoothly
// even when the input jumps. Each guess continues the trend of earlier steps.
//
// Two things in the solvers are there for speed, and docs/performance.md says what each bought:
// - Each solver is one long function that keeps its state in local variables.
// - What a step looks up in the limiter's curve never waits for the last step's fix, so the
//   processor can work on both steps at once. That is why `endRise` is guessed two steps ahead.

/**
 * Later fixes are followed only part of the way, which stops them from swinging to and fro. It is a
 * fraction because V8 would compile a whole number's division for integers, and then fall back to
 * code of half the speed.
 */
export const BOLD_TRIES = 4.5;

export const MOST_TRIES = 26;

const LEAST_DETERMINANT = 0.25;

/** The tolerance doubles with each try, so that no step can hold up the sound for long. */
export const leewayAt = (tries) => 1 << (tries - 1);

/**
 * Strong resonance at a very high cutoff can take the determinant of the two equations to zero,
 * where a fix would be endless, or below it, where a fix would point the wrong way.
 */
export const safeInverse = (determinant) => 1 / Math.max(determinant, LEAST_DETERMINANT);
