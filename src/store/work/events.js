import { createAction } from '@reduxjs/toolkit';

// Redux actions are called events here, because an action is what an operator does on a task.
// Every payload names its `scope`, so that a late event cannot reach the next person's state.

export const scopeChanged = createAction('work/scopeChanged');

/** `{scope, snapshot, actions}`, as read from storage. */
export const workRestored = createAction('work/restored');

/** `{scope, work}`, where `work` is the answer to GET /work. */
export const workReceived = createAction('work/received');

/** `{scope, action, task?}`, where `task` is the result of the step if the caller has it. */
export const actionQueued = createAction('work/actionQueued', ({ task, ...payload }) => ({
  payload,
  meta: { task },
}));

/** `{scope, outcomes}`, where `outcomes` maps an action's id to `{isAccepted, error?}`. */
export const actionsSettled = createAction('work/actionsSettled');

/** `{scope, ids}` */
export const attemptFailed = createAction('work/attemptFailed');

/** `{scope, count}`: the same person's queued actions in their other warehouses. */
export const otherQueuesCounted = createAction('work/otherQueuesCounted');

/** `{scope}` */
export const rejectionsDismissed = createAction('work/rejectionsDismissed');
