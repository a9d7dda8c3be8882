import fc from 'fast-check';
import { routes } from '../../../server/routes.js';
import { startTestServer } from '../../support/server.js';
import { takeSnapshot } from './databaseSnapshot.js';
import { createPopulatedWarehouse } from './populatedWarehouse.js';
import { routeRules } from './routeRules.js';
import { listNestedValues, replaceNestedValue, sendRequest } from './sampleRequests.js';

const REQUEST_COUNT = Number(process.env.BAD_REQUEST_COUNT ?? 1000);
const SEED = Number(process.env.BAD_REQUEST_SEED ?? 1);

const textWithNul = fc.tuple(fc.string(), fc.string()).map(parts => parts.join('\0'));
const invalidText = fc.oneof(textWithNul, fc.constantFrom('a\ud800', 'x'.repeat(50_000)));
const hugeNumber = fc.oneof(
  fc.constantFrom(2 ** 53, 1e308, -1e308),
  fc.double({ min: 1e16, max: 1e300, noNaN: true }),
);
const deepArray = fc.integer({ min: 2, max: 500 }).map(depth => JSON.parse(buildNestedJson(depth)));
const unknownObject = fc.constantFrom({ $gt: '' }, { toString: 1 }, { length: 1e9 });

const VALUES_BY_TYPE = {
  string: fc.string({ minLength: 1 }),
  number: fc.integer(),
  boolean: fc.boolean(),
  object: unknownObject,
};

const invalidUrlText = fc.oneof(
  textWithNul,
  fc.constantFrom('-1', '1e999', '9'.repeat(30), 'NaN', "' or 1=1 --", '%', '\\', '0000-01-01'),
  fc.constant('x'.repeat(5000)),
  // Well-formed paging cursors with arbitrary contents.
  fc
    .array(fc.string(), { maxLength: 4 })
    .map(values => Buffer.from(JSON.stringify(values)).toString('base64url')),
);

function buildNestedJson(depth) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

/** Values that a body field must refuse, given a valid `value` (undefined if none is known). */
function createInvalidValues(route, { keys, value }) {
  const wrongTypes = Object.entries(VALUES_BY_TYPE)
    .filter(([type]) => value !== undefined && type !== typeof value)
    .map(([, values]) => values);
  // Any text is a valid scan, which is logged with the verdict "unknown".
  const acceptsAnyText = route.acceptsBinaryText && keys.at(-1) === 'code';
  return fc.oneof(
    hugeNumber,
    deepArray,
    unknownObject,
    ...wrongTypes,
    ...(acceptsAnyText ? [] : [invalidText]),
  );
}

function createBrokenBodies(validBody) {
  const json = JSON.stringify(validBody ?? {});
  return fc.oneof(
    fc.integer({ min: 1, max: json.length - 1 }).map(length => json.slice(0, length)),
    fc.uint8Array({ minLength: 8 }),
    fc.constantFrom('null', '[]', '"text"', `{"a":${buildNestedJson(50_000)}}`, 'PK\x03\x04\0\0'),
  );
}

/** Lists the positions in a route's valid request, each with the invalid values to put there. */
function listTargets(rule, warehouse) {
  const { method, path, ids, body } = rule.buildRequest(warehouse);
  const route = routes.find(
    candidate => candidate.path === path && candidate.method === method.toLowerCase(),
  );
  const omittedFields = Object.keys(route.body?.shape ?? {})
    .filter(name => body?.[name] === undefined)
    .map(name => ({ keys: ['body', name] }));
  const headerNames = route.access === 'public' ? [] : ['Authorization'];
  if (['member', 'supervisor'].includes(route.access)) {
    headerNames.push('X-Warehouse-Id');
  }

  return [
    ...headerNames.map(name => ({
      keys: ['headers', name],
      values: fc.string().map(text => `Bearer ${text}`),
    })),
    ...ids.map((_id, index) => ({ keys: ['ids', index], values: invalidUrlText })),
    ...Object.keys(route.query?.shape ?? {}).map(name => ({
      keys: ['query', name],
      values: invalidUrlText,
    })),
    ...[...listNestedValues(body, ['body']), ...omittedFields].map(field => ({
      keys: field.keys,
      values: createInvalidValues(route, field),
    })),
    ...(method === 'GET' ? [] : [{ keys: ['body'], values: createBrokenBodies(body) }]),
  ].map(target => ({ ...target, rule }));
}

let server;
let warehouse;
let snapshot;

beforeAll(async () => {
  server = await startTestServer({ env: { REQUESTS_PER_MINUTE: 1_000_000 } });
  warehouse = await createPopulatedWarehouse(server);
  snapshot = await takeSnapshot(server.db);
}, 120_000);
afterAll(() => server.stop());

test(
  `${REQUEST_COUNT} bad requests give no 5xx and change no data`,
  async () => {
    const targets = routeRules.flatMap(rule => listTargets(rule, warehouse));
    const failures = [];
    expect(targets.length).toBeLessThanOrEqual(REQUEST_COUNT);

    for (let index = 0; index < REQUEST_COUNT; index += 1) {
      const { rule, keys, values } = targets[index % targets.length];
      const [value] = fc.sample(values, {
        seed: SEED * REQUEST_COUNT + index,
        numRuns: 1,
        unbiased: true,
      });
      const caller = rule.allowedCallers.includes('operator') ? 'operator' : 'supervisor';
      const request = replaceNestedValue(rule.buildRequest(warehouse), keys, value);

      const { status } = await sendRequest(warehouse[caller], request);

      const changedTables = await snapshot.listChangedTables();
      if (status >= 500 || changedTables.length > 0) {
        const input = `${keys.join('.')} = ${JSON.stringify(value).slice(0, 60)}`;
        failures.push(`${rule.name} with ${input}: status ${status}, changed [${changedTables}]`);
        await snapshot.restore();
      }
    }

    expect(failures).toEqual([]);
  },
  REQUEST_COUNT * 200,
);
