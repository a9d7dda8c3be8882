// Freezes and conflicts each carry a `clock`. One that has been lifted still applies to an
// action whose `asOf` is earlier, because the phone made that action without knowing of it.
import { FROZEN_MESSAGE, NEEDS_SUPERVISOR } from '../messages.js';

export function isFrozen(task, { itemId, locationId, asOf = task.asOf }) {
  return task.freezes.some(
    freeze =>
      freeze.locationId === locationId &&
      (freeze.itemId === null || freeze.itemId === itemId) &&
      (freeze.active || asOf < freeze.clock),
  );
}

function listConflictsInForce(task, asOf = task.asOf) {
  return task.conflicts.filter(conflict => !conflict.resolved || asOf < conflict.clock);
}

export function findLineConflict(task, lineId, asOf) {
  return listConflictsInForce(task, asOf).find(conflict => conflict.lineIds.includes(lineId));
}

export function findFinishConflict(task, asOf) {
  return listConflictsInForce(task, asOf).find(conflict => conflict.blocksFinish);
}

/** Returns why `line` cannot be worked on now, or null. Only picks and put-aways carry freezes. */
export function findLineBlocker(task, line) {
  if (findLineConflict(task, line.id)) {
    return NEEDS_SUPERVISOR;
  }
  const locationId = line.toLocationId ?? line.fromLocationId;
  return isFrozen(task, { itemId: line.itemId, locationId }) ? FROZEN_MESSAGE : null;
}
