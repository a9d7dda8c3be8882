import { createSelector, createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

// The default cache would keep one result for every combination of primitive inputs ever seen.
const createLatestSelector = createSelectorCreator(lruMemoize);

function compareUrgency(first, second) {
  return (
    first.priority - second.priority || Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

export function selectTask(state, taskId) {
  return state.work.tasks[taskId];
}

/** Assigned and started tasks, by priority and then by age. */
export const selectOpenTasks = createSelector([state => state.work.tasks], tasks =>
  Object.values(tasks)
    .filter(task => task.status !== 'done')
    .sort(compareUrgency),
);

/** The server's list, with the tasks that were finished on the phone since. */
const selectDoneToday = createSelector(
  [state => state.work.tasks, state => state.work.assignedIds, state => state.work.doneToday],
  (tasks, assignedIds, doneToday) => {
    const finished = (assignedIds ?? [])
      .map(id => tasks[id])
      .filter(task => task.status === 'done');
    return finished.length > 0 ? [...finished, ...doneToday] : doneToday;
  },
);

export function selectIsWorkLoading({ work, connection }) {
  return !work.assignedIds && !connection.syncError;
}

/** A failed sync is an error only while the phone has no tasks to show. */
function selectWorkError({ work, connection }) {
  return work.assignedIds ? null : connection.syncError;
}

export const selectMyWork = createSelector(
  [
    selectOpenTasks,
    selectDoneToday,
    state => state.work.couriers,
    state => state.work.conflicts,
    selectIsWorkLoading,
    selectWorkError,
  ],
  (tasks, doneToday, couriers, conflicts, isLoading, error) => ({
    tasks,
    doneToday,
    couriers,
    conflicts,
    isLoading,
    error,
  }),
);

/** Counts the actions that record work, as opposed to location scans and refused scans. */
export function countWorkActions(actions) {
  return actions.reduce((count, action) => count + Number(action.isWork), 0);
}

export const selectQueuedCount = createSelector([state => state.work.queue], countWorkActions);

export const selectSyncStatus = createLatestSelector(
  [state => state.connection, selectQueuedCount, state => state.work.otherQueuedCount],
  (connection, queuedCount, otherQueuedCount) => ({ ...connection, queuedCount, otherQueuedCount }),
);
