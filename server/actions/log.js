// Stores each action's answer, for repeats, and a scan event for each scan.
import { MAX_SCAN_LENGTH } from '@shelfhand/domain/barcodes/codeKeys.js';
import { sql } from 'drizzle-orm';
import { requests } from '../db/schema/index.js';
import { definePreparedStatement, selectRecords, withExpressions } from '../db/statements.js';

const SCAN_COLUMNS = `id uuid, code text, kind scan_kind, source scan_source, result scan_result,
  message text, "deviceTime" timestamptz`;
const ANSWER_COLUMNS = 'uuid uuid, fingerprint text, status smallint, body json';

const insertLogRows = definePreparedStatement('log_actions', db => {
  const userId = sql.placeholder('userId');
  return withExpressions(db, {
    scans: sql`
      insert into scan_events
        (task_id, warehouse_id, user_id, id, code, kind, source, result, message, device_time)
      select ${sql.placeholder('taskId')}, ${sql.placeholder('warehouseId')}, ${userId}, *
      from ${selectRecords(sql.placeholder('scans'), SCAN_COLUMNS)} as scan`,
  }).insert(requests).select(sql`
      select ${userId}, uuid, fingerprint, status, body, clock_timestamp()
      from ${selectRecords(sql.placeholder('answers'), ANSWER_COLUMNS)} as answer`);
});

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function toStorableCode(code) {
  return code.slice(0, MAX_SCAN_LENGTH).toWellFormed().replaceAll('\0', '\uFFFD');
}

function toScanEvent({ action, verdict }) {
  return {
    id: action.uuid,
    code: toStorableCode(action.code),
    kind: action.kind ?? verdict.kind ?? 'item',
    source: action.source,
    result: verdict.result,
    message: verdict.message,
    deviceTime: action.deviceTime,
  };
}

export function logSteps(db, { warehouseId, userId }, taskId, steps) {
  const scans = steps.filter(({ action }) => action.type === 'scan').map(toScanEvent);
  const answers = steps.map(({ action, fingerprint, answer }) => ({
    uuid: action.uuid,
    fingerprint,
    ...answer,
  }));
  return insertLogRows(db, {
    warehouseId,
    userId,
    taskId,
    scans: JSON.stringify(scans),
    answers: JSON.stringify(answers),
  });
}
