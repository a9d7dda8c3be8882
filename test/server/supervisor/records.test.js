import { salesOrders } from '../../../server/db/schema/index.js';
import { openCount, packOrder, releasePick } from '../../support/scenarios.js';
import {
  countBowls,
  pickBowlsShort,
  receiveMugsShort,
  shipMugs,
  stockWarehouse,
} from '../../support/supervisorScenarios.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { listField, setUpWarehouse } from '../support.js';

const warehouse = setUpWarehouse({ populate: stockWarehouse });

describe('counts', () => {
  test('a submitted count shows system, counted and variance', async () => {
    const { id } = await countBowls(warehouse, 7);

    expect(await warehouse.supervisor.get(`/counts/${id}`)).toMatchObject({
      status: 'review',
      assigneeName: 'Omar Haddad',
      lines: [
        { name: 'Cereal bowl', locationCode: 'A-01-1', systemQty: 9, countedQty: 7, variance: -2 },
      ],
    });
  });

  test('a recount lists the earlier round apart from the current one', async () => {
    const { id } = await countBowls(warehouse, 7);

    expect(await warehouse.supervisor.post(`/counts/${id}/recount`)).toMatchObject({
      lines: [{ systemQty: 9, countedQty: null, variance: null }],
      earlierRounds: [{ round: 1, assigneeName: 'Omar Haddad', lines: [{ countedQty: 7 }] }],
    });
  });

  test('a count names only the picks in its scope', async () => {
    await releasePick(warehouse, [[warehouse.bowl, 1]], { ref: 'SO-BOWL' });
    await releasePick(warehouse, [[warehouse.mug, 1]], { ref: 'SO-MUG' });

    const count = await openCount(warehouse, { locations: [warehouse.bowlShelf] });

    expect(count.heldPicks).toMatchObject([{ ref: 'SO-BOWL', assigneeName: 'Omar Haddad' }]);
  });

  test('the list separates active from closed counts', async () => {
    const { supervisor, mug } = warehouse;
    const closedCount = await countBowls(warehouse, 9);
    await supervisor.post(`/counts/${closedCount.id}/approve`);
    const activeCount = await openCount(warehouse, { items: [mug] });

    expect(await listField(supervisor, '/counts?status=active', 'id')).toEqual([activeCount.id]);
    expect(await listField(supervisor, '/counts?status=closed', 'id')).toEqual([closedCount.id]);
  });
});

describe('discrepancies', () => {
  beforeEach(async () => {
    await receiveMugsShort(warehouse);
    const [shortId] = await listField(warehouse.supervisor, '/discrepancies', 'id');
    await warehouse.supervisor.post(`/discrepancies/${shortId}/resolve`, { note: 'Credited' });
    await pickBowlsShort(warehouse);
  });

  test.each([
    ['', ['short_pick', 'short']],
    ['?resolved=false', ['short_pick']],
    ['?resolved=true', ['short']],
    ['?type=short', ['short']],
    ['?q=bowl', ['short_pick']],
    ['?q=PO-2207', ['short']],
  ])('GET /discrepancies%s returns %j', async (query, expectedTypes) => {
    expect(await listField(warehouse.supervisor, `/discrepancies${query}`, 'type')).toEqual(
      expectedTypes,
    );
  });

  test('a short pick comes with its item, location and remedies', async () => {
    const [id] = await listField(warehouse.supervisor, '/discrepancies?type=short_pick', 'id');

    expect(await warehouse.supervisor.get(`/discrepancies/${id}`)).toMatchObject({
      ref: 'SO-1042',
      itemId: warehouse.bowl.id,
      qty: 3,
      reason: 'Shelf empty',
      locationCode: 'A-01-1',
      remedies: ['count', 'pick-rest'],
    });
  });

  test('the summary counts what waits for a decision', async () => {
    await countBowls(warehouse, 7);

    expect(await warehouse.supervisor.get('/discrepancies/summary')).toEqual({
      openCount: 1,
      reviewCount: 1,
    });
  });
});

describe('shipments and handovers', () => {
  let shippedTask;

  beforeEach(async () => {
    shippedTask = await shipMugs(warehouse, { ref: 'SO-1' });
    await shipMugs(warehouse, { ref: 'SO-2', courierName: 'City Cargo' });
    await packOrder(warehouse, [[warehouse.mug, 1]], { ref: 'SO-3' });
  });

  test('a shipped order carries its parcels and its handover', async () => {
    const { shipment } = await warehouse.supervisor.get(`/sales-orders/${shippedTask.sourceId}`);

    expect(shipment).toMatchObject({
      status: 'handed_over',
      courierName: 'Swift Parcels',
      receiverName: 'Dana Cole',
      handedOverAt: expect.any(String),
      parcels: [{ weightKg: 2.4 }, { weightKg: 1.2 }],
    });
  });

  test('shipments are filtered by status', async () => {
    expect(await listField(warehouse.supervisor, '/shipments?status=packed', 'orderRef')).toEqual([
      'SO-3',
    ]);
  });

  test('text that a thousand orders share still finds its handovers', async () => {
    const orders = Array.from({ length: 1000 }, (_, index) => ({
      warehouseId: warehouse.id,
      ref: `BULK-${index}`,
      customerName: 'Harbour Cafe',
    }));
    await warehouse.server.db.insert(salesOrders).values(orders);

    expect(await listField(warehouse.supervisor, '/handovers?q=harbour', 'courierName')).toEqual([
      'City Cargo',
      'Swift Parcels',
    ]);
  });

  test('a scanned parcel label finds its handover', async () => {
    const scan = encodeURIComponent(`]C0${shippedTask.details.parcels[1].label}`);

    expect(await listField(warehouse.supervisor, `/handovers?q=${scan}`, 'courierName')).toEqual([
      'Swift Parcels',
    ]);
  });

  test.each([
    ['so-2', ['City Cargo']],
    ['dana', ['City Cargo', 'Swift Parcels']],
    ['so-3', []],
  ])('a search of handovers for %p finds %j', async (text, expectedCouriers) => {
    expect(await listField(warehouse.supervisor, `/handovers?q=${text}`, 'courierName')).toEqual(
      expectedCouriers,
    );
  });
});

test('another warehouse can neither list nor read any record', async () => {
  const { supervisor: outsider } = await createTestWarehouse(warehouse.server);
  await shipMugs(warehouse);
  await pickBowlsShort(warehouse);
  const { taskId } = await countBowls(warehouse, 7);

  for (const path of [
    '/tasks',
    '/purchase-orders',
    '/sales-orders',
    '/counts',
    '/discrepancies',
    '/handovers',
  ]) {
    const { data } = await warehouse.supervisor.get(path);
    expect(await listField(outsider, path, 'id')).toEqual([]);
    await expect(outsider.get(`${path}/${data[0].id}`)).rejects.toMatchObject({ status: 404 });
  }
  expect(await listField(outsider, '/shipments', 'id')).toEqual([]);
  await expect(outsider.get(`/tasks/${taskId}/scans`)).rejects.toMatchObject({ status: 404 });
});
