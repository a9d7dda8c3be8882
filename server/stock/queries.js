import { ACTIVE_TASK_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { and, eq, exists, gt, inArray, isNull, or, sql } from 'drizzle-orm';
import { listIds, selectMemberName } from '../db/relatedRows.js';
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
import { fetchPage } from '../http/paging.js';
import { matchTextOrScan } from '../master-data/codeLookup.js';
import { matchFilter } from '../master-data/records.js';
import { selectAvailableQuantity, selectIsFrozen } from './expressions.js';

const MAX_SEARCH_IDS = 200;

const ITEM_AND_LOCATION_FIELDS = {
  itemId: items.id,
  sku: items.sku,
  name: items.name,
  unit: items.unit,
  locationId: locations.id,
  locationCode: locations.code,
};

/**
 * No index serves an OR across joined tables, so a narrow search is turned into ids first. A broad
 * one stays a condition on the joined table, since it fills a page within a few rows.
 */
async function matchItemOrLocation(db, actor, { itemId, locationId }, text) {
  async function matchOwner(idColumn, table, textColumns) {
    const condition = await matchTextOrScan(db, actor, text, { textColumns, idColumn: table.id });
    const owners = await db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.warehouseId, actor.warehouseId), condition))
      .limit(MAX_SEARCH_IDS);
    return owners.length < MAX_SEARCH_IDS ? inArray(idColumn, listIds(owners)) : condition;
  }

  if (!text) {
    return undefined;
  }
  return or(
    await matchOwner(itemId, items, [items.sku, items.name]),
    await matchOwner(locationId, locations, [locations.code]),
  );
}

/** The whole warehouse is paged by id, the only order that one index can serve. */
function getStockSortKeys({ itemId, locationId }) {
  if (itemId) {
    return [[locations.code, 'asc']];
  }
  return [[locationId ? items.sku : stock.id, 'asc']];
}

export async function listStock(db, actor, query) {
  const searchCondition = await matchItemOrLocation(db, actor, stock, query.q);
  return fetchPage(query, getStockSortKeys(query), page =>
    db
      .select({
        id: stock.id,
        ...ITEM_AND_LOCATION_FIELDS,
        zone: locations.zone,
        qtyOnHand: stock.qtyOnHand,
        qtyReserved: stock.qtyReserved,
        qtyAvailable: selectAvailableQuantity(),
        frozen: selectIsFrozen(),
        updatedAt: stock.updatedAt,
        cursor: page.cursor,
      })
      .from(stock)
      .innerJoin(items, eq(items.id, stock.itemId))
      .innerJoin(locations, eq(locations.id, stock.locationId))
      .where(
        and(
          eq(stock.warehouseId, actor.warehouseId),
          matchFilter(stock.itemId, query.itemId),
          matchFilter(stock.locationId, query.locationId),
          query.inStockOnly ? gt(stock.qtyOnHand, 0) : undefined,
          searchCondition,
          page.condition,
        ),
      ),
  );
}

export async function listMovements(db, actor, query) {
  const searchCondition = await matchItemOrLocation(db, actor, movements, query.q);
  return fetchPage(query, [[movements.id, 'desc']], page =>
    db
      .select({
        id: movements.id,
        ...ITEM_AND_LOCATION_FIELDS,
        qty: movements.qty,
        reason: movements.reason,
        taskId: movements.taskId,
        taskType: tasks.type,
        ref: tasks.ref,
        userId: movements.userId,
        userName: selectMemberName(actor.warehouseId, movements.userId),
        at: movements.createdAt,
        cursor: page.cursor,
      })
      .from(movements)
      .innerJoin(items, eq(items.id, movements.itemId))
      .innerJoin(locations, eq(locations.id, movements.locationId))
      .leftJoin(tasks, eq(tasks.id, movements.taskId))
      .where(
        and(
          eq(movements.warehouseId, actor.warehouseId),
          matchFilter(movements.itemId, query.itemId),
          matchFilter(movements.locationId, query.locationId),
          searchCondition,
          page.condition,
        ),
      ),
  );
}

/** Lists the open pick lines whose remaining quantities add up to `qtyReserved`. */
export function listReservations(db, actor, query) {
  const sortKeys = [tasks.priority, tasks.createdAt, tasks.id, taskLines.id].map(column => [
    column,
    'asc',
  ]);
  return fetchPage(query, sortKeys, page =>
    db
      .select({
        id: taskLines.id,
        ...ITEM_AND_LOCATION_FIELDS,
        qty: sql`${taskLines.qtyTarget} - ${taskLines.qtyDone}`.mapWith(Number),
        taskId: tasks.id,
        ref: tasks.ref,
        partyName: tasks.partyName,
        assigneeName: selectMemberName(actor.warehouseId, tasks.assigneeId),
        cursor: page.cursor,
      })
      .from(tasks)
      .innerJoin(taskLines, eq(taskLines.taskId, tasks.id))
      .innerJoin(items, eq(items.id, taskLines.itemId))
      .innerJoin(locations, eq(locations.id, taskLines.fromLocationId))
      .where(
        and(
          eq(tasks.warehouseId, actor.warehouseId),
          inArray(tasks.status, ACTIVE_TASK_STATUSES),
          eq(tasks.type, 'pick'),
          eq(taskLines.status, 'open'),
          gt(taskLines.qtyTarget, taskLines.qtyDone),
          matchFilter(taskLines.itemId, query.itemId),
          matchFilter(taskLines.fromLocationId, query.locationId),
          page.condition,
        ),
      ),
  );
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
