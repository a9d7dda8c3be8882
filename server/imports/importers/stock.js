// Opening stock is booked once for an item at a location. After that only work and counts change it.
import { FROZEN_MESSAGE } from '@shelfhand/domain/messages.js';
import { findQuantityFault, formatQuantity } from '@shelfhand/domain/quantities.js';
import { quantitySchema } from '@shelfhand/domain/schemas/fields.js';
import { itemSchema, locationSchema } from '@shelfhand/domain/schemas/masterData.js';
import { and, eq, gt, ne, not, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { lockWarehouse } from '../../db/locks.js';
import { freezes, items, locations, movements, stock, warehouses } from '../../db/schema/index.js';
import { createConflictError } from '../../http/errors.js';
import { recordMovements } from '../../stock/ledger.js';
import { filterValidRecords, resolveReferences } from './validation.js';

const rowSchema = z.object({
  sku: itemSchema.shape.sku,
  locationCode: locationSchema.shape.code,
  qtyOnHand: quantitySchema,
});

const getPairKey = ({ locationId, itemId }) => `${locationId}/${itemId}`;

/** Returns a predicate for the pairs in an open count, or in one that opened after `sinceClock`. */
async function loadFreezePredicate(db, warehouseId, sinceClock) {
  const rows = await db
    .select({ locationId: freezes.locationId, itemId: freezes.itemId })
    .from(freezes)
    .where(
      and(eq(freezes.warehouseId, warehouseId), or(freezes.active, gt(freezes.clock, sinceClock))),
    );
  const keys = new Set(rows.map(getPairKey));
  return ({ locationId, itemId }) =>
    keys.size > 0 && [itemId, null].some(id => keys.has(getPairKey({ locationId, itemId: id })));
}

/** Maps the key of each of `pairs` that has a stock row to `{qtyOnHand, qtyOpening}`. */
async function loadStockHistory(db, pairs) {
  const isOpening = and(
    eq(movements.itemId, stock.itemId),
    eq(movements.locationId, stock.locationId),
    eq(movements.reason, 'opening'),
  );
  const itemIds = sql.param(pairs.map(pair => pair.itemId));
  const locationIds = sql.param(pairs.map(pair => pair.locationId));
  const rows = await db
    .select({
      itemId: stock.itemId,
      locationId: stock.locationId,
      qtyOnHand: stock.qtyOnHand,
      qtyOpening: movements.qty,
    })
    .from(stock)
    .leftJoin(movements, isOpening)
    .where(
      sql`(${stock.itemId}, ${stock.locationId}) in (select * from unnest(${itemIds}::uuid[], ${locationIds}::uuid[]))`,
    );
  return new Map(rows.map(row => [getPairKey(row), row]));
}

function isBooked({ qty }, history) {
  return history ? qty === history.qtyOnHand || qty === (history.qtyOpening ?? 0) : qty === 0;
}

/** Returns `[field, message]` if `line` cannot be booked. */
function findBookingFault(line, history, isFrozen) {
  const { item, location } = line;
  if (history) {
    const onHand = formatQuantity(history.qtyOnHand, item.unit);
    return [
      'qtyOnHand',
      `${item.sku} is already stocked at ${location.code}, with ${onHand} on hand. Open a count to correct it.`,
    ];
  }
  if (location.zone !== 'storage') {
    return ['locationCode', `${location.code} is in ${location.zone}. Use a storage location.`];
  }
  if (isFrozen(line)) {
    return ['locationCode', FROZEN_MESSAGE];
  }
  const quantityFault = findQuantityFault(line.qty, item.unit);
  return quantityFault ? ['qtyOnHand', quantityFault] : null;
}

async function resolveLines(context, uncheckedRecords) {
  const records = filterValidRecords(context, uncheckedRecords, rowSchema);
  const itemsByRecord = await resolveReferences(context, records, 'sku', 'item');
  const locationsByRecord = await resolveReferences(context, records, 'locationCode', 'location');
  return records
    .filter(record => !context.faults.has(record))
    .map(record => {
      const item = itemsByRecord.get(record);
      const location = locationsByRecord.get(record);
      const qty = record.values.qtyOnHand;
      return { ...record, item, location, itemId: item.id, locationId: location.id, qty };
    });
}

async function checkRecords(context, records) {
  const { db, faults, changesByPair, isFrozen } = context;
  const lines = await resolveLines(context, records);
  const histories = await loadStockHistory(db, lines);
  for (const line of lines) {
    const pairKey = getPairKey(line);
    const earlier = changesByPair.get(pairKey);
    if (earlier) {
      const pair = `${line.item.sku} at ${line.location.code}`;
      faults.add(
        line,
        'sku',
        `${pair} is also on row ${earlier.rowNumber}. Keep one row, with the total.`,
      );
      continue;
    }
    const history = histories.get(pairKey);
    const action = isBooked(line, history) ? 'none' : 'create';
    const fault = action === 'create' && findBookingFault(line, history, isFrozen);
    if (fault) {
      faults.add(line, ...fault);
    }
    changesByPair.set(pairKey, { ...line, action });
  }
}

async function loadUnstockableIds(db, warehouseId) {
  const selectIds = (table, condition) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.warehouseId, warehouseId), condition));
  const rows = await selectIds(items, not(items.active)).unionAll(
    selectIds(locations, or(not(locations.active), ne(locations.zone, 'storage'))),
  );
  return new Set(rows.map(row => row.id));
}

/**
 * Takes the warehouse lock last, and repeats the checks that it protects. Held throughout, it would
 * block a release, and every scan would queue behind that release until the import ended.
 */
async function finishImport({ db, actor: { warehouseId }, startClock }, changes) {
  await lockWarehouse(db, warehouseId, 'shared');
  const isFrozen = await loadFreezePredicate(db, warehouseId, startClock);
  const unstockableIds = await loadUnstockableIds(db, warehouseId);
  const isStale = line =>
    isFrozen(line) || unstockableIds.has(line.itemId) || unstockableIds.has(line.locationId);
  const staleLine = changes.find(isStale);
  if (staleLine) {
    throw createConflictError(
      `Nothing was imported: ${staleLine.item.sku} at ${staleLine.location.code} was frozen or changed during the import. Try again.`,
    );
  }
}

export async function createStockImporter(importContext) {
  const { db, actor } = importContext;
  const [{ startClock }] = await db
    .select({ startClock: warehouses.lastCountClock })
    .from(warehouses)
    .where(eq(warehouses.id, actor.warehouseId));
  const isFrozen = await loadFreezePredicate(db, actor.warehouseId, startClock);
  const context = { ...importContext, startClock, isFrozen, changesByPair: new Map() };
  const toMovement = ({ itemId, locationId, qty }) => ({
    itemId,
    locationId,
    qty,
    reason: 'opening',
  });

  return {
    tables: [stock, movements],
    checkRecords: records => checkRecords(context, records),
    listChanges: () => [...context.changesByPair.values()],
    describeChange: ({ item, location, qty }) => ({
      title: item.name,
      details: [item.sku, `${formatQuantity(qty, item.unit)} at ${location.code}`],
    }),
    saveChanges: changes => recordMovements(db, actor, changes.map(toMovement)),
    finishImport: changes => finishImport(context, changes),
  };
}
