/** A request that is turned down. Its message is shown to the user, beside `field` if given. */
export class Refusal extends Error {
  constructor(statusCode, message, field) {
    super(message);
    this.statusCode = statusCode;
    this.field = field;
  }
}

/** Why the server cannot start, in one line for the person who runs it. */
export class StartupError extends Error {}

/** When every address of a host refuses a connection, Node gives a code but no message. */
export const reasonOf = (error) => error.message || error.code;
