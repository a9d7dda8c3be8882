// Resolves a scanned code to the thing that it names, and to the quantity that it adds.
import { getCodeKey } from '../barcodes/codeKeys.js';
import { resolveCode } from '../barcodes/resolveCode.js';
import { listItemCodes, listLocationCodes } from '../codeEntries.js';
import { formatQuantity, isMeasuredUnit, multiplyQuantities } from '../quantities.js';

// `items`, `locations` and `details` keep their identity across steps, so each is indexed once.
const codeIndexCache = new WeakMap();

function getCodeIndex(source, listCodes) {
  if (!codeIndexCache.has(source)) {
    // Reversed, so that the earlier of two codes with one key wins.
    const pairs = listCodes().map(({ code, entry }) => [getCodeKey(code), entry]);
    codeIndexCache.set(source, new Map(pairs.reverse()));
  }
  return codeIndexCache.get(source);
}

function listOrderCodes({ sourceId, ref: orderRef, details }) {
  const totes = [details.toteCode, details.reusableToteCode]
    .filter(Boolean)
    .map(code => ({ kind: 'tote', id: sourceId, code, orderRef }));
  const parcels = (details.parcels ?? []).map(({ label }) => ({
    kind: 'parcel',
    id: details.shipmentId,
    code: label,
    orderRef,
    status: 'packed',
  }));
  return [...totes, ...parcels].map(entry => ({ code: entry.code, entry }));
}

export function findTaskCode(task, key) {
  const { items, locations, details } = task;
  return (
    getCodeIndex(items, () => Object.values(items).flatMap(listItemCodes)).get(key) ??
    getCodeIndex(locations, () => Object.values(locations).flatMap(listLocationCodes)).get(key) ??
    getCodeIndex(details, () => listOrderCodes(task)).get(key)
  );
}

/** Returns the code entry of `rawScan` from the task's own codes or else `findCode`. */
export function resolveScan(task, rawScan, findCode) {
  return resolveCode(rawScan, key => findTaskCode(task, key) ?? findCode?.(key));
}

export function getScanQuantity(action, itemEntry) {
  return multiplyQuantities(action.qty ?? 1, action.packQty ?? itemEntry.packQty);
}

/** Formats as "+1 Tea towel" or "+0.35 kg Coffee beans". */
export function formatAddedQuantity(qty, item) {
  return `+${formatQuantity(qty, isMeasuredUnit(item.unit) ? item.unit : '')} ${item.name}`;
}
