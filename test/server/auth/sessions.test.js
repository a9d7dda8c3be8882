import { once } from 'node:events';
import { eq, sql } from 'drizzle-orm';
import { WebSocket } from 'ws';
import { deleteExpiredRows } from '../../../server/auth/cleanup.js';
import {
  passkeyChallenges,
  rateLimits,
  sessions,
  signInCodes,
} from '../../../server/db/schema/index.js';
import { createApiClient } from '../../support/client.js';
import { startTestServer } from '../../support/server.js';
import { createTestSession, createTestWarehouse } from '../../support/warehouse.js';

const ONE_SECOND_AGO = sql`now() - interval '1 second'`;
const SOCKET_UNAUTHORIZED = 4401;

let server;
let operator;
let supervisor;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ operator, supervisor } = await createTestWarehouse(server));
});

async function getStatus(client, path = '/auth/session') {
  return (await client.request('GET', path)).status;
}

function addSession({ id, warehouseId }) {
  return createTestSession(server, { userId: id, warehouseId, deviceName: 'Second phone' });
}

async function openSocket({ token, warehouseId }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token, warehouseId }));
  await once(socket, 'message');
  return socket;
}

/** Returns a client that uses the operator's existing token in a second warehouse. */
async function joinSecondWarehouse(role) {
  const warehouse = await createTestWarehouse(server);
  await warehouse.addUser(role, { email: operator.email });
  return createApiClient(server.url, { token: operator.token, warehouseId: warehouse.id });
}

test('the token is not stored', async () => {
  const rows = await server.db.select().from(sessions).where(eq(sessions.userId, operator.id));

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(operator.token);
});

test('a session lasts 12 hours by default', async () => {
  const { email } = operator;
  await operator.post('/auth/start', { email });
  const code = await server.mailbox.waitForCode(email);

  const { expiresAt } = await operator.post('/auth/verify', { email, code });

  expect((Date.parse(expiresAt) - Date.now()) / 3_600_000).toBeCloseTo(12, 1);
});

test('an expired session is refused', async () => {
  await server.db.update(sessions).set({ expiresAt: ONE_SECOND_AGO });

  expect(await getStatus(operator)).toBe(401);
});

test.each([
  ['signing out', () => operator.post('/auth/sign-out')],
  ['revocation', () => supervisor.post(`/users/${operator.id}/sessions/revoke`)],
  ['deactivation', () => supervisor.patch(`/users/${operator.id}`, { active: false })],
])('%s refuses the next request and closes the open WebSocket', async (_name, endAccess) => {
  const closed = once(await openSocket(operator), 'close');

  await endAccess();

  expect(await getStatus(operator)).toBe(401);
  expect((await closed)[0]).toBe(SOCKET_UNAUTHORIZED);
});

test('reactivation does not revive an earlier session', async () => {
  await supervisor.patch(`/users/${operator.id}`, { active: false });
  await supervisor.patch(`/users/${operator.id}`, { active: true });

  expect(await getStatus(operator)).toBe(401);
});

test('a role change applies to the next request', async () => {
  await supervisor.patch(`/users/${operator.id}`, { role: 'supervisor' });
  expect(await getStatus(operator, '/audit-events')).toBe(200);

  await supervisor.patch(`/users/${operator.id}`, { role: 'operator' });
  expect(await getStatus(operator, '/audit-events')).toBe(403);
});

test('X-Warehouse-Id selects the role, and defaults to the first warehouse', async () => {
  const inSecondWarehouse = await joinSecondWarehouse('supervisor');
  const withoutHeader = createApiClient(server.url, { token: operator.token });

  expect(await getStatus(inSecondWarehouse, '/audit-events')).toBe(200);
  expect(await getStatus(withoutHeader, '/audit-events')).toBe(403);
});

test('a person lists their own sessions, with the current one marked', async () => {
  await addSession(operator);

  expect((await operator.get('/auth/sessions')).data).toMatchObject([
    { deviceName: 'Second phone', isCurrent: false },
    { id: operator.actor.sessionId, isCurrent: true },
  ]);
});

test.each([
  ['its owner ends it', id => operator.post(`/auth/sessions/${id}/end`)],
  ['its owner ends all others', () => operator.post('/auth/sessions/end-others')],
  ['a supervisor revokes it', id => supervisor.post(`/users/${operator.id}/sessions/${id}/revoke`)],
])("only a lost phone's session ends when %s", async (_name, endSession) => {
  const lostPhone = await addSession(operator);

  await endSession(lostPhone.actor.sessionId);

  expect([await getStatus(lostPhone), await getStatus(operator)]).toEqual([401, 200]);
});

test("a supervisor's revocation leaves the person's other warehouse alone", async () => {
  const inSecondWarehouse = await joinSecondWarehouse('operator');

  await supervisor.post(`/users/${operator.id}/sessions/revoke`);

  expect([await getStatus(operator), await getStatus(inSecondWarehouse)]).toEqual([401, 200]);
});

test('a session revoked in one warehouse cannot regain it by adding a passkey', async () => {
  const inSecondWarehouse = await joinSecondWarehouse('operator');
  await supervisor.post(`/users/${operator.id}/sessions/revoke`);

  const { body } = await inSecondWarehouse.request('POST', '/auth/passkeys/registration-options');

  expect(body.error.code).toBe('code_required');
});

describe('cleanup', () => {
  const tables = [sessions, signInCodes, passkeyChallenges, rateLimits];
  const countRows = () => Promise.all(tables.map(table => server.db.$count(table)));

  beforeEach(async () => {
    await operator.post('/auth/start', { email: operator.email });
    await operator.post('/auth/passkeys/authentication-options');
  });

  test('keeps rows that have not expired', async () => {
    await deleteExpiredRows(server.db);

    expect(await countRows()).not.toContain(0);
  });

  test('deletes expired sessions, codes, challenges and rate limit counters', async () => {
    for (const table of [sessions, signInCodes, passkeyChallenges]) {
      await server.db.update(table).set({ expiresAt: ONE_SECOND_AGO });
    }
    await server.db.update(rateLimits).set({ expire: Date.now() - 1000 });

    await deleteExpiredRows(server.db);

    expect(await countRows()).toEqual([0, 0, 0, 0]);
  });
});
