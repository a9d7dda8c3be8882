// The only writer of `stock` and `movements`.
import { FROZEN_MESSAGE } from '@shelfhand/domain/messages.js';
import { sql } from 'drizzle-orm';
import { definePreparedStatement, selectRecords, withExpressions } from '../db/statements.js';
import { HttpError } from '../http/errors.js';
import { selectIsFrozen } from './expressions.js';

const ENTRY_COLUMNS =
  '"itemId" uuid, "locationId" uuid, qty numeric, "reservedQty" numeric, reason movement_reason, "taskId" uuid';

/** Applies the entries and selects those that a freeze forbids. Rows are locked in pair order. */
const applyEntries = definePreparedStatement('apply_ledger_entries', db => {
  const warehouseId = sql.placeholder('warehouseId');
  return withExpressions(db, {
    entry: selectRecords(sql.placeholder('entries'), ENTRY_COLUMNS),
    total: sql`
      select pair.*, (
        select id from stock
        where item_id = pair."itemId" and location_id = pair."locationId" for update
      ) as stock_id
      from (
        select "itemId", "locationId", sum(qty) as qty, coalesce(sum("reservedQty"), 0) as reserved
        from entry group by 1, 2 order by 1, 2
      ) as pair`,
    updated: sql`
      update stock
      set qty_on_hand = qty_on_hand + total.qty,
        qty_reserved = qty_reserved + total.reserved,
        updated_at = clock_timestamp()
      from total where stock.id = total.stock_id`,
    inserted: sql`
      insert into stock (warehouse_id, item_id, location_id, qty_on_hand, qty_reserved)
      select ${warehouseId}, "itemId", "locationId", qty, reserved from total where stock_id is null
      on conflict (item_id, location_id) do update
      set qty_on_hand = stock.qty_on_hand + excluded.qty_on_hand,
        qty_reserved = stock.qty_reserved + excluded.qty_reserved,
        updated_at = excluded.updated_at`,
    logged: sql`
      insert into movements (warehouse_id, item_id, location_id, qty, reason, user_id, task_id)
      select ${warehouseId}, "itemId", "locationId", qty, reason, ${sql.placeholder('userId')}, "taskId"
      from entry where qty <> 0`,
  })
    .select({ itemId: sql`"itemId"` })
    .from(sql`entry`)
    .where(
      sql`qty <> 0 and reason <> 'count' and ${selectIsFrozen(sql`"itemId"`, sql`"locationId"`)}`,
    );
});

/**
 * Books `[{itemId, locationId, qty, reservedQty?, reason, taskId?}]`. Both quantities are deltas;
 * an entry with `qty` 0 only changes the reservation. The caller's transaction must hold the
 * warehouse lock, and must roll back if this throws: in a frozen scope, only a count may move stock.
 */
export async function recordMovements(db, { warehouseId, userId }, entries) {
  if (entries.length === 0) {
    return;
  }
  const frozenEntries = await applyEntries(db, {
    warehouseId,
    userId,
    entries: JSON.stringify(entries),
  });
  if (frozenEntries.length > 0) {
    throw new HttpError(409, 'frozen', FROZEN_MESSAGE);
  }
}
