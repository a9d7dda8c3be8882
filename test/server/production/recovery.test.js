import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { createTestDatabase } from '../../support/database.js';
import { startTestServer } from '../../support/server.js';
import { createTestWarehouse } from '../../support/warehouse.js';

/** Forwards TCP to the test database, so that an outage affects no other user of PostgreSQL. */
async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const upstream = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isAvailable = true;
  const listener = createServer(socket => {
    if (isAvailable) {
      sockets.add(socket);
      pipeline(socket, connect(upstream), socket, () => sockets.delete(socket));
    } else {
      socket.destroy();
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${listener.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    startOutage() {
      isAvailable = false;
      sockets.forEach(socket => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
    stop: () => once(listener.close(), 'close'),
  };
}

let database;
let proxy;
let server;
let supervisor;

const outageRoute = {
  method: 'post',
  path: '/outage',
  access: 'member',
  handle: () => proxy.startOutage(),
};

beforeAll(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.url);
  server = await startTestServer({
    databaseUrl: proxy.url,
    extraRoutes: [outageRoute],
    env: { LOG_LEVEL: 'silent', DATABASE_POOL_SIZE: 2 },
  });
  ({ supervisor } = await createTestWarehouse(server));
});
afterAll(async () => {
  await server.stop();
  await proxy.stop();
  await database.drop();
});

const getStatus = async path => (await supervisor.request('GET', path)).status;

test('requests get 503 during a database outage and succeed after it', async () => {
  proxy.startOutage();
  expect([await getStatus('/health'), await getStatus('/auth/session')]).toEqual([503, 503]);

  proxy.endOutage();
  expect([await getStatus('/health'), await getStatus('/auth/session')]).toEqual([200, 200]);
});

test('connections lost inside transactions do not exhaust the pool', async () => {
  for (let outageCount = 0; outageCount < 5; outageCount += 1) {
    const { status } = await supervisor.request('POST', '/outage', { uuid: randomUUID() });
    proxy.endOutage();
    expect(status).toBe(503);
  }

  expect(await getStatus('/health')).toBe(200);
});
