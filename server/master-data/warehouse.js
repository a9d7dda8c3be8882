import { eq } from 'drizzle-orm';
import { warehouses } from '../db/schema/index.js';
import { publishChange } from '../live/publish.js';
import { auditChange } from './records.js';

export async function getWarehouse(db, actor) {
  const { id, name, timezone, assignFollowOnTasks } = warehouses;
  const [warehouse] = await db
    .select({ id, name, timezone, assignFollowOnTasks })
    .from(warehouses)
    .where(eq(id, actor.warehouseId));
  return warehouse;
}

/** Needs the exclusive warehouse lock. */
export async function updateWarehouse(db, actor, changes) {
  const before = await getWarehouse(db, actor);
  const after = { ...before, ...changes };
  await db.update(warehouses).set(after).where(eq(warehouses.id, actor.warehouseId));
  await auditChange(db, actor, {
    subject: 'warehouse',
    title: 'the warehouse settings',
    before,
    after,
  });
  // The name and the time zone are part of every member's session.
  await publishChange(db, { warehouseId: actor.warehouseId, topic: 'access' });
  return after;
}
