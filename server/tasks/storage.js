// Writes a changed task back. The caller holds its row lock or the exclusive warehouse lock.
import { randomUUID } from 'node:crypto';
import { diffLines } from '@shelfhand/domain/flows/lines.js';
import { eq, sql } from 'drizzle-orm';
import { tasks } from '../db/schema/index.js';
import { definePreparedStatement, selectRecords, withExpressions } from '../db/statements.js';
import { publishChange } from '../live/publish.js';

const LINE_COLUMNS = `id uuid, position integer, "itemId" uuid, "fromLocationId" uuid,
  "toLocationId" uuid, "orderLineId" uuid, "qtyTarget" numeric, "qtyLimit" numeric,
  "qtyDone" numeric, reason text, status line_status, scanned boolean`;

const MUTABLE_FIELDS = [
  'assigneeId',
  'status',
  'priority',
  'dueAt',
  'cursor',
  'details',
  'lastActionUuid',
  'revision',
  'awaitsReplacement',
  'startedAt',
  'finishedAt',
];

const writeTask = definePreparedStatement('write_task', db => {
  const taskId = sql.placeholder('id');
  const assignments = MUTABLE_FIELDS.map(field => [field, sql`${sql.placeholder(field)}`]);
  return withExpressions(db, {
    removed: sql`
      delete from task_lines
      where task_id = ${taskId} and id = any(${sql.placeholder('removedLineIds')})`,
    upserted: sql`
      insert into task_lines (task_id, id, position, item_id, from_location_id, to_location_id,
        order_line_id, qty_target, qty_limit, qty_done, reason, status, scanned)
      select ${taskId}, * from ${selectRecords(sql.placeholder('changedLines'), LINE_COLUMNS)} as line
      on conflict (task_id, id) do update
      set position = excluded.position, to_location_id = excluded.to_location_id,
        qty_target = excluded.qty_target, qty_done = excluded.qty_done, reason = excluded.reason,
        status = excluded.status, scanned = excluded.scanned`,
  })
    .update(tasks)
    .set(Object.fromEntries(assignments))
    .where(eq(tasks.id, taskId));
});

/** Stores `task`, writing only the lines that differ from `storedTask`. Returns its new revision. */
export async function saveTask(db, storedTask, task) {
  const changes = diffLines(storedTask.lines, task.lines);
  const changedLines = changes.flatMap(({ index, after }) =>
    after ? { ...after, position: index } : [],
  );
  const keptIds = new Set(changedLines.map(line => line.id));
  const removedLineIds = changes.flatMap(({ before }) =>
    before && !keptIds.has(before.id) ? before.id : [],
  );
  const revision = randomUUID();
  await writeTask(db, {
    ...task,
    revision,
    changedLines: JSON.stringify(changedLines),
    removedLineIds,
  });
  return revision;
}

/** Applies `changes` that the operator did not make, and tells the phones concerned. */
export async function updateTask(db, task, changes) {
  const updatedTask = { ...task, ...changes };
  if (changes.lines) {
    // An undo would bring back lines from before this change.
    updatedTask.cursor = { ...updatedTask.cursor, undo: null };
  }
  await saveTask(db, task, updatedTask);
  const userIds = [task.assigneeId, updatedTask.assigneeId];
  await publishChange(db, { warehouseId: task.warehouseId, topic: 'work', userIds });
  return updatedTask;
}

/** Marks `task` cancelled. It keeps its assignee, whose queued actions then become a conflict. */
export function markTaskCancelled(db, task, { awaitsReplacement = false } = {}) {
  return updateTask(db, task, { status: 'cancelled', finishedAt: new Date(), awaitsReplacement });
}
