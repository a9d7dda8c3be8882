// Reads tasks in the form that the flows take: with their lines, codes, freezes and conflicts.
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { selectMemberName } from '../db/relatedRows.js';
import { tasks } from '../db/schema/index.js';
import { matchAny } from '../db/statements.js';
import { createNotFoundError } from '../http/errors.js';

const ITEM_IDS = sql`array(select item_id from task_lines where task_id = tasks.id)`;

const LOCATION_IDS = sql`array(
  select unnest(array[from_location_id, to_location_id]) from task_lines where task_id = tasks.id
  union all select jsonb_array_elements_text(tasks.details -> 'locationIds')::uuid
)`;

const LINES = sql`(
  select coalesce(json_agg(line), '[]') from (
    select id, item_id as "itemId", from_location_id as "fromLocationId",
      to_location_id as "toLocationId", order_line_id as "orderLineId", qty_target as "qtyTarget",
      qty_limit as "qtyLimit", qty_done as "qtyDone", reason, status, scanned
    from task_lines where task_id = tasks.id order by position
  ) as line
)`;

const ITEMS = sql`(
  select coalesce(json_object_agg(item.id, item), '{}') from (
    select id, sku, name, unit, barcode, barcodes, active from items where id = any(${ITEM_IDS})
  ) as item
)`;

const LOCATIONS = sql`(
  select coalesce(json_object_agg(location.id, location), '{}') from (
    select id, code, barcode, zone, pick_seq as "pickSeq", active
    from locations where id = any(${LOCATION_IDS})
  ) as location
)`;

// A conflict binds only the operator whose phone caused it.
const IS_OWN_CONFLICT = sql`
  discrepancies.task_id = tasks.id and discrepancies.type = 'conflict'
  and discrepancies.reported_by = tasks.assignee_id`;

const CONFLICTS = sql`(
  select coalesce(json_agg(
    discrepancies.details - 'refusals'
      || jsonb_build_object('id', discrepancies.id, 'resolved', resolved, 'message', reason)
    order by discrepancies.created_at
  ), '[]')
  from discrepancies where ${IS_OWN_CONFLICT}
)`;

// Counts tick the clock under the exclusive warehouse lock and conflicts under the shared one,
// so a copy with this value has seen every count and own conflict up to it.
const AS_OF = sql`greatest(
  (select last_count_clock from warehouses where warehouses.id = tasks.warehouse_id),
  (select max((discrepancies.details ->> 'clock')::bigint) from discrepancies where ${IS_OWN_CONFLICT})
)`.mapWith(Number);

/** Active freezes, and lifted ones later than `oldestAsOf`. A put-away can go to any shelf. */
function selectFreezes(oldestAsOf) {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'locationId', location_id, 'itemId', item_id, 'clock', clock, 'active', active
    )), '[]')
    from (
      select * from freezes
      where tasks.type = 'pick' and active and location_id = any(${LOCATION_IDS})
        and exists (select from freezes where active and warehouse_id = tasks.warehouse_id)
      union all select * from freezes
      where tasks.type = 'putaway' and active and warehouse_id = tasks.warehouse_id
      union all select * from freezes
      where tasks.type in ('pick', 'putaway') and not active
        and warehouse_id = tasks.warehouse_id and clock > (select ${oldestAsOf}::bigint)
    ) as scope
    where item_id is null or item_id = any(${ITEM_IDS})
  )`;
}

/** With getStateFields, the selection for a query on `tasks`. This part grows with the task. */
export const CONTENT_FIELDS = { lines: LINES, items: ITEMS, locations: LOCATIONS };

export function getStateFields(oldestAsOf = null) {
  const columns = { ...getTableColumns(tasks) };
  delete columns.formerAssigneeIds;
  delete columns.revision;
  return {
    ...columns,
    assigneeName: selectMemberName(tasks.warehouseId, tasks.assigneeId),
    asOf: AS_OF,
    freezes: selectFreezes(oldestAsOf),
    conflicts: CONFLICTS,
  };
}

/** Loads the warehouse's tasks that match `condition`, most urgent first. */
export function loadTasksWhere(db, warehouseId, condition) {
  return db
    .select({ ...getStateFields(), ...CONTENT_FIELDS })
    .from(tasks)
    .where(and(eq(tasks.warehouseId, warehouseId), condition))
    .orderBy(tasks.priority, tasks.createdAt, tasks.id);
}

export function loadTasks(db, warehouseId, taskIds) {
  return loadTasksWhere(db, warehouseId, matchAny(tasks.id, taskIds));
}

export async function loadTask(db, warehouseId, taskId) {
  const [task] = await loadTasks(db, warehouseId, [taskId]);
  if (!task) {
    throw createNotFoundError('task');
  }
  return task;
}
