import { listItemCodes } from '@shelfhand/domain/codeEntries.js';
import { isMeasuredUnit } from '@shelfhand/domain/quantities.js';
import { findItemFaults } from '@shelfhand/domain/schemas/masterData.js';
import { eq } from 'drizzle-orm';
import { saveCodes } from '../codes/registry.js';
import { recordAudit } from '../audit/record.js';
import { items } from '../db/schema/index.js';
import { getRecord } from '../http/records.js';
import { publishChange } from '../live/publish.js';
import { attachItemTotals } from '../stock/totals.js';
import { assertCodesFree } from './codeLookup.js';
import { fetchRecordPage, ITEM_LISTING } from './listing.js';
import { assertNoFaults, auditChange } from './records.js';
import { assertItemUnused } from './usage.js';

function getItemRow(db, actor, id) {
  return getRecord(db, actor, { table: items, noun: 'item', id });
}

async function assertItemValid(db, actor, item) {
  assertNoFaults(findItemFaults(item));
  const extraCodes = item.barcodes.map(({ code }, index) => [`barcodes.${index}.code`, code]);
  await assertCodesFree(db, actor, item.id, {
    sku: item.sku,
    ...(item.barcode !== item.sku && { barcode: item.barcode }),
    ...Object.fromEntries(extraCodes),
  });
}

function saveItemCodes(db, item) {
  return saveCodes(db, item.warehouseId, [{ ownerId: item.id, codes: listItemCodes(item) }]);
}

/** Renaming "each" to "piece" keeps what a stored quantity means; "kg" to "g" does not. */
function changesQuantityMeaning(oldUnit, newUnit) {
  return oldUnit.toLowerCase() !== newUnit.toLowerCase() && [oldUnit, newUnit].some(isMeasuredUnit);
}

export async function listItems(db, actor, query) {
  const { data, next } = await fetchRecordPage(db, actor, query, ITEM_LISTING);
  return { data: await attachItemTotals(db, data), next };
}

export async function getItem(db, actor, id) {
  const [item] = await attachItemTotals(db, [await getItemRow(db, actor, id)]);
  return item;
}

export async function createItem(db, actor, input) {
  const values = {
    ...input,
    warehouseId: actor.warehouseId,
    barcode: input.barcode || input.sku,
    barcodes: input.barcodes ?? [],
  };
  await assertItemValid(db, actor, values);
  const [item] = await db.insert(items).values(values).returning();
  await saveItemCodes(db, item);
  await recordAudit(db, actor, {
    action: 'item.created',
    subjectId: item.id,
    summary: `Added item ${item.sku}`,
  });
  return getItem(db, actor, item.id);
}

export async function assertItemChangeAllowed(db, before, after) {
  if (before.active && !after.active) {
    await assertItemUnused(db, before, 'active', `${before.sku} cannot be deactivated.`);
  }
  if (changesQuantityMeaning(before.unit, after.unit)) {
    await assertItemUnused(
      db,
      before,
      'unit',
      `The unit of ${before.sku} cannot change to ${after.unit}.`,
    );
  }
}

/** Needs the exclusive warehouse lock. */
export async function updateItem(db, actor, id, changes) {
  const before = await getItemRow(db, actor, id);
  const after = { ...before, ...changes };
  after.barcode ||= after.sku;
  await assertItemValid(db, actor, after);
  await assertItemChangeAllowed(db, before, after);
  await db.update(items).set(after).where(eq(items.id, id));
  await saveItemCodes(db, after);
  await auditChange(db, actor, { subject: 'item', title: `item ${before.sku}`, before, after });
  // Each task on a phone carries its items' names and barcodes.
  await publishChange(db, { warehouseId: actor.warehouseId, topic: 'work' });
  return getItem(db, actor, id);
}
