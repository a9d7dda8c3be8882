/**
 * Each function takes the actor and describes one export: `columns` by heading, the `table` that
 * scopes it to the warehouse, its `joins`, its `order`, and the `timeColumn` that a period filters.
 */
import {
  COUNT_STATUS_LABELS,
  DISCREPANCY_TYPE_LABELS,
  MOVEMENT_REASON_LABELS,
  PROBLEM_REASON_LABELS,
  TASK_TYPE_LABELS,
  ZONE_LABELS,
} from '@shelfhand/domain/vocabulary.js';
import { eq, sql } from 'drizzle-orm';
import { selectMemberName } from '../db/relatedRows.js';
import {
  countLines,
  counts,
  couriers,
  discrepancies,
  handovers,
  items,
  locations,
  movements,
  parcels,
  salesOrders,
  shipments,
  stock,
  tasks,
} from '../db/schema/index.js';
import { selectAvailableQuantity, selectIsFrozen } from '../stock/expressions.js';

const ITEM_COLUMNS = { SKU: items.sku, Name: items.name, Unit: items.unit };

// A quantity has at most 15 digits, which a double holds exactly. As text, "-2" would be escaped.
const selectNumber = value => sql`(${value})::float8`;

const selectYesOrNo = condition => sql`case when ${condition} then 'Yes' else 'No' end`;

function selectLocalTime(column, timezone) {
  return sql`to_char(${column} at time zone ${timezone}, 'YYYY-MM-DD HH24:MI:SS')`;
}

function selectLabel(column, labels) {
  return sql`coalesce(${JSON.stringify(labels)}::jsonb ->> ${column}::text, ${column}::text)`;
}

function listItemAndLocationJoins(table) {
  return [
    [items, eq(items.id, table.itemId)],
    [locations, eq(locations.id, table.locationId)],
  ];
}

function defineStockExport() {
  return {
    table: stock,
    joins: listItemAndLocationJoins(stock),
    order: [items.sku, locations.code],
    columns: {
      ...ITEM_COLUMNS,
      Location: locations.code,
      Zone: selectLabel(locations.zone, ZONE_LABELS),
      'On hand': selectNumber(stock.qtyOnHand),
      Reserved: selectNumber(stock.qtyReserved),
      Available: selectNumber(selectAvailableQuantity()),
      Frozen: selectYesOrNo(selectIsFrozen()),
    },
  };
}

function defineMovementExport({ warehouseId, timezone }) {
  return {
    table: movements,
    joins: [...listItemAndLocationJoins(movements), [tasks, eq(tasks.id, movements.taskId)]],
    order: [movements.id],
    timeColumn: movements.createdAt,
    columns: {
      Time: selectLocalTime(movements.createdAt, timezone),
      ...ITEM_COLUMNS,
      Location: locations.code,
      Change: selectNumber(movements.qty),
      Reason: selectLabel(movements.reason, MOVEMENT_REASON_LABELS),
      Task: selectLabel(tasks.type, TASK_TYPE_LABELS),
      Reference: tasks.ref,
      By: selectMemberName(warehouseId, movements.userId),
    },
  };
}

function defineVarianceExport({ warehouseId, timezone }) {
  return {
    table: counts,
    joins: [
      [countLines, eq(countLines.countId, counts.id)],
      ...listItemAndLocationJoins(countLines),
    ],
    condition: sql`${countLines.countedQty} is not null`,
    order: [counts.createdAt, counts.id, countLines.round, locations.code, items.sku],
    timeColumn: counts.createdAt,
    columns: {
      Count: counts.ref,
      Opened: selectLocalTime(counts.createdAt, timezone),
      Status: selectLabel(counts.status, COUNT_STATUS_LABELS),
      Round: countLines.round,
      ...ITEM_COLUMNS,
      Location: locations.code,
      System: selectNumber(countLines.systemQty),
      Counted: selectNumber(countLines.countedQty),
      Variance: selectNumber(countLines.variance),
      Booked: selectYesOrNo(
        sql`${counts.status} = 'approved' and ${countLines.round} = ${counts.round}`,
      ),
      Closed: selectLocalTime(counts.closedAt, timezone),
      'Closed by': selectMemberName(warehouseId, counts.closedBy),
    },
  };
}

function defineDiscrepancyExport({ warehouseId, timezone }) {
  return {
    table: discrepancies,
    joins: [
      [tasks, eq(tasks.id, discrepancies.taskId)],
      ...listItemAndLocationJoins(discrepancies),
    ],
    order: [discrepancies.createdAt, discrepancies.id],
    timeColumn: discrepancies.createdAt,
    columns: {
      Reported: selectLocalTime(discrepancies.createdAt, timezone),
      Type: selectLabel(discrepancies.type, DISCREPANCY_TYPE_LABELS),
      Task: selectLabel(tasks.type, TASK_TYPE_LABELS),
      Reference: tasks.ref,
      'Supplier or customer': tasks.partyName,
      ...ITEM_COLUMNS,
      Location: locations.code,
      Quantity: selectNumber(discrepancies.qty),
      Reason: selectLabel(discrepancies.reason, PROBLEM_REASON_LABELS),
      'Operator note': sql`${discrepancies.details} ->> 'note'`,
      'Reported by': selectMemberName(warehouseId, discrepancies.reportedBy),
      Resolved: selectLocalTime(discrepancies.resolvedAt, timezone),
      'Resolved by': selectMemberName(warehouseId, discrepancies.resolvedBy),
      'Resolution note': discrepancies.note,
    },
  };
}

function defineHandoverExport({ warehouseId, timezone }) {
  return {
    table: handovers,
    joins: [
      [couriers, eq(couriers.id, handovers.courierId)],
      [shipments, eq(shipments.handoverId, handovers.id)],
      [salesOrders, eq(salesOrders.id, shipments.salesOrderId)],
      [parcels, eq(parcels.shipmentId, shipments.id)],
    ],
    order: [handovers.handedOverAt, handovers.id, salesOrders.ref, parcels.position],
    timeColumn: handovers.handedOverAt,
    columns: {
      'Handed over': selectLocalTime(handovers.handedOverAt, timezone),
      'Time on the phone': selectLocalTime(handovers.deviceTime, timezone),
      Courier: couriers.name,
      Receiver: handovers.receiverName,
      Operator: selectMemberName(warehouseId, handovers.operatorId),
      Order: salesOrders.ref,
      Customer: salesOrders.customerName,
      Parcel: parcels.label,
      'Weight (kg)': selectNumber(parcels.weightKg),
    },
  };
}

export const EXPORT_DEFINITIONS = {
  stock: defineStockExport,
  movements: defineMovementExport,
  variances: defineVarianceExport,
  discrepancies: defineDiscrepancyExport,
  handovers: defineHandoverExport,
};
