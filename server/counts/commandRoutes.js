import { countScopeSchema, newCountSchema } from '@shelfhand/domain/schemas/counts.js';
import { taskOptionsSchema } from '@shelfhand/domain/schemas/tasks.js';
import { defineCommand } from '../http/commands.js';
import { openCount } from './opening.js';
import { getCount } from './queries.js';
import { approveCount, cancelCount, requestRecount } from './review.js';
import { previewCount } from './scope.js';

/** Returns a handler that runs `changeCount` and answers with the count. */
function createCountHandler(changeCount) {
  return async ({ db, actor, params, body }) => {
    await changeCount(db, actor, params.id, body);
    return getCount(db, actor, params.id);
  };
}

export const countCommandRoutes = [
  {
    method: 'post',
    path: '/counts/preview',
    summary: 'Show what a count would freeze and which picks it would hold up',
    access: 'supervisor',
    transactional: false,
    body: countScopeSchema,
    handle: ({ db, actor, body }) => previewCount(db, actor, body),
  },
  defineCommand({
    path: '/counts',
    summary: 'Open a blind count and freeze its scope',
    body: newCountSchema,
    handle: async ({ db, actor, body }) => getCount(db, actor, await openCount(db, actor, body)),
  }),
  defineCommand({
    path: '/counts/:id/approve',
    summary: 'Set stock to the counted quantities and thaw the scope',
    handle: createCountHandler(approveCount),
  }),
  defineCommand({
    path: '/counts/:id/recount',
    summary: 'Start another blind round',
    body: taskOptionsSchema,
    handle: createCountHandler(requestRecount),
  }),
  defineCommand({
    path: '/counts/:id/cancel',
    summary: 'Thaw the scope and leave stock unchanged',
    handle: createCountHandler(cancelCount),
  }),
];
