import attempt from 'lodash/attempt.js';

const FIRST_NAME = /"name":"([^"]+)"/;

/** The name in a record that cannot be read, if that much of it is left. */
export const nameIn = (text) => FIRST_NAME.exec(text)?.[1];

/** Stored text that cannot be used. `reason` is 'damaged', or 'newer' than this app. */
export class UnreadableError extends Error {
  constructor(reason, cause) {
    super(reason === 'newer' ? 'It comes from a newer Jackfield.' : 'It is damaged.', { cause });
    this.reason = reason;
  }
}

/** A JSON format: a record with its `formatVersion` beside its own fields. */
export function defineFormat({ version, schema }) {
  return {
    /** Refuses a record that `read` would refuse, which must never replace a good one. */
    write(record) {
      const { error } = schema.safeParse(record);
      if (error) throw new Error(`Cannot store the value of ${error.issues[0].path.join('.')}`);
      return JSON.stringify({ formatVersion: version, ...record });
    },

    read(text) {
      const stored = attempt(JSON.parse, text);
      if (stored instanceof Error) throw new UnreadableError('damaged', stored);
      if (stored?.formatVersion > version) throw new UnreadableError('newer');
      if (stored?.formatVersion !== version) throw new UnreadableError('damaged');

      const { data, error } = schema.safeParse(stored);
      if (error) throw new UnreadableError('damaged', error);
      return data;
    },
  };
}
