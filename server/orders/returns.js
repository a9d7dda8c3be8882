// Undoes work on a sales order: reservations are released and picked goods go back to staging.
import { getRemainingQuantity } from '@shelfhand/domain/flows/lines.js';
import { eq } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { salesOrderLines } from '../db/schema/index.js';
import { createConflictError } from '../http/errors.js';
import { setShipmentStatus } from '../shipments/packing.js';
import { recordMovements } from '../stock/ledger.js';
import { getFirstLocationId } from '../stock/suggestions.js';
import { createPutawayTask } from '../tasks/creation.js';
import { markTaskCancelled } from '../tasks/storage.js';
import { lockSalesOrder } from './locking.js';
import { reconcileSalesOrder } from './picking.js';
import {
  addPickedQuantities,
  getTaskSource,
  listDoneQuantities,
  loadActiveTasks,
  updateSalesOrder,
  withdrawReplacements,
} from './progress.js';
import { setReusableTote } from './totes.js';

async function withdrawTask(db, actor, task) {
  if (task.type === 'pick') {
    const releases = task.lines.map(line => ({
      itemId: line.itemId,
      locationId: line.fromLocationId,
      qty: 0,
      reservedQty: -getRemainingQuantity(line),
    }));
    await recordMovements(db, actor, releases);
  }
  await markTaskCancelled(db, task);
}

/** Moves `pickedGoods` (`[{orderLineId, itemId, qty}]`) to staging, with an unassigned put-away. */
async function returnToStaging(db, actor, order, pickedGoods) {
  if (pickedGoods.length === 0) {
    return;
  }
  const locationId = await getFirstLocationId(db, order.warehouseId, 'staging');
  const goods = pickedGoods.map(picked => ({
    ...picked,
    fromLocationId: locationId,
    qtyTarget: picked.qty,
  }));
  const details = { wasPacked: order.status === 'packed' };
  const taskId = await createPutawayTask(
    db,
    order.warehouseId,
    { ...getTaskSource(order), details, goods },
    {},
  );
  const movements = goods.map(({ itemId, qty }) => ({
    itemId,
    locationId,
    qty,
    reason: 'return',
    taskId,
  }));
  await recordMovements(db, actor, movements);
  await addPickedQuantities(
    db,
    goods.map(({ orderLineId, qty }) => ({ orderLineId, qty: -qty })),
  );
}

async function undoRelease(db, actor, order) {
  for (const task of await loadActiveTasks(db, order, ['pick', 'pack', 'handover'])) {
    await withdrawTask(db, actor, task);
  }
  await db
    .update(salesOrderLines)
    .set({ qtyPacked: 0 })
    .where(eq(salesOrderLines.orderId, order.id));
  const pickedGoods = order.lines
    .filter(line => line.qtyPicked > 0)
    .map(({ id, itemId, qtyPicked }) => ({ orderLineId: id, itemId, qty: qtyPicked }));
  await returnToStaging(db, actor, order, pickedGoods);
}

/** Cancelling a top-up pick undoes only that pick; cancelling the first undoes the release. */
export async function cancelPick(db, actor, task) {
  const order = await lockSalesOrder(db, actor.warehouseId, task.sourceId);
  if (task.details.isRemainder) {
    await withdrawTask(db, actor, task);
    await returnToStaging(db, actor, order, listDoneQuantities(task));
  } else {
    await undoRelease(db, actor, order);
  }
  await reconcileSalesOrder(db, actor.warehouseId, order.id);
}

export async function cancelSalesOrder(db, actor, orderId) {
  const order = await lockSalesOrder(db, actor.warehouseId, orderId);
  if (order.status === 'shipped') {
    throw createConflictError(`${order.ref} has shipped, so it cannot be cancelled.`);
  }
  if (order.status === 'cancelled') {
    return;
  }
  await undoRelease(db, actor, order);
  await withdrawReplacements(db, order);
  await setReusableTote(db, order, null);
  if (order.status === 'packed') {
    await setShipmentStatus(db, order, { status: 'cancelled' });
  }
  await updateSalesOrder(db, order, { status: 'cancelled' });
  const summary = `Cancelled sales order ${order.ref}`;
  await recordAudit(db, actor, { action: 'sales_order.cancelled', subjectId: orderId, summary });
}
