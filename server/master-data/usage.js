// Finds the stock and open work that keep an item or a location from being deactivated or redefined.
import { formatItemQuantity } from '@shelfhand/domain/quantities.js';
import { ACTIVE_COUNT_STATUSES, TASK_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { and, eq, gt, inArray, or } from 'drizzle-orm';
import {
  countLines,
  counts,
  freezes,
  items,
  locations,
  stock,
  taskLines,
  tasks,
} from '../db/schema/index.js';
import { createRuleError } from '../http/errors.js';
import { PURCHASE_ORDER, SALES_ORDER } from '../orders/kinds.js';
import { matchActiveTasks } from '../tasks/conditions.js';

const MAX_NAMED_USES = 3;
// One more than is named, to learn whether there are others.
const QUERY_LIMIT = MAX_NAMED_USES + 1;

const listFormat = new Intl.ListFormat('en-GB');

async function describeStock(db, condition) {
  const rows = await db
    .select({ qty: stock.qtyOnHand, name: items.name, unit: items.unit, code: locations.code })
    .from(stock)
    .innerJoin(items, eq(items.id, stock.itemId))
    .innerJoin(locations, eq(locations.id, stock.locationId))
    .where(and(condition, gt(stock.qtyOnHand, 0)))
    .orderBy(locations.code, items.sku)
    .limit(QUERY_LIMIT);
  return rows.map(row => `stock of ${formatItemQuantity(row.qty, row)} at ${row.code}`);
}

async function describeTasks(db, warehouseId, lineCondition) {
  const rows = await db
    .selectDistinct({ type: tasks.type, ref: tasks.ref })
    .from(tasks)
    .innerJoin(taskLines, and(eq(taskLines.taskId, tasks.id), lineCondition))
    .where(matchActiveTasks(warehouseId))
    .orderBy(tasks.ref)
    .limit(QUERY_LIMIT);
  return rows.map(({ type, ref }) =>
    type === 'count' ? `count ${ref}` : `${TASK_TYPE_LABELS[type].toLowerCase()} task ${ref}`,
  );
}

async function describeOrders(
  db,
  itemId,
  { noun, table: orders, lineTable: lines, activeStatuses },
) {
  const rows = await db
    .selectDistinct({ ref: orders.ref })
    .from(lines)
    .innerJoin(orders, eq(orders.id, lines.orderId))
    .where(and(eq(lines.itemId, itemId), inArray(orders.status, activeStatuses)))
    .orderBy(orders.ref)
    .limit(QUERY_LIMIT);
  return rows.map(order => `${noun} ${order.ref}`);
}

/** `scopeTable` has a `countId` column, and `scopeCondition` selects its rows. */
async function describeCounts(db, warehouseId, scopeTable, scopeCondition) {
  const rows = await db
    .selectDistinct({ ref: counts.ref })
    .from(counts)
    .innerJoin(scopeTable, and(eq(scopeTable.countId, counts.id), scopeCondition))
    .where(and(eq(counts.warehouseId, warehouseId), inArray(counts.status, ACTIVE_COUNT_STATUSES)))
    .orderBy(counts.ref)
    .limit(QUERY_LIMIT);
  return rows.map(count => `count ${count.ref}`);
}

function assertNoUses(descriptions, field, refusal) {
  // A count under way is found both by its scope and by its task, which may have more lines.
  const uses = [...new Set(descriptions)];
  if (uses.length === 0) {
    return;
  }
  const named = uses.length > MAX_NAMED_USES ? [...uses.slice(0, MAX_NAMED_USES), 'more'] : uses;
  const message = `${refusal} It is held by ${listFormat.format(named)}.`;
  throw createRuleError(message, { fields: { [field]: message } });
}

/** Throws a 422 on `field`, opening with `refusal`, if `item` has stock or open work. */
export async function assertItemUnused(db, item, field, refusal) {
  const uses = [
    ...(await describeStock(db, eq(stock.itemId, item.id))),
    ...(await describeTasks(db, item.warehouseId, eq(taskLines.itemId, item.id))),
    ...(await describeCounts(db, item.warehouseId, countLines, eq(countLines.itemId, item.id))),
  ];
  for (const orderKind of [PURCHASE_ORDER, SALES_ORDER]) {
    uses.push(...(await describeOrders(db, item.id, orderKind)));
  }
  assertNoUses(uses, field, refusal);
}

/** Throws a 422 on `field`, opening with `refusal`, if `location` has stock or open work. */
export async function assertLocationUnused(db, location, field, refusal) {
  const { id, warehouseId } = location;
  const isOnLine = or(eq(taskLines.fromLocationId, id), eq(taskLines.toLocationId, id));
  const uses = [
    ...(await describeStock(db, eq(stock.locationId, id))),
    ...(await describeTasks(db, warehouseId, isOnLine)),
    ...(await describeCounts(db, warehouseId, freezes, eq(freezes.locationId, id))),
  ];
  assertNoUses(uses, field, refusal);
}
