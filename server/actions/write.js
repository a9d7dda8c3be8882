// Stores the result of a judged segment.
import { diffLines } from '@shelfhand/domain/flows/lines.js';
import { subtractQuantities } from '@shelfhand/domain/quantities.js';
import { and, eq, inArray } from 'drizzle-orm';
import { markCountStarted } from '../counts/review.js';
import { discrepancies } from '../db/schema/index.js';
import { insertRows } from '../db/statements.js';
import { recordConflict } from '../discrepancies/conflicts.js';
import { publishChange } from '../live/publish.js';
import { lockSalesOrder } from '../orders/locking.js';
import { addPickedQuantities } from '../orders/progress.js';
import { setReusableTote } from '../orders/totes.js';
import { recordMovements } from '../stock/ledger.js';
import { completeTask } from '../tasks/completion.js';
import { saveTask } from '../tasks/storage.js';
import { cacheContent } from './contentCache.js';
import { logSteps } from './log.js';

function listMovements(task, steps) {
  return steps
    .flatMap(step => step.effects)
    .filter(effect => effect.type === 'movement')
    .map(effect => ({ ...effect.movement, taskId: task.id }));
}

function listPickedQuantities(storedTask, task) {
  if (task.type !== 'pick') {
    return [];
  }
  return diffLines(storedTask.lines, task.lines).map(({ before, after }) => ({
    orderLineId: after.orderLineId,
    qty: subtractQuantities(after.qtyDone, before.qtyDone),
  }));
}

function listAcceptedActions(steps, type) {
  return steps
    .filter(({ action, verdict }) => action.type === type && verdict.result === 'ok')
    .map(step => step.action);
}

/** Returns whether any discrepancy was raised or retracted. */
async function writeDiscrepancies(db, actor, task, steps) {
  const owner = { warehouseId: actor.warehouseId, taskId: task.id, reportedBy: actor.userId };
  const rows = steps.flatMap(({ action, effects }) =>
    effects
      .filter(effect => effect.type === 'discrepancy')
      .map(effect => ({ ...effect.discrepancy, ...owner, actionUuid: action.uuid })),
  );
  await insertRows(db, discrepancies, rows);

  const undoneUuids = listAcceptedActions(steps, 'undo').map(action => action.targetUuid);
  if (undoneUuids.length === 0) {
    return rows.length > 0;
  }
  const { rowCount } = await db
    .delete(discrepancies)
    .where(
      and(
        eq(discrepancies.taskId, task.id),
        inArray(discrepancies.actionUuid, undoneUuids),
        eq(discrepancies.resolved, false),
      ),
    );
  return rows.length + rowCount > 0;
}

/** Carries a change of tote or status over to the task's order or count. */
async function updateSource(db, actor, storedTask, { task, steps }) {
  if (task.details.reusableToteCode !== storedTask.details.reusableToteCode) {
    const order = await lockSalesOrder(db, actor.warehouseId, task.sourceId);
    await setReusableTote(db, order, task.details.reusableToteCode);
  }
  const [finishAction] = listAcceptedActions(steps, 'finish');
  if (finishAction) {
    await completeTask(db, actor, task, finishAction);
  } else if (task.type === 'count' && task.status !== storedTask.status) {
    await markCountStarted(db, task);
  }
}

export async function writeSegment(db, actor, storedTask, result) {
  const { warehouseId, userId } = actor;
  const { task, steps } = result;
  if (steps.length === 0) {
    return;
  }
  // These go out together on the pipelined client. A plain scan needs nothing after them.
  const [revision] = await Promise.all([
    saveTask(db, storedTask, task),
    logSteps(db, actor, task.id, steps),
    addPickedQuantities(db, listPickedQuantities(storedTask, task)),
    recordMovements(db, actor, listMovements(task, steps)),
  ]);
  cacheContent(task, revision);
  const hasNewDiscrepancies = await writeDiscrepancies(db, actor, task, steps);
  await updateSource(db, actor, storedTask, result);

  const refusedActions = steps.flatMap(step => step.refusedAction ?? []);
  const hasConflict = refusedActions.length > 0;
  if (hasConflict) {
    await recordConflict(db, actor, task.id, refusedActions);
  }
  const hasNewStatus = task.status !== storedTask.status;
  if (hasConflict || (hasNewStatus && task.status === 'done')) {
    await publishChange(db, { warehouseId, topic: 'work', userIds: [userId] });
  }
  if (hasConflict || hasNewStatus || hasNewDiscrepancies) {
    await publishChange(db, { warehouseId, topic: 'board' });
  }
}
