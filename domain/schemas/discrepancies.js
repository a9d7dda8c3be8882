import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { createTextSchema, idSchema, noteSchema, positiveQuantitySchema } from './fields.js';

export const resolutionSchema = z.object({
  note: createTextSchema('Add a note that says how this was settled.', MAX_NOTE_LENGTH),
});

export const writeOffSchema = z.object({
  qty: positiveQuantitySchema,
  lineId: idSchema.optional(),
  pickAgain: z.boolean().default(false),
  note: noteSchema.optional(),
});
