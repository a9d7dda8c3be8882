// Usage: npm run simulate -- --actions 100000 --seed 1
import { parseArgs } from 'node:util';
import { startTestServer } from '../../support/server.js';
import { runSimulation } from './simulation.js';

const { values } = parseArgs({
  options: {
    actions: { type: 'string', default: '100000' },
    seed: { type: 'string', default: '1' },
  },
});
const server = await startTestServer();
try {
  const report = await runSimulation(server, {
    seed: values.seed,
    actionCount: Number(values.actions),
  });
  console.log(JSON.stringify(report, null, 2));
  process.exitCode = report.faults.length > 0 ? 1 : 0;
} finally {
  await server.stop();
}
