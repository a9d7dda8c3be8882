import { getCodeKey, getScanKeys } from '@shelfhand/domain/barcodes/codeKeys.js';
import { describeCodeOwner } from '@shelfhand/domain/codeEntries.js';
import { eq, or } from 'drizzle-orm';
import { findCodeEntries } from '../codes/registry.js';
import { matchSearch } from '../db/search.js';
import { createConflictError } from '../http/errors.js';

/**
 * The condition that one of `textColumns` contains `text`, or that `text`, read as a scan, belongs
 * to the record in `idColumn`. Undefined if `text` is empty.
 */
export async function matchTextOrScan(db, actor, text, { textColumns, idColumn }) {
  if (!text) {
    return undefined;
  }
  const keys = getScanKeys(text);
  const entries = await findCodeEntries(db, actor.warehouseId, keys);
  const owner = keys.map(key => entries.get(key)).find(Boolean);
  return or(matchSearch(text, textColumns), owner && eq(idColumn, owner.id));
}

/**
 * Throws a 409 if a code in `codesByField` belongs to another record than `ownerId`. The registry
 * refuses a clash too; this check says which field of the form holds it.
 */
export async function assertCodesFree(db, actor, ownerId, codesByField) {
  const keys = Object.values(codesByField).map(getCodeKey);
  const entries = await findCodeEntries(db, actor.warehouseId, keys);
  const faults = Object.entries(codesByField).flatMap(([field, code]) => {
    const entry = entries.get(getCodeKey(code));
    return entry && entry.id !== ownerId
      ? [[field, `${code} already belongs to ${describeCodeOwner(entry)}.`]]
      : [];
  });
  if (faults.length > 0) {
    const [[, message]] = faults;
    throw createConflictError(message, { fields: Object.fromEntries(faults) });
  }
}
