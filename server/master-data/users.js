// A "user" in the API is a person's membership of the actor's warehouse.
import { ACTIVE_TASK_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { findOrCreateUser } from '../auth/accounts.js';
import { revokeUserSessions } from '../auth/revocation.js';
import { memberships, tasks, users } from '../db/schema/index.js';
import { matchSearch } from '../db/search.js';
import { createConflictError, createNotFoundError, createRuleError } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { matchFilter } from '../http/records.js';
import { publishChange } from '../live/publish.js';
import { reopenTasksOfUser } from '../tasks/assignment.js';
import { auditChange } from './records.js';

const SORT_KEYS = [
  [sql`lower(${memberships.displayName})`, 'asc'],
  [users.id, 'asc'],
];

function selectUsers(db, actor, condition, extraFields) {
  const isOpenTask = and(
    eq(tasks.assigneeId, users.id),
    eq(tasks.warehouseId, actor.warehouseId),
    inArray(tasks.status, ACTIVE_TASK_STATUSES),
  );
  return db
    .select({
      id: users.id,
      email: users.email,
      displayName: memberships.displayName,
      role: memberships.role,
      active: memberships.active,
      openTaskCount: db.$count(tasks, isOpenTask),
      ...extraFields,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.warehouseId, actor.warehouseId), condition));
}

function isActiveSupervisor(user) {
  return user.active && user.role === 'supervisor';
}

async function assertOtherSupervisorExists(db, actor, user) {
  const isOtherSupervisor = and(
    ne(users.id, user.id),
    eq(memberships.role, 'supervisor'),
    memberships.active,
  );
  const [otherSupervisor] = await selectUsers(db, actor, isOtherSupervisor).limit(1);
  if (!otherSupervisor) {
    throw createRuleError(
      `${user.displayName} is the only active supervisor. Make someone else a supervisor first.`,
    );
  }
}

/** The address signs a person in to all of their warehouses, so no single one may change it. */
function assertEmailUnchanged(before, after) {
  if (after.email !== before.email) {
    const message = 'An e-mail address cannot be changed. Add the new one and deactivate this one.';
    throw createRuleError(message, { fields: { email: message } });
  }
}

function publishAccessChange(db, actor, userId) {
  return publishChange(db, { warehouseId: actor.warehouseId, topic: 'access', userIds: [userId] });
}

export function listUsers(db, actor, query) {
  const filter = and(
    matchFilter(memberships.active, query.active),
    matchFilter(memberships.role, query.role),
    matchSearch(query.q, [memberships.displayName, users.email]),
  );
  return fetchPage(query, SORT_KEYS, page =>
    selectUsers(db, actor, and(filter, page.condition), { cursor: page.cursor }),
  );
}

export async function getUser(db, actor, id) {
  const [user] = await selectUsers(db, actor, eq(users.id, id));
  if (!user) {
    throw createNotFoundError('person');
  }
  return user;
}

export async function createUser(db, actor, { email, displayName, role, active }) {
  const userId = await findOrCreateUser(db, email);
  const { rowCount } = await db
    .insert(memberships)
    .values({ warehouseId: actor.warehouseId, userId, displayName, role, active })
    .onConflictDoNothing();
  const user = await getUser(db, actor, userId);
  if (rowCount === 0) {
    const message = user.active
      ? `${user.displayName} already has this address.`
      : `${user.displayName} has this address and is inactive. Reactivate them instead.`;
    throw createConflictError(message, { fields: { email: message } });
  }
  await recordAudit(db, actor, {
    action: 'user.created',
    subjectId: userId,
    summary: `Added ${displayName} (${email}) as ${role}`,
  });
  await publishAccessChange(db, actor, userId);
  return user;
}

/** Needs the exclusive warehouse lock. */
export async function updateUser(db, actor, id, changes) {
  const before = await getUser(db, actor, id);
  const after = { ...before, ...changes };
  assertEmailUnchanged(before, after);
  if (isActiveSupervisor(before) && !isActiveSupervisor(after)) {
    await assertOtherSupervisorExists(db, actor, before);
  }
  await db
    .update(memberships)
    .set({ displayName: after.displayName, role: after.role, active: after.active })
    .where(and(eq(memberships.warehouseId, actor.warehouseId), eq(memberships.userId, id)));
  if (!after.active || after.role !== 'operator') {
    await reopenTasksOfUser(db, actor, id);
  }
  if (before.active && !after.active) {
    await revokeUserSessions(db, actor, id);
  }
  await auditChange(db, actor, { subject: 'user', title: before.displayName, before, after });
  await publishAccessChange(db, actor, id);
  return getUser(db, actor, id);
}
