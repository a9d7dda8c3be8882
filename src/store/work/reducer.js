// A plain reducer: Immer would proxy and freeze a 500-line task and the whole queue on each scan.
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { isDeviceRefusal } from '@shelfhand/domain/flows/requests.js';
import {
  actionQueued,
  actionsSettled,
  attemptFailed,
  otherQueuesCounted,
  rejectionsDismissed,
  scopeChanged,
  workReceived,
  workRestored,
} from './events.js';
import {
  buildTaskView,
  foldOutcomes,
  replayAction,
  stampFinishTime,
  updateTaskView,
} from './replay.js';

const MAX_FINISHED_TASKS = 100;
const MAX_REJECTIONS = 1000;

const initialState = {
  scope: null,
  // The snapshot: what the server last said, with the acknowledged actions folded in.
  serverTasks: {},
  assignedIds: null,
  doneToday: [],
  couriers: [],
  conflicts: [],
  rejections: [],
  // PendingActions in order, and each server task with them stepped over it.
  queue: [],
  tasks: {},
  otherQueuedCount: 0,
};

function mapById(tasks, transform = task => task) {
  return Object.fromEntries(tasks.map(task => [task.id, transform(task)]));
}

/** Stands in for the server's account of a conflict until the next GET /work brings it. */
function buildProvisionalConflict({ id, taskId, taskType, ref }, { message, instructions = [] }) {
  return { id, taskId, taskType, ref, message, instructions };
}

function recordRejections(state, settledActions, outcomes) {
  let { conflicts, rejections } = state;
  for (const action of settledActions.filter(({ id }) => !outcomes[id].isAccepted)) {
    // A scan that the phone refused was sent only for the log, so there is nothing to explain.
    if (!isDeviceRefusal(action.body)) {
      const { id, taskId, taskType, ref, description, createdAt } = action;
      const { error } = outcomes[id];
      const rejection = { id, taskType, ref, description, createdAt, message: error.message };
      rejections = [...rejections, rejection].slice(-MAX_REJECTIONS);
      if (!conflicts.some(conflict => conflict.taskId === taskId)) {
        conflicts = [...conflicts, buildProvisionalConflict(action, error)];
      }
    }
  }
  return { conflicts, rejections };
}

function settleActions(state, { outcomes }) {
  const settledActions = state.queue.filter(({ id }) => outcomes[id]);
  const queue = state.queue.filter(({ id }) => !outcomes[id]);
  const serverTasks = { ...state.serverTasks };
  let { tasks } = state;
  for (const taskId of new Set(settledActions.map(action => action.taskId))) {
    if (serverTasks[taskId]) {
      serverTasks[taskId] = foldOutcomes(serverTasks[taskId], state.queue, outcomes);
      const hasRejection = settledActions.some(
        action => action.taskId === taskId && !outcomes[action.id].isAccepted,
      );
      if (hasRejection) {
        tasks = { ...tasks, [taskId]: buildTaskView(serverTasks[taskId], queue) };
      }
    }
  }
  const notices = recordRejections(state, settledActions, outcomes);
  return { ...state, ...notices, serverTasks, queue, tasks };
}

function restoreWork(state, { snapshot, actions }) {
  const outcomes = mapById(actions, action => action.outcome);
  const restored = settleActions({ ...state, ...snapshot, queue: actions }, { outcomes });
  const serverTasks = Object.values(restored.serverTasks);
  return { ...restored, tasks: mapById(serverTasks, task => buildTaskView(task, restored.queue)) };
}

/** GET /work no longer lists a finished task, but its done screen still shows it. */
function listFinishedTasks(state, assignedIds) {
  const isFinished = ({ id }) => state.tasks[id].status === 'done' && !assignedIds.includes(id);
  return Object.values(state.serverTasks).filter(isFinished).slice(-MAX_FINISHED_TASKS);
}

function receiveWork(state, { work: { tasks: assignedTasks, doneToday, couriers, conflicts } }) {
  const assignedIds = assignedTasks.map(({ id }) => id);
  const serverTasks = mapById([...listFinishedTasks(state, assignedIds), ...assignedTasks]);
  // Whatever did not change keeps its identity, and so is not replayed, rendered or stored again.
  const received = { ...state, serverTasks, assignedIds, doneToday, couriers, conflicts };
  const merged = copyWithStructuralSharing(state, received);
  if (merged.serverTasks === state.serverTasks) {
    return merged;
  }
  const tasks = mapById(Object.values(merged.serverTasks), serverTask =>
    updateTaskView({
      view: state.tasks[serverTask.id],
      previousServerTask: state.serverTasks[serverTask.id],
      serverTask,
      queue: state.queue,
    }),
  );
  return { ...merged, tasks };
}

function queueAction(state, { action }, meta) {
  if (!meta?.task && state.queue.some(({ id }) => id === action.id)) {
    return state;
  }
  const previousTask = state.tasks[action.taskId];
  const task = meta?.task
    ? stampFinishTime(meta.task, action)
    : previousTask && replayAction(previousTask, action);
  return {
    ...state,
    queue: [...state.queue, action],
    tasks: task === previousTask ? state.tasks : { ...state.tasks, [action.taskId]: task },
  };
}

function countAttempt(state, { ids }) {
  const failedIds = new Set(ids);
  const queue = state.queue.map(action =>
    failedIds.has(action.id) ? { ...action, attempts: action.attempts + 1 } : action,
  );
  return { ...state, queue };
}

const handlers = {
  [workRestored.type]: restoreWork,
  [workReceived.type]: receiveWork,
  [actionQueued.type]: queueAction,
  [actionsSettled.type]: settleActions,
  [attemptFailed.type]: countAttempt,
  [otherQueuesCounted.type]: (state, { count }) => ({ ...state, otherQueuedCount: count }),
  [rejectionsDismissed.type]: state => ({ ...state, rejections: [] }),
};

export function workReducer(state = initialState, { type, payload, meta }) {
  if (type === scopeChanged.type) {
    return { ...initialState, scope: payload.scope };
  }
  const handle = handlers[type];
  return handle && payload.scope === state.scope ? handle(state, payload, meta) : state;
}
