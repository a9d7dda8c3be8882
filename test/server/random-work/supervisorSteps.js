// Each function returns one supervisor's request as `[path, body]`, or nothing if none applies.
import { createPurchaseOrder, createSalesOrder } from '../../support/scenarios.js';

async function chooseRow({ warehouse, random }, path) {
  return random.pickOne((await warehouse.supervisor.get(path)).data);
}

function chooseAssignee({ random, operators }) {
  return { assigneeId: random.pickOne(operators).id };
}

function chooseLines({ random, items }, maxQty) {
  return Array.from({ length: random.getInteger(1, 3) }, () => {
    const item = random.pickOne(items);
    return [item, random.getInteger(1, maxQty) + (item.unit === 'kg' ? 0.125 : 0)];
  });
}

async function buildPurchaseRelease(context) {
  const { id } = await createPurchaseOrder(context.warehouse, chooseLines(context, 20));
  return [`/purchase-orders/${id}/release`, chooseAssignee(context)];
}

async function buildSalesRelease(context) {
  const { id } = await createSalesOrder(context.warehouse, chooseLines(context, 5));
  const priority = context.random.getInteger(1, 3);
  return [
    `/sales-orders/${id}/release`,
    { ...chooseAssignee(context), priority, allowPartial: true },
  ];
}

function buildCountOpening(context) {
  const { random, items, shelves } = context;
  const itemIds = [random.pickOne(items).id];
  const locationIds = [random.pickOne(shelves).id];
  const scope = random.pickOne([{ itemIds }, { locationIds }, { itemIds, locationIds }]);
  return ['/counts', { ...scope, ...chooseAssignee(context) }];
}

async function buildCountReview(context) {
  const count = await chooseRow(context, '/counts?status=review');
  const command = context.random.pickOne(['approve', 'approve', 'recount', 'cancel']);
  return count && [`/counts/${count.id}/${command}`];
}

async function buildReassignment(context) {
  const task = await chooseRow(
    context,
    `/tasks?status=${context.random.pickOne(['open', 'in_progress'])}`,
  );
  return task && [`/tasks/${task.id}/assign`, chooseAssignee(context)];
}

async function buildTaskCancellation(context) {
  const task = await chooseRow(context, '/tasks?status=in_progress');
  if (task) {
    await context.warehouse.supervisor.post(`/tasks/${task.id}/assign`, { assigneeId: null });
  }
  return task && [`/tasks/${task.id}/cancel`];
}

async function buildOrderCancellation(context) {
  const order = await chooseRow(context, '/sales-orders');
  return order && [`/sales-orders/${order.id}/cancel`];
}

async function buildNewTask(context) {
  const type = context.random.pickOne(['receive', 'putaway', 'pick', 'pack', 'handover']);
  const source = await chooseRow(context, `/task-sources?type=${type}`);
  return source && ['/tasks', { type, sourceId: source.sourceId, ...chooseAssignee(context) }];
}

async function buildRemedy(context) {
  const [type, remedy] = context.random.pickOne([
    ['short_pick', 'pick-rest'],
    ['problem', 'write-off'],
  ]);
  const discrepancy = await chooseRow(context, `/discrepancies?type=${type}&limit=2`);
  const pickAgain = context.random.pickOne([true, false]);
  return (
    discrepancy && [
      `/discrepancies/${discrepancy.id}/${remedy}`,
      { ...chooseAssignee(context), qty: 1, pickAgain },
    ]
  );
}

export const SUPERVISOR_REQUEST_BUILDERS = [
  buildPurchaseRelease,
  buildSalesRelease,
  buildSalesRelease,
  buildCountOpening,
  buildCountReview,
  buildReassignment,
  buildTaskCancellation,
  buildOrderCancellation,
  buildNewTask,
  buildRemedy,
];
