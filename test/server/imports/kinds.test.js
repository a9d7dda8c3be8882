import { importCatalogue, importFile, requestImport } from '../../support/imports.js';
import { openCount, pickOrder } from '../../support/scenarios.js';
import { setUpWarehouse } from '../support.js';

const warehouse = setUpWarehouse();
let supervisor;

beforeEach(async () => {
  ({ supervisor } = warehouse);
  await importCatalogue(supervisor);
});

const listRows = async path => (await supervisor.get(path)).data;

async function listFaults(kind, lines) {
  const { body } = await requestImport(supervisor, kind, lines);
  return body.error.faults.map(({ cell, message }) => `${cell}: ${message}`);
}

describe('importing items', () => {
  test('defaults the barcode to the SKU and the unit to each', async () => {
    await importFile(supervisor, 'items', ['SKU,Name', '0042,Bowl']);
    expect(await listRows('/items?q=Bowl')).toMatchObject([
      { sku: '0042', barcode: '0042', unit: 'each', active: true },
    ]);
  });

  test('registers every barcode for scanning', async () => {
    const expected = [{ sku: 'MUG', barcodes: [{ code: 'MUG-CASE', packQty: 12 }] }];
    expect(await listRows('/items?q=04006381333931')).toMatchObject(expected);
    expect(await listRows('/items?q=mug-case')).toMatchObject(expected);
  });

  test('updates a known SKU and keeps what the file leaves empty', async () => {
    const answer = await importFile(supervisor, 'items', ['sku,name,barcode', 'mug,Blue mug,']);
    expect(answer).toMatchObject({ updatedCount: 1, preview: [{ replaced: ['Stoneware mug'] }] });
    expect(await listRows('/items?q=Blue')).toMatchObject([
      { sku: 'MUG', barcode: '4006381333931', barcodes: [{ code: 'MUG-CASE' }] },
    ]);
  });

  test.each([
    ['a missing name', ['CUP,,'], 'B2: Enter the name of the item.'],
    ['a repeated SKU', ['CUP,Cup', 'cup,Cup'], 'A3: cup is also on row 2.'],
    [
      'two forms of one GTIN',
      ['A,A,036000291452', 'B,B,0036000291452'],
      'C3: 0036000291452 is also on row 2.',
    ],
    [
      "another item's barcode",
      ['CUP,Cup,4006381333931'],
      'C2: 4006381333931 already belongs to item Stoneware mug (MUG).',
    ],
    [
      "another item's barcode as a SKU",
      ['MUG-CASE,Case'],
      'A2: MUG-CASE already belongs to item Stoneware mug (MUG).',
    ],
    ["a location's code", ['A-01,Cup'], 'A2: A-01 already belongs to location A-01.'],
    [
      'a tote code as a SKU',
      ['TOTE-1,Cup'],
      'A2: TOTE- followed by a number is kept for reusable totes.',
    ],
    [
      'a tote code as a barcode',
      ['CUP,Cup,TOTE-A'],
      'C2: Codes that start with TOTE- are kept for reusable totes.',
    ],
    [
      'a pack barcode without a size',
      ['CUP,Cup,,CASE'],
      'D2: A pack barcode needs a pack size beside it.',
    ],
    ['a fractional pack size', ['CUP,Cup,,CASE,2.5'], 'E2: Enter a whole number.'],
  ])('reports %s', async (_name, rows, expected) => {
    expect(await listFaults('items', ['sku,name,barcode,packBarcode,packQty', ...rows])).toEqual([
      expected,
    ]);
  });

  test('accepts a SKU such as TOTE-BAG', async () => {
    await importFile(supervisor, 'items', ['sku,name,barcode', 'TOTE-BAG,Tote bag,TOTE-BAG']);
    expect(await listRows('/items?q=tote')).toMatchObject([{ sku: 'TOTE-BAG' }]);
  });

  test('refuses to deactivate an item that has stock', async () => {
    await importFile(supervisor, 'stock', ['sku,location,qty', 'MUG,A-01,5']);
    expect(await listFaults('items', ['sku,name,active', 'MUG,Mug,no'])).toEqual([
      expect.stringContaining('C2: MUG cannot be deactivated.'),
    ]);
  });

  test('deactivates an unused item', async () => {
    await importFile(supervisor, 'items', ['sku,name,active', 'MUG,Mug,FALSE']);
    expect(await listRows('/items?active=false')).toMatchObject([{ sku: 'MUG' }]);
  });
});

describe('importing locations', () => {
  test('continues the pick sequence in the order of the file', async () => {
    await importFile(supervisor, 'locations', ['Bin,Zone', 'B-02,Storage', 'B-01,STORAGE']);
    expect(await listRows('/locations?q=B-0')).toMatchObject([
      { code: 'B-01', pickSeq: 40 },
      { code: 'B-02', pickSeq: 30 },
    ]);
  });

  test('takes the barcode and pick sequence from the file', async () => {
    await importFile(supervisor, 'locations', ['code,barcode,zone,pickSeq', 'A-01,L001,storage,7']);
    expect(await listRows('/locations?q=L001')).toMatchObject([{ code: 'A-01', pickSeq: 7 }]);
  });

  test('reports an unknown zone', async () => {
    expect(await listFaults('locations', ['code,zone', 'B-01,cold'])).toEqual([
      'B2: Choose staging, storage, packing or dispatch.',
    ]);
  });

  test('refuses to change the zone of a location that has stock', async () => {
    await importFile(supervisor, 'stock', ['sku,location,qty', 'MUG,A-01,5']);
    expect(await listFaults('locations', ['code,zone', 'A-01,packing'])).toEqual([
      expect.stringContaining('B2: The zone of A-01 cannot change.'),
    ]);
  });
});

