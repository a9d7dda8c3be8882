// Builds an order's pack task from what has been picked, and keeps it in step with the order.
import { randomUUID } from 'node:crypto';
import { createLine } from '@shelfhand/domain/flows/lines.js';
import { subtractQuantities, sumQuantities } from '@shelfhand/domain/quantities.js';
import { items } from '../db/schema/index.js';
import { matchAny } from '../db/statements.js';
import { createTask } from '../tasks/creation.js';
import { updateTask } from '../tasks/storage.js';
import { getTaskSource, listDoneQuantities, loadActiveTasks } from './progress.js';

async function listShortages(db, orderLines) {
  const shortLines = orderLines.filter(line => line.qtyAtBench < line.qtyOrdered);
  const itemIds = shortLines.map(line => line.itemId);
  const rows = await db.select().from(items).where(matchAny(items.id, itemIds));
  const itemsById = new Map(rows.map(item => [item.id, item]));
  return shortLines.map(({ itemId, qtyOrdered, qtyAtBench }) => {
    const { name, unit } = itemsById.get(itemId);
    return { itemId, name, unit, qty: subtractQuantities(qtyOrdered, qtyAtBench) };
  });
}

/** Goods of a pick that is still under way are not at the bench yet. */
async function getPackContent(db, order) {
  const activePicks = await loadActiveTasks(db, order, ['pick']);
  const carriedGoods = activePicks.flatMap(listDoneQuantities);
  const orderLines = order.lines.map(line => {
    const carried = carriedGoods.filter(goods => goods.orderLineId === line.id);
    const qtyCarried = sumQuantities(carried.map(goods => goods.qty));
    return { ...line, qtyAtBench: subtractQuantities(line.qtyPicked, qtyCarried) };
  });
  return {
    lines: orderLines
      .filter(line => line.qtyAtBench > 0)
      .map(({ id, itemId, qtyAtBench }) => ({ itemId, orderLineId: id, qtyTarget: qtyAtBench })),
    details: {
      toteCode: order.toteCode,
      reusableToteCode: order.reusableToteCode,
      labelPrefix: order.labelPrefix,
      shortages: await listShortages(db, orderLines),
      waitingForPick: activePicks.length > 0,
    },
  };
}

export async function createPackTask(db, order, options) {
  const content = { ...getTaskSource(order), ...(await getPackContent(db, order)), type: 'pack' };
  return createTask(db, order.warehouseId, content, options);
}

/** Updates the targets of `packTask` and keeps what has been matched. */
export async function refreshPackTask(db, order, packTask) {
  const content = await getPackContent(db, order);
  const storedLines = new Map(packTask.lines.map(line => [line.orderLineId, line]));
  const lines = content.lines.map(({ itemId, orderLineId, qtyTarget }) => {
    const line =
      storedLines.get(orderLineId) ?? createLine({ id: randomUUID(), itemId, orderLineId });
    const qtyDone = Math.min(line.qtyDone, qtyTarget);
    return { ...line, qtyTarget, qtyDone, status: qtyDone === qtyTarget ? 'done' : 'open' };
  });
  await updateTask(db, packTask, { lines, details: content.details });
}
