// Locks a task and reads all that judging a segment of actions needs.
import { getScanKeys } from '@shelfhand/domain/barcodes/codeKeys.js';
import { and, eq, sql } from 'drizzle-orm';
import { buildWarehouseLock } from '../db/locks.js';
import { tasks } from '../db/schema/index.js';
import { definePreparedStatement } from '../db/statements.js';
import { getSnapshotFields } from '../tasks/snapshots.js';

const WAREHOUSE_ID = sql.placeholder('warehouseId');
const IS_REQUESTED_TASK = and(
  eq(tasks.id, sql.placeholder('taskId')),
  eq(tasks.warehouseId, WAREHOUSE_ID),
);

// The subquery does not depend on the row, so it runs before the row is locked.
const lockTask = definePreparedStatement('lock_task', db =>
  db
    .select({ formerAssigneeIds: tasks.formerAssigneeIds })
    .from(tasks)
    .where(
      and(
        sql`(select ${buildWarehouseLock(WAREHOUSE_ID, 'shared')}) is not null`,
        IS_REQUESTED_TASK,
      ),
    )
    .for('no key update'),
);

// A statement of its own, so that it sees what was committed while the lock was awaited.
const readTask = definePreparedStatement('read_task', db =>
  db
    .select({
      task: getSnapshotFields(sql.placeholder('oldestAsOf')),
      storedAnswers: sql`(
        select json_agg(answer) from (
          select uuid, fingerprint, status, body from requests
          where user_id = ${sql.placeholder('userId')}
            and uuid = any((select ${sql.placeholder('uuids')}::uuid[])::uuid[])
        ) as answer
      )`,
      codes: sql`(
        select json_agg(json_build_array(key, entry)) from codes
        where codes.warehouse_id = tasks.warehouse_id and entry is not null
          and key = any((select ${sql.placeholder('keys')}::text[])::text[])
      )`,
    })
    .from(tasks)
    .where(IS_REQUESTED_TASK),
);

function listCodeKeys({ code, parcels = [] }) {
  return [code, ...parcels.map(parcel => parcel.label)].flatMap(getScanKeys);
}

/** Returns `{task, formerAssigneeIds, storedAnswers, findCode}`; `{}` if there is no such task. */
export async function lockAndReadSegment(db, { warehouseId, userId }, commands) {
  const actions = commands.map(command => command.action);
  const asOfValues = actions.flatMap(action => action.asOf ?? []);
  const parameters = {
    warehouseId,
    userId,
    taskId: commands[0].taskId,
    uuids: actions.map(action => action.uuid),
    keys: [...new Set(actions.flatMap(listCodeKeys))],
    oldestAsOf: asOfValues.length > 0 ? Math.min(...asOfValues) : null,
  };
  const [[lockedRow], [row]] = await Promise.all([
    lockTask(db, parameters),
    readTask(db, parameters),
  ]);
  if (!lockedRow) {
    return {};
  }
  const entriesByKey = new Map(row.codes);
  return {
    task: row.task,
    formerAssigneeIds: lockedRow.formerAssigneeIds,
    storedAnswers: row.storedAnswers ?? [],
    findCode: key => entriesByKey.get(key),
  };
}
