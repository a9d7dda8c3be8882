// When a count finds less than is reserved, open pick lines give way, least urgent first.
import { getRemainingQuantity, replaceLines } from '@shelfhand/domain/flows/lines.js';
import { subtractQuantities } from '@shelfhand/domain/quantities.js';
import { and, desc, eq } from 'drizzle-orm';
import { discrepancies, taskLines, tasks } from '../db/schema/index.js';
import { matchOpenPickLines } from '../tasks/conditions.js';
import { loadTask } from '../tasks/snapshots.js';
import { updateTask } from '../tasks/storage.js';

/** Descending order puts a task with no due time before those that have one. */
function listLinesLeastUrgentFirst(db, warehouseId, { itemId, locationId }) {
  return db
    .select({ taskId: tasks.id, lineId: taskLines.id })
    .from(tasks)
    .innerJoin(taskLines, eq(taskLines.taskId, tasks.id))
    .where(
      and(
        matchOpenPickLines(warehouseId),
        eq(taskLines.itemId, itemId),
        eq(taskLines.fromLocationId, locationId),
      ),
    )
    .orderBy(
      desc(tasks.priority),
      desc(tasks.dueAt),
      desc(tasks.createdAt),
      desc(taskLines.position),
    );
}

function cutLine(line, qty, reason) {
  return qty === getRemainingQuantity(line)
    ? { ...line, status: 'short', reason }
    : { ...line, qtyTarget: subtractQuantities(line.qtyTarget, qty), reason };
}

/** Cuts `qtyExcess` from the pick lines of one pair. The caller releases the reservation. */
export async function cutPickLines(
  db,
  { warehouseId, userId },
  count,
  { itemId, locationId, qtyExcess },
) {
  const reason = `Cut after count ${count.ref}`;
  let qtyLeft = qtyExcess;
  for (const { taskId, lineId } of await listLinesLeastUrgentFirst(db, warehouseId, {
    itemId,
    locationId,
  })) {
    const task = await loadTask(db, warehouseId, taskId);
    const line = task.lines.find(({ id }) => id === lineId);
    const qty = Math.min(qtyLeft, getRemainingQuantity(line));
    await updateTask(db, task, { lines: replaceLines(task, [cutLine(line, qty, reason)]).lines });
    await db.insert(discrepancies).values({
      warehouseId,
      taskId,
      type: 'short_pick',
      lineId,
      itemId,
      locationId,
      qty,
      reason,
      reportedBy: userId,
    });
    qtyLeft = subtractQuantities(qtyLeft, qty);
    if (qtyLeft === 0) {
      return;
    }
  }
}
