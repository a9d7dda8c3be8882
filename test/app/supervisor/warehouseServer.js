// A child process, since the React Native preset cannot load the server's ES modules.
import { once } from 'node:events';
import { createSalesOrder } from '../../support/scenarios.js';
import { startTestServer } from '../../support/server.js';
import {
  countBowls,
  pickBowlsShort,
  receiveMugsShort,
  shipMugs,
  stockWarehouse,
} from '../../support/supervisorScenarios.js';
import { createTestWarehouse } from '../../support/warehouse.js';

const server = await startTestServer();
try {
  const warehouse = await stockWarehouse(await createTestWarehouse(server));
  await shipMugs(warehouse);
  await pickBowlsShort(warehouse);
  await receiveMugsShort(warehouse);
  await countBowls(warehouse, 6);
  await createSalesOrder(warehouse, [[warehouse.mug, 2]], { ref: 'SO-1045' });

  process.send({ url: server.url, token: warehouse.supervisor.token, warehouseId: warehouse.id });
  await once(process, 'disconnect');
} finally {
  await server.stop();
}
