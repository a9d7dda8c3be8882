import { getScanText } from '@shelfhand/domain/barcodes/codeKeys.js';
import { UNKNOWN_CODE_MESSAGE } from '@shelfhand/domain/messages.js';
import { findScannedEntry } from '../codes/registry.js';
import { findOrdersByRef, getOrderState, getShipmentState } from './orderQueries.js';
import { listItemStock, listLocationStock } from './stockQueries.js';

const DETAIL_LOADERS = {
  item: listItemStock,
  location: listLocationStock,
  tote: (db, actor, orderId) =>
    orderId ? getOrderState(db, actor, orderId) : { orders: [], tasks: [] },
  parcel: getShipmentState,
};

/** Answers with the code's entry and its details. A registered code wins over an order reference. */
export async function lookUpCode(db, actor, rawScan) {
  const entry = await findScannedEntry(db, actor.warehouseId, rawScan);
  if (entry) {
    const packQty = actor.role === 'supervisor' ? entry.packQty : undefined;
    const details = await DETAIL_LOADERS[entry.kind](db, actor, entry.id);
    return { result: 'ok', ...entry, packQty, ...details };
  }
  const state = await findOrdersByRef(db, actor, getScanText(rawScan));
  return state.orders.length > 0
    ? { result: 'ok', kind: 'order', ...state }
    : { result: 'unknown', kind: 'unknown', message: UNKNOWN_CODE_MESSAGE };
}
