import { z } from 'zod';
import { MAX_LABEL_COPIES, MAX_LABELS, MAX_TOTE_NUMBER, PAPER_LABELS } from '../labels.js';
import { MAX_PARCELS } from '../limits.js';
import { idSchema } from './fields.js';

const createCountSchema = maximum => z.int().min(1).max(maximum);

const printOptionsSchema = z.object({
  paper: z.enum(Object.keys(PAPER_LABELS)).default('a4'),
  copies: createCountSchema(MAX_LABEL_COPIES).default(1),
  startPosition: createCountSchema(100)
    .default(1)
    .describe('The first free label of a partly used sheet, counted row by row.'),
});

export const recordLabelsSchema = printOptionsSchema.extend({
  ids: z
    .array(idSchema)
    .min(1, 'Choose something to print.')
    .max(MAX_LABELS, `Print at most ${MAX_LABELS} labels at a time.`)
    .optional()
    .describe('Every active record if left out.'),
});

export const reusableToteLabelsSchema = printOptionsSchema.extend({
  firstNumber: createCountSchema(MAX_TOTE_NUMBER).default(1),
  count: createCountSchema(MAX_LABELS),
});

export const orderLabelsSchema = printOptionsSchema.extend({
  taskId: idSchema.optional(),
  salesOrderId: idSchema.optional().describe('Instead of taskId; supervisors only.'),
});

export const parcelLabelsSchema = orderLabelsSchema.extend({
  parcelCount: createCountSchema(MAX_PARCELS)
    .default(1)
    .describe('Used until the order is packed; after that its recorded parcels are printed.'),
});

export const manifestQuerySchema = z.object({ paper: z.enum(['a4', 'letter']).default('a4') });
