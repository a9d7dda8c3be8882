import { expect } from '../support/fixtures.js';

/** Waits until the server's scan log of `task` is exactly `codes`, all accepted, from `source`. */
export function expectAcceptedScans({ supervisor }, task, source, codes) {
  return expect
    .poll(() => supervisor.get(`/tasks/${task.id}/scans?limit=200`))
    .toMatchObject({ data: codes.map(code => ({ code, source, result: 'ok' })), next: null });
}
