// The master data of a wholesaler of café and kitchen goods. Both the seed and the panel read it.
import { computeCheckDigit } from '@shelfhand/domain/barcodes/gtin.js';
import { expandRack } from '@shelfhand/domain/racks.js';

// GS1 keeps the prefix 952 for demonstrations, so no real product has these barcodes.
const COMPANY_PREFIX = '9521234';

// [sku, name, opening stock, {unit, caseQty}]. Similar items are neighbours, as on a real shelf.
const ITEM_ROWS = [
  ['MUG-BL-350', 'Stoneware mug, blue', 96, { caseQty: 6 }],
  ['MUG-GR-350', 'Stoneware mug, green', 72, { caseQty: 6 }],
  ['MUG-WH-350', 'Stoneware mug, white', 120, { caseQty: 6 }],
  ['CUP-CP-22', 'Cappuccino cup', 84],
  ['CUP-ES-08', 'Espresso cup', 18],
  ['SAU-ES-12', 'Espresso saucer', 60],
  ['BWL-WH-16', 'Cereal bowl', 9],
  ['PLT-WH-20', 'Side plate 20 cm', 31],
  ['PLT-WH-27', 'Dinner plate 27 cm', 64],
  ['BWL-PA-24', 'Pasta bowl', 48],
  ['GLS-TB-30', 'Tumbler 300 ml', 144, { caseQty: 12 }],
  ['GLS-HB-40', 'Highball glass 400 ml', 108, { caseQty: 12 }],
  ['GLS-LT-35', 'Latte glass', 90],
  ['GLS-CF-10', 'Water carafe 1 l', 26],
  ['JAR-GL-05', 'Glass jar 500 ml', 75],
  ['JAR-GL-10', 'Glass jar 1 l', 52],
  ['CUT-TS-01', 'Teaspoon', 480, { caseQty: 24 }],
  ['CUT-CF-01', 'Cake fork', 360, { caseQty: 24 }],
  ['CUT-TK-01', 'Table knife', 240],
  ['CUT-TF-01', 'Table fork', 264],
  ['TWL-ST-NV', 'Tea towel, navy stripe', 150],
  ['TWL-ST-RD', 'Tea towel, red stripe', 110],
  ['APR-DN-01', 'Denim apron', 34],
  ['APR-LN-01', 'Linen apron', 22],
  ['NAP-LN-40', 'Linen napkin', 200],
  ['MIT-OV-01', 'Oven mitt', 45],
  ['BRD-OK-30', 'Oak serving board', 28],
  ['BRD-WL-30', 'Walnut serving board', 16],
  ['TRY-BC-40', 'Birch tray', 38],
  ['STD-CK-28', 'Cake stand', 12],
  ['JUG-MK-06', 'Milk jug 600 ml', 42],
  ['JUG-MK-10', 'Milk jug 1 l', 30],
  ['TMP-ST-58', 'Coffee tamper 58 mm', 19],
  ['BOX-KN-01', 'Knock box', 14],
  ['CAF-GL-03', 'Cafetière, 3 cups', 36],
  ['CAF-GL-08', 'Cafetière, 8 cups', 27],
  ['KET-PO-10', 'Pour-over kettle', 15],
  ['DRP-CE-02', 'Ceramic dripper', 40],
  ['POT-TE-09', 'Teapot 900 ml', 24],
  ['STR-TE-01', 'Tea strainer', 66],
  ['BNS-HS-01', 'House blend beans', 84.5, { unit: 'kg' }],
  ['BNS-DC-01', 'Decaf beans', 22.75, { unit: 'kg' }],
  ['TEA-AS-01', 'Assam loose leaf', 18.2, { unit: 'kg' }],
  ['TEA-EG-01', 'Earl Grey loose leaf', 12.6, { unit: 'kg' }],
  ['SYR-VA-75', 'Vanilla syrup 750 ml', 54, { caseQty: 6 }],
  ['SYR-CA-75', 'Caramel syrup 750 ml', 48, { caseQty: 6 }],
  ['SUG-BR-01', 'Brown sugar sticks', 32, { unit: 'box' }],
  ['SUG-WH-01', 'White sugar sticks', 41, { unit: 'box' }],
  ['PAP-CP-08', 'Paper cups 8 oz', 58, { unit: 'box' }],
  ['PAP-CP-12', 'Paper cups 12 oz', 63, { unit: 'box' }],
  ['PAP-LD-01', 'Cup lids', 70, { unit: 'box' }],
  ['PAP-FL-02', 'Filter papers', 88, { unit: 'box' }],
  ['CLN-TB-01', 'Machine cleaning tablets', 25, { unit: 'box' }],
  ['CLN-BR-01', 'Group head brush', 33],
  ['RUN-LN-45', 'Linen table runner', 62.5, { unit: 'm' }],
  ['CHK-A4-01', 'Table chalkboard', 20],
  ['VAS-BD-12', 'Bud vase', 0],
  ['CND-GL-07', 'Tealight holder', 0],
  ['MIL-PP-18', 'Pepper mill', 0],
  ['MIL-SA-18', 'Salt mill', 0],
];

function appendCheckDigit(digits) {
  return digits + computeCheckDigit(digits);
}

export const DEMO_ITEMS = ITEM_ROWS.map(([sku, name, openingQty, options = {}], index) => {
  const { unit = 'each', caseQty } = options;
  const digits = `${COMPANY_PREFIX}${50441 + index * 37}`;
  const barcodes = caseQty ? [{ code: appendCheckDigit(`1${digits}`), packQty: caseQty }] : [];
  return { sku, name, unit, barcode: appendCheckDigit(digits), barcodes, openingQty };
});

export const DEMO_RACK = { firstCode: 'A-01-1', lastCode: 'C-04-3', zone: 'storage' };
export const DEMO_SHELF_CODES = expandRack(DEMO_RACK.firstCode, DEMO_RACK.lastCode).codes;

export const DEMO_FLOOR_LOCATIONS = [
  { code: 'DOCK-1', zone: 'staging' },
  { code: 'PACK-1', zone: 'packing' },
  { code: 'PACK-2', zone: 'packing' },
  { code: 'OUT-1', zone: 'dispatch' },
];

export const DEMO_COURIER_NAMES = ['Kestrel Parcels', 'Blue Heron Freight', 'Townline Couriers'];
