import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../support/server.js';
import { createTestWarehouse } from '../../support/warehouse.js';

/** Runs one server for the file, and passes a new warehouse to `onWarehouse` before each test. */
export function setUpWarehouses(onWarehouse) {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    onWarehouse({ ...(await createTestWarehouse(server)), server });
  });
  afterAll(() => server.stop());
}

/** Sends a write that may be refused, and returns its status with the fields of its error. */
export async function attemptWrite(person, method, path, body) {
  const response = await person.request(method, path, { uuid: randomUUID(), ...body });
  return { status: response.status, ...response.body.error };
}

/** Follows a list's cursor to the end, and returns `field` of every row. */
export async function listField(person, path, field, query = {}) {
  const { data, next } = await person.get(`${path}?${new URLSearchParams(query)}`);
  const laterValues = next ? await listField(person, path, field, { ...query, cursor: next }) : [];
  return [...data.map(row => row[field]), ...laterValues];
}
