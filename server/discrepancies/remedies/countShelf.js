// "Count this location", after a short pick or a conflict that moved goods on a shelf.
import { listMovedGoods } from '@shelfhand/domain/conflicts.js';
import { openCount } from '../../counts/opening.js';
import { addDiscrepancyDetails } from '../resolution.js';

function listLocationIds({ type, taskType, locationId, details }) {
  if (type === 'conflict' && ['pick', 'putaway'].includes(taskType)) {
    return [...new Set(listMovedGoods(details.refusals).map(goods => goods.location.id))];
  }
  return type === 'short_pick' ? [locationId] : [];
}

function isAvailable(db, discrepancy) {
  return !discrepancy.details.countId && listLocationIds(discrepancy).length > 0;
}

async function applyRemedy(db, actor, discrepancy, options) {
  const countId = await openCount(db, actor, {
    ...options,
    itemIds: [],
    locationIds: listLocationIds(discrepancy),
  });
  await addDiscrepancyDetails(db, discrepancy, { countId });
}

export const countShelfRemedy = {
  isAvailable,
  applyRemedy,
  unavailableMessage: 'This discrepancy has no location left to count.',
};
