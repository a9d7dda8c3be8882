// Works out what a count would freeze and count, and what stands in its way.
import { MAX_COUNT_LINES } from '@shelfhand/domain/limits.js';
import { and, eq, gt } from 'drizzle-orm';
import { listIds, selectMemberName } from '../db/relatedRows.js';
import { counts, freezes, items, locations, stock, taskLines, tasks } from '../db/schema/index.js';
import { matchAny } from '../db/statements.js';
import { createRuleError } from '../http/errors.js';
import { formatTaskName } from '../tasks/assignment.js';
import { matchActiveTasks, matchOpenPickLines } from '../tasks/conditions.js';

const PREVIEW_LINE_COUNT = 100;

function getPairKey({ itemId, locationId }) {
  return `${itemId} ${locationId}`;
}

function assertWithinLimit(lineCount) {
  if (lineCount > MAX_COUNT_LINES) {
    throw createRuleError(`A count can have at most ${MAX_COUNT_LINES} lines. Split it in two.`);
  }
}

async function loadItems(db, warehouseId, itemIds) {
  const rows = await db
    .select()
    .from(items)
    .where(and(eq(items.warehouseId, warehouseId), matchAny(items.id, itemIds), items.active))
    .orderBy(items.name);
  if (rows.length < new Set(itemIds).size) {
    throw createRuleError('Only active items of this warehouse can be counted.');
  }
  return rows;
}

async function loadLocations(db, warehouseId, locationIds) {
  const rows = await db
    .select()
    .from(locations)
    .where(
      and(
        eq(locations.warehouseId, warehouseId),
        matchAny(locations.id, locationIds),
        eq(locations.zone, 'storage'),
        locations.active,
      ),
    )
    .orderBy(locations.pickSeq, locations.code);
  if (rows.length < new Set(locationIds).size) {
    throw createRuleError('Only active storage locations of this warehouse can be counted.');
  }
  return rows;
}

function listStockedLines(db, { itemIds, locationIds }) {
  return db
    .select({
      itemId: items.id,
      sku: items.sku,
      name: items.name,
      locationId: locations.id,
      locationCode: locations.code,
      systemQty: stock.qtyOnHand,
    })
    .from(stock)
    .innerJoin(items, eq(items.id, stock.itemId))
    .innerJoin(locations, eq(locations.id, stock.locationId))
    .where(
      and(
        itemIds.length > 0 ? matchAny(stock.itemId, itemIds) : undefined,
        locationIds.length > 0 ? matchAny(stock.locationId, locationIds) : undefined,
        eq(locations.zone, 'storage'),
        gt(stock.qtyOnHand, 0),
      ),
    )
    .orderBy(locations.pickSeq, locations.code, items.name)
    .limit(MAX_COUNT_LINES + 1);
}

/** Named items at named locations are all counted, also where the system has none. */
function listAllPairs(namedItems, namedLocations, stockedLines) {
  const systemQtyByPair = new Map(stockedLines.map(line => [getPairKey(line), line.systemQty]));
  return namedLocations.flatMap(({ id: locationId, code: locationCode }) =>
    namedItems.map(({ id: itemId, sku, name }) => {
      const systemQty = systemQtyByPair.get(getPairKey({ itemId, locationId })) ?? 0;
      return { itemId, sku, name, locationId, locationCode, systemQty };
    }),
  );
}

/** Returns `{lines, locationIds, wholeLocations, coversPair}`, in pick sequence. */
export async function resolveScope(db, warehouseId, input) {
  if (input.itemIds.length === 0 && input.locationIds.length === 0) {
    throw createRuleError('Choose items, locations or both.');
  }
  const namedItems = await loadItems(db, warehouseId, input.itemIds);
  const namedLocations = await loadLocations(db, warehouseId, input.locationIds);
  const pairCount = namedItems.length * namedLocations.length;
  assertWithinLimit(pairCount);
  const stockedLines = await listStockedLines(db, input);
  assertWithinLimit(stockedLines.length);

  const lines =
    pairCount > 0 ? listAllPairs(namedItems, namedLocations, stockedLines) : stockedLines;
  const wholeLocations = namedItems.length === 0;
  const pairKeys = new Set(lines.map(getPairKey));
  return {
    lines,
    wholeLocations,
    locationIds: wholeLocations
      ? listIds(namedLocations)
      : [...new Set(lines.map(line => line.locationId))],
    // For a pair at one of `locationIds`; a null item stands for every item.
    coversPair: pair => wholeLocations || pair.itemId === null || pairKeys.has(getPairKey(pair)),
  };
}

function listActiveTaskLines(db, warehouseId, condition) {
  return db
    .select({
      task: {
        taskId: tasks.id,
        type: tasks.type,
        ref: tasks.ref,
        assigneeId: tasks.assigneeId,
        assigneeName: selectMemberName(warehouseId, tasks.assigneeId),
      },
      itemId: taskLines.itemId,
      locationId: taskLines.fromLocationId,
    })
    .from(tasks)
    .innerJoin(taskLines, eq(taskLines.taskId, tasks.id))
    .where(condition);
}

/** Returns why a count of `scope` cannot open now, or null. */
export async function findScopeBlocker(db, warehouseId, { locationIds, coversPair }) {
  if (locationIds.length === 0) {
    return 'No shelf holds those items. Choose the locations to count them at.';
  }
  const activeFreezes = await db
    .select({ ref: counts.ref, itemId: freezes.itemId, locationId: freezes.locationId })
    .from(freezes)
    .innerJoin(counts, eq(counts.id, freezes.countId))
    .where(and(freezes.active, matchAny(freezes.locationId, locationIds)));
  const overlap = activeFreezes.find(coversPair);
  if (overlap) {
    return `This overlaps count ${overlap.ref}. Approve or cancel that one first.`;
  }
  const isPlacedInScope = and(
    matchActiveTasks(warehouseId),
    eq(tasks.type, 'putaway'),
    eq(taskLines.status, 'done'),
    matchAny(taskLines.toLocationId, locationIds),
  );
  const [placedLine] = await listActiveTaskLines(db, warehouseId, isPlacedInScope).limit(1);
  return placedLine
    ? `${formatTaskName(placedLine.task)} has placed goods there and is not finished, so they would be counted twice.`
    : null;
}

export async function previewCount(db, { warehouseId }, input) {
  const scope = await resolveScope(db, warehouseId, input);
  const isPickedInScope = and(
    matchOpenPickLines(warehouseId),
    matchAny(taskLines.fromLocationId, scope.locationIds),
  );
  const pickLines = await listActiveTaskLines(db, warehouseId, isPickedInScope);
  const heldPicksById = new Map(
    pickLines.filter(scope.coversPair).map(({ task }) => [task.taskId, task]),
  );
  return {
    lineCount: scope.lines.length,
    locationCount: scope.locationIds.length,
    lines: scope.lines.slice(0, PREVIEW_LINE_COUNT),
    heldPicks: [...heldPicksById.values()],
    blocker: await findScopeBlocker(db, warehouseId, scope),
  };
}
