import { finishTask, postScan, startTask } from './scenarios.js';

/** Hands the parcels of a handover `task` to a new courier, and returns the handover's id. */
export async function completeHandover({ supervisor, operator }, task, receiverName) {
  const courier = await supervisor.post('/couriers', { name: 'Swift Parcels' });
  await startTask(operator, task);
  for (const { label } of task.details.parcels) {
    await postScan(operator, task, label);
  }
  const { details } = await finishTask(operator, task, { courierId: courier.id, receiverName });
  return details.handoverId;
}
