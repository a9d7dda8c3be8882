import { randomUUID } from 'node:crypto';
import { createRandom } from '../../sync/simulation/random.js';
import { createItem, createLocation, stockShelf } from '../../support/scenarios.js';
import { listStockViolations } from '../../support/stockEquations.js';
import { setUpCheckedWarehouse } from '../rules/support.js';
import { chooseOperatorAction } from './operatorSteps.js';
import { SUPERVISOR_REQUEST_BUILDERS } from './supervisorSteps.js';

const SEED_COUNT = Number(process.env.RANDOM_WORK_SEEDS ?? 2);
const ROUND_COUNT = 200;
const TEST_TIMEOUT_MS = 180_000;
const MAX_ACTIONS_PER_ROUND = 6;

const warehouse = setUpCheckedWarehouse();

async function createContext(seed) {
  const items = [warehouse.mug, warehouse.towel, await createItem(warehouse, { unit: 'kg' })];
  const shelves = [warehouse.shelfA, warehouse.shelfB, await createLocation(warehouse)];
  for (const [index, item] of items.entries()) {
    await stockShelf(warehouse, item, shelves.at(index), 12);
    await stockShelf(warehouse, item, shelves.at(index - 1), 6);
  }
  return {
    warehouse,
    items,
    shelves,
    random: createRandom(seed),
    operators: [warehouse.operator, await warehouse.addUser('operator')],
    courier: await warehouse.supervisor.post('/couriers', { name: 'Swift' }),
  };
}

/** A request may be refused by a rule, but it must not fail and must keep the equations. */
async function sendAndCheck(person, path, fields) {
  const { status, body } = await person.request('POST', path, { uuid: randomUUID(), ...fields });
  expect([200, 409, 422]).toContain(status);
  expect(JSON.stringify(body)).not.toContain('could not save');
  expect(await listStockViolations(warehouse.server.db, warehouse.id)).toEqual([]);
}

async function runSupervisorRound(context) {
  const request = await context.random.pickOne(SUPERVISOR_REQUEST_BUILDERS)(context);
  if (request) {
    await sendAndCheck(warehouse.supervisor, ...request);
  }
}

async function runOperatorRound(context) {
  const operator = context.random.pickOne(context.operators);
  let task = context.random.pickOne((await operator.get('/work')).tasks);
  for (let count = 0; task && task.status !== 'done' && count < MAX_ACTIONS_PER_ROUND; count += 1) {
    const { type, ...fields } = chooseOperatorAction(context, task);
    const path = type === 'scan' ? '/scans' : `/tasks/${task.id}/${type}`;
    await sendAndCheck(operator, path, { ...fields, taskId: task.id });
    task = await operator.get(`/tasks/${task.id}`);
  }
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'the stock equations hold after every step of random work, seed %i',
  async seed => {
    const context = await createContext(seed);
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      await context.random.pickOne([runSupervisorRound, runOperatorRound])(context);
    }
    const { data: doneTasks } = await warehouse.supervisor.get('/tasks?status=done&limit=200');
    expect(new Set(doneTasks.map(task => task.type)).size).toBe(6);
  },
  TEST_TIMEOUT_MS,
);
