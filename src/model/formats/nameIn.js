const FIRST_NAME = /"name":"([^"]+)"/;

/** The name in a stored record that cannot be read, if that much of it is left. */
export const nameIn = (text) => FIRST_NAME.exec(text)?.[1];
