// The body of each operator action, by action type.
import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_ORDER_LINES, MAX_PARCELS } from '../limits.js';
import { SCAN_KINDS, SCAN_RESULTS, SCAN_SOURCES } from '../vocabulary.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
  noteSchema,
  positiveQuantitySchema,
  quantitySchema,
} from './fields.js';

// A reason is a chip's label, optionally followed by a note.
const MAX_REASON_LENGTH = MAX_NAME_LENGTH + MAX_NOTE_LENGTH;

const reasonSchema = createTextSchema('Give a reason.', MAX_REASON_LENGTH);

const actionSchema = z.object({
  uuid: idSchema,
  deviceResult: z.enum(SCAN_RESULTS).optional(),
  deviceTime: dateTimeSchema.optional(),
  asOf: z.int().nonnegative().optional(),
  lineId: idSchema.optional(),
});

export const actionSchemas = {
  start: actionSchema,
  scan: actionSchema.extend({
    taskId: idSchema,
    // Any text is a scan: an empty, oversized or binary code gets the verdict "unknown".
    code: z.string(),
    kind: z.enum(SCAN_KINDS).optional(),
    source: z.enum(SCAN_SOURCES).default('scanner'),
    qty: positiveQuantitySchema.optional(),
    packQty: positiveQuantitySchema.optional(),
    overrideReason: createOptionalTextSchema(MAX_REASON_LENGTH).optional(),
  }),
  quantity: actionSchema.extend({ lineId: idSchema, qty: quantitySchema }),
  short: actionSchema.extend({ lineId: idSchema, reason: reasonSchema }),
  skip: actionSchema,
  undo: actionSchema.extend({ targetUuid: idSchema }),
  problem: actionSchema.extend({ reason: reasonSchema, note: noteSchema.optional() }),
  finish: actionSchema.extend({
    reasons: z
      .array(z.object({ lineId: idSchema, reason: reasonSchema }))
      .max(MAX_ORDER_LINES)
      .optional(),
    parcels: z
      .array(z.object({ weightKg: z.number(), label: z.string().nullish() }))
      .max(MAX_PARCELS)
      .optional(),
    courierId: idSchema.optional(),
    receiverName: createOptionalTextSchema().optional(),
    handoverId: idSchema.optional(),
  }),
};
