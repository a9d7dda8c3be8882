import { getAuditCategory } from '@shelfhand/domain/audit.js';
import { and, eq } from 'drizzle-orm';
import { auditEvents, memberships } from '../db/schema/index.js';

/** Appends an event to the trail of the actor's warehouse. Call it in the change's transaction. */
export async function recordAudit(db, actor, { action, subjectId, summary }) {
  await db.insert(auditEvents).values({
    warehouseId: actor.warehouseId,
    userId: actor.userId,
    actorName: actor.displayName,
    action,
    category: getAuditCategory(action),
    subjectId,
    summary,
  });
}

/** Appends an event about an account to the trail of every warehouse that the account can enter. */
export async function recordAccountAudit(db, userId, event) {
  const activeMemberships = await db
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), memberships.active));
  for (const membership of activeMemberships) {
    await recordAudit(db, membership, event);
  }
}
