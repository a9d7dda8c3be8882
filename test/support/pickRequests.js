import { randomUUID } from 'node:crypto';
import { getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { buildActionRequest } from '@shelfhand/domain/flows/requests.js';
import { stepTask } from '@shelfhand/domain/flows/step.js';

function getNextAction(task) {
  if (task.status === 'assigned') {
    return { type: 'start' };
  }
  const { step, location, item } = getPrompt(task);
  if (step === 'finish') {
    return { type: 'finish' };
  }
  return { type: 'scan', source: 'scanner', code: (step === 'location' ? location : item).barcode };
}

/** Yields the requests that a phone queues while `task` is picked unit by unit. */
export function* generatePickRequests(task) {
  let currentTask = task;
  while (currentTask.status !== 'done') {
    const action = { ...getNextAction(currentTask), uuid: randomUUID() };
    const outcome = stepTask(currentTask, action);
    if (outcome.verdict.result !== 'ok') {
      return;
    }
    yield buildActionRequest(currentTask, action, outcome.verdict, new Date().toISOString());
    currentTask = outcome.task;
  }
}
