import { serializeApiError } from '../../api/ApiError.js';
import { syncEnded, syncStarted } from '../connection.js';
import { createBatchSender } from './batchSender.js';
import { createRetryLoop } from './retryLoop.js';

// A quicker round shows no spinner, or the header would flicker on every scan.
const SLOW_ROUND_MS = 500;

/** After these the server's tasks may differ from what stepping the action gives. */
function requiresRefresh({ endpoint, outcome }) {
  return !outcome.isAccepted || endpoint.endsWith('/finish');
}

/**
 * Sends the queue and refetches the tasks. Both happen in one loop and under one lock across tabs,
 * so a copy fetched before an action was applied can never arrive after that action's answer.
 */
export function createWorkSync({ store, request, journal, restoration, runExclusive, signal }) {
  let isStale = true;
  const loop = createRetryLoop(runReportedRound, signal);
  const sendBatch = createBatchSender({
    request,
    journal: {
      ...journal,
      recordOutcomes(actions) {
        journal.recordOutcomes(actions);
        isStale ||= actions.some(requiresRefresh);
      },
    },
  });

  async function fetchWork() {
    isStale = false;
    journal.recordWork(await request({ url: '/work' }, 'tasks'));
  }

  async function runRound() {
    if (journal.getQueue().length > 0) {
      await sendBatch().catch(async error => {
        // A queue that the server cannot take for now must not hold back new tasks and freezes.
        if (isStale && error.status >= 500) {
          await fetchWork();
        }
        throw error;
      });
    }
    if (journal.getQueue().length > 0) {
      loop.schedule();
    }
    if (isStale) {
      await fetchWork();
    }
  }

  function reportEnd(error) {
    const { isSyncing, syncError } = store.getState().connection;
    if (!signal.aborted && (error || isSyncing || syncError)) {
      store.dispatch(syncEnded(error));
    }
  }

  async function runReportedRound() {
    await restoration;
    const timer = setTimeout(() => signal.aborted || store.dispatch(syncStarted()), SLOW_ROUND_MS);
    try {
      await runExclusive(runRound);
      reportEnd(null);
    } catch (error) {
      isStale = true;
      reportEnd(serializeApiError(error));
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    scheduleSend: loop.schedule,
    scheduleRefresh() {
      isStale = true;
      loop.schedule();
    },
    refreshNow() {
      isStale = true;
      return loop.runNow();
    },
  };
}
