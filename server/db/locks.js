import { sql } from 'drizzle-orm';
import { withConnection } from './connection.js';

const LOCK_FUNCTIONS = {
  shared: sql`pg_advisory_xact_lock_shared`,
  exclusive: sql`pg_advisory_xact_lock`,
};

function buildLockKey(name) {
  return sql`hashtextextended(${name}::text, 0)`;
}

/** The SQL expression that takes the lock. `warehouseId` may be a placeholder. */
export function buildWarehouseLock(warehouseId, mode) {
  return sql`${LOCK_FUNCTIONS[mode]}(${buildLockKey(warehouseId)})`;
}

/** Holds the warehouse's advisory lock, 'shared' or 'exclusive', until `tx` ends. */
export async function lockWarehouse(tx, warehouseId, mode) {
  await tx.execute(sql`select ${buildWarehouseLock(warehouseId, mode)}`);
}

/** Holds an exclusive advisory lock on `name` until `tx` ends. */
export async function lockName(tx, name) {
  await tx.execute(sql`select pg_advisory_xact_lock(${buildLockKey(name)})`);
}

/** Holds an exclusive advisory lock on `name` while `work(connection)` runs its own transactions. */
export function withSessionLock(db, name, work) {
  return withConnection(db, async connection => {
    await connection.execute(sql`select pg_advisory_lock(${buildLockKey(name)})`);
    try {
      return await work(connection);
    } finally {
      await connection.execute(sql`select pg_advisory_unlock(${buildLockKey(name)})`);
    }
  });
}
