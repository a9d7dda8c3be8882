import { formatQuantity, isMeasuredUnit } from '@shelfhand/domain/quantities.js';

/** Formats as "12" or "2.5 kg": only a measured unit is spelled out. */
export function formatAmount(qty, { unit }) {
  return formatQuantity(qty, isMeasuredUnit(unit) ? unit : '');
}
