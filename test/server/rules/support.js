import { randomUUID } from 'node:crypto';
import { buildActionRequest } from '@shelfhand/domain/flows/requests.js';
import { stepTask } from '@shelfhand/domain/flows/step.js';
import { createItem, createLocation, ensureStaging } from '../../support/scenarios.js';
import { listStockViolations } from '../../support/stockEquations.js';
import { setUpWarehouse } from '../support.js';

async function createMasterData(warehouse) {
  return {
    dock: await ensureStaging(warehouse),
    shelfA: await createLocation(warehouse, { code: 'A-01' }),
    shelfB: await createLocation(warehouse, { code: 'B-02' }),
    mug: await createItem(warehouse, { sku: 'MUG', name: 'Mug' }),
    towel: await createItem(warehouse, { sku: 'TWL', name: 'Tea towel' }),
  };
}

/** Sets up a dock, two shelves and two items, and checks the stock equations after every test. */
export function setUpCheckedWarehouse() {
  const warehouse = setUpWarehouse({ populate: createMasterData });
  afterEach(async () => {
    expect(await listStockViolations(warehouse.server.db, warehouse.id)).toEqual([]);
  });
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
