import { sql } from 'drizzle-orm';
import { runTransaction } from '../../../server/db/transaction.js';

// What a refused request may write: counters, its stored answer, and the marks that it was seen.
const BOOKKEEPING_TABLES = ['rate_limits', 'requests', 'sign_in_codes', 'passkey_challenges'];
const BOOKKEEPING_COLUMNS = '{last_seen_at,last_action_uuid,revision}';

async function listTables(db) {
  const { rows } = await db.execute(sql`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
    group by table_name`);
  return rows;
}

function buildContentQuery(schema, tableName) {
  const row = `(to_jsonb(t) - '${BOOKKEEPING_COLUMNS}'::text[])::text`;
  return `(select string_agg(${row}, '' order by ${row}) from ${schema}.${tableName} t)`;
}

/** Returns every row of every table as one string. */
export async function dumpDatabase(db) {
  const queries = (await listTables(db)).map(({ name }) => buildContentQuery('public', name));
  const { rows } = await db.execute(sql.raw(`select concat(${queries.join(', ')}) as text`));
  return rows[0].text;
}

/** Copies every table, and returns functions that compare with the copy and restore it. */
export async function takeSnapshot(db) {
  const tables = await listTables(db);
  const buildScript = buildStatement => sql.raw(tables.map(buildStatement).join(';'));
  // Foreign keys are checked at the end of a statement, so within one the order does not matter.
  function buildSingleStatement(buildPart) {
    const parts = tables.map((table, index) => `part${index} as (${buildPart(table)})`);
    return sql.raw(`with ${parts.join(', ')} select`);
  }

  await db.execute(sql`create schema snapshot`);
  await db.execute(buildScript(({ name }) => `create table snapshot.${name} as table ${name}`));

  const comparison = tables
    .filter(({ name }) => !BOOKKEEPING_TABLES.includes(name))
    .map(
      ({ name }) => `select '${name}' as name
        where ${buildContentQuery('public', name)} is distinct from ${buildContentQuery('snapshot', name)}`,
    )
    .join(' union all ');

  async function listChangedTables() {
    const { rows } = await db.$client.query({ name: 'compare_snapshot', text: comparison });
    return rows.map(row => row.name);
  }

  function restore() {
    return runTransaction(db, async tx => {
      await tx.execute(buildScript(({ name }) => `alter table ${name} disable trigger user`));
      await tx.execute(buildSingleStatement(({ name }) => `delete from ${name}`));
      await tx.execute(
        buildSingleStatement(
          ({ name, columns }) =>
            `insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name}`,
        ),
      );
      await tx.execute(sql`set constraints all immediate`);
      await tx.execute(buildScript(({ name }) => `alter table ${name} enable trigger user`));
    });
  }

  return { listChangedTables, restore };
}
