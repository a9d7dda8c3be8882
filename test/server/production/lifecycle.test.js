import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { closeDatabase, openDatabase } from '../../../server/db/connection.js';
import { runTransaction } from '../../../server/db/transaction.js';
import { createApiClient } from '../../support/client.js';
import { createTestDatabase } from '../../support/database.js';
import { startMailbox } from '../../support/mailbox.js';
import {
  BASE_ENVIRONMENT,
  runEntryPoint,
  startServerProcess,
} from '../../support/serverProcess.js';

const POLL_INTERVAL_MS = 20;

let database;
let db;
let mailbox;
let env;
let servers;

beforeAll(async () => {
  database = await createTestDatabase({ isEmpty: true });
  db = openDatabase(database.url);
  mailbox = await startMailbox();
  env = { ...BASE_ENVIRONMENT, DATABASE_URL: database.url, SMTP_URL: mailbox.url };
  servers = await Promise.all([startServerProcess(env), startServerProcess(env)]);
});
afterAll(async () => {
  await Promise.all([...servers.map(server => server.stop()), mailbox.stop(), closeDatabase(db)]);
  await database.drop();
});

function runCreateWarehouse(timezone, email) {
  const args = ['--name', 'North Depot', '--timezone', timezone, '--supervisor', email];
  return runEntryPoint('admin.js', ['create-warehouse', ...args], { DATABASE_URL: database.url });
}

async function waitForBlockedQuery() {
  const blockedQueries = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await db.execute(blockedQueries)).rowCount === 0) {
    await delay(POLL_INTERVAL_MS);
  }
}

test('two servers that start together on an empty database both become healthy', async () => {
  const answers = await Promise.all(servers.map(({ url }) => createApiClient(url).get('/health')));

  expect(answers).toMatchObject([{ status: 'ok' }, { status: 'ok' }]);
});

test("the admin command's supervisor can sign in, and is the only user", async () => {
  const email = 'ana.silva@example.com';
  const client = createApiClient(servers[0].url);
  await runCreateWarehouse('Europe/Lisbon', email.toUpperCase());
  await client.post('/auth/start', { email });

  const answer = await client.post('/auth/verify', {
    email,
    code: await mailbox.waitForCode(email),
  });

  expect(answer).toMatchObject({
    user: { displayName: 'Ana Silva', role: 'supervisor' },
    warehouses: [{ name: 'North Depot', timezone: 'Europe/Lisbon' }],
  });
  expect((await db.execute(sql`select email from users`)).rows).toEqual([{ email }]);
});

test('the admin command names an invalid option', async () => {
  const { exitCode, stderr } = await runCreateWarehouse('Mars/Olympus', 'ana@example.com');

  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^--timezone: /)]);
});

test('a database that does not exist stops the start with one line', async () => {
  const url = new URL(database.url);
  url.pathname += '_missing';

  const { exitCode, stderr } = await runEntryPoint('main.js', [], {
    ...env,
    DATABASE_URL: url.href,
  });

  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^DATABASE_URL: .+\n$/)]);
});

test('a port in use stops the start with one line', async () => {
  const PORT = new URL(servers[0].url).port;

  const { exitCode, stderr } = await runEntryPoint('main.js', [], { ...env, PORT });

  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^HOST and PORT: .+\n$/)]);
});

test('SIGTERM lets a request in flight finish, then exits with 0', async () => {
  const server = await startServerProcess(env);
  let response;
  let exitCode;

  await runTransaction(db, async tx => {
    await tx.execute(sql`lock table sign_in_codes`);
    response = createApiClient(server.url).request('POST', '/auth/start', {
      email: 'a@example.com',
    });
    await waitForBlockedQuery();
    exitCode = server.stop('SIGTERM');
    await server.waitForLog('server stopping');
  });

  expect([(await response).status, await exitCode]).toEqual([200, 0]);
});
