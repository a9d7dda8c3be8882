import { sql } from 'drizzle-orm';

/** The name that the user in column `userId` has in the warehouse; null if there is no user. */
export function selectMemberName(warehouseId, userId) {
  // Nested, because Drizzle drops table names from the top level of a single-table selection.
  const isMember = sql`member.warehouse_id = ${warehouseId} and member.user_id = ${userId}`;
  return sql`(select member.display_name from memberships member where ${isMember})`;
}

/** Gives each parent a `field` that lists the `children` whose `parentId` is its id. */
export function attachChildren(parents, field, children) {
  const childrenByParentId = new Map(parents.map(parent => [parent.id, []]));
  for (const { parentId, ...child } of children) {
    childrenByParentId.get(parentId).push(child);
  }
  return parents.map(parent => ({ ...parent, [field]: childrenByParentId.get(parent.id) }));
}

export function listIds(rows) {
  return rows.map(row => row.id);
}
