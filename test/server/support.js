import { randomUUID } from 'node:crypto';
import { startTestServer } from '../support/server.js';
import { createTestWarehouse } from '../support/warehouse.js';

/**
 * Runs one server for the file. Returns an object that holds, in each test, that `server` and a
 * new warehouse created with `options`, along with whatever `populate(warehouse)` returns.
 */
export function setUpWarehouse({ populate, ...options } = {}) {
  const warehouse = {};
  beforeAll(async () => {
    warehouse.server = await startTestServer();
  });
  beforeEach(async () => {
    Object.assign(warehouse, await createTestWarehouse(warehouse.server, options));
    Object.assign(warehouse, await populate?.(warehouse));
  });
  afterAll(() => warehouse.server.stop());
  return warehouse;
}

/** Sends a write that may be refused, and returns its status with the fields of its error. */
export async function attemptWrite(person, method, path, body) {
  const response = await person.request(method, path, { uuid: randomUUID(), ...body });
  return { status: response.status, ...response.body.error };
}

/** Returns `field` of every row of a list. Small pages by default make it test paging too. */
export async function listField(person, path, field, query) {
  const parameters = new URLSearchParams({ limit: 2, ...query });
  const { data, next } = await person.get(`${path}${path.includes('?') ? '&' : '?'}${parameters}`);
  const laterValues = next ? await listField(person, path, field, { ...query, cursor: next }) : [];
  return [...data.map(row => row[field]), ...laterValues];
}
