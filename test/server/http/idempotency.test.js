import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { lockName } from '../../../server/db/locks.js';
import { couriers } from '../../../server/db/schema/index.js';
import { runTransaction } from '../../../server/db/transaction.js';
import { createConflictError } from '../../../server/http/errors.js';
import { startTestServer } from '../../support/server.js';
import { createTestWarehouse } from '../../support/warehouse.js';

let server;
let warehouse;
let uuid;
let errorAfterInsert;

const insertRoute = {
  method: 'post',
  path: '/inserts',
  access: 'member',
  body: z.object({ name: z.string() }),
  async handle({ db, actor, body }) {
    const values = { warehouseId: actor.warehouseId, name: `${body.name} ${randomUUID()}` };
    const [courier] = await db.insert(couriers).values(values).returning();
    if (errorAfterInsert) {
      throw errorAfterInsert;
    }
    return courier;
  },
};

beforeAll(async () => {
  server = await startTestServer({ extraRoutes: [insertRoute], env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  warehouse = await createTestWarehouse(server);
  uuid = randomUUID();
  errorAfterInsert = null;
});

const sendInsert = (body = { uuid, name: 'A' }, person = warehouse.supervisor) =>
  person.request('POST', '/inserts', body);
const countInserts = () => server.db.$count(couriers, eq(couriers.warehouseId, warehouse.id));

test('a write without a uuid is refused', async () => {
  const { status, body } = await sendInsert({ name: 'A' });

  expect([status, Object.keys(body.error.fields)]).toEqual([422, ['uuid']]);
});

test('a repeat gets the first answer, whatever the order of its keys', async () => {
  const first = await sendInsert({ uuid, name: 'A' });
  const repeat = await sendInsert({ name: 'A', uuid });

  expect([repeat.status, repeat.body]).toEqual([200, first.body]);
  expect(await countInserts()).toBe(1);
});

test('concurrent repeats write once', async () => {
  const responses = await Promise.all(Array.from({ length: 25 }, () => sendInsert()));

  expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  expect(await countInserts()).toBe(1);
});

test('the same uuid with another body is a 422', async () => {
  await sendInsert({ uuid, name: 'A' });

  expect((await sendInsert({ uuid, name: 'B' })).status).toBe(422);
});

test("a repeated uuid never returns somebody else's answer", async () => {
  const first = await sendInsert({ uuid, name: 'A' }, warehouse.supervisor);
  const second = await sendInsert({ uuid, name: 'A' }, warehouse.operator);

  expect(second.status).toBe(200);
  expect(second.body.id).not.toBe(first.body.id);
});

test("a repeated uuid never returns another warehouse's answer", async () => {
  const secondWarehouse = await createTestWarehouse(server);
  const samePerson = await secondWarehouse.addUser('operator', warehouse.supervisor);
  await sendInsert();

  expect((await sendInsert({ uuid, name: 'A' }, samePerson)).status).toBe(422);
});

test('a refusal is rolled back and replayed', async () => {
  errorAfterInsert = createConflictError('Not now.');
  await sendInsert();
  errorAfterInsert = null;

  expect((await sendInsert()).status).toBe(409);
  expect(await countInserts()).toBe(0);
});

test('an unexpected failure is rolled back and can be retried', async () => {
  errorAfterInsert = new Error('unexpected');
  expect((await sendInsert()).status).toBe(500);
  errorAfterInsert = null;

  expect((await sendInsert()).status).toBe(200);
  expect(await countInserts()).toBe(1);
});

test('runTransaction retries the victim of a deadlock', async () => {
  let attemptCount = 0;
  let releaseBarrier;
  const barrier = new Promise(resolve => (releaseBarrier = resolve));
  const lockInOrder = (first, second) =>
    runTransaction(server.db, async tx => {
      await lockName(tx, first);
      attemptCount += 1;
      if (attemptCount === 2) {
        releaseBarrier();
      }
      await barrier;
      await lockName(tx, second);
    });

  await Promise.all([lockInOrder('a', 'b'), lockInOrder('b', 'a')]);

  expect(attemptCount).toBe(3);
});
