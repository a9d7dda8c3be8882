// Everything that an operator's phone needs in order to work offline, in one answer.
import { and, desc, eq, gte, inArray, sql } from 'drizzle-orm';
import { couriers, discrepancies, tasks } from '../db/schema/index.js';
import { createForbiddenError } from '../http/errors.js';
import { selectStartOfToday } from './conditions.js';
import { hideSubmittedFigures } from './queries.js';
import { loadTask, loadTasksWhere } from './snapshots.js';

function listDoneToday(db, { warehouseId, userId, timezone }) {
  const { id, type, ref, partyName, finishedAt } = tasks;
  return db
    .select({ id, type, ref, partyName, finishedAt })
    .from(tasks)
    .where(
      and(
        eq(tasks.warehouseId, warehouseId),
        eq(tasks.assigneeId, userId),
        eq(tasks.status, 'done'),
        gte(finishedAt, selectStartOfToday(timezone)),
      ),
    )
    .orderBy(desc(finishedAt));
}

function listActiveCouriers(db, { warehouseId }) {
  return db
    .select({ id: couriers.id, name: couriers.name })
    .from(couriers)
    .where(and(eq(couriers.warehouseId, warehouseId), couriers.active))
    .orderBy(couriers.name);
}

function listOpenConflicts(db, { warehouseId, userId }) {
  return db
    .select({
      id: discrepancies.id,
      taskId: tasks.id,
      taskType: tasks.type,
      ref: tasks.ref,
      message: discrepancies.reason,
      instructions: sql`${discrepancies.details} -> 'instructions'`,
    })
    .from(discrepancies)
    .innerJoin(tasks, eq(tasks.id, discrepancies.taskId))
    .where(
      and(
        eq(discrepancies.warehouseId, warehouseId),
        eq(discrepancies.resolved, false),
        eq(discrepancies.type, 'conflict'),
        eq(discrepancies.reportedBy, userId),
      ),
    )
    .orderBy(discrepancies.createdAt);
}

export async function getWork(db, actor) {
  const isOwnWork = and(
    eq(tasks.assigneeId, actor.userId),
    inArray(tasks.status, ['assigned', 'in_progress']),
  );
  return {
    tasks: await loadTasksWhere(db, actor.warehouseId, isOwnWork),
    doneToday: await listDoneToday(db, actor),
    couriers: await listActiveCouriers(db, actor),
    conflicts: await listOpenConflicts(db, actor),
  };
}

export function createForeignTaskError() {
  return createForbiddenError('That task is not assigned to you.');
}

/** Operators may read only their own tasks. */
export async function getTask(db, actor, taskId) {
  const task = await loadTask(db, actor.warehouseId, taskId);
  if (actor.role === 'supervisor') {
    return task;
  }
  if (task.assigneeId !== actor.userId) {
    throw createForeignTaskError();
  }
  return hideSubmittedFigures(task);
}
