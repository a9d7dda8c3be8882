// A sales order from release until it is picked.
import { allocateStock } from '@shelfhand/domain/allocation.js';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { locations, stock, tasks } from '../db/schema/index.js';
import { matchAny } from '../db/statements.js';
import { createConflictError } from '../http/errors.js';
import { selectAvailableQuantity, selectIsFrozen } from '../stock/expressions.js';
import { recordMovements } from '../stock/ledger.js';
import { createTask, getFollowOnOptions } from '../tasks/creation.js';
import { markTaskCancelled } from '../tasks/storage.js';
import { lockSalesOrder } from './locking.js';
import { createPackTask, refreshPackTask } from './packTask.js';
import {
  getTaskSource,
  loadActiveTasks,
  updateSalesOrder,
  withdrawReplacements,
} from './progress.js';
import { createShortageError, loadActiveItems } from './releaseChecks.js';
import { assignOrderCodes, setReusableTote } from './totes.js';

const HAS_OPEN_SHORT_PICK = sql`exists (
  select from discrepancies
  where not resolved and type = 'short_pick'
    and discrepancies.item_id = stock.item_id and discrepancies.location_id = stock.location_id
)`;

/** Lists shelves in pick sequence; items on one shelf keep the order of `itemIds`. */
function listShelves(db, itemIds) {
  return db
    .select({
      itemId: stock.itemId,
      locationId: stock.locationId,
      qtyAvailable: selectAvailableQuantity(),
      isLastResort: sql`${selectIsFrozen()} or ${HAS_OPEN_SHORT_PICK}`,
    })
    .from(stock)
    .innerJoin(locations, eq(locations.id, stock.locationId))
    .where(and(matchAny(stock.itemId, itemIds), gt(selectAvailableQuantity(), 0)))
    .orderBy(
      locations.pickSeq,
      locations.code,
      sql`array_position(${sql.param(itemIds)}::uuid[], ${stock.itemId})`,
    );
}

/**
 * Reserves stock for `needs` (`[{orderLineId, itemId, qty}]`), creates the pick and returns its
 * id. A pick with `isRemainder` tops up an order that has been released before.
 */
export async function createPickTask(
  db,
  actor,
  order,
  { needs, excludedLocationId, isRemainder = false },
  options,
) {
  const itemsById = await loadActiveItems(db, needs);
  const shelves = await listShelves(
    db,
    needs.map(need => need.itemId),
  );
  const usableShelves = shelves.filter(shelf => shelf.locationId !== excludedLocationId);
  const { lines, shortNeeds } = allocateStock(needs, usableShelves);
  if (shortNeeds.length > 0 && (!options.allowPartial || lines.length === 0)) {
    throw createShortageError(shortNeeds, itemsById);
  }
  const { toteCode, reusableToteCode } = await assignOrderCodes(db, order);
  const details = { toteCode, reusableToteCode, isRemainder };
  const content = { ...getTaskSource(order), type: 'pick', lines, details };
  const taskId = await createTask(db, order.warehouseId, content, options);
  const reservations = lines.map(({ itemId, fromLocationId, qtyTarget }) => ({
    itemId,
    locationId: fromLocationId,
    qty: 0,
    reservedQty: qtyTarget,
  }));
  await recordMovements(db, actor, reservations);
  await updateSalesOrder(db, order, { status: 'picking' });
  return taskId;
}

export async function releaseSalesOrder(db, actor, orderId, options) {
  const order = await lockSalesOrder(db, actor.warehouseId, orderId);
  if (order.status !== 'open') {
    const state = order.status === 'picking' ? 'released' : order.status;
    throw createConflictError(`${order.ref} is already ${state}.`);
  }
  const summary = `Released sales order ${order.ref}`;
  await recordAudit(db, actor, { action: 'sales_order.released', subjectId: orderId, summary });
  const needs = order.lines.map(({ id, itemId, qtyOrdered }) => ({
    orderLineId: id,
    itemId,
    qty: qtyOrdered,
  }));
  return createPickTask(db, actor, order, { needs }, options);
}

/** Locks the order's pack tasks, since a packer may be scanning while a pick finishes. */
function lockPackTasks(db, order) {
  return db
    .select()
    .from(tasks)
    .where(and(eq(tasks.sourceId, order.id), eq(tasks.type, 'pack')))
    .for('update');
}

async function createFollowOnPack(db, order) {
  const [lastPick] = await db
    .select()
    .from(tasks)
    .where(and(eq(tasks.sourceId, order.id), eq(tasks.type, 'pick'), eq(tasks.status, 'done')))
    .orderBy(desc(tasks.finishedAt))
    .limit(1);
  await createPackTask(db, order, await getFollowOnOptions(db, lastPick));
}

/** Derives an unpacked order's status and pack task from its picks. Call it when either changes. */
export async function reconcileSalesOrder(db, warehouseId, orderId) {
  const order = await lockSalesOrder(db, warehouseId, orderId);
  const packRows = await lockPackTasks(db, order);
  const activeTasks = await loadActiveTasks(db, order, ['pick', 'pack']);
  const packTask = activeTasks.find(task => task.type === 'pack');
  const isPicking = activeTasks.some(task => task.type === 'pick');

  if (!isPicking && order.lines.every(line => line.qtyPicked === 0)) {
    if (packTask) {
      await markTaskCancelled(db, packTask);
    }
    await withdrawReplacements(db, order);
    await setReusableTote(db, order, null);
    await updateSalesOrder(db, order, { status: 'open' });
    return;
  }
  await updateSalesOrder(db, order, { status: isPicking ? 'picking' : 'picked' });
  if (packTask) {
    await refreshPackTask(db, order, packTask);
  } else if (!isPicking && !packRows.some(row => row.awaitsReplacement)) {
    await createFollowOnPack(db, order);
  }
}

export function completePick(db, actor, task) {
  return reconcileSalesOrder(db, actor.warehouseId, task.sourceId);
}
