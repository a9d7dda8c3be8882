import { formatQuantity, subtractQuantities, sumQuantities } from '@shelfhand/domain/quantities.js';

const STATUS_TONES = {
  open: 'warning',
  receiving: 'info',
  picking: 'info',
  picked: 'info',
  packed: 'info',
  received: 'good',
  shipped: 'good',
};

/** What is missing from a sales order's line once picking is over. */
export function getShortQuantity(order, line) {
  const isPicked = ['picked', 'packed', 'shipped'].includes(order.status);
  return isPicked ? subtractQuantities(line.qtyOrdered, line.qtyPicked) : 0;
}

/** What an unreleased sales line would lack. Earlier lines of the same item are served first. */
export function predictShortQuantity(lines, index, qtyAvailable) {
  const { itemId, qtyOrdered } = lines[index];
  const itemLines = lines.slice(0, index + 1).filter(line => line.itemId === itemId);
  const qtyNeeded = sumQuantities(itemLines.map(line => line.qtyOrdered || 0));
  return Math.min(qtyOrdered || 0, Math.max(0, subtractQuantities(qtyNeeded, qtyAvailable)));
}

/** Counts the lines that were delivered or picked short. */
export function countShortLines(order) {
  const isShort = line =>
    order.status === 'received'
      ? line.qtyReceived < line.qtyExpected
      : getShortQuantity(order, line) > 0;
  return order.lines.filter(isShort).length;
}

export function getOrderBadge(kind, order) {
  const label = kind.statusLabels[order.status];
  return countShortLines(order) > 0
    ? { label: `${label} short`, tone: 'warning' }
    : { label, tone: STATUS_TONES[order.status] };
}

export function getShortageBadge(shortQty) {
  return shortQty > 0 ? { label: `${formatQuantity(shortQty)} short`, tone: 'bad' } : null;
}
