import { randomUUID } from 'node:crypto';
import { buildConflictDetails } from '@shelfhand/domain/conflicts.js';
import { isDeviceRefusal, parseActionRequest } from '@shelfhand/domain/flows/requests.js';
import { stepTask } from '@shelfhand/domain/flows/step.js';
import { REFUSALS } from '@shelfhand/domain/messages.js';
import { buildAnswer, buildErrorAnswer } from './answers.js';
import { getTask } from './records.js';

function recordConflict(state, user, refusedAction) {
  const { task, verdict } = refusedAction;
  let conflict = task.conflicts.find(({ userId, resolved }) => userId === user.id && !resolved);
  if (!conflict) {
    state.clock += 1;
    conflict = {
      id: randomUUID(),
      userId: user.id,
      taskId: task.id,
      taskType: task.type,
      ref: task.ref,
      clock: state.clock,
      resolved: false,
      message: verdict.message,
      refusals: [],
    };
    state.conflicts.push(conflict);
  }
  Object.assign(conflict, buildConflictDetails(conflict.refusals, [refusedAction]));
  state.publish('work');
  return buildErrorAnswer(409, 'conflict', verdict.message);
}

function saveOutcome(state, { task, effects }) {
  const isDone = task.status === 'done';
  state.tasks.set(task.id, { ...task, finishedAt: isDone ? new Date().toISOString() : null });
  for (const { discrepancy } of effects.filter(effect => effect.type === 'discrepancy')) {
    state.discrepancies.push({ ...discrepancy, taskId: task.id });
  }
  if (isDone) {
    state.publish('work');
  }
}

function judgeAction(state, user, task, action) {
  const findCode = key => state.codeChanges.findLast(change => change.key === key)?.entry;
  const isAssignee = task.assigneeId === user.id;
  const outcome = isAssignee
    ? stepTask(task, action, findCode)
    : { verdict: { result: 'wrong', ...REFUSALS.reassigned } };
  const { verdict } = outcome;
  const result = isDeviceRefusal(action) ? action.deviceResult : verdict.result;
  const verdictAnswer = buildAnswer({ result, message: verdict.message });
  if (action.type === 'scan') {
    state.scans.push({ ...action, result });
  }
  if (result === 'ok') {
    saveOutcome(state, outcome);
    const answersWithTask = ['start', 'finish'].includes(action.type);
    return answersWithTask ? buildAnswer(getTask(state, task.id)) : verdictAnswer;
  }
  if (action.deviceResult === 'ok') {
    return recordConflict(state, user, { task, action, verdict, findCode });
  }
  if (!isAssignee) {
    return buildErrorAnswer(409, 'conflict', verdict.message);
  }
  return action.type === 'scan'
    ? verdictAnswer
    : buildErrorAnswer(422, 'rule_not_met', verdict.message);
}

function runAction(state, user, request) {
  const { taskId, action } = parseActionRequest(request);
  if (!state.tasks.has(taskId)) {
    return buildErrorAnswer(404, 'not_found', 'That task was not found.');
  }
  if (!state.assignments.has(`${taskId}/${user.id}`)) {
    return buildErrorAnswer(403, 'forbidden', 'That task is not assigned to you.');
  }
  const answer = judgeAction(state, user, getTask(state, taskId), action);
  state.tasks.set(taskId, { ...state.tasks.get(taskId), lastActionUuid: action.uuid });
  return answer;
}

/** Applies the operator action `{endpoint, body}` once. A repeated uuid gets the first answer. */
export function applyAction(state, user, request) {
  const key = `${user.id}/${request.body.uuid}`;
  const fingerprint = JSON.stringify(request);
  if (!state.requests.has(key)) {
    state.requests.set(key, { fingerprint, answer: runAction(state, user, request) });
  }
  const first = state.requests.get(key);
  return first.fingerprint === fingerprint
    ? first.answer
    : buildErrorAnswer(422, 'uuid_reused', 'That uuid was already used for another request.');
}
