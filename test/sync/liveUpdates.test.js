import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { WebSocket } from 'ws';
import { runTransaction } from '../../server/db/transaction.js';
import { publishChange } from '../../server/live/publish.js';
import { startTestServer } from '../support/server.js';
import { createTestWarehouse } from '../support/warehouse.js';
import { waitUntil } from '../support/waitUntil.js';

let server;
let warehouse;

beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => (warehouse = await createTestWarehouse(server)));
afterAll(() => server.stop());

async function openSocket(firstMessage, { url } = server) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const topics = [];
  const closeCode = once(socket, 'close').then(([code]) => code);
  socket.on('message', message => topics.push(JSON.parse(message).topic));
  await once(socket, 'open');
  socket.send(firstMessage);
  return { topics, closeCode };
}

async function subscribe({ token, warehouseId }, target) {
  const subscription = await openSocket(JSON.stringify({ token, warehouseId }), target);
  await waitUntil(() => subscription.topics.shift() === 'ready');
  return subscription;
}

function publish(change, db = server.db) {
  return publishChange(db, { warehouseId: warehouse.id, ...change });
}

/** Returns the topics that each of `people` receives while `act` runs. */
async function collectTopics(people, act) {
  const subscriptions = await Promise.all(people.map(person => subscribe(person)));
  await act();
  // Notifications arrive in order, so this one marks the end.
  await publish({ topic: 'access', userIds: people.map(({ id }) => id) });
  await waitUntil(() => subscriptions.every(({ topics }) => topics.at(-1) === 'access'));
  return subscriptions.map(({ topics }) => topics.slice(0, -1));
}

test('sends a change for named users to those users only', async () => {
  const people = [warehouse.operator, await warehouse.addUser('operator')];
  const act = () => publish({ topic: 'work', userIds: [warehouse.operator.id] });
  expect(await collectTopics(people, act)).toEqual([['work'], []]);
});

test('sends board changes to supervisors only', async () => {
  const people = [warehouse.supervisor, warehouse.operator];
  expect(await collectTopics(people, () => publish({ topic: 'board' }))).toEqual([['board'], []]);
});

test('sends nothing to another warehouse', async () => {
  const people = [warehouse.operator, (await createTestWarehouse(server)).operator];
  expect(await collectTopics(people, () => publish({ topic: 'codes' }))).toEqual([['codes'], []]);
});

test('sends nothing for a transaction that rolls back', async () => {
  const publishAndFail = async tx => {
    await publish({ topic: 'work' }, tx);
    throw new Error('Rolled back');
  };
  const act = () => expect(runTransaction(server.db, publishAndFail)).rejects.toThrow();
  expect(await collectTopics([warehouse.operator], act)).toEqual([[]]);
});

test('merges a burst of board changes and still sends the last one', async () => {
  const { topics } = await subscribe(warehouse.supervisor);
  await Promise.all(Array.from({ length: 20 }, () => publish({ topic: 'board' })));
  await waitUntil(() => topics.length >= 2);
  expect(topics.length).toBeLessThan(20);
});

test('delivers a change made through another server', async () => {
  const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
  try {
    const { topics } = await subscribe(warehouse.operator, otherServer);
    const item = { sku: 'MUG', barcode: 'MUG', name: 'Mug', unit: 'each' };
    await warehouse.supervisor.post('/items', item);
    await waitUntil(() => topics.length > 0);
    expect(topics).toContain('codes');
  } finally {
    await otherServer.stop();
  }
});

test('tells sockets to catch up after its database connection was cut', async () => {
  const { topics } = await subscribe(warehouse.operator);
  await server.db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'shelfhand-live'`);
  await waitUntil(() => topics.length === 1);
  await publish({ topic: 'work' });
  await waitUntil(() => topics.length === 2);
  expect(topics).toEqual(['ready', 'work']);
});

test('closes the socket of a session that has ended', async () => {
  const { closeCode } = await subscribe(warehouse.operator);
  await warehouse.operator.post('/auth/sign-out');
  expect(await closeCode).toBe(4401);
});

test("refuses a warehouse that is not the caller's", async () => {
  const { id: warehouseId } = await createTestWarehouse(server);
  const { token } = warehouse.operator;
  const { closeCode } = await openSocket(JSON.stringify({ token, warehouseId }));
  expect(await closeCode).toBe(4401);
});

test('refuses a first message that is not credentials', async () => {
  const { closeCode } = await openSocket('hello');
  expect(await closeCode).toBe(4400);
});
