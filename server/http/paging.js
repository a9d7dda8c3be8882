import { and, asc, desc, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { HttpError } from './errors.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const MAX_SEARCH_LENGTH = 200;
const MAX_CURSOR_LENGTH = 2000;

const DIRECTIONS = {
  asc: { buildOrder: asc, operator: sql`>` },
  desc: { buildOrder: desc, operator: sql`<` },
};

export const pageQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .max(MAX_SEARCH_LENGTH, `Search for ${MAX_SEARCH_LENGTH} characters or fewer.`)
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
});

export function encodeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor(cursor, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new HttpError(400, 'invalid_input', 'cursor: not a value that this list returned.');
  }
}

/** Returns sort keys for `fetchPage`. */
export function sortNewestFirst(table, timeColumn = table.createdAt) {
  return [
    [timeColumn, 'desc'],
    [table.id, 'desc'],
  ];
}

/** The condition that a row sorts after the row whose sort keys are `values`. */
function buildAfterCondition(sortKeys, values) {
  const [[firstColumn, firstDirection], ...laterKeys] = sortKeys;
  const { operator } = DIRECTIONS[firstDirection];
  if (laterKeys.every(([, direction]) => direction === firstDirection)) {
    // Drizzle renders an array as a row, and a row comparison is one index seek.
    return sql`${sortKeys.map(([column]) => column)} ${operator} ${values}`;
  }
  const [firstValue, ...laterValues] = values;
  return and(
    sql`(${firstColumn}) ${operator}= ${firstValue}`,
    or(sql`(${firstColumn}) <> ${firstValue}`, buildAfterCondition(laterKeys, laterValues)),
  );
}

/**
 * Runs a keyset-paged query and returns `{data, next}`.
 *
 * `sortKeys` is a list of `[column, 'asc' | 'desc']`, non-null and together unique.
 * `buildSelect(page)` must select `cursor: page.cursor` and filter by `page.condition`.
 */
export async function fetchPage({ limit = DEFAULT_PAGE_SIZE, cursor }, sortKeys, buildSelect) {
  // As text, timestamps keep the microseconds that a JavaScript Date would drop.
  const keysAsText = sortKeys.map(([column]) => sql`(${column})::text`);
  const rows = await buildSelect({
    cursor: sql`json_build_array(${sql.join(keysAsText, sql`, `)})`,
    condition: cursor
      ? buildAfterCondition(
          sortKeys,
          decodeCursor(cursor, z.array(z.string()).length(sortKeys.length)),
        )
      : undefined,
  })
    .orderBy(...sortKeys.map(([column, direction]) => DIRECTIONS[direction].buildOrder(column)))
    .limit(limit + 1);

  const data = rows.slice(0, limit);
  const next = rows.length > limit ? encodeCursor(data.at(-1).cursor) : null;
  for (const row of data) {
    delete row.cursor;
  }
  return { data, next };
}
