import { stockWarehouse } from '../../support/supervisorScenarios.js';
import { test as base } from '../support/fixtures.js';

export const test = base.extend({
  warehouse: async ({ warehouse }, provide) => provide(await stockWarehouse(warehouse)),
});
