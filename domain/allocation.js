// Decides which shelves an order is picked from.
import { subtractQuantities, sumQuantities } from './quantities.js';

/**
 * Takes up to `qty` from as few of `shelves` as will do: the first in pick sequence that covers
 * the rest, and until there is one, the fullest.
 */
function takeFromFewest(shelves, qty) {
  const takes = [];
  let remainingShelves = shelves;
  let qtyLeft = qty;
  while (qtyLeft > 0 && remainingShelves.length > 0) {
    const qtyTaken = Math.min(
      qtyLeft,
      Math.max(...remainingShelves.map(shelf => shelf.qtyAvailable)),
    );
    const chosen = remainingShelves.find(shelf => shelf.qtyAvailable >= qtyTaken);
    takes.push({ shelf: chosen, qty: qtyTaken });
    remainingShelves = remainingShelves.filter(shelf => shelf !== chosen);
    qtyLeft = subtractQuantities(qtyLeft, qtyTaken);
  }
  return { takes, qtyLeft };
}

function listTakes(shelves, qty) {
  const preferred = takeFromFewest(
    shelves.filter(shelf => !shelf.isLastResort),
    qty,
  );
  const lastResort = takeFromFewest(
    shelves.filter(shelf => shelf.isLastResort),
    preferred.qtyLeft,
  );
  return [...preferred.takes, ...lastResort.takes];
}

function groupByItem(rows) {
  const groups = new Map(rows.map(row => [row.itemId, []]));
  rows.forEach(row => groups.get(row.itemId).push(row));
  return groups;
}

/**
 * Meets `needs` (`[{orderLineId, itemId, qty}]`) from `shelves` (`[{itemId, locationId,
 * qtyAvailable, isLastResort}]`, in pick sequence). Returns pick `lines` in pick sequence, and
 * the `shortNeeds` with their `qtyShort`. Lines of one item are filled in turn.
 */
export function allocateStock(needs, shelves) {
  const shelvesByItem = groupByItem(shelves);
  const linesByShelf = new Map(shelves.map(shelf => [shelf, []]));
  const shortNeeds = [];
  for (const [itemId, itemNeeds] of groupByItem(needs)) {
    const takes = listTakes(
      shelvesByItem.get(itemId) ?? [],
      sumQuantities(itemNeeds.map(need => need.qty)),
    );
    for (const need of itemNeeds) {
      let qtyShort = need.qty;
      for (const take of takes) {
        const qtyTarget = Math.min(qtyShort, take.qty);
        const fromLocationId = take.shelf.locationId;
        linesByShelf
          .get(take.shelf)
          .push({ itemId, orderLineId: need.orderLineId, fromLocationId, qtyTarget });
        take.qty = subtractQuantities(take.qty, qtyTarget);
        qtyShort = subtractQuantities(qtyShort, qtyTarget);
      }
      shortNeeds.push({ ...need, qtyShort });
    }
  }
  return {
    lines: [...linesByShelf.values()].flat().filter(line => line.qtyTarget > 0),
    shortNeeds: shortNeeds.filter(need => need.qtyShort > 0),
  };
}
