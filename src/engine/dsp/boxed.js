// V8 keeps a fraction in a box on the heap. Code that it has not compiled makes a new box for each
// fraction that it works out, and for each that it reads from an array or field of numbers only.
// Code that runs once a step stays uncompiled for minutes, so it may do neither. Its fractions are
// worked out when the project is edited, and it hands them on in the boxes that they came in.

/** The first value of a field that must give back the box that it was given. */
export const KEEPS_BOX = null;

/** A bare object with the same keys or indexes, which gives its fractions back in their boxes. */
export const boxed = (values) => Object.assign(Object.create(null), values);
