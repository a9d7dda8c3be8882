import { decodeBarcodes, renderPdfPages } from '../../support/pdf.js';
import {
  createItem,
  createLocation,
  createSalesOrder,
  finishTask,
  packOrder,
  pickOrder,
  releasePick,
  scanAllLines,
  startTask,
  stockShelf,
} from '../../support/scenarios.js';
import { startTestServer } from '../../support/server.js';
import { completeHandover } from '../../support/shipping.js';
import { createTestWarehouse } from '../../support/warehouse.js';

let server;
let warehouse;
let otherWarehouse;
let item;

beforeAll(async () => {
  server = await startTestServer();
  warehouse = await createTestWarehouse(server, { timezone: 'Asia/Tokyo' });
  otherWarehouse = await createTestWarehouse(server);
  item = await createItem(warehouse, {
    sku: 'MUG',
    name: 'Stoneware mug',
    barcode: '4006381333931',
  });
  const location = await createLocation(warehouse, { code: 'B-01', barcode: 'L0001', pickSeq: 1 });
  await createLocation(warehouse, { code: 'A-01', pickSeq: 2 });
  await stockShelf(warehouse, item, location, 100);
});
afterAll(() => server.stop());

/** Prints on thermal paper and returns `{code, text}` for each label. */
async function printLabels(person, kind, body) {
  const pages = await renderPdfPages(
    await person.post(`/labels/${kind}`, { paper: 'thermal', ...body }),
  );
  return Promise.all(
    pages.map(async ({ text, image }) => ({ text, code: (await decodeBarcodes(image))[0].text })),
  );
}

async function printCodes(...args) {
  return (await printLabels(...args)).map(label => label.code);
}

test('an item label has its name, SKU and barcode', async () => {
  expect(await printLabels(warehouse.supervisor, 'items', { ids: [item.id] })).toEqual([
    { code: '4006381333931', text: expect.stringContaining('Stoneware mug MUG') },
  ]);
});

test('all active locations print in pick sequence if none is named', async () => {
  expect(await printCodes(warehouse.supervisor, 'locations')).toEqual(['L0001', 'A-01', 'DOCK-1']);
});

test('reusable totes are numbered, with the copies of each together', async () => {
  const body = { firstNumber: 9, count: 2, copies: 2 };
  expect(await printCodes(warehouse.operator, 'reusable-totes', body)).toEqual([
    'TOTE-009',
    'TOTE-009',
    'TOTE-010',
    'TOTE-010',
  ]);
});

test('more than 5000 labels are refused', async () => {
  const body = { count: 2501, copies: 2 };
  await expect(printCodes(warehouse.supervisor, 'reusable-totes', body)).rejects.toThrow(
    'at most 5000 labels',
  );
});

test('a picker prints the tote label of their order', async () => {
  const task = await releasePick(warehouse, [[item, 1]]);
  expect(await printLabels(warehouse.operator, 'order-tote', { taskId: task.id })).toEqual([
    { code: task.details.toteCode, text: expect.stringContaining(`${task.ref} Harbour Cafe`) },
  ]);
});

test('parcel labels printed before packing are the ones that the shipment gets', async () => {
  const { operator } = warehouse;
  const task = await startTask(operator, await pickOrder(warehouse, [[item, 1]]));
  const codes = await printCodes(operator, 'parcels', { taskId: task.id, parcelCount: 2 });
  await scanAllLines(operator, task);
  const { details } = await finishTask(operator, task, {
    parcels: [{ weightKg: 1 }, { weightKg: 2 }],
  });
  expect(codes).toEqual(details.parcels.map(parcel => parcel.label));
});

test('the labels of a packed order show each position and weight', async () => {
  const task = await packOrder(warehouse, [[item, 1]], {
    parcels: [{ weightKg: 1.5 }, { weightKg: 2 }],
  });
  expect(
    await printLabels(warehouse.supervisor, 'parcels', { salesOrderId: task.sourceId }),
  ).toMatchObject([
    { text: expect.stringMatching(/1 of 2.*1\.5 kg/) },
    { text: expect.stringMatching(/2 of 2.*2 kg/) },
  ]);
});

test('an order has no labels before it is released', async () => {
  const { id: salesOrderId } = await createSalesOrder(warehouse, [[item, 1]]);
  await expect(printCodes(warehouse.supervisor, 'order-tote', { salesOrderId })).rejects.toThrow(
    'when it is released',
  );
});

test('a cancelled order has no labels', async () => {
  const { sourceId: salesOrderId } = await releasePick(warehouse, [[item, 1]]);
  await warehouse.supervisor.post(`/sales-orders/${salesOrderId}/cancel`);
  await expect(printCodes(warehouse.supervisor, 'parcels', { salesOrderId })).rejects.toThrow(
    'is cancelled',
  );
});

test("an operator cannot print for a colleague's task, nor master data", async () => {
  const task = await releasePick(warehouse, [[item, 1]]);
  const colleague = await warehouse.addUser('operator');
  for (const [kind, body] of [
    ['order-tote', { taskId: task.id }],
    ['parcels', { salesOrderId: task.sourceId }],
    ['items', { ids: [item.id] }],
  ]) {
    await expect(printCodes(colleague, kind, body)).rejects.toMatchObject({ status: 403 });
  }
});

test("a supervisor cannot print another warehouse's labels", async () => {
  const task = await releasePick(warehouse, [[item, 1]]);
  for (const [kind, body] of [
    ['items', { ids: [item.id] }],
    ['parcels', { taskId: task.id }],
    ['order-tote', { salesOrderId: task.sourceId }],
  ]) {
    await expect(printCodes(otherWarehouse.supervisor, kind, body)).rejects.toMatchObject({
      status: 422,
    });
  }
});

describe('a manifest', () => {
  let task;
  let path;

  beforeAll(async () => {
    task = await packOrder(warehouse, [[item, 1]]);
    path = `/handovers/${await completeHandover(warehouse, task, 'Νίκος')}/manifest`;
  });

  test('names the courier, the people and each parcel', async () => {
    const [{ text }] = await renderPdfPages(await warehouse.operator.get(path));
    expect(text).toMatch(/Northgate DC.*Swift Parcels.*Νίκος.*Omar Haddad/);
    expect(text).toContain(`${task.details.parcels[0].label} ${task.ref} Harbour Cafe 2.4 kg`);
  });

  test("gives its time in the warehouse's zone", async () => {
    const [{ text }] = await renderPdfPages(await warehouse.supervisor.get(path));
    expect(text).toMatch(/Recorded \d+ \w+ \d{4}, \d\d:\d\d GMT\+9/);
  });

  test('is refused to another operator', async () => {
    const colleague = await warehouse.addUser('operator');
    await expect(colleague.get(path)).rejects.toMatchObject({ status: 403 });
  });

  test('is not found from another warehouse', async () => {
    await expect(otherWarehouse.supervisor.get(path)).rejects.toMatchObject({ status: 404 });
  });
});
