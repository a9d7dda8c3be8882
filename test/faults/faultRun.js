// Runs the workload through killed servers, cut connections and database restarts, then audits it.
import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { closeDatabase, openDatabase } from '../../server/db/connection.js';
import { importFile } from '../support/imports.js';
import { startMailbox } from '../support/mailbox.js';
import { createRandom } from '../sync/simulation/random.js';
import { listStockViolations } from '../support/stockEquations.js';
import { createTestWarehouse } from '../support/warehouse.js';
import { startServerPair } from './serverPair.js';
import { runCounter, runPicker } from './workload.js';

const FAULT_INTERVAL_MS = 700;
// JAR runs out during the run, so releases compete for its last units.
const OPENING_STOCK = [
  'MUG,A-01,90000',
  'MUG,A-02,50',
  'TWL,A-02,90000',
  'JAR,A-01,20',
  'JAR,A-02,20',
];

async function createContext(db, servers, random) {
  const warehouse = await createTestWarehouse({ db, url: servers.getUrl() });
  const { supervisor } = warehouse;
  await importFile(supervisor, 'items', ['sku,name', 'MUG,Mug', 'TWL,Tea towel', 'JAR,Glass jar']);
  await importFile(supervisor, 'locations', ['code,zone', 'A-01,storage', 'A-02,storage']);
  await importFile(supervisor, 'stock', ['sku,location,qty', ...OPENING_STOCK]);
  return { servers, warehouse, random, items: (await supervisor.get('/items')).data };
}

function cutConnections(db) {
  return db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
}

async function injectFaults({ db, database, servers, roundCount }) {
  for (let round = 0; round < roundCount; round += 1) {
    const faults = [
      () => servers.killAndRestart(round % 2),
      () => cutConnections(db),
      database.restart,
    ];
    for (const injectFault of faults.filter(Boolean)) {
      await delay(FAULT_INTERVAL_MS);
      await injectFault();
    }
  }
}

async function auditDatabase(db, warehouseId, acknowledged) {
  const { rows: mismatchedActions } = await db.execute(sql`
    select action.*
    from json_to_recordset(${JSON.stringify(acknowledged)}) as action(uuid uuid, kind text, status int)
    left join requests on requests.uuid = action.uuid
    left join (select id, count(*) from scan_events group by id) as scans on scans.id = action.uuid
    where requests.status is distinct from action.status
      or (action.kind is not null and scans.count is distinct from 1)`);
  const { rows: itemTotals } = await db.execute(sql`
    select sku,
      (select sum(qty) from movements where item_id = items.id and reason = 'opening')::int as opening,
      (select coalesce(sum(qty_picked), 0) from sales_order_lines where item_id = items.id)::int as picked,
      (select sum(qty_reserved) from stock where item_id = items.id)::int as reserved
    from items`);
  return {
    mismatchedActions,
    bookedUnitCount: itemTotals.reduce((total, { picked }) => total + picked, 0),
    oversoldItems: itemTotals.filter(
      ({ opening, picked, reserved }) => picked + reserved > opening,
    ),
    stockViolations: await listStockViolations(db, warehouseId),
  };
}

async function runWorkload(context, operatorCount, runFaults) {
  const operators = [];
  while (operators.length < operatorCount) {
    operators.push(await context.warehouse.addUser('operator'));
  }
  const controller = new AbortController();
  const [actionLists, approvedCount] = await Promise.all([
    Promise.all(operators.map(operator => runPicker(context, operator, controller.signal))),
    runCounter(context, controller.signal),
    runFaults().finally(() => controller.abort()),
  ]);
  return { acknowledged: actionLists.flat(), approvedCount };
}

/** Each round kills a server, cuts all connections and, if it can, restarts `database`. */
export async function runWithFaults({ database, operatorCount, roundCount, seed }) {
  const random = createRandom(seed);
  const mailbox = await startMailbox();
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    REQUESTS_PER_MINUTE: '1000000',
  };
  const servers = await startServerPair(environment, random);
  const db = openDatabase(database.url, { poolSize: 1 });
  try {
    const context = await createContext(db, servers, random);
    const runFaults = () => injectFaults({ db, database, servers, roundCount });
    const { acknowledged, approvedCount } = await runWorkload(context, operatorCount, runFaults);
    return {
      ...servers.tally,
      ...(await auditDatabase(db, context.warehouse.id, acknowledged)),
      approvedCount,
      actionCount: acknowledged.length,
      acknowledgedUnitCount: acknowledged.filter(
        ({ kind, status }) => kind === 'item' && status === 200,
      ).length,
      unsavedActions: acknowledged.filter(({ message }) => message?.includes('could not save')),
    };
  } finally {
    await Promise.all([servers.stop(), closeDatabase(db), mailbox.stop()]);
  }
}
