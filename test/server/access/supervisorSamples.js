// The rules of the supervisor-only routes. See routeRules.js.
import { randomUUID } from 'node:crypto';

const buildStockFilter = ({ item, location }) => ({
  query: { itemId: item.id, locationId: location.id },
});
const buildCountScope = ({ item, location }) => ({
  itemIds: [item.id],
  locationIds: [location.id],
});
const buildPeriod = () => ({ query: { from: '2020-01-01', to: '2999-12-31' } });

/** Returns a sample that addresses the warehouse's record `recordName`. */
function addressRecord(recordName, body) {
  return warehouse => ({ ids: [warehouse[recordName].id], body });
}

/** Returns a sample that makes or moves a task for the record `recordName`. */
function assignRecord(recordName) {
  return warehouse => ({
    ids: [warehouse[recordName].id],
    body: { assigneeId: warehouse.otherOperator.id },
  });
}

function buildOrderSamples(path, recordName, partyField, qtyField) {
  const buildLines = ({ item }) => [{ itemId: item.id, [qtyField]: 4 }];
  return {
    [`GET ${path}`]: null,
    [`GET ${path}/:id`]: addressRecord(recordName),
    [`POST ${path}`]: warehouse => ({
      body: { ref: 'NEW-1', [partyField]: 'Acme', lines: buildLines(warehouse) },
    }),
    [`PATCH ${path}/:id`]: warehouse => ({
      ids: [warehouse[recordName].id],
      body: { lines: buildLines(warehouse) },
    }),
    [`POST ${path}/:id/release`]: assignRecord(recordName),
  };
}

function buildMasterDataSamples(path, recordName, newRecord, change) {
  return {
    [`GET ${path}`]: null,
    [`GET ${path}/:id`]: addressRecord(recordName),
    [`POST ${path}`]: () => ({ body: newRecord }),
    [`PATCH ${path}/:id`]: addressRecord(recordName, change),
  };
}

function buildImportSamples(kind, buildCsv) {
  return {
    [`GET /imports/${kind}/template`]: null,
    [`POST /imports/${kind}`]: warehouse => ({
      query: { uuid: randomUUID() },
      body: buildCsv(warehouse),
    }),
  };
}

const NEW_ITEM = { sku: 'NEW-1', name: 'Teapot', barcodes: [{ code: 'CASE-1', packQty: 6 }] };
const NEW_USER = { email: 'new@example.com', displayName: 'Noor Aziz', role: 'operator' };

