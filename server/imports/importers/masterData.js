// What the item and location imports share: a row adds a record, or updates the one with its code.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getCodeKey } from '@shelfhand/domain/barcodes/codeKeys.js';
import { findCodeClash } from '@shelfhand/domain/codeEntries.js';
import { and, gt } from 'drizzle-orm';
import { findCodeEntries, saveCodes } from '../../codes/registry.js';
import { lockWarehouse } from '../../db/locks.js';
import { codes, stock } from '../../db/schema/index.js';
import { matchAny } from '../../db/statements.js';
import { createConflictError, HttpError } from '../../http/errors.js';
import { publishChange } from '../../live/publish.js';
import { loadRowsById, upsertRows } from './bulk.js';
import { filterValidRecords } from './validation.js';

function listCodeKeys({ values }, { codeFields }) {
  return codeFields.filter(field => values[field]).map(field => [field, getCodeKey(values[field])]);
}

/** Reports each code of `record` that an earlier row or a record other than `ownerId` has. */
function checkCodes({ faults, definition, rowNumbersByKey }, record, ownerId, entries) {
  for (const [field, key] of listCodeKeys(record, definition)) {
    const code = record.values[field];
    const clash = findCodeClash(code, entries.get(key), ownerId);
    const earlierRowNumber = rowNumbersByKey.get(key);
    if (earlierRowNumber === undefined) {
      rowNumbersByKey.set(key, record.rowNumber);
    }
    if (faults.has(record)) {
      continue;
    }
    if (earlierRowNumber < record.rowNumber) {
      faults.add(record, field, `${code} is also on row ${earlierRowNumber}.`);
    } else if (clash) {
      faults.add(record, field, clash);
    }
  }
}

async function planUpdate({ db, faults, definition }, record, before, after) {
  const changedFields = definition.fields.filter(
    field => !isDeepStrictEqual(before[field], after[field]),
  );
  try {
    await definition.assertChangeAllowed(db, before, after);
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    faults.add(record, after.active ? definition.restrictedField : 'active', error.message);
  }
  return {
    action: changedFields.length > 0 ? 'update' : 'none',
    before,
    needsNoStock: definition.needsNoStock(before, after),
  };
}

async function checkRecords(context, uncheckedRecords) {
  const { db, actor, definition, changes } = context;
  const { keyField, table } = definition;
  const records = filterValidRecords(context, uncheckedRecords, definition.schema);
  const keys = records.flatMap(record => listCodeKeys(record, definition).map(([, key]) => key));
  const entries = await findCodeEntries(db, actor.warehouseId, keys);
  const ownerIds = [...entries.values()].map(entry => entry.id);
  const owners = await loadRowsById(db, table, actor.warehouseId, ownerIds);
  const ownersByKey = new Map([...owners.values()].map(row => [getCodeKey(row[keyField]), row]));

  for (const record of records) {
    const code = record.values[keyField];
    const before = ownersByKey.get(getCodeKey(code));
    const base = before ?? {
      id: randomUUID(),
      warehouseId: actor.warehouseId,
      [keyField]: code,
      barcode: code,
      active: true,
    };
    // An empty cell keeps the stored value.
    const row = await definition.completeRow(
      { ...base, ...record.values, [keyField]: base[keyField] },
      record,
    );
    checkCodes(context, record, row.id, entries);
    const plan = before ? await planUpdate(context, record, before, row) : { action: 'create' };
    changes.push({ ...plan, rowNumber: record.rowNumber, row });
  }
}

function describeChange({ definition }, { action, before, row }) {
  const listTexts = record => [
    ...definition.describeRow(record),
    ...(record.active ? [] : ['deactivated']),
  ];
  const texts = listTexts(row);
  const [title, ...details] = texts;
  if (action !== 'update') {
    return { title, details };
  }
  return { title, details, replaced: listTexts(before).filter(text => !texts.includes(text)) };
}

async function saveChanges({ db, actor, definition }, changes) {
  const rows = changes.map(change => change.row);
  await upsertRows(db, definition.table, ['id', 'warehouseId', ...definition.fields], rows);
  const owners = rows.map(row => ({ ownerId: row.id, codes: definition.listCodes(row) }));
  await saveCodes(db, actor.warehouseId, owners);
}

/** The checks ran without the warehouse lock, so stock may since have reached a retired record. */
async function finishImport({ db, actor, definition, changes }) {
  const ids = changes.filter(change => change.needsNoStock).map(change => change.row.id);
  if (ids.length > 0) {
    await lockWarehouse(db, actor.warehouseId, 'exclusive');
    if (
      await db.$count(stock, and(matchAny(definition.stockColumn, ids), gt(stock.qtyOnHand, 0)))
    ) {
      throw createConflictError(
        'Stock moved during the import, so nothing was imported. Try again.',
      );
    }
  }
  if (changes.some(change => change.action === 'update')) {
    await publishChange(db, { warehouseId: actor.warehouseId, topic: 'work' });
  }
}

/**
 * `definition` has:
 * - `table`, the `fields` to write, and the `schema` of a row's values;
 * - `keyField`, which identifies a record, and `codeFields`, which hold codes;
 * - `completeRow(fields, record)`: fills in defaults; `describeRow(row)`: a title, then details;
 * - `listCodes(row)` for the registry;
 * - `assertChangeAllowed(db, before, after)`, whose refusal is reported at `restrictedField`;
 * - `needsNoStock(before, after)`, and the `stockColumn` that refers to the record.
 */
export function createMasterDataImporter(importContext, definition) {
  const context = { ...importContext, definition, changes: [], rowNumbersByKey: new Map() };
  return {
    tables: [definition.table, codes],
    checkRecords: records => checkRecords(context, records),
    listChanges: () => context.changes,
    describeChange: change => describeChange(context, change),
    saveChanges: changes => saveChanges(context, changes),
    finishImport: () => finishImport(context),
  };
}
