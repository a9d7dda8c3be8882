// Stock summed by item and by location, for the lists of items and locations.
import { and, count, eq, gt, inArray, not, sql, sum } from 'drizzle-orm';
import { listIds } from '../db/relatedRows.js';
import { items, locations, stock } from '../db/schema/index.js';
import { selectAvailableQuantity, selectIsFrozen } from './expressions.js';

export const STOCK_FILTERS = ['in_stock', 'empty', 'frozen'];

const EMPTY_ITEM_TOTALS = {
  qtyOnHand: 0,
  qtyReserved: 0,
  qtyAvailable: 0,
  qtyFrozen: 0,
  frozen: false,
};

const IS_FROZEN_LOCATION = sql`exists (
  select from freezes where freezes.location_id = locations.id and freezes.active
)`;

/** With `isPerRow`, the OFFSET keeps PostgreSQL from turning the test into a join of all stock. */
function matchStock(condition, { isPerRow }) {
  const isStocked = and(condition, gt(stock.qtyOnHand, 0));
  return sql`exists (select from ${stock} where ${isStocked} ${sql`offset 0`.if(isPerRow)})`;
}

/** The condition on `items` for one of STOCK_FILTERS; undefined if `filter` is. */
export function matchItemStock(filter, options) {
  const isOfItem = eq(stock.itemId, items.id);
  const hasStock = matchStock(isOfItem, options);
  const frozen = matchStock(and(isOfItem, selectIsFrozen()), options);
  return { in_stock: hasStock, empty: not(hasStock), frozen }[filter];
}

/** The condition on `locations` for one of STOCK_FILTERS; undefined if `filter` is. */
export function matchLocationStock(filter, options) {
  const hasStock = matchStock(eq(stock.locationId, locations.id), options);
  return { in_stock: hasStock, empty: not(hasStock), frozen: IS_FROZEN_LOCATION }[filter];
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
    .select({ id: locations.id, itemCount: count(stock.id), frozen: IS_FROZEN_LOCATION })
    .from(locations)
    .leftJoin(stock, and(eq(stock.locationId, locations.id), gt(stock.qtyOnHand, 0)))
    .where(inArray(locations.id, listIds(locationRows)))
    .groupBy(locations.id);
  return mergeTotals(locationRows, totals);
}
