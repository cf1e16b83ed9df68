/**
 * The first value of a field that will hold fractions. It equals 0, but V8 stores it as a float.
 * After a plain 0, the first fraction changes the object's shape and throws its compiled code away.
 * That is a slow block in mid-song, and Node 20 can then stay at half speed for good.
 */
export const FLOAT_ZERO = -0;
