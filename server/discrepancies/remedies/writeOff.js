// Writes off goods that are broken or missing at the packing bench. The order then ships short,
// or they are picked again.
import { findLine } from '@shelfhand/domain/flows/lines.js';
import {
  findQuantityFault,
  formatItemQuantity,
  formatQuantity,
} from '@shelfhand/domain/quantities.js';
import { createRuleError } from '../../http/errors.js';
import { lockSalesOrder } from '../../orders/locking.js';
import { createPickTask, reconcileSalesOrder } from '../../orders/picking.js';
import { addPickedQuantities } from '../../orders/progress.js';
import { recordMovements } from '../../stock/ledger.js';
import { getFirstLocationId } from '../../stock/suggestions.js';
import { loadTask } from '../../tasks/snapshots.js';
import { resolveDiscrepancy } from '../resolution.js';

async function isAvailable(db, { type, taskType, resolved, warehouseId, taskId }) {
  if (type !== 'problem' || taskType !== 'pack' || resolved) {
    return false;
  }
  const { finishedAt } = await loadTask(db, warehouseId, taskId);
  return finishedAt === null;
}

function assertCanWriteOff(task, line, qty) {
  if (!line) {
    const message = 'Choose the item to write off.';
    throw createRuleError(message, { fields: { lineId: message } });
  }
  const message =
    qty > line.qtyTarget
      ? `Only ${formatQuantity(line.qtyTarget)} picked.`
      : findQuantityFault(qty, task.items[line.itemId].unit);
  if (message) {
    throw createRuleError(message, { fields: { qty: message } });
  }
}

/** The goods left stock when picked, so the ledger takes them back in order to write them off. */
async function recordWriteOff(db, actor, { taskId, itemId, qty }) {
  const locationId = await getFirstLocationId(db, actor.warehouseId, 'staging');
  await recordMovements(db, actor, [
    { taskId, itemId, locationId, qty, reason: 'return' },
    { taskId, itemId, locationId, qty: -qty, reason: 'write_off' },
  ]);
}

async function applyRemedy(
  db,
  actor,
  discrepancy,
  { qty, lineId = discrepancy.lineId, pickAgain, note },
) {
  const task = await loadTask(db, actor.warehouseId, discrepancy.taskId);
  const line = findLine(task, lineId);
  assertCanWriteOff(task, line, qty);
  const { orderLineId, itemId } = line;
  await addPickedQuantities(db, [{ orderLineId, qty: -qty }]);
  await recordWriteOff(db, actor, { taskId: task.id, itemId, qty });
  if (pickAgain) {
    const order = await lockSalesOrder(db, actor.warehouseId, task.sourceId);
    const { assigneeId, priority, dueAt } = task;
    const pick = { needs: [{ orderLineId, itemId, qty }], isRemainder: true };
    await createPickTask(db, actor, order, pick, { assigneeId, priority, dueAt });
  }
  await reconcileSalesOrder(db, actor.warehouseId, task.sourceId);
  const outcome = pickAgain ? 'to be picked again' : 'the order ships short';
  const summary = `Wrote off ${formatItemQuantity(qty, task.items[itemId])}; ${outcome}.`;
  await resolveDiscrepancy(db, actor, discrepancy, { note: note ? `${summary} ${note}` : summary });
}

export const writeOffRemedy = {
  isAvailable,
  applyRemedy,
  unavailableMessage: 'Only an open problem on an unfinished pack can be written off.',
};
