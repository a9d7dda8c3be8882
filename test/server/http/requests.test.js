import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { createLogger } from '../../../server/http/logging.js';
import { createApiRouter } from '../../../server/http/router.js';
import { routes } from '../../../server/routes.js';
import { startTestServer } from '../../support/server.js';
import { createTestWarehouse } from '../../support/warehouse.js';

const SQL_PARAMETER = 'confidential-parameter';

const extraRoutes = [
  {
    method: 'post',
    path: '/echo',
    access: 'member',
    transactional: false,
    body: z.object({ lines: z.array(z.object({ note: z.string('Enter a note.') })) }),
    handle: ({ body }) => body,
  },
  {
    method: 'get',
    path: '/failing-query',
    access: 'member',
    handle: ({ db }) => db.execute(sql`select ${SQL_PARAMETER} from missing_table`),
  },
];

const logLines = [];
let server;
let supervisor;

beforeAll(async () => {
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  server = await startTestServer({ extraRoutes, logger });
  ({ supervisor } = await createTestWarehouse(server));
});
afterAll(() => server.stop());

describe('input', () => {
  test.each([
    ['broken JSON', '{"lines": [', 400],
    ['a top-level array', '[]', 400],
    ['nesting 100,000 levels deep', `{"a":${'['.repeat(1e5)}${']'.repeat(1e5)}}`, 400],
    ['more than 1 MB', { lines: [{ note: 'x'.repeat(2 ** 20) }] }, 413],
    ['a NUL character', { lines: [{ note: 'a\0b' }] }, 422],
    ['a lone surrogate', { lines: [{ note: '\ud800' }] }, 422],
  ])('a body with %s is refused', async (_name, payload, expectedStatus) => {
    const { status, body } = await supervisor.request('POST', '/echo', payload);

    expect(status).toBe(expectedStatus);
    expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  });

  test('an invalid field is reported by its path', async () => {
    const { body } = await supervisor.request('POST', '/echo', { lines: [{ note: '' }, {}] });

    expect(body.error.fields).toEqual({ 'lines.1.note': 'Enter a note.' });
  });

  test.each([
    ['/users/not-a-uuid/sessions', 404],
    ['/users/%E0%A4%A/sessions', 400],
    ['/no-such-route', 404],
    ['/audit-events?limit=201', 400],
    ['/audit-events?cursor=invalid', 400],
  ])('GET %s is a %i', async (path, expectedStatus) => {
    const { status, body } = await supervisor.request('GET', path);

    expect([status, typeof body.error.message]).toEqual([expectedStatus, 'string']);
  });
});

test('an internal error reveals nothing to the client', async () => {
  const { status, body } = await supervisor.request('GET', '/failing-query');

  expect(status).toBe(500);
  expect(body).toEqual({
    error: { code: 'internal_error', message: 'Something went wrong on the server. Try again.' },
  });
});

test('API answers carry security headers and are not cacheable', async () => {
  const { headers } = await supervisor.request('GET', '/auth/session');

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'x-content-type-options': 'nosniff',
  });
});

test('a route without an access rule cannot be mounted', () => {
  const route = { method: 'get', path: '/unguarded', handle: () => ({}) };

  expect(() => createApiRouter([route])).toThrow('GET /unguarded: access must be one of');
});

describe('the log', () => {
  test("has an entry under the answer's request id", async () => {
    const { headers } = await supervisor.request('GET', '/audit-events');

    const line = logLines.find(text => text.includes(headers.get('x-request-id')));

    expect(JSON.parse(line)).toMatchObject({
      req: { method: 'GET', path: '/audit-events' },
      res: { status: 200, userId: supervisor.id, warehouseId: supervisor.warehouseId },
    });
  });

  test('holds no token, code, e-mail address or query string', async () => {
    const { email } = supervisor;
    await supervisor.post('/auth/start', { email });
    const code = await server.mailbox.waitForCode(email);
    const { token } = await supervisor.post('/auth/verify', { email, code });
    await supervisor.get('/audit-events?q=confidential-search');

    const secrets = [supervisor.token, token, `"${code}"`, email, 'confidential-search'];

    expect(secrets.filter(secret => logLines.join('').includes(secret))).toEqual([]);
  });

  test('has the cause of a failed query and not its parameters', async () => {
    await supervisor.request('GET', '/failing-query');

    expect(logLines.join('')).toContain('missing_table');
    expect(logLines.join('')).not.toContain(SQL_PARAMETER);
  });
});

describe('the OpenAPI document', () => {
  test('has an operation with a summary for every route', async () => {
    const { paths } = await supervisor.get('/openapi.json');

    const undocumented = routes.filter(
      ({ method, path }) => !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method]?.summary,
    );

    expect(undocumented).toEqual([]);
  });

  test("describes a write's fields and its uuid", async () => {
    const { paths } = await supervisor.get('/openapi.json');

    const { schema } = paths['/couriers'].post.requestBody.content['application/json'];

    expect(schema.required).toEqual(['name', 'uuid']);
  });
});
