import { formatQuantity, subtractQuantities } from '@shelfhand/domain/quantities.js';

/** Describes how far a line with a target is from it. */
export function getProgressBadge({ qtyDone, qtyTarget }) {
  const difference = subtractQuantities(qtyDone, qtyTarget);
  if (difference === 0) {
    return { label: 'Complete', tone: 'good' };
  }
  return difference < 0
    ? { label: `${formatQuantity(-difference)} to go`, tone: 'warning' }
    : { label: `${formatQuantity(difference)} over`, tone: 'bad' };
}
