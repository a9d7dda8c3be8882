import { and, eq } from 'drizzle-orm';
import { recordAudit } from '../audit/record.js';
import { memberships, users, warehouses } from '../db/schema/index.js';
import { runTransaction } from '../db/transaction.js';

export async function findUserId(db, email) {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  return user?.id;
}

/** Returns the id of the user with the normalised `email`, creating the user if there is none. */
export async function findOrCreateUser(db, email) {
  await db.insert(users).values({ email }).onConflictDoNothing();
  return findUserId(db, email);
}

/**
 * Returns `{user, warehouses}`, or null without an active membership.
 * The user's name and role are those in `warehouseId`, by default the first warehouse.
 */
export async function getAccount(db, userId, warehouseId) {
  const rows = await db
    .select({
      email: users.email,
      displayName: memberships.displayName,
      warehouse: {
        id: warehouses.id,
        name: warehouses.name,
        timezone: warehouses.timezone,
        role: memberships.role,
      },
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(warehouses, eq(warehouses.id, memberships.warehouseId))
    .where(and(eq(memberships.userId, userId), memberships.active))
    .orderBy(memberships.createdAt, memberships.warehouseId);
  if (rows.length === 0) {
    return null;
  }
  const { email, displayName, warehouse } =
    rows.find(row => row.warehouse.id === warehouseId) ?? rows[0];
  return {
    user: { id: userId, email, displayName, role: warehouse.role },
    warehouses: rows.map(row => row.warehouse),
  };
}

/** Turns the local part "ana.silva" into "Ana Silva". */
function deriveDisplayName(email) {
  const words = email.split('@')[0].match(/[a-z0-9']+/g) ?? [email];
  return words.map(word => word[0].toUpperCase() + word.slice(1)).join(' ');
}

/** Creates a warehouse and its first supervisor. Returns `{warehouseId, userId}`. */
export function createWarehouse(db, { name, timezone, supervisorEmail, supervisorName }) {
  return runTransaction(db, async tx => {
    const [{ warehouseId }] = await tx
      .insert(warehouses)
      .values({ name, timezone })
      .returning({ warehouseId: warehouses.id });
    const userId = await findOrCreateUser(tx, supervisorEmail);
    const displayName = supervisorName ?? deriveDisplayName(supervisorEmail);
    await tx.insert(memberships).values({ warehouseId, userId, displayName, role: 'supervisor' });

    const administrator = { warehouseId, userId: null, displayName: 'Server administrator' };
    await recordAudit(tx, administrator, {
      action: 'warehouse.created',
      subjectId: warehouseId,
      summary: `Created ${name}, with ${supervisorEmail} as its first supervisor`,
    });
    return { warehouseId, userId };
  });
}
