// Purchase and sales orders are listed, created and edited by the same code. These are the differences.
import { purchaseOrderSchema, salesOrderSchema } from '@shelfhand/domain/schemas/orders.js';
import {
  purchaseOrderLines,
  purchaseOrders,
  salesOrderLines,
  salesOrders,
} from '../db/schema/index.js';

export const PURCHASE_ORDER = {
  type: 'purchase',
  noun: 'purchase order',
  path: '/purchase-orders',
  auditSubject: 'purchase_order',
  schema: purchaseOrderSchema,
  table: purchaseOrders,
  lineTable: purchaseOrderLines,
  partyField: 'supplierName',
  qtyField: 'qtyExpected',
  activeStatuses: ['open', 'receiving'],
};

export const SALES_ORDER = {
  type: 'sales',
  noun: 'sales order',
  path: '/sales-orders',
  auditSubject: 'sales_order',
  schema: salesOrderSchema,
  table: salesOrders,
  lineTable: salesOrderLines,
  partyField: 'customerName',
  qtyField: 'qtyOrdered',
  activeStatuses: ['open', 'picking', 'picked', 'packed'],
};
