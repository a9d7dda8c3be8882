// What each import reads. The server's parser, the templates and the Import screen share it.

export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE = `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`;

const IDENTIFIER_WORDS = ['code', 'number', 'no', 'nr', 'ref', 'reference', 'id'];

/** Lists "item code", "item number" and so on for each of `nouns`. */
function listIdentifierAliases(...nouns) {
  return IDENTIFIER_WORDS.flatMap(word => nouns.map(noun => `${noun} ${word}`));
}

const SKU_ALIASES = [
  ...['item sku', 'product sku', 'variant sku'],
  ...listIdentifierAliases('sku', 'item', 'product', 'article', 'part', 'stock'),
  'code',
];
const BARCODE_ALIASES = [
  ...['barcode', 'ean', 'ean 13', 'gtin', 'upc', 'ean upc', 'upc ean', 'isbn'],
  ...['item barcode', 'product barcode', 'variant barcode'],
  ...listIdentifierAliases('barcode', 'ean', 'upc'),
];
const LOCATION_NOUNS = ['location', 'bin', 'bin location', 'storage location', 'shelf', 'slot'];
const LOCATION_ALIASES = LOCATION_NOUNS.flatMap(noun => [
  `${noun} code`,
  noun,
  `${noun} name`,
  ...listIdentifierAliases(noun),
]);
const QUANTITY_ALIASES = ['quantity', 'qty', 'quantity pcs', 'qty pcs', 'units', 'pieces', 'pcs'];

/** Lists "ordered quantity", "qty ordered" and so on, and then the plain words for a quantity. */
function listQuantityAliases(...qualifiers) {
  const qualified = qualifiers.flatMap(word =>
    ['quantity', 'qty'].flatMap(noun => [`${word} ${noun}`, `${noun} ${word}`]),
  );
  return [...qualified, ...QUANTITY_ALIASES, ...qualifiers];
}

/**
 * A column is found by its field name or else by `aliases`, best first; `heading` is one of those.
 * `type` is code, text, unit, keyword, number or boolean. `examples` fill the template.
 */
const ITEM_REFERENCE_COLUMN = {
  field: 'sku',
  heading: 'SKU',
  aliases: [...SKU_ALIASES, ...BARCODE_ALIASES, 'item', 'product', 'article'],
  type: 'code',
  required: true,
  hint: 'Or any barcode of the item',
  examples: ['MUG-BL-350', 'COF-ESP'],
};

const ACTIVE_COLUMN = {
  field: 'active',
  heading: 'Active',
  aliases: ['is active', 'enabled'],
  type: 'boolean',
  hint: 'Yes or no',
  examples: ['yes', 'yes'],
};

const ITEM_COLUMNS = [
  { ...ITEM_REFERENCE_COLUMN, aliases: [...SKU_ALIASES, 'item'], hint: 'Your code for the item' },
  {
    field: 'name',
    heading: 'Name',
    aliases: [
      ...['item name', 'product name', 'article name', 'title', 'description'],
      ...['item description', 'product description', 'item', 'product', 'article'],
    ],
    type: 'text',
    required: true,
    hint: 'What operators see',
    examples: ['Stoneware mug, blue', 'Espresso beans'],
  },
  {
    field: 'barcode',
    heading: 'Barcode',
    aliases: BARCODE_ALIASES,
    type: 'code',
    hint: 'The SKU if left empty',
    examples: ['2000000000015', ''],
  },
  {
    field: 'unit',
    heading: 'Unit',
    aliases: ['uom', 'unit of measure', 'unit of measurement', 'base unit', 'stock unit'],
    type: 'unit',
    hint: 'Such as kg; “each” if left empty',
    examples: ['each', 'kg'],
  },
  {
    field: 'packBarcode',
    heading: 'Pack barcode',
    aliases: ['case barcode', 'carton barcode', 'outer barcode', 'box barcode', 'case gtin'],
    type: 'code',
    hint: 'On a case of several',
    examples: ['MUG-BL-350-CASE', ''],
  },
  {
    field: 'packQty',
    heading: 'Pack size',
    aliases: ['pack size', 'pack quantity', 'case size', 'case quantity', 'case qty'],
    type: 'number',
    dependsOn: 'packBarcode',
    hint: 'How many are in that case',
    examples: ['12', ''],
  },
  ACTIVE_COLUMN,
];

