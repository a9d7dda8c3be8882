import { z } from 'zod';
import { lookUpCode } from './lookUpCode.js';

export const lookupRoutes = [
  {
    method: 'get',
    path: '/lookup',
    summary: 'Say what a code or order reference is and where it belongs',
    access: 'member',
    acceptsBinaryText: true,
    query: z.object({ code: z.string().default('') }),
    handle: ({ db, actor, query }) => lookUpCode(db, actor, query.code),
  },
];
