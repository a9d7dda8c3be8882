import { startTestServer } from '../../support/server.js';
import { stockWarehouse } from '../../support/supervisorScenarios.js';
import { createTestWarehouse } from '../../support/warehouse.js';

/** Starts a server for the file, and passes a newly stocked warehouse to `onCreate` for each test. */
export function setUpStockedWarehouse(onCreate) {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    onCreate({ ...(await stockWarehouse(await createTestWarehouse(server))), server });
  });
  afterAll(() => server.stop());
}

/** Returns `field` of every row of the list at `path`, which it reads two rows to a page. */
export async function listField(person, path, field) {
  const values = [];
  const pagePath = `${path}${path.includes('?') ? '&' : '?'}limit=2`;
  let page = await person.get(pagePath);
  values.push(...page.data.map(row => row[field]));
  while (page.next) {
    page = await person.get(`${pagePath}&cursor=${page.next}`);
    values.push(...page.data.map(row => row[field]));
  }
  return values;
}
