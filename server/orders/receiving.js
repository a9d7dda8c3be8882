// A purchase order from release to closing.
import { getReceiptLimit } from '@shelfhand/domain/flows/receive.js';
import { subtractQuantities } from '@shelfhand/domain/quantities.js';
import { and, eq } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { purchaseOrders, tasks } from '../db/schema/index.js';
import { createConflictError } from '../http/errors.js';
import { getFirstLocationId } from '../stock/suggestions.js';
import { createPutawayTask, createTask, getFollowOnOptions } from '../tasks/creation.js';
import { markTaskCancelled } from '../tasks/storage.js';
import { lockPurchaseOrder } from './locking.js';
import { addReceivedQuantities, getTaskSource, listDoneQuantities } from './progress.js';
import { loadActiveItems } from './releaseChecks.js';

async function setOrderStatus(db, orderId, status) {
  await db.update(purchaseOrders).set({ status }).where(eq(purchaseOrders.id, orderId));
}

/** Creates a receive task for all that has not been received yet, and returns its id. */
export async function releasePurchaseOrder(db, actor, orderId, options) {
  const { warehouseId } = actor;
  const order = await lockPurchaseOrder(db, warehouseId, orderId);
  const balanceLines = order.lines.filter(line => line.qtyReceived < line.qtyExpected);
  if (!['open', 'received'].includes(order.status) || balanceLines.length === 0) {
    const state = order.status === 'receiving' ? 'released' : order.status;
    throw createConflictError(`${order.ref} is already ${state}.`);
  }
  const stagingId = await getFirstLocationId(db, warehouseId, 'staging');
  await getFirstLocationId(db, warehouseId, 'storage');
  const itemsById = await loadActiveItems(db, balanceLines);
  const lines = balanceLines.map(({ id, itemId, qtyExpected, qtyReceived }) => ({
    itemId,
    orderLineId: id,
    toLocationId: stagingId,
    qtyTarget: subtractQuantities(qtyExpected, qtyReceived),
    qtyLimit: subtractQuantities(
      getReceiptLimit(qtyExpected, itemsById.get(itemId).unit),
      qtyReceived,
    ),
  }));
  await setOrderStatus(db, orderId, 'receiving');
  const summary = `Released purchase order ${order.ref}`;
  await recordAudit(db, actor, { action: 'purchase_order.released', subjectId: orderId, summary });
  return createTask(db, warehouseId, { ...getTaskSource(order), type: 'receive', lines }, options);
}

export async function completeReceive(db, actor, task) {
  const { sourceId, ref, partyName } = task;
  await addReceivedQuantities(db, listDoneQuantities(task));
  await setOrderStatus(db, sourceId, 'received');
  const goods = task.lines
    .filter(line => line.qtyDone > 0)
    .map(line => ({ ...line, fromLocationId: line.toLocationId, qtyTarget: line.qtyDone }));
  if (goods.length > 0) {
    const options = await getFollowOnOptions(db, task);
    await createPutawayTask(db, actor.warehouseId, { sourceId, ref, partyName, goods }, options);
  }
}

/** Nothing was booked, so the order returns to its status before the release. */
export async function cancelReceive(db, actor, task) {
  await markTaskCancelled(db, task);
  const receiptCount = await db.$count(
    tasks,
    and(eq(tasks.sourceId, task.sourceId), eq(tasks.type, 'receive'), eq(tasks.status, 'done')),
  );
  await setOrderStatus(db, task.sourceId, receiptCount > 0 ? 'received' : 'open');
}

export async function closePurchaseOrder(db, actor, orderId) {
  const { ref, status } = await lockPurchaseOrder(db, actor.warehouseId, orderId);
  if (status === 'receiving') {
    throw createConflictError(`${ref} is being received. Finish or cancel its task first.`);
  }
  if (status !== 'closed') {
    await setOrderStatus(db, orderId, 'closed');
    const summary = `Closed purchase order ${ref}`;
    await recordAudit(db, actor, { action: 'purchase_order.closed', subjectId: orderId, summary });
  }
}
