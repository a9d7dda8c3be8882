import { hash, randomBytes } from 'node:crypto';
import { idSchema } from '@shelfhand/domain/schemas/fields.js';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { memberships, sessions, users, warehouses } from '../db/schema/index.js';
import { definePreparedStatement } from '../db/statements.js';

const TOKEN_BYTES = 32;

function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** The condition that a session has been revoked for `warehouseId`, a value or a column. */
export function isRevokedFor(warehouseId) {
  return sql`(${warehouseId} = any(${sessions.revokedWarehouseIds}))`;
}

/** Selects a session with its best membership: the requested one, else the oldest usable one. */
const selectSession = definePreparedStatement('find_session', db =>
  db
    .select({
      sessionId: sessions.id,
      expiresAt: sessions.expiresAt,
      userId: sessions.userId,
      email: users.email,
      displayName: memberships.displayName,
      role: memberships.role,
      warehouseId: memberships.warehouseId,
      timezone: warehouses.timezone,
      isRevoked: isRevokedFor(memberships.warehouseId),
      isLastSeenStale: sql`${sessions.lastSeenAt} < now() - interval '5 minutes'`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(memberships, and(eq(memberships.userId, sessions.userId), memberships.active))
    .innerJoin(warehouses, eq(warehouses.id, memberships.warehouseId))
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)),
    )
    .orderBy(
      desc(eq(memberships.warehouseId, sql.placeholder('warehouseId'))),
      isRevokedFor(memberships.warehouseId),
      memberships.createdAt,
      memberships.warehouseId,
    ),
);

/**
 * Resolves `token` to an actor in `preferredWarehouseId` if the user is a member there, else in
 * their first warehouse. Returns null for a session that is unknown, expired or revoked.
 * Nothing is cached, so sign-out, deactivation and role changes apply to the next request.
 */
export async function findSessionActor(db, token, preferredWarehouseId) {
  const [row] = await selectSession(db, {
    tokenHash: hashToken(token),
    warehouseId: (preferredWarehouseId && idSchema.safeParse(preferredWarehouseId).data) || null,
  });
  if (!row) {
    return null;
  }
  const { isRevoked, isLastSeenStale, ...actor } = row;
  if (isRevoked) {
    return null;
  }
  if (isLastSeenStale) {
    await db
      .update(sessions)
      .set({ lastSeenAt: sql`now()` })
      .where(eq(sessions.id, actor.sessionId));
  }
  return actor;
}

export function isInWarehouse(actor, warehouseId) {
  return !warehouseId || actor.warehouseId === warehouseId.toLowerCase();
}

/** Like findSessionActor, but also null if `warehouseId` is given and is not one of the user's. */
export async function findActor(db, token, warehouseId) {
  const actor = await findSessionActor(db, token, warehouseId);
  return actor && isInWarehouse(actor, warehouseId) ? actor : null;
}

/** Starts a session. The returned token is not stored, only its hash. */
export async function createSession(db, { userId, method, deviceName, durationHours }) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const [session] = await db
    .insert(sessions)
    .values({
      userId,
      method,
      deviceName,
      tokenHash: hashToken(token),
      expiresAt: sql`now() + make_interval(hours => ${durationHours})`,
    })
    .returning({ id: sessions.id, expiresAt: sessions.expiresAt });
  return { ...session, token };
}
