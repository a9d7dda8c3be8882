import {
  createItem,
  createLocation,
  openCount,
  receiveGoods,
  stockShelf,
} from '../../support/scenarios.js';
import { attemptWrite, listField, setUpWarehouse } from '../support.js';

const RACK = { firstCode: 'A-01-1', lastCode: 'A-02-2', zone: 'storage' };

const warehouse = setUpWarehouse();

const attemptUpdate = (location, fields) =>
  attemptWrite(warehouse.supervisor, 'PATCH', `/locations/${location.id}`, fields);
const attemptRack = fields =>
  attemptWrite(warehouse.supervisor, 'POST', '/locations/rack', { ...RACK, ...fields });
const listCodes = query => listField(warehouse.supervisor, '/locations', 'code', query);

test('a new location defaults to its code as barcode, after the last of its zone', async () => {
  await createLocation(warehouse, { pickSeq: 35 });
  expect(await createLocation(warehouse, { code: 'B-01' })).toMatchObject({
    barcode: 'B-01',
    pickSeq: 45,
  });
});

describe('in a list longer than its sample', () => {
  beforeEach(() =>
    warehouse.supervisor.post('/locations/rack', {
      firstCode: 'R-001',
      lastCode: 'R-699',
      zone: 'storage',
    }),
  );

  test.each([
    ['early', { q: 'R-1' }, 'R-100'],
    ['early and empty', { q: 'R-1', stock: 'empty' }, 'R-100'],
    ['late', { q: 'R-6' }, 'R-600'],
  ])('%s matches are all listed, in order', async (_position, query, expectedFirstCode) => {
    const codes = await listCodes({ ...query, limit: 30 });
    expect([codes[0], new Set(codes).size]).toEqual([expectedFirstCode, 100]);
    expect(codes).toEqual(codes.toSorted());
  });
});

test('the list is filtered by zone', async () => {
  await createLocation(warehouse, { code: 'A-01' });
  await createLocation(warehouse, { code: 'DOCK', zone: 'staging' });
  expect(await listCodes({ zone: 'staging' })).toEqual(['DOCK']);
});

test('a pick sequence of 0 is kept', async () => {
  expect((await createLocation(warehouse, { pickSeq: 0 })).pickSeq).toBe(0);
});

test('a search finds a location by its barcode', async () => {
  await createLocation(warehouse, { code: 'A-01', barcode: '000731' });
  await createLocation(warehouse, { code: 'A-02', barcode: '731' });
  expect(await listCodes({ q: ']C0000731' })).toEqual(['A-01']);
});

describe('a rack', () => {
  test('makes its locations in walking order', async () => {
    await attemptRack({ pickSeq: 100 });
    const { data } = await warehouse.supervisor.get('/locations');
    expect(data.map(({ code, pickSeq }) => `${code} ${pickSeq}`)).toEqual([
      'A-01-1 100',
      'A-01-2 110',
      'A-02-1 120',
      'A-02-2 130',
    ]);
  });

  test('can have 2000 locations', async () => {
    const rack = await warehouse.supervisor.post('/locations/rack', {
      ...RACK,
      lastCode: 'J-40-5',
    });
    expect(rack.count).toBe(2000);
  });

  test('adds nothing if one of its codes is taken', async () => {
    await createLocation(warehouse, { code: 'A-02-1' });
    expect(await attemptRack()).toMatchObject({
      status: 409,
      message: 'A-02-1 already belongs to location A-02-1.',
    });
    expect(await listCodes()).toEqual(['A-02-1']);
  });

  test('is refused if its codes differ in form', async () => {
    expect(await attemptRack({ lastCode: 'A-02' })).toMatchObject({
      status: 422,
      fields: { lastCode: expect.stringContaining('same form') },
    });
  });
});

describe.each([
  ['deactivating a location', { active: false }],
  ["changing a location's zone", { zone: 'packing' }],
])('%s', (_, change) => {
  test('is accepted while nothing uses it', async () => {
    const { id } = await createLocation(warehouse);
    expect(await warehouse.supervisor.patch(`/locations/${id}`, change)).toMatchObject(change);
  });

  test('is refused while it holds stock', async () => {
    const shelf = await createLocation(warehouse);
    await stockShelf(warehouse, await createItem(warehouse, { name: 'Tray' }), shelf, 3);
    expect(await attemptUpdate(shelf, change)).toMatchObject({
      status: 422,
      message: expect.stringContaining('3 × Tray'),
    });
  });

  test('is refused while a put-away is directed to it', async () => {
    const shelf = await createLocation(warehouse);
    await receiveGoods(warehouse, [[await createItem(warehouse), 1]], { ref: 'PO-9' });
    expect((await attemptUpdate(shelf, change)).message).toContain('put-away task PO-9');
  });

  test('is refused while it is being counted', async () => {
    const shelf = await createLocation(warehouse);
    const count = await openCount(warehouse, { locations: [shelf] });
    expect((await attemptUpdate(shelf, change)).message).toContain(`count ${count.ref}`);
  });
});
