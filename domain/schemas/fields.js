import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits.js';
import { findQuantityFault } from '../quantities.js';

const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;

/** PostgreSQL stores neither NUL nor, in jsonb, an unpaired surrogate. */
export function isStorableText(text) {
  return !text.includes('\0') && !UNPAIRED_SURROGATE.test(text);
}

/** Trimmed text that may be empty. */
export function createOptionalTextSchema(maxLength = MAX_NAME_LENGTH, typeMessage = 'Enter text.') {
  return z
    .string(typeMessage)
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(isStorableText, 'This holds a character that cannot be saved.');
}

/** Trimmed, non-empty text. */
export function createTextSchema(requiredMessage, maxLength = MAX_NAME_LENGTH) {
  return createOptionalTextSchema(maxLength, requiredMessage).min(1, requiredMessage);
}

/** Lower-cased, so that an id from a request equals the same id read from the database. */
export function createIdSchema(message) {
  return z.guid(message).toLowerCase();
}

export const idSchema = createIdSchema('Must be a UUID.');

export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

/** Zero or more, with up to three decimals. Whether the unit takes fractions is checked later. */
export const quantitySchema = z.number('Enter a quantity.').superRefine((qty, context) => {
  const message = findQuantityFault(qty, 'kg');
  if (message) {
    context.addIssue({ code: 'custom', message });
  }
});

export const positiveQuantitySchema = quantitySchema.refine(
  qty => qty !== 0,
  'Enter a quantity above 0.',
);

export const dateTimeSchema = z.iso
  .datetime({ offset: true, error: 'Must be an ISO 8601 date and time.' })
  .refine(text => text >= '1900' && text < '9999', 'The year is out of range.');

export const prioritySchema = z.literal([1, 2, 3], 'Priority is 1, 2 or 3.');
