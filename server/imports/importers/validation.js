import { getCodeKey } from '@shelfhand/domain/barcodes/codeKeys.js';
import { describeCodeOwner } from '@shelfhand/domain/codeEntries.js';
import { idSchema } from '@shelfhand/domain/schemas/fields.js';
import { findCodeEntries } from '../../codes/registry.js';
import { items, locations } from '../../db/schema/index.js';
import { loadRowsById } from './bulk.js';

const REFERENCE_TABLES = { item: items, location: locations };

/** Returns the records that `schema` accepts, and reports the others. */
export function filterValidRecords({ faults }, records, schema) {
  return records.filter(record => {
    const { success, error } = schema.safeParse(record.values);
    error?.issues.forEach(issue => faults.add(record, issue.path[0], issue.message));
    return success;
  });
}

function findReferenceFault(kind, code, entry, row) {
  if (entry && entry.kind !== kind) {
    return `${code} belongs to ${describeCodeOwner(entry)}.`;
  }
  if (!row) {
    return `There is no ${kind} ${code} in this warehouse. Add or import it first.`;
  }
  if (!row.active) {
    return `${code} is deactivated. Reactivate it or remove the row.`;
  }
  if ((entry?.packQty ?? 1) !== 1) {
    return `${code} is the barcode of a pack of ${entry.packQty}, so the quantity is ambiguous. Use the SKU, ${row.sku}.`;
  }
  return null;
}

/**
 * Maps each record to the active item or location that its `field` names by any code or by id.
 * `kind` is 'item' or 'location'. A record that names none is reported and left out.
 */
export async function resolveReferences({ db, actor, faults }, records, field, kind) {
  const keys = records.map(record => getCodeKey(record.values[field]));
  const entries = await findCodeEntries(db, actor.warehouseId, keys);
  const ids = keys.map(key => entries.get(key)?.id ?? idSchema.safeParse(key).data);
  const rows = await loadRowsById(
    db,
    REFERENCE_TABLES[kind],
    actor.warehouseId,
    ids.filter(Boolean),
  );
  const rowsByRecord = new Map();
  records.forEach((record, index) => {
    const row = rows.get(ids[index]);
    const fault = findReferenceFault(kind, record.values[field], entries.get(keys[index]), row);
    if (fault) {
      faults.add(record, field, fault);
    } else {
      rowsByRecord.set(record, row);
    }
  });
  return rowsByRecord;
}
