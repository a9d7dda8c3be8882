import { parseActionRequest } from '@shelfhand/domain/flows/requests.js';
import { MAX_SYNC_ACTIONS } from '@shelfhand/domain/limits.js';
import { actionSchemas } from '@shelfhand/domain/schemas/actions.js';
import { idSchema } from '@shelfhand/domain/schemas/fields.js';
import { z } from 'zod';
import { createNotFoundError, toHttpError } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import { toErrorAnswer } from './answers.js';
import { applyActions } from './apply.js';

const TASK_ACTION_SUMMARIES = {
  start: 'Start a task',
  quantity: "Set a scanned line's total",
  short: 'Report a pick or put-away line short',
  skip: 'Skip a line, or leave a shelf of a count, for now',
  undo: 'Undo the last scan or quantity',
  problem: 'Report a problem',
  finish: 'Finish a task',
};

const syncSchema = z.object({
  actions: z
    .array(z.object({ endpoint: z.string(), body: z.looseObject({}) }))
    .max(MAX_SYNC_ACTIONS, `Send at most ${MAX_SYNC_ACTIONS} actions at a time.`),
});

// Enough of a malformed action to report it on its task.
const acceptedActionSchema = z.object({ uuid: idSchema, deviceResult: z.literal('ok') });

/** Turns one entry of a batch into a command, or into `{answer}` if it cannot reach a task. */
function parseSyncEntry(entry) {
  const request = parseActionRequest(entry);
  const taskId = idSchema.safeParse(request?.taskId).data;
  if (!taskId) {
    return { answer: toErrorAnswer(createNotFoundError(request ? 'task' : 'endpoint')) };
  }
  const { type } = request.action;
  try {
    const body = parseInput(actionSchemas[type], entry.body, { acceptsBinaryText: true });
    return { taskId, action: { ...body, type } };
  } catch (error) {
    const failure = toHttpError(error);
    const fields = acceptedActionSchema.safeParse(entry.body).data;
    return fields
      ? { taskId, action: { ...fields, type: 'malformed' }, failure }
      : { answer: toErrorAnswer(failure) };
  }
}

function defineActionRoute(route) {
  return {
    method: 'post',
    access: 'member',
    transactional: false,
    acceptsBinaryText: true,
    ...route,
  };
}

/** A single route is a batch of one. */
function defineSingleRoute(type, path, summary) {
  return defineActionRoute({
    path,
    summary,
    body: actionSchemas[type],
    async handle({ db, actor, params, body, request, response }) {
      const command = { taskId: body.taskId ?? params.id.toLowerCase(), action: { ...body, type } };
      const [answer] = await applyActions({ db, actor, logger: request.log }, [command]);
      response.status(answer.status);
      return answer.body;
    },
  });
}

export const actionRoutes = [
  defineSingleRoute('scan', '/scans', 'Check a scan and apply it'),
  ...Object.entries(TASK_ACTION_SUMMARIES).map(([type, summary]) =>
    defineSingleRoute(type, `/tasks/:id/${type}`, summary),
  ),
  defineActionRoute({
    path: '/sync',
    summary: 'Apply queued operator actions in order',
    body: syncSchema,
    async handle({ db, actor, body, request }) {
      const commands = body.actions.map(parseSyncEntry);
      return { results: await applyActions({ db, actor, logger: request.log }, commands) };
    },
  }),
];
