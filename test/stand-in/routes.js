import { parseActionRequest } from '@shelfhand/domain/flows/requests.js';
import { applyAction } from './actions.js';
import { buildAnswer, buildErrorAnswer } from './answers.js';
import { createSession, getAccount, getTask } from './records.js';

export const SIGN_IN_CODE = '482913';

const NOT_FOUND = buildErrorAnswer(404, 'not_found', 'That was not found.');

function verifyCode(state, { email, code }) {
  const user = state.users.find(candidate => candidate.email === email);
  if (code !== SIGN_IN_CODE) {
    return buildErrorAnswer(401, 'wrong_code', 'That code is not right. Check the latest e-mail.');
  }
  return user
    ? buildAnswer(createSession(state, user))
    : buildErrorAnswer(403, 'no_warehouse_access', 'No warehouse access; ask your supervisor.');
}

function listTasks(state, user) {
  const tasks = [...state.tasks.keys()].map(id => getTask(state, id));
  return tasks.filter(task => task.assigneeId === user.id);
}

function pickFields(names) {
  return record => Object.fromEntries(names.map(name => [name, record[name]]));
}

function getWork(state, user) {
  const tasks = listTasks(state, user);
  return {
    tasks: tasks.filter(task => ['assigned', 'in_progress'].includes(task.status)),
    doneToday: tasks
      .filter(task => task.status === 'done')
      .map(pickFields(['id', 'type', 'ref', 'partyName', 'finishedAt'])),
    couriers: state.couriers,
    conflicts: state.conflicts
      .filter(conflict => conflict.userId === user.id && !conflict.resolved)
      .map(pickFields(['id', 'taskId', 'taskType', 'ref', 'message', 'instructions'])),
  };
}

function listCodeChanges({ codeChanges }, _user, { params }) {
  const changes = codeChanges.slice(Number(params?.cursor ?? 0));
  return { changes, cursor: String(codeChanges.length), hasMore: false, isReset: false };
}

function answerWithTask(state, user, taskId) {
  const task = getTask(state, taskId);
  if (!task) {
    return NOT_FOUND;
  }
  return task.assigneeId === user.id || user.role === 'supervisor'
    ? buildAnswer(task)
    : buildErrorAnswer(403, 'forbidden', 'That task is not assigned to you.');
}

const SESSION_ROUTES = {
  'GET /auth/session': getAccount,
  'POST /auth/sign-out': (state, _user, { token }) => {
    state.sessions.delete(token);
    return {};
  },
  'GET /work': getWork,
  'GET /tasks': (state, user) => ({ data: listTasks(state, user), next: null }),
  'GET /codes/changes': listCodeChanges,
  'POST /sync': (state, user, { body }) => ({
    results: body.actions.map(action => applyAction(state, user, action)),
  }),
};

/** Answers `{method, path, params, token, body}` with `{status, body}`. */
export function routeRequest(state, request) {
  const { method, path, token, body } = request;
  if (path === '/health' || path === '/auth/start') {
    return buildAnswer(
      path === '/health' ? { status: 'ok', service: 'shelfhand' } : { sent: true },
    );
  }
  if (path === '/auth/verify') {
    return verifyCode(state, body);
  }
  const user = state.sessions.get(token);
  if (!user) {
    return buildErrorAnswer(401, 'unauthenticated', 'Your session has ended. Sign in again.');
  }
  const handle = SESSION_ROUTES[`${method} ${path}`];
  if (handle) {
    return buildAnswer(handle(state, user, request));
  }
  if (method === 'POST' && parseActionRequest({ endpoint: path, body })) {
    return applyAction(state, user, { endpoint: path, body });
  }
  const taskId = /^\/tasks\/([^/]+)$/.exec(path)?.[1];
  return method === 'GET' && taskId ? answerWithTask(state, user, taskId) : NOT_FOUND;
}
