import { and, eq, ilike, or, sql } from 'drizzle-orm';
import { listIds } from './relatedRows.js';
import { matchAny } from './statements.js';

const MAX_RARE_MATCHES = 500;
const SHORT_TEXT_PATTERN = /^([a-z][a-z\d]?|\d[a-z])$/i;
// ASCII punctuation is spelled out, since pg_trgm takes no trigram from \m or \W.
const WORD_START_REGEX = '(^|[ -/:-@[-`{-~])';

/**
 * The condition that any of `columns` contains `text`; undefined if `text` is empty. One or two
 * letters match only the start of a word, since elsewhere they make no trigram to look up. Digits
 * alone are common enough to need no index.
 */
export function matchSearch(text, columns) {
  if (!text) {
    return undefined;
  }
  if (SHORT_TEXT_PATTERN.test(text)) {
    return or(...columns.map(column => sql`${column} ~* ${WORD_START_REGEX + text}`));
  }
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  return or(...columns.map(column => ilike(column, pattern)));
}

/** Returns the ids of the warehouse's rows that meet `condition`, or null if there are many. */
export async function findRareMatchIds(db, warehouseId, table, condition) {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.warehouseId, warehouseId), condition))
    .limit(MAX_RARE_MATCHES + 1);
  return rows.length > MAX_RARE_MATCHES ? null : listIds(rows);
}

/**
 * The condition that the row of `table`, which the query joins by `foreignKey`, meets `condition`.
 * No index serves an OR across joined tables, so rare matches are resolved to ids first. Common
 * ones are tested row by row, which fills a page sooner than collecting them all would.
 */
export async function matchJoinedRow(db, warehouseId, { table, foreignKey, condition }) {
  const ids = await findRareMatchIds(db, warehouseId, table, condition);
  return ids ? matchAny(foreignKey, ids) : condition;
}
