import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { discrepancies, requests, scanEvents } from '../../../server/db/schema/index.js';
import { loadTasks } from '../../../server/tasks/snapshots.js';
import { listStockViolations } from '../../support/stockEquations.js';
import { summariseProgress } from './simulatedOperator.js';

function countOccurrences(values) {
  const counts = new Map();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return value => counts.get(value) ?? 0;
}

/** Every action arrived once, and one that was accepted but not applied was shown to both sides. */
async function listActionFaults(db, history) {
  const answers = await db.select({ uuid: requests.uuid, status: requests.status }).from(requests);
  const scans = await db.select({ id: scanEvents.id }).from(scanEvents);
  const conflicts = await db.select().from(discrepancies).where(eq(discrepancies.type, 'conflict'));
  const statusById = new Map(answers.map(({ uuid, status }) => [uuid, status]));
  const countScans = countOccurrences(scans.map(({ id }) => id));
  const countRefusals = countOccurrences(
    conflicts.flatMap(({ details }) => details.refusals.map(({ uuid }) => uuid)),
  );

  return history.actions.flatMap(action => {
    const { id, type, result } = action;
    const isConflict = result === 'ok' && statusById.get(id) !== 200;
    const actual = {
      hasArrived: statusById.has(id),
      scanCount: countScans(id),
      refusalCount: countRefusals(id),
      wasShownToOperator: history.rejectedIds.has(id),
    };
    const expected = {
      hasArrived: true,
      scanCount: Number(type === 'scan'),
      refusalCount: Number(isConflict),
      wasShownToOperator: isConflict,
    };
    return isDeepStrictEqual(actual, expected) ? [] : { action, actual, expected };
  });
}

/** A task that nobody interfered with ends exactly as the operator last saw it. */
function listTaskFaults(tasks, history) {
  return tasks
    .filter(history.isUndisturbed)
    .map(task => ({
      onServer: summariseProgress(task),
      seen: history.progressByTaskId.get(task.id),
    }))
    .filter(({ onServer, seen }) => onServer !== seen);
}

async function listPhoneFaults(operator) {
  const phone = operator.getPhone();
  const indexTasks = ({ tasks }) => Object.fromEntries(tasks.map(task => [task.id, task]));
  const onPhone = JSON.parse(JSON.stringify(indexTasks(phone.getWork())));
  const onServer = indexTasks(await operator.fetchWork());
  const queue = phone.getQueue();
  return queue.length === 0 && isDeepStrictEqual(onPhone, onServer)
    ? []
    : [{ queue, onPhone, onServer }];
}

/** Returns the `faults` found after a simulation, and the `tasks` that it worked on. */
export async function verifySimulation({ db, warehouseId, operators, history }) {
  const tasks = await loadTasks(db, warehouseId, [...history.progressByTaskId.keys()]);
  const faults = [
    ...history.screenFaults,
    ...(await listActionFaults(db, history)),
    ...listTaskFaults(tasks, history),
    ...(await Promise.all(operators.map(listPhoneFaults))).flat(),
    ...(await listStockViolations(db, warehouseId)),
  ];
  return { faults, tasks };
}
