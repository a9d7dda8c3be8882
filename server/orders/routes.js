import { z } from 'zod';
import { pageQuerySchema } from '../http/paging.js';
import { createOrder, updateOrder } from './editing.js';
import { PURCHASE_ORDER, SALES_ORDER } from './kinds.js';
import { getOrder, listOrders } from './queries.js';

function defineOrderRoutes(kind) {
  const { noun, path, schema, table } = kind;
  return [
    {
      method: 'get',
      path,
      summary: `List ${noun}s, newest first`,
      access: 'supervisor',
      query: pageQuerySchema.extend({ status: z.enum(table.status.enumValues).optional() }),
      handle: ({ db, actor, query }) => listOrders(db, actor, kind, query),
    },
    {
      method: 'post',
      path,
      summary: `Create a ${noun}`,
      access: 'supervisor',
      lock: 'shared',
      body: schema,
      handle: ({ db, actor, body }) => createOrder(db, actor, kind, body),
    },
    {
      method: 'get',
      path: `${path}/:id`,
      summary: `Get a ${noun}`,
      access: 'supervisor',
      handle: ({ db, actor, params }) => getOrder(db, actor, kind, params.id),
    },
    {
      method: 'patch',
      path: `${path}/:id`,
      summary: `Edit an open ${noun}`,
      access: 'supervisor',
      lock: 'shared',
      body: schema.partial(),
      handle: ({ db, actor, params, body }) => updateOrder(db, actor, kind, params.id, body),
    },
  ];
}

export const orderRoutes = [PURCHASE_ORDER, SALES_ORDER].flatMap(defineOrderRoutes);
