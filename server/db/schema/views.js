// The business system's read-only interface, documented in docs/integration.md. Columns may be
// added at the end of a view, but none may be renamed, retyped or removed.
import { sql } from 'drizzle-orm';
import { pgSchema } from 'drizzle-orm/pg-core';
import { selectAvailableQuantity, selectIsFrozen } from '../../stock/expressions.js';

export const integrationSchema = pgSchema('integration');

/** The server never reads these views, so Drizzle needs no description of their columns. */
function defineView(name, query) {
  return integrationSchema.view(name, {}).as(query);
}

export const availableStockView = defineView(
  'available_stock',
  sql`select items.warehouse_id, warehouses.name as warehouse_name,
    items.id as item_id, items.sku, items.name as item_name, items.unit, items.active,
    coalesce(sum(stock.qty_on_hand), 0) as qty_on_hand,
    coalesce(sum(stock.qty_reserved), 0) as qty_reserved,
    sum(${selectAvailableQuantity()}) as qty_available,
    coalesce(sum(stock.qty_on_hand) filter (where ${selectIsFrozen()}), 0) as qty_frozen
  from items
    join warehouses on warehouses.id = items.warehouse_id
    left join stock on stock.item_id = items.id
    left join locations on locations.id = stock.location_id
  group by items.id, warehouses.name`,
);

export const stockByLocationView = defineView(
  'stock_by_location',
  sql`select stock.warehouse_id, stock.item_id, items.sku, items.unit,
    stock.location_id, locations.code as location_code, locations.zone::text,
    stock.qty_on_hand, stock.qty_reserved, ${selectAvailableQuantity()} as qty_available,
    ${selectIsFrozen()} as frozen
  from stock
    join items on items.id = stock.item_id
    join locations on locations.id = stock.location_id
  where stock.qty_on_hand > 0`,
);

export const purchaseOrderStatusView = defineView(
  'purchase_order_status',
  sql`select orders.warehouse_id, orders.id as order_id, orders.ref, orders.supplier_name,
    orders.status::text, orders.created_at,
    lines.position + 1 as line_number, lines.item_id, items.sku, items.unit,
    lines.qty_expected, lines.qty_received
  from purchase_orders orders
    join purchase_order_lines lines on lines.order_id = orders.id
    join items on items.id = lines.item_id`,
);

export const salesOrderStatusView = defineView(
  'sales_order_status',
  sql`select orders.warehouse_id, orders.id as order_id, orders.ref, orders.customer_name,
    orders.status::text, orders.created_at, handovers.handed_over_at as shipped_at,
    orders.balance_order_id,
    lines.position + 1 as line_number, lines.item_id, items.sku, items.unit,
    lines.qty_ordered, lines.qty_picked, lines.qty_packed,
    case when orders.status in ('picked', 'packed', 'shipped')
      then lines.qty_ordered - lines.qty_picked end as qty_short
  from sales_orders orders
    join sales_order_lines lines on lines.order_id = orders.id
    join items on items.id = lines.item_id
    left join shipments on shipments.sales_order_id = orders.id
    left join handovers on handovers.id = shipments.handover_id`,
);

export const parcelStatusView = defineView(
  'parcel_status',
  sql`select shipments.warehouse_id, orders.id as order_id, orders.ref,
    parcels.label, parcels.weight_kg, shipments.status::text,
    couriers.name as courier_name, handovers.handed_over_at
  from parcels
    join shipments on shipments.id = parcels.shipment_id
    join sales_orders orders on orders.id = shipments.sales_order_id
    left join handovers on handovers.id = shipments.handover_id
    left join couriers on couriers.id = handovers.courier_id`,
);
