import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../../server/db/transaction.js';
import { recordMovements } from '../../../server/stock/ledger.js';
import * as scenarios from '../../support/scenarios.js';
import { createTestSession, createTestWarehouse } from '../../support/warehouse.js';
import { createAuthenticator, registerPasskey } from '../auth/authenticator.js';

/** Every stock level, counted figure and variance has a magnitude in this range; nothing else does. */
export const STOCK_FIGURE_RANGE = { min: 3000, max: 8000 };
const OPENING_QTY = 7919;
const COUNTED_QTY = 4001;

/** Stock is booked directly, since a receive task would show its operator the same quantity. */
async function createShelf(warehouse, existingItem) {
  const item = existingItem ?? (await scenarios.createItem(warehouse));
  const location = await scenarios.createLocation(warehouse);
  const movement = {
    itemId: item.id,
    locationId: location.id,
    qty: OPENING_QTY,
    reason: 'opening',
  };
  await runTransaction(warehouse.db, tx =>
    recordMovements(tx, warehouse.supervisor.actor, [movement]),
  );
  return { item, location };
}

async function createCountInReview(warehouse) {
  const { item, location } = await createShelf(warehouse);
  const count = await scenarios.openCount(warehouse, { locations: [location] });
  await scenarios.submitCount(warehouse.operator, count, [[location, item, COUNTED_QTY]]);
  return count;
}

/** Returns a pick whose first line has one of three units scanned. */
async function createPickInProgress(warehouse, items) {
  const { operator } = warehouse;
  const lines = items.map(item => [item, 3]);
  const task = await scenarios.startTask(operator, await scenarios.releasePick(warehouse, lines));
  const [line] = task.lines;
  const { barcode } = task.items[line.itemId];
  const scanUuid = randomUUID();
  await scenarios.postScan(operator, task, task.locations[line.fromLocationId].barcode);
  await scenarios.postScan(operator, task, barcode, { uuid: scanUuid });
  return { id: task.id, lineId: line.id, barcode, scanUuid };
}

async function createScannedHandover(warehouse, item) {
  const { operator } = warehouse;
  const task = await scenarios.startTask(
    operator,
    await scenarios.packOrder(warehouse, [[item, 1]]),
  );
  await scenarios.postScan(operator, task, task.details.parcels[0].label);
  return task;
}

async function getDiscrepancy({ supervisor }, task) {
  return (await supervisor.get(`/discrepancies?taskId=${task.id}`)).data[0];
}

async function createShortPick(warehouse, item) {
  const pick = await createPickInProgress(warehouse, [item]);
  await warehouse.operator.post(`/tasks/${pick.id}/short`, {
    lineId: pick.lineId,
    reason: 'Empty',
  });
  return scenarios.finishTask(warehouse.operator, pick);
}

async function createOrderPackedShort(warehouse, item) {
  const { sourceId } = await createShortPick(warehouse, item);
  const pack = await scenarios.findActiveTask(warehouse, 'pack', sourceId);
  await scenarios.completeTask(warehouse.operator, pack, { parcels: [{ weightKg: 1 }] });
  return { id: sourceId };
}

async function createPackProblem(warehouse, item) {
  const { operator } = warehouse;
  const task = await scenarios.startTask(
    operator,
    await scenarios.pickOrder(warehouse, [[item, 2]]),
  );
  await operator.post(`/tasks/${task.id}/problem`, { lineId: task.lines[0].id, reason: 'damaged' });
  return { pack: task, packProblem: await getDiscrepancy(warehouse, task) };
}

async function createRefusedHandover(warehouse, item, confirmation) {
  const task = await createScannedHandover(warehouse, item);
  await warehouse.supervisor.post(`/tasks/${task.id}/assign`, { assigneeId: null });
  const body = { ...confirmation, uuid: randomUUID(), deviceResult: 'ok' };
  await warehouse.operator.request('POST', `/tasks/${task.id}/finish`, body);
  return getDiscrepancy(warehouse, task);
}

/** Returns unused sign-in material for `person`. */
async function createCredentials(server, person) {
  const authenticator = createAuthenticator(server.url);
  const { body: passkey } = await registerPasskey(person, authenticator);
  const session = await createTestSession(server, { userId: person.id });
  const registrationOptions = await person.post('/auth/passkeys/registration-options');
  await person.post('/auth/start', { email: person.email });
  return {
    passkeyId: passkey.id,
    sessionId: session.actor.sessionId,
    attestation: createAuthenticator(server.url).createAttestation(registrationOptions),
    code: await server.mailbox.waitForCode(person.email),
  };
}

/** Creates a warehouse with records in the states that let every route succeed. */
export async function createPopulatedWarehouse(server) {
  const warehouse = { ...(await createTestWarehouse(server)), db: server.db };
  const { supervisor, operator } = warehouse;
  const { item, location } = await createShelf(warehouse);
  await createShelf(warehouse, item);
  const { item: secondItem } = await createShelf(warehouse);
  const courier = await supervisor.post('/couriers', { name: 'Swift Parcels' });
  const confirmation = { courierId: courier.id, receiverName: 'Dana Reyes' };
  const handoverId = randomUUID();
  const collected = await createScannedHandover(warehouse, item);
  await scenarios.finishTask(operator, collected, { ...confirmation, handoverId });
  const recounted = await createCountInReview(warehouse);
  await supervisor.post(`/counts/${recounted.id}/recount`, { assigneeId: operator.id });

  return {
    ...warehouse,
    ...(await createPackProblem(warehouse, item)),
    item,
    location,
    courier,
    confirmation,
    handoverId,
    unstockedItem: await scenarios.createItem(warehouse),
    otherOperator: await warehouse.addUser('operator'),
    credentials: await createCredentials(server, operator),
    purchaseOrder: await scenarios.createPurchaseOrder(warehouse, [[item, 5]]),
    salesOrder: await scenarios.createSalesOrder(warehouse, [[item, 5]]),
    receive: await scenarios.releaseReceive(warehouse, [[item, 5]]),
    pick: await createPickInProgress(warehouse, [item, secondItem]),
    handover: await createScannedHandover(warehouse, item),
    count: await createCountInReview(warehouse),
    refusedHandover: await createRefusedHandover(warehouse, item, confirmation),
    shortOrder: await createOrderPackedShort(warehouse, secondItem),
    shortPick: await getDiscrepancy(warehouse, await createShortPick(warehouse, item)),
  };
}
