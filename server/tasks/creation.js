import { randomUUID } from 'node:crypto';
import { createLine } from '@shelfhand/domain/flows/lines.js';
import { DEFAULT_PRIORITY } from '@shelfhand/domain/vocabulary.js';
import { eq } from 'drizzle-orm';
import { tasks, warehouses } from '../db/schema/index.js';
import { suggestLocations } from '../stock/suggestions.js';
import { assertAssignable, isActiveOperator } from './assignment.js';
import { updateTask } from './storage.js';

/**
 * Creates a task and returns its id. `content` is {type, sourceId, ref, partyName, lines?,
 * details?} and `options` is {assigneeId?, priority?, dueAt?}.
 */
export async function createTask(db, warehouseId, content, options) {
  const { type, sourceId, ref, partyName, lines = [], details } = content;
  const { assigneeId, priority = DEFAULT_PRIORITY, dueAt } = options;
  await assertAssignable(db, warehouseId, assigneeId);
  const [row] = await db
    .insert(tasks)
    .values({
      warehouseId,
      type,
      sourceId,
      ref,
      partyName,
      details,
      assigneeId,
      priority,
      status: assigneeId ? 'assigned' : 'open',
      dueAt: dueAt ? new Date(dueAt) : null,
    })
    .returning();
  const newLines = lines.map(line => createLine({ ...line, id: randomUUID() }));
  await updateTask(db, { ...row, lines: [] }, { lines: newLines });
  return row.id;
}

/** Creates a put-away for `goods` in staging: `[{itemId, fromLocationId, orderLineId, qtyTarget}]`. */
export async function createPutawayTask(db, warehouseId, { goods, ...source }, options) {
  const shelfIds = await suggestLocations(
    db,
    warehouseId,
    goods.map(({ itemId }) => itemId),
  );
  const lines = goods.map(({ itemId, fromLocationId, orderLineId, qtyTarget }) => ({
    itemId,
    fromLocationId,
    orderLineId,
    qtyTarget,
    toLocationId: shelfIds.get(itemId),
  }));
  return createTask(db, warehouseId, { ...source, type: 'putaway', lines }, options);
}

/** Returns the options of the task that follows `finishedTask`. */
export async function getFollowOnOptions(db, { warehouseId, assigneeId, priority, dueAt }) {
  const [{ assignFollowOnTasks }] = await db
    .select()
    .from(warehouses)
    .where(eq(warehouses.id, warehouseId));
  const keepsOperator =
    assignFollowOnTasks && (await isActiveOperator(db, warehouseId, assigneeId));
  return { assigneeId: keepsOperator ? assigneeId : null, priority, dueAt };
}
