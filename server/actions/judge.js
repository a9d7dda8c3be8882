// Steps a segment of actions over its task in memory. No I/O.
import { addRefusal } from '@shelfhand/domain/conflicts.js';
import { refuseAction } from '@shelfhand/domain/flows/outcomes.js';
import { isDeviceRefusal } from '@shelfhand/domain/flows/requests.js';
import { stepTask } from '@shelfhand/domain/flows/step.js';
import { REFUSALS, UNKNOWN_CODE_MESSAGE } from '@shelfhand/domain/messages.js';
import { createNotFoundError } from '../http/errors.js';
import { createFingerprint } from '../http/fingerprint.js';
import { createUuidReuseError } from '../http/idempotency.js';
import { createForeignTaskError } from '../tasks/work.js';
import { buildAnswer, toErrorAnswer } from './answers.js';

function findWithdrawal(actor, task) {
  if (task.status === 'cancelled') {
    return REFUSALS.cancelled;
  }
  return task.assigneeId === actor.userId ? null : REFUSALS.reassigned;
}

/** The operator was told no and will scan again, so applying this action would double it. */
function keepDeviceRefusal(task, { deviceResult }, { verdict }) {
  const fallbackMessage =
    deviceResult === 'unknown' ? UNKNOWN_CODE_MESSAGE : 'Refused on the phone.';
  const message = verdict.result === deviceResult ? verdict.message : fallbackMessage;
  return refuseAction(task, { result: deviceResult, message, kind: verdict.kind });
}

function stampTask(task, action) {
  const now = new Date();
  return {
    ...task,
    lastActionUuid: action.uuid,
    startedAt: task.startedAt ?? (task.status === 'in_progress' ? now : null),
    finishedAt: task.finishedAt ?? (task.status === 'done' ? now : null),
  };
}

function judgeCommand(actor, task, { action, failure }, findCode) {
  const withdrawal = findWithdrawal(actor, task);
  if (withdrawal) {
    return { ...refuseAction(task, withdrawal), isConflict: true };
  }
  const serverOutcome = failure
    ? refuseAction(task, { message: failure.message })
    : stepTask(task, action, findCode);
  const outcome = isDeviceRefusal(action)
    ? keepDeviceRefusal(task, action, serverOutcome)
    : serverOutcome;
  const isConflict = action.deviceResult === 'ok' && outcome.verdict.result !== 'ok';
  return { ...outcome, task: stampTask(outcome.task, action), isConflict };
}

function findAccessError(actor, { task, formerAssigneeIds }) {
  if (!task) {
    return createNotFoundError('task');
  }
  return [task.assigneeId, ...formerAssigneeIds].includes(actor.userId)
    ? null
    : createForeignTaskError();
}

/**
 * Returns the resulting `task`, one answer per command, and the `steps` to store: one for each
 * action not seen before, as `{action, fingerprint, verdict, effects, answer, refusedAction?}`.
 */
export function judgeSegment(actor, state, commands) {
  const accessError = findAccessError(actor, state);
  if (accessError) {
    return { steps: [], answers: commands.map(() => toErrorAnswer(accessError)) };
  }
  const { findCode } = state;
  const answersByUuid = new Map(state.storedAnswers.map(stored => [stored.uuid, stored]));
  const steps = [];
  let { task } = state;

  function applyCommand(command, fingerprint) {
    const { action } = command;
    const outcome = judgeCommand(actor, task, command, findCode);
    const { verdict, effects, isConflict } = outcome;
    const answer = buildAnswer(action, outcome, isConflict);
    const refusedAction =
      isConflict && action.deviceResult === 'ok' ? { task, action, verdict, findCode } : undefined;
    // The conflict applies at once to the rest of the segment.
    task = refusedAction ? addRefusal(outcome.task, refusedAction) : outcome.task;
    steps.push({ action, fingerprint, verdict, effects, answer, refusedAction });
    answersByUuid.set(action.uuid, { ...answer, fingerprint });
  }

  const answers = [];
  for (const command of commands) {
    const { taskId, action } = command;
    const fingerprint = createFingerprint(actor.warehouseId, 'post', taskId, action);
    if (!answersByUuid.has(action.uuid)) {
      applyCommand(command, fingerprint);
    }
    const first = answersByUuid.get(action.uuid);
    const isSameRequest = first.fingerprint === fingerprint;
    answers.push(
      isSameRequest
        ? { status: first.status, body: first.body }
        : toErrorAnswer(createUuidReuseError()),
    );
  }
  return { task, steps, answers };
}
