import { and, eq, gt, or } from 'drizzle-orm';
import { items, locations, stock } from '../db/schema/index.js';
import { selectAvailableQuantity, selectIsFrozen } from '../stock/expressions.js';

const MAX_STOCK_ROWS = 50;

/** Quantities are not even selected for an operator, who must be able to count blind. */
function selectQuantities(actor) {
  if (actor.role !== 'supervisor') {
    return {};
  }
  const { qtyOnHand, qtyReserved } = stock;
  return { qtyOnHand, qtyReserved, qtyAvailable: selectAvailableQuantity() };
}

async function listStockRows(db, actor, condition, sortColumns) {
  // Hiding an empty row during its count would tell the counter that the level is zero.
  const isListed = or(gt(stock.qtyOnHand, 0), selectIsFrozen());
  const { id: itemId, sku, name, unit } = items;
  const { id: locationId, code: locationCode, zone } = locations;
  const rows = await db
    .select({
      itemId,
      sku,
      name,
      unit,
      locationId,
      locationCode,
      zone,
      frozen: selectIsFrozen(),
      ...selectQuantities(actor),
    })
    .from(stock)
    .innerJoin(items, eq(itemId, stock.itemId))
    .innerJoin(locations, eq(locationId, stock.locationId))
    .where(and(eq(stock.warehouseId, actor.warehouseId), condition, isListed))
    .orderBy(...sortColumns)
    .limit(MAX_STOCK_ROWS + 1);
  return { stock: rows.slice(0, MAX_STOCK_ROWS), isTruncated: rows.length > MAX_STOCK_ROWS };
}

export function listItemStock(db, actor, itemId) {
  return listStockRows(db, actor, eq(stock.itemId, itemId), [locations.pickSeq, locations.code]);
}

export function listLocationStock(db, actor, locationId) {
  return listStockRows(db, actor, eq(stock.locationId, locationId), [items.name, items.sku]);
}
