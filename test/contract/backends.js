import { randomUUID } from 'node:crypto';
import { createStandIn } from '../stand-in/standIn.js';
import { createApiClient } from '../support/client.js';
import {
  createItem,
  createLocation,
  openCount,
  releasePick,
  stockShelf,
} from '../support/scenarios.js';
import { createTestWarehouse } from '../support/warehouse.js';

// Both backends hold the same situation: a pick of 2 MUG from A-01, and PLATE in the catalogue.
const MUG = { sku: 'MUG', barcode: 'MUG', name: 'Stoneware mug' };
const PLATE = { sku: 'PLATE', barcode: 'PLATE', name: 'Dinner plate' };
const SHELF = { code: 'A-01' };

function createClient(request) {
  return {
    get: path => request('GET', path),
    post: (path, body) => request('POST', path, { uuid: randomUUID(), ...body }),
  };
}

export function createStandInBackend() {
  const standIn = createStandIn();
  const colleague = standIn.addUser();
  const shelf = standIn.addLocation(SHELF);
  const lines = [{ item: standIn.addItem(MUG), from: shelf, qty: 2 }];
  const { id: taskId } = standIn.addTask({ type: 'pick', lines });
  standIn.addItem(PLATE);
  const connect = token =>
    createClient(async (method, path, body) =>
      standIn.handleRequest({ method, path, token, body }),
    );
  return {
    taskId,
    connect,
    email: standIn.operator.email,
    operator: connect(standIn.createSession().token),
    colleague: connect(standIn.createSession(colleague).token),
    readSignInCode: () => standIn.signInCode,
    freezeShelf: () => standIn.freezeStock(shelf),
    reassignTask: () => standIn.assignTask(taskId, colleague),
    cancelTask: () => standIn.cancelTask(taskId),
  };
}

export async function createServerBackend(server) {
  const warehouse = await createTestWarehouse(server);
  const { operator, supervisor } = warehouse;
  const colleague = await warehouse.addUser('operator');
  const shelf = await createLocation(warehouse, SHELF);
  const mug = await createItem(warehouse, MUG);
  await createItem(warehouse, PLATE);
  await stockShelf(warehouse, mug, shelf, 10);
  const { id: taskId } = await releasePick(warehouse, [[mug, 2]]);
  const connect = token => createClient(createApiClient(server.url, { token }).request);
  return {
    taskId,
    connect,
    email: operator.email,
    operator: connect(operator.token),
    colleague: connect(colleague.token),
    readSignInCode: () => server.mailbox.waitForCode(operator.email),
    freezeShelf: () => openCount(warehouse, { locations: [shelf], assigneeId: colleague.id }),
    reassignTask: () => supervisor.post(`/tasks/${taskId}/assign`, { assigneeId: colleague.id }),
    cancelTask: () => supervisor.post(`/tasks/${taskId}/cancel`),
  };
}
