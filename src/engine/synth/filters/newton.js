// How both circuits are solved.
//
// In each step, the voltages of two nodes are unknown: `mid`, at the first capacitor, and `end`, at
// the second. A capacitor's voltage is what it `held` from the last step plus a share of its present
// current (the trapezoidal rule), and that current depends on both nodes in turn. Newton's method
// breaks the circle: guess both nodes, see by what `error` each capacitor disagrees, and `fix` both
// as if every part followed a straight line near the guess. A small fix settles the step. A large
// one, as at the edge of a saw, becomes the next guess.
//
// Two things in the solvers are there for speed, and docs/circuit.md says what each bought:
// - A guess continues the trend from two steps back, not one, so that the processor can start on a
//   step before the last one is finished.
// - Each solver is one long function that keeps its state in local variables.

export const MOST_TRIES = 24;

const LEAST_DETERMINANT = 0.25;

/**
 * Strong resonance at a very high cutoff can take the determinant of the two equations to zero,
 * where a fix would be endless, or below it, where a fix would point the wrong way.
 */
export const safeInverse = (determinant) => 1 / Math.max(determinant, LEAST_DETERMINANT);
