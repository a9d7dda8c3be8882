// Two server processes on one database, and clients that retry through their failures.
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { createApiClient } from '../support/client.js';
import { startServerProcess } from '../support/serverProcess.js';

const MAX_ATTEMPTS = 600;
const RETRY_DELAY_MS = 100;
const SERVICE_UNAVAILABLE = 503;

export async function startServerPair(environment, random) {
  const servers = await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);
  const tally = { retryCount: 0, serverErrors: [] };

  /** Repeats the same request, on either server, until one answers it. */
  async function sendUntilAnswered(person, method, path, body) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      const client = createApiClient(random.pickOne(servers).url, person);
      const answer = await client.request(method, path, body).catch(() => null);
      if (answer && answer.status < 500) {
        return answer;
      }
      if (answer && answer.status !== SERVICE_UNAVAILABLE) {
        tally.serverErrors.push(`${method} ${path}: ${answer.status}`);
      }
      tally.retryCount += 1;
      await delay(RETRY_DELAY_MS);
    }
    throw new Error(`${method} ${path} got no answer in ${MAX_ATTEMPTS} attempts`);
  }

  return {
    tally,
    getUrl: () => servers[0].url,
    get: (person, path) => sendUntilAnswered(person, 'GET', path),
    post: (person, path, body) =>
      sendUntilAnswered(person, 'POST', path, { uuid: randomUUID(), ...body }),
    async killAndRestart(index) {
      await servers[index].stop('SIGKILL');
      servers[index] = await startServerProcess(environment);
    },
    stop: () => Promise.all(servers.map(server => server.stop('SIGKILL'))),
  };
}
