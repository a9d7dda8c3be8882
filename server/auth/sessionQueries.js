import { and, eq, gt, not, sql } from 'drizzle-orm';
import { memberships, sessions } from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { createNotFoundError } from '../http/errors.js';
import { fetchPage, sortNewestFirst } from '../http/paging.js';
import { isRevokedFor } from './sessions.js';

/** Returns the membership of `userId` in the actor's warehouse, or throws a 404. */
export async function getMembership(db, actor, userId) {
  const [membership] = await db
    .select()
    .from(memberships)
    .where(and(eq(memberships.warehouseId, actor.warehouseId), eq(memberships.userId, userId)));
  if (!membership) {
    throw createNotFoundError('person');
  }
  return membership;
}

function listSessions(db, actor, query, condition) {
  return fetchPage(query, sortNewestFirst(sessions), page =>
    db
      .select({
        id: sessions.id,
        deviceName: sessions.deviceName,
        method: sessions.method,
        createdAt: sessions.createdAt,
        lastSeenAt: sessions.lastSeenAt,
        expiresAt: sessions.expiresAt,
        isCurrent: eq(sessions.id, actor.sessionId),
        cursor: page.cursor,
      })
      .from(sessions)
      .where(
        and(
          condition,
          gt(sessions.expiresAt, sql`now()`),
          matchSearch(query.q, [sessions.deviceName]),
          page.condition,
        ),
      ),
  );
}

export function listOwnSessions(db, actor, query) {
  return listSessions(db, actor, query, eq(sessions.userId, actor.userId));
}

/** Lists the sessions with which `userId` can enter the actor's warehouse. */
export async function listMemberSessions(db, actor, userId, query) {
  const membership = await getMembership(db, actor, userId);
  if (!membership.active) {
    return { data: [], next: null };
  }
  const condition = and(eq(sessions.userId, userId), not(isRevokedFor(actor.warehouseId)));
  return listSessions(db, actor, query, condition);
}
