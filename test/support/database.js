import { hash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { closeDatabase, openDatabase } from '../../server/db/connection.js';
import { withSessionLock } from '../../server/db/locks.js';
import { MIGRATIONS_DIRECTORY, openMigratedDatabase } from '../../server/db/migrate.js';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const TEMPLATE_NAME = /^shelfhand_template_[0-9a-f]{16}(_draft)?$/;
const TEST_DATABASE_NAME = /^shelfhand_test_(?<createdAt>\d{13})_[0-9a-f]{8}$/;
const ORPHAN_AGE_MS = 6 * 60 * 60_000;

/** DATABASE_URL, or else the local server, through its Unix socket if it has one, as psql does. */
function getMaintenanceUrl() {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const { PGHOST, PGPORT = 5432, PGUSER = userInfo().username } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find(path => existsSync(`${path}/.s.PGSQL.${PGPORT}`));
  const host = encodeURIComponent(PGHOST ?? socketDirectory ?? 'localhost');
  return `postgresql://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}/postgres`;
}

function buildDatabaseUrl(name) {
  const url = new URL(getMaintenanceUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function withMaintenanceDatabase(work) {
  const db = openDatabase(getMaintenanceUrl(), { poolSize: 1 });
  try {
    return await work(db);
  } finally {
    await closeDatabase(db);
  }
}

/** WITH (FORCE) fails for a non-superuser while autovacuum is running in the database. */
async function dropDatabase(db, name) {
  await db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = ${name} and usename = current_user`);
  await db.execute(sql`drop database if exists ${sql.identifier(name)}`);
}

/** Whether `name` is an outdated template, or a test database that a killed run left behind. */
function isObsolete(name, templateName) {
  const createdAt = name.match(TEST_DATABASE_NAME)?.groups.createdAt;
  if (createdAt) {
    return Date.now() - Number(createdAt) > ORPHAN_AGE_MS;
  }
  return TEMPLATE_NAME.test(name) && name !== templateName;
}

/** Returns the name of a database with the current migrations applied, creating it once. */
async function ensureTemplate(db) {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const digest = hash('sha256', JSON.stringify(migrations)).slice(0, 16);
  const templateName = `shelfhand_template_${digest}`;
  const { rows } = await db.execute(
    sql`select datname from pg_database where pg_get_userbyid(datdba) = current_user`,
  );
  const names = rows.map(row => row.datname);
  for (const name of names.filter(candidate => isObsolete(candidate, templateName))) {
    await dropDatabase(db, name);
  }
  if (!names.includes(templateName)) {
    // The rename comes last, so that an interrupted run leaves no half-migrated template.
    const draftName = `${templateName}_draft`;
    await db.execute(sql`create database ${sql.identifier(draftName)}`);
    await closeDatabase(await openMigratedDatabase(buildDatabaseUrl(draftName)));
    await db.execute(
      sql`alter database ${sql.identifier(draftName)} rename to ${sql.identifier(templateName)}`,
    );
  }
  return templateName;
}

/** Creates a database, migrated unless `isEmpty`, and returns `{url, drop}`. */
export async function createTestDatabase({ isEmpty = false } = {}) {
  const name = `shelfhand_test_${Date.now()}_${randomBytes(4).toString('hex')}`;
  await withMaintenanceDatabase(db =>
    withSessionLock(db, 'shelfhand-test-template', async connection => {
      const templateName = isEmpty ? 'template1' : await ensureTemplate(connection);
      await connection.execute(
        sql`create database ${sql.identifier(name)} template ${sql.identifier(templateName)}`,
      );
    }),
  );
  return {
    url: buildDatabaseUrl(name),
    drop: () => withMaintenanceDatabase(db => dropDatabase(db, name)),
  };
}
