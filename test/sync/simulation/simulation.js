import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { stockShelf } from '../../support/scenarios.js';
import { createTestWarehouse } from '../../support/warehouse.js';
import { stopAllPhones } from '../phone.js';
import { createRandom } from './random.js';
import { startSimulatedOperator } from './simulatedOperator.js';
import { createMasterData, createSimulatedSupervisor } from './simulatedSupervisor.js';
import { verifySimulation } from './verification.js';

const OPERATOR_COUNT = 3;
const STEPS_PER_TURN = 30;

function isAffectedByCount({ freezes, lines }) {
  return freezes.length > 0 || lines.some(({ reason }) => reason?.startsWith('Cut after count'));
}

function createHistory() {
  const history = {
    actions: [],
    screenFaults: [],
    rejectedIds: new Set(),
    disturbedTaskIds: new Set(),
    progressByTaskId: new Map(),
    eventCounts: {},
    countEvent: name => (history.eventCounts[name] = (history.eventCounts[name] ?? 0) + 1),
    isUndisturbed: task => !history.disturbedTaskIds.has(task.id) && !isAffectedByCount(task),
  };
  return history;
}

async function hasConflict({ supervisor }) {
  return (await supervisor.get('/discrepancies?type=conflict&limit=1')).data.length > 0;
}

async function takeOperatorTurn(operator) {
  for (let step = 0; step < STEPS_PER_TURN && (await operator.takeStep()); step += 1) {
    await yieldToEventLoop();
  }
}

/**
 * Runs operators on the app's real store and queue against `server` until they have made
 * `actionCount` actions and met a conflict. `seed` fixes the choices, but not the timing of requests.
 */
export async function runSimulation(server, { seed, actionCount }) {
  const warehouse = await createTestWarehouse(server);
  const masterData = await createMasterData(warehouse);
  for (const [index, item] of masterData.items.entries()) {
    await stockShelf(warehouse, item, masterData.shelves[index], 30);
  }
  const history = createHistory();
  const operators = [];
  const context = { server, warehouse, masterData, history, operators };
  try {
    while (operators.length < OPERATOR_COUNT) {
      const person = await warehouse.addUser('operator');
      const operatorSeed = `${seed}/${operators.length}`;
      operators.push(await startSimulatedOperator({ ...context, person, seed: operatorSeed }));
    }
    const takeSupervisorTurn = createSimulatedSupervisor({
      ...context,
      random: createRandom(seed),
    });
    while (history.actions.length < actionCount || !(await hasConflict(warehouse))) {
      await Promise.all([takeSupervisorTurn(), ...operators.map(takeOperatorTurn)]);
    }
    // Twice, since one phone's last batch can change a task that another phone holds.
    for (const operator of [...operators, ...operators]) {
      await operator.drainQueue();
    }
    const { faults, tasks } = await verifySimulation({
      ...context,
      db: server.db,
      warehouseId: warehouse.id,
    });
    tasks
      .filter(({ status }) => status === 'done')
      .forEach(({ type }) => history.countEvent(`${type}Done`));
    return {
      faults,
      actionCount: history.actions.length,
      conflictCount: history.rejectedIds.size,
      eventCounts: history.eventCounts,
    };
  } finally {
    stopAllPhones();
  }
}
