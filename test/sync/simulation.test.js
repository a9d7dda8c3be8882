import { startTestServer } from '../support/server.js';
import { runSimulation } from './simulation/simulation.js';

let server;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test('every accepted action is applied exactly once or shown as a conflict', async () => {
  const { faults } = await runSimulation(server, { seed: 1, actionCount: 1000 });
  expect(faults).toEqual([]);
}, 180_000);
