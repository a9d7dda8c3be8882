import { and, eq, exists, gt, isNull, or, sql } from 'drizzle-orm';
import { selectMemberName } from '../db/relatedRows.js';
import {
  counts,
  freezes,
  items,
  locations,
  movements,
  stock,
  taskLines,
  tasks,
} from '../db/schema/index.js';
import { matchJoinedRow } from '../db/search.js';
import { fetchPage } from '../http/paging.js';
import { matchFilter } from '../http/records.js';
import { matchTextOrScan } from '../master-data/codeLookup.js';
import { ITEM_LISTING, LOCATION_LISTING } from '../master-data/listing.js';
import { matchOpenPickLines } from '../tasks/conditions.js';
import { selectAvailableQuantity, selectIsFrozen } from './expressions.js';

const ITEM_AND_LOCATION_FIELDS = {
  itemId: items.id,
  sku: items.sku,
  name: items.name,
  unit: items.unit,
  locationId: locations.id,
  locationCode: locations.code,
};

async function matchItemOrLocation(db, actor, { itemId, locationId }, text) {
  async function matchOwner(foreignKey, listing) {
    const condition = await matchTextOrScan(db, actor, text, listing);
    return matchJoinedRow(db, actor.warehouseId, { table: listing.table, foreignKey, condition });
  }

  return text
    ? or(await matchOwner(itemId, ITEM_LISTING), await matchOwner(locationId, LOCATION_LISTING))
    : undefined;
}

/** The whole warehouse is paged by id, the only order that one index can serve. */
function getStockSortKeys({ itemId, locationId }) {
  if (itemId) {
    return [[locations.code, 'asc']];
  }
  return [[locationId ? items.sku : stock.id, 'asc']];
}

/** Pages `table`, whose rows each have an item and a location, within the scope in `query`. */
async function fetchScopedPage(db, actor, query, options) {
  const { table, locationId = table.locationId, fields, sortKeys, condition } = options;
  const searchCondition = await matchItemOrLocation(
    db,
    actor,
    { itemId: table.itemId, locationId },
    query.q,
  );
  const scopeCondition = and(
    matchFilter(table.itemId, query.itemId),
    matchFilter(locationId, query.locationId),
  );
  return fetchPage(query, sortKeys, page => {
    const select = db
      .select({ id: table.id, ...ITEM_AND_LOCATION_FIELDS, ...fields, cursor: page.cursor })
      .from(table)
      .innerJoin(items, eq(items.id, table.itemId))
      .innerJoin(locations, eq(locations.id, locationId))
      .where(and(condition, scopeCondition, searchCondition, page.condition))
      .$dynamic();
    return table.taskId ? select.leftJoin(tasks, eq(tasks.id, table.taskId)) : select;
  });
}

export function listStock(db, actor, query) {
  return fetchScopedPage(db, actor, query, {
    table: stock,
    fields: {
      zone: locations.zone,
      qtyOnHand: stock.qtyOnHand,
      qtyReserved: stock.qtyReserved,
      qtyAvailable: selectAvailableQuantity(),
      frozen: selectIsFrozen(),
      updatedAt: stock.updatedAt,
    },
    condition: and(
      eq(stock.warehouseId, actor.warehouseId),
      query.inStockOnly ? gt(stock.qtyOnHand, 0) : undefined,
    ),
    sortKeys: getStockSortKeys(query),
  });
}

export function listMovements(db, actor, query) {
  return fetchScopedPage(db, actor, query, {
    table: movements,
    fields: {
      qty: movements.qty,
      reason: movements.reason,
      taskId: movements.taskId,
      taskType: tasks.type,
      ref: tasks.ref,
      userId: movements.userId,
      userName: selectMemberName(actor.warehouseId, movements.userId),
      at: movements.createdAt,
    },
    condition: eq(movements.warehouseId, actor.warehouseId),
    sortKeys: [[movements.id, 'desc']],
  });
}

/** Lists the open pick lines whose remaining quantities add up to `qtyReserved`. */
export function listReservations(db, actor, query) {
  return fetchScopedPage(db, actor, query, {
    table: taskLines,
    locationId: taskLines.fromLocationId,
    fields: {
      qty: sql`${taskLines.qtyTarget} - ${taskLines.qtyDone}`.mapWith(Number),
      taskId: tasks.id,
      ref: tasks.ref,
      partyName: tasks.partyName,
      assigneeName: selectMemberName(actor.warehouseId, tasks.assigneeId),
    },
    condition: matchOpenPickLines(actor.warehouseId),
    sortKeys: [tasks.priority, tasks.createdAt, tasks.id, taskLines.id].map(key => [key, 'asc']),
  });
}

/** A freeze of a whole location counts for an item only if the item has a stock row there. */
function matchFrozenItem(db, itemId) {
  const stockRow = db
    .select()
    .from(stock)
    .where(and(eq(stock.itemId, itemId), eq(stock.locationId, freezes.locationId)));
  return or(eq(freezes.itemId, itemId), and(isNull(freezes.itemId), exists(stockRow)));
}

/** Lists what unapproved counts hold frozen. The item's fields are null for a whole location. */
export function listFreezes(db, actor, query) {
  const sortKeys = [locations.code, freezes.id].map(column => [column, 'asc']);
  return fetchPage(query, sortKeys, page =>
    db
      .select({
        id: freezes.id,
        ...ITEM_AND_LOCATION_FIELDS,
        countId: counts.id,
        ref: counts.ref,
        countStatus: counts.status,
        frozenAt: counts.createdAt,
        cursor: page.cursor,
      })
      .from(freezes)
      .innerJoin(counts, eq(counts.id, freezes.countId))
      .innerJoin(locations, eq(locations.id, freezes.locationId))
      .leftJoin(items, eq(items.id, freezes.itemId))
      .where(
        and(
          eq(freezes.warehouseId, actor.warehouseId),
          freezes.active,
          query.itemId && matchFrozenItem(db, query.itemId),
          matchFilter(freezes.locationId, query.locationId),
          page.condition,
        ),
      ),
  );
}
