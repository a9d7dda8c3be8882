// Longer than any holder's requests can take, so only a suspended tab holds a lock this long.
const LOCK_TIMEOUT_MS = 45_000;

const channel = new BroadcastChannel('shelfhand');

/** Coordinates the tabs in which the app is open. */
export const tabs = {
  broadcast: message => channel.postMessage(message),

  subscribe(listener) {
    const handleMessage = event => listener(event.data);
    channel.addEventListener('message', handleMessage);
    return () => channel.removeEventListener('message', handleMessage);
  },

  /** Runs `work` while no other tab runs work under the same `name`. */
  async runExclusive(name, work) {
    // Web Locks exist only in a secure context. Without them the server still ignores repeats.
    if (!navigator.locks) {
      return work();
    }
    try {
      const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
      return await navigator.locks.request(name, { signal }, work);
    } catch (error) {
      if (error.name !== 'TimeoutError') {
        throw error;
      }
      return navigator.locks.request(name, { steal: true }, work);
    }
  },
};
