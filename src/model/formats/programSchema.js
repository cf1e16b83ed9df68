import { z } from 'zod';
import { CONTROL_IDS } from '../../constants/controls.js';
import { EFFECTS } from '../../constants/effects.js';
import { INPUT_JACK_IDS, OUTPUT_JACK_IDS } from '../../constants/jacks.js';
import { CABLE_COLOR_COUNT } from '../../constants/studio.js';
import { nameSchema } from '../names.js';

export const positionSchema = z.number().min(0).max(1);

const positionsOf = (ids) => z.record(z.enum(ids), positionSchema);

export const effectSlotSchema = z.discriminatedUnion(
  'type',
  Object.entries(EFFECTS).map(([type, { knobs }]) =>
    z.object({
      type: z.literal(type),
      params: positionsOf(Object.keys(knobs)),
      bypass: z.boolean(),
    })
  )
);

const cableSchema = z.object({
  id: z.string(),
  fromJack: z.enum(OUTPUT_JACK_IDS),
  toJack: z.enum(INPUT_JACK_IDS),
  color: z.int().min(0).lt(CABLE_COLOR_COUNT),
});

export const programSchema = z.object({
  id: z.string(),
  projectId: z.string().nullable(),
  name: nameSchema,
  category: z.string(),
  description: z.string(),
  isTemplate: z.boolean(),
  params: positionsOf(CONTROL_IDS),
  modKey: z.boolean(),
  tempoSync: z.boolean(),
  insertEffect: effectSlotSchema,
  cables: z.array(cableSchema),
});
