import axios from 'axios';
import { warehouseSwitched } from '../../src/store/session.js';
import { createNetworkError } from '../stand-in/network.js';
import { createItem, createLocation, releaseReceive } from '../support/scenarios.js';
import { startTestServer } from '../support/server.js';
import { createTestWarehouse } from '../support/warehouse.js';
import { waitUntil } from '../support/waitUntil.js';
import { stopAllPhones } from './phone.js';
import { createServerPlatform, startSignedInPhone } from './serverPhone.js';

let server;

beforeAll(async () => (server = await startTestServer()));
afterEach(stopAllPhones);
afterAll(() => server.stop());

/** An operator of two warehouses receives one item offline in the first and opens the second. */
async function switchWarehouseOffline() {
  const first = await createTestWarehouse(server);
  const second = await createTestWarehouse(server);
  await second.addUser('operator', { email: first.operator.email });
  await createLocation(first);
  const task = await releaseReceive(first, [[await createItem(first, { sku: 'MUG' }), 5]]);

  const connection = { isOnline: true };
  const httpAdapter = config =>
    connection.isOnline
      ? axios.getAdapter('fetch')(config)
      : Promise.reject(createNetworkError(config));
  const phone = await startSignedInPhone(
    createServerPlatform(server, { httpAdapter }),
    first.operator,
  );
  await waitUntil(() => phone.findCode('MUG'));
  connection.isOnline = false;
  phone.perform(task.id, { type: 'start' });
  phone.scan(task.id, 'MUG');
  phone.store.dispatch(warehouseSwitched(second.id));
  await waitUntil(() => phone.getStatus().otherQueuedCount === 2);
  return { first, second, task, phone, connection };
}

test("shows nothing of one warehouse's tasks, queue or codes in the other", async () => {
  const { phone } = await switchWarehouseOffline();
  expect([phone.getWork().tasks, phone.getQueue()]).toEqual([[], []]);
  expect(phone.findCode('MUG')).toBeUndefined();
});

test('sends the queue that was left in the other warehouse', async () => {
  const { first, task, phone, connection } = await switchWarehouseOffline();
  connection.isOnline = true;
  await phone.syncNow();
  await waitUntil(() => phone.getStatus().otherQueuedCount === 0);
  expect((await first.operator.get(`/tasks/${task.id}`)).lines).toMatchObject([{ qtyDone: 1 }]);
});

test('moves to a remaining warehouse when access to the open one ends', async () => {
  const { first, second, phone, connection } = await switchWarehouseOffline();
  connection.isOnline = true;
  await second.supervisor.patch(`/users/${first.operator.id}`, { active: false });
  await waitUntil(() => phone.getSession().warehouse.id === first.id);
  expect(phone.getSession()).toMatchObject({ isSignedIn: true, warehouses: [{ id: first.id }] });
});
