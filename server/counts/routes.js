import { COUNT_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { z } from 'zod';
import { pageQuerySchema } from '../http/paging.js';
import { COUNT_STATUS_GROUPS, getCount, listCounts } from './queries.js';

export const countRoutes = [
  {
    method: 'get',
    path: '/counts',
    summary: 'List cycle counts, newest first',
    access: 'supervisor',
    query: pageQuerySchema.extend({
      status: z.enum([...COUNT_STATUSES, ...COUNT_STATUS_GROUPS]).optional(),
    }),
    handle: ({ db, actor, query }) => listCounts(db, actor, query),
  },
  {
    method: 'get',
    path: '/counts/:id',
    summary: 'Get a cycle count with its earlier rounds and the picks that it holds up',
    access: 'supervisor',
    handle: ({ db, actor, params }) => getCount(db, actor, params.id),
  },
];