export const SUPERVISOR_SAMPLES = {
  'GET /board': null,
  'GET /workloads': null,
  'GET /task-sources': () => ({ query: { type: 'pick' } }),
  'GET /tasks/:id/scans': addressRecord('pick'),
  'POST /tasks': ({ salesOrder, operator }) => ({
    body: { type: 'pick', sourceId: salesOrder.id, assigneeId: operator.id },
  }),
  'POST /tasks/assign': ({ receive, otherOperator }) => ({
    body: { taskIds: [receive.id], assigneeId: otherOperator.id },
  }),
  'PATCH /tasks/:id': addressRecord('receive', { priority: 1, dueAt: '2030-01-01T09:00:00Z' }),
  'POST /tasks/:id/assign': assignRecord('receive'),
  'POST /tasks/:id/cancel': addressRecord('receive'),

  ...buildOrderSamples('/purchase-orders', 'purchaseOrder', 'supplierName', 'qtyExpected'),
  ...buildOrderSamples('/sales-orders', 'salesOrder', 'customerName', 'qtyOrdered'),
  'POST /purchase-orders/:id/close': addressRecord('purchaseOrder'),
  'POST /sales-orders/:id/cancel': addressRecord('salesOrder'),
  'POST /sales-orders/:id/reorder': addressRecord('shortOrder'),
  'GET /shipments': null,
  'GET /handovers': ({ courier }) => ({ query: { courierId: courier.id } }),
  'GET /handovers/:id': ({ handoverId }) => ({ ids: [handoverId] }),

  'GET /counts': null,
  'GET /counts/:id': addressRecord('count'),
  'POST /counts': warehouse => ({
    body: { ...buildCountScope(warehouse), assigneeId: warehouse.operator.id },
  }),
  'POST /counts/preview': warehouse => ({ body: buildCountScope(warehouse) }),
  'POST /counts/:id/approve': addressRecord('count'),
  'POST /counts/:id/recount': assignRecord('count'),
  'POST /counts/:id/cancel': addressRecord('count'),

  'GET /discrepancies': ({ pack }) => ({ query: { taskId: pack.id } }),
  'GET /discrepancies/summary': null,
  'GET /discrepancies/:id': addressRecord('shortPick'),
  'POST /discrepancies/:id/resolve': addressRecord('shortPick', { note: 'Checked' }),
  'POST /discrepancies/:id/count': assignRecord('shortPick'),
  'POST /discrepancies/:id/pick-rest': assignRecord('shortPick'),
  'POST /discrepancies/:id/accept-handover': addressRecord('refusedHandover'),
  'POST /discrepancies/:id/write-off': ({ packProblem, pack }) => ({
    ids: [packProblem.id],
    body: { qty: 1, lineId: pack.lines[0].id, pickAgain: true },
  }),

  ...buildMasterDataSamples('/items', 'item', NEW_ITEM, { name: 'Renamed' }),
  ...buildMasterDataSamples(
    '/locations',
    'location',
    { code: 'Z-1', zone: 'storage' },
    { pickSeq: 5 },
  ),
  ...buildMasterDataSamples('/couriers', 'courier', { name: 'Night Freight' }, { active: false }),
  ...buildMasterDataSamples('/users', 'operator', NEW_USER, { role: 'supervisor' }),
  'POST /locations/rack': () => ({ body: { firstCode: 'R-1', lastCode: 'R-3', zone: 'storage' } }),
  'GET /warehouse': null,
  'PATCH /warehouse': () => ({ body: { name: 'Renamed' } }),
  'GET /time-zones': null,

  'GET /stock': buildStockFilter,
  'GET /stock/reservations': buildStockFilter,
  'GET /stock/freezes': buildStockFilter,
  'GET /movements': buildStockFilter,

  'POST /labels/items': ({ item }) => ({ body: { ids: [item.id] } }),
  'POST /labels/locations': ({ location }) => ({ body: { ids: [location.id] } }),
  ...buildImportSamples('items', () => 'SKU,Name\nNEW-1,Teapot'),
  ...buildImportSamples('locations', () => 'Code,Zone\nZ-1,storage'),
  ...buildImportSamples(
    'stock',
    ({ unstockedItem, location }) =>
      `SKU,Location,Quantity\n${unstockedItem.sku},${location.code},5`,
  ),
  ...buildImportSamples(
    'purchase-orders',
    ({ item }) => `Order,Supplier,SKU,Quantity\nNEW-1,Acme,${item.sku},5`,
  ),
  ...buildImportSamples(
    'sales-orders',
    ({ item }) => `Order,Customer,SKU,Quantity\nNEW-1,Acme,${item.sku},5`,
  ),
  'GET /imports/:uuid/progress': () => ({ ids: [randomUUID()] }),
  'GET /exports/stock': null,
  'GET /exports/movements': buildPeriod,
  'GET /exports/variances': buildPeriod,
  'GET /exports/discrepancies': buildPeriod,
  'GET /exports/handovers': buildPeriod,

  'GET /audit-events': ({ supervisor }) => ({ query: { userId: supervisor.id } }),
  'GET /users/:id/sessions': addressRecord('operator'),
  'POST /users/:id/sessions/revoke': addressRecord('operator'),
  'POST /users/:id/sessions/:sessionId/revoke': ({ operator, credentials }) => ({
    ids: [operator.id, credentials.sessionId],
  }),
};
