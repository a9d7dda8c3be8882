import { and, eq, ne, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { couriers } from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { createConflictError } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { getRecord, matchFilter } from '../http/records.js';
import { publishChange } from '../live/publish.js';
import { auditChange } from './records.js';

const foldedName = sql`lower(${couriers.name})`;

/** Operators choose a courier by name alone, so names are unique whatever their letter case. */
async function assertNameFree(db, actor, { id, name }) {
  const [duplicate] = await db
    .select()
    .from(couriers)
    .where(
      and(
        eq(couriers.warehouseId, actor.warehouseId),
        eq(foldedName, sql`lower(${name})`),
        id && ne(couriers.id, id),
      ),
    );
  if (duplicate) {
    const message = duplicate.active
      ? `${duplicate.name} is already a courier.`
      : `${duplicate.name} is an inactive courier. Reactivate it instead.`;
    throw createConflictError(message, { fields: { name: message } });
  }
}

/** Phones fetch the couriers together with their tasks. */
function publishCourierChange(db, actor) {
  return publishChange(db, { warehouseId: actor.warehouseId, topic: 'work' });
}

export function listCouriers(db, actor, query) {
  return fetchPage(query, [[foldedName, 'asc']], page =>
    db
      .select({
        id: couriers.id,
        name: couriers.name,
        active: couriers.active,
        cursor: page.cursor,
      })
      .from(couriers)
      .where(
        and(
          eq(couriers.warehouseId, actor.warehouseId),
          matchFilter(couriers.active, query.active),
          matchSearch(query.q, [couriers.name]),
          page.condition,
        ),
      ),
  );
}

export function getCourier(db, actor, id) {
  return getRecord(db, actor, { table: couriers, noun: 'courier', id });
}

/** Needs the exclusive warehouse lock. */
export async function createCourier(db, actor, { name, active }) {
  await assertNameFree(db, actor, { name });
  const [courier] = await db
    .insert(couriers)
    .values({ warehouseId: actor.warehouseId, name, active })
    .returning();
  await recordAudit(db, actor, {
    action: 'courier.created',
    subjectId: courier.id,
    summary: `Added courier ${name}`,
  });
  await publishCourierChange(db, actor);
  return courier;
}

/** Needs the exclusive warehouse lock. */
export async function updateCourier(db, actor, id, changes) {
  const before = await getCourier(db, actor, id);
  const after = { ...before, ...changes };
  await assertNameFree(db, actor, after);
  await db.update(couriers).set(after).where(eq(couriers.id, id));
  await auditChange(db, actor, {
    subject: 'courier',
    title: `courier ${before.name}`,
    before,
    after,
  });
  await publishCourierChange(db, actor);
  return after;
}
