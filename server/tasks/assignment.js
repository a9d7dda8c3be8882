// Who has a task, and when it is due. Callers hold the exclusive warehouse lock.
import { ACTIVE_TASK_STATUSES, TASK_TYPE_LABELS } from '@shelfhand/domain/vocabulary.js';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { memberships, tasks } from '../db/schema/index.js';
import { createConflictError, createRuleError } from '../http/errors.js';
import { loadTask, loadTasks, loadTasksWhere } from './snapshots.js';
import { updateTask } from './storage.js';

/** Formats as "Pick SO-1042". */
export function formatTaskName({ type, ref }) {
  return `${TASK_TYPE_LABELS[type]} ${ref}`;
}

export function assertTaskActive(task) {
  if (!ACTIVE_TASK_STATUSES.includes(task.status)) {
    throw createConflictError(`${formatTaskName(task)} is already ${task.status}.`);
  }
}

export async function isActiveOperator(db, warehouseId, userId) {
  const membershipCount = await db.$count(
    memberships,
    and(
      eq(memberships.warehouseId, warehouseId),
      eq(memberships.userId, userId),
      eq(memberships.role, 'operator'),
      memberships.active,
    ),
  );
  return membershipCount > 0;
}

export async function assertAssignable(db, warehouseId, assigneeId) {
  if (assigneeId && !(await isActiveOperator(db, warehouseId, assigneeId))) {
    const message = 'Choose an active operator of this warehouse.';
    throw createRuleError(message, { fields: { assigneeId: message } });
  }
}

/** Keeps the quantities and clears the cursor, so the next operator scans afresh. */
async function reassignTask(db, task, assigneeId) {
  assertTaskActive(task);
  if (assigneeId === task.assigneeId) {
    return;
  }
  if (task.assigneeId) {
    const formerAssigneeIds = sql`array_append(${tasks.formerAssigneeIds}, ${tasks.assigneeId})`;
    await db.update(tasks).set({ formerAssigneeIds }).where(eq(tasks.id, task.id));
  }
  await updateTask(db, task, {
    assigneeId,
    status: assigneeId ? 'assigned' : 'open',
    cursor: {},
    lines: task.lines.map(line => (line.scanned ? { ...line, scanned: false } : line)),
  });
}

/** A null `assigneeId` takes the task back from its operator. */
export async function assignTask(db, { warehouseId }, taskId, assigneeId) {
  const task = await loadTask(db, warehouseId, taskId);
  await assertAssignable(db, warehouseId, assigneeId);
  await reassignTask(db, task, assigneeId);
}

export async function assignTasks(db, { warehouseId }, { taskIds, assigneeId }) {
  const foundTasks = await loadTasks(db, warehouseId, taskIds);
  if (foundTasks.length < new Set(taskIds).size) {
    throw createRuleError('One of those tasks is not in this warehouse.');
  }
  await assertAssignable(db, warehouseId, assigneeId);
  for (const task of foundTasks) {
    await reassignTask(db, task, assigneeId);
  }
  return { assignedCount: foundTasks.length };
}

export async function reopenTasksOfUser(db, { warehouseId }, userId) {
  const isHeldByUser = and(
    eq(tasks.assigneeId, userId),
    inArray(tasks.status, ACTIVE_TASK_STATUSES),
  );
  for (const task of await loadTasksWhere(db, warehouseId, isHeldByUser)) {
    await reassignTask(db, task, null);
  }
}

export async function rescheduleTask(db, { warehouseId }, taskId, schedule) {
  const task = await loadTask(db, warehouseId, taskId);
  assertTaskActive(task);
  await updateTask(db, task, schedule);
}
