import { connectLiveUpdates } from '../../api/liveUpdates.js';
import { invalidateResources } from '../../api/resources.js';
import { getRequestContext } from '../session.js';
import { refreshSession } from '../sessionThunks.js';
import { actionQueued } from '../work/events.js';
import { createCatalogue } from './catalogue.js';
import { sendOtherQueues } from './otherQueues.js';
import { createRetryLoop } from './retryLoop.js';
import { createScopedRequest } from './scopedRequest.js';
import { createWorkJournal } from './workJournal.js';
import { createWorkSync } from './workSync.js';

// Long enough for a scan's verdict to be painted first.
const SEND_DELAY_MS = 60;
// The tab in which an action was made sends it. The others do so only if that tab has closed.
const OTHER_TAB_SEND_DELAY_MS = 2000;

/** Runs all background traffic of one person in one warehouse, until `stop()`. */
export function startSyncEngine({ store, api, platform, scope }) {
  const { storage, tabs, network } = platform;
  const { session, token } = store.getState();
  const { warehouseId } = session;
  const controller = new AbortController();
  const { signal } = controller;
  const context = getRequestContext(store.getState(), platform);
  const request = createScopedRequest(api, context, signal);
  const runExclusive = work => tabs.runExclusive(`sync/${session.user.id}`, work);

  const journal = createWorkJournal({ store, storage: storage.state, scope, signal });
  const restoration = journal.restore();
  const workSync = createWorkSync({ store, request, journal, restoration, runExclusive, signal });

  const catalogue = createCatalogue({ storage: storage.catalogue, warehouseId, request });
  const catalogueLoop = createRetryLoop(async () => {
    await restoration;
    await catalogue.load();
    const hasMore = await tabs.runExclusive(`catalogue/${warehouseId}`, catalogue.pullChanges);
    if (hasMore) {
      catalogueLoop.schedule();
    }
  }, signal);

  const otherQueuesLoop = createRetryLoop(
    () => runExclusive(() => sendOtherQueues({ store, request, storage: storage.state, scope })),
    signal,
  );

  function syncNow() {
    const refresh = workSync.refreshNow();
    catalogueLoop.runNow();
    otherQueuesLoop.runNow();
    return refresh;
  }

  const topicHandlers = {
    work: workSync.scheduleRefresh,
    codes: catalogueLoop.schedule,
    board: () => store.dispatch(invalidateResources()),
    access: () => store.dispatch(refreshSession()),
    // Anything may have changed while there was no socket.
    ready() {
      syncNow();
      topicHandlers.board();
      topicHandlers.access();
    },
  };
  const liveUpdates = connectLiveUpdates({
    openSocket: network.openSocket,
    serverUrl: context.baseURL,
    credentials: { token, warehouseId },
    onTopic: topic => topicHandlers[topic]?.(),
    // This finds out why the socket closed, and it polls on a network that blocks WebSockets.
    onDisconnect() {
      topicHandlers.work();
      if (store.getState().connection.isOnline) {
        topicHandlers.codes();
        topicHandlers.board();
      }
    },
  });
  syncNow();

  return {
    restoration,
    syncNow,
    findCode: catalogue.findCode,
    reconnectSocket: liveUpdates.reconnect,
    dismissRejections: journal.dismissRejections,

    saveAction(action) {
      workSync.scheduleSend(SEND_DELAY_MS);
      return journal.saveAction(action);
    },

    async receiveTabEvent(event) {
      await restoration;
      journal.applyTabEvent(event);
      if (actionQueued.match(event)) {
        workSync.scheduleSend(OTHER_TAB_SEND_DELAY_MS);
      }
    },

    stop() {
      controller.abort();
      liveUpdates.close();
    },
  };
}
