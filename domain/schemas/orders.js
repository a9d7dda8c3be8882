import { z } from 'zod';
import { MAX_ORDER_LINES } from '../limits.js';
import { createIdSchema, createTextSchema, positiveQuantitySchema } from './fields.js';

const MAX_REF_LENGTH = 100;

const refSchema = createTextSchema('Enter the order’s reference.', MAX_REF_LENGTH);

function createLinesSchema(qtyField) {
  return z
    .array(
      z.object({ itemId: createIdSchema('Choose an item.'), [qtyField]: positiveQuantitySchema }),
      'Add at least one item.',
    )
    .min(1, 'Add at least one item.')
    .max(MAX_ORDER_LINES, `An order has at most ${MAX_ORDER_LINES} lines.`);
}

export const purchaseOrderSchema = z.object({
  ref: refSchema,
  supplierName: createTextSchema('Enter the supplier’s name.'),
  lines: createLinesSchema('qtyExpected'),
});

export const salesOrderSchema = z.object({
  ref: refSchema,
  customerName: createTextSchema('Enter the customer’s name.'),
  lines: createLinesSchema('qtyOrdered'),
});
