// Longer than any holder's requests can take, so only a suspended tab holds a lock this long.
const LOCK_TIMEOUT_MS = 45_000;

const channel = new BroadcastChannel('shelfhand');

/** Follows `work` to its end even if the lock is taken away, so the caller never runs two at once. */
async function runLocked(name, options, work) {
  let result;
  try {
    return await navigator.locks.request(name, options, () => (result = work()));
  } catch (error) {
    if (result) {
      return result;
    }
    throw error;
  }
}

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
      return await runLocked(name, { signal }, work);
    } catch (error) {
      if (error.name !== 'TimeoutError') {
        throw error;
      }
      return runLocked(name, { steal: true }, work);
    }
  },
};
