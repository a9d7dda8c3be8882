import { storageFailed, storageRecovered } from '../connection.js';
import {
  actionsSettled,
  attemptFailed,
  rejectionsDismissed,
  workReceived,
  workRestored,
} from '../work/events.js';
import { createWorkStorage } from './workStorage.js';

const CHECKPOINT_DELAY_MS = 30_000;

/** Applies each change of one scope's work to both the store and the device's storage. */
export function createWorkJournal({ store, storage, scope, signal }) {
  const workStorage = createWorkStorage(storage, scope);
  const settledIds = new Set();
  let isRestored = false;
  let checkpointTimer = null;
  signal.addEventListener('abort', () => clearTimeout(checkpointTimer));

  const getWork = () => store.getState().work;

  function handleStorageError() {
    store.dispatch(storageFailed());
    scheduleCheckpoint();
  }

  function scheduleCheckpoint() {
    if (!signal.aborted) {
      checkpointTimer ??= setTimeout(saveCheckpoint, CHECKPOINT_DELAY_MS);
    }
  }

  /** Saves the snapshot and trims the log. After a failure it writes the whole queue again too. */
  async function saveCheckpoint() {
    clearTimeout(checkpointTimer);
    checkpointTimer = null;
    const { work, connection } = store.getState();
    const foldedIds = [...settledIds];
    try {
      await Promise.all([
        // A log that could not be read may hold answered actions that a new snapshot would repeat.
        isRestored && workStorage.saveCheckpoint(work, foldedIds),
        connection.storageFailed && workStorage.updateActions(work.queue),
      ]);
      foldedIds.forEach(id => settledIds.delete(id));
      if (connection.storageFailed && isRestored && !checkpointTimer) {
        store.dispatch(storageRecovered());
      }
    } catch {
      handleStorageError();
    }
  }

  function recoverFromFailure() {
    if (store.getState().connection.storageFailed && checkpointTimer && !signal.aborted) {
      saveCheckpoint();
    }
  }

  function markSettled(ids) {
    ids.forEach(id => settledIds.add(id));
    if (ids.length > 0) {
      scheduleCheckpoint();
    }
  }

  return {
    // Once aborted, the store's queue belongs to the next session.
    getQueue: () => (signal.aborted ? [] : getWork().queue),

    async restore() {
      try {
        const stored = await workStorage.loadWork();
        if (!signal.aborted) {
          store.dispatch(workRestored({ scope, ...stored }));
          markSettled(stored.settledIds);
          isRestored = true;
        }
      } catch {
        handleStorageError();
      }
    },

    /** Gives `action` its position in the queue, starts storing it, and returns it. */
    saveAction(action) {
      const { queue } = getWork();
      const sequence = workStorage.getNextSequence(queue[queue.length - 1]?.sequence);
      const pendingAction = { ...action, sequence };
      workStorage.appendAction(pendingAction).then(recoverFromFailure, handleStorageError);
      return pendingAction;
    },

    recordOutcomes(actions) {
      if (signal.aborted) {
        return;
      }
      const outcomes = Object.fromEntries(actions.map(({ id, outcome }) => [id, outcome]));
      store.dispatch(actionsSettled({ scope, outcomes }));
      markSettled(Object.keys(outcomes));
      workStorage.updateActions(actions).catch(handleStorageError);
    },

    recordFailedAttempt(actions) {
      const ids = actions.map(({ id }) => id);
      store.dispatch(attemptFailed({ scope, ids }));
      const updatedActions = getWork().queue.filter(({ id }) => ids.includes(id));
      workStorage.updateActions(updatedActions).catch(handleStorageError);
    },

    recordWork(work) {
      store.dispatch(workReceived({ scope, work }));
      saveCheckpoint();
    },

    dismissRejections() {
      store.dispatch(rejectionsDismissed({ scope }));
      saveCheckpoint();
    },

    /** Applies a change that another tab has already stored. */
    applyTabEvent(event) {
      if (!signal.aborted && event.payload.scope === scope) {
        store.dispatch(event);
        markSettled(actionsSettled.match(event) ? Object.keys(event.payload.outcomes) : []);
      }
    },
  };
}
