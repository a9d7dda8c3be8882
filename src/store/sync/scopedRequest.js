import { CanceledError } from 'axios';
import { createUnreachableError } from '../../api/client.js';

/**
 * Returns `request(config, listName)`, bound to one session's `context`, so that a queue can never
 * be sent with the next person's token. It resolves to the answer's body, which must hold the array
 * `listName`, and it never resolves after `signal` has aborted.
 */
export function createScopedRequest(api, context, signal) {
  function throwIfAborted() {
    if (signal.aborted) {
      throw new CanceledError();
    }
  }

  return async function request(config, listName) {
    const headers = { ...context.headers, ...config.headers };
    const { data } = await api
      .request({ ...context, ...config, headers, signal })
      .finally(throwIfAborted);
    // Some captive portals answer in JSON.
    if (!Array.isArray(data?.[listName])) {
      throw createUnreachableError();
    }
    return data;
  };
}
