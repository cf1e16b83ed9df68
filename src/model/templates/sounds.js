import { INIT_PROGRAM } from '../program.js';

/** The read-only sounds of the program browser. */
export const TEMPLATE_PROGRAMS = [INIT_PROGRAM];
