// An answer is the `{status, body}` of one operator action, alone or in a batch.
import { createConflictError, createRuleError } from '../http/errors.js';

export function toErrorAnswer(httpError) {
  return { status: httpError.status, body: httpError.toBody() };
}

export function isAnsweredWithTask(action) {
  return action.type === 'start' || action.type === 'finish';
}

export function buildAnswer(action, { task, verdict }, isConflict) {
  const { result, message, lineId } = verdict;
  if (isConflict) {
    return toErrorAnswer(createConflictError(message));
  }
  if (result !== 'ok' && action.type !== 'scan') {
    return toErrorAnswer(createRuleError(message));
  }
  return { status: 200, body: isAnsweredWithTask(action) ? task : { result, message, lineId } };
}
