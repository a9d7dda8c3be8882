import { formatQuantity } from '@shelfhand/domain/quantities.js';

/** Joins the parts that have a value with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Formats a difference with its sign: "+1", "−2", "0". */
export function formatVariance(variance) {
  return `${variance > 0 ? '+' : ''}${formatQuantity(variance)}`;
}

/** Lists the first few distinct `names`: "A-01, A-02 and 3 more". */
export function summariseNames(names, limit = 2) {
  const distinctNames = [...new Set(names)];
  const listed = distinctNames.slice(0, limit).join(', ');
  return distinctNames.length > limit
    ? `${listed} and ${distinctNames.length - limit} more`
    : listed;
}

/** Formats an item's SKU, with its unit unless it is counted in single pieces. */
export function formatSku({ sku, unit }) {
  return joinParts(sku, unit !== 'each' && unit);
}
