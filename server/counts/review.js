// A count after opening: started, submitted, and then approved, recounted or cancelled.
import { subtractQuantities } from '@shelfhand/domain/quantities.js';
import { ACTIVE_TASK_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { and, eq, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { countLines, counts, freezes, stock } from '../db/schema/index.js';
import { selectRecords } from '../db/statements.js';
import { createConflictError } from '../http/errors.js';
import { getRecord } from '../http/records.js';
import { publishChange } from '../live/publish.js';
import { recordMovements } from '../stock/ledger.js';
import { isActiveOperator } from '../tasks/assignment.js';
import { createTask } from '../tasks/creation.js';
import { loadTask } from '../tasks/snapshots.js';
import { markTaskCancelled } from '../tasks/storage.js';
import { cutPickLines } from './pickCuts.js';

function loadCount(db, actor, id) {
  return getRecord(db, actor, { table: counts, noun: 'count', id });
}

async function updateCount(db, countId, changes) {
  await db.update(counts).set(changes).where(eq(counts.id, countId));
}

function assertInReview({ ref, status, closedAt }) {
  if (status !== 'review') {
    throw createConflictError(
      closedAt ? `${ref} is already ${status}.` : `${ref} has not been submitted yet.`,
    );
  }
}

async function closeCount(db, actor, count, status, summary) {
  await updateCount(db, count.id, { status, closedBy: actor.userId, closedAt: new Date() });
  await publishChange(db, { warehouseId: actor.warehouseId, topic: 'work' });
  await recordAudit(db, actor, { action: `count.${status}`, subjectId: count.id, summary });
}

export function markCountStarted(db, task) {
  return updateCount(db, task.sourceId, { status: 'counting' });
}

/** Stores the figures of a finished count task. An unexpected item had a system quantity of 0. */
export async function submitCount(db, actor, task) {
  const lines = selectRecords(
    JSON.stringify(task.lines),
    '"itemId" uuid, "fromLocationId" uuid, "qtyDone" numeric',
  );
  await db.execute(sql`
    insert into count_lines (count_id, round, item_id, location_id, system_qty, counted_qty)
    select ${task.sourceId}, ${task.details.round}, "itemId", "fromLocationId", 0, "qtyDone"
    from ${lines} as line
    on conflict (count_id, round, location_id, item_id)
    do update set counted_qty = excluded.counted_qty`);
  await updateCount(db, task.sourceId, { status: 'review' });
}

/** Approving twice adjusts once. */
export async function approveCount(db, actor, countId) {
  const count = await loadCount(db, actor, countId);
  if (count.status === 'approved') {
    return;
  }
  assertInReview(count);
  const rows = await db
    .select({ line: countLines, qtyReserved: stock.qtyReserved })
    .from(countLines)
    .leftJoin(
      stock,
      and(eq(stock.itemId, countLines.itemId), eq(stock.locationId, countLines.locationId)),
    )
    .where(and(eq(countLines.countId, countId), eq(countLines.round, count.round)));

  const movements = [];
  for (const { line, qtyReserved } of rows.filter(row => row.line.variance !== 0)) {
    const { itemId, locationId, countedQty, variance } = line;
    const qtyExcess = Math.max(0, subtractQuantities(qtyReserved ?? 0, countedQty));
    if (qtyExcess > 0) {
      await cutPickLines(db, actor, count, { itemId, locationId, qtyExcess });
    }
    // The freeze has kept on hand equal to the system quantity, so the variance is the adjustment.
    movements.push({
      itemId,
      locationId,
      qty: variance,
      reservedQty: -qtyExcess,
      reason: 'count',
      taskId: count.taskId,
    });
  }
  await recordMovements(db, actor, movements);
  await db.update(freezes).set({ active: false }).where(eq(freezes.countId, countId));
  await closeCount(db, actor, count, 'approved', `Approved count ${count.ref}`);
}

/** Starts the next round and returns its task's id. By default it goes to the same operator. */
export async function requestRecount(db, actor, countId, options) {
  const { warehouseId } = actor;
  const count = await loadCount(db, actor, countId);
  assertInReview(count);
  const lastTask = await loadTask(db, warehouseId, count.taskId);
  const round = count.round + 1;
  const content = {
    ...lastTask,
    lines: lastTask.lines.map(({ itemId, fromLocationId }) => ({ itemId, fromLocationId })),
    details: { ...lastTask.details, round },
  };
  const canRecount = await isActiveOperator(db, warehouseId, lastTask.assigneeId);
  const defaults = {
    assigneeId: canRecount ? lastTask.assigneeId : null,
    priority: lastTask.priority,
  };
  const taskId = await createTask(db, warehouseId, content, { ...defaults, ...options });
  await db.execute(sql`
    insert into count_lines (count_id, round, item_id, location_id, system_qty)
    select count_id, ${round}, item_id, location_id, system_qty
    from count_lines where count_id = ${countId} and round = ${count.round}`);
  await updateCount(db, countId, { status: 'open', round, taskId });
  await recordAudit(db, actor, {
    action: 'count.recounted',
    subjectId: countId,
    summary: `Asked for a recount of ${count.ref}`,
  });
  return taskId;
}

/** Thaws the scope and leaves stock and figures as they are. */
export async function cancelCount(db, actor, countId) {
  const count = await loadCount(db, actor, countId);
  if (count.status === 'cancelled') {
    return;
  }
  if (count.status === 'approved') {
    throw createConflictError(`${count.ref} is already approved.`);
  }
  const task = await loadTask(db, actor.warehouseId, count.taskId);
  if (ACTIVE_TASK_STATUSES.includes(task.status)) {
    // The cursor's undo record holds the last figure, which the operator could read back.
    await markTaskCancelled(db, { ...task, cursor: {} });
  }
  await db.delete(freezes).where(eq(freezes.countId, countId));
  await closeCount(db, actor, count, 'cancelled', `Cancelled count ${count.ref}`);
}
