import { attemptWrite, listField, setUpWarehouse } from '../support.js';

const warehouse = setUpWarehouse();

const createCourier = name => warehouse.supervisor.post('/couriers', { name });

test('couriers are listed by name, whatever the letter case', async () => {
  await Promise.all(['Townline', 'eParcel', 'Kestrel'].map(createCourier));
  expect(await listField(warehouse.supervisor, '/couriers', 'name', { limit: 2 })).toEqual([
    'eParcel',
    'Kestrel',
    'Townline',
  ]);
});

test('a name cannot be used twice', async () => {
  await createCourier('Kestrel');
  expect(
    await attemptWrite(warehouse.supervisor, 'POST', '/couriers', { name: 'KESTREL' }),
  ).toMatchObject({
    status: 409,
    fields: { name: 'Kestrel is already a courier.' },
  });
});

test('a deactivated courier is no longer offered to operators', async () => {
  const [kept, retired] = await Promise.all(['Kestrel', 'Townline'].map(createCourier));
  await warehouse.supervisor.patch(`/couriers/${retired.id}`, { active: false });
  expect((await warehouse.operator.get('/work')).couriers).toEqual([
    { id: kept.id, name: 'Kestrel' },
  ]);
});