describe('importing opening stock', () => {
  const HEADER = 'sku;location;qtyOnHand';

  test('books available stock through the ledger', async () => {
    await importFile(supervisor, 'stock', [HEADER, 'beans;a-01;2,5']);
    expect(await listRows('/stock')).toMatchObject([{ sku: 'BEANS', qtyAvailable: 2.5 }]);
    expect(await listRows('/movements')).toMatchObject([
      { qty: 2.5, reason: 'opening', userId: supervisor.id },
    ]);
  });

  test('finds items and locations by id', async () => {
    const [[item], [location]] = await Promise.all(
      ['/items?q=MUG', '/locations?q=A-02'].map(listRows),
    );
    await importFile(supervisor, 'stock', [
      'itemId,locationId,qtyOnHand',
      `${item.id},${location.id},3`,
    ]);
    expect(await listRows('/stock')).toMatchObject([{ sku: 'MUG', locationCode: 'A-02' }]);
  });

  test('books nothing for a quantity of 0', async () => {
    await importFile(supervisor, 'stock', [HEADER, 'MUG;A-01;0']);
    expect(await listRows('/movements')).toEqual([]);
  });

  test.each([
    ['an unknown item', ['CUP;A-01;1'], 'A2: There is no item CUP'],
    ['an unknown location', ['MUG;Z-99;1'], 'B2: There is no location Z-99'],
    ['a location in the item column', ['A-02;A-01;1'], 'A2: A-02 belongs to location A-02.'],
    ['a pack barcode', ['MUG-CASE;A-01;1'], 'A2: MUG-CASE is the barcode of a pack of 12'],
    ['a location outside storage', ['MUG;DOCK;1'], 'B2: DOCK is in staging.'],
    ['a fraction of a piece', ['MUG;A-01;1,5'], 'C2: Enter a whole number.'],
    ['a negative quantity', ['MUG;A-01;-1'], 'C2: Enter a quantity of 0 or more.'],
    [
      'a repeated pair',
      ['MUG;A-01;1', '4006381333931;A-01;2'],
      'A3: MUG at A-01 is also on row 2.',
    ],
  ])('reports %s', async (_name, rows, expected) => {
    expect(await listFaults('stock', [HEADER, ...rows])).toEqual([
      expect.stringContaining(expected),
    ]);
  });

  test('refuses a location that is being counted', async () => {
    await openCount(warehouse, { locations: await listRows('/locations?q=A-01') });
    expect(await listFaults('stock', [HEADER, 'MUG;A-01;5'])).toEqual([
      'B2: Item frozen for counting.',
    ]);
  });

  test('books nothing again after some of the stock was picked', async () => {
    await importFile(supervisor, 'stock', [HEADER, 'MUG;A-01;5']);
    const [item] = await listRows('/items?q=MUG');
    await pickOrder(warehouse, [[item, 2]]);
    await importFile(supervisor, 'stock', [HEADER, 'MUG;A-01;5']);
    expect(await listRows('/stock')).toMatchObject([{ qtyOnHand: 3 }]);
  });

  test('refuses another quantity for a pair that is already stocked', async () => {
    await importFile(supervisor, 'stock', [HEADER, 'MUG;A-01;5']);
    expect(await listFaults('stock', [HEADER, 'MUG;A-01;6'])).toEqual([
      expect.stringContaining('C2: MUG is already stocked at A-01, with 5 each on hand.'),
    ]);
  });
});

describe.each([
  ['purchase-orders', 'supplierName', 'qtyExpected', 'PO Number,Vendor,Item code,Expected qty'],
  ['sales-orders', 'customerName', 'qtyOrdered', 'Order #,Customer,EAN,Quantity'],
])('importing %s', (kind, partyField, qtyField, naturalHeader) => {
  const HEADER = `ref,${partyField},sku,${qtyField}`;

  test.each([HEADER, naturalHeader])('groups rows into orders under "%s"', async header => {
    await importFile(supervisor, kind, [
      header,
      'N-1,Kiln,MUG,4',
      'N-2,Other,MUG,1',
      'n-1,,BEANS,0.25',
    ]);
    const [{ id }] = await listRows(`/${kind}?q=N-1`);
    expect(await supervisor.get(`/${kind}/${id}`)).toMatchObject({
      ref: 'N-1',
      status: 'open',
      [partyField]: 'Kiln',
      lines: [
        { sku: 'MUG', [qtyField]: 4 },
        { sku: 'BEANS', [qtyField]: 0.25 },
      ],
    });
  });

  test.each([
    ['a missing reference', [',Kiln,MUG,1'], 'A2: Enter the order’s reference.'],
    ['a missing party', ['N-1,,MUG,1'], 'B2: Enter the'],
    [
      'two parties on one order',
      ['N-1,Kiln,MUG,1', 'N-1,Other,MUG,1'],
      'B3: Row 2 gives Kiln for N-1.',
    ],
    ['a quantity of 0', ['N-1,Kiln,MUG,0'], 'D2: Enter a quantity above 0.'],
    ['a fraction of a piece', ['N-1,Kiln,MUG,0.5'], 'D2: Enter a whole number.'],
    [
      'too many lines',
      Array(2001).fill('N-1,Kiln,MUG,1'),
      'A2002: An order has at most 2000 lines.',
    ],
  ])('reports %s', async (_name, rows, expected) => {
    expect(await listFaults(kind, [HEADER, ...rows])).toEqual([expect.stringContaining(expected)]);
  });

  test('refuses a different order under a reference that is in use', async () => {
    await importFile(supervisor, kind, [HEADER, 'N-1,Kiln,MUG,4']);
    expect(await listFaults(kind, [HEADER, 'n-1,Kiln,MUG,5'])).toEqual([
      expect.stringContaining('A2: There is already a different'),
    ]);
  });
});
