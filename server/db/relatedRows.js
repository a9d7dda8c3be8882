import { and, eq, inArray, sql } from 'drizzle-orm';
import { matchSearch } from './search.js';

const MAX_RARE_MATCHES = 500;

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

/**
 * The condition that the row of `table`, which the query joins by `foreignKey`, has `text` in one
 * of `columns`. Rare text is resolved to ids through the search index. Common text is tested row
 * by row instead, which fills a page sooner than collecting every match would.
 */
export async function matchJoinedSearch(db, warehouseId, text, { table, foreignKey, columns }) {
  const hasText = matchSearch(text, columns);
  const matches = await db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.warehouseId, warehouseId), hasText))
    .limit(MAX_RARE_MATCHES + 1);
  return matches.length > MAX_RARE_MATCHES ? hasText : inArray(foreignKey, listIds(matches));
}
