import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { SettingsError } from '../settings.js';
import { closeDatabase, openDatabase } from './connection.js';
import { unwrapQueryError } from './errors.js';
import { withSessionLock } from './locks.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

async function assertReachable(db) {
  try {
    await db.execute(sql`select 1`);
  } catch (error) {
    const { message, code } = unwrapQueryError(error);
    throw new SettingsError(`DATABASE_URL: cannot connect to PostgreSQL (${message || code})`);
  }
}

/** Opens the database and applies pending migrations. A lock serialises concurrent callers. */
export async function openMigratedDatabase(databaseUrl, options) {
  const db = openDatabase(databaseUrl, options);
  try {
    await assertReachable(db);
    await withSessionLock(db, 'migrations', connection =>
      migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY }),
    );
    return db;
  } catch (error) {
    await closeDatabase(db);
    throw error;
  }
}
