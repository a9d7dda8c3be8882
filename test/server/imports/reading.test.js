import { IMPORT_KINDS, MAX_IMPORT_ROWS } from '@shelfhand/domain/imports.js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createFaultList } from '../../../server/imports/faults.js';
import { parseRecords, readTable } from '../../../server/imports/reading/records.js';
import { createWorkbook } from '../../support/imports.js';

async function readValues(file, { kind = 'items', decimalMark } = {}) {
  const table = await readTable(Buffer.from(await file), IMPORT_KINDS[kind]);
  const faults = createFaultList(table.columns);
  const records = parseRecords(table, faults, decimalMark);
  faults.assertEmpty();
  return records.map(record => record.values);
}

describe('a CSV file', () => {
  const EXPECTED = [
    { sku: '007', name: 'Café, large' },
    { sku: 'B-2', name: 'Bowl' },
  ];

  test.each([
    ['commas', 'sku,name\n007,"Café, large"\nB-2,Bowl\n'],
    ['semicolons', 'sku;name\n007;Café, large\nB-2;Bowl'],
    ['tabs', 'sku\tname\n007\tCafé, large\nB-2\tBowl'],
    ['pipes', 'sku|name\n007|Café, large\nB-2|Bowl'],
    ['a BOM and mixed line endings', '\ufeff"sku";name\r\n007;Café, large\rB-2;Bowl\n'],
    ['a separator hint', 'sep=;\nsku;name\n007;Café, large\nB-2;Bowl'],
    [
      'title and empty rows',
      'Items, 9 Jan, final\n\nsku;name\n;\n007;Café, large\n\nB-2;Bowl\n;\n',
    ],
    [
      'other headings in another order',
      ' Product name ;Price;ITEM NO.\nCafé, large;2;007\nBowl;3;B-2',
    ],
    ['annotated headings', 'SKU *;Name (English)\n007;Café, large\nB-2;Bowl'],
    ['both a name and a description', 'Description;SKU;Name\nx;007;Café, large\ny;B-2;Bowl'],
    ['a repeated header', 'sku;name\n007;Café, large\nsku;name\nB-2;Bowl'],
    ['a total row', 'sku;name;price\n007;Café, large;2\nB-2;Bowl;3\nTotal;;5'],
    ['padded and invisible characters', 'sku;name\n 007\u200b;Cafe\u0301,\u00a0large\nB-2 ;Bowl'],
    ['a formula that keeps leading zeros', 'sku;name\n="007";Café, large\nB-2;Bowl'],
    ['a line break in a cell', 'sku;name\n007;"Café,\nlarge"\nB-2;Bowl'],
  ])('is read with %s', async (_name, text) => {
    expect(await readValues(text)).toEqual(EXPECTED);
  });

  test.each([
    ['is empty', '', 'The file is empty.'],
    ['has only headings', 'sku,name\n', 'no rows under them'],
    ['has no headings', '007,Mug', 'It needs the columns “SKU” and “Name”.'],
    ['lacks a column', 'SKU,Colour\n007,red', 'the column “Name”. Row 1 has “SKU” and “Colour”.'],
    ['has a column twice', 'sku,name,SKU\n1,Mug,2', 'Two columns are headed “sku”'],
    ['is in Windows-1252', Buffer.from('sku,name\n1,Café', 'latin1'), 'not UTF-8'],
    ['is in UTF-16', Buffer.from('sku,name\n1,Mug', 'utf16le'), 'not UTF-8'],
    ['has a replacement character', 'sku,name\n1,Caf\ufffd', 'Row 2, name: A letter here was lost'],
    ['has an unclosed quote', 'sku,name\n1,Mug\n2,"Bowl\n3,Cup', 'Row 3 has a quotation mark'],
    ['has an unquoted separator', 'sku,name\n1,Mug, blue', 'Row 2: This row has more cells'],
    ['has a barcode in scientific notation', 'sku;name;ean\n1;Mug;4,25E+11', 'scientific notation'],
    ['has a control character', 'sku,name\n1,\u001b[32mMug', 'hidden control character'],
    ['has a formula error', 'sku,name\n1,#N/A', 'shows the error #N/A'],
  ])('is refused if it %s', async (_name, file, message) => {
    await expect(readValues(file)).rejects.toThrow(message);
  });

  test('may end a unit with a full stop', async () => {
    expect(await readValues('sku,name,unit\n1,Tea,kg.')).toMatchObject([{ unit: 'kg' }]);
  });

  test('is refused past the row limit', async () => {
    const text = `sku,name\n${'a,b\n'.repeat(MAX_IMPORT_ROWS + 1)}`;
    await expect(readValues(text)).rejects.toThrow('more than 200,000 rows');
  });

  test('numbers faults as a spreadsheet shows its rows and columns', async () => {
    const text = 'Title\n\nnote,sku,name,Bar code\n"two\nlines",1,Mug,\n\n,2,Bowl,4.25E+11';
    await expect(readValues(text)).rejects.toMatchObject({
      details: { faults: [{ row: 6, column: 'Bar code', cell: 'D6', value: '4.25E+11' }] },
    });
  });
});

