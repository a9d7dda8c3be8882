import { useCallback } from 'react';
import { useDraft } from '../../../hooks/useDraft.js';

const EMPTY_DRAFT = {};

/** All unsent input of a task shares one key, so that finishing the task can discard it. */
export function getTaskDraftKey(taskId) {
  return `task/${taskId}`;
}

/** Like useState, but the value survives a restart until the task is finished. */
export function useTaskDraft(taskId, field, initialValue) {
  const [draft, setDraft] = useDraft(getTaskDraftKey(taskId), EMPTY_DRAFT);
  const setValue = useCallback(
    value => setDraft(previous => ({ ...previous, [field]: value })),
    [setDraft, field],
  );
  return [draft[field] ?? initialValue, setValue];
}
