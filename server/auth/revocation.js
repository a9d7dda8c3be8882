import { and, eq, gt, ne, not, notExists, sql } from 'drizzle-orm';
import { recordAccountAudit, recordAudit } from '../audit/record.js';
import { memberships, sessions } from '../db/schema/index.js';
import { runTransaction } from '../db/transaction.js';
import { createNotFoundError } from '../http/errors.js';
import { publishChange } from '../live/publish.js';
import { getMembership } from './sessionQueries.js';
import { isRevokedFor } from './sessions.js';

/** Makes every server recheck the user's WebSockets, in whichever warehouse they are open. */
function publishAccessChange(db, userId) {
  return publishChange(db, { topic: 'access', userIds: [userId] });
}

/** Deletes the actor's own sessions that match `condition`, and returns their count. */
function deleteOwnSessions(db, { userId }, condition) {
  return runTransaction(db, async tx => {
    const deleted = await tx
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, sql`now()`), condition))
      .returning();
    for (const session of deleted) {
      await recordAccountAudit(tx, userId, {
        action: 'session.ended',
        subjectId: session.id,
        summary: `Signed out (${session.deviceName})`,
      });
    }
    await publishAccessChange(tx, userId);
    return deleted.length;
  });
}

export async function endOwnSession(db, actor, sessionId) {
  if ((await deleteOwnSessions(db, actor, eq(sessions.id, sessionId))) === 0) {
    throw createNotFoundError('session');
  }
}

export async function endOtherSessions(db, actor) {
  await deleteOwnSessions(db, actor, ne(sessions.id, actor.sessionId));
}

function deleteUnusableSessions(db, userId) {
  const usableMemberships = db
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, userId),
        memberships.active,
        not(isRevokedFor(memberships.warehouseId)),
      ),
    );
  return db.delete(sessions).where(and(eq(sessions.userId, userId), notExists(usableMemberships)));
}

/**
 * Revokes the sessions of `userId`, or only `sessionId`, for the actor's warehouse, and returns
 * them. A session stays valid in the user's other warehouses, where the actor has no authority.
 */
export async function revokeUserSessions(db, { warehouseId }, userId, sessionId) {
  const revoked = await db
    .update(sessions)
    .set({
      revokedWarehouseIds: sql`array_append(${sessions.revokedWarehouseIds}, ${warehouseId})`,
    })
    .where(
      and(
        eq(sessions.userId, userId),
        not(isRevokedFor(warehouseId)),
        sessionId && eq(sessions.id, sessionId),
      ),
    )
    .returning({ id: sessions.id, deviceName: sessions.deviceName });
  await deleteUnusableSessions(db, userId);
  await publishAccessChange(db, userId);
  return revoked;
}

/** A supervisor's audited revocation of one of a member's sessions, or of all of them. */
export async function revokeMemberSessions(db, actor, { userId, sessionId }) {
  const member = await getMembership(db, actor, userId);
  const revoked = await revokeUserSessions(db, actor, userId, sessionId);
  if (sessionId && revoked.length === 0) {
    throw createNotFoundError('session');
  }
  for (const session of revoked) {
    await recordAudit(db, actor, {
      action: 'session.revoked',
      subjectId: session.id,
      summary: `Signed out ${member.displayName} (${session.deviceName})`,
    });
  }
  return { revokedCount: revoked.length };
}
