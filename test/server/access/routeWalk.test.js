import { routes } from '../../../server/routes.js';
import { createApiClient } from '../../support/client.js';
import { startTestServer } from '../../support/server.js';
import { dumpDatabase, takeSnapshot } from './databaseSnapshot.js';
import { createPopulatedWarehouse, STOCK_FIGURE_RANGE } from './populatedWarehouse.js';
import { routeRules } from './routeRules.js';
import {
  getNestedValue,
  listNestedValues,
  replaceNestedValue,
  sendRequest,
} from './sampleRequests.js';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const STOCK_FIELD = /onHand|available|reserved|systemQty|countedQty|variance/i;
const REFUSAL_STATUSES = [403, 404, 422];

let server;
let snapshot;
let home;
let foreign;
let homeIds;
let foreignIds;
let callers;

beforeAll(async () => {
  server = await startTestServer();
  home = await createPopulatedWarehouse(server);
  homeIds = new Set((await dumpDatabase(server.db)).match(UUID));
  foreign = await createPopulatedWarehouse(server);
  foreignIds = new Set((await dumpDatabase(server.db)).match(UUID).filter(id => !homeIds.has(id)));
  snapshot = await takeSnapshot(server.db);
  const { operator, otherOperator, supervisor } = home;
  callers = { nobody: createApiClient(server.url), operator, otherOperator, supervisor };
}, 180_000);
afterAll(() => server.stop());

/** Sends `request`, adds `changedTables` to the response, and undoes what it changed. */
async function probeRoute(client, request) {
  const response = await sendRequest(client, request);
  const changedTables = await snapshot.listChangedTables();
  if (changedTables.length > 0 || request.path.startsWith('/auth/')) {
    await snapshot.restore();
  }
  return { ...response, changedTables };
}

function listIds(value, knownIds) {
  return (JSON.stringify(value).match(UUID) ?? []).filter(id => knownIds.has(id));
}

function listLeakedIds(request, response, secretIds) {
  const sentIds = listIds(request, secretIds);
  return listIds(response.body, secretIds).filter(id => !sentIds.includes(id));
}

function hasStockFigure(value) {
  const numbers =
    String(value)
      .replace(UUID, '')
      .match(/\b\d[\d,]*\b/g) ?? [];
  return numbers
    .map(text => Number(text.replaceAll(',', '')))
    .some(number => number >= STOCK_FIGURE_RANGE.min && number <= STOCK_FIGURE_RANGE.max);
}

function listStockLevels(body) {
  return listNestedValues(body).filter(
    ({ keys, value }) => STOCK_FIELD.test(keys.at(-1)) || hasStockFigure(value),
  );
}

function expectRefusal(label, { status, changedTables }, statuses = REFUSAL_STATUSES) {
  const outcome = statuses.includes(status) ? 'refused' : status;
  expect({ label, outcome, changedTables }).toEqual({
    label,
    outcome: 'refused',
    changedTables: [],
  });
}

test('every route has a rule, and every rule has a route', () => {
  const routeNames = routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`);

  expect(routeRules.map(rule => rule.name).sort()).toEqual(routeNames.sort());
});

test("the leak detectors find ids and stock levels in a supervisor's answer", async () => {
  const [row] = (await home.supervisor.get('/stock')).data;

  expect(listIds(row, homeIds)).toContain(row.itemId);
  expect(listStockLevels({ message: `Only ${row.qtyOnHand} left.` })).toHaveLength(1);
});

test('no task or look-up shows an operator a stock level', async () => {
  const { operator } = home;
  const { data: tasks } = await operator.get('/tasks?assignee=me');
  const { changes } = await operator.get('/codes/changes');
  const paths = [
    ...tasks.map(task => `/tasks/${task.id}`),
    ...changes.map(change => `/lookup?code=${encodeURIComponent(change.key)}`),
  ];

  const answers = await Promise.all(paths.map(path => operator.get(path)));

  expect(tasks.map(task => task.type)).toContain('count');
  expect(listStockLevels(answers)).toEqual([]);
});

describe.each(routeRules)('$name', ({ name, allowedCallers, buildRequest }) => {
  test('admits the callers in its rule and refuses the others', async () => {
    for (const [caller, client] of Object.entries(callers)) {
      const response = await probeRoute(client, buildRequest(home));
      if (allowedCallers.includes(caller)) {
        expect([caller, response.status, response.body.error]).toEqual([caller, 200, undefined]);
      } else {
        expectRefusal(caller, response, caller === 'nobody' ? [401] : REFUSAL_STATUSES);
      }
    }
  });

  if (allowedCallers.includes('nobody')) {
    return;
  }

  test("gives another warehouse's supervisor nothing", async () => {
    const request = buildRequest(home);
    const addressesHomeRecord = listIds([request.ids, request.body], homeIds).length > 0;
    const unfilteredRequests = request.method === 'GET' ? [{ ...request, query: {} }] : [];

    for (const variant of [request, ...unfilteredRequests]) {
      const response = await probeRoute(foreign.supervisor, variant);
      expect(listLeakedIds(variant, response, homeIds)).toEqual([]);
      if (addressesHomeRecord) {
        expectRefusal('foreign supervisor', response);
      }
    }
  });

  test('accepts no id from another warehouse', async () => {
    const positions = listNestedValues(buildRequest(home)).filter(({ value }) =>
      homeIds.has(value),
    );

    for (const { keys } of positions) {
      const foreignId = getNestedValue(buildRequest(foreign), keys);
      const request = replaceNestedValue(buildRequest(home), keys, foreignId);
      const response = await probeRoute(callers[allowedCallers[0]], request);
      expect(listLeakedIds(request, response, foreignIds)).toEqual([]);
      if (keys[0] === 'query') {
        expect(response.body.data ?? []).toEqual([]);
      } else {
        expectRefusal(keys.join('.'), response);
      }
    }
  });

  // Routes under /auth concern the account, in no particular warehouse.
  if (!name.includes(' /auth/')) {
    test('refuses an X-Warehouse-Id in which the caller is no member', async () => {
      const request = { ...buildRequest(home), headers: { 'X-Warehouse-Id': home.id } };

      expectRefusal('foreign supervisor', await probeRoute(foreign.supervisor, request), [403]);
    });
  }

  if (allowedCallers.includes('operator')) {
    test('shows an operator no stock level', async () => {
      const { body } = await probeRoute(home.operator, buildRequest(home));

      expect(listStockLevels(body)).toEqual([]);
    });
  }
});
