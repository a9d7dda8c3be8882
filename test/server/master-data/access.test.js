import { createItem, createLocation, stockShelf } from '../../support/scenarios.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { attemptWrite, setUpWarehouse } from '../support.js';

const warehouse = setUpWarehouse();

test.each(['/items', '/locations', '/users', '/stock', '/stock/reservations', '/movements'])(
  'an operator cannot read %s',
  async path => {
    expect((await warehouse.operator.request('GET', path)).status).toBe(403);
  },
);

test.each([
  ['/items', createItem],
  ['/locations', createLocation],
  ['/couriers', ({ supervisor }) => supervisor.post('/couriers', { name: 'Kestrel' })],
  ['/users', ({ operator }) => operator],
])(
  "a record in another warehouse's %s can be neither read nor changed",
  async (path, createRecord) => {
    const { id } = await createRecord(await createTestWarehouse(warehouse.server));
    const read = await warehouse.supervisor.request('GET', `${path}/${id}`);
    const write = await attemptWrite(warehouse.supervisor, 'PATCH', `${path}/${id}`, {
      active: false,
    });
    expect([read.status, write.status]).toEqual([404, 404]);
  },
);

test.each(['/stock', '/movements'])("%s holds nothing of another warehouse's item", async path => {
  const item = await createItem(warehouse);
  await stockShelf(warehouse, item, await createLocation(warehouse), 1);
  const { supervisor } = await createTestWarehouse(warehouse.server);
  expect((await supervisor.get(`${path}?itemId=${item.id}`)).data).toEqual([]);
});

test.each([
  ['/items', { sku: 'OLD', name: 'Old mug' }],
  ['/locations', { code: 'OLD', zone: 'storage' }],
  ['/couriers', { name: 'Old Post' }],
  ['/users', { email: 'former@example.com', displayName: 'Former', role: 'operator' }],
])('POST %s can add a record as inactive', async (path, fields) => {
  const record = await warehouse.supervisor.post(path, { ...fields, active: false });
  expect(record.active).toBe(false);
});
