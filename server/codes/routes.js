import { z } from 'zod';
import { listCodeChanges } from './changeFeed.js';

const MAX_CHANGES_PER_PAGE = 2000;

export const codeRoutes = [
  {
    method: 'get',
    path: '/codes/changes',
    summary: "List the warehouse's codes that changed since a cursor",
    access: 'member',
    query: z.object({
      cursor: z.string().optional(),
      limit: z.coerce.number().int().min(1).max(MAX_CHANGES_PER_PAGE).default(MAX_CHANGES_PER_PAGE),
    }),
    handle: ({ db, actor, query }) => listCodeChanges(db, actor, query),
  },
];
