import { idSchema } from '@shelfhand/domain/schemas/fields.js';
import { SHIPMENT_STATUSES } from '@shelfhand/domain/vocabulary.js';
import { z } from 'zod';
import { pageQuerySchema } from '../http/paging.js';
import { getHandover, listHandovers } from './handoverQueries.js';
import { listShipments } from './queries.js';

export const shipmentRoutes = [
  {
    method: 'get',
    path: '/shipments',
    summary: 'List shipments, newest first; q matches an order, a customer or a parcel label',
    access: 'supervisor',
    query: pageQuerySchema.extend({
      salesOrderId: idSchema.optional(),
      status: z.enum(SHIPMENT_STATUSES).optional(),
    }),
    handle: ({ db, actor, query }) => listShipments(db, actor, query),
  },
  {
    method: 'get',
    path: '/handovers',
    summary: 'List handovers, newest first; q matches a parcel label, an order or a receiver',
    access: 'supervisor',
    query: pageQuerySchema.extend({ courierId: idSchema.optional() }),
    handle: ({ db, actor, query }) => listHandovers(db, actor, query),
  },
  {
    method: 'get',
    path: '/handovers/:id',
    summary: 'Get the record of a handover',
    access: 'supervisor',
    handle: ({ db, actor, params }) => getHandover(db, actor, params.id),
  },
];
