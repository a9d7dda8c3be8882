import { idSchema } from '@shelfhand/domain/schemas/fields.js';
import { z } from 'zod';
import { pageQuerySchema } from '../http/paging.js';
import { listFreezes, listMovements, listReservations, listStock } from './queries.js';

const scopeQuerySchema = pageQuerySchema.extend({
  itemId: idSchema.optional(),
  locationId: idSchema.optional(),
});

// Counts are blind, so no route that holds a stock level is open to operators.
export const stockRoutes = [
  {
    path: '/stock',
    summary: 'List stock by item and location',
    query: scopeQuerySchema.extend({ inStockOnly: z.stringbool().optional() }),
    handle: ({ db, actor, query }) => listStock(db, actor, query),
  },
  {
    path: '/stock/reservations',
    summary: 'List the open pick lines that reserve stock',
    query: scopeQuerySchema.omit({ q: true }),
    handle: ({ db, actor, query }) => listReservations(db, actor, query),
  },
  {
    path: '/stock/freezes',
    summary: 'List what unapproved counts hold frozen',
    query: scopeQuerySchema.omit({ q: true }),
    handle: ({ db, actor, query }) => listFreezes(db, actor, query),
  },
  {
    path: '/movements',
    summary: 'List stock movements, newest first',
    query: scopeQuerySchema,
    handle: ({ db, actor, query }) => listMovements(db, actor, query),
  },
].map(route => ({ ...route, method: 'get', access: 'supervisor' }));
