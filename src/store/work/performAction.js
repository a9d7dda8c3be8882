import { buildActionRequest, isWorkRequest } from '@shelfhand/domain/flows/requests.js';
import { stepTask } from '@shelfhand/domain/flows/step.js';
import { v4 as createUuid } from 'uuid';
import { actionQueued } from './events.js';

const TASK_GONE_VERDICT = {
  result: 'wrong',
  title: 'Not your task',
  message: 'This task is no longer assigned to you.',
};

function describeAction({ type }, verdict) {
  if (verdict.result !== 'ok') {
    return `Refused scan: ${verdict.title ?? verdict.message}`;
  }
  return { start: 'Started', finish: 'Finished' }[type] ?? verdict.message;
}

/** Steps `task`, and records the catalogue entries used, so that a replay needs no catalogue. */
function stepAndRecordCodes(task, action, findCode) {
  const codeEntries = new Map();
  const result = stepTask(task, action, key => {
    const entry = findCode(key);
    if (entry) {
      codeEntries.set(key, entry);
    }
    return entry;
  });
  return { ...result, codeEntries: result.verdict.result === 'ok' ? [...codeEntries] : [] };
}

/** Judges an operator's action on the phone, queues it, and returns `{verdict, task}` at once. */
export function performAction(taskId, input) {
  return (dispatch, getState, { getEngine }) => {
    const { scope, tasks } = getState().work;
    const taskBefore = tasks[taskId];
    if (!taskBefore) {
      return { verdict: TASK_GONE_VERDICT, task: undefined };
    }
    const engine = getEngine();
    const action = { ...input, uuid: createUuid() };
    const { task, verdict, codeEntries } = stepAndRecordCodes(taskBefore, action, engine.findCode);
    if (verdict.result === 'ok' || action.type === 'scan') {
      const createdAt = new Date().toISOString();
      const request = buildActionRequest(taskBefore, action, verdict, createdAt);
      const pendingAction = engine.saveAction({
        id: action.uuid,
        ...request,
        createdAt,
        attempts: 0,
        taskId,
        taskType: task.type,
        ref: task.ref,
        description: describeAction(action, verdict),
        isWork: isWorkRequest(request, task.type),
        codeEntries,
      });
      dispatch(actionQueued({ scope, action: pendingAction, task }));
    }
    return { verdict, task };
  };
}
