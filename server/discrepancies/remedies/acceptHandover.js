// Accepts a handover that the server refused. The parcels have left, so the record follows.
import { isOpenLine } from '@shelfhand/domain/flows/lines.js';
import { ACTIVE_TASK_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { and, eq, inArray, or } from 'drizzle-orm';
import { salesOrders, tasks } from '../../db/schema/index.js';
import { lockSalesOrder } from '../../orders/locking.js';
import {
  addPackedQuantities,
  addPickedQuantities,
  loadActiveTasks,
  withdrawReplacements,
} from '../../orders/progress.js';
import { getCourier, recordHandover } from '../../shipments/handover.js';
import { recordMovements } from '../../stock/ledger.js';
import { loadTasksWhere } from '../../tasks/snapshots.js';
import { markTaskCancelled, updateTask } from '../../tasks/storage.js';
import { resolveDiscrepancy } from '../resolution.js';

function findRefusedFinish({ type, details }) {
  return type === 'conflict' ? details.refusals.findLast(refusal => refusal.handover) : undefined;
}

/** Returns the put-away that cancelling the packed order made, if nothing of it has been placed. */
async function findUntouchedReturn(db, order) {
  const isPendingPutaway = and(
    eq(tasks.sourceId, order.id),
    eq(tasks.type, 'putaway'),
    or(inArray(tasks.status, ACTIVE_TASK_STATUSES), tasks.awaitsReplacement),
  );
  const putaways = await loadTasksWhere(db, order.warehouseId, isPendingPutaway);
  return putaways.find(task => task.details.wasPacked && task.lines.every(isOpenLine));
}

async function isAvailable(db, discrepancy) {
  if (discrepancy.resolved || !findRefusedFinish(discrepancy)) {
    return false;
  }
  const [order] = await db
    .select()
    .from(salesOrders)
    .where(eq(salesOrders.id, discrepancy.sourceId));
  return order.status === 'packed' || Boolean(await findUntouchedReturn(db, order));
}

/** Takes the goods of a cancelled order out of staging, where they never arrived. */
async function reverseReturn(db, actor, order) {
  const task = await findUntouchedReturn(db, order);
  const movements = task.lines.map(({ itemId, fromLocationId, qtyTarget }) => ({
    itemId,
    locationId: fromLocationId,
    qty: -qtyTarget,
    reason: 'pick',
    taskId: task.id,
  }));
  const quantities = task.lines.map(({ orderLineId, qtyTarget }) => ({
    orderLineId,
    qty: qtyTarget,
  }));
  await recordMovements(db, actor, movements);
  await addPickedQuantities(db, quantities);
  await addPackedQuantities(db, quantities);
  await markTaskCancelled(db, task);
}

async function applyRemedy(db, actor, discrepancy) {
  const { handover, deviceTime } = findRefusedFinish(discrepancy);
  const courier = await getCourier(db, actor.warehouseId, handover.courierId);
  const order = await lockSalesOrder(db, actor.warehouseId, discrepancy.sourceId);
  if (order.status === 'cancelled') {
    await reverseReturn(db, actor, order);
  }
  for (const task of await loadActiveTasks(db, order, ['handover'])) {
    await updateTask(db, task, {
      status: 'done',
      finishedAt: new Date(),
      details: { ...task.details, ...handover },
    });
  }
  await withdrawReplacements(db, order);
  await recordHandover(db, order, { ...handover, operatorId: discrepancy.reportedBy, deviceTime });
  const note = `Accepted the handover to ${handover.receiverName} of ${courier.name}.`;
  await resolveDiscrepancy(db, actor, discrepancy, { note });
}

export const acceptHandoverRemedy = {
  isAvailable,
  applyRemedy,
  unavailableMessage: 'There is no refused handover here that can still be accepted.',
};
