import { buildScope } from '../session.js';
import { otherQueuesCounted } from '../work/events.js';
import { countWorkActions } from '../work/selectors.js';
import { createBatchSender } from './batchSender.js';
import { createWorkStorage } from './workStorage.js';

/** A queue that is only in storage. Its outcomes are shown when its warehouse is next opened. */
async function openStoredQueue(storage, userId, warehouseId) {
  const workStorage = createWorkStorage(storage, buildScope(userId, warehouseId));
  let queue = await workStorage.loadQueue();
  return {
    warehouseId,
    getQueue: () => queue,
    recordOutcomes(actions) {
      queue = queue.slice(actions.length);
      // If this write fails the actions are sent again, and the server repeats its answers.
      workStorage.updateActions(actions).catch(() => {});
    },
    recordFailedAttempt() {},
  };
}

/** Sends what the signed-in person left queued in their other warehouses. */
export async function sendOtherQueues({ store, request, storage, scope }) {
  const { user, warehouses, warehouseId } = store.getState().session;
  const journals = await Promise.all(
    warehouses
      .filter(({ id }) => id !== warehouseId)
      .map(({ id }) => openStoredQueue(storage, user.id, id)),
  );
  function publishCount() {
    const count = countWorkActions(journals.flatMap(journal => journal.getQueue()));
    store.dispatch(otherQueuesCounted({ scope, count }));
  }

  publishCount();
  for (const journal of journals) {
    const headers = { 'X-Warehouse-Id': journal.warehouseId };
    const sendBatch = createBatchSender({
      request: (config, listName) => request({ ...config, headers }, listName),
      journal,
    });
    while (journal.getQueue().length > 0) {
      await sendBatch();
      publishCount();
    }
  }
}
