import { useCallback } from 'react';
import { useDraft } from '../../../hooks/useDraft.js';
import { useTaskActions } from '../../../hooks/useTaskActions.js';

const NO_DRAFTS = {};

/**
 * Like useState, but the value survives a restart. It is kept while the phone holds the task, and
 * so also through a finish that the server refuses.
 */
export function useTaskDraft(taskId, field, initialValue) {
  const { getTask } = useTaskActions();
  const [drafts, setDrafts] = useDraft('tasks', NO_DRAFTS);
  const setValue = useCallback(
    value =>
      setDrafts(previous => ({
        ...Object.fromEntries(Object.entries(previous).filter(([id]) => getTask(id))),
        [taskId]: { ...previous[taskId], [field]: value },
      })),
    [setDrafts, getTask, taskId, field],
  );
  return [drafts[taskId]?.[field] ?? initialValue, setValue];
}
