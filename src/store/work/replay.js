import { isDeviceRefusal, parseActionRequest } from '@shelfhand/domain/flows/requests.js';
import { stepTask } from '@shelfhand/domain/flows/step.js';

const STAMPED_FIELDS = ['asOf', 'lastActionUuid', 'startedAt'];

/**
 * Returns the actions in `queue` that the server's copy `task` does not contain yet. An action
 * whose answer was lost is still queued although the server has applied it.
 */
export function listUnappliedActions(task, queue) {
  const actions = queue.filter(({ taskId }) => taskId === task.id);
  return actions.slice(actions.findIndex(({ id }) => id === task.lastActionUuid) + 1);
}

/** A task finished offline shows the device's time. */
export function stampFinishTime(task, { createdAt }) {
  return task.status === 'done' && !task.finishedAt ? { ...task, finishedAt: createdAt } : task;
}

/** Steps a PendingAction again, with the catalogue entries that it was first judged by. */
export function replayAction(task, pendingAction) {
  const { action } = parseActionRequest(pendingAction);
  if (isDeviceRefusal(action)) {
    return task;
  }
  const codeEntries = new Map(pendingAction.codeEntries);
  const outcome = stepTask(task, action, key => codeEntries.get(key));
  return stampFinishTime(outcome.task, pendingAction);
}

/** Returns the phone's view of a task: the server's copy with the queue stepped over it. */
export function buildTaskView(serverTask, queue) {
  return listUnappliedActions(serverTask, queue).reduce(replayAction, serverTask);
}

/**
 * Returns the view of `serverTask`, given the `view` of its `previousServerTask`. A refetch mostly
 * confirms the folded outcomes and differs only in the fields that the server stamps. Alone they
 * change no step, so the queue is not replayed, which would stall scans after a long time offline.
 */
export function updateTaskView({ view, previousServerTask, serverTask, queue }) {
  if (!previousServerTask) {
    return buildTaskView(serverTask, queue);
  }
  const changes = Object.entries(serverTask).filter(
    ([field, value]) => value !== previousServerTask[field],
  );
  if (changes.some(([field]) => !STAMPED_FIELDS.includes(field))) {
    return buildTaskView(serverTask, queue);
  }
  return changes.length > 0 ? { ...view, ...Object.fromEntries(changes) } : view;
}

/** Brings the server's copy up to date with the actions in `queue` that have an outcome. */
export function foldOutcomes(serverTask, queue, outcomes) {
  return listUnappliedActions(serverTask, queue)
    .filter(({ id }) => outcomes[id]?.isAccepted)
    .reduce(replayAction, serverTask);
}
