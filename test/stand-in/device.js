import { createRuntime } from '../../src/store/runtime.js';
import { signIn, updateSettings } from '../../src/store/sessionThunks.js';
import { createStandInNetwork } from './network.js';

/** An AsyncStorage on the Map `records`. */
export function createMemoryStorage(records = new Map()) {
  const read = key => records.get(key) ?? null;
  return {
    records,
    getItem: async key => read(key),
    setItem: async (key, value) => records.set(key, value),
    removeItem: async key => records.delete(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, read(key)])),
    setMany: async entries => Object.entries(entries).forEach(entry => records.set(...entry)),
    removeMany: async keys => keys.forEach(key => records.delete(key)),
    getAllKeys: async () => [...records.keys()].sort(),
  };
}

export function createMemorySecrets() {
  let stored = null;
  return {
    loadCredentials: async () => stored,
    saveCredentials: async credentials => (stored = credentials),
    clearCredentials: async () => (stored = null),
  };
}

/** Returns a function that makes the `tabs` adapter of one more tab in the same browser. */
export function createTabFactory() {
  const listeners = new Set();
  const locks = new Map();
  return function createTab() {
    let ownListener;
    return {
      broadcast(message) {
        const otherListeners = [...listeners].filter(listener => listener !== ownListener);
        otherListeners.forEach(listener => listener(JSON.parse(JSON.stringify(message))));
      },
      subscribe(listener) {
        ownListener = listener;
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      runExclusive(name, work) {
        const result = Promise.allSettled([locks.get(name)]).then(() => work());
        locks.set(name, result);
        return result;
      },
    };
  };
}

/** The adapters that the store needs, in memory, with a network that leads to `standIn`. */
export function createDeviceAdapters(standIn) {
  return {
    serverUrl: standIn.serverUrl,
    storage: { state: createMemoryStorage(), catalogue: createMemoryStorage() },
    secrets: createMemorySecrets(),
    network: createStandInNetwork(standIn),
    tabs: createTabFactory()(),
  };
}

/** Leaves `session` and `settings` in the platform's storage, as an earlier run of the app would. */
export async function storeSession(platform, session, settings = {}) {
  const runtime = createRuntime(platform);
  await runtime.start();
  runtime.stop();
  runtime.store.dispatch(updateSettings(settings));
  await runtime.store.dispatch(signIn(session));
}
