import { z } from 'zod';
import { getCodeKey, getScanKeys } from '../barcodes/codeKeys.js';
import { isReusableToteKey } from '../codeEntries.js';
import { MAX_CODE_LENGTH } from '../limits.js';
import { findQuantityFault } from '../quantities.js';
import { ROLES, ZONES } from '../vocabulary.js';
import { emailSchema } from './auth.js';
import { createOptionalTextSchema, createTextSchema, positiveQuantitySchema } from './fields.js';

export const DEFAULT_UNIT = 'each';
export const MAX_EXTRA_BARCODES = 50;

const MAX_UNIT_LENGTH = 20;
const MAX_PICK_SEQUENCE = 999_999_999;
const UNSCANNABLE_MESSAGE = 'This holds a character that a scanner cannot read.';
const NUMBERED_TOTE_PATTERN = /^TOTE-\d+$/;
const TOTE_CODE_MESSAGE = 'Codes that start with TOTE- are kept for reusable totes.';

function isScannable(code) {
  return code === '' || getScanKeys(code).length > 0;
}

function isToteCode(code) {
  return isReusableToteKey(getCodeKey(code));
}

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format();
    // Intl accepts an offset such as +01:00, which PostgreSQL reads with the opposite sign.
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

function requireScannable(textSchema) {
  return textSchema.refine(isScannable, UNSCANNABLE_MESSAGE);
}

function createCodeSchema(requiredMessage) {
  return requireScannable(createTextSchema(requiredMessage, MAX_CODE_LENGTH));
}

function excludeToteCodes(codeSchema) {
  return codeSchema.refine(code => !isToteCode(code), TOTE_CODE_MESSAGE);
}

/** Builds the body of a PATCH: any subset of `shape`, and `active`. */
function createChangeSchema(shape) {
  return z.object({ ...shape, active: z.boolean('Must be true or false.') }).partial();
}

// A SKU such as TOTE-BAG names a real product, and a registered code wins over a reusable tote.
const skuSchema = createCodeSchema('Enter the SKU.').refine(
  sku => !NUMBERED_TOTE_PATTERN.test(getCodeKey(sku)),
  'TOTE- followed by a number is kept for reusable totes.',
);

// Left out or empty, it becomes the SKU or the location's code.
const mainBarcodeSchema = requireScannable(createOptionalTextSchema(MAX_CODE_LENGTH));

const unitSchema = createTextSchema('Enter a unit, such as each or kg.', MAX_UNIT_LENGTH);
const zoneSchema = z.enum(ZONES, 'Choose staging, storage, packing or dispatch.');

const pickSequenceSchema = z
  .int('Enter a whole number.')
  .min(0, 'Enter 0 or more.')
  .max(MAX_PICK_SEQUENCE, `Enter at most ${MAX_PICK_SEQUENCE}.`)
  .nullish();

const extraBarcodeSchema = z.object({
  code: excludeToteCodes(createCodeSchema('Scan or type the barcode.')),
  packQty: positiveQuantitySchema.default(1),
});

export const itemSchema = z.object({
  sku: skuSchema,
  name: createTextSchema('Enter the name of the item.'),
  unit: unitSchema.default(DEFAULT_UNIT),
  barcode: mainBarcodeSchema.optional(),
  barcodes: z
    .array(extraBarcodeSchema)
    .max(MAX_EXTRA_BARCODES, `An item takes at most ${MAX_EXTRA_BARCODES} more barcodes.`)
    .optional(),
});

export const itemChangeSchema = createChangeSchema({ ...itemSchema.shape, unit: unitSchema });

export const locationSchema = z.object({
  code: excludeToteCodes(createCodeSchema('Enter the location code.')),
  barcode: excludeToteCodes(mainBarcodeSchema).optional(),
  zone: zoneSchema,
  pickSeq: pickSequenceSchema,
});

export const locationChangeSchema = createChangeSchema(locationSchema.shape);

/** See `expandRack` for how the two codes span a rack. */
export const rackSchema = z.object({
  firstCode: locationSchema.shape.code,
  lastCode: locationSchema.shape.code,
  zone: zoneSchema,
  pickSeq: pickSequenceSchema,
});

export const courierSchema = z.object({ name: createTextSchema('Enter the name of the courier.') });

export const courierChangeSchema = createChangeSchema(courierSchema.shape);

export const userSchema = z.object({
  email: emailSchema,
  displayName: createTextSchema('Enter a name.'),
  role: z.enum(ROLES, 'Choose operator or supervisor.'),
});

export const userChangeSchema = createChangeSchema(userSchema.shape);

export const warehouseSchema = z.object({
  name: createTextSchema('Enter the name of the warehouse.'),
  timezone: createTextSchema('Choose a time zone.').refine(
    isTimeZone,
    'Choose a time zone, such as Europe/London.',
  ),
  assignFollowOnTasks: z.boolean('Must be true or false.'),
});

/**
 * Checks the rules that span an item's fields, so `item` must be complete. Returns messages by
 * field path, such as `barcodes.0.packQty`; the object is empty if the item is valid.
 */
export function findItemFaults({ sku, barcode, unit, barcodes }) {
  const faults = {};
  if (isToteCode(barcode) && getCodeKey(barcode) !== getCodeKey(sku)) {
    faults.barcode = TOTE_CODE_MESSAGE;
  }
  const packQtyByKey = new Map([sku, barcode].map(code => [getCodeKey(code), 1]));
  barcodes.forEach(({ code, packQty }, index) => {
    const key = getCodeKey(code);
    if ((packQtyByKey.get(key) ?? packQty) !== packQty) {
      faults[`barcodes.${index}.code`] = 'This item already has this code, with another pack size.';
    }
    packQtyByKey.set(key, packQty);
    const quantityFault = findQuantityFault(packQty, unit);
    if (quantityFault) {
      faults[`barcodes.${index}.packQty`] = quantityFault;
    }
  });
  return faults;
}
