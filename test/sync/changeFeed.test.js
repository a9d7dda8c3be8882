import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../server/db/transaction.js';
import { codes } from '../../server/db/schema/index.js';
import { startTestServer } from '../support/server.js';
import { createTestWarehouse } from '../support/warehouse.js';

let server;
let warehouse;

beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => (warehouse = await createTestWarehouse(server)));
afterAll(() => server.stop());

function createItem(sku, { supervisor } = warehouse) {
  return supervisor.post('/items', { sku, barcode: sku, name: `Item ${sku}`, unit: 'each' });
}

function fetchChanges(query = {}) {
  return warehouse.operator.get(`/codes/changes?${new URLSearchParams(query)}`);
}

function listKeys({ changes }) {
  return changes.map(({ key }) => key);
}

test("lists only the caller's warehouse", async () => {
  await createItem('OWN');
  await createItem('FOREIGN', await createTestWarehouse(server));
  expect(listKeys(await fetchChanges())).toEqual(['OWN']);
});

test('returns only what changed since the cursor', async () => {
  await createItem('OLD');
  const { cursor } = await fetchChanges();
  await createItem('NEW');
  expect(listKeys(await fetchChanges({ cursor }))).toEqual(['NEW']);
});

test('reports a removed code with a null entry', async () => {
  const item = await createItem('MUG');
  const { cursor } = await fetchChanges();
  await warehouse.supervisor.patch(`/items/${item.id}`, { sku: 'CUP', barcode: 'CUP' });
  expect((await fetchChanges({ cursor })).changes).toContainEqual({ key: 'MUG', entry: null });
});

test('pages through the codes', async () => {
  for (const sku of ['A', 'B', 'C']) {
    await createItem(sku);
  }
  const first = await fetchChanges({ limit: 2 });
  const second = await fetchChanges({ limit: 2, cursor: first.cursor });
  expect([first, second].map(listKeys)).toEqual([['A', 'B'], ['C']]);
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
});

test('neither waits for nor misses a transaction that commits after a later one', async () => {
  const earlyPage = await runTransaction(server.db, async tx => {
    const row = { warehouseId: warehouse.id, key: 'SLOW', ownerId: randomUUID(), entry: {} };
    await tx.insert(codes).values(row);
    await createItem('FAST');
    return fetchChanges();
  });
  expect(listKeys(earlyPage)).toEqual(['FAST']);
  expect(listKeys(await fetchChanges({ cursor: earlyPage.cursor }))).toEqual(['SLOW']);
});

test('starts again when the cursor is ahead of a restored database', async () => {
  await createItem('MUG');
  const position = { since: '900000000000:900000000000:' };
  const cursor = Buffer.from(JSON.stringify(position)).toString('base64url');
  expect(await fetchChanges({ cursor })).toMatchObject({
    isReset: true,
    changes: [{ key: 'MUG' }],
  });
});

test('refuses a cursor that it did not issue', async () => {
  const { status } = await warehouse.operator.request('GET', '/codes/changes?cursor=nonsense');
  expect(status).toBe(400);
});
