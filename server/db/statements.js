// Building blocks for statements that run on every scan or take a whole list of rows.
import { sql } from 'drizzle-orm';
import { splitIntoBatches } from './batches.js';

/** Returns `(db, values) => rows`. The query is built and prepared once per Drizzle instance. */
export function definePreparedStatement(name, buildQuery) {
  const statementsByDb = new WeakMap();
  return (db, values) => {
    if (!statementsByDb.has(db)) {
      statementsByDb.set(db, buildQuery(db).prepare(name));
    }
    return statementsByDb.get(db).execute(values);
  };
}

/** Starts a query with the common table expressions in `expressionsByName`. */
export function withExpressions(db, expressionsByName) {
  const entries = Object.entries(expressionsByName);
  return db.with(...entries.map(([name, expression]) => db.$with(name, {}).as(expression)));
}

/**
 * A subquery over `json`, the text of a JSON array of objects, with SQL `columnDefinitions`.
 * The planner assumes 100 rows from a function, enough to scan a whole table to join one row.
 * A limit that it cannot evaluate (null means none) lowers the estimate, so it uses indexes.
 */
export function selectRecords(json, columnDefinitions) {
  return sql`(
    select * from json_to_recordset(${json}) as record(${sql.raw(columnDefinitions)})
    limit (select null::integer)
  )`;
}

/** Like `inArray`, with one parameter however many `values` there are. */
export function matchAny(column, values) {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Inserts any number of rows, in batches that stay under PostgreSQL's parameter limit. */
export async function insertRows(db, table, rows) {
  for (const batch of splitIntoBatches(rows)) {
    await db.insert(table).values(batch);
  }
}
