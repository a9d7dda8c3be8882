import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { performAction } from '../store/work/performAction.js';
import { selectOpenTasks, selectTask } from '../store/work/selectors.js';

/** Stable functions that always act on the latest state, also between two renders. */
export function useTaskActions() {
  const store = useStore();
  return useMemo(
    () => ({
      performAction: (taskId, action) => store.dispatch(performAction(taskId, action)),
      getTask: taskId => selectTask(store.getState(), taskId),
      getTasks: () => selectOpenTasks(store.getState()),
    }),
    [store],
  );
}
