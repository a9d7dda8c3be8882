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

/** Returns `[column, message]` for each fault of `item`, whose row gives a pack barcode. */
function listPackFaults(item, packQty) {
  if (packQty === undefined) {
    return [['packBarcode', 'A pack barcode needs a pack size beside it.']];
  }
  const issues = itemSchema.shape.barcodes.safeParse(item.barcodes).error?.issues;
  const messages = issues?.map(issue => [issue.path.join('.'), issue.message]);
  return (messages ?? Object.entries(findItemFaults(item))).map(([path, message]) => [
    path.endsWith('packQty') ? 'packQty' : 'packBarcode',
    message,
  ]);
}

function completeItem({ faults }, { packBarcode, packQty, ...fields }, record) {
  const item = { unit: DEFAULT_UNIT, barcodes: [], ...fields };
  if (packBarcode) {
    item.barcodes = mergePack(item.barcodes, { code: packBarcode, packQty });
  }
  const itemFaults = findItemFaults(item);
  if (itemFaults.barcode) {
    faults.add(record, 'barcode', itemFaults.barcode);
  } else if (packBarcode) {
    listPackFaults(item, packQty).forEach(fault => faults.add(record, ...fault));
  } else if (Object.keys(itemFaults).length > 0) {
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
