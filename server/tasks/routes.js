import { idSchema } from '@shelfhand/domain/schemas/fields.js';
import { TASK_STATUSES, TASK_TYPES } from '@shelfhand/domain/vocabulary.js';
import { z } from 'zod';
import { pageQuerySchema } from '../http/paging.js';
import { getBoardSummary, listWorkloads } from './boardQueries.js';
import { listTasks, listTaskScans, SCAN_FILTER_NAMES } from './queries.js';

export const taskRoutes = [
  {
    method: 'get',
    path: '/tasks',
    summary: 'List tasks, unfinished ones first by priority; an operator gets only their own',
    access: 'member',
    query: pageQuerySchema.extend({
      assignee: z
        .union([z.enum(['me', 'none']), idSchema], 'Must be me, none or a user id.')
        .optional(),
      type: z.enum(TASK_TYPES).optional(),
      status: z.enum([...TASK_STATUSES, 'active', 'attention']).optional(),
      sourceId: idSchema.optional(),
    }),
    handle: ({ db, actor, query }) => listTasks(db, actor, query),
  },
  {
    method: 'get',
    path: '/tasks/:id/scans',
    summary: 'List the scans of a task in order, refused ones included',
    access: 'supervisor',
    query: pageQuerySchema.omit({ q: true }).extend({ only: z.enum(SCAN_FILTER_NAMES).optional() }),
    handle: ({ db, actor, params, query }) => listTaskScans(db, actor, params.id, query),
  },
  {
    method: 'get',
    path: '/board',
    summary: 'Get the Task Board’s totals, today’s finished work and the set-up progress',
    access: 'supervisor',
    handle: ({ db, actor }) => getBoardSummary(db, actor),
  },
  {
    method: 'get',
    path: '/workloads',
    summary: 'List the active operators with their unfinished work',
    access: 'supervisor',
    handle: ({ db, actor }) => listWorkloads(db, actor),
  },
];
