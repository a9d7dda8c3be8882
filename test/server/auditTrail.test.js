import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import * as scenarios from '../support/scenarios.js';
import { startTestServer } from '../support/server.js';
import { createTestWarehouse } from '../support/warehouse.js';

let server;
let warehouse;
let supervisor;
let item;
let location;

beforeAll(async () => {
  server = await startTestServer();
  warehouse = await createTestWarehouse(server);
  supervisor = warehouse.supervisor;
  item = await scenarios.createItem(warehouse);
  location = await scenarios.createLocation(warehouse);
  await scenarios.stockShelf(warehouse, item, location, 9);
});
afterAll(() => server.stop());

async function getLatestEvent() {
  return (await supervisor.get('/audit-events?limit=1')).data[0];
}

async function signIn() {
  const { email } = supervisor;
  await supervisor.post('/auth/start', { email });
  await supervisor.post('/auth/verify', { email, code: await server.mailbox.waitForCode(email) });
}

async function changeRole() {
  const { id } = await warehouse.addUser('operator');
  await supervisor.patch(`/users/${id}`, { role: 'supervisor' });
}

async function approveCount() {
  const count = await scenarios.openCount(warehouse, { items: [item] });
  await scenarios.submitCount(warehouse.operator, count, [[location, item, 7]]);
  await supervisor.post(`/counts/${count.id}/approve`);
}

function importItems() {
  return supervisor.request('POST', `/imports/items?uuid=${randomUUID()}`, 'SKU,Name\nA-1,Teapot');
}

test.each([
  ['session.started', 'access', signIn],
  ['user.updated', 'people', changeRole],
  ['item.updated', 'master_data', () => supervisor.patch(`/items/${item.id}`, { name: 'Mug' })],
  ['sales_order.released', 'orders', () => scenarios.releasePick(warehouse, [[item, 1]])],
  ['count.approved', 'stock', approveCount],
  ['import.completed', 'transfer', importItems],
  ['export.requested', 'transfer', () => supervisor.get('/exports/stock')],
])('%s is recorded under %s, with who did it', async (action, category, performAction) => {
  await performAction();

  expect(await getLatestEvent()).toMatchObject({
    action,
    category,
    userId: supervisor.id,
    actorName: supervisor.displayName,
  });
});

test('a refused change is not recorded', async () => {
  const latestEvent = await getLatestEvent();

  await expect(supervisor.patch(`/items/${item.id}`, { active: false })).rejects.toThrow(/stock/);

  expect(await getLatestEvent()).toEqual(latestEvent);
});

test.each([
  "update audit_events set summary = ''",
  'delete from audit_events',
  'truncate audit_events',
])('PostgreSQL refuses "%s"', async statement => {
  await expect(server.db.execute(sql.raw(statement))).rejects.toMatchObject({
    cause: { message: expect.stringContaining('append-only') },
  });
});
