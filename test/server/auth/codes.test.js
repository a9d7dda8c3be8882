import { eq, sql } from 'drizzle-orm';
import { signInCodes } from '../../../server/db/schema/index.js';
import { createApiClient } from '../../support/client.js';
import { startTestServer } from '../../support/server.js';
import { createTestWarehouse, createUniqueEmail } from '../../support/warehouse.js';

let server;
let visitor;
let warehouse;
let email;

beforeAll(async () => {
  server = await startTestServer();
  visitor = createApiClient(server.url);
});
afterAll(() => server.stop());
beforeEach(async () => {
  warehouse = await createTestWarehouse(server);
  email = warehouse.operator.email;
});

const startSignIn = address => visitor.request('POST', '/auth/start', { email: address });
const verifyCode = (code, address = email) =>
  visitor.request('POST', '/auth/verify', { email: address, code });
const getWrongCode = code => (code === '000000' ? '000001' : '000000');
const repeatConcurrently = (count, send) => Promise.all(Array.from({ length: count }, send));

async function requestCode(address = email) {
  await startSignIn(address);
  return server.mailbox.waitForCode(address);
}

async function readStoredCode() {
  const [row] = await server.db.select().from(signInCodes).where(eq(signInCodes.email, email));
  return row;
}

test('a mailed code is exchanged for a token, the user and their warehouses', async () => {
  const { body } = await verifyCode(await requestCode());

  expect(body).toEqual({
    token: expect.stringMatching(/^[\w-]{43}$/),
    expiresAt: expect.any(String),
    user: { id: warehouse.operator.id, email, displayName: 'Omar Haddad', role: 'operator' },
    warehouses: [
      { id: warehouse.id, name: warehouse.name, timezone: warehouse.timezone, role: 'operator' },
    ],
  });
});

test('letter case and stray spaces do not matter', async () => {
  await startSignIn(`  ${email.toUpperCase()} `);
  const code = await server.mailbox.waitForCode(email);

  const { status } = await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}`, `${email}\n`);

  expect(status).toBe(200);
});

test('only a salted hash of the code is stored', async () => {
  const code = await requestCode();
  const first = await readStoredCode();
  await requestCode();

  expect(Object.values(first)).not.toContain(code);
  expect(first.codeHash).toMatch(/^[0-9a-f]{64}$/);
  expect((await readStoredCode()).salt).not.toBe(first.salt);
});

test('a code is valid for 10 minutes', async () => {
  await requestCode();

  const { expiresAt } = await readStoredCode();

  expect((expiresAt - Date.now()) / 60_000).toBeCloseTo(10, 0);
});

test('an expired code is refused', async () => {
  const code = await requestCode();
  await server.db.update(signInCodes).set({ expiresAt: sql`now() - interval '1 second'` });

  expect((await verifyCode(code)).body.error.code).toBe('code_expired');
});

test('a code works once, also when requests race', async () => {
  const code = await requestCode();

  const responses = await repeatConcurrently(4, () => verifyCode(code));

  expect(responses.map(response => response.status).sort()).toEqual([200, 401, 401, 401]);
});

test('the fifth attempt can still succeed', async () => {
  const code = await requestCode();
  await repeatConcurrently(4, () => verifyCode(getWrongCode(code)));

  expect((await verifyCode(code)).status).toBe(200);
});

test('racing guesses get five attempts in total, after which the right code fails', async () => {
  const code = await requestCode();

  await repeatConcurrently(20, () => verifyCode(getWrongCode(code)));

  expect((await readStoredCode()).attemptCount).toBe(5);
  expect((await verifyCode(code)).status).toBe(401);
});

test('five wrong codes are recorded in the audit trail', async () => {
  const code = await requestCode();
  await repeatConcurrently(5, () => verifyCode(getWrongCode(code)));

  const { data } = await warehouse.supervisor.get('/audit-events?category=access');

  expect(data).toMatchObject([{ action: 'session.refused', userId: warehouse.operator.id }]);
});

test('a code is valid only for the address that it was sent to', async () => {
  const code = await requestCode();

  expect((await verifyCode(code, warehouse.supervisor.email)).status).toBe(401);
});

test('/auth/start answers alike for a member and a stranger', async () => {
  const member = await startSignIn(email);
  const stranger = await startSignIn(createUniqueEmail('stranger'));

  expect([stranger.status, stranger.body]).toEqual([200, member.body]);
});

test('a verified address without a membership is told to ask a supervisor', async () => {
  const address = createUniqueEmail('stranger');

  const { status, body } = await verifyCode(await requestCode(address), address);

  expect([status, body.error.message]).toEqual([403, 'No warehouse access; ask your supervisor.']);
});

test.each(['a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com', 'a@b'])(
  'the invalid address %j is refused',
  async address => {
    const { status, body } = await startSignIn(address);

    expect([status, Object.keys(body.error.fields)]).toEqual([422, ['email']]);
  },
);

test('a mail server that is down gives a clear message and uses up no quota', async () => {
  const env = { LOG_LEVEL: 'silent' };
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl, env });
  await secondServer.mailbox.stop();
  const client = createApiClient(secondServer.url);

  const [failure] = await repeatConcurrently(5, () =>
    client.request('POST', '/auth/start', { email }),
  );
  await secondServer.stop();

  expect(failure.status).toBe(503);
  expect(failure.body.error.message).toMatch(/^The e-mail could not be sent/);
  expect((await startSignIn(email)).status).toBe(200);
});
