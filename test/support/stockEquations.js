import { sql } from 'drizzle-orm';

// Each query selects the rows that break one equation.
const EQUATIONS = {
  'on hand equals the sum of movements': warehouseId => sql`
    select item_id, location_id, sum(qty) as difference from (
      select item_id, location_id, qty_on_hand as qty from stock where warehouse_id = ${warehouseId}
      union all select item_id, location_id, -qty from movements where warehouse_id = ${warehouseId}
    ) as entry group by 1, 2 having sum(qty) <> 0`,

  'reserved is between 0 and on hand': warehouseId => sql`
    select * from stock
    where warehouse_id = ${warehouseId} and qty_reserved not between 0 and qty_on_hand`,

  'reserved equals what open pick lines still need': warehouseId => sql`
    select item_id, location_id, sum(qty) as difference from (
      select item_id, location_id, qty_reserved as qty from stock where warehouse_id = ${warehouseId}
      union all select item_id, from_location_id, qty_done - qty_target
      from task_lines join tasks on tasks.id = task_id
      where warehouse_id = ${warehouseId} and type = 'pick' and task_lines.status = 'open'
        and tasks.status not in ('done', 'cancelled')
    ) as entry group by 1, 2 having sum(qty) <> 0`,

  'picked goods are carried on order lines': warehouseId => sql`
    select item_id, sum(qty) as difference from (
      select item_id, qty from movements
      where warehouse_id = ${warehouseId} and reason in ('pick', 'return')
      union all select item_id, qty_picked
      from sales_order_lines join sales_orders on sales_orders.id = order_id
      where warehouse_id = ${warehouseId}
    ) as entry group by 1 having sum(qty) <> 0`,

  'receipts equal what purchase orders have received': warehouseId => sql`
    select item_id, sum(qty) as difference from (
      select item_id, qty from movements where warehouse_id = ${warehouseId} and reason = 'receipt'
      union all select item_id, -qty_received
      from purchase_order_lines join purchase_orders on purchase_orders.id = order_id
      where warehouse_id = ${warehouseId}
    ) as entry group by 1 having sum(qty) <> 0`,

  'everything in staging has a put-away or is offered for one': warehouseId => sql`
    select item_id, sum(qty) as difference from (
      select item_id, qty_on_hand as qty from stock join locations on locations.id = location_id
      where stock.warehouse_id = ${warehouseId} and zone = 'staging'
      union all select item_id, -qty_target from task_lines join tasks on tasks.id = task_id
      where warehouse_id = ${warehouseId} and type = 'putaway' and task_lines.status <> 'short'
        and (tasks.status not in ('done', 'cancelled')
          or (awaits_replacement and task_lines.status = 'open'))
    ) as entry group by 1 having sum(qty) <> 0`,
};

/** Lists `{equation, rows}` for each stock equation that does not hold in the warehouse. */
export async function listStockViolations(db, warehouseId) {
  const violations = [];
  for (const [equation, buildQuery] of Object.entries(EQUATIONS)) {
    const { rows } = await db.execute(buildQuery(warehouseId));
    if (rows.length > 0) {
      violations.push({ equation, rows });
    }
  }
  return violations;
}