describe('a quantity', () => {
  async function readQuantities(texts, { delimiter = ';', decimalMark } = {}) {
    const rows = [['sku', 'location', 'qty'], ...texts.map(text => ['A', 'B', `"${text}"`])];
    const file = rows.map(row => row.join(delimiter)).join('\n');
    const records = await readValues(file, { kind: 'stock', decimalMark });
    return records.map(values => values.qtyOnHand);
  }

  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['0,125', 0.125],
    ['1250,125', 1250.125],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1\u202f250', 1250],
    ['1’250', 1250],
    ['1,250,000', 1_250_000],
  ])('%s is read as %d', async (text, expected) => {
    expect(await readQuantities([text])).toEqual([expected]);
  });

  test.each(['12 kg', '1,2,3', '0x10', '-', '1 2'])('%s is not a number', async text => {
    await expect(readQuantities([text])).rejects.toThrow('This is not a number.');
  });

  test.each([
    [['1,250'], ';'],
    [['1,250'], ','],
    [['1.250'], ';'],
    [['1.000'], ','],
    [['1.250', '2,5'], ','],
  ])('%j is ambiguous in a file separated by "%s"', async (texts, delimiter) => {
    await expect(readQuantities(texts, { delimiter })).rejects.toThrow(`${texts[0]} is ambiguous`);
  });

  test('has a decimal point in a comma-separated file', async () => {
    expect(await readQuantities(['1.125'], { delimiter: ',' })).toEqual([1.125]);
  });

  test.each([
    ['point', 1250],
    ['comma', 1.25],
  ])('1,250 with the decimal mark "%s" is %d', async (decimalMark, expected) => {
    expect(await readQuantities(['1,250'], { decimalMark })).toEqual([expected]);
  });
});

describe('a workbook', () => {
  const HEADINGS = ['SKU', 'Name', 'Barcode'];
  const createItemWorkbook = row => createWorkbook({ Sheet1: [HEADINGS, row] });

  /** Builds a workbook whose data row ends in `cellXml`, which write-excel-file cannot produce. */
  async function createWorkbookWithCell(cellXml, extraRowXml = '') {
    const entries = unzipSync(await createItemWorkbook(['A', 'Mug']));
    const path = 'xl/worksheets/sheet1.xml';
    const ending = `${cellXml}</row>${extraRowXml}</sheetData>`;
    const xml = strFromU8(entries[path]).replace('</row></sheetData>', ending);
    return zipSync({ ...entries, [path]: Uint8Array.from(strToU8(xml)) });
  }

  test('gives all the digits of a barcode stored as a number', async () => {
    const [item] = await readValues(createItemWorkbook(['A', 'Mug', 4006381333931]));
    expect(item.barcode).toBe('4006381333931');
  });

  test('keeps the leading zeros that a number format shows', async () => {
    const [item] = await readValues(createItemWorkbook([{ value: 123, format: '00000' }, 'Mug']));
    expect(item.sku).toBe('00123');
  });

  test('rounds away the binary noise of a formula', async () => {
    const file = createWorkbook({
      Sheet1: [
        ['SKU', 'Bin', 'Qty'],
        ['A', 'B', 0.1 + 0.2],
      ],
    });
    expect(await readValues(file, { kind: 'stock' })).toMatchObject([{ qtyOnHand: 0.3 }]);
  });

  test.each([
    ['a code of more than 15 digits', 1.23456789012345e17, 'only 15 digits'],
    [
      'a code that became a date',
      { value: new Date(2027, 0, 2), format: 'dd/mm/yyyy' },
      'into a date',
    ],
  ])('reports %s', async (_name, cell, message) => {
    await expect(readValues(createItemWorkbook([cell, 'Mug']))).rejects.toThrow(message);
  });

  test('reports a formula error in an optional column', async () => {
    const file = createWorkbookWithCell('<c r="C2" t="e"><f>NA()</f><v>#N/A</v></c>');
    await expect(readValues(file)).rejects.toThrow(
      'Row 2, Barcode: The spreadsheet shows the error',
    );
  });

  test('is read from the sheet that has the columns', async () => {
    const file = createWorkbook({ Notes: [['Read me']], Data: [HEADINGS, ['A', 'Mug']] });
    expect(await readValues(file)).toEqual([{ sku: 'A', name: 'Mug' }]);
  });

  test('is refused if two sheets have the columns', async () => {
    const file = createWorkbook({ Old: [HEADINGS, ['A', 'Mug']], New: [HEADINGS, ['B', 'Cup']] });
    await expect(readValues(file)).rejects.toThrow('“Old” and “New” both have these columns');
  });

  test('is read from the sheet named for the import if several have the columns', async () => {
    const file = createWorkbook({ Old: [HEADINGS, ['A', 'Mug']], items: [HEADINGS, ['B', 'Cup']] });
    expect(await readValues(file)).toEqual([{ sku: 'B', name: 'Cup' }]);
  });

  test('is refused if it is truncated', async () => {
    const file = (await createItemWorkbook(['A', 'Mug'])).subarray(0, 500);
    await expect(readValues(file)).rejects.toThrow('The file is damaged');
  });

  test('is refused if it is in the old binary format', async () => {
    await expect(readValues([0xd0, 0xcf, 0x11, 0xe0, 0])).rejects.toThrow('an old .xls workbook');
  });

  test('is refused by its declared size, before it is unpacked', async () => {
    const file = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(10) }, { level: 0 }));
    const uncompressedSizeOffset = file.indexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(2 ** 30, uncompressedSizeOffset);
    await expect(readValues(file)).rejects.toThrow('unpacks to more than');
  });

  test('is refused if a distant cell makes its sheet huge', async () => {
    const file = createWorkbookWithCell('', '<row r="900000"><c r="XFD900000"><v>1</v></c></row>');
    await expect(readValues(file)).rejects.toThrow('million cells');
  });
});
