import { releaseSchema } from '@shelfhand/domain/schemas/tasks.js';
import { defineCommand } from '../http/commands.js';
import { getTask } from '../tasks/work.js';
import { reorderBalance } from './balance.js';
import { releaseSalesOrder } from './picking.js';
import { getPurchaseOrder, getSalesOrder } from './queries.js';
import { closePurchaseOrder, releasePurchaseOrder } from './receiving.js';
import { cancelSalesOrder } from './returns.js';

export const orderCommandRoutes = [
  defineCommand({
    path: '/purchase-orders/:id/release',
    summary: 'Create a receive task for what has not been received yet',
    body: releaseSchema,
    handle: async ({ db, actor, params, body }) =>
      getTask(db, actor, await releasePurchaseOrder(db, actor, params.id, body)),
  }),
  defineCommand({
    path: '/purchase-orders/:id/close',
    summary: 'Close a purchase order',
    async handle({ db, actor, params }) {
      await closePurchaseOrder(db, actor, params.id);
      return getPurchaseOrder(db, actor, params.id);
    },
  }),
  defineCommand({
    path: '/sales-orders/:id/release',
    summary: 'Reserve stock and create a pick task',
    body: releaseSchema,
    handle: async ({ db, actor, params, body }) =>
      getTask(db, actor, await releaseSalesOrder(db, actor, params.id, body)),
  }),
  defineCommand({
    path: '/sales-orders/:id/cancel',
    summary: 'Cancel a sales order and return its picked goods to staging',
    async handle({ db, actor, params }) {
      await cancelSalesOrder(db, actor, params.id);
      return getSalesOrder(db, actor, params.id);
    },
  }),
  defineCommand({
    path: '/sales-orders/:id/reorder',
    summary: 'Create a new sales order for what was short',
    handle: ({ db, actor, params }) => reorderBalance(db, actor, params.id),
  }),
];
