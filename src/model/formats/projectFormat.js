import { z } from 'zod';
import { CONTROL_IDS } from '../../constants/controls.js';
import { SCALES } from '../../constants/scales.js';
import * as studio from '../../constants/studio.js';
import { DESTINATIONS } from '../destinations.js';
import { nameSchema } from '../names.js';
import { effectSlotSchema, positionSchema, programSchema } from './programSchema.js';
import { defineFormat } from './storedFormat.js';

const oneTo = (last) => z.int().min(1).max(last);
const everyStep = (schema) => z.array(schema).length(studio.STEPS_PER_BAR);

const note = z.int().min(0).max(127);
const level = z.number().min(0).max(studio.MAX_LEVEL);
const placeInMix = { pan: z.number().min(-1).max(1), mute: z.boolean(), solo: z.boolean() };
const stepOrder = {
  stepCount: oneTo(studio.STEPS_PER_BAR),
  mode: z.enum(Object.keys(studio.SEQUENCE_MODES)),
};

const channel = z.object({
  channel: oneTo(studio.SEQUENCER_CHANNEL_COUNT),
  destination: z.enum(DESTINATIONS),
  steps: everyStep(positionSchema),
  switches: everyStep(z.enum(studio.STEP_SWITCHES)),
  ...stepOrder,
  triggerSource: z.enum(studio.TRIGGER_SOURCES),
});

const part = z.object({
  part: oneTo(studio.DRUM_PART_COUNT),
  steps: everyStep(z.boolean()),
  ...stepOrder,
  note,
  volume: positionSchema,
  ...placeInMix,
  sampleUri: z.string().nullable(),
  sourceProgramId: z.string().nullable(),
});

const pattern = z.object({
  id: z.string(),
  index: oneTo(studio.PATTERN_COUNT),
  name: z.string(),
  channels: z.array(channel).length(studio.SEQUENCER_CHANNEL_COUNT),
  parts: z.array(part).length(studio.DRUM_PART_COUNT),
});

const recipe = z.object({ program: programSchema, note, gateSeconds: z.number().positive() });

const strip = z.object({ channel: oneTo(studio.MIXER_STRIP_NAMES.length), level, ...placeInMix });

const bar = z.object({
  bar: oneTo(studio.SONG_BARS),
  patternIndex: oneTo(studio.PATTERN_COUNT).nullable(),
});

const pads = z.object({
  key: z.int().min(0).max(11),
  scale: z.enum(Object.keys(SCALES)),
  xTarget: z.enum(CONTROL_IDS),
  yTarget: z.enum(CONTROL_IDS),
  xMin: positionSchema,
  xMax: positionSchema,
  yMin: positionSchema,
  yMax: positionSchema,
});

const heading = {
  id: z.string(),
  name: nameSchema,
  updatedAt: z.iso.datetime(),
  tempo: z.number().min(studio.MIN_TEMPO).max(studio.MAX_TEMPO),
};

const project = z
  .object({
    ...heading,
    createdAt: z.iso.datetime(),
    swing: z.int().min(0).max(100),
    mode: z.enum(['song', 'pattern']),
    currentPattern: oneTo(studio.PATTERN_COUNT),
    keyboardWidth: z.literal(studio.KEYBOARD_WIDTHS),
    keyboardOctave: z.int().min(-studio.MAX_OCTAVE_SHIFT).max(studio.MAX_OCTAVE_SHIFT),
    program: programSchema,
    patterns: z.array(pattern.nullable()).length(studio.PATTERN_COUNT),
    recipes: z.record(z.string(), recipe),
    mixer: z.array(strip).length(studio.MIXER_STRIP_NAMES.length),
    master: z.object({ effect: effectSlotSchema, level }),
    arrangement: z.array(bar).length(studio.SONG_BARS),
    pads,
  })
  .refine(({ patterns, currentPattern }) => patterns[currentPattern - 1] !== null, {
    path: ['currentPattern'],
  });

export const projectFormat = defineFormat({ version: 1, schema: project });

/** What the project list shows, stored beside each project so that the list parses none of them. */
export const summaryFormat = defineFormat({
  version: 1,
  schema: z.object({ ...heading, soundName: z.string(), bars: z.int() }),
});
