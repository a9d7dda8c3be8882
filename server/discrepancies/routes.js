import { idSchema } from '@shelfhand/domain/schemas/fields.js';
import { DISCREPANCY_TYPES } from '@shelfhand/domain/vocabulary.js';
import { z } from 'zod';
import { pageQuerySchema } from '../http/paging.js';
import { countPendingDecisions, getDiscrepancy, listDiscrepancies } from './queries.js';

export const discrepancyRoutes = [
  {
    method: 'get',
    path: '/discrepancies',
    summary: 'List discrepancies, newest first; q matches an order or an item',
    access: 'supervisor',
    query: pageQuerySchema.extend({
      resolved: z.stringbool().optional(),
      type: z.enum(DISCREPANCY_TYPES).optional(),
      taskId: idSchema.optional(),
    }),
    handle: ({ db, actor, query }) => listDiscrepancies(db, actor, query),
  },
  {
    method: 'get',
    path: '/discrepancies/summary',
    summary: 'Count the unresolved discrepancies and the cycle counts in review',
    access: 'supervisor',
    handle: ({ db, actor }) => countPendingDecisions(db, actor),
  },
  {
    method: 'get',
    path: '/discrepancies/:id',
    summary: 'Get a discrepancy with the remedies that apply to it',
    access: 'supervisor',
    handle: ({ db, actor, params }) => getDiscrepancy(db, actor, params.id),
  },
];