const LOCATION_COLUMNS = [
  {
    field: 'code',
    heading: 'Code',
    aliases: [...LOCATION_ALIASES, 'name'],
    type: 'code',
    required: true,
    hint: 'As on the shelf, such as A-01-1',
    examples: ['DOCK-1', 'A-01-1'],
  },
  {
    field: 'zone',
    heading: 'Zone',
    aliases: ['zone type', 'location type', 'type', 'area'],
    type: 'keyword',
    required: true,
    hint: 'Staging, storage, packing or dispatch',
    examples: ['staging', 'storage'],
  },
  {
    field: 'barcode',
    heading: 'Barcode',
    aliases: LOCATION_NOUNS.map(noun => `${noun} barcode`),
    type: 'code',
    hint: 'The code if left empty',
    examples: ['', ''],
  },
  {
    field: 'pickSeq',
    heading: 'Pick sequence',
    aliases: [
      ...['pick sequence', 'picking sequence', 'pick order', 'picking order', 'walk order'],
      ...['sequence', 'seq', 'sort order'],
    ],
    type: 'number',
    hint: 'Walking order; the file’s order if left empty',
    examples: ['0', '10'],
  },
  ACTIVE_COLUMN,
];

function createQuantityColumn(field, qualifiers) {
  return {
    field,
    heading: 'Quantity',
    aliases: listQuantityAliases(...qualifiers),
    type: 'number',
    required: true,
    hint: 'In the item’s own unit',
    examples: ['48', '12.5'],
  };
}

const STOCK_COLUMNS = [
  ITEM_REFERENCE_COLUMN,
  {
    field: 'locationCode',
    heading: 'Location',
    aliases: [...LOCATION_ALIASES, 'location barcode', 'code'],
    type: 'code',
    required: true,
    hint: 'A storage location',
    examples: ['A-01-1', 'A-01-1'],
  },
  createQuantityColumn('qtyOnHand', ['on hand', 'opening', 'opening stock', 'stock', 'in stock']),
];

function createOrderColumns({ nouns, party, quantityColumn, exampleRef }) {
  const partyNouns = [party.heading, party.synonym];
  return [
    {
      field: 'ref',
      heading: 'Order',
      aliases: [...listIdentifierAliases(...nouns, 'order'), ...nouns, 'order', 'reference'],
      type: 'code',
      required: true,
      hint: 'Rows with the same reference are one order',
      examples: [exampleRef, exampleRef],
    },
    {
      field: party.field,
      heading: party.heading,
      aliases: [...partyNouns.map(noun => `${noun} name`), ...partyNouns, 'company'],
      type: 'text',
      required: true,
      hint: 'On the order’s first row at least',
      examples: [party.example, party.example],
    },
    ITEM_REFERENCE_COLUMN,
    quantityColumn,
  ];
}

export const IMPORT_KINDS = {
  items: { label: 'Items', noun: 'item', columns: ITEM_COLUMNS },
  locations: { label: 'Locations', noun: 'location', columns: LOCATION_COLUMNS },
  stock: { label: 'Opening stock', noun: 'stock line', columns: STOCK_COLUMNS },
  'purchase-orders': {
    label: 'Purchase orders',
    noun: 'purchase order',
    columns: createOrderColumns({
      nouns: ['purchase order', 'po'],
      party: {
        field: 'supplierName',
        heading: 'Supplier',
        synonym: 'vendor',
        example: 'Kiln & Co.',
      },
      quantityColumn: createQuantityColumn('qtyExpected', ['expected', 'ordered', 'order']),
      exampleRef: 'PO-1001',
    }),
  },
  'sales-orders': {
    label: 'Sales orders',
    noun: 'sales order',
    columns: createOrderColumns({
      nouns: ['sales order', 'so'],
      party: {
        field: 'customerName',
        heading: 'Customer',
        synonym: 'client',
        example: 'Café Nord',
      },
      quantityColumn: createQuantityColumn('qtyOrdered', ['ordered', 'order']),
      exampleRef: 'SO-1001',
    }),
  },
};
