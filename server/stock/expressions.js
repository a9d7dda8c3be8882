// The derived stock figures. Arguments are columns or SQL expressions.
import { sql } from 'drizzle-orm';
import { locations } from '../db/schema/masterData.js';
import { stock } from '../db/schema/stock.js';

/** On hand less reserved in storage, and 0 elsewhere. The query joins `stock` and `locations`. */
export function selectAvailableQuantity() {
  return sql`(case when ${locations.zone} = 'storage'
    then ${stock.qtyOnHand} - ${stock.qtyReserved} else 0 end)`.mapWith(Number);
}

/** Whether an unapproved count covers the pair. Defaults to the pair of a `stock` row. */
export function selectIsFrozen(itemId = stock.itemId, locationId = stock.locationId) {
  // Nested, because Drizzle drops table names from the top level of a single-table selection.
  const coversPair = sql`freezes.location_id = ${locationId}
    and (freezes.item_id is null or freezes.item_id = ${itemId})`;
  return sql`exists (select from freezes where freezes.active and ${coversPair})`;
}
