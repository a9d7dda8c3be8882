import { createApiClient } from '../api/client.js';
import { resourceApi } from '../api/resources.js';
import { reachabilityChanged, storageFailed } from './connection.js';
import { createAppStore } from './createAppStore.js';
import { getRequestContext, selectScope, sessionExpired, tokenRestored } from './session.js';
import { refreshSession } from './sessionThunks.js';
import { startSyncEngine } from './sync/syncEngine.js';
import { scopeChanged } from './work/events.js';

/**
 * Wires the store, the API client and the signed-in scope's sync engine to a platform's adapters.
 * It has no user interface, so it also runs in Node.
 */
export function createRuntime(platform) {
  let engine = null;
  let activeSession = { scope: null, token: null };
  let subscriptions = [];

  const api = createApiClient({
    adapter: platform.network.httpAdapter,
    getRequestContext: () => getRequestContext(store.getState(), platform),
    onSuccess: () => setOnline(true),
    onFailure: handleFailure,
  });
  const services = { api, platform, getEngine: () => engine };
  const { store, persistor, rehydration } = createAppStore(platform, services);
  services.persistor = persistor;
  const sessionRestoration = restoreSession();

  function setOnline(isOnline) {
    if (store.getState().connection.isOnline !== isOnline) {
      store.dispatch(reachabilityChanged(isOnline));
      if (isOnline) {
        engine?.reconnectSocket();
      }
    }
  }

  function handleFailure({ status }, config) {
    setOnline(status !== 0);
    // A late answer to an earlier session says nothing about this one.
    if (config.headers.Authorization !== `Bearer ${store.getState().token}`) {
      return;
    }
    if (status === 401) {
      store.dispatch(sessionExpired());
      platform.secrets.clearCredentials().catch(() => store.dispatch(storageFailed()));
    } else if (status === 403 && config.url !== '/auth/session') {
      store.dispatch(refreshSession());
    }
  }

  async function restoreSession() {
    const [credentials] = await Promise.all([
      // An unreadable keychain leads to Sign-in, which writes it anew.
      platform.secrets.loadCredentials().catch(() => null),
      rehydration,
    ]);
    if (credentials && credentials.userId === store.getState().session.user?.id) {
      store.dispatch(tokenRestored(credentials.token));
    }
  }

  /** Keeps exactly one engine running, for the person and warehouse that are signed in. */
  function followSession() {
    const state = store.getState();
    const scope = selectScope(state);
    if (scope === activeSession.scope && state.token === activeSession.token) {
      return;
    }
    const hasSessionEnded = activeSession.token && activeSession.token !== state.token;
    activeSession = { scope, token: state.token };
    engine?.stop();
    store.dispatch(scopeChanged({ scope }));
    if (hasSessionEnded) {
      store.dispatch(resourceApi.util.resetApiState());
    }
    engine = scope ? startSyncEngine({ store, api, platform, scope }) : null;
  }

  function handleNetworkChange(isConnected) {
    if (!isConnected) {
      setOnline(false);
    } else if (engine) {
      engine.syncNow();
    } else {
      store.dispatch(refreshSession());
    }
  }

  function handleTabEvent(event) {
    if (event.type.startsWith('work/')) {
      engine?.receiveTabEvent(event);
    } else {
      store.dispatch(event);
    }
  }

  return {
    store,
    api,
    platform,
    findCode: key => engine?.findCode(key),
    /** Sends the queue and refetches the tasks. Resolves when that attempt ends, however it ends. */
    syncNow: async () => engine?.syncNow(),
    dismissRejections: () => engine?.dismissRejections(),

    /** Resolves once the stored session, tasks and queue are in the store. */
    async start() {
      subscriptions = [
        store.subscribe(followSession),
        platform.tabs.subscribe(event => sessionRestoration.then(() => handleTabEvent(event))),
        platform.network.subscribe(handleNetworkChange),
      ];
      followSession();
      await sessionRestoration;
      store.dispatch(refreshSession());
      await engine?.restoration;
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      engine?.stop();
      engine = null;
      activeSession = { scope: null, token: null };
      store.dispatch(resourceApi.util.resetApiState());
    },
  };
}
