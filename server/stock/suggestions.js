// Chooses where goods go: the staging location, and a shelf for each item of a put-away.
import { and, count, eq, gt, ne, not, notExists, sql } from 'drizzle-orm';
import { lockName } from '../db/locks.js';
import { locations, stock, taskLines, tasks } from '../db/schema/index.js';
import { matchAny } from '../db/statements.js';
import { createRuleError } from '../http/errors.js';
import { matchActiveTasks } from '../tasks/conditions.js';
import { selectIsFrozen } from './expressions.js';

// Null in the array stands for every item.
const FROZEN_ITEM_IDS = sql`array(
  select item_id from freezes where freezes.location_id = locations.id and freezes.active
)`;

function matchActiveZone(warehouseId, zone) {
  return and(eq(locations.warehouseId, warehouseId), eq(locations.zone, zone), locations.active);
}

/** Returns the id of the first active location in `zone`, or throws a 422 that names the zone. */
export async function getFirstLocationId(db, warehouseId, zone) {
  const [location] = await db
    .select({ id: locations.id })
    .from(locations)
    .where(matchActiveZone(warehouseId, zone))
    .orderBy(locations.pickSeq, locations.code)
    .limit(1);
  if (!location) {
    throw createRuleError(`This warehouse has no active ${zone} location. Add one in Master Data.`);
  }
  return location.id;
}

async function findHoldingLocations(db, warehouseId, itemIds) {
  const rows = await db
    .selectDistinctOn([stock.itemId], { itemId: stock.itemId, locationId: stock.locationId })
    .from(stock)
    .innerJoin(locations, eq(locations.id, stock.locationId))
    .where(
      and(
        matchAny(stock.itemId, itemIds),
        gt(stock.qtyOnHand, 0),
        matchActiveZone(warehouseId, 'storage'),
        not(selectIsFrozen()),
      ),
    )
    .orderBy(stock.itemId, locations.pickSeq, locations.code);
  return new Map(rows.map(({ itemId, locationId }) => [itemId, locationId]));
}

/** Returns a Map from location id to the new items that unfinished put-aways send there. */
async function findSuggestedItems(db, warehouseId) {
  const isStockedThere = and(
    eq(stock.itemId, taskLines.itemId),
    eq(stock.locationId, taskLines.toLocationId),
    gt(stock.qtyOnHand, 0),
  );
  const rows = await db
    .select({
      locationId: taskLines.toLocationId,
      itemIds: sql`array_agg(distinct ${taskLines.itemId})`,
    })
    .from(tasks)
    .innerJoin(taskLines, and(eq(taskLines.taskId, tasks.id), ne(taskLines.status, 'short')))
    .where(
      and(
        matchActiveTasks(warehouseId),
        eq(tasks.type, 'putaway'),
        notExists(db.select().from(stock).where(isStockedThere)),
      ),
    )
    .groupBy(taskLines.toLocationId);
  return new Map(rows.map(({ locationId, itemIds }) => [locationId, itemIds]));
}

/** Lists the best `limit` shelves for `itemIds`. Empty ones are found without counting the rest. */
async function listCandidates(db, warehouseId, itemIds, limit) {
  const isShelf = matchActiveZone(warehouseId, 'storage');
  const isStocked = and(eq(stock.locationId, locations.id), gt(stock.qtyOnHand, 0));
  const isFrozen = sql`locations.id in (
    select location_id from freezes
    where active and warehouse_id = ${warehouseId}
      and (item_id is null or item_id = any(${sql.param(itemIds)}))
  )`;
  const selectShelves = itemCount =>
    db.select({ id: locations.id, itemCount, frozenItemIds: FROZEN_ITEM_IDS }).from(locations);

  const emptyShelves = await selectShelves(sql`0`)
    .where(and(isShelf, not(isFrozen), notExists(db.select().from(stock).where(isStocked))))
    .orderBy(locations.pickSeq, locations.code)
    .limit(limit);
  if (emptyShelves.length === limit) {
    return emptyShelves;
  }
  return selectShelves(count(stock.id))
    .leftJoin(stock, isStocked)
    .where(isShelf)
    .groupBy(locations.id)
    .orderBy(isFrozen, count(stock.id), locations.pickSeq, locations.code)
    .limit(limit);
}

/** Picks the first unfrozen shelf with the fewest other items, stocked or suggested. */
function chooseShelf(shelves, suggestedItems, itemId) {
  let best = { shelf: shelves[0], otherItemCount: Infinity };
  for (const shelf of shelves) {
    const isFrozen = shelf.frozenItemIds.some(id => id === null || id === itemId);
    const otherSuggestedIds = suggestedItems.get(shelf.id)?.filter(id => id !== itemId) ?? [];
    const otherItemCount = shelf.itemCount + otherSuggestedIds.length;
    if (!isFrozen && otherItemCount < best.otherItemCount) {
      best = { shelf, otherItemCount };
    }
  }
  return best.shelf;
}

/** Returns a Map from each of `itemIds` to the storage location suggested for it. */
export async function suggestLocations(db, warehouseId, itemIds) {
  const locationIds = await findHoldingLocations(db, warehouseId, itemIds);
  const unplacedIds = [...new Set(itemIds)].filter(itemId => !locationIds.has(itemId));
  if (unplacedIds.length === 0) {
    return locationIds;
  }
  await getFirstLocationId(db, warehouseId, 'storage');
  // Two receipts that finish together must not both claim the same empty shelf.
  await lockName(db, `suggestions ${warehouseId}`);
  const suggestedItems = await findSuggestedItems(db, warehouseId);
  const shelves = await listCandidates(
    db,
    warehouseId,
    unplacedIds,
    unplacedIds.length + suggestedItems.size,
  );
  for (const itemId of unplacedIds) {
    const { id } = chooseShelf(shelves, suggestedItems, itemId);
    suggestedItems.set(id, [...(suggestedItems.get(id) ?? []), itemId]);
    locationIds.set(itemId, id);
  }
  return locationIds;
}
