import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const connectionsByClient = new WeakMap();

/** Sends the queries of one tick in one system call, where node-postgres makes one for each. */
class CoalescingSocket extends Socket {
  #isFlushScheduled = false;

  write(...args) {
    if (!this.#isFlushScheduled) {
      this.#isFlushScheduled = true;
      this.cork();
      process.nextTick(() => {
        this.#isFlushScheduled = false;
        this.uncork();
      });
    }
    return super.write(...args);
  }
}

function wrapClient(client) {
  return drizzle({ client, casing: 'snake_case' });
}

/** Falls back to the operating system's user, as psql does. node-postgres reads only $USER. */
function ensureDefaultUser(databaseUrl) {
  if (!new pg.Client(databaseUrl).user) {
    pg.defaults.user = userInfo().username;
  }
}

/** Returns a Drizzle instance on a new pool, which replaces lost connections on demand. */
export function openDatabase(databaseUrl, { poolSize = 10, logger } = {}) {
  ensureDefaultUser(databaseUrl);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'shelfhand',
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
    stream: () => new CoalescingSocket(),
  });
  pool.on('error', error => logger?.warn({ err: error }, 'idle database connection lost'));
  // A checked-out client rejects its queries and also emits 'error', which is fatal if unhandled.
  pool.on('connect', client => client.on('error', () => {}));
  return wrapClient(pool);
}

export function closeDatabase(db) {
  return db.$client.end();
}

/** Runs `work` with a Drizzle instance that is bound to one pooled client. */
export async function withConnection(db, work) {
  const client = await db.$client.connect();
  try {
    if (!connectionsByClient.has(client)) {
      connectionsByClient.set(client, wrapClient(client));
    }
    return await work(connectionsByClient.get(client));
  } finally {
    client.release();
  }
}
