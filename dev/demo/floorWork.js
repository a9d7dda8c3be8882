// Plays an operator's part through the API, scan by scan. `deviations` maps a SKU to the
// difference between the quantity that is handled and the one that is expected.
import { addQuantities } from '@shelfhand/domain/quantities.js';

async function startTask(operator, type, sourceId) {
  const { data } = await operator.get(
    `/tasks?assignee=me&status=assigned&type=${type}&sourceId=${sourceId}`,
  );
  const task = await operator.post(`/tasks/${data[0].id}/start`);
  const sendAction = (name, body) => operator.post(`/tasks/${task.id}/${name}`, body);
  const scanCode = (kind, code) =>
    operator.post('/scans', {
      taskId: task.id,
      kind,
      code,
      source: 'scanner',
      deviceTime: new Date().toISOString(),
    });
  const scanLocation = id => scanCode('location', task.locations[id].barcode);

  /** Scans the line's item once, and keys the total if it is not 1. */
  async function recordLine(line, qty) {
    await scanCode('item', task.items[line.itemId].barcode);
    if (qty !== 1) {
      await sendAction('quantity', { lineId: line.id, qty });
    }
  }

  return { task, sendAction, scanCode, scanLocation, recordLine };
}

function getDeviation(task, line, deviations) {
  return deviations[task.items[line.itemId].sku] ?? 0;
}

export async function receiveOrder(operator, order, { deviations = {} } = {}) {
  const { task, sendAction, recordLine } = await startTask(operator, 'receive', order.id);
  for (const line of task.lines) {
    await recordLine(line, addQuantities(line.qtyTarget, getDeviation(task, line, deviations)));
  }
  const reasons = task.lines
    .filter(line => getDeviation(task, line, deviations) !== 0)
    .map(line => ({ lineId: line.id, reason: 'Damaged' }));
  await sendAction('finish', { reasons });
}

export async function putAwayOrder(operator, order) {
  const { task, sendAction, scanCode, scanLocation } = await startTask(
    operator,
    'putaway',
    order.id,
  );
  for (const line of task.lines) {
    await scanCode('item', task.items[line.itemId].barcode);
    await scanLocation(line.toLocationId);
  }
  await sendAction('finish');
}

/** `wrongCode` is scanned by mistake before the first line. */
export async function pickOrder(operator, order, { deviations = {}, wrongCode } = {}) {
  const { task, sendAction, scanCode, scanLocation, recordLine } = await startTask(
    operator,
    'pick',
    order.id,
  );
  if (wrongCode) {
    await scanCode('location', wrongCode);
  }
  for (const line of task.lines) {
    const deviation = getDeviation(task, line, deviations);
    await scanLocation(line.fromLocationId);
    await recordLine(line, addQuantities(line.qtyTarget, deviation));
    if (deviation < 0) {
      await sendAction('short', { lineId: line.id, reason: 'Not enough there' });
    }
  }
  await sendAction('finish');
}

export async function packOrder(operator, order, weightsKg) {
  const { task, sendAction, scanCode, recordLine } = await startTask(operator, 'pack', order.id);
  await scanCode('tote', task.details.toteCode);
  for (const line of task.lines) {
    await recordLine(line, line.qtyTarget);
  }
  await sendAction('finish', { parcels: weightsKg.map(weightKg => ({ weightKg })) });
}

export async function handOverOrder(operator, order, { courierId, receiverName }) {
  const { task, sendAction, scanCode } = await startTask(operator, 'handover', order.id);
  for (const parcel of task.details.parcels) {
    await scanCode('parcel', parcel.label);
  }
  await sendAction('finish', { courierId, receiverName });
}

/** `count` is the supervisor's copy, since the operator's task holds no system quantity. */
export async function submitCount(operator, count, { deviations }) {
  const { task, sendAction, scanLocation, recordLine } = await startTask(
    operator,
    'count',
    count.id,
  );
  for (const line of task.lines) {
    const { systemQty } = count.lines.find(
      ({ itemId, locationId }) => itemId === line.itemId && locationId === line.fromLocationId,
    );
    await scanLocation(line.fromLocationId);
    await recordLine(line, addQuantities(systemQty, getDeviation(task, line, deviations)));
  }
  await sendAction('finish');
}
