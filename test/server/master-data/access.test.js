import { createItem, createLocation, stockShelf } from '../../support/scenarios.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { attemptWrite, setUpWarehouses } from './setup.js';

let warehouse;
setUpWarehouses(created => (warehouse = created));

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
