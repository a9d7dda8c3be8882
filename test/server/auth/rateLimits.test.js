import { eq, like } from 'drizzle-orm';
import { rateLimits } from '../../../server/db/schema/index.js';
import { createApiClient } from '../../support/client.js';
import { startTestServer } from '../../support/server.js';
import { createTestWarehouse, createUniqueEmail } from '../../support/warehouse.js';

let server;
let proxiedServer;
let warehouse;

beforeAll(async () => {
  server = await startTestServer();
  proxiedServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    env: { TRUSTED_PROXIES: '127.0.0.1', REQUESTS_PER_MINUTE: 200 },
  });
  warehouse = await createTestWarehouse(server);
});
afterAll(async () => {
  await proxiedServer.stop();
  await server.stop();
});
beforeEach(() => server.db.delete(rateLimits).execute());

function startSignIn(target, email, headers) {
  return createApiClient(target.url).request('POST', '/auth/start', { email }, headers);
}

async function signIn(email) {
  await startSignIn(server, email);
  const code = await server.mailbox.waitForCode(email);
  return createApiClient(server.url).request('POST', '/auth/verify', { email, code });
}

/** Calls `send` `count` times, `concurrency` at once, and returns the distinct statuses. */
async function collectStatuses(count, send, concurrency = 1) {
  const statuses = new Set();
  for (let sentCount = 0; sentCount < count; sentCount += concurrency) {
    const responses = await Promise.all(Array.from({ length: concurrency }, () => send()));
    responses.forEach(response => statuses.add(response.status));
  }
  return [...statuses];
}

function createSender(target, person) {
  return () => createApiClient(target.url, person).request('GET', '/auth/passkeys');
}

async function expireQuarterHourLimit(email) {
  await server.db.delete(rateLimits).where(eq(rateLimits.key, `codes-by-email:${email}`));
}

async function listLimitedIpAddresses() {
  const rows = await server.db
    .select()
    .from(rateLimits)
    .where(like(rateLimits.key, 'codes-by-ip%'));
  return rows.map(row => row.key.split(':')[1]);
}

test('an address gets five codes in a row, counted across servers', async () => {
  const email = createUniqueEmail('flooded');
  expect(await collectStatuses(5, () => startSignIn(server, email))).toEqual([200]);

  const { status, headers, body } = await startSignIn(proxiedServer, email);

  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(800);
  expect(body.error.message).toMatch(/for this address\. Try again in 15 minutes\.$/);
});

test("one IP address cannot use up an e-mail address's codes for the day", async () => {
  const email = createUniqueEmail('targeted');
  const startRemotely = () =>
    startSignIn(proxiedServer, email, { 'X-Forwarded-For': '203.0.113.7' });
  for (let quarterHour = 0; quarterHour < 3; quarterHour += 1) {
    await collectStatuses(5, startRemotely, 5);
    await expireQuarterHourLimit(email);
  }

  expect((await startRemotely()).status).toBe(429);
  expect((await startSignIn(server, email)).status).toBe(200);
});

test('refused requests do not count towards the daily limit', async () => {
  const email = createUniqueEmail('repeated');
  await collectStatuses(20, () => startSignIn(server, email));
  await expireQuarterHourLimit(email);

  expect((await startSignIn(server, email)).status).toBe(200);
});

test('a successful sign-in resets the limit for its address', async () => {
  expect(await collectStatuses(7, () => signIn(warehouse.operator.email))).toEqual([200]);
});

test('200 operators behind one IP address sign in at the start of a shift', async () => {
  const signInNewOperator = async () => signIn((await warehouse.addUser('operator')).email);

  expect(await collectStatuses(200, signInNewOperator, 25)).toEqual([200]);
});

test('an IP address that has requested 1,000 codes is refused', async () => {
  await startSignIn(server, createUniqueEmail('first'));
  await server.db
    .update(rateLimits)
    .set({ points: 1000 })
    .where(eq(rateLimits.key, 'codes-by-ip:127.0.0.1'));

  expect((await startSignIn(server, createUniqueEmail('next'))).status).toBe(429);
});

test('X-Forwarded-For is ignored by default', async () => {
  await startSignIn(server, createUniqueEmail('direct'), { 'X-Forwarded-For': '203.0.113.7' });

  expect(await listLimitedIpAddresses()).toEqual(['127.0.0.1']);
});

test('behind a trusted proxy, only the address that the proxy appended counts', async () => {
  const headers = { 'X-Forwarded-For': '198.51.100.1, 203.0.113.7' };
  await startSignIn(proxiedServer, createUniqueEmail('proxied'), headers);

  expect(await listLimitedIpAddresses()).toEqual(['203.0.113.7']);
});

test('one person can send a burst of 2,000 requests by default', async () => {
  const send = createSender(server, await warehouse.addUser('operator'));

  expect(await collectStatuses(2000, send, 20)).toEqual([200]);
});

test('REQUESTS_PER_MINUTE limits one person and not their colleague', async () => {
  const send = createSender(proxiedServer, await warehouse.addUser('operator'));
  expect(await collectStatuses(200, send, 20)).toEqual([200]);

  expect((await send()).status).toBe(429);
  expect((await createSender(proxiedServer, warehouse.operator)()).status).toBe(200);
});

test("a person's requests to different servers add up", async () => {
  const operator = await warehouse.addUser('operator');
  await collectStatuses(100, createSender(server, operator), 20);
  await collectStatuses(100, createSender(proxiedServer, operator), 20);

  expect((await createSender(proxiedServer, operator)()).status).toBe(429);
});
