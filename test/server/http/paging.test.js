import { sql } from 'drizzle-orm';
import { closeDatabase, openDatabase } from '../../../server/db/connection.js';
import { matchSearch } from '../../../server/db/search.js';
import { fetchPage } from '../../../server/http/paging.js';
import { createTestDatabase } from '../../support/database.js';

// Many rows tie on rank, and the timestamps differ by microseconds only.
const SAMPLE_ROWS = sql`(
  select id, id % 3 as rank, timestamptz '2027-01-01' + id % 4 * interval '1 microsecond' as at
  from generate_series(1, 23) as id
) as sample`;

let database;
let db;

beforeAll(async () => {
  database = await createTestDatabase({ isEmpty: true });
  db = openDatabase(database.url);
});
afterAll(async () => {
  await closeDatabase(db);
  await database.drop();
});

async function fetchAllPages(sortKeys, limit, cursor) {
  const { data, next } = await fetchPage({ limit, cursor }, sortKeys, page =>
    db
      .select({ id: sql`id`, cursor: page.cursor })
      .from(SAMPLE_ROWS)
      .where(page.condition),
  );
  return next ? [...data, ...(await fetchAllPages(sortKeys, limit, next))] : data;
}

test.each([
  ['asc', 'asc', 'asc'],
  ['desc', 'desc', 'desc'],
  ['asc', 'desc', 'desc'],
  ['desc', 'asc', 'desc'],
])('pages sorted %s, %s, %s join up to the whole list', async (first, second, third) => {
  const sortKeys = [
    [sql`rank`, first],
    [sql`at`, second],
    [sql`id`, third],
  ];

  const rows = await fetchAllPages(sortKeys, 4);

  expect(rows).toHaveLength(23);
  expect(rows).toEqual(await fetchAllPages(sortKeys, 200));
});

test.each([
  ['%', ['50% off']],
  ['_', ['a_b']],
  ['\\', ['c\\d']],
  ['OFF', ['50% off']],
  ['Of', ['50% off']],
  ['b', ['a_b']],
  ['ff', []],
  ['0', ['50% off']],
])('a search for %s finds %j', async (text, expectedNames) => {
  const rows = await db
    .select({ name: sql`name` })
    .from(sql`(values ('50% off'), ('a_b'), (${'c\\d'})) as sample(name)`)
    .where(matchSearch(text, [sql`name`]));

  expect(rows.map(row => row.name)).toEqual(expectedNames);
});
