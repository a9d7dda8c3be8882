// Locks a task and reads all that judging a segment of actions needs.
import { getScanKeys } from '@shelfhand/domain/barcodes/codeKeys.js';
import { and, eq, sql } from 'drizzle-orm';
import { buildWarehouseLock } from '../db/locks.js';
import { tasks } from '../db/schema/index.js';
import { definePreparedStatement } from '../db/statements.js';
import { CONTENT_FIELDS, getStateFields } from '../tasks/snapshots.js';
import { isAnsweredWithTask } from './answers.js';
import { getCachedContent, hasStaleCode } from './contentCache.js';

const WAREHOUSE_ID = sql.placeholder('warehouseId');
const IS_REQUESTED_TASK = eq(tasks.id, sql.placeholder('taskId'));

// The subquery does not depend on the row, so it runs before the row is locked.
const lockTask = definePreparedStatement('lock_task', db =>
  db
    .select({ formerAssigneeIds: tasks.formerAssigneeIds, revision: tasks.revision })
    .from(tasks)
    .where(
      and(
        sql`(select ${buildWarehouseLock(WAREHOUSE_ID, 'shared')}) is not null`,
        IS_REQUESTED_TASK,
        eq(tasks.warehouseId, WAREHOUSE_ID),
      ),
    )
    .for('no key update'),
);

// A statement of its own, so that it sees what was committed while the lock was awaited. Each
// LIMIT keeps its look-up a probe of the whole primary key, whatever the table's statistics say,
// and the subquery hides the user id from the planner, which would otherwise plan every call anew.
const readState = definePreparedStatement('read_task_state', db =>
  db
    .select({
      state: getStateFields(sql.placeholder('oldestAsOf')),
      storedAnswers: sql`(
        select json_agg(answer) from json_array_elements_text(${sql.placeholder('uuids')}), lateral (
          select uuid, fingerprint, status, body from requests
          where user_id = (select ${sql.placeholder('userId')}::uuid) and uuid = value::uuid
          limit 1
        ) as answer
      )`,
      codes: sql`(
        select json_agg(json_build_array(key, entry))
        from json_array_elements_text(${sql.placeholder('keys')}), lateral (
          select key, entry from codes
          where codes.warehouse_id = tasks.warehouse_id and key = value and entry is not null limit 1
        ) as code
      )`,
    })
    .from(tasks)
    .where(IS_REQUESTED_TASK),
);

const readContent = definePreparedStatement('read_task_content', db =>
  db.select(CONTENT_FIELDS).from(tasks).where(IS_REQUESTED_TASK),
);

function listCodeKeys({ code, parcels = [] }) {
  return [code, ...parcels.map(parcel => parcel.label)].flatMap(getScanKeys);
}

/** Start and Finish answer with the whole task, so they never use the cache. */
async function loadTaskContent(db, state, { revision, actions, keys, findCode }) {
  const { revision: cachedRevision, ...cachedContent } = getCachedContent(state.id) ?? {};
  const cachedTask = { ...state, ...cachedContent };
  if (
    cachedRevision === revision &&
    !actions.some(isAnsweredWithTask) &&
    !hasStaleCode(cachedTask, keys, findCode)
  ) {
    return cachedTask;
  }
  const [content] = await readContent(db, { taskId: state.id });
  return { ...state, ...content };
}

/** Returns `{task, formerAssigneeIds, storedAnswers, findCode}`; `{}` if there is no such task. */
export async function lockAndReadSegment(db, { warehouseId, userId }, commands) {
  const actions = commands.map(command => command.action);
  const asOfValues = actions.flatMap(action => action.asOf ?? []);
  const keys = [...new Set(actions.flatMap(listCodeKeys))];
  const parameters = {
    warehouseId,
    userId,
    taskId: commands[0].taskId,
    uuids: JSON.stringify(actions.map(action => action.uuid)),
    keys: JSON.stringify(keys),
    oldestAsOf: asOfValues.length > 0 ? Math.min(...asOfValues) : null,
  };
  const [[lockedRow], [row]] = await Promise.all([
    lockTask(db, parameters),
    readState(db, parameters),
  ]);
  if (!lockedRow) {
    return {};
  }
  const { formerAssigneeIds, revision } = lockedRow;
  const entriesByKey = new Map(row.codes);
  const findCode = key => entriesByKey.get(key);
  const task = await loadTaskContent(db, row.state, { revision, actions, keys, findCode });
  return { task, formerAssigneeIds, storedAnswers: row.storedAnswers ?? [], findCode };
}
