import { formatQuantity, subtractQuantities } from '@shelfhand/domain/quantities.js';
import { items } from '../db/schema/index.js';
import { matchAny } from '../db/statements.js';
import { createRuleError, HttpError } from '../http/errors.js';

const MAX_SHORTAGES_IN_MESSAGE = 10;

/** Returns a Map of the items on order `lines` by id, or throws if one is deactivated. */
export async function loadActiveItems(db, lines) {
  const itemIds = lines.map(line => line.itemId);
  const rows = await db.select().from(items).where(matchAny(items.id, itemIds));
  const inactiveItem = rows.find(item => !item.active);
  if (inactiveItem) {
    throw createRuleError(`${inactiveItem.sku} is deactivated. Reactivate it first.`);
  }
  return new Map(rows.map(item => [item.id, item]));
}

/** `shortNeeds` are the needs that an allocation could not meet, each with its `qtyShort`. */
export function createShortageError(shortNeeds, itemsById) {
  const shortages = shortNeeds.map(({ orderLineId, itemId, qty, qtyShort }) => {
    const { sku, name, unit } = itemsById.get(itemId);
    const qtyAvailable = subtractQuantities(qty, qtyShort);
    return {
      lineId: orderLineId,
      itemId,
      sku,
      name,
      unit,
      qtyOrdered: qty,
      qtyAvailable,
      qtyShort,
    };
  });
  const phrases = shortages
    .slice(0, MAX_SHORTAGES_IN_MESSAGE)
    .map(({ name, sku, qtyShort }) => `${name} (${sku}) is ${formatQuantity(qtyShort)} short`);
  if (shortages.length > phrases.length) {
    phrases.push(`and ${shortages.length - phrases.length} more`);
  }
  return new HttpError(409, 'insufficient_stock', `Not enough stock: ${phrases.join(', ')}.`, {
    shortages,
  });
}
