import { programSchema } from './programSchema.js';
import { defineFormat } from './storedFormat.js';

/** A user program as the library stores it. */
export const programFormat = defineFormat({ version: 1, schema: programSchema });
