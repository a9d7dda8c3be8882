import { getCodeKey } from '@shelfhand/domain/barcodes/codeKeys.js';
import { listItemCodes } from '@shelfhand/domain/codeEntries.js';
import { DEFAULT_UNIT, findItemFaults, itemSchema } from '@shelfhand/domain/schemas/masterData.js';
import { items, stock } from '../../db/schema/index.js';
import { assertItemChangeAllowed } from '../../master-data/items.js';
import { createMasterDataImporter } from './masterData.js';

/** Returns `barcodes` with `pack` added, or with its size applied to the same code. */
function mergePack(barcodes, pack) {
  const index = barcodes.findIndex(({ code }) => getCodeKey(code) === getCodeKey(pack.code));
  return index === -1 ? [...barcodes, pack] : barcodes.with(index, pack);
}

function checkPack(faults, record, item) {
  if (record.values.packQty === undefined) {
    faults.add(record, 'packBarcode', 'A pack barcode needs a pack size beside it.');
    return;
  }
  const issues = itemSchema.shape.barcodes.safeParse(item.barcodes).error?.issues;
  const messages = issues?.map(issue => [issue.path.join('.'), issue.message]);
  for (const [path, message] of messages ?? Object.entries(findItemFaults(item))) {
    faults.add(record, path.endsWith('packQty') ? 'packQty' : 'packBarcode', message);
  }
}

function completeItem({ faults }, { packBarcode, packQty, ...fields }, record) {
  const item = { unit: DEFAULT_UNIT, barcodes: [], ...fields };
  if (packBarcode) {
    item.barcodes = mergePack(item.barcodes, { code: packBarcode, packQty });
    checkPack(faults, record, item);
  } else if (item.barcodes.length > 0 && Object.keys(findItemFaults(item)).length > 0) {
    faults.add(record, 'sku', `This barcode or unit conflicts with a pack barcode of ${item.sku}.`);
  }
  return item;
}

export function createItemImporter(context) {
  return createMasterDataImporter(context, {
    table: items,
    schema: itemSchema.extend({ packBarcode: itemSchema.shape.barcode }),
    fields: ['sku', 'name', 'unit', 'barcode', 'barcodes', 'active'],
    keyField: 'sku',
    codeFields: ['sku', 'barcode', 'packBarcode'],
    restrictedField: 'unit',
    stockColumn: stock.itemId,
    listCodes: listItemCodes,
    assertChangeAllowed: assertItemChangeAllowed,
    needsNoStock: (before, after) => before.active && !after.active,
    completeRow: (fields, record) => completeItem(context, fields, record),
    describeRow: item => [
      item.name,
      ...new Set([item.sku, item.barcode]),
      item.unit,
      ...item.barcodes.map(pack => `pack of ${pack.packQty}`),
    ],
  });
}
