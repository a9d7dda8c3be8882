// Pages items and locations, of which a warehouse can have a hundred thousand.
import { and, count, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { items, locations } from '../db/schema/index.js';
import { fetchPage } from '../http/paging.js';
import { matchFilter } from '../http/records.js';
import { matchItemStock, matchLocationStock } from '../stock/totals.js';
import { matchTextOrScan } from './codeLookup.js';

const SAMPLE_SIZE = 500;
const MIN_SAMPLE_MATCHES = 10;

export const ITEM_LISTING = {
  table: items,
  sortColumn: items.sku,
  textColumns: [items.sku, items.name],
  matchStock: matchItemStock,
};

export const LOCATION_LISTING = {
  table: locations,
  sortColumn: locations.code,
  textColumns: [locations.code],
  matchStock: matchLocationStock,
};

/** Whether `filter` is common enough at the start of the list for a page to fill in index order. */
async function isCommonFilter(db, { table, sortColumn }, isInWarehouse, filter) {
  const selectKeys = condition =>
    db.select({ key: sortColumn }).from(table).where(condition).orderBy(sortColumn);
  const lastSampledKey = selectKeys(isInWarehouse).offset(SAMPLE_SIZE).limit(1);
  const matches = selectKeys(and(isInWarehouse, lte(sortColumn, lastSampledKey), filter));
  const [{ matchCount }] = await db
    .select({ matchCount: count() })
    .from(matches.limit(MIN_SAMPLE_MATCHES).as('matches'));
  return matchCount === MIN_SAMPLE_MATCHES;
}

/**
 * PostgreSQL assumes that matches are spread evenly over the sort order, so it would walk most of
 * the index to reach SKUs that share a prefix. Unless a sample confirms an even spread, the sort
 * key becomes an expression without an index, which makes it collect the matches first.
 */
export async function fetchRecordPage(db, actor, query, listing, extraFilter) {
  const { table, sortColumn, textColumns, matchStock } = listing;
  const isInWarehouse = eq(table.warehouseId, actor.warehouseId);
  const searchCondition = await matchTextOrScan(db, actor, query.q, { table, textColumns });
  const buildFilter = isPerRow =>
    and(
      matchFilter(table.active, query.active),
      matchStock(query.stock, { isPerRow }),
      searchCondition,
      extraFilter,
    );
  const perRowFilter = buildFilter(true);
  const isCommon =
    !perRowFilter || (await isCommonFilter(db, listing, isInWarehouse, perRowFilter));
  const sortKey = isCommon ? sortColumn : sql`${sortColumn} || ''`;
  return fetchPage(query, [[sortKey, 'asc']], page =>
    db
      .select({ ...getTableColumns(table), cursor: page.cursor })
      .from(table)
      .where(and(isInWarehouse, buildFilter(isCommon), page.condition)),
  );
}
