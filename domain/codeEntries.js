// A code entry says what one code means in a warehouse. Entries are looked up by code key.

const REUSABLE_TOTE_PATTERN = /^TOTE-[ -~]{1,60}$/;

/** Reusable totes are printed in advance, so any code key with this prefix is one. */
export function isReusableToteKey(key) {
  return REUSABLE_TOTE_PATTERN.test(key);
}

/** Lists an item's barcodes and its SKU. Where two share a key, the earlier one applies. */
export function listItemCodes({ id, sku, name, unit, barcode, barcodes, active }) {
  return [{ code: barcode, packQty: 1 }, ...barcodes, { code: sku, packQty: 1 }].map(
    ({ code, packQty }) => ({
      code,
      entry: { kind: 'item', id, sku, name, unit, active, packQty },
    }),
  );
}

export function listLocationCodes({ id, code, barcode, zone, active }) {
  const entry = { kind: 'location', id, code, zone, active };
  return [
    { code: barcode, entry },
    { code, entry },
  ];
}

/** Names the owner of a code, to follow "belongs to". */
export function describeCodeOwner(entry) {
  switch (entry.kind) {
    case 'item':
      return `item ${entry.name} (${entry.sku})`;
    case 'location':
      return `location ${entry.code}`;
    case 'tote':
      return entry.orderRef ? `the tote of order ${entry.orderRef}` : 'a reusable tote';
    default:
      return `a parcel of order ${entry.orderRef}`;
  }
}

/** Returns why `ownerId` cannot have `code`, whose registered `entry` may be undefined, or null. */
export function findCodeClash(code, entry, ownerId) {
  return entry && entry.id !== ownerId
    ? `${code} already belongs to ${describeCodeOwner(entry)}.`
    : null;
}
