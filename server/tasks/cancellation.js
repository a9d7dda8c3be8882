// Cancels a task without stranding what it held. Callers hold the exclusive warehouse lock.
import { isOpenLine } from '@shelfhand/domain/flows/lines.js';
import { listPlacementMovements } from '@shelfhand/domain/flows/putaway.js';
import { recordAudit } from '../audit/record.js';
import { cancelCount } from '../counts/review.js';
import { createConflictError } from '../http/errors.js';
import { cancelReceive } from '../orders/receiving.js';
import { cancelPick } from '../orders/returns.js';
import { recordMovements } from '../stock/ledger.js';
import { assertTaskActive, formatTaskName } from './assignment.js';
import { loadTask } from './snapshots.js';
import { markTaskCancelled } from './storage.js';

async function cancelPutaway(db, actor, task) {
  const movements = listPlacementMovements(task).map(movement => ({
    ...movement,
    taskId: task.id,
  }));
  await recordMovements(db, actor, movements);
  await markTaskCancelled(db, task, { awaitsReplacement: task.lines.some(isOpenLine) });
}

function cancelForReplacement(db, actor, task) {
  return markTaskCancelled(db, task, { awaitsReplacement: true });
}

const CANCELLERS = {
  receive: cancelReceive,
  putaway: cancelPutaway,
  pick: cancelPick,
  pack: cancelForReplacement,
  handover: cancelForReplacement,
  count: (db, actor, task) => cancelCount(db, actor, task.sourceId),
};

export async function cancelTask(db, actor, taskId) {
  const task = await loadTask(db, actor.warehouseId, taskId);
  const name = formatTaskName(task);
  assertTaskActive(task);
  if (task.status === 'in_progress') {
    throw createConflictError(`${name} is in progress. Take it back from its operator first.`);
  }
  await CANCELLERS[task.type](db, actor, task);
  await recordAudit(db, actor, {
    action: 'task.cancelled',
    subjectId: task.id,
    summary: `Cancelled ${name}`,
  });
}
