import { getCodeKey } from '@shelfhand/domain/barcodes/codeKeys.js';
import { findCodeClash } from '@shelfhand/domain/codeEntries.js';
import { eq, or } from 'drizzle-orm';
import { findCodeEntries, findScannedEntry } from '../codes/registry.js';
import { matchSearch } from '../db/search.js';
import { createConflictError } from '../http/errors.js';

/**
 * The condition that one of `textColumns` contains `text`, or that `text`, read as a scan, belongs
 * to the row of `table`. Undefined if `text` is empty.
 */
export async function matchTextOrScan(db, actor, text, { table, textColumns }) {
  if (!text) {
    return undefined;
  }
  const entry = await findScannedEntry(db, actor.warehouseId, text);
  return or(matchSearch(text, textColumns), entry?.id ? eq(table.id, entry.id) : undefined);
}

/**
 * Throws a 409 if a code in `codesByField` belongs to another record than `ownerId`. The registry
 * refuses a clash too; this check says which field of the form holds it.
 */
export async function assertCodesFree(db, actor, ownerId, codesByField) {
  const keys = Object.values(codesByField).map(getCodeKey);
  const entries = await findCodeEntries(db, actor.warehouseId, keys);
  const faults = Object.entries(codesByField).flatMap(([field, code]) => {
    const clash = findCodeClash(code, entries.get(getCodeKey(code)), ownerId);
    return clash ? [[field, clash]] : [];
  });
  if (faults.length > 0) {
    const [[, message]] = faults;
    throw createConflictError(message, { fields: Object.fromEntries(faults) });
  }
}
