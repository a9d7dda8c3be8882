// Operators pick the same few items while a supervisor opens and approves counts of them.
import { setTimeout as delay } from 'node:timers/promises';
import { generatePickRequests } from '../support/pickRequests.js';

const MAX_BATCH_SIZE = 4;
const COUNT_INTERVAL_MS = 1000;

async function releaseOrder({ servers, warehouse, items, random }, operator, ref) {
  const lines = Array.from({ length: 3 }, () => ({
    itemId: random.pickOne(items).id,
    qtyOrdered: random.getInteger(1, 4),
  }));
  const { body: order } = await servers.post(warehouse.supervisor, '/sales-orders', {
    ref,
    customerName: 'Harbour Cafe',
    lines,
  });
  const options = { assigneeId: operator.id, allowPartial: true };
  const { status, body } = await servers.post(
    warehouse.supervisor,
    `/sales-orders/${order.id}/release`,
    options,
  );
  return status === 200 ? body : null;
}

/** Returns every action that a server acknowledged, as `{uuid, kind, status}`. */
export async function runPicker(context, operator, signal) {
  const acknowledged = [];
  for (let orderNumber = 1; !signal.aborted; orderNumber += 1) {
    const task = await releaseOrder(context, operator, `${operator.displayName}/${orderNumber}`);
    const queue = task ? [...generatePickRequests(task)] : [];
    while (queue.length > 0) {
      const actions = queue.splice(0, context.random.getInteger(1, MAX_BATCH_SIZE));
      const { results } = (await context.servers.post(operator, '/sync', { actions })).body;
      acknowledged.push(
        ...actions.map(({ body: { uuid, kind } }, index) => ({
          uuid,
          kind,
          status: results[index].status,
          message: results[index].body.error?.message,
        })),
      );
    }
  }
  return acknowledged;
}

/** Counts one item after another, always finding the system quantity. Returns how many. */
export async function runCounter({ servers, warehouse, items, random }, signal) {
  const { supervisor, operator } = warehouse;
  let approvedCount = 0;
  while (!signal.aborted) {
    const scope = { itemIds: [random.pickOne(items).id], assigneeId: operator.id };
    const { status, body: count } = await servers.post(supervisor, '/counts', scope);
    if (status === 200) {
      const { taskId } = count;
      await servers.post(operator, `/tasks/${taskId}/start`);
      for (const { locationCode, sku, systemQty } of count.lines) {
        await servers.post(operator, '/scans', { taskId, code: locationCode });
        await servers.post(operator, '/scans', { taskId, code: sku, qty: systemQty });
      }
      await servers.post(operator, `/tasks/${taskId}/finish`);
      const approval = await servers.post(supervisor, `/counts/${count.id}/approve`);
      approvedCount += approval.status === 200 ? 1 : 0;
    }
    await delay(COUNT_INTERVAL_MS);
  }
  return approvedCount;
}
