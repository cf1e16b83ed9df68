import { INIT_PROGRAM, programFromTemplate } from '../program.js';
import { DRUMS } from './sounds/drums.js';

const TEMPLATES_BY_CATEGORY = {
  Bass: [],
  Lead: [],
  'Keys and strings': [],
  Drone: [],
  Effects: [],
  Drums: DRUMS,
};

export const PROGRAM_CATEGORIES = Object.keys(TEMPLATES_BY_CATEGORY);

/** The read-only sounds of the program browser. */
export const TEMPLATE_PROGRAMS = [
  INIT_PROGRAM,
  ...Object.entries(TEMPLATES_BY_CATEGORY).flatMap(([category, templates]) =>
    templates.map((template) => programFromTemplate({ ...template, category }))
  ),
];

export const templateProgram = (name) => TEMPLATE_PROGRAMS.find((program) => program.name === name);
