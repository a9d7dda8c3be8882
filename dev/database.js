import { existsSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { closeDatabase, openDatabase } from '../server/db/connection.js';
import { getSqlState, unwrapQueryError } from '../server/db/errors.js';
import { SettingsError } from '../server/settings.js';

const MISSING_DATABASE_SQL_STATE = '3D000';

/** Prefers the local server's Unix socket, where it usually asks for no password. */
export function getDefaultDatabaseUrl() {
  const port = process.env.PGPORT ?? 5432;
  const hasSocket = directory => existsSync(`${directory}/.s.PGSQL.${port}`);
  const host = process.env.PGHOST ?? ['/var/run/postgresql', '/tmp'].find(hasSocket) ?? 'localhost';
  return `postgresql://${encodeURIComponent(host)}:${port}/shelfhand_dev`;
}

async function runStatement(databaseUrl, statement) {
  const db = openDatabase(databaseUrl, { poolSize: 1 });
  try {
    await db.execute(statement);
  } finally {
    await closeDatabase(db);
  }
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, sql`select 1`);
  } catch (error) {
    if (getSqlState(error) !== MISSING_DATABASE_SQL_STATE) {
      throw error;
    }
    const [, server, name, options] = databaseUrl.match(/^(\w+:\/\/[^/?]*)\/?([^?]*)(.*)$/);
    await runStatement(
      `${server}/postgres${options}`,
      sql`create database ${sql.identifier(decodeURIComponent(name))}`,
    );
  }
}

/** Creates the database unless it exists. Any failure becomes a one-line SettingsError. */
export async function ensureDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = unwrapQueryError(error);
    const cause = getSqlState(error) ? 'PostgreSQL refused' : 'No PostgreSQL server is reachable';
    throw new SettingsError(
      `${cause} (${message || code}): set DATABASE_URL to postgresql://user:password@host/shelfhand_dev`,
    );
  }
}
