import {
  createItem,
  createLocation,
  listOpenDiscrepancies,
  openCount,
  releasePick,
  releaseReceive,
} from '../../support/scenarios.js';

const ITEM_COUNT = 8;
const MAX_ACTIVE_TASKS = 10;

export async function createMasterData(warehouse) {
  const items = [];
  const shelves = [];
  while (items.length < ITEM_COUNT) {
    items.push(await createItem(warehouse));
    shelves.push(await createLocation(warehouse));
  }
  const courier = await warehouse.supervisor.post('/couriers', { name: 'Swift Parcels' });
  return { items, shelves, courier };
}

/** A command chosen at random can break a rule, such as counting a shelf that is being counted. */
function ignoreRefusal(error) {
  if (error.status !== 409 && error.status !== 422) {
    throw error;
  }
}

/** Returns `takeTurn()`: a supervisor who hands out work and changes it under the operators' hands. */
export function createSimulatedSupervisor({ warehouse, operators, random, masterData, history }) {
  const { supervisor } = warehouse;
  const chooseAssignee = () => ({ assigneeId: random.pickOne(operators).id });
  const listRows = async path => (await supervisor.get(path)).data;

  function chooseLines(maxQty) {
    return Array.from({ length: random.getInteger(1, 4) }, () => [
      random.pickOne(masterData.items),
      random.getInteger(1, maxQty),
    ]);
  }

  function releaseWork() {
    if (random.hasChance(0.2)) {
      const locations = [random.pickOne(masterData.shelves)];
      return openCount(warehouse, { locations, ...chooseAssignee() });
    }
    return random.hasChance(0.35)
      ? releaseReceive(warehouse, chooseLines(30), chooseAssignee())
      : releasePick(warehouse, chooseLines(18), { allowPartial: true, ...chooseAssignee() });
  }

  async function withdrawTask({ id, type }) {
    history.disturbedTaskIds.add(id);
    await supervisor.post(`/tasks/${id}/assign`, chooseAssignee());
    if (['receive', 'pick'].includes(type) && random.hasChance(0.4)) {
      await supervisor.post(`/tasks/${id}/cancel`);
    }
  }

  async function reviewWork() {
    for (const { id } of await listRows('/counts?status=review')) {
      await supervisor.post(`/counts/${id}/approve`);
    }
    for (const { id } of await listOpenDiscrepancies(warehouse)) {
      await supervisor.post(`/discrepancies/${id}/resolve`, { note: 'Checked' });
    }
  }

  return async function takeTurn() {
    const startedTasks = await listRows('/tasks?status=in_progress');
    const assignedTasks = await listRows('/tasks?status=assigned');
    if (startedTasks.length + assignedTasks.length < MAX_ACTIVE_TASKS) {
      await releaseWork().catch(ignoreRefusal);
    }
    if (startedTasks.length > 0 && random.hasChance(0.25)) {
      await withdrawTask(random.pickOne(startedTasks)).catch(ignoreRefusal);
    }
    if (random.hasChance(0.4)) {
      await reviewWork();
    }
  };
}
