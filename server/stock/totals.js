// Stock summed by item and by location, for the lists of items and locations.
import { and, count, eq, exists, gt, inArray, not, sql, sum } from 'drizzle-orm';
import { listIds } from '../db/relatedRows.js';
import { freezes, items, locations, stock } from '../db/schema/index.js';
import { selectAvailableQuantity, selectIsFrozen } from './expressions.js';

export const STOCK_FILTERS = ['in_stock', 'empty', 'frozen'];

const EMPTY_ITEM_TOTALS = {
  qtyOnHand: 0,
  qtyReserved: 0,
  qtyAvailable: 0,
  qtyFrozen: 0,
  frozen: false,
};

function matchStock(db, condition) {
  return exists(
    db
      .select()
      .from(stock)
      .where(and(condition, gt(stock.qtyOnHand, 0))),
  );
}

function matchFrozenLocation(db) {
  return exists(
    db
      .select()
      .from(freezes)
      .where(and(eq(freezes.locationId, locations.id), freezes.active)),
  );
}

/** The condition on `items` for one of STOCK_FILTERS; undefined if `filter` is. */
export function matchItemStock(db, filter) {
  const isOfItem = eq(stock.itemId, items.id);
  const hasStock = matchStock(db, isOfItem);
  const frozen = matchStock(db, and(isOfItem, selectIsFrozen()));
  return { in_stock: hasStock, empty: not(hasStock), frozen }[filter];
}

/** The condition on `locations` for one of STOCK_FILTERS; undefined if `filter` is. */
export function matchLocationStock(db, filter) {
  const hasStock = matchStock(db, eq(stock.locationId, locations.id));
  return { in_stock: hasStock, empty: not(hasStock), frozen: matchFrozenLocation(db) }[filter];
}

function mergeTotals(rows, totals, emptyTotals) {
  const totalsById = new Map(totals.map(total => [total.id, total]));
  return rows.map(row => ({ ...row, ...(totalsById.get(row.id) ?? emptyTotals) }));
}

export async function attachItemTotals(db, itemRows) {
  const totals = await db
    .select({
      id: stock.itemId,
      qtyOnHand: sum(stock.qtyOnHand).mapWith(Number),
      qtyReserved: sum(stock.qtyReserved).mapWith(Number),
      qtyAvailable: sum(selectAvailableQuantity()).mapWith(Number),
      qtyFrozen:
        sql`coalesce(sum(${stock.qtyOnHand}) filter (where ${selectIsFrozen()}), 0)`.mapWith(
          Number,
        ),
      frozen: sql`bool_or(${selectIsFrozen()})`,
    })
    .from(stock)
    .innerJoin(locations, eq(locations.id, stock.locationId))
    .where(inArray(stock.itemId, listIds(itemRows)))
    .groupBy(stock.itemId);
  return mergeTotals(itemRows, totals, EMPTY_ITEM_TOTALS);
}

export async function attachLocationTotals(db, locationRows) {
  const totals = await db
    .select({ id: locations.id, itemCount: count(stock.id), frozen: matchFrozenLocation(db) })
    .from(locations)
    .leftJoin(stock, and(eq(stock.locationId, locations.id), gt(stock.qtyOnHand, 0)))
    .where(inArray(locations.id, listIds(locationRows)))
    .groupBy(locations.id);
  return mergeTotals(locationRows, totals);
}
