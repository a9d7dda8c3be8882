import { randomUUID } from 'node:crypto';
import { buildActionRequest } from '@shelfhand/domain/flows/requests.js';
import { stepTask } from '@shelfhand/domain/flows/step.js';
import { createItem, createLocation, ensureStaging } from '../../support/scenarios.js';
import { startTestServer } from '../../support/server.js';
import { listStockViolations } from '../../support/stockEquations.js';
import { createTestWarehouse } from '../../support/warehouse.js';

/**
 * Returns an object that holds, in each test, a new warehouse with a dock, two shelves and two
 * items. The stock equations are checked after every test.
 */
export function setUpWarehouse() {
  const warehouse = {};
  beforeAll(async () => {
    warehouse.server = await startTestServer();
  });
  beforeEach(async () => {
    Object.assign(warehouse, await createTestWarehouse(warehouse.server));
    warehouse.dock = await ensureStaging(warehouse);
    warehouse.shelfA = await createLocation(warehouse, { code: 'A-01' });
    warehouse.shelfB = await createLocation(warehouse, { code: 'B-02' });
    warehouse.mug = await createItem(warehouse, { sku: 'MUG', name: 'Mug' });
    warehouse.towel = await createItem(warehouse, { sku: 'TWL', name: 'Tea towel' });
  });
  afterEach(async () => {
    expect(await listStockViolations(warehouse.server.db, warehouse.id)).toEqual([]);
  });
  afterAll(() => warehouse.server.stop());
  return warehouse;
}

/** Judges actions on a copy of `task`, as a phone without a network does, and queues them. */
export function createOfflinePhone(person, task) {
  const queue = [];
  let localTask = task;

  function queueAction(type, fields) {
    const action = { type, uuid: randomUUID(), ...fields };
    const outcome = stepTask(localTask, action);
    queue.push(buildActionRequest(localTask, action, outcome.verdict, '2027-01-07T10:00:00.000Z'));
    localTask = outcome.task;
    return action;
  }

  queueAction('start');
  return {
    queue,
    queueAction,
    queueScan: (target, fields) =>
      queueAction('scan', { code: target.barcode ?? target, ...fields }),
    /** Sends the first `count` queued actions and returns their HTTP statuses. */
    async sendQueue(count = queue.length) {
      const { results } = await person.post('/sync', { actions: queue.splice(0, count) });
      return results.map(result => result.status);
    },
  };
}
