import { randomUUID } from 'node:crypto';
import { findAmountRequest, getPrompt } from '@shelfhand/domain/flows/prompt.js';
import { stepTask } from '@shelfhand/domain/flows/step.js';
import { TASK_TYPES } from '@shelfhand/domain/vocabulary.js';
import { OPERATOR, SUPERVISOR } from '../../dev/demo/people.js';
import { hasDemoWarehouse, seedDemoWarehouse } from '../../dev/demo/seed.js';
import { groupTaskLabels } from '../../dev/panel/labelGroups.js';
import { findUserId, getAccount } from '../../server/auth/accounts.js';
import { startTestServer } from '../support/server.js';
import { listStockViolations } from '../support/stockEquations.js';
import { createTestSession } from '../support/warehouse.js';

const SEED_TIMEOUT_MS = 120_000;

let server;
let wasSeededAfterFailure;
let tasks;

beforeAll(async () => {
  server = await startTestServer();
  // A seed that fails on its first request stands for one that was interrupted.
  await seedDemoWarehouse({ ...server, url: `${server.url}/missing` }).catch(() => {});
  wasSeededAfterFailure = await hasDemoWarehouse(server.db);
  await seedDemoWarehouse(server);
  const operator = await createTestSession(server, {
    userId: await findUserId(server.db, OPERATOR.email),
  });
  ({ tasks } = await operator.get('/work'));
}, SEED_TIMEOUT_MS);
afterAll(() => server.stop());

function startDemoTask(type) {
  return stepTask(
    tasks.find(task => task.type === type),
    { type: 'start' },
  ).task;
}

function scanLabel(task, { code }) {
  const findCode = () => undefined;
  const qty = findAmountRequest(task, code, findCode)?.qtyRemaining;
  return stepTask(task, { type: 'scan', uuid: randomUUID(), code, qty }, findCode);
}

test('only a complete seed counts as done', async () => {
  expect([wasSeededAfterFailure, await hasDemoWarehouse(server.db)]).toEqual([false, true]);
});

test('the supervisor does not see what an interrupted seed left', async () => {
  const { warehouses } = await getAccount(server.db, await findUserId(server.db, SUPERVISOR.email));
  expect(warehouses.map(warehouse => warehouse.name)).toEqual(['North Depot', 'South Annex']);
});

test('the stock equations hold in the demo warehouse', async () => {
  expect(await listStockViolations(server.db, tasks[0].warehouseId)).toEqual([]);
});

describe.each(TASK_TYPES)('the waiting %s task', type => {
  test('is completed by the labels under "Scan next"', () => {
    let task = startDemoTask(type);
    while (groupTaskLabels(task, tasks).next) {
      const outcome = scanLabel(task, groupTaskLabels(task, tasks).next);
      expect(outcome.verdict.result).toBe('ok');
      task = outcome.task;
    }
    const { done, total } = getPrompt(task).progress;
    expect(done).toBe(total);
  });

  test('refuses every label that is offered as wrong', () => {
    const task = startDemoTask(type);
    const results = groupTaskLabels(task, tasks).wrong.map(
      label => scanLabel(task, label).verdict.result,
    );
    expect(results).toEqual(['unknown', 'unknown', 'unknown']);
  });
});
