// Builds warehouse situations through the public API. `warehouse` is from createTestWarehouse,
// and a line is an `[item, qty]` pair. Tasks go to `warehouse.operator` unless options say otherwise.

let lastNumber = 0;

function generateCode(prefix) {
  lastNumber += 1;
  return `${prefix}-${String(lastNumber).padStart(4, '0')}`;
}

export function createItem({ supervisor }, fields = {}) {
  const sku = fields.sku ?? generateCode('SKU');
  return supervisor.post('/items', {
    sku,
    name: `Item ${sku}`,
    barcode: generateCode('BAR'),
    unit: 'each',
    ...fields,
  });
}

/** Locations follow each other in pick sequence in the order of their creation. */
export function createLocation({ supervisor }, fields = {}) {
  return supervisor.post('/locations', { code: generateCode('L'), zone: 'storage', ...fields });
}

export async function ensureStaging(warehouse) {
  const { data } = await warehouse.supervisor.get('/locations?zone=staging&active=true');
  return data[0] ?? createLocation(warehouse, { code: 'DOCK-1', zone: 'staging' });
}

export function createPurchaseOrder({ supervisor }, lines, fields = {}) {
  return supervisor.post('/purchase-orders', {
    ref: generateCode('PO'),
    supplierName: 'Kiln & Co. Ceramics',
    lines: lines.map(([item, qtyExpected]) => ({ itemId: item.id, qtyExpected })),
    ...fields,
  });
}

export function createSalesOrder({ supervisor }, lines, fields = {}) {
  return supervisor.post('/sales-orders', {
    ref: generateCode('SO'),
    customerName: 'Harbour Cafe',
    lines: lines.map(([item, qtyOrdered]) => ({ itemId: item.id, qtyOrdered })),
    ...fields,
  });
}

/** Returns the receive task. `options` holds order fields, release options or both. */
export async function releaseReceive(warehouse, lines, options = {}) {
  await ensureStaging(warehouse);
  const order = await createPurchaseOrder(warehouse, lines, options);
  return warehouse.supervisor.post(`/purchase-orders/${order.id}/release`, {
    assigneeId: warehouse.operator.id,
    ...options,
  });
}

/** Returns the pick task. `options` holds order fields, release options or both. */
export async function releasePick(warehouse, lines, options = {}) {
  const order = await createSalesOrder(warehouse, lines, options);
  return warehouse.supervisor.post(`/sales-orders/${order.id}/release`, {
    assigneeId: warehouse.operator.id,
    ...options,
  });
}

export function openCount({ supervisor, operator }, { items = [], locations = [], ...options }) {
  return supervisor.post('/counts', {
    itemIds: items.map(item => item.id),
    locationIds: locations.map(location => location.id),
    assigneeId: operator.id,
    ...options,
  });
}

/** Returns the unfinished task of `type` for the order or count `sourceId`, or undefined. */
export async function findActiveTask({ supervisor }, type, sourceId) {
  const { data } = await supervisor.get(`/tasks?type=${type}&sourceId=${sourceId}`);
  const row = data.find(({ status }) => status !== 'done' && status !== 'cancelled');
  return row && supervisor.get(`/tasks/${row.id}`);
}

export function startTask(person, task) {
  return person.post(`/tasks/${task.id}/start`);
}

export function postScan(person, task, code, fields) {
  return person.post('/scans', { taskId: task.id, code, ...fields });
}

export function finishTask(person, task, fields) {
  return person.post(`/tasks/${task.id}/finish`, fields);
}

/** Scans every open line of a started receive, put-away, pick or pack in full. */
export async function scanAllLines(person, task) {
  if (task.type === 'pack') {
    await postScan(person, task, task.details.toteCode);
  }
  for (const line of task.lines.filter(({ status }) => status === 'open')) {
    if (task.type === 'pick') {
      await postScan(person, task, task.locations[line.fromLocationId].barcode);
    }
    await postScan(person, task, task.items[line.itemId].barcode, {
      qty: line.qtyTarget - line.qtyDone,
    });
    if (task.type === 'putaway') {
      await postScan(person, task, task.locations[line.toLocationId].barcode);
    }
  }
}

export async function completeTask(person, task, finishFields) {
  await startTask(person, task);
  await scanAllLines(person, task);
  return finishTask(person, task, finishFields);
}

/** Receives `lines` in full and returns the put-away task. */
export async function receiveGoods(warehouse, lines, options) {
  const task = await completeTask(
    warehouse.operator,
    await releaseReceive(warehouse, lines, options),
  );
  return findActiveTask(warehouse, 'putaway', task.sourceId);
}

/** Receives `qty` of `item` and puts it on `location`, leaving no open discrepancy. */
export async function stockShelf(warehouse, item, location, qty) {
  const { operator, supervisor } = warehouse;
  const task = await startTask(operator, await receiveGoods(warehouse, [[item, qty]]));
  await postScan(operator, task, item.barcode);
  await postScan(operator, task, location.barcode, { overrideReason: 'Better location' });
  await finishTask(operator, task);
  const { data: overrides } = await supervisor.get(`/discrepancies?taskId=${task.id}`);
  for (const { id } of overrides) {
    await supervisor.post(`/discrepancies/${id}/resolve`, { note: 'Agreed' });
  }
}

/** Picks `lines` in full and returns the pack task. */
export async function pickOrder(warehouse, lines, options) {
  const task = await completeTask(warehouse.operator, await releasePick(warehouse, lines, options));
  return findActiveTask(warehouse, 'pack', task.sourceId);
}

/** Picks and packs `lines` and returns the handover task. */
export async function packOrder(
  warehouse,
  lines,
  { parcels = [{ weightKg: 2.4 }], ...options } = {},
) {
  const task = await completeTask(warehouse.operator, await pickOrder(warehouse, lines, options), {
    parcels,
  });
  return findActiveTask(warehouse, 'handover', task.sourceId);
}

/** Counts `figures` (`[location, item, qty]`, qty above 0), marks the rest "None here", and submits. */
export async function submitCount(person, count, figures) {
  const task = await startTask(person, { id: count.taskId });
  for (const [location, item, qty] of figures) {
    await postScan(person, task, location.barcode);
    await postScan(person, task, item.barcode, { qty });
  }
  const { lines } = await person.get(`/tasks/${task.id}`);
  for (const line of lines.filter(({ status }) => status === 'open')) {
    await person.post(`/tasks/${task.id}/quantity`, { lineId: line.id, qty: 0 });
  }
  return finishTask(person, task);
}

/** Returns the stock figures of one pair, all zero if it has no row. */
export async function getStock({ supervisor }, item, location) {
  const { data } = await supervisor.get(`/stock?itemId=${item.id}&locationId=${location.id}`);
  const { qtyOnHand = 0, qtyReserved = 0, qtyAvailable = 0, frozen = false } = data[0] ?? {};
  return { qtyOnHand, qtyReserved, qtyAvailable, frozen };
}

export async function listOpenDiscrepancies({ supervisor }) {
  return (await supervisor.get('/discrepancies?resolved=false')).data;
}
